import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { briefRemainder, leftOutText, readingFigure, remainders, remainderText, spokenReading } from './readingText';
import { TestDiary, TODAY } from '../../../testing/diaries';
import { holds } from '../../../testing/randomCommands';
import { dropNoise, parseNumber } from '../lib/numbers';
import { markOf, readingOf } from '../nutrition/report';

const PAST = '2027-01-05';

/** A diary with these limits, and an entry of 100 g for each set of values. */
function dayWith(limits, eaten, date = TODAY) {
  const subject = new TestDiary();
  subject.limits({ regular: limits });
  eaten.forEach((values, index) => {
    const name = ['Банан', 'Курага', 'Хлеб', 'Сыр'][index];
    subject.food(name, values);
    subject.log(name, 100, date);
  });
  return subject.report(date);
}

const labelOf = (day, id) => spokenReading(readingOf(day, id), leftOutText(day.portions, id));
const kcalLabel = (limit, kcal, date) => labelOf(dayWith({ kcal: limit }, [{ kcal }], date), 'kcal');

test('a total with a blank is heard as a lower bound, and names up to two foods', () => {
  const day = dayWith({ potassium: { max: 2000 } }, [{ potassium: 1840 }, {}, {}, {}]);
  assert.equal(
    labelOf(day, 'potassium'),
    'Калий: не менее 1840 из 2000 мг, осталось не больше 160, без учёта: Курага, Хлеб и ещё 1',
  );
});

test('the remainder is the limit minus the total as shown, and a red one never reads 0', () => {
  assert.equal(kcalLabel({ max: 1500 }, 86.35), 'Калории: 86,4 из 1500 ккал, осталось 1413,6');
  assert.equal(kcalLabel({ max: 500 }, 514.5), 'Калории: 514,5 из 500 ккал, осталось −14,5, превышено');
  assert.equal(kcalLabel({ max: 500 }, 500.04), 'Калории: 500,04 из 500 ккал, осталось −0,04, превышено');
  assert.equal(kcalLabel({ min: 500 }, 499.996, PAST), 'Калории: 499,996 из 500 ккал, до минимума 0,004, недобор');
  assert.equal(kcalLabel({ max: 0.25 }, 0.25), 'Калории: 0,25 из 0,25 ккал, осталось 0, в норме');
});

test('the shown figures always add up, and the remainder’s sign is the verdict’s', () => {
  holds(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: -2000, max: 2000 }), (max, offset) => {
    const reading = readingOf(dayWith({ kcal: { max } }, [{ kcal: Math.max(0, max + offset / 9973) }]), 'kcal');
    const left = parseNumber(remainders(reading)[0].figure);
    assert.equal(dropNoise(parseNumber(readingFigure(reading)) + left), max);
    assert.equal(left < 0, reading.verdict === 'over');
  });
});

test('a past day under its minimum leads with that, and a minimum is heard beside its maximum', () => {
  const limit = { min: 1500, max: 1700 };
  assert.equal(kcalLabel(limit, 1392, PAST), 'Калории: 1392 из 1700 ккал, минимум 1500, до минимума 108, недобор');
  assert.equal(kcalLabel(limit, 1392), 'Калории: 1392 из 1700 ккал, минимум 1500, осталось 308, до минимума 108');
  assert.equal(kcalLabel({ min: 1300 }, 1392), 'Калории: 1392 из 1300 ккал, минимум набран, в норме');
});

test('a day’s one mark takes in every limit, and says "kept" only when that is known', () => {
  const eaten = [{ kcal: 1900, fat: 90 }];
  const marks = [
    [{ kcal: { max: 2000 }, fat: { max: 70 } }, PAST],
    [{ kcal: { max: 2000 }, potassium: { max: 2000 } }, PAST],
    [{ kcal: { max: 2000 }, protein: { min: 90 } }, PAST],
    [{ fat: { min: 100 } }, TODAY],
    [{ kcal: { max: 2000 } }, PAST],
    [{}, PAST],
  ].map(([limits, date]) => markOf(dayWith(limits, eaten, date)));
  assert.deepEqual(marks, ['red', 'maxUnchecked', 'minUnchecked', 'minPending', 'kept', 'unlimited']);
});

test('an incomplete past total under its minimum is red, but only possibly short', () => {
  const day = dayWith({ protein: { min: 90 } }, [{ protein: 50 }, {}], PAST);
  assert.equal(markOf(day), 'red');
  assert.equal(
    labelOf(day, 'protein'),
    'Белки: не менее 50 из 90 г, до минимума не больше 40, без учёта: Курага, возможно, недобор',
  );
});

test('a column says what remains in one short phrase', () => {
  const phrases = [
    [{ max: 60 }, [{ fat: 61.4 }], TODAY],
    [{ min: 60 }, [{ fat: 20 }], TODAY],
    [{ min: 60 }, [{ fat: 20 }], PAST],
    [{ min: 60 }, [{ fat: 20 }, {}], PAST],
    [{ min: 60 }, [{ fat: 60 }], PAST],
    [{ min: 60 }, [{}], PAST],
  ].map(([fat, eaten, date]) => remainderText(briefRemainder(readingOf(dayWith({ fat }, eaten, date), 'fat'))));
  assert.deepEqual(phrases, [
    'осталось −1,4',
    'ещё 40',
    'недобор 40',
    'возможно, недобор ≤\u00a040',
    'минимум набран',
    'нет данных',
  ]);
});
