import type { DayType } from '../../domain/model/records';
import type { DayMark } from '../../domain/nutrition/report';
import type { Color } from '../../theme';
import type { IconName } from '../Icon';

export const DAY_TYPE_ICONS: Record<DayType, IconName | undefined> = {
  regular: undefined,
  training: 'fitness-center',
  postTraining: 'self-improvement',
  activeRest: 'directions-walk',
};

/** Only a day whose limits are known to be kept gets a tick. */
export const MARK_LOOKS: Record<DayMark, { tone: Color; icon?: IconName }> = {
  red: { tone: 'red', icon: 'priority-high' },
  kept: { tone: 'green', icon: 'check' },
  maxUnchecked: { tone: 'caution', icon: 'question-mark' },
  minUnchecked: { tone: 'caution', icon: 'question-mark' },
  minPending: { tone: 'kcal' },
  unlimited: { tone: 'kcal' },
};
