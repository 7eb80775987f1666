import { expect, test } from 'vitest';
import { buildParagraph, buildTable } from '../../../test/blocks';
import { parseLines } from '../../../test/textFiles';

const SCHEDULE = buildTable([
  ['Date', 'Topic', 'Due'],
  ['Feb 3, 2027', '', 'Report'],
  ['Feb 10, 2027', 'Tides', 'Map'],
]);

test.each([
  ['quoted fields', 'Date,Topic,Due', '"Feb 3, 2027",,"Report"', '"Feb 10, 2027",Tides,Map'],
  ['unquoted commas', 'Date, Topic, Due', 'Feb 3, 2027, , Report', 'Feb 10, 2027, Tides, Map'],
  ['semicolons', 'Date;Topic;Due', 'Feb 3, 2027;;Report', 'Feb 10, 2027;Tides;Map'],
  ['empty rows', 'Date;Topic;Due', '', 'Feb 3, 2027;;Report', ';;', 'Feb 10, 2027;Tides;Map'],
  ['spaces', 'Date          Topic  Due', 'Feb 3, 2027          Report', 'Feb 10, 2027  Tides  Map'],
])('reads a schedule with %s as a table', (_name, ...lines) => {
  expect(parseLines(...lines)).toEqual([SCHEDULE]);
});

test('keeps the title above a header', () => {
  expect(parseLines('Geology,', 'Date,Due', 'Feb 3,Report')[0]).toEqual(buildParagraph('Geology'));
});

test('restores the merged date cell of a copied web table', () => {
  const blocks = parseLines('Date\tTopic\tDue', 'Feb 3\tTides\tMap', 'Waves\tReport');

  expect(blocks[0]).toHaveProperty('rows.2', ['', 'Waves', 'Report']);
});

test.each([
  ['Quizzes: 2/3, 2/17', 'Reports: 2/10, 2/24'],
  ['Opens: Monday, Feb 1, 9:00', 'Closes: Friday, Feb 5, 17:00'],
  [
    'Hello all, the report that we discussed today is due on',
    'Wednesday, Feb 3, in class',
    'Thanks',
  ],
  ['Reports are typed.  The first one is due on', 'February 3.'],
  ['Feb 3, "Tides and', 'Feb 10, Waves'],
])('does not read %j as a table', (...lines) => {
  expect(parseLines(...lines).map((block) => block.type)).not.toContain('table');
});
