import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { amountFor, answerQuery, quantityFor } from './query';
import { TestDiary, TODAY } from '../../../testing/diaries';
import { logFirst, pickerScope } from '../../../testing/searches';
import { logPortions } from '../commands/entries';
import { openingField, readField, withUnit } from '../forms/amountField';
import { within } from '../lib/numbers';
import { BOUNDS } from '../model/bounds';
import { quantityText } from '../text/portionText';

const ASKS = 'asks';

/** Each case is a query, how its first row's name starts, and what that row's plus logs. */
function check(cases, { diary } = new TestDiary()) {
  const got = cases.map(([query, start]) => {
    const { results, typed } = answerQuery(pickerScope(diary), query);
    const [item] = results.first(1);
    const amount = amountFor(item, typed);
    return [query, item.snapshot.name.slice(0, start.length), amount ? quantityText(amount) : ASKS];
  });
  assert.deepEqual(got, cases);
}

test('an amount stands before or after the name', () => {
  check([
    ...[
      'гречка 150',
      '150 г гречки',
      '150г гречки',
      'Гречка, 150 гр.',
      'гречка150',
      'гречка - 150',
      '150 гречки',
      ' гречка\u00a0 100 + 50 ',
    ].map((query) => [query, 'Гречка', '150 г']),
    ...['2 яйца', '2яйца', 'два яйца', 'яйца 2', 'яйцо 2 шт', 'яйцо х2', '2 больших яйца'].map((query) => [
      query,
      'Яйцо',
      '2 шт.',
    ]),
    ...['пол-яблока', 'пол яблока', 'поляблока', '1/2 яблока', 'яблоко 0.5'].map((query) => [
      query,
      'Яблоко',
      '0,5 шт.',
    ]),
    ['стакан кефира', 'Кефир', '1 стак.'],
    ['сахар 2 ч. л.', 'Сахар', '2 ч. л.'],
    ['рис 420-180', 'Рис', '240 г'],
    ['рис 420 - 180', 'Рис', '240 г'],
  ]);
});

test('a number that a name holds belongs to the name', () => {
  const subject = new TestDiary();
  for (const name of ['7 злаков', 'Омега3', 'Каша с гречкой 150']) subject.food(name);
  check(
    [
      ['творог 5', 'Творог 5%', '150 г'],
      ['творог 18', 'Творог 18%', '150 г'],
      ['масло 72', 'Масло сливочное 72,5%', '10 г'],
      ['творог 5 200', 'Творог 5%', '200 г'],
      ['молоко 2,5 200', 'Молоко 2,5%', '200 г'],
      ['200 г молока 3.2', 'Молоко 3,2%', '200 г'],
      ['сметана 20 ложка', 'Сметана 20%', '1 ст. л.'],
      ['сметана 20 г', 'Сметана', '20 г'],
      ['2 молока', 'Молоко 2,5%', '2 стак.'],
      ['7 злаков', '7 злаков', '100 г'],
      ['омега3', 'Омега3', '100 г'],
      ['гречка 150', 'Гречка варёная', '150 г'],
    ],
    subject,
  );
});

test('a bare number under 10 counts, and from 10 it is grams, unless that is ambiguous', () => {
  check([
    ['пельмени 9', 'Пельмени', '9 шт.'],
    ['пельмени 10', 'Пельмени', '10 г'],
    ['хлеб 2', 'Хлеб', '2 ломт.'],
    ['компот 2', 'Компот', '2 стак.'],
    ['борщ 1,5', 'Борщ', '1,5 порц.'],
    ['200 кефира', 'Кефир', '200 г'],
    ['сахар 2', 'Сахар', ASKS],
    ['масло 5', 'Масло', ASKS],
    ['10 пельменей', 'Пельмени', ASKS],
    ['12 яиц', 'Яйцо', ASKS],
    ['15 фисташек', 'Фисташки', ASKS],
  ]);
});

test('the plus asks where the food lacks the unit, or part of the amount was not understood', () => {
  const subject = new TestDiary();
  subject.run(
    logPortions({ date: TODAY, sectionId: 'lunch' }, [
      { name: 'Ланч', grams: 100, weightUnknown: true, nutrients: { kcal: 700 } },
    ]),
  );
  check(
    [
      ['стакан бананов', 'Банан', ASKS],
      ['2 дольки апельсина', 'Апельсин', ASKS],
      ['2 кружочка банана', 'Банан', ASKS],
      ['половник борща', 'Борщ', ASKS],
      ['яичница из 3 яиц', 'Яичница', ASKS],
      ['рис 420-', 'Рис', ASKS],
      ['рис 100-180', 'Рис', ASKS],
      ['рис 9000', 'Рис', ASKS],
      ['творог 5% 2 брикета', 'Творог', ASKS],
      ['2 яйца по 60 г', 'Яйцо', ASKS],
      ['2 котлеты по 80', 'Котлета домашняя', ASKS],
      ['хлеб два куска белый', 'Хлеб', ASKS],
      ['гречка двести пятьдесят грамм', 'Гречка', ASKS],
      ['полбатона', 'Батон', ASKS],
      ['ряженка 3,2', 'Ряженка', ASKS],
      ['ланч 300', 'Ланч', ASKS],
      ['банан', 'Банан', '1 шт.'],
      ['банан на пару', 'Банан', '1 шт.'],
      ['спелый банан', 'Банан', '1 шт.'],
    ],
    subject,
  );
});

test('a food that was last weighed can still be counted', () => {
  const subject = new TestDiary();
  subject.log(logFirst(subject, 'банан').copy.id, 90);
  check(
    [
      ['банан', 'Банан', '90 г'],
      ['2 банана', 'Банан', '2 шт.'],
    ],
    subject,
  );
});

test('millilitres take the density of the food’s glass, and are otherwise grams', () => {
  check([
    ['молоко 3,25% 250 мл', 'Молоко 3,25%', '257 г'],
    ['0,3 л борща', 'Борщ', '300 г'],
  ]);
});

test('any text gives distinct rows, and amounts that an entry can have', () => {
  const scope = pickerScope(new TestDiary().diary);
  const part = fc.oneof(
    fc.constantFrom(...'яйцо сыр пол с без 2 150 0 , . - / % г ст л [ ( * \\ 🍎 İ'.split(' '), ' ', ' ', '\n'),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const { results, typed } = answerQuery(scope, parts.join(''));
      const items = results.first(5);
      assert.equal(new Set(items.map(({ key }) => key)).size, items.length);
      for (const item of items) assert.ok(within(amountFor(item, typed)?.grams ?? 1, BOUNDS.grams));
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('a bare number from the query stays in the sheet when the unit changes', () => {
  const { results, typed } = answerQuery(pickerScope(new TestDiary().diary), 'сыр 8');
  const [item] = results.first(1);
  const field = openingField(item.unit, item.amount, quantityFor(item, typed));
  assert.deepEqual(
    [field, withUnit(field, undefined)].map((shown) => quantityText(readField(shown).value)),
    ['8 ломт.', '8 г'],
  );
});

test('dry grain leads only for someone who has not lately eaten it cooked', () => {
  const [cooks, weighsDry] = [new TestDiary(), new TestDiary()];
  logFirst(cooks, 'рис', '2027-01-04');
  for (const subject of [cooks, weighsDry]) logFirst(subject, 'рис сухой', '2027-01-05');
  check([['рис 150', 'Рис белый варёный', '150 г']], cooks);
  check([['рис 80', 'Рис белый сухой', '80 г']], weighsDry);
});

test('«не» typed apart belongs to the next word', () => {
  check([['не сладкий чай 200', 'Чай чёрный без сахара', '200 г']]);
});
