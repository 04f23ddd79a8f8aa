import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteSection, saveSection, shiftSection } from './sections';
import { Desk, sampleDiary } from '../../../testing/diaries';
import { entriesOn, orderedSections, recordsOf } from '../model/diary';

const names = (desk) => orderedSections(desk.diary.sections).map(({ name }) => name);

test('sections are added, renamed and reordered, and their names stay unique', () => {
  const desk = new Desk();
  desk.run(saveSection('Полдник'));
  desk.run(saveSection('Утро', 'breakfast'));
  desk.run(shiftSection('snack', -1));
  assert.deepEqual(names(desk), ['Утро', 'Обед', 'Перекус', 'Ужин', 'Полдник']);
  assert.throws(() => desk.run(saveSection('ОБЕД')), /уже есть/);
});

test('a section in use is deleted only by moving its diary and plan entries', () => {
  const desk = new Desk(sampleDiary());
  assert.throws(() => desk.run(deleteSection('breakfast')), /есть записи/);
  desk.run(deleteSection('breakfast', 'lunch'));
  const lunch = entriesOn(desk.diary, '2027-01-04').filter(({ sectionId }) => sectionId === 'lunch');
  assert.deepEqual(
    lunch.map(({ id }) => id),
    ['e-2', 'e-1'],
  );
  assert.equal(recordsOf(desk.diary, 'planEntries')[0].sectionId, 'lunch');
});

test('the last section stays', () => {
  const desk = new Desk();
  for (const id of ['breakfast', 'lunch', 'dinner']) desk.run(deleteSection(id));
  assert.throws(() => desk.run(deleteSection('snack')), /Последний/);
});
