import { describe, expect, test } from 'vitest';
import { buildParagraph, buildPassages } from '../../../test/blocks';
import { createCitation } from '../citations';
import { validateStudySet } from './validateStudySet';

const passages = buildPassages([buildParagraph('A meander is a wide bend in a river.')]);
const materials = [{ id: passages[0].materialId, fileName: 'Rivers.txt', passages }];
const citation = createCitation(passages[0], 'a wide bend');
const inventedCitation = createCitation(passages[0], 'a narrow valley');

const card = { front: 'Meander', back: 'A wide bend in a river', topicName: 'Rivers', citation };
const question = {
  kind: 'mcq',
  prompt: 'What is a wide bend in a river called?',
  choices: ['Meander', 'Delta', 'Levee', 'Gorge'],
  answer: 'Meander',
  explanation: 'A meander is a wide bend in a river.',
  topicName: 'Rivers',
  citation,
};

function validateOutput(fields: object) {
  return validateStudySet({ cards: [], questions: [], content: null, ...fields }, { materials });
}

describe('cards', () => {
  test('keeps a valid card', () => {
    expect(validateOutput({ cards: [card] }).cards).toEqual([card]);
  });

  test.each([
    ['an invented quotation', { citation: inventedCitation }],
    ['the answer on its front', { front: 'Is a meander a bend?', back: 'A bend' }],
    ['an empty side', { back: ' ' }],
    ['a front that a push would reject', { front: 'x'.repeat(1001) }],
    ['a topic name that a push would reject', { topicName: 'x'.repeat(121) }],
  ])('drops a card with %s', (_description, fields) => {
    expect(validateOutput({ cards: [{ ...card, ...fields }] }).cards).toEqual([]);
  });

  test('drops a repeated front', () => {
    const cards = [card, { ...card, front: 'meander?' }];

    expect(validateOutput({ cards }).cards).toEqual([card]);
  });
});

describe('questions', () => {
  test.each([
    ['an invented quotation', { citation: inventedCitation }],
    ['no correct choice', { answer: 'Oxbow' }],
    ['the correct choice twice', { choices: ['Meander', 'meander.', 'Delta', 'Levee'] }],
    ['two choices', { choices: ['Meander', 'Delta'] }],
    ['a choice that depends on the order', { choices: ['Meander', 'Delta', 'All of the above'] }],
    ['the answer in its prompt', { prompt: 'Which of these is a meander?' }],
    ['only punctuation as its short answer', { kind: 'short', answer: '"' }],
    ['no explanation', { explanation: '' }],
    ['a sentence as its short answer', { kind: 'short', answer: 'It is known as a meander' }],
  ])('drops a question with %s', (_description, fields) => {
    expect(validateOutput({ questions: [{ ...question, ...fields }] }).questions).toEqual([]);
  });

  test('keeps choices that differ only in a sign', () => {
    const questions = [{ ...question, choices: ['-2', '2', '4', '-4'], answer: '-2' }];

    expect(validateOutput({ questions }).questions).toHaveLength(1);
  });

  test('drops a repeated prompt', () => {
    expect(validateOutput({ questions: [question, question] }).questions).toHaveLength(1);
  });

  test('removes the choices of a short-answer question', () => {
    const { questions } = validateOutput({ questions: [{ ...question, kind: 'short' }] });

    expect(questions).toMatchObject([{ choices: null }]);
  });

  test('puts the correct choice at each index equally often', () => {
    const countsByIndex = [0, 0, 0, 0];

    for (let runIndex = 0; runIndex < 4000; runIndex += 1) {
      const [{ choices }] = validateOutput({ questions: [question] }).questions;
      countsByIndex[choices.indexOf('Meander')] += 1;
    }

    // The margin is over 6 standard deviations.
    for (const count of countsByIndex) expect(Math.abs(count - 1000)).toBeLessThan(170);
  });
});

test('drops a section whose points are all uncited', () => {
  const buildSection = (heading, pointCitation) => ({
    heading,
    points: [{ text: 'Rivers bend.', citation: pointCitation }],
    keyTerms: [],
    selfChecks: [],
  });
  const content = [buildSection('Bends', citation), buildSection('Valleys', inventedCitation)];

  expect(validateOutput({ content }).content).toEqual([content[0]]);
});
