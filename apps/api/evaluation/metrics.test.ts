import { describe, expect, test } from 'vitest';
import { isCardFor, isExpectedAnswer } from './courseMetrics';
import { compareField, scoreSyllabus } from './syllabusMetrics';
import { listTokens } from './textMatching';

function buildItem(title, fields = {}) {
  return {
    title,
    type: 'assignment',
    dueDate: '2027-02-12',
    dueTime: null,
    weightPct: null,
    required: true,
    ...fields,
  };
}

test.each([
  ['HW01', 'the first homework'],
  ['Mid-term Examination II', '2nd midterm exam'],
  ['Lab reports due', 'lab report'],
])('gives "%s" and "%s" the same tokens', (left, right) => {
  expect(listTokens(left).sort()).toEqual(listTokens(right).sort());
});

describe('syllabus score', () => {
  test('computes precision, recall and their harmonic mean', () => {
    const labels = ['Essay', 'Poster', 'Map', 'Talk'].map((title) => buildItem(title));

    const score = scoreSyllabus([buildItem('Essay'), buildItem('Picnic')], labels);

    expect(score).toMatchObject({ precision: 0.5, recall: 0.25, f1: 1 / 3 });
  });

  test('does not match an item on another date', () => {
    expect(scoreSyllabus([buildItem('Essay', { dueDate: null })], [buildItem('Essay')]).f1).toBe(0);
  });

  test('counts a duplicate as an error', () => {
    expect(
      scoreSyllabus([buildItem('Essay'), buildItem('Essay')], [buildItem('Essay')]).precision,
    ).toBe(0.5);
  });

  test('prefers a required label to a more similar optional one', () => {
    const labels = [buildItem('Essay', { required: false }), buildItem('Essay Draft')];

    expect(scoreSyllabus([buildItem('Essay')], labels).recall).toBe(1);
  });

  test.each([
    ['a reading', buildItem('Chapter 2', { type: 'reading' })],
    ['an item that resembles an optional label', buildItem('Museum Visit', { dueDate: null })],
  ])('does not count %s as an error', (_case, item) => {
    const labels = [buildItem('Essay'), buildItem('Museum Visit', { required: false })];

    expect(scoreSyllabus([buildItem('Essay'), item], labels).f1).toBe(1);
  });

  test('compares a field only where the label has it', () => {
    const items = [buildItem('Essay', { weightPct: 10 }), buildItem('Map', { weightPct: 10 })];

    const { matches } = scoreSyllabus(items, [
      buildItem('Essay', { weightPct: 20 }),
      buildItem('Map'),
    ]);

    expect(compareField(matches, 'weightPct')).toEqual([false]);
  });
});

test.each([
  ['What is magma?', 'Molten rock.', true],
  ['Molten rock.', 'Magma', true],
  ['Magma', 'A word from Greek.', false],
  ['Magma, lava, ash, gas, steam, mud', 'Molten rock.', false],
  ['Magma', 'Molten rock. '.repeat(40), false],
])('judges card %# for a key term', (front, back, expected) => {
  expect(
    isCardFor(
      { front, back },
      { term: 'magma (melt)', definition: 'molten rock below the surface' },
    ),
  ).toBe(expected);
});

describe('tutor answer', () => {
  const ANSWER = { text: 'It **cools** slowly.', isCovered: true, citations: [{}] };

  test.each([
    ['has the phrase', {}, true],
    ['lacks the phrase', { text: 'It is hot.' }, false],
    ['has no citation', { citations: [] }, false],
    ['exceeds 900 characters', { text: ANSWER.text.repeat(46) }, false],
  ])('judges an answer that %s', (_case, fields, expected) => {
    expect(
      isExpectedAnswer({ ...ANSWER, ...fields }, { answerable: true, answers: ['cools slowly'] }),
    ).toBe(expected);
  });

  test('rejects any answer to an unanswerable question', () => {
    expect(isExpectedAnswer(ANSWER, { answerable: false })).toBe(false);
  });
});
