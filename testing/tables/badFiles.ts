import { SCHEMA_VERSION } from '../../src/domain/model/migrations';
import { fixture } from '../fixtures';

const SAMPLE = fixture('sample-backup.json');

/** The sample backup's text after a change. */
export function altered(change) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}

/** By name, a file's text and the message that refuses it. */
export const BAD_FILES = {
  empty: ['', /^Файл пуст$/],
  truncated: [SAMPLE.slice(0, 3000), /обрезан/],
  'not JSON': ['name,kcal\nАвокадо,160', /не в формате JSON/],
  'foreign JSON': ['{"name":"app"}', /не резервная копия/],
  'another app’s file with a version': [
    '{"schemaVersion":3,"foods":[],"settings":{}}',
    /^Это не резервная копия дневника$/,
  ],
  'another app’s later file': ['{"schemaVersion":30}', /^Это не резервная копия дневника$/],
  'a bare list': ['[1]', /не резервная копия/],
  newer: [
    altered((file) => Object.assign(file, { schemaVersion: SCHEMA_VERSION + 1, foods: 'else' })),
    /^Файл создан в более новой версии$/,
  ],
  'version 0': [altered((file) => (file.schemaVersion = 0)), /не резервная копия/],
  'no entries': [altered((file) => delete file.entries), /нет части «Записи»/],
  'a date that does not exist': [
    altered((file) => (file.entries[3].date = '2027-02-30')),
    /Записи, № 4 \(«Гречка»\), поле «дата» \(date\): такой даты нет/,
  ],
  'month 13': [altered((file) => (file.entries[0].date = '2026-13-01')), /такой даты нет/],
  'day and month swapped': [altered((file) => (file.entries[0].date = '2026-25-12')), /такой даты нет/],
  'month 00': [altered((file) => (file.days[0].date = '2026-00-10')), /такой даты нет/],
  'hour 25': [altered((file) => (file.foods[0].updatedAt = '2027-01-04T25:00:00Z')), /нужны дата и время/],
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
