import {
  buildClass,
  buildItem,
  buildRecord,
  buildTerm,
  TEST_TIME,
  TEST_TIME_ZONE,
} from '../../../test/records';
import { findMoveConflict } from './blockMove.rules';
import { buildStudyPlan } from './studyPlan.rules';

const classRecord = {
  ...buildTerm(),
  ...buildClass({ meetings: [{ weekday: 2, start: '13:00', end: '14:00' }] }),
};
const exam = buildItem({
  classId: classRecord.id,
  title: 'Midterm 1',
  type: 'exam',
  dueAt: '2027-02-12T15:00:00.000Z',
});
const movedBlock = buildRecord({
  classId: classRecord.id,
  itemId: exam.id,
  itemTitle: exam.title,
  itemType: exam.type,
  start: '2027-02-11T18:00:00.000Z',
  end: '2027-02-11T19:00:00.000Z',
  topicIds: [],
  status: 'planned',
});

function buildPlan({ now = TEST_TIME, ...fields } = {}) {
  const source = {
    preferences: { availableMinutes: Array(7).fill(180), preferredStartTime: '16:00' },
    classes: [classRecord],
    items: [exam],
    storedBlocks: [],
    vacatedDays: [],
    ...fields,
  };
  return buildStudyPlan(source, now, TEST_TIME_ZONE);
}

test('plans the rest of an item around its moved block', () => {
  expect(buildPlan({ storedBlocks: [movedBlock] }).blocks).toMatchObject([
    { date: '2027-02-09', isStored: false },
    { date: '2027-02-10', isStored: false },
    { id: movedBlock.id, start: movedBlock.start, isStored: true },
  ]);
});

test.each([
  ['its item is done or deleted', { items: [] }],
  ['its item is due before it', { items: [{ ...exam, dueAt: '2027-02-11T15:00:00.000Z' }] }],
  ['it was missed', { now: movedBlock.end }],
])('drops a moved block when %s', (_title, fields) => {
  const { blocks } = buildPlan({ storedBlocks: [movedBlock], ...fields });

  expect(blocks.map(({ id }) => id)).not.toContain(movedBlock.id);
});

test('keeps a done block of a deleted item, under the code of its class', () => {
  const doneBlock = { ...movedBlock, status: 'done', itemTitle: null, itemType: null };

  expect(buildPlan({ items: [], storedBlocks: [doneBlock] }).blocks).toMatchObject([
    { title: 'BIOL 110' },
  ]);
});

test.each([
  [null, '2027-02-09T21:30:00.000Z'],
  ['past', '2027-02-09T14:00:00.000Z'],
  ['meeting', '2027-02-09T17:15:00.000Z'],
  ['afterMidnight', '2027-02-10T04:15:00.000Z'],
  ['block', '2027-02-10T21:45:00.000Z'],
  ['afterDeadline', '2027-02-12T14:15:00.000Z'],
])('finds the conflict %s for a move to %s', (conflict, start) => {
  const plan = buildPlan();
  const clock = { now: TEST_TIME, timeZone: TEST_TIME_ZONE };

  expect(findMoveConflict(plan.blocks[0], start, plan, clock)).toBe(conflict);
});
