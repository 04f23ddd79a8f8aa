import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, processColor, StyleSheet } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { byId, importBackup, launch, pass, tap } from './phone';
import { seededBackup } from '../testing/seededDiary';

const FAR = { translationX: -160, velocityX: -900 };
const TOUCH = { nativeEvent: { pageX: 100, pageY: 100 } };

const rows = () =>
  screen.getAllByTestId('entry').map((row) => within(row).getAllByRole('button')[0].props.accessibilityLabel);

/** Opens a Tuesday that has two breakfast entries, as has its Monday. */
async function launchOnTuesday() {
  const backup = seededBackup({ days: 2, foods: 60, last: '2027-01-05', varied: true });
  const entries = backup.entries.filter(({ sectionId, order }) => sectionId === 'breakfast' && order < 2);
  await launch();
  await importBackup(JSON.stringify({ ...backup, entries }));
  await tap('Назад');
  await tap(byId('day-previous'));
}

/** Begins to drag the first row, as the native handler reports it. Returns what ends the drag in a state. */
async function drag() {
  const handler = screen.UNSAFE_getAllByType(PanGestureHandler)[0];
  const change = (oldState, state, motion) =>
    act(async () => handler.props.onHandlerStateChange({ nativeEvent: { oldState, state, ...motion } }));
  await change(State.UNDETERMINED, State.BEGAN);
  await change(State.BEGAN, State.ACTIVE);
  return (state) => change(State.ACTIVE, state, FAR);
}

test('a swipe deletes its entry on release, and a cancelled one does not', async () => {
  await launchOnTuesday();
  const before = rows();
  await (
    await drag()
  )(State.CANCELLED);
  await pass(1000);
  expect(rows()).toEqual(before);
  await (
    await drag()
  )(State.END);
  expect(rows()).toEqual(before.slice(1));
});

test('a row that shows another day by the release keeps a swipe to its first entry, and drops a tap', async () => {
  await launchOnTuesday();
  const tuesday = rows();
  const end = await drag();
  await tap(byId('day-previous'));
  const monday = rows();
  await end(State.END);
  await pass(1500);
  expect(rows()).toEqual(monday);
  await tap(byId('day-next'));
  expect(rows()).toEqual(tuesday.slice(1));

  await tap('Отменить');
  const touched = screen.getByLabelText(tuesday[0]);
  fireEvent(touched, 'pressIn');
  await tap(byId('day-previous'));
  expect(touched).toHaveAccessibleName(monday[0]);
  fireEvent.press(touched, TOUCH);
  await pass(400);
  expect(screen.queryByLabelText('Закрыть')).not.toBeOnTheScreen();
});

test('on Android the tap guard has a background, without which a swipe would pass through it', async () => {
  await launch();
  fireEvent.press(byId('copy-day'), TOUCH);
  const { backgroundColor = 'transparent' } = StyleSheet.flatten(byId('tap-guard').props.style);
  expect(processColor(backgroundColor) >>> 24).toBe(Platform.OS === 'android' ? 1 : 0);
  await pass(400);
});
