import { expect, test } from 'vitest';
import { buildHeading, buildParagraph } from '../../../test/blocks';
import { buildIndex } from '../../../test/tutorEngine';
import { retrievePassages } from './retrievePassages';

const SECTIONS = {
  'Mean Sea Level': 'Gauges record the height of the water every hour.',
  Crystals: 'Crystallization starts when the pressure drops.',
  Division: 'Mitosis copies a cell. Rice grows that way.',
  Dams: 'One drawback is the silt that collects.',
  Mixture: 'The cycle of seasons weathers rock.',
  Loop: 'The rock cycle recycles minerals.',
};

async function listHeadings(question, sections = SECTIONS) {
  const blocks = Object.entries(sections).flatMap(([heading, text]) => [
    buildHeading(heading),
    buildParagraph(text),
  ]);
  const { passages } = await retrievePassages(buildIndex(blocks), question, []);
  return passages.map(({ heading }) => heading);
}

test.each(['presure', 'pressuree', 'perssure', 'pressire', 'crystallizaton'])(
  'corrects the typo "%s"',
  async (word) => {
    expect(await listHeadings(word)).toEqual(['Crystals']);
  },
);

test.each(['meiosis', 'Grice', 'salt'])(
  'does not turn "%s" into a similar word of the material',
  async (word) => {
    expect(await listHeadings(word)).toEqual([]);
  },
);

test.each([
  ['an acronym', 'whats msl', 'Mean Sea Level'],
  ['a clipped word', 'whats mito', 'Division'],
  ['a synonym', 'any downsides?', 'Dams'],
])('finds a passage by %s', async (_kind, question, expected) => {
  expect(await listHeadings(question)).toEqual([expected]);
});

test('ranks a phrase above its scattered words', async () => {
  expect(await listHeadings('rock cycle')).toEqual(['Loop', 'Mixture']);
});

test('keeps the rare side of a comparison', async () => {
  const sections = Object.fromEntries(
    Array.from({ length: 20 }, (_, index) => [`Basalt ${index}`, 'Basalt is dark.']),
  );

  expect(await listHeadings('basalt vs silt', { ...sections, ...SECTIONS })).toContain('Dams');
});
