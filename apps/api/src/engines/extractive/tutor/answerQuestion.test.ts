import * as fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildHeading,
  buildListItem,
  buildParagraph,
  buildPassages,
  buildTable,
} from '../../../../test/blocks';
import { askQuestions, buildIndex } from '../../../../test/tutorEngine';
import { NOT_COVERED_ANSWER } from '../../tutorReplies';
import { suggestStarters } from './starters';

const NOTES = [
  buildHeading('Field Trip'),
  buildParagraph('We will photograph a geyser on the way. Bring boots and water.'),
  buildHeading('Hot Springs'),
  buildParagraph('A geyser is a spring that erupts at intervals.', { boldTerms: ['geyser'] }),
  buildHeading('Plumbing'),
  buildParagraph('Steam builds up under geysers because narrow channels trap it.'),
  buildHeading('Melts'),
  buildParagraph('Magma is the molten rock below the surface.'),
  buildHeading('Eruptions'),
  buildParagraph('Lava is the melt that has left a volcano.'),
  buildHeading('Glass'),
  buildParagraph(
    'Obsidian cools within hours. It therefore has no crystals. Hunters traded widely. Markets grew.',
  ),
  buildHeading('Plates'),
  buildParagraph('There are three kinds of boundary:'),
  ...['Divergent', 'Convergent', 'Transform'].map((text) => buildListItem(text)),
  buildHeading('Climate'),
  buildParagraph('Carbon dating shows that old lakes followed a long wet and dry cycle.'),
];

const SYLLABUS = [
  buildParagraph('Instructor: Ada Okafor, okafor@example.edu'),
  buildParagraph('TTh 9:30-10:45, Stone Hall 12'),
  buildParagraph('Office hours: Wednesday 1:00-3:00'),
  buildHeading('Assessment'),
  buildTable([
    ['Labs', '40%'],
    ['Midterm', '25%'],
    ['Final exam', '35%'],
  ]),
  buildHeading('Rules'),
  buildParagraph('Late work loses one letter a day.'),
  buildHeading('Conduct'),
  buildParagraph('A ringing phone costs 1% of your final grade.'),
  buildHeading('Schedule'),
  buildTable([
    ['Date', 'Topic', 'Due'],
    ['Feb 9', 'Minerals', 'HW 1'],
    ['Feb 16', 'Rivers', 'HW 2'],
    ['Mar 4', 'Midterm', ''],
  ]),
];

describe('course content', () => {
  test('leads with the definition, not with a mention', async () => {
    const { text } = await askQuestions(NOTES, 'whats a gyeser');

    expect(text).toMatch(/^A \*\*geyser\*\* is a spring/);
  });

  test('cites both sides of a comparison', async () => {
    const { citations } = await askQuestions(NOTES, 'difference between magma and lava');

    expect(citations.map(({ snippet }) => snippet)).toEqual([
      'Magma is the molten rock below the surface.',
      'Lava is the melt that has left a volcano.',
    ]);
  });

  test('includes the sentence that a pronoun refers to', async () => {
    const { text } = await askQuestions(NOTES, 'what has no crystals');

    expect(text).toMatch(/^Obsidian cools within hours\. It therefore/);
  });

  test('leaves out the unrelated rest of a paragraph', async () => {
    expect((await askQuestions(NOTES, 'what is obsidian')).text).not.toContain('Markets');
  });

  test('includes the list that a sentence introduces', async () => {
    const { text } = await askQuestions(NOTES, 'what are the types of boundaries');

    expect(text).toContain('- Divergent\n- Convergent\n- Transform');
  });
});

describe('a paragraph of definitions', () => {
  const GLOSSARY = [
    buildParagraph(
      'Weathering is the breakdown of rock. Erosion is the removal of soil. Mass wasting is the fall of debris. Slopes need roots because mass wasting strips bare ground.',
    ),
  ];

  test('answers with the one definition, its term in bold', async () => {
    expect((await askQuestions(GLOSSARY, 'what is erosion')).text).toBe(
      '**Erosion** is the removal of soil.',
    );
  });

  test('gives each compared term a paragraph, in the order asked', async () => {
    expect((await askQuestions(GLOSSARY, 'erosion vs weathering')).text).toBe(
      '**Erosion** is the removal of soil.\n\n**Weathering** is the breakdown of rock.',
    );
  });

  test('cites the passage of both compared terms once', async () => {
    expect((await askQuestions(GLOSSARY, 'erosion vs weathering')).citations).toHaveLength(1);
  });

  test('leads with the reason', async () => {
    expect((await askQuestions(GLOSSARY, 'why do slopes need roots')).text).toMatch(/^Slopes need/);
  });

  test('suggests starters for terms that are not bold', async () => {
    expect(await suggestStarters(buildIndex(GLOSSARY), buildPassages(GLOSSARY), false)).toEqual([
      'What is weathering?',
      'What is erosion?',
      'What is mass wasting?',
    ]);
  });
});

describe('follow-ups', () => {
  test('answers "why is that" with a reason', async () => {
    const { text } = await askQuestions(NOTES, 'what is a geyser', 'why is that?');

    expect(text).toBe('Steam builds up under geysers because narrow channels trap it.');
  });

  test('does not repeat the earlier answer for "tell me more"', async () => {
    const answer = await askQuestions(NOTES, 'what is a geyser', 'tell me more');

    expect(answer).toMatchObject({
      isCovered: true,
      text: expect.not.stringContaining('is a spring'),
    });
  });

  test('repeats the earlier question for "what about"', async () => {
    const { text } = await askQuestions(
      SYLLABUS,
      'how much are labs worth',
      'what about the midterm',
    );

    expect(text).toBe('**Assessment**\n\n- Midterm · 25%');
  });

  test('says so when the material gives no reason', async () => {
    expect((await askQuestions(NOTES, 'what is magma', 'why?')).text).toMatch(
      /^This is the closest/,
    );
  });
});

describe('abstention', () => {
  test.each([
    ['an absent subject', 'what is a tsunami'],
    ['an absent name among known words', 'why did the Krakatoa volcano erupt'],
    ['a name whose words only occur apart', 'what is the carbon cycle'],
    ['a name that is only mentioned in passing', 'what is a channel'],
    ['a comparison with one absent side', 'lava vs tephra'],
    ['a follow-up without an earlier question', 'why is that?'],
  ])('declines %s', async (_case, question) => {
    expect(await askQuestions(NOTES, question)).toEqual(NOT_COVERED_ANSWER);
  });
});

describe('syllabus', () => {
  test.each([
    ['when are office hours', 'Office hours: Wednesday 1:00-3:00'],
    ["what's the profs email", 'Instructor: Ada Okafor, okafor@example.edu'],
    ['who is the professor', 'Instructor: Ada Okafor, okafor@example.edu'],
    ['when does the class meet', 'TTh 9:30-10:45, Stone Hall 12'],
    ["what's the late policy", 'Late work loses one letter a day.'],
    ['how much is the final worth', '**Assessment**\n\n- Final exam · 35%'],
    ['when is the mid term', '**Schedule**\n\n- Date: Mar 4 · Topic: Midterm'],
    ['when is hw2 due', '**Schedule**\n\n- Date: Feb 16 · Topic: Rivers · Due: HW 2'],
    [
      'how is my grade calculated',
      '**Assessment**\n\n- Labs · 40%\n- Midterm · 25%\n- Final exam · 35%',
    ],
  ])('answers "%s"', async (question, expected) => {
    expect((await askQuestions([...SYLLABUS, ...NOTES], question)).text).toBe(expected);
  });
});

test('finds a valid citation in a sentence that ends in arbitrary text', async () => {
  const textArbitrary = fastCheck.oneof(fastCheck.string({ unit: 'grapheme' }), fastCheck.string());
  const property = fastCheck.asyncProperty(textArbitrary, async (text) => {
    const blocks = [buildHeading(text), buildParagraph(`Basalt ${text}`, { boldTerms: [text] })];

    expect((await askQuestions(blocks, text, 'what is basalt')).citations).toHaveLength(1);
  });

  await fastCheck.assert(property, { seed: 1, numRuns: 200 });
});

test('declines a misspelled name whose words only occur apart', async () => {
  expect(await askQuestions(NOTES, 'what is the carbn cycle')).toEqual(NOT_COVERED_ANSWER);
});
