import { GapRow } from './GapRow';
import { openSheet } from '../../components/sheet/SheetHost';
import { BreakdownSheet } from '../../components/totals/BreakdownSheet';
import type { IsoDate } from '../../domain/lib/dates';
import { inForceSince } from '../../domain/nutrition/limitHistory';
import { useDiary } from '../../hooks/useDiary';
import { useDayReport } from '../../hooks/useReports';
import type { Stack } from '../routes';

/** It follows the diary, so that a gap which is mended leaves the list at once. */
function DayBreakdown({ stack, date, measureId }: { stack: Stack; date: IsoDate; measureId: string }) {
  const report = useDayReport(date);
  const history = useDiary((diary) => diary.limitHistory);
  if (!report) return null;
  return (
    <BreakdownSheet
      report={report}
      measureId={measureId}
      sinceOf={({ measure, limit }) => limit && inForceSince(history, report, measure.id, limit)}
      renderGap={(entry, measure) => <GapRow stack={stack} portion={entry} entry={entry} measure={measure} />}
      onEditLimits={(scope, id) => stack.navigate('Limits', { scope, measureId: id })}
    />
  );
}

export const openBreakdown = (stack: Stack, date: IsoDate, measureId: string): void =>
  openSheet(<DayBreakdown stack={stack} date={date} measureId={measureId} />);
