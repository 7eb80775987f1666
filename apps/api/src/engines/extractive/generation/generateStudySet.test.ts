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
