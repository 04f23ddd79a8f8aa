import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spokenAs } from '../../components/spokenAs';
import { ReadingBar } from '../../components/totals/ReadingParts';
import type { Portion } from '../../domain/model/records';
import { forecast } from '../../domain/nutrition/forecast';
import type { Report } from '../../domain/nutrition/report';
import { leftOutText, spokenReading } from '../../domain/text/readingText';

/** What the day becomes with these portions, before they are logged. */
export function ForecastView({ report, portions }: { report: Report; portions: readonly Portion[] }) {
  const shown = forecast(report, ...portions);
  return (
    <View testID="outlook" className="gap-1 px-1">
      <AppText kind="tiny" tone="hint">
        За день выйдет
      </AppText>
      {shown.map((reading) => {
        const missing = reading.limit && leftOutText([...portions, ...report.portions], reading.measure.id);
        return (
          <View key={reading.measure.id} {...spokenAs(spokenReading(reading, missing))} className="gap-0.5">
            <ReadingBar reading={reading} leftOut={missing} />
          </View>
        );
      })}
    </View>
  );
}
