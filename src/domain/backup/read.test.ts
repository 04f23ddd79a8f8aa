import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importPreview } from './preview';
import {
  contentsIn,
  diaryFrom,
  fileOf,
  fixture,
  plain,
  sampleDiary,
  sorted,
  TestDiary,
} from '../../../testing/diaries';
import { diaryAfter, holds, steps } from '../../../testing/randomCommands';
import { readText } from '../../services/fileGateway';
import { deleteNutrient } from '../commands/nutrients';
import { Refusal } from '../lib/refusal';
import { spokenReading } from '../text/readingText';

const SAMPLE = fixture('sample-backup.json');
const read = async (bytes) => contentsIn(await readText(new Blob([bytes])));

function altered(change) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}

test('the sample imports and exports again with every record equal', () => {
  assert.deepEqual({ ...JSON.parse(fileOf(sampleDiary())), exportedAt: 0 }, { ...JSON.parse(SAMPLE), exportedAt: 0 });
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

const REFUSALS = {
  empty: ['', /^Файл пуст$/],
  truncated: [SAMPLE.slice(0, 3000), /обрезан/],
  'truncated inside a letter': [Buffer.from('{"a":"я').subarray(0, -1), /обрезан/],
  'not JSON': ['name,kcal\nАвокадо,160', /не в формате JSON/],
  'foreign JSON': ['{"name":"app"}', /не резервная копия/],
  'a bare list': ['[1]', /не резервная копия/],
  'Windows-1251': [WINDOWS_1251, /не в кодировке UTF-8/],
  'UTF-16': [Buffer.from(`\ufeff${SAMPLE}`, 'utf16le'), /не в кодировке UTF-8/],
  newer: ['{"schemaVersion":2,"everything":"else"}', /^Файл создан в более новой версии$/],
  'version 0': [altered((file) => (file.schemaVersion = 0)), /не резервная копия/],
  'no entries': [altered((file) => delete file.entries), /нет части «Записи»/],
  'a date that does not exist': [
    altered((file) => (file.entries[3].date = '2027-02-30')),
    /Записи, № 4 \(«Гречка»\), поле «дата» \(date\): такой даты нет/,
  ],
  'a repeated id': [altered((file) => (file.foods[1].id = 'f-buckwheat')), /Продукты, № 2.*«f-buckwheat» повторяется/],
  'an unknown section': [
    altered((file) => (file.planEntries[0].sectionId = 'brunch')),
    /План, № 1.*такого раздела нет/,
  ],
  'a negative value': [altered((file) => (file.foods[0].per100.kcal = -1)), /per100\.kcal\): нужно число от 0/],
  'an infinite value': [SAMPLE.replace('"kcal": 343', '"kcal": 1e999'), /per100\.kcal/],
  'grams as text': [altered((file) => (file.entries[0].grams = '60')), /«вес».*от 0,1 до 5000/],
  'a minimum above its maximum': [
    altered((file) => (file.weekdayRules[5].override.kcal.min = 3000)),
    /минимум больше максимума/,
  ],
  'a long name': [altered((file) => (file.foods[0].name = 'я'.repeat(1e6))), /^.{1,100}«название».*до 80 знаков$/],
  'a record that is null': [altered((file) => (file.days[1] = null)), /Отметки дней, № 2: нет значения/],
  'a built-in nutrient in another unit': [altered((file) => (file.nutrients[7].unit = 'g')), /«Калий» другая единица/],
};

for (const [name, [bytes, message]] of Object.entries(REFUSALS)) {
  test(`refused with its cause: ${name}`, () =>
    assert.rejects(read(bytes), (error) => {
      assert.match(error.message, message);
      return error instanceof Refusal;
    }));
}

test('a file over 100 MB is refused before it is read', () =>
  assert.rejects(readText({ size: 100 * 2 ** 20 + 1, arrayBuffer: assert.fail }), /больше 100 МБ/));

test('an instant may be spelt with a space, or with no colon in its offset', () => {
  const stampOf = (text) => contentsIn(altered((file) => (file.foods[0].updatedAt = text))).foods[0].updatedAt;
  assert.equal(stampOf('2027-01-04 06:30:00.000Z'), '2027-01-04T06:30:00.000Z');
  assert.equal(stampOf('2027-01-04T09:30:00+0300'), '2027-01-04T09:30:00+03:00');
  for (const text of ['2027-02-30T06:30:00Z', '2027-01-04T25:00:00Z', 'вчера'])
    assert.throws(() => stampOf(text), /дата и время/);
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

test('the preview counts what Replace would remove', () => {
  const subject = new TestDiary(sampleDiary());
  subject.food('Рис');
  subject.log('Рис', 50);
  assert.deepEqual(importPreview(subject.diary, contentsIn(SAMPLE)).slice(0, 2), [
    { name: 'Записи', inFile: 5, here: 6, removed: 1 },
    { name: 'Продукты', inFile: 5, here: 6, removed: 1 },
  ]);
});

test('whatever the app lets one store, export and Replace bring back, over any other diary', () => {
  holds(steps(), steps(), (mine, theirs) => {
    const { diary } = diaryAfter(mine);
    const other = diaryAfter(theirs).diary;
    assert.deepEqual(plain(diaryFrom(contentsIn(fileOf(diary)), other)), plain(diary));
  });
});
