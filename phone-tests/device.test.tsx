import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet, TextInput } from 'react-native';

import {
  byId,
  changeAppState,
  fill,
  launch,
  launchWithSample,
  log,
  menu,
  pass,
  passWithoutTimers,
  setKeyboard,
  shows,
  tap,
  willPick,
} from './phone';
import { Sheet } from '../src/components/sheet/Sheet';
import { openSheet } from '../src/components/sheet/SheetHost';
import { FONTS } from '../src/theme';
import { fixture } from '../testing/fixtures';

const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

async function openFoodEditor() {
  await menu('Продукты и блюда');
  await tap('Создать продукт');
}

async function openAmountSheet() {
  await launchWithSample();
  await tap(byId('add-lunch'));
  await tap(screen.getAllByTestId('pick')[0]);
}

test('a suggested amount is selected: by the focus command on iOS, and on its first layout on Android', async () => {
  await openAmountSheet();
  const { autoFocus, selectTextOnFocus } = byId('amount').props;
  const commanded = TextInput.prototype.focus.mock.contexts.some(({ props }) => props.testID === 'amount');
  expect([autoFocus, selectTextOnFocus, commanded]).toEqual(
    Platform.OS === 'ios' ? [false, true, true] : [true, true, false],
  );
});

test('on Android any other number is selected at once on focus, and never by a later layout', async () => {
  TextInput.prototype.setSelection = jest.fn();
  await launch();
  await openFoodEditor();
  fill({ 'Обычная порция, г': '150' });
  const field = screen.getByLabelText('Обычная порция, г');
  fireEvent(field, 'focus');
  expect([field.props.selectTextOnFocus, TextInput.prototype.setSelection.mock.calls]).toEqual(
    Platform.OS === 'android' ? [false, [[0, 3]]] : [true, []],
  );
});

test.each([
  ['the keyboard hides', () => setKeyboard(0)],
  ['the app is left', () => changeAppState('background')],
])('an inline amount is stored when %s, with no timer running', async (_, leave) => {
  await launchWithSample();
  await log('свекла', '100');
  await tap(/^Изменить вес/);
  fireEvent.changeText(byId('inline-amount'), '77');
  leave();
  await passWithoutTimers();
  expect(await AsyncStorage.getItem('entries/2027-01')).toContain('"grams":77');
});

test('the keyboard shrinks the focused screen alone, and no list shifts by itself', async () => {
  await launch();
  await openFoodEditor();
  setKeyboard(300);
  const paddings = () =>
    screen
      .getAllByTestId('dock', { includeHiddenElements: true })
      .map(({ props }) => StyleSheet.flatten(props.style).paddingBottom);
  expect(paddings()).toEqual([0, 0, 300]);
  expect(screen.UNSAFE_queryAllByProps({ automaticallyAdjustKeyboardInsets: true })).toEqual([]);

  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  act(() => openSheet(<Sheet title="Лист" />));
  expect([paddings(), dismiss.mock.calls.length]).toEqual([[0, 0, 0], 1]);
});

test('the amount sheet’s button is in the footer, which stays above the keyboard', async () => {
  await openAmountSheet();
  expect(screen.UNSAFE_getByType(BottomSheetFooter.type).findAllByProps({ testID: 'confirm' }).length).toBeGreaterThan(
    0,
  );
});

test('a screen reader hears a form’s error and an import’s result', async () => {
  await launchWithSample();
  expect(spoken()).toContain('Данные заменены данными из файла');
  await menu('Данные');
  willPick('{}');
  await tap(byId('import'));
  expect(spoken().at(-1)).toMatch(/не резервная копия/);
  await tap('Назад');
  await menu('Продукты и блюда');
  await tap('Новый продукт');
  await tap('Сохранить');
  expect(spoken().at(-1)).toBe('Введите название');
});

test('the icon font is loaded with the others, before the first frame', () => {
  expect(Object.keys(FONTS)).toContain('material');
});

test('the system’s Back leaves the import preview for the Data screen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch();
  const [[, back]] = listen.mock.calls;
  await menu('Данные');
  willPick(fixture('sample-backup.json'));
  await tap(byId('import'));
  act(() => void back());
  await pass();
  expect(screen.queryByTestId('import-replace')).not.toBeOnTheScreen();
  expect(byId('export-json')).toBeOnTheScreen();
});

test('a second touch on a spot does nothing for 300 ms, except on a control made for repeating', async () => {
  await launchWithSample();
  await tap(byId('add-lunch'));
  const at = (pageX) => ({ nativeEvent: { pageX, pageY: 300 } });
  const plus = () => screen.getAllByLabelText(/^Добавить: /)[0];
  for (const [wait, pageX] of [
    [0, 350],
    [150, 355],
    [0, 100],
    [140, 350],
    [20, 350],
  ]) {
    await pass(wait);
    fireEvent.press(plus(), at(pageX));
  }
  await tap('Готово');
  expect(screen.getAllByTestId('entry')).toHaveLength(3);
  await pass(300);
  for (let count = 0; count < 2; count++) fireEvent.press(byId('day-next'), at(300));
  await shows('08.01.2027');
});

test('a pressed control ripples on Android, and a slow action shows its button as busy', async () => {
  await launch();
  await openFoodEditor();
  fill({ Название: 'Рис' });
  AsyncStorage.setItem.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 600)));
  await tap('Сохранить');
  await pass();
  expect(screen.getByLabelText('Сохранить')).toBeBusy();
  expect(screen.UNSAFE_getAllByProps({ 'aria-label': 'Сохранить' }).some(({ props }) => props.android_ripple)).toBe(
    true,
  );
});
