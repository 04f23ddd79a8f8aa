import { expect, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { fill, launchWithSample, menu, shows, tap } from './phone';

test('the system’s picker dates limits, up to today, and an earlier day asks first', async () => {
  await launchWithSample();
  await menu('Лимиты');
  await tap('Тренировка');
  fill({ 'Калории, максимум': '100' });
  await tap('Действуют с. 06.01.2027');
  const picker = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.maximumDate.getDate()).toBe(6);
  act(() => picker.onValueChange({}, new Date(2027, 0, 4)));
  await tap('Сохранить');
  await shows(/1.день с записями: 04\.01\.2027/);
  await tap('Применить');
  await shows('Лимиты сохранены и действуют с 04.01.2027');
});
