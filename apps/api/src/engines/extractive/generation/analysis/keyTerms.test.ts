import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

const FILLER = 'It rained for many days, and then it stopped for a while. '.repeat(30);

async function findConcepts(...blocks) {
  return (await analyzeBlocks(...blocks)).concepts;
}

/** A chapter that is long enough for key terms to recur, and whose author sets them in bold. */
function buildChapter(...blocks) {
  const paragraphs = ['Tuff', 'Loess', 'Chert', 'Marl', 'Gneiss'].map((term) =>
    buildParagraph(`${term} is a rock with fine grains. ${FILLER}`, { boldTerms: [term] }),
  );
  return [...paragraphs, ...blocks];
}

test("a textbook's bold term is explained by the sentence after it", async () => {
  const elaboration = 'Acid rain hollows caves out of the limestone.';
  const text = `Much of the dry southern plateau has slowly turned into karst. ${elaboration}`;

  const concepts = await findConcepts(
    ...buildChapter(buildParagraph(text, { boldTerms: ['karst'] })),
  );

  expect(concepts).toContainEqual(expect.objectContaining({ term: 'karst', elaboration }));
});

test("a bold term inside another term's definition gets no card from it", async () => {
  const text = 'The weight of suspended sediment that a river carries each day is called its load.';
  const paragraph = buildParagraph(text, { boldTerms: ['suspended sediment', 'load'] });

  const concepts = await findConcepts(...buildChapter(paragraph));

  expect(concepts.filter(({ source }) => source === text)).toMatchObject([{ term: 'load' }]);
});

test("a textbook's plain name in passing is no key term", async () => {
  const text = 'Miners once used a tool called a mattock to open the first shafts.';

  const concepts = await findConcepts(...buildChapter(buildParagraph(text)));

  expect(concepts.map(({ term }) => term)).not.toContain('mattock');
});

test('an everyday label before a whole sentence is a lead-in', async () => {
  const blocks = [
    buildParagraph(FILLER),
    buildListItem('Local help: Neighbors can clear the roads after a flood.'),
  ];

  expect(await findConcepts(...blocks)).toEqual([]);
});

test('the labels in a list of applications are no terms', async () => {
  const blocks = [
    buildHeading('Applications of Gravel'),
    buildListItem('Gardens: covering the soil between plants'),
  ];

  expect(await findConcepts(...blocks)).toEqual([]);
});

test('a plain statement among short notes gets a card for its technical subject', async () => {
  const concepts = await findConcepts(
    buildListItem('sill - flat intrusion'),
    buildListItem('geysers throw hot water into the air'),
  );

  expect(concepts).toMatchObject([{ term: 'sill' }, { term: 'geysers' }]);
});

test('a sentence about the history of a term does not define it', async () => {
  const text = 'Plate theory was developed by several marine geologists after the war.';

  expect(await findConcepts(buildParagraph(text))).toEqual([]);
});
