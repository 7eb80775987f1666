import { expect, test } from 'vitest';
import { buildSchedule, listDeadlines, parseItems } from '../../../test/syllabi';

test.each([
  ['characterCount', Array(6000).fill('Rivers carry sediment. '.repeat(4))],
  ['itemCount', Array(1001).fill('Essay due Oct 5')],
  ['itemCount', Array.from({ length: 1001 }, (_, index) => `Oct 5: Read page ${index}`)],
  ['gradeComponentCount', Array(201).fill('Essay: 10%')],
  ['standingRuleCount', Array(201).fill('Essays are due at noon.')],
  ['scheduleColumnCount', [buildSchedule(`Oct 5 ${'| Rivers '.repeat(19)}| Quiz 1`)]],
])('rejects a syllabus that exceeds %s (case %#)', async (limitName, content) => {
  await expect(parseItems(content)).rejects.toMatchObject({
    code: 'too_complex',
    message: expect.stringContaining(limitName),
  });
});

test('accepts a wide table whose extra columns have no item or date', async () => {
  const outcomeTable = buildSchedule(`Outcome ${'| yes '.repeat(30)}`);

  expect(await listDeadlines([outcomeTable, 'Quiz 1: Oct 5'])).toEqual(['10-05 Quiz 1']);
});
