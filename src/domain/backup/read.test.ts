import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { importCounts, lossesFromReplacing, lossSentences } from './preview';
import {
  contentsIn,
  diaryFrom,
  expectedOf,
  fileOf,
  plain,
  sampleDiary,
  sorted,
  TestDiary,
  TODAY,
} from '../../../testing/diaries';
import { fixture } from '../../../testing/fixtures';
import { diaryAfter, holds, steps } from '../../../testing/randomCommands';
import { seededBackup } from '../../../testing/seededDiary';
import { altered, BAD_FILES } from '../../../testing/tables/badFiles';
import { isTooLargeToImport, readText } from '../../services/fileGateway';
import { setDayType } from '../commands/days';
import { setEntryAmount } from '../commands/entries';
import { deleteNutrient } from '../commands/nutrients';
import { Refusal } from '../lib/refusal';
import { runToEnd } from '../lib/scheduler';
import { BOUNDS } from '../model/bounds';
import { additions, applyPatch, entriesOn, FRESH_DIARY } from '../model/diary';
import { spokenReading } from '../text/readingText';

const SAMPLE = fixture('sample-backup.json');
const read = async (bytes) => contentsIn(await readText(new Blob([bytes])));

test('the sample imports and exports again with every record equal', () => {
  assert.deepEqual({ ...JSON.parse(fileOf(sampleDiary())), exportedAt: 0 }, { ...expectedOf(SAMPLE), exportedAt: 0 });
});

test('the sample’s days stand as they should', () => {
  const subject = new TestDiary(sampleDiary());
  const label = (id, date) => spokenReading(subject.reading(id, date));
  assert.equal(label('kcal', '2027-01-04'), 'Калории: 716,5 из 2500 ккал, осталось 1783,5');
  assert.match(label('protein', '2027-01-04'), /недобор$/);
  assert.match(label('kcal', '2027-01-05'), /^Калории: 644,1 из 700 ккал.*в норме$/);
  assert.match(label('addedSugar', '2027-01-05'), /превышено$/);
});

test('a backup re-saved by an editor reads the same', async () => {
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const forms = [
    `\ufeff${SAMPLE}`,
    SAMPLE.replace(/\n/g, '\r\n'),
    JSON.stringify(JSON.parse(SAMPLE), reversed, '\t'),
    SAMPLE.replace(/[а-яё]/gi, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`),
    altered((file) => {
      Object.assign(file.entries[0], { templateId: null, partial: null, comment: 'лишнее' });
      Object.assign(file.foods[4], { pricePer100: null, per100: { ...file.foods[4].per100, fiber: null } });
      file.somethingNew = [];
    }),
  ];
  for (const form of forms) assert.deepEqual(await read(form), contentsIn(SAMPLE));
});

const WINDOWS_1251 = Buffer.from(
  [...SAMPLE].map((letter) => (/[А-я]/.test(letter) ? letter.charCodeAt(0) - 848 : letter.charCodeAt(0))),
);

const BAD_BYTES = {
  'truncated inside a letter': [Buffer.from('{"a":"я').subarray(0, -1), /обрезан/],
  'Windows-1251': [WINDOWS_1251, /не в кодировке UTF-8/],
  'a picture': [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /^Это не резервная копия дневника$/],
  'an archive': [Buffer.from('504b03041400080008008fb3', 'hex'), /^Это не резервная копия дневника$/],
  'UTF-16': [Buffer.from(`\ufeff${SAMPLE}`, 'utf16le'), /не в кодировке UTF-8/],
};

for (const [name, [bytes, message]] of Object.entries({ ...BAD_FILES, ...BAD_BYTES })) {
  test(`refused with its cause: ${name}`, () =>
    assert.rejects(read(bytes), (error) => {
      assert.match(error.message, message);
      return error instanceof Refusal;
    }));
}

test('one bound serves import and export, and admits ten years with 40 custom nutrients', async () => {
  await assert.rejects(readText({ size: BOUNDS.fileBytes + 1, arrayBuffer: assert.fail }), /больше 250 МБ/);
  const line = `${'я'.repeat(2 ** 19 - 1)} \n`;
  assert.deepEqual(
    [await isTooLargeToImport(line.repeat(250)), await isTooLargeToImport(line.repeat(251))],
    [false, true],
  );

  const backup = seededBackup({ days: 365, foods: 1200, last: TODAY });
  const custom = Object.fromEntries(Array.from({ length: 40 }, () => [randomUUID(), 123.456789]));
  for (const food of backup.foods) Object.assign(food.per100, custom);
  const year = Buffer.byteLength(fileOf(diaryFrom(contentsIn(JSON.stringify(backup)))));
  assert.ok(year * 10 > 116e6 && year * 10 < BOUNDS.fileBytes, `${year} bytes a year`);
});

test('optional fields may be absent, and the same file gives the same ids', () => {
  const text = altered((file) => {
    file.planEntries = [1, 2].map(() => ({ weekday: 2, sectionId: 'lunch', foodId: 'f-oats', grams: 50 }));
    file.limitHistory[0].savedAt = '2027-01-04T12:00:00';
    delete file.limitHistory[0].effectiveFrom;
  });
  const { planEntries, limitHistory } = contentsIn(text);
  assert.equal(new Set(planEntries.map(({ id }) => id)).size, 2);
  assert.deepEqual(contentsIn(text).planEntries, planEntries);
  assert.equal(limitHistory[0].effectiveFrom, '2027-01-04');
});

test('foods that share a name in a file are all kept, under names of their own', () => {
  const text = altered(
    (file) => (file.foods = Array.from({ length: 20_000 }, (_, id) => ({ id: `${id}`, name: 'Рис', per100: {} }))),
  );
  const names = contentsIn(text).foods.map(({ name }) => name);
  assert.deepEqual([names[0], names[1], new Set(names).size], ['Рис', 'Рис (2)', 20_000]);
});

for (const id of ['__proto__', 'constructor', 'toString']) {
  test(`${id} is an id like any other`, () => {
    const text = SAMPLE.replace(/n-magnesium|f-buckwheat|s-after-gym|e-4|h-1/g, id).replace(
      '"protein": {"min": 120}',
      `"${id}": {"max": 9}`,
    );
    const subject = new TestDiary(diaryFrom(contentsIn(text)));
    assert.deepEqual([subject.reading(id, '2027-01-05').total, subject.reading(id, '2027-01-05').lacking], [346.5, 1]);
    assert.deepEqual(subject.reading(id, '2027-01-11').limit, { max: 9, from: 'dayType' });
    assert.deepEqual(plain(subject.diary), sorted(contentsIn(fileOf(subject.diary))));
    subject.run(deleteNutrient(id));
    assert.deepEqual([{}.max, Object.keys(Object.prototype)], [undefined, []]);
  });
}

test('the preview says what Replace would remove, and what it would change back', () => {
  const subject = new TestDiary(sampleDiary());
  const sentences = () => lossSentences(runToEnd(lossesFromReplacing(subject.diary, contentsIn(SAMPLE))));
  assert.deepEqual(sentences(), []);
  subject.run(setEntryAmount(entriesOn(subject.diary, '2027-01-04')[0], { grams: 61 }));
  subject.food('Свёкла', { kcal: 1 }, { id: 'f-beet' });
  subject.run(setDayType('2027-01-09', 'training'));
  assert.deepEqual(sentences(), ['Пропадут нынешние версии: продукты — 1, типы дней — 1, записи — 1.']);
  subject.food('Рис');
  subject.log('Рис', 50);
  assert.equal(sentences()[0], 'Будет удалено: продукты — 1, записи — 1.');
  assert.deepEqual(importCounts(subject.diary, contentsIn(SAMPLE))[0], { name: 'Записи', inFile: 5, here: 6 });
  assert.deepEqual(runToEnd(lossesFromReplacing(FRESH_DIARY, contentsIn(SAMPLE))), []);
});

test('whatever the app lets one store, export and Replace bring back, over any other diary', () => {
  holds(steps(), steps(), (mine, theirs) => {
    const { diary } = diaryAfter(mine);
    const other = diaryAfter(theirs).diary;
    assert.deepEqual(plain(diaryFrom(contentsIn(fileOf(diary)), other)), plain(diary));
  });
});

test('a diary that holds one id in two months still exports a file that imports, with both entries', () => {
  const diary = sampleDiary();
  const twin = { ...entriesOn(diary, '2027-01-04')[0], date: '2026-12-01' };
  const { entries } = contentsIn(fileOf(applyPatch(diary, additions('entries', [twin]))));
  assert.equal(new Set(entries.map(({ id }) => id)).size, 6);
});
