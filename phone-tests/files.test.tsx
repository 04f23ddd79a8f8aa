import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  byId,
  changeAppState,
  importBackup,
  launch,
  menu,
  passWithoutTimers,
  quit,
  shows,
  tap,
  willPick,
} from './phone';
import { App } from '../App';
import { fileStore } from '../src/services/fileStore';
import { expectedOf } from '../testing/diaries';
import { fixture } from '../testing/fixtures';

const SAMPLE = fixture('sample-backup.json');
const namesIn = (directory) => directory.list().map(({ name }) => name);
const cached = () => namesIn(Paths.cache).filter((name) => name !== 'second-copy');

test('a picked backup imports and exports again, and no file piles up in the cache', async () => {
  await launch();
  await importBackup(`\ufeff${SAMPLE}`);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
  expect(cached()).toEqual([]);

  await tap(byId('export-json'));
  const exported = JSON.parse(await new File(shareAsync.mock.lastCall[0]).text());
  expect({ ...exported, exportedAt: 0 }).toEqual({ ...expectedOf(SAMPLE), exportedAt: 0 });
  await tap(byId('export-limits'));
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
  expect(namesIn(new Directory(Paths.cache, 'exports'))).toEqual(['limity-2027-01-06.csv']);

  await quit();
  await launch();
  expect(cached()).toEqual([]);
});

test('a cancelled pick does nothing, and a wrongly encoded file is refused', async () => {
  await launch();
  await menu('Данные');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap(byId('import'));
  for (const testId of ['import-error', 'import-replace', 'toast'])
    expect(screen.queryByTestId(testId)).not.toBeOnTheScreen();

  willPick(new Uint8Array(Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')));
  await tap(byId('import'));
  expect(byId('import-error')).toHaveTextContent(/не в кодировке UTF-8/);
  expect([cached(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
});

test('a refused share shows a toast and does not count as an export', async () => {
  await launch();
  await menu('Данные');
  shareAsync.mockRejectedValueOnce(new Error('Sharing is not available'));
  await tap(byId('export-json'));
  expect(byId('toast')).toHaveTextContent(/Не удалось передать файл/);
  await shows('Экспорта ещё не было');
});

test('on Android a backup is saved to a folder, and only that is called saved', async () => {
  await launch();
  await importBackup(SAMPLE);
  expect(screen.queryAllByTestId('export-folder')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  if (Platform.OS !== 'android') return;

  const folder = new Directory(Paths.document, 'picked');
  folder.create();
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  pick.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }));
  await tap(byId('export-folder'));
  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();

  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  await tap(byId('export-folder'));
  expect(byId('toast')).toHaveTextContent(/Не удалось/);
  expect(namesIn(folder)).toEqual([]);
  await shows('Экспорта ещё не было');

  await tap(byId('export-folder'));
  await shows('Сохранена в папку 06.01.2027, сегодня');
  expect(JSON.parse(await new File(folder, 'dnevnik-2027-01-06.json').text())).toMatchObject(expectedOf(SAMPLE));
});

test('the second copy lies outside system backups, and is offered when storage comes back empty', async () => {
  await launch();
  await importBackup(SAMPLE);
  await quit();
  expect([namesIn(Paths.cache), namesIn(Paths.document)]).toEqual(
    Platform.OS === 'ios' ? [['second-copy'], []] : [[], ['second-copy']],
  );

  await AsyncStorage.clear();
  await launch();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  await tap('Восстановить из дубликата');
  await shows('Данные восстановлены из дубликата от 06.01.2027, сегодня');
  await tap(byId('day-previous'));
  expect(byId('total-kcal')).toHaveAccessibleName(/^Калории: 644,1/);
});

test('a purged second copy is written again though the app is paused right after launch', async () => {
  await launch();
  await importBackup(SAMPLE);
  await quit();
  const copy = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'second-copy');
  const whole = namesIn(copy).sort();
  copy.delete();

  render(<App />);
  await passWithoutTimers();
  changeAppState('background');
  await passWithoutTimers();
  expect(namesIn(copy).sort()).toEqual(whole);
});

test('on iOS no value is short enough to live in AsyncStorage’s shared manifest', async () => {
  await launch();
  await importBackup(SAMPLE);
  const shortest = Math.min(
    ...AsyncStorage.multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([, value]) => value.length)),
  );
  expect(shortest).toBe(Platform.OS === 'ios' ? 1025 : 1);
});

test('a file write that is cut short at any step leaves the old value or the new', async () => {
  await launch();
  const directory = () => new Directory(Paths.cache, 'store');
  const store = fileStore(directory);
  const leftBehind = [
    [{ 'a.json': 'old', 'a.json.part': 'ne' }, 'old'],
    [{ 'a.json': 'old', 'a.json.next': 'new' }, 'new'],
    [{ 'a.json.next': 'new' }, 'new'],
  ];
  for (const [files, value] of leftBehind) {
    directory().create();
    for (const [name, text] of Object.entries(files)) new File(directory(), name).write(text);
    expect(await store.get('a')).toBe(value);
    await store.set('a', 'newer');
    expect([await store.get('a'), namesIn(directory())]).toEqual(['newer', ['a.json']]);
    directory().delete();
  }
});
