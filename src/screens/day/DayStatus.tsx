import { openBreakdown } from './DayBreakdown';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { capitalized } from '../../domain/lib/strings';
import { incompleteMeasures, redReadings, type DayReport } from '../../domain/nutrition/report';
import { counted, NOUNS } from '../../domain/text/labels';
import { leftOutText, verdictText } from '../../domain/text/readingText';
import { useStack } from '../routes';

/** What the card cannot say without changing its height: a hidden measure that is red, or else the foods left out. */
function dockWarning(report: DayReport) {
  const hidden = redReadings(report).find(({ measure }) => !measure.visible);
  if (hidden) {
    return { measureId: hidden.measure.id, tone: 'red', text: `Скрытый показатель. ${verdictText(hidden)}` } as const;
  }
  const ids = incompleteMeasures(report).map(({ id }) => id);
  const text = leftOutText(report.portions, ...ids);
  return ids[0] && text ? ({ measureId: ids[0], tone: 'caution', text: capitalized(text) } as const) : undefined;
}

/** The dock's one line about a day. */
export function DayStatus({ report }: { report: DayReport }) {
  const stack = useStack();
  const count = report.portions.length;
  if (count === 0) {
    return (
      <>
        <AppText kind="label">Нет записей</AppText>
        <AppText kind="note" tone="hint" numberOfLines={2}>
          Нажмите «+» и напишите, что съели
        </AppText>
      </>
    );
  }
  const warning = dockWarning(report);
  if (!warning) {
    return (
      <AppText kind="note" tone="hint">
        {counted(count, NOUNS.entry)}
      </AppText>
    );
  }
  return (
    <Touchable
      testID="day-warning"
      label={warning.text}
      onPress={() => openBreakdown(stack, report.date, warning.measureId)}
      className="max-w-full flex-row items-center gap-1 self-start"
    >
      <AppText kind="note" tone={warning.tone} numberOfLines={2} className="shrink">
        {warning.text}
      </AppText>
      <Icon name="chevron-right" size={18} tone={warning.tone} />
    </Touchable>
  );
}
