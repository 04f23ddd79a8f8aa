import { View } from 'react-native';

import { toneOf, VERDICT_LOOKS } from '../../components/diary/verdictLook';
import { Note } from '../../components/Note';
import type { Portion } from '../../domain/model/records';
import { forecast } from '../../domain/nutrition/forecast';
import { KCAL } from '../../domain/nutrition/measures';
import { readingOf, type Report } from '../../domain/nutrition/report';
import { macroFigures, macrosText } from '../../domain/nutrition/totals';
import { detailsText, standingText } from '../../domain/text/readingText';

interface Props {
  report: Report;
  portion: Portion;
  nothingFits?: boolean;
}

/** What the day becomes with this portion, before it is logged. */
export function ForecastView({ report, portion, nothingFits }: Props) {
  const { after, broken, unknown } = forecast(report, portion);
  const kcal = readingOf(after, KCAL);
  return (
    <View testID="outlook" className="gap-1 px-1">
      {kcal && !broken.includes(kcal) && (
        <Note icon={VERDICT_LOOKS[kcal.verdict]?.icon ?? 'trending-flat'} tone={toneOf(kcal, 'soft')}>
          {`За день выйдет ${detailsText(kcal)}\n${macrosText(macroFigures(after.portions))}`}
        </Note>
      )}
      {broken.map((reading) => (
        <Note key={reading.measure.id} icon="arrow-upward" tone="red">
          {`Будет превышено. ${standingText(reading)}`}
        </Note>
      ))}
      {nothingFits && <Note>В лимиты не уложится даже самая маленькая порция</Note>}
      {unknown.length > 0 && (
        <Note icon="help-outline" tone="caution">
          {`Нет полных данных: ${unknown.map(({ measure }) => measure.name.toLowerCase()).join(', ')}`}
        </Note>
      )}
    </View>
  );
}
