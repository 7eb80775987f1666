import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph, buildTable } from '../../../../test/blocks';
import { buildSchedule, buildSyllabusRequest, parseItems } from '../../../../test/syllabi';
import { createCitationValidator } from '../../citations';
import { parseSyllabus } from './parseSyllabus';

const FRAGMENTS =
  'Quiz|exams|final|essay|draft|second|due|Due:|submit|TBA|Week|Date|Read|every|Friday|Th|September|Sep 4|9/31|2/29|1-3|#|2|31|20%|5pm|of|and|the|(|)|:|,|.|-'.split(
    '|',
  );

test.each([
  ['weekday_mismatch', 'Quiz 1: Friday, Sep 5'],
  ['outside_term', 'Quiz 1: September 5, 2025'],
  ['outside_term', 'Quiz 1: September 5, 2021'],
  ['outside_term', 'Quiz 1: March 5'],
])('flags an old syllabus with %s for "%s"', async (flag, text) => {
  expect(await parseItems([text])).toMatchObject([{ title: 'Quiz 1', flags: [flag] }]);
});

test('cites the row of a table', async () => {
  const [item] = await parseItems([buildSchedule('Sep 4 | Cells | Quiz 1')]);

  expect(item.citation.snippet).toBe('Sep 4 | Cells | Quiz 1');
});

test('cites one sentence of a long paragraph', async () => {
  const filler = 'We meet in the large hall on the second floor. '.repeat(3);

  const [item] = await parseItems([`${filler}The midterm is on Oct 8. ${filler}`]);

  expect(item.citation.snippet).toBe('The midterm is on Oct 8');
});

test('returns only verbatim citations for arbitrary blocks', async () => {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 12 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 4 }), weight: 1 },
  );
  const text = fc.array(fragment, { maxLength: 8 }).map((fragments) => fragments.join(' '));
  const cell = fc.array(text, { maxLength: 2 }).map((paragraphs) => paragraphs.join('\n'));
  const block = fc.oneof(
    ...[buildHeading, buildParagraph, buildListItem].map((build) => text.map(build)),
    fc.array(fc.tuple(cell, cell, cell), { maxLength: 4 }).map(buildTable),
  );

  const property = fc.asyncProperty(fc.array(block), async (blocks) => {
    const request = buildSyllabusRequest(blocks);
    const isValidCitation = createCitationValidator(request.passages);

    const items = await parseSyllabus(request);

    expect(items.filter((item) => !isValidCitation(item.citation))).toEqual([]);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 500 });
});

test('parses a long repetition of an arbitrary phrase, or refuses it as too complex', async () => {
  const phrases = fc
    .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 5 })
    .map((fragments) => Array(2000).fill(fragments.join(' ')));
  const content = fc.oneof(
    phrases,
    phrases.map((texts) => [texts.join(' ')]),
    phrases.map((texts) => [buildTable(texts.map((text) => [text, text]))]),
    phrases.map((texts) => [buildTable([['Sep 4', texts.join('\n')]])]),
  );

  const property = fc.asyncProperty(content, async (blocks) => {
    const [result] = await Promise.allSettled([parseItems(blocks)]);

    expect(result.reason?.code ?? result.status).toBeOneOf(['fulfilled', 'too_complex']);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 10 });
});
