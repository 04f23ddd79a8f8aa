import { FRESH_DIARY, type Diary } from '../domain/model/diary';
import { CORE, type Needs, type Part } from '../domain/model/partitions';
import { partOfTrouble, type Trouble } from '../storage/damage';

export type Phase = 'opening' | 'ready' | 'newer' | 'unreadable' | 'elsewhere';

export interface DiaryState {
  phase: Phase;
  /** What the screens show: the stored diary plus the changes that are still being written. */
  diary: Diary;
  /** Parts that are stored but not in memory yet. */
  waiting: ReadonlySet<Part>;
  troubles: readonly Trouble[];
  /** Some damaged data was set aside earlier. */
  hasAside: boolean;
  copyBehind: boolean;
}

export const INITIAL_STATE: DiaryState = {
  phase: 'opening',
  diary: FRESH_DIARY,
  waiting: new Set(),
  troubles: [],
  hasAside: false,
  copyBehind: false,
};

export const isLoaded = ({ waiting }: DiaryState, needs: Needs): boolean =>
  needs === 'everything' ? waiting.size === 0 : needs.every((part) => !waiting.has(part));

export const isTroubled = ({ troubles }: DiaryState, needs: Needs): boolean =>
  troubles.some((trouble) => needs === 'everything' || needs.includes(partOfTrouble(trouble)));

export const isWritable = (state: DiaryState, needs: Needs): boolean =>
  !isTroubled(state, needs) && !isTroubled(state, [CORE]);
