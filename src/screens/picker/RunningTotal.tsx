import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spokenAs } from '../../components/spokenAs';
import { toneOf } from '../../components/totals/verdictLook';
import { capitalized } from '../../domain/lib/strings';
import { KCAL } from '../../domain/model/measures';
import { leadingReading, markOf, type Report } from '../../domain/nutrition/report';
import { amountText, remainders, remainderText, standingText, warningOf } from '../../domain/text/readingText';
import { useScreenSize } from '../../hooks/useScreenSize';

/** The day's leading total so far. A day with limits keeps a second line for its warning, so that rows stay put. */
export function RunningTotal({ report }: { report: Report }) {
  const leading = leadingReading(report);
  const lines = useScreenSize() === 'narrow' ? undefined : 1;
  if (!leading) return null;
  const headline = capitalized(warningOf(report) ?? remainders(leading).map(remainderText)[0] ?? '\u00a0');
  return (
    <View {...spokenAs(`${standingText(leading)}. ${headline}`)} testID="running-total">
      <AppText kind="note" tone={toneOf(leading, 'soft')} numberOfLines={lines}>
        {leading.measure.id === KCAL ? amountText(leading) : standingText(leading)}
      </AppText>
      {report.readings.some(({ limit }) => limit) && (
        <AppText kind="tiny" tone={markOf(report) === 'red' ? 'red' : 'soft'} numberOfLines={lines}>
          {headline}
        </AppText>
      )}
    </View>
  );
}
