import { expect, test } from 'vitest';
import { listDeadlines } from '../../../../../test/syllabi';

test.each([
  ['8.31 Tides', '9.14 Essay 1 due', '9.21 Waves'],
  ['Mon 8-31 Tides', 'Mon 9-14 Essay 1 due', 'Mon 9-21 Waves'],
  ['31.08. Tides', '14.09. Essay 1 due', '21.09. Waves'],
])('reads the dates without a slash in %j', async (...lines) => {
  expect(await listDeadlines(lines)).toEqual(['09-14 Essay 1']);
});

test.each([
  ['stay low', '9.1 Tides', '9.2 Essay 1 due', '10.1 Waves'],
  ['do not advance', '11.14 Tides', '10.13 Essay 1 due', '9.15 Waves'],
])('reads numbers that %s as sections', async (_name, ...lines) => {
  expect(await listDeadlines(lines)).toEqual([]);
});
