import { isBasic, isMacro, KCAL } from '../../domain/model/measures';
import type { Reading, Report } from '../../domain/nutrition/report';

interface Arrangement {
  calories?: Reading;
  macros: Reading[];
  limited: Reading[];
  quiet: Reading[];
}

/**
 * Where each displayed measure stands. Only limits decide that, never what was eaten. Calories and Б/Ж/У lead,
 * unless the diet limits other measures and not calories.
 */
export function arrange({ readings }: Report): Arrangement {
  const shown = readings.filter(({ measure }) => measure.visible);
  const limitedIds = shown.filter(({ limit }) => limit).map(({ measure }) => measure.id);
  const basicsLead = limitedIds.includes(KCAL) || limitedIds.every(isBasic);
  const leading = shown.filter(({ measure }) => basicsLead && isBasic(measure.id));
  const rest = shown.filter((reading) => !leading.includes(reading));
  return {
    calories: leading.find(({ measure }) => measure.id === KCAL),
    macros: leading.filter(({ measure }) => isMacro(measure.id)),
    limited: rest.filter(({ limit }) => limit),
    quiet: rest.filter(({ limit }) => !limit),
  };
}
