import { useState } from 'react';

import type { DateFieldProps } from './DateField';
import { Field } from './Field';
import { formatDate, parseShownDate } from '../../domain/lib/dates';

/** Typed, because a browser's own date input follows the browser's language and not DD.MM.YYYY. */
export function DateField({ label, value, onChange }: DateFieldProps) {
  const [typed, setTyped] = useState('');
  return (
    <Field
      numeric
      label={label}
      placeholder="ДД.ММ.ГГГГ"
      value={value && value !== parseShownDate(typed) ? formatDate(value) : typed}
      error={value ? undefined : 'Введите существующую дату в виде ДД.ММ.ГГГГ'}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseShownDate(text));
      }}
    />
  );
}
