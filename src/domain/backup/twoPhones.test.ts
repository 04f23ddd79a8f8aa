import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { mergePatch } from './merge';
import { contentsIn, contextOn, diaryFrom, fileOf, sampleDiary, TestDiary } from '../../../testing/diaries';
import { holds } from '../../../testing/randomCommands';
import { altered } from '../../../testing/tables/badFiles';
import { setDayType } from '../commands/days';
import { deleteEntry, moveEntry, setEntryAmount, updateFromBase } from '../commands/entries';
import { saveFood, saveMeal } from '../commands/foods';
import { saveLimits } from '../commands/limits';
import { deleteNutrient } from '../commands/nutrients';
import { applyPlan, applyPlanToRange, autoFill, setPlanAmount } from '../commands/plan';
import { deleteSection } from '../commands/sections';
import { sameData } from '../lib/objects';
import { runToEnd } from '../lib/scheduler';
import { additions, applyPatch, entriesOn, recordsOf } from '../model/diary';
import { DAY_TYPES } from '../model/records';
import { cellsOf, copyCells, setFromCells } from '../nutrition/limitCells';
import { currentLimits } from '../nutrition/limits';

const TUESDAY = '2027-01-12';

function mergeInto(phone, other) {
  const patch = runToEnd(mergePatch(phone.diary, contentsIn(fileOf(other.diary)), contextOn(phone.today)));
  phone.diary = applyPatch(phone.diary, patch);
}

/** Two phones from one backup, with auto-fill on and 200 g of oats planned for Tuesday. */
const phones = (start = sampleDiary()) => [new TestDiary(start), new TestDiary(start)];

/** Checks what each phone holds after taking in the other's file. */
function eitherWay([a, b], check) {
  for (const [into, from] of [
    [a, b],
    [b, a],
  ]) {
    const merged = Object.assign(new TestDiary(into.diary), { today: into.today });
    mergeInto(merged, from);
    check(merged);
  }
}

const eaten = (phone, date = TUESDAY) => entriesOn(phone.diary, date).map(({ name, grams }) => `${name} ${grams}`);
const oats = (phone) => entriesOn(phone.diary, TUESDAY)[0];

/** Saves the phone's limits with one cell changed, or cleared. */
function setCell(phone, key, value) {
  const cells = new Map(cellsOf(currentLimits(phone.diary)));
  copyCells(new Map([[key, value]]), cells, [key]);
  phone.run(saveLimits(setFromCells(cells), phone.today));
}

test('a changed amount and type outrank a later auto-fill', () => {
  const [a, b] = phones();
  a.run(autoFill(TUESDAY));
  a.run(setEntryAmount(oats(a), { grams: 80 }));
  a.run(setDayType(TUESDAY, 'training'));
  b.run(autoFill(TUESDAY));
  eitherWay([a, b], (phone) =>
    assert.deepEqual([eaten(phone), phone.report(TUESDAY).dayType], [['Овсяные хлопья 80'], 'training']),
  );
});

const REMOVALS = {
  'moved to another date': [(a) => a.run(moveEntry(oats(a), { date: '2027-02-13', sectionId: 'lunch' })), [], 1],
  'replaced with buckwheat': [
    (a) => [a.run(deleteEntry(oats(a))), a.log('f-buckwheat', 90, TUESDAY)],
    ['Гречка 90'],
    0,
  ],
  'taken back by undo': [(a) => a.undo(), [], 0],
  'deleted and applied anew': [
    (a) => [a.run(deleteEntry(oats(a))), a.run(applyPlan(TUESDAY))],
    ['Овсяные хлопья 200'],
    0,
  ],
};

for (const [name, [remove, left, moved]] of Object.entries(REMOVALS)) {
  test(`a planned entry that was ${name} does not come back from a phone that only opened the day`, () => {
    const [a, b] = phones();
    a.run(autoFill(TUESDAY));
    remove(a);
    b.run(autoFill(TUESDAY));
    eitherWay([a, b], (phone) => assert.deepEqual([eaten(phone), eaten(phone, '2027-02-13').length], [left, moved]));
  });
}

test('a planned entry that one phone edited returns to the phone that deleted it', () => {
  const [a, b] = phones();
  for (const phone of [a, b]) phone.run(autoFill(TUESDAY));
  a.run(setEntryAmount(oats(a), { grams: 80 }));
  b.run(deleteEntry(oats(b)));
  eitherWay([a, b], (phone) => assert.deepEqual(eaten(phone), ['Овсяные хлопья 80']));
});

test('corrected grams outrank a later deletion of their section', () => {
  const [a, b] = phones();
  a.run(setEntryAmount(entriesOn(a.diary, '2027-01-04')[0], { grams: 75 }));
  a.run(setPlanAmount('p-1', { grams: 90 }));
  b.run(deleteSection('breakfast', 'lunch'));
  eitherWay([a, b], (phone) => {
    assert.ok(eaten(phone, '2027-01-04').includes('Овсяные хлопья 75'));
    assert.equal(phone.diary.planEntries.get('p-1').grams, 90);
  });
});

test('a range applied on one phone is not doubled by the other’s, nor by its opening a day', () => {
  for (const command of [applyPlanToRange('2027-01-11', '2027-01-24'), autoFill(TUESDAY), applyPlan(TUESDAY)]) {
    const [a, b] = phones();
    a.run(setPlanAmount('p-1', { grams: 90 }));
    a.run(applyPlanToRange('2027-01-11', '2027-01-24'));
    b.run(command);
    eitherWay([a, b], (phone) => assert.deepEqual(eaten(phone), ['Овсяные хлопья 90']));
  }
});

/** The phone as release 1.0.0 would have it, whose saves do not list what they changed. */
function asVersion1(phone) {
  const rows = recordsOf(phone.diary, 'limitHistory').map(({ changed: _, ...row }) => row);
  phone.diary = applyPatch(phone.diary, additions('limitHistory', rows));
}

for (const [version, prepare] of Object.entries({ today: () => {}, 'version 1': asVersion1 })) {
  test(`limits merge per measure, a clearing included (saves of ${version})`, () => {
    const [a, b] = phones();
    setCell(a, 'regular/potassium', { max: 2000 });
    setCell(a, 'training/protein', undefined);
    setCell(a, 'regular/kcal', { max: 1700 });
    setCell(b, 'regular/kcal', { max: 1800 });
    setCell(b, '2', 'training');
    [a, b].forEach(prepare);
    eitherWay([a, b], ({ diary }) => {
      const cells = cellsOf(currentLimits(diary));
      assert.deepEqual(
        ['regular/potassium', 'regular/kcal', 'training/protein', '2'].map((key) => cells.get(key)),
        [{ max: 2000 }, { max: 1800 }, undefined, 'training'],
      );
    });
  });

  test(`a merge does not recolour a day with another phone’s stale limit (saves of ${version})`, () => {
    const [start] = phones();
    setCell(start, 'regular/kcal', { max: 2000 });
    setCell(start, '1', undefined);
    const [a, b] = phones(start.diary);
    a.today = '2027-01-08';
    setCell(a, 'regular/kcal', { max: 1500 });
    b.today = '2027-01-09';
    setCell(b, 'training/kcal', { max: 2800 });
    a.today = '2027-01-11';
    a.log('f-buckwheat', 500);
    [a, b].forEach(prepare);
    a.today = b.today = '2027-01-13';
    eitherWay([a, b], (phone) => {
      const { total, limit, verdict } = phone.reading('kcal', '2027-01-11');
      assert.deepEqual([total, limit.max, verdict], [1715, 1500, 'over']);
      assert.equal(phone.reading('kcal', '2027-01-07').limit.max, 2000);
    });
  });
}

test('a limit changed in a file by hand, with no history row, wins by its record’s stamp', () => {
  const file = altered(({ dayTypeLimits: [regular] }) => {
    Object.assign(regular, { limits: { ...regular.limits, kcal: { max: 1234 } }, updatedAt: '2027-01-06T09:00:00Z' });
  });
  const [a] = phones();
  mergeInto(a, { diary: diaryFrom(contentsIn(file)) });
  assert.equal(a.reading('kcal').limit.max, 1234);
});

test('a deleted nutrient returns with its values and its limit, even to records edited since', () => {
  const [start] = phones();
  setCell(start, 'regular/n-magnesium', { max: 400 });
  const [a, b] = phones(start.diary);
  a.run(deleteNutrient('n-magnesium'));
  a.run(
    setEntryAmount(
      entriesOn(a.diary, '2027-01-05').find(({ id }) => id === 'e-4'),
      { grams: 100 },
    ),
  );
  a.run(saveFood({ ...a.diary.foods.get('f-buckwheat'), defaultGrams: 70 }));
  setCell(a, 'regular/kcal', { max: 1900 });
  eitherWay([a, b], (phone) => {
    assert.deepEqual(
      [phone.reading('n-magnesium', '2027-01-05').total, phone.reading('n-magnesium').limit.max],
      [231, 400],
    );
    assert.equal(phone.reading('n-magnesium', '2027-01-04').total, 115.5);
    const { per100, defaultGrams } = phone.diary.foods.get('f-buckwheat');
    assert.deepEqual([per100['n-magnesium'], defaultGrams], [231, 70]);
  });
});

test('a value that the user blanked stays blank', () => {
  const [a, b] = phones();
  a.food('Гречка', { kcal: 343 }, { id: 'f-buckwheat' });
  a.run(updateFromBase(entriesOn(a.diary, '2027-01-05').find(({ id }) => id === 'e-4')));
  eitherWay([a, b], (phone) => {
    assert.deepEqual(phone.diary.foods.get('f-buckwheat').per100, { kcal: 343 });
    assert.equal(phone.reading('potassium', '2027-01-05').unknown, true);
  });
});

const DATES = [TUESDAY, '2027-01-13', '2027-01-19'];
const CELLS = ['regular/kcal', 'regular/potassium', 'training/kcal', '2/fat'];
const pick = (items, choice) => items[choice % items.length];

/**
 * Each step changes a phone, and notes through `did` what its user meant by it. What the app does by itself notes
 * nothing. `held` is one of the phone's entries.
 */
const STEPS = {
  open: ({ phone, date }) => phone.run(autoFill(date)),
  applyRange: ({ phone }) => phone.run(applyPlanToRange(TUESDAY, '2027-01-19')),
  replan: ({ phone, amount }) => phone.run(setPlanAmount('p-1', { grams: amount })),
  dropSection: ({ phone }) => phone.diary.sections.has('breakfast') && phone.run(deleteSection('breakfast', 'lunch')),
  log: ({ phone, did, date, amount }) => did(`entry ${phone.log('f-beet', amount, date).id}`, [date, amount]),
  weigh({ phone, did, held, amount }) {
    if (!held || held.grams === amount) return;
    phone.run(setEntryAmount(held, { grams: amount }));
    did(`entry ${held.id}`, [held.date, amount]);
  },
  move({ phone, did, held, date }) {
    if (!held || held.date === date) return;
    phone.run(moveEntry(held, { date, sectionId: 'lunch' }));
    did(`entry ${held.id}`, [date, held.grams]);
    did(`removed ${held.id}`, true);
  },
  remove({ phone, did, held, facts }) {
    if (!held) return;
    phone.run(deleteEntry(held));
    facts.delete(`entry ${held.id}`);
    did(`removed ${held.id}`, true);
  },
  retype({ phone, did, date, choice }) {
    const dayType = pick([...DAY_TYPES.slice(1), undefined], choice);
    if (dayType === phone.diary.days.get(date)?.dayType) return;
    phone.run(setDayType(date, dayType));
    did(`type ${date}`, dayType);
  },
  limit({ phone, did, choice, amount }) {
    const [key, limit] = [pick(CELLS, choice), amount % 3 === 0 ? undefined : { max: amount }];
    const changes = !sameData(cellsOf(currentLimits(phone.diary)).get(key), limit);
    setCell(phone, key, limit);
    if (changes) did(`cell ${key}`, limit);
  },
};

function assertHolds({ diary }, facts) {
  const entries = new Map(recordsOf(diary, 'entries').map(({ id, date, grams }) => [id, [date, grams]]));
  assert.equal(entries.size, recordsOf(diary, 'entries').length);
  for (const [fact, { value }] of facts) {
    const [kind, key] = fact.split(' ');
    if (kind === 'entry') assert.deepEqual(entries.get(key), value, fact);
    if (kind === 'removed' && !facts.has(`entry ${key}`)) assert.equal(entries.get(key), undefined, fact);
    if (kind === 'type') assert.equal(diary.days.get(key)?.dayType, value, fact);
    if (kind === 'cell') assert.deepEqual(cellsOf(currentLimits(diary)).get(key), value, fact);
  }
}

test('two phones that edit and merge both ways keep every user’s latest edit, and end alike', () => {
  const step = fc.tuple(
    fc.nat(1),
    fc.constantFrom('merge', 'merge', 'open', ...Object.keys(STEPS)),
    fc.nat(99),
    fc.nat(400),
  );
  holds(fc.array(step, { maxLength: 30, size: 'max' }), (list) => {
    const sides = phones().map((phone) => ({ phone, facts: new Map() }));
    const lastMerges = [
      [0, 'merge'],
      [1, 'merge'],
    ];
    [...list, ...lastMerges].forEach(([side, name, choice, amount], time) => {
      const { phone, facts } = sides[side];
      if (name === 'merge') {
        const other = sides[1 - side];
        mergeInto(phone, other.phone);
        for (const [key, fact] of other.facts) if (fact.time > (facts.get(key)?.time ?? -1)) facts.set(key, fact);
        return assertHolds(phone, facts);
      }
      const held = pick(
        DATES.flatMap((date) => entriesOn(phone.diary, date)),
        choice,
      );
      const did = (key, value) => facts.set(key, { time, value });
      STEPS[name]({ phone, facts, did, held, choice, amount: amount + 1, date: pick(DATES, amount) });
    });
    const [a, b] = sides.map(({ phone }) => [
      DATES.map((date) => [eaten(phone, date).sort(), phone.report(date).dayType]),
      cellsOf(currentLimits(phone.diary)),
    ]);
    assert.deepEqual(a, b);
  });
});

test('a meal’s partial value that returns with its deleted nutrient is still a lower bound', () => {
  const subject = new TestDiary(sampleDiary());
  const { id } = recordsOf(subject.diary, 'nutrients').find(({ name }) => name === 'Магний');
  subject.food('Тыква', { [id]: 12 });
  subject.food('Пшено');
  const items = ['Тыква', 'Пшено'].map((foodId) => ({ foodId, grams: 100 }));
  subject.run(saveMeal({ id: 'porridge', name: 'Каша', items }));
  subject.log({ templateId: 'porridge' }, 200, TUESDAY);
  const exported = new TestDiary(subject.diary);
  subject.run(deleteNutrient(id));
  mergeInto(subject, exported);
  const { total, lacking } = subject.reading(id, TUESDAY);
  assert.deepEqual([total, lacking], [12, 1]);
});
