import { DAY_TYPE_ICONS } from './dayMarkLook';
import { type Weekday } from '../../domain/lib/dates';
import { DAY_TYPES, type DayType, type LimitSet } from '../../domain/model/records';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { limitsSummary } from '../../domain/text/readingText';
import { useMeasures } from '../../hooks/useDiary';
import { Card } from '../Card';
import { ChoiceRow } from '../Rows';
import { closeSheet } from '../sheet/SheetHost';

interface Props {
  limits: LimitSet;
  weekday: Weekday;
  value: DayType;
  onChoose(dayType: DayType): void;
}

/** The four types in a sheet, each with the limits that it would give. Choosing one closes the sheet. */
export function DayTypeChoices({ limits, weekday, value, onChoose }: Props) {
  const measures = useMeasures();
  return (
    <Card role="radiogroup" aria-label="Тип дня">
      {DAY_TYPES.map((dayType) => (
        <ChoiceRow
          key={dayType}
          icon={DAY_TYPE_ICONS[dayType] ?? 'today'}
          title={DAY_TYPE_NAMES[dayType]}
          detail={limitsSummary(measures, limits, weekday, dayType)}
          chosen={dayType === value}
          onPress={() => {
            closeSheet();
            onChoose(dayType);
          }}
        />
      ))}
    </Card>
  );
}
