import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteSection, saveSection, shiftSection } from './sections';
import { sampleDiary, TestDiary } from '../../../testing/diaries';
import { entriesOn, orderedSections, recordsOf } from '../model/diary';

const names = (subject) => orderedSections(subject.diary.sections).map(({ name }) => name);

test('sections are added, renamed and reordered, and their names stay unique', () => {
  const subject = new TestDiary();
  subject.run(saveSection('Полдник'));
  subject.run(saveSection('Утро', 'breakfast'));
  subject.run(shiftSection('snack', -1));
  assert.deepEqual(names(subject), ['Утро', 'Обед', 'Перекус', 'Ужин', 'Полдник']);
  assert.throws(() => subject.run(saveSection('ОБЕД')), /уже есть/);
});

test('a section in use is deleted only by moving its diary and plan entries', () => {
  const subject = new TestDiary(sampleDiary());
  assert.throws(() => subject.run(deleteSection('breakfast')), /есть записи/);
  subject.run(deleteSection('breakfast', 'lunch'));
  const lunch = entriesOn(subject.diary, '2027-01-04').filter(({ sectionId }) => sectionId === 'lunch');
  assert.deepEqual(
    lunch.map(({ id }) => id),
    ['e-2', 'e-1'],
  );
  assert.equal(recordsOf(subject.diary, 'planEntries')[0].sectionId, 'lunch');
});

test('the last section stays', () => {
  const subject = new TestDiary();
  for (const id of ['breakfast', 'lunch', 'dinner']) subject.run(deleteSection(id));
  assert.throws(() => subject.run(deleteSection('snack')), /Последний/);
});

test('there are at most 50 sections', () => {
  const subject = new TestDiary();
  for (let added = 0; added < 46; added++) subject.run(saveSection(`Раздел ${added}`));
  assert.throws(() => subject.run(saveSection('Лишний')), /не больше 50/);
});
