import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

function buildLongText(sentence = 'Water moves sand toward the sea.') {
  return buildParagraph(`${sentence} `.repeat(200).trim());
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

test("a deck's topics are its recurring subjects and its title, not one a slide", async () => {
  const titles = [
    'Coasts',
    'Cliffs',
    'Dunes',
    'Tides',
    'Why Tides Vary',
    'Measuring Tides',
    'Reefs',
  ];
  const slides = titles.flatMap((title, index) => [
    buildHeading(title),
    buildListItem(`Zone ${'abcdefg'[index]}x: a strip of land beside the sea`),
  ]);

  expect(await findTopicNames(...slides)).toEqual(['Coasts', 'Tides']);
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
