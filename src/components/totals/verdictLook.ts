import { isMacro, KCAL, type Measure } from '../../domain/model/measures';
import type { Reading } from '../../domain/nutrition/report';
import { targetOf, type Verdict } from '../../domain/nutrition/verdict';
import type { Color } from '../../theme';
import type { IconName } from '../Icon';

/** Colour is never the only sign: red and green each come with an icon. */
export const VERDICT_LOOKS: Record<Verdict, { tone: Color; icon: IconName } | undefined> = {
  over: { tone: 'red', icon: 'arrow-upward' },
  under: { tone: 'red', icon: 'arrow-downward' },
  good: { tone: 'green', icon: 'check' },
  neutral: undefined,
};

export const toneOf = (reading: Reading, neutral: Color = 'ink'): Color =>
  VERDICT_LOOKS[reading.verdict]?.tone ?? neutral;

/** How full a ring or bar is. With no limit there is nothing to fill. */
export function shareOf({ total, limit }: Reading): number {
  const target = targetOf(limit);
  return target === undefined || total === 0 ? 0 : Math.min(1, total / target);
}

/** Calories and the macros have colours of their own. */
export const ownTone = ({ id }: Measure): Color => (isMacro(id) ? id : id === KCAL ? 'kcal' : 'soft');

export const meterTone = (reading: Reading): Color => toneOf(reading, ownTone(reading.measure));
