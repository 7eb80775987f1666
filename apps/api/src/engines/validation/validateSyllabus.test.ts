import { expect, test } from 'vitest';
import { buildSyllabusRequest } from '../../../test/syllabi';
import { createCitation } from '../citations';
import { validateSyllabus } from './validateSyllabus';

const request = buildSyllabusRequest(['Essay 1 is due Oct 5.']);
const [passage] = request.passages;

function validateItems(...fieldsByItem) {
  const item = {
    title: 'Essay 1',
    type: 'assignment',
    dueDate: '2026-10-05',
    dueTime: null,
    weightPct: null,
    flags: [],
    citation: createCitation(passage, 'Essay 1'),
  };
  return validateSyllabus(
    fieldsByItem.map((fields) => ({ ...item, ...fields })),
    request,
  );
}

test('drops an item whose snippet is not in the syllabus', () => {
  expect(validateItems({ citation: createCitation(passage, 'Essay 9') })).toEqual([]);
});

test('drops an item without a title', () => {
  expect(validateItems({ title: ' ' })).toEqual([]);
});

test.each([null, '2026-02-30', 'soon'])('flags dueDate %s as needing a date', (dueDate) => {
  expect(validateItems({ dueDate })).toMatchObject([{ dueDate: null, flags: ['needs_date'] }]);
});

test('flags a date outside the term', () => {
  expect(validateItems({ dueDate: '2026-12-16' })).toMatchObject([{ flags: ['outside_term'] }]);
});

test.each([
  ['dueTime', '25:00'],
  ['weightPct', 150],
  ['weightPct', -1],
])('clears %s %s', (field, value) => {
  expect(validateItems({ [field]: value })).toMatchObject([{ [field]: null }]);
});

test('truncates a title to 200 characters', () => {
  expect(validateItems({ title: 'a'.repeat(300) })[0].title).toHaveLength(200);
});

test('merges items with the same title and date', () => {
  const items = validateItems({ dueTime: '17:00' }, { title: 'essay #1', weightPct: 10 });

  expect(items).toMatchObject([{ title: 'Essay 1', dueTime: '17:00', weightPct: 10 }]);
});

test('sorts by date, with undated items last', () => {
  const items = validateItems({ dueDate: null }, {}, { dueDate: '2026-09-01' });

  expect(items.map((item) => item.dueDate)).toEqual(['2026-09-01', '2026-10-05', null]);
});
