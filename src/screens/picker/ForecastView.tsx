import { View } from 'react-native';

import { AppText, Span } from '../../components/AppText';
import { Bar } from '../../components/Meters';
import { spokenAs } from '../../components/spokenAs';
import { VerdictIcon } from '../../components/totals/VerdictIcon';
import { meterTone, ownTone, shareOf, toneOf } from '../../components/totals/verdictLook';
import { shortNameOf } from '../../domain/model/measures';
import type { Portion } from '../../domain/model/records';
import { forecast } from '../../domain/nutrition/forecast';
import type { Reading, Report } from '../../domain/nutrition/report';
import {
  boundsText,
  briefRemainder,
  leftOutText,
  readingFigure,
  remainderText,
  spokenReading,
} from '../../domain/text/readingText';

function ForecastLine({ reading }: { reading: Reading }) {
  const { measure, limit, verdict } = reading;
  return (
    <View {...spokenAs(spokenReading(reading))} className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText kind="label" tone={ownTone(measure)} className="max-w-full">
          {shortNameOf(measure)}
        </AppText>
        {limit && (
          <AppText kind="tiny" tone={toneOf(reading, 'soft')}>
            {remainderText(briefRemainder(reading))}
          </AppText>
        )}
        <View className="ml-auto max-w-full flex-row items-center gap-0.5">
          <VerdictIcon verdict={verdict} size={14} />
          <AppText kind="label" tone={toneOf(reading)} className="shrink">
            {readingFigure(reading)}
            <Span tone="soft">{`${limit ? ` /\u00a0${boundsText(limit)}` : ''}\u00a0${measure.unit}`}</Span>
          </AppText>
        </View>
      </View>
      {limit && <Bar share={shareOf(reading)} tone={meterTone(reading)} />}
    </View>
  );
}

/** What the day becomes with these portions, before they are logged. */
export function ForecastView({ report, portions }: { report: Report; portions: readonly Portion[] }) {
  const readings = forecast(report, ...portions);
  const limitedIds = readings.filter(({ limit }) => limit).map(({ measure }) => measure.id);
  const missing = leftOutText([...portions, ...report.portions], ...limitedIds);
  return (
    <View testID="outlook" className="gap-3 px-1 py-2">
      <AppText kind="tiny" tone="hint" className="-mb-2">
        За день выйдет
      </AppText>
      {readings.map((reading) => (
        <ForecastLine key={reading.measure.id} reading={reading} />
      ))}
      {missing && (
        <AppText kind="tiny" tone="caution">
          {missing}
        </AppText>
      )}
    </View>
  );
}
