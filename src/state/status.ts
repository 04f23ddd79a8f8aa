import { FRESH_DIARY, type Diary } from '../domain/model/diary';
import { CORE, type Needs, type Partition } from '../domain/model/partitions';
import { partitionOfDamage, type Damage } from '../storage/damage';

export type Phase = 'opening' | 'ready' | 'newer' | 'unreadable' | 'elsewhere';

export interface DiaryState {
  phase: Phase;
  /** What the screens show: the stored diary plus the changes that are still being written. */
  diary: Diary;
  /** Parts that are stored but not in memory yet. */
  waiting: ReadonlySet<Partition>;
  damages: readonly Damage[];
  /** Some damaged data was set aside earlier. */
  hasAside: boolean;
  copyBehind: boolean;
}

export const INITIAL_STATE: DiaryState = {
  phase: 'opening',
  diary: FRESH_DIARY,
  waiting: new Set(),
  damages: [],
  hasAside: false,
  copyBehind: false,
};

export const isLoaded = ({ waiting }: DiaryState, needs: Needs): boolean =>
  needs === 'everything' ? waiting.size === 0 : needs.every((partition) => !waiting.has(partition));

export const isDamaged = ({ damages }: DiaryState, needs: Needs): boolean =>
  damages.some((damage) => needs === 'everything' || needs.includes(partitionOfDamage(damage)));

export const isWritable = (state: DiaryState, needs: Needs): boolean =>
  !isDamaged(state, needs) && !isDamaged(state, [CORE]);
