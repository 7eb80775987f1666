import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

function buildLongText(sentence = 'Water moves sand toward the sea.') {
  return buildParagraph(`${sentence} `.repeat(500).trim());
}

async function findTopicNames(...blocks) {
  return (await analyzeBlocks(...blocks)).topics.map((topic) => topic.name);
}

test("a chapter's topics are its numbered sections", async () => {
  const topicNames = await findTopicNames(
    ...[buildHeading('Chapter 2: Water'), buildParagraph('Water shapes the land.')],
    ...[
      buildHeading('2.1 Rivers'),
      buildLongText(),
      buildHeading('Did You Know?'),
      buildLongText(),
    ],
    ...[buildHeading('2.2 Glaciers'), buildLongText()],
  );

  expect(topicNames).toEqual(['Rivers', 'Glaciers']);
});

function buildSlides(titles: string[], description: string) {
  return titles.flatMap((title, index) => [
    buildHeading(title),
    buildListItem(`${title.slice(-4)}o${'lmnpqr'[index]}ite: ${description}`),
  ]);
}

const DECK = [
  ...buildSlides(
    ['Dunes', 'Why dunes move', 'Types of dunes', 'Advantages', 'Dating dunes', 'Fixed dunes'],
    'a ridge of sand that the wind builds',
  ),
  ...buildSlides(
    ['Reefs', 'Reefs are alive!', 'Growth of reefs', 'Practice', 'Bleached reefs', 'Deep reefs'],
    'a wall of coral under warm water',
  ),
];

test("a deck's topics are the subjects that its slides share", async () => {
  expect(await findTopicNames(...DECK)).toEqual(['Dunes', 'Reefs']);
});

test("a deck's summary has a section for each topic, not for each slide", async () => {
  expect((await analyzeBlocks(...DECK)).sections).toHaveLength(2);
});

test('speech that defines nothing is named after its recurring phrase', async () => {
  const speech = buildLongText('So the salt marsh keeps growing.');

  expect(await findTopicNames(buildHeading('Lecture 4'), speech, speech)).toEqual(['Salt marsh']);
});

test('text without headings is divided by the terms that it dwells on', async () => {
  const defineTerms = (terms) =>
    buildParagraph(terms.map((term) => `A ${term} is a landform that water builds.`).join(' '));

  const topicNames = await findTopicNames(
    ...[defineTerms(['delta', 'levee', 'terrace']), buildLongText('Mud settles on the delta.')],
    ...[defineTerms(['moraine', 'drumlin', 'kettle']), buildLongText('Ice pushes the moraine.')],
  );

  expect(topicNames).toEqual(['Delta', 'Moraine']);
});

test('short notes without headings take the name of their file', async () => {
  expect(await findTopicNames(buildListItem('delta: a fan of mud'))).toEqual(['Geology notes']);
});
