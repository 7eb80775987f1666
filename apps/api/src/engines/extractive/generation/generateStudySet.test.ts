import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph, buildTable } from '../../../../test/blocks';
import { buildStudySetRequest, GEOLOGY_NOTES } from '../../../../test/studySets';
import { createCitationValidator } from '../../citations';
import { STUDY_SET_TYPES } from '../../studyEngine';
import { isEmptyStudySet } from '../../validation/validateStudySet';
import { generateStudySet } from './generateStudySet';

const ROCKS = ['Basalt', 'Granite', 'Marble', 'Shale'];

function generateSet(blocks, fields = {}) {
  return generateStudySet(buildStudySetRequest(blocks, fields));
}

/** The first question of a set asks to choose a term. */
async function generateFirstQuestion(blocks, topicName: string) {
  const { questions } = await generateSet(blocks, { type: 'drill', topicNames: [topicName] });
  return questions[0];
}

describe('flashcards', () => {
  test('cover every key term in reading order', async () => {
    const { cards } = await generateSet(GEOLOGY_NOTES);

    expect(cards.map((card) => card.front)).toEqual([
      ...ROCKS,
      'Delta',
      'Meander',
      'Levee',
      'Gorge',
    ]);
  });

  test('of a limited size are spread over the topics', async () => {
    const { cards } = await generateSet(GEOLOGY_NOTES, { size: 2 });

    expect(cards.map((card) => card.topicName)).toEqual(['Rock Types', 'River Landforms']);
  });

  test('have one card for a term that two materials define', async () => {
    const materials = [GEOLOGY_NOTES, GEOLOGY_NOTES].flatMap(
      (blocks) => buildStudySetRequest(blocks).materials,
    );

    expect((await generateSet([], { materials })).cards).toHaveLength(8);
  });
});

describe('questions', () => {
  test('mix multiple choice and short answer', async () => {
    const { questions } = await generateSet(GEOLOGY_NOTES, { type: 'questions' });

    expect(new Set(questions.map((question) => question.kind))).toEqual(new Set(['mcq', 'short']));
  });

  test('offer wrong choices from the same topic', async () => {
    const { choices } = await generateFirstQuestion(GEOLOGY_NOTES, 'Rock Types');

    expect(choices?.toSorted()).toEqual(ROCKS);
  });

  test('offer no term of the class while the sources have enough', async () => {
    const classCards = [{ front: 'Obsidian', back: 'A dark glass that forms when lava cools.' }];

    const { questions } = await generateSet(GEOLOGY_NOTES, { type: 'questions', classCards });

    expect(questions.flatMap(({ choices }) => choices)).not.toContain('Obsidian');
  });

  test('offer no card front that is not a term', async () => {
    const classCards = [
      { front: 'Slate', back: 'A rock that splits into sheets.' },
      { front: 'Chalk', back: 'A soft white limestone.' },
      { front: 'Why does pumice float?', back: 'It traps gas' },
    ];

    const { questions } = await generateSet([GEOLOGY_NOTES[2]], { type: 'questions', classCards });

    expect(questions[0].choices?.toSorted()).toEqual(['Basalt', 'Chalk', 'Slate']);
  });

  test('offer only years against a year', async () => {
    const events = ['1815 - Tambora erupts', '1883 - Krakatoa erupts', '1902 - Pelée erupts'];
    const blocks = [
      ...GEOLOGY_NOTES,
      buildHeading('Eruptions', { level: 2 }),
      ...events.map((text) => buildListItem(text)),
    ];

    const { choices } = await generateFirstQuestion(blocks, 'Eruptions');

    expect(choices?.toSorted()).toEqual(['1815', '1883', '1902']);
  });

  test('never offer a broader or narrower term, which could also be right', async () => {
    const blocks = [
      ...GEOLOGY_NOTES,
      buildListItem('Arcuate delta: a fan of sediment with a curved edge'),
    ];

    const { questions } = await generateSet(blocks, { type: 'practice_exam' });

    const deltaQuestions = questions.filter(({ citation }) => /delta/i.test(citation.snippet));
    const counts = deltaQuestions.map(
      ({ choices, answer }) =>
        (choices ?? [answer]).filter((choice) => /delta|fan/i.test(choice)).length,
    );
    expect(counts).toEqual([1, 1]);
  });

  test('blank the term and its article in a statement', async () => {
    const blocks = [buildParagraph('Rivers abandon tight bends and leave a lake called an oxbow.')];

    const { prompt } = await generateFirstQuestion(blocks, 'Geology notes');

    expect(prompt).toBe(
      'Fill in the blank: Rivers abandon tight bends and leave a lake called a(n) _____.',
    );
  });

  test('ask what an acronym stands for', async () => {
    const blocks = [buildListItem('GPR: ground penetrating radar')];

    const { prompt } = await generateFirstQuestion(blocks, 'Geology notes');

    expect(prompt).toBe('What does “GPR” stand for?');
  });

  test('explain the most plausible wrong choice', async () => {
    const { explanation, choices } = await generateFirstQuestion(GEOLOGY_NOTES, 'Rock Types');

    expect(explanation).toContain(`Compare with “${choices?.[1]}”: a `);
  });

  test('explain the answer with its definition', async () => {
    const { explanation } = await generateFirstQuestion([GEOLOGY_NOTES[2]], 'Geology notes');

    expect(explanation).toBe('Basalt: a dark rock that forms when lava cools quickly.');
  });
});

describe('a summary', () => {
  test("follows the material's headings", async () => {
    const { content } = await generateSet(GEOLOGY_NOTES, { type: 'summary' });

    expect(content?.map((section) => section.heading)).toEqual(['Rock Types', 'River Landforms']);
  });

  test('keeps general claims and drops asides', async () => {
    const claim = 'Rivers carry sediment from the mountains to the sea.';
    const blocks = [
      buildParagraph(
        `Imagine that you stand beside a river. ${claim} This takes a very long time indeed.`,
      ),
    ];

    const { content } = await generateSet(blocks, { type: 'summary' });

    expect(content).toMatchObject([{ points: [{ text: claim }] }]);
  });
});

test('a guide has key terms and self-checks by topic', async () => {
  const { content } = await generateSet(GEOLOGY_NOTES, { type: 'guide' });

  expect(content?.[0]).toMatchObject({
    heading: 'Rock Types',
    keyTerms: ROCKS.map((term) => ({ term })),
    selfChecks: [{}, {}, {}],
  });
});

test.each(STUDY_SET_TYPES)('%s is empty for a note about course administration', async (type) => {
  const blocks = [
    buildParagraph('Office hours are moved to Friday this week. Bring your lab coat.'),
  ];

  expect(isEmptyStudySet(await generateSet(blocks, { type }))).toBe(true);
});

test('arbitrary text gives only valid citations and never throws', async () => {
  const words =
    'A the rock lava is called which of : - = ( ) , . ? “ C++ [ \\ $& 岩 constructor'.split(' ');
  const text = fc
    .array(
      fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...words) },
        { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
      ),
      { minLength: 1, maxLength: 20 },
    )
    .map((parts) => `Rock ${parts.join(' ')}`);
  const block = fc.oneof(
    text.map((value) => buildHeading(value)),
    text.map((value) => buildParagraph(value, { boldTerms: ['Rock'] })),
    text.map((value) => buildListItem(value)),
    fc.tuple(text, text).map((cells) => buildTable([cells])),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(block), fc.constantFrom(...STUDY_SET_TYPES), async (blocks, type) => {
      const request = buildStudySetRequest(blocks, { type });
      const { cards, questions, content } = await generateStudySet(request);
      const entries = [
        ...cards,
        ...questions,
        ...(content ?? []).flatMap((section) => section.points),
      ];
      const isValidCitation = createCitationValidator(request.materials[0].passages);
      expect(entries.filter(({ citation }) => !isValidCitation(citation))).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
