import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { toneOf } from '../../components/totals/verdictLook';
import { KCAL } from '../../domain/nutrition/measures';
import { readingOf, type Report } from '../../domain/nutrition/report';
import { VERDICT_WORDS } from '../../domain/nutrition/verdict';
import { capitalized } from '../../domain/text/labels';
import { standingText } from '../../domain/text/readingText';

/** The day's calories so far, and the maximums that are already passed. */
export function RunningTotal({ report }: { report: Report }) {
  const kcal = readingOf(report, KCAL);
  const over = report.readings.filter(({ verdict }) => verdict === 'over');
  const remark =
    over.length > 0
      ? `превышено: ${over.map(({ measure }) => measure.name.toLowerCase()).join(', ')}`
      : kcal && VERDICT_WORDS[kcal.verdict];
  return (
    <View accessible testID="running-total" className="min-w-[8rem] flex-1 px-1">
      {kcal && (
        <AppText kind="label" tone={toneOf(kcal, 'soft')}>
          {standingText(kcal)}
        </AppText>
      )}
      {remark && (
        <AppText kind="tiny" tone={over.length > 0 ? 'red' : 'soft'} numberOfLines={1}>
          {capitalized(remark)}
        </AppText>
      )}
    </View>
  );
}
