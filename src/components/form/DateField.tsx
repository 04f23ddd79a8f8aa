import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { formatDate, localDateOf, localNoonOf, type IsoDate } from '../../domain/lib/dates';
import { Row } from '../Rows';

export interface DateFieldProps {
  label: string;
  /** `undefined` while what is typed in a browser is no date that can be chosen. */
  value: IsoDate | undefined;
  onChange(date: IsoDate | undefined): void;
  /** The last date that can be chosen. */
  latest?: IsoDate;
}

export function DateField({ label, value, onChange, latest }: DateFieldProps) {
  const [open, setOpen] = useState(false);
  return (
    <View className="rounded-entry bg-card">
      <Row icon="event" title={label} detail={value && formatDate(value)} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          value={value ? localNoonOf(value) : new Date()}
          maximumDate={latest ? localNoonOf(latest) : undefined}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale="ru-RU"
          themeVariant="dark"
          firstDayOfWeek={1}
          positiveButton={{ label: 'Выбрать' }}
          negativeButton={{ label: 'Отмена' }}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(false);
            onChange(localDateOf(picked));
          }}
        />
      )}
    </View>
  );
}
