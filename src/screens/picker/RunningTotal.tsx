import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spokenAs } from '../../components/spokenAs';
import { toneOf } from '../../components/totals/verdictLook';
import { leadingReading, markOf, type Report } from '../../domain/nutrition/report';
import { capitalized } from '../../domain/text/labels';
import { remainders, remainderText, standingText, warningOf } from '../../domain/text/readingText';

/** The day's leading total so far, and what else is most worth knowing. Always two lines, so that rows stay put. */
export function RunningTotal({ report }: { report: Report }) {
  const leading = leadingReading(report);
  if (!leading) return null;
  const headline = capitalized(warningOf(report) ?? remainders(leading).map(remainderText)[0] ?? '\u00a0');
  return (
    <View
      {...spokenAs(`${standingText(leading)}. ${headline}`)}
      testID="running-total"
      className="min-w-[8rem] flex-1 px-1"
    >
      <AppText kind="label" tone={toneOf(leading, 'soft')} numberOfLines={1}>
        {standingText(leading)}
      </AppText>
      <AppText kind="tiny" tone={markOf(report) === 'red' ? 'red' : 'soft'} numberOfLines={1}>
        {headline}
      </AppText>
    </View>
  );
}
