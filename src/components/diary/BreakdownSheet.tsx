import { View } from 'react-native';

import { toneOf } from './verdictLook';
import { formatDate, weekdayName } from '../../domain/lib/dates';
import type { IsoDate } from '../../domain/model/records';
import { withUnit } from '../../domain/nutrition/measures';
import type { Reading, Report } from '../../domain/nutrition/report';
import { breakdown, portionText } from '../../domain/nutrition/totals';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { detailsText, limitText } from '../../domain/text/readingText';
import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Card } from '../Card';
import { Note } from '../Note';
import { Fact } from '../Rows';
import { Sheet } from '../sheet/Sheet';
import { Heading } from '../Title';

interface Props {
  report: Report;
  reading: Reading;
  since?: IsoDate;
  onEditLimits(): void;
}

function originText({ report, reading: { limit, measure }, since }: Props): string {
  if (!limit) return 'На этот день лимит не задан.';
  const origin =
    limit.from === 'weekday'
      ? `особый для дня недели «${weekdayName(report.weekday)}», действует при любом типе дня`
      : `из типа дня «${DAY_TYPE_NAMES[report.dayType]}»`;
  return `Лимит ${limitText(limit)} ${measure.unit}: ${origin}.${since ? ` Действует с ${formatDate(since)}.` : ''}`;
}

/** What a total is made of, what is missing from it, and where its limit comes from. */
export function BreakdownSheet(props: Props) {
  const { report, reading } = props;
  const { measure } = reading;
  const { known, unknown } = breakdown(report.portions, measure.id);
  return (
    <Sheet title={measure.name}>
      <View className="gap-2 px-1">
        <AppText kind="strong" tone={toneOf(reading)}>
          {detailsText(reading)}
        </AppText>
        <Note>{originText(props)}</Note>
        {reading.lacking > 0 && (
          <Note icon="help-outline" tone="caution">
            Данные есть не у всех записей, поэтому на самом деле может быть больше.
          </Note>
        )}
      </View>
      {known.length > 0 && (
        <Card className="gap-2 p-4">
          {known.map(({ portion, amount, partial }, index) => (
            <Fact key={index} name={portionText(portion)}>
              {partial ? `${withUnit(amount, measure)}, не все ингредиенты` : withUnit(amount, measure)}
            </Fact>
          ))}
        </Card>
      )}
      {unknown.length > 0 && (
        <>
          <Heading>Не учтены</Heading>
          <Card className="gap-2 p-4">
            {unknown.map((portion, index) => (
              <Fact key={index} name={portionText(portion)}>
                нет данных
              </Fact>
            ))}
          </Card>
        </>
      )}
      <Button icon="tune" label={reading.limit ? 'Изменить лимиты' : 'Задать лимит'} onPress={props.onEditLimits} />
    </Sheet>
  );
}
