import { expect, test } from 'vitest';
import { buildListItem } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';
import { GEOLOGY_NOTES } from '../../../../../test/studySets';
import { buildGuide } from './guide';

test('has key terms and self-checks by topic', async () => {
  const [section] = await buildGuide(await analyzeBlocks(...GEOLOGY_NOTES));

  expect(section).toMatchObject({
    heading: 'Rock Types',
    keyTerms: ['Basalt', 'Granite', 'Marble', 'Shale'].map((term) => ({ term })),
    selfChecks: [{}, {}, {}],
  });
});

test('asks for the difference between two terms with the same main noun', async () => {
  const analysis = await analyzeBlocks(
    buildListItem('spring tide: a large rise of the sea at full moon'),
    buildListItem('neap tide: a small rise of the sea at half moon'),
  );

  const [{ selfChecks }] = await buildGuide(analysis);

  expect(selfChecks).toMatchObject([
    { question: 'What is the difference between “spring tide” and “neap tide”?' },
  ]);
});
