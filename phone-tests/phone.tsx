import { afterEach, beforeEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { AppState, DeviceEventEmitter } from 'react-native';

import { App } from '../App';
import { closeSheet } from '../src/components/sheet/SheetHost';
import { session } from '../src/state/app';
import { INITIAL_STATE } from '../src/state/status';
import { hideToast } from '../src/state/toasts';
import { fixture } from '../testing/fixtures';

/** Lets timers, writes and renders run for a while. */
export const pass = (ms = 150) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets everything run that waits for no timer, as on a paused Android. */
export const passWithoutTimers = () =>
  act(async () => {
    for (let turn = 0; turn < 5000; turn++) await undefined;
  });

export async function launch() {
  render(<App />);
  await pass();
  await pass();
}

/** Ends the app as the system would: memory is gone, storage stays. */
export async function quit() {
  await pass(1000);
  screen.unmount();
  hideToast();
  closeSheet();
  session.state.setState(INITIAL_STATE);
}

export async function tap(target) {
  fireEvent.press(target instanceof RegExp || typeof target === 'string' ? screen.getByLabelText(target) : target);
  await pass();
}

export const byId = (testId) => screen.getByTestId(testId);

export function fill(values) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(screen.getByLabelText(label), text);
}

export const shows = (text) => waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());

export async function menu(title) {
  await tap('Меню');
  await tap(new RegExp(`^${title}\\.`));
}

/** Has the system's file chooser return the document itself or a copy in the cache, as it does on a phone. */
export function willPick(contents) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const file = copyToCacheDirectory
      ? new File(Paths.cache, 'DocumentPicker', 'picked.json')
      : new File('content://documents/document/primary%3Apicked.json');
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    return { canceled: false, assets: [{ uri: file.uri }] };
  });
}

export async function importBackup(text) {
  await menu('Данные');
  willPick(text);
  await tap(byId('import'));
  await tap(byId('import-replace'));
  await waitFor(() => byId('import-done'));
}

const complaints = [];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 13) });
  jest.clearAllMocks();
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...args) => complaints.push(args.join(' ')));
  await AsyncStorage.clear();
  for (const item of [...Paths.cache.list(), ...Paths.document.list()]) item.delete();
});

afterEach(async () => {
  changeAppState('active');
  setKeyboard(0);
  await quit();
  // The test renderer has no native views, so the sheet cannot find its scroll view's handle.
  expect(complaints.splice(0).filter((text) => !text.includes('scrollable node handle'))).toEqual([]);
});

export async function launchWithSample() {
  await launch();
  await importBackup(fixture('sample-backup.json'));
  await tap('Назад');
}

export async function log(query, grams) {
  await tap(byId('add-lunch'));
  fireEvent.changeText(byId('search'), query);
  await tap(screen.getAllByTestId('pick')[0]);
  fireEvent.changeText(byId('amount'), grams);
  await tap(byId('confirm'));
}

export function changeAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state)));
}

/** Shows the keyboard at this height, or hides it. */
export function setKeyboard(height) {
  const event = { endCoordinates: { height } };
  act(() => DeviceEventEmitter.emit(height > 0 ? 'keyboardDidShow' : 'keyboardDidHide', event));
}
