import { expect, test } from 'vitest';
import { listDeadlines } from '../../../../../test/syllabi';
import { parseLines } from '../../../../../test/textFiles';

test.each([', ', ',', '; ', '\t'])(
  'reads every item of rows that %j separates',
  async (separator) => {
    const rows = [
      ['Sep 14', 'Quiz 1', 'Lab 1'],
      ['Oct 5', 'Lab 2', 'Field sketch'],
    ];

    expect(await listDeadlines(parseLines(...rows.map((row) => row.join(separator))))).toEqual([
      '09-14 Quiz 1',
      '09-14 Lab 1',
      '10-05 Lab 2',
      '10-05 Field sketch',
    ]);
  },
);

test('reads rows with different numbers of items', async () => {
  const blocks = parseLines('Sep 14, Quiz 1', 'Oct 5, Lab 2, Essay 1');

  expect(await listDeadlines(blocks)).toEqual(['09-14 Quiz 1', '10-05 Lab 2', '10-05 Essay 1']);
});

test('omits a column of topics', async () => {
  const blocks = parseLines('Sep 14: Minerals, Quiz 1', 'Sep 21: Rivers', 'Oct 5: Glaciers, Lab 2');

  expect(await listDeadlines(blocks)).toEqual(['09-14 Quiz 1', '10-05 Lab 2']);
});
