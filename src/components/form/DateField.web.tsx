import { useState } from 'react';

import type { DateFieldProps } from './DateField';
import { Field } from './Field';
import { formatDate, parseShownDate } from '../../domain/lib/dates';

/** Typed, because a browser's own date input follows the browser's language and not DD.MM.YYYY. */
export function DateField({ label, value, onChange, latest }: DateFieldProps) {
  const [typed, setTyped] = useState('');
  const typedDate = parseShownDate(typed);
  const problem =
    typedDate && latest ? `Нужна дата не позже ${formatDate(latest)}` : 'Введите существующую дату в виде ДД.ММ.ГГГГ';
  return (
    <Field
      numeric
      label={label}
      placeholder="ДД.ММ.ГГГГ"
      value={value && value !== typedDate ? formatDate(value) : typed}
      error={value ? undefined : problem}
      onChangeText={(text) => {
        const date = parseShownDate(text);
        setTyped(text);
        onChange(date && latest && date > latest ? undefined : date);
      }}
    />
  );
}
