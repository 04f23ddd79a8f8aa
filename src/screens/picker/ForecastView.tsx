import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spokenAs } from '../../components/spokenAs';
import { ReadingBar } from '../../components/totals/ReadingParts';
import type { Portion } from '../../domain/model/records';
import { forecast } from '../../domain/nutrition/forecast';
import type { Report } from '../../domain/nutrition/report';
import { leftOutText, spokenReading } from '../../domain/text/readingText';

/** What the day becomes with this portion, before it is logged. */
export function ForecastView({ report, portion }: { report: Report; portion: Portion }) {
  const shown = forecast(report, portion);
  return (
    <View testID="outlook" className="gap-1 px-1">
      <AppText kind="tiny" tone="hint">
        За день выйдет
      </AppText>
      {shown.map((reading) => {
        const missing = reading.limit && leftOutText([portion, ...report.portions], reading.measure.id);
        return (
          <View key={reading.measure.id} {...spokenAs(spokenReading(reading, missing))} className="gap-0.5">
            <ReadingBar reading={reading} leftOut={missing} />
          </View>
        );
      })}
    </View>
  );
}
