import { FRESH_DIARY, type Diary } from '../domain/model/diary';
import { CORE, isNeeded, type Needs, type Partition } from '../domain/model/partitions';
import { partitionOfDamage, type Damage } from '../storage/damage';
import type { CopyInfo } from '../storage/secondCopy';

export type Phase = 'opening' | 'ready' | 'newer' | 'elsewhere';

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
  copy: CopyInfo;
}

export const INITIAL_STATE: DiaryState = {
  phase: 'opening',
  diary: FRESH_DIARY,
  waiting: new Set(),
  damages: [],
  hasAside: false,
  copyBehind: false,
  copy: { isWhole: true },
};

export function isLoaded({ waiting }: DiaryState, needs: Needs): boolean {
  const candidates: readonly Partition[] = Array.isArray(needs) ? needs : [...waiting];
  return !candidates.some((partition) => waiting.has(partition) && isNeeded(needs, partition));
}

export const isDamaged = ({ damages }: DiaryState, needs: Needs): boolean =>
  damages.some((damage) => isNeeded(needs, partitionOfDamage(damage)));

export const isWritable = (state: DiaryState, needs: Needs): boolean =>
  !isDamaged(state, needs) && !isDamaged(state, [CORE]);
