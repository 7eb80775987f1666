import * as fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { extractBlocks } from '../../../evaluation/extractBlocks';
import { buildHeading, buildListItem, buildParagraph, buildTable } from '../../../test/blocks';
import { parseLines } from '../../../test/textFiles';
import { getBlockText } from '../blocks';

test('reads Markdown headings, nested lists and bold terms', () => {
  const blocks = parseLines('## Tides', '- A **neap tide** is weak', '  1. twice a month');

  expect(blocks).toEqual([
    buildHeading('Tides', { level: 2 }),
    buildListItem('A neap tide is weak', { boldTerms: ['neap tide'] }),
    buildListItem('twice a month', { depth: 1 }),
  ]);
});

test('keeps the text of links, italics and character references', () => {
  const blocks = parseLines('Read *Walden* &amp; the [guide](https://example.com/guide).');

  expect(blocks).toEqual([buildParagraph('Read Walden & the guide.')]);
});

test.each([
  'area = 2*w*h + x**2 + y**2',
  'call __init__ on max_row_count',
  'if a<b and b>c',
  'table[i](x)',
])('leaves %j as typed', (line) => {
  expect(parseLines(line)).toEqual([buildParagraph(line)]);
});

test.each([
  ['> > Tides turn twice a day.'],
  ['> [!note] Tides turn twice a day.'],
  ['---', 'tags: [ocean]', '---', 'Tides turn twice a day.'],
])('omits the markup in %j', (...lines) => {
  expect(parseLines(...lines)).toEqual([buildParagraph('Tides turn twice a day.')]);
});

test('keeps the sign of a comparison that starts a line', () => {
  const lines = ['> 2 mm: gravel', '> 0.06 mm: sand'];

  expect(parseLines(...lines).map(getBlockText)).toEqual(lines);
});

test('omits the quote prefix of a number inside a quotation', () => {
  expect(parseLines('> Bring:', '> 2 pencils').map(getBlockText)).toEqual(['Bring:', '2 pencils']);
});

test('joins hard-wrapped lines', () => {
  const lines = [
    'A glacier forms where more snow falls in winter than melts during the',
    'summer. Over many years the lower layers turn into ice, and then, as',
    'Agassiz showed, the whole mass starts to move.',
  ];

  expect(parseLines(...lines)).toEqual([buildParagraph(lines.join(' '))]);
});

test.each([
  [
    'a schedule',
    'Feb 3 Rivers and deltas, with the first field report due in class',
    'Feb 10 Glaciers and ice sheets, with a quiz on the first two units.',
  ],
  [
    'a lower-case schedule',
    'field report on rivers and deltas due feb 3',
    'quiz on glaciers and ice sheets feb 10.',
  ],
  [
    'a glossary',
    'moraine - a ridge of rock that a glacier leaves',
    'esker - a ridge of sand from a meltwater stream.',
  ],
  [
    'definitions with an equals sign',
    'The Little Ice Age of Europe - a cold period in which the glaciers grew',
    'glacial till = unsorted rock that the ice leaves',
  ],
  ['short notes', 'erosion is when water carries rock away', 'deposition is when it settles'],
])('keeps the lines of %s separate', (_name, ...lines) => {
  expect(parseLines(...lines).map(getBlockText)).toEqual(lines);
});

test.each([
  ['pipes', '| Date | Topic | Due |', '|---|:-:|---|', '| Feb 3 | | Report |'],
  ['pipes without a border', 'Date | Topic | Due', 'Feb 3 | | Report'],
  ['tabs', 'Date\tTopic\tDue', 'Feb 3\t\tReport'],
])('reads a table separated by %s, with its empty cell', (_name, ...lines) => {
  expect(parseLines(...lines)).toEqual([
    buildTable([
      ['Date', 'Topic', 'Due'],
      ['Feb 3', '', 'Report'],
    ]),
  ]);
});

test('treats repeated tabs that align text as one separator', () => {
  const blocks = parseLines('May 3\t\t\tReport', 'September 10\tQuiz');

  expect(blocks).toEqual([
    buildTable([
      ['May 3', 'Report'],
      ['September 10', 'Quiz'],
    ]),
  ]);
});

test.each([
  ['2.1 Plate Boundaries', '', 'Plates meet in three ways.'],
  ['rock types', '- igneous'],
  ['Minerals', '========'],
])('reads %j as a heading', (...lines) => {
  expect(parseLines(...lines)[0]).toMatchObject({ type: 'heading', text: lines[0] });
});

test('does not read a dated line as a heading', () => {
  expect(parseLines('Midterm March 3', '', 'Bring a pencil.')[0]?.type).toBe('paragraph');
});

test.each([
  ['utf8', false],
  ['utf8', true],
  ['utf16le', true],
  ['utf16be', true],
  ['windows-1252', false],
])('decodes %s (byte order mark: %s) with Windows line endings', async (encoding, addBOM) => {
  const lines = ['The “café” essay is due Friday – no extensions.', 'Bring your résumé.'];

  const blocks = await extractBlocks(iconv.encode(lines.join('\r\n\r\n'), encoding, { addBOM }));

  expect(blocks.map(getBlockText)).toEqual(lines);
});

test.each([
  'BME 210 meets on Mondays.',
  'MZ twins share all genes.',
  'ID3 builds a decision tree.',
  'GIF is lossless.',
  'solid ice floats.',
  '<?xml starts the prolog.',
  'WEBVTT holds captions.',
  'The free market sets prices.',
  'x',
])('reads %j as text, though it starts like another format', async (text) => {
  expect(await extractBlocks(Buffer.from(text))).toEqual([buildParagraph(text)]);
});

test('turns any text into blocks that PostgreSQL can store', () => {
  const unit = fc.constantFrom(
    ...'\n\n\t |*#-_[]()\\aB1.:\0',
    '\ud83d',
    '\ude00',
    '&#0;',
    '&#xD800;',
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      expect(JSON.stringify(parseLines(text))).not.toMatch(/\\u(?:0000|d[89a-f])/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
