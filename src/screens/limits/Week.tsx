import { View } from 'react-native';

import { DayTypeSegments } from './DayTypeSegments';
import { LimitFields } from './LimitFields';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Row } from '../../components/Rows';
import { typeKey } from '../../domain/forms/limitsForm';
import { weekdayName } from '../../domain/lib/dates';
import { WEEKDAYS, type LimitSet, type Weekday } from '../../domain/model/records';
import { usualDayType } from '../../domain/nutrition/limits';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { limitsSummary } from '../../domain/text/readingText';
import { useMeasures } from '../../hooks/useDiary';
import type { Form } from '../../hooks/useForm';

interface Props {
  form: Form;
  limits: LimitSet;
  open?: Weekday;
  onOpen(weekday: Weekday | undefined): void;
}

/** Each weekday's type and resulting limits. A row opens to change its type and set its overrides. */
export function Week({ form, limits, open, onOpen }: Props) {
  const measures = useMeasures();
  return (
    <Card>
      {WEEKDAYS.map((weekday) => {
        const name = weekdayName(weekday);
        const dayType = usualDayType(limits, weekday);
        const isOpen = weekday === open;
        return (
          <View key={weekday} className={weekday > 1 ? 'border-t border-hair' : ''}>
            <Row
              title={`${name} — ${DAY_TYPE_NAMES[dayType]}`}
              detail={limitsSummary(measures, limits, weekday, dayType)}
              aria-expanded={isOpen}
              end={<Icon name={isOpen ? 'expand-less' : 'expand-more'} />}
              onPress={() => onOpen(isOpen ? undefined : weekday)}
            />
            {isOpen && (
              <View className="gap-2 px-3 pb-3">
                <DayTypeSegments
                  label={`${name}: тип дня`}
                  value={dayType}
                  onChange={(chosen) => form.set([[typeKey(weekday), chosen]])}
                />
                <Note>
                  Особые лимиты, если нужны. Заполненная строка заменяет и минимум, и максимум при любом типе дня.
                </Note>
                <LimitFields form={form} scope={weekday} measures={measures} owner={name} />
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}
