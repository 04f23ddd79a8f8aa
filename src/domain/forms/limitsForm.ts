import { FIELDS, FormReader, type FormResult, type Texts } from './fields';
import { WEEKDAYS, type Weekday } from '../lib/dates';
import { toFieldText } from '../lib/numbers';
import { type ById } from '../lib/objects';
import { capitalized } from '../lib/strings';
import type { Measure } from '../model/measures';
import {
  DAY_TYPES,
  type Complete,
  type DayType,
  type DayTypeLimits,
  type Limit,
  type LimitSet,
  type WeekdayRule,
} from '../model/records';
import { isOrdered, MIN_ABOVE_MAX } from '../model/schemas';
import type { Scope } from '../nutrition/limitCells';
import { isSet, limitsOfType, overridesOf, usualDayType } from '../nutrition/limits';

export const SIDES = ['min', 'max'] as const;
export const limitKey = (scope: Scope, measureId: string, side: keyof Limit): string => `${scope}:${side}:${measureId}`;
export const typeKey = (weekday: Weekday): string => `type:${weekday}`;

export const scopeOfKey = (key: string): Scope | undefined =>
  [...DAY_TYPES, ...WEEKDAYS].find((scope) => key.startsWith(`${scope}:`));

const pairTexts = (scope: Scope, limits: ById<Limit>) =>
  Object.entries(limits).flatMap(([id, limit]) =>
    SIDES.map((side) => [limitKey(scope, id, side), toFieldText(limit[side])] as const),
  );

export const limitTexts = (set: LimitSet): Texts =>
  new Map([
    ...DAY_TYPES.flatMap((dayType) => pairTexts(dayType, limitsOfType(set, dayType))),
    ...WEEKDAYS.flatMap((weekday) => pairTexts(weekday, overridesOf(set, weekday))),
    ...WEEKDAYS.map((weekday) => [typeKey(weekday), usualDayType(set, weekday)] as const),
  ]);

/** The texts that make one type's limits the same as another's. */
export const copiedTexts = (texts: Texts, measures: readonly Measure[], from: DayType, to: DayType) =>
  measures
    .filter(({ id }) => hasFields(texts, from, id) || hasFields(texts, to, id))
    .flatMap(({ id }) =>
      SIDES.map((side) => [limitKey(to, id, side), texts.get(limitKey(from, id, side)) ?? ''] as const),
    );

function readScope(form: FormReader, scope: Scope, measures: readonly Measure[]): ById<Limit> {
  const pairs = measures.map(({ id }) => {
    const [min, max] = SIDES.map((side) => form.read(limitKey(scope, id, side), FIELDS.value));
    if (!isOrdered({ min, max })) form.errors.set(limitKey(scope, id, 'min'), capitalized(MIN_ABOVE_MAX));
    return [id, { min, max } satisfies Complete<Limit>] as const;
  });
  return Object.fromEntries(pairs.filter(([, limit]) => isSet(limit)));
}

/** `soFar` leaves out the wrong fields, for showing the week while it is being typed. */
export function readLimits(texts: Texts, measures: readonly Measure[]): FormResult<LimitSet> & { soFar: LimitSet } {
  const form = new FormReader(texts);
  const soFar = {
    dayTypeLimits: DAY_TYPES.map((dayType): Complete<DayTypeLimits> => ({
      dayType,
      limits: readScope(form, dayType, measures),
    })),
    weekdayRules: WEEKDAYS.map((weekday): Complete<WeekdayRule> => {
      const override = readScope(form, weekday, measures);
      const dayType = texts.get(typeKey(weekday)) as DayType;
      return { weekday, dayType, override: Object.keys(override).length > 0 ? override : undefined };
    }),
  };
  return { ...form.result(soFar), soFar };
}

/** Whether a scope has a limit of a measure, or had fields for one since the form was opened. */
export const hasFields = (texts: Texts, scope: Scope, measureId: string): boolean =>
  SIDES.some((side) => texts.has(limitKey(scope, measureId, side)));
