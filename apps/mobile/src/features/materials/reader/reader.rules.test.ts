import fc from 'fast-check';
import { listContents } from './contents.rules';
import { listPartSpans } from './playback.rules';
import { buildReaderDocument } from './readerRows.rules';
import {
  findAnchor,
  findCitedRange,
  findMatches,
  foldText,
  markBoldTerms,
  splitIntoSpans,
} from './textMarks.rules';

const getPage = (value: number) => ({ kind: 'page', value });
const buildParagraph = (text: string, page: number) => ({
  type: 'paragraph',
  text,
  boldTerms: [],
  location: getPage(page),
});
const TABLE = {
  type: 'table',
  location: getPage(2),
  rows: [
    ['Item', '', 'Due'],
    ['Quiz\n1', '', 'Mar 3'],
  ],
};
const DOCUMENT = buildReaderDocument([
  { id: 'first', blocks: [buildParagraph('Cells spend ATP.', 1)] },
  { id: 'second', blocks: [buildParagraph('Pumps spend ATP.', 2), TABLE] },
]);

test('marks the first row of each page', () => {
  expect(DOCUMENT.rows.map((row) => row.startsLocation)).toEqual([true, true, false, false]);
});

test("marks the first of a slide's speaker notes", () => {
  const blocks = [1, 1, 2].map((page) => ({
    ...buildParagraph('Ask.', page),
    isSpeakerNote: true,
  }));

  const { rows } = buildReaderDocument([{ id: 'notes', blocks }]);

  expect(rows.map((row) => row.startsSpeakerNotes)).toEqual([true, false, true]);
});

test('the contents list the headings of the first three levels', () => {
  const blocks = [1, 3, 4].map((level) => ({
    type: 'heading',
    text: 'Pumps',
    level,
    location: getPage(level),
  }));

  expect(listContents(buildReaderDocument([{ id: 'headings', blocks }]).rows)).toMatchObject([
    { depth: 0, location: 'page 1' },
    { depth: 2, location: 'page 3' },
  ]);
});

test('anchors a range at its position within its paragraph', () => {
  expect(findAnchor(DOCUMENT.rows, { start: 25, end: 28 })).toEqual({ index: 1, fraction: 0.5 });
});

test.each([
  ['Le Châtelier’s principle', "chatelier's", 'Châtelier’s'],
  ['Use C++ (2020)', 'c++ (', 'C++ ('],
  ['pages 10–12', '10-12', '10–12'],
  ['İzmir cell\nwall', ' CELL  wall ', 'cell\nwall'],
])('searches %j for %j', (text, query, expected) => {
  const matches = findMatches(foldText(text), query);

  expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual([expected]);
});

test('folding keeps the length of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(foldText(text)).toHaveLength(text.length);
    }),
  );
});

test('finds a snippet in its own passage and not in an earlier one', () => {
  expect(findCitedRange(DOCUMENT, 'second', 'spend ATP').start).toBe(
    DOCUMENT.text.lastIndexOf('spend ATP'),
  );
});

test('finds a snippet that quotes a table line', () => {
  const { start, end } = DOCUMENT.rows[3];

  expect(findCitedRange(DOCUMENT, 'second', 'Quiz 1 | Mar 3')).toEqual({ start, end });
});

test('cites the whole passage if the snippet is not in it', () => {
  expect(findCitedRange(DOCUMENT, 'first', 'glucose')).toEqual({ start: 0, end: 16 });
});

test('combines the styles of overlapping marks', () => {
  const marks = [
    ...markBoldTerms('an ion pump', 100, ['ion pump']),
    { start: 100, end: 106, style: 'match' },
  ];

  expect(splitIntoSpans('an ion pump', 100, marks)).toEqual([
    { text: 'an ', styles: ['match'] },
    { text: 'ion', styles: ['bold', 'match'] },
    { text: ' pump', styles: ['bold'] },
  ]);
});

test('divides the duration of unmeasured parts by their size', () => {
  const parts = [100, 300].map((sizeBytes, partIndex) => ({
    partIndex,
    sizeBytes,
    durationSec: null,
  }));

  expect(listPartSpans(parts, 60)).toMatchObject([
    { startSec: 0, endSec: 15 },
    { startSec: 15, endSec: 60 },
  ]);
});
