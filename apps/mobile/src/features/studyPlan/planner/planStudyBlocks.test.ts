import { buildItem, TEST_TIME, TEST_TIME_ZONE } from '../../../../test/records';
import { getInstant, getLocalDateTime } from '../../../lib/time';
import { planStudyBlocks } from './planStudyBlocks';

/** `day` is a day of February 2027. The tests run on Tuesday the 9th at 10:00. */
function buildInstant(day: number, time: string) {
  return getInstant({ date: `2027-02-${String(day).padStart(2, '0')}`, time }, TEST_TIME_ZONE);
}

function buildBlock(item, status: string, day: number, startTime: string, endTime: string) {
  const [start, end] = [buildInstant(day, startTime), buildInstant(day, endTime)];
  return { itemId: item.id, status, start, end };
}

function runPlanner(items, { dailyMinutes = 180, ...fields } = {}) {
  return planStudyBlocks({
    now: TEST_TIME,
    timeZone: TEST_TIME_ZONE,
    preferences: { availableMinutes: Array(7).fill(dailyMinutes), preferredStartTime: '16:00' },
    items,
    classes: [],
    storedBlocks: [],
    vacatedDays: [],
    ...fields,
  });
}

function formatBlocks({ blocks }) {
  const formatTime = (instant) => getLocalDateTime(instant, TEST_TIME_ZONE).time;
  return blocks
    .map(({ date, start, end }) => `${date.slice(8)} ${formatTime(start)}-${formatTime(end)}`)
    .sort();
}

const essay = buildItem({ estHours: 3, dueAt: buildInstant(12, '23:59') });
const tuesdayClass = {
  startDate: '2027-01-11',
  endDate: '2027-05-14',
  meetings: [{ weekday: 2, start: '16:30', end: '17:45' }],
};

test('schedules 3 h of a 10 h exam in 3 days at 60 minutes a day, and reports 7 h of overload', () => {
  const exam = buildItem({ type: 'exam', estHours: 10, dueAt: buildInstant(12, '10:00') });

  const plan = runPlanner([exam], { dailyMinutes: 60 });

  expect(formatBlocks(plan)).toEqual(['09 16:00-17:00', '10 16:00-17:00', '11 16:00-17:00']);
  expect(plan.overloads).toEqual([{ item: exam, minutes: 420 }]);
});

test('spreads an item over its whole window', () => {
  const plan = runPlanner([{ ...essay, dueAt: buildInstant(18, '23:59') }]);

  expect(formatBlocks(plan)).toEqual(['09 16:00-17:00', '12 16:00-17:00', '15 16:00-17:00']);
});

test.each([
  ['the earlier due date', { dueAt: buildInstant(10, '23:59') }, { type: 'exam' }],
  ['the exam', { type: 'exam' }, { weightPct: 50 }],
  ['the higher weight', { weightPct: 20 }, { weightPct: 10 }],
])('plans %s first', (_title, firstFields, secondFields) => {
  const firstItem = buildItem({ dueAt: essay.dueAt, ...firstFields });
  const secondItem = buildItem({ dueAt: essay.dueAt, ...secondFields });

  expect(runPlanner([secondItem, firstItem]).blocks[0].item).toBe(firstItem);
});

test('plans an item that is due tonight from the preferred start time', () => {
  const item = buildItem({ estHours: 1, dueAt: buildInstant(9, '23:59') });

  expect(formatBlocks(runPlanner([item]))).toEqual(['09 16:00-17:00']);
});

test('plans an item that is due before the preferred start time from now', () => {
  const item = buildItem({ estHours: 1, dueAt: buildInstant(9, '14:00') });

  expect(formatBlocks(runPlanner([item]))).toEqual(['09 10:15-11:15']);
});

test('ignores an overdue item', () => {
  const item = buildItem({ dueAt: buildInstant(9, '09:00') });

  expect(runPlanner([item])).toEqual({ blocks: [], overloads: [] });
});

test('counts a need under 25 minutes as 25', () => {
  expect(formatBlocks(runPlanner([{ ...essay, estHours: 0.1 }]))).toEqual(['09 16:00-16:25']);
});

test('shortens a block so that the remainder fills another', () => {
  const plan = runPlanner([{ ...essay, estHours: 65 / 60 }], { dailyMinutes: 45 });

  expect(formatBlocks(plan)).toEqual(['09 16:00-16:40', '10 16:00-16:25']);
});

test('places a block after a class meeting', () => {
  expect(formatBlocks(runPlanner([essay], { classes: [tuesdayClass] }))[0]).toBe('09 17:45-18:45');
});

test('ignores the meetings of a term that has ended', () => {
  const classes = [{ ...tuesdayClass, endDate: '2027-02-08' }];

  expect(formatBlocks(runPlanner([essay], { classes }))[0]).toBe('09 16:00-17:00');
});

test('subtracts done minutes from the need', () => {
  const storedBlocks = [buildBlock(essay, 'done', 8, '16:00', '18:00')];

  expect(formatBlocks(runPlanner([essay], { storedBlocks }))).toEqual(['09 16:00-17:00']);
});

test('plans skipped minutes again on other days', () => {
  const storedBlocks = [buildBlock(essay, 'skipped', 9, '16:00', '17:00')];

  const plan = runPlanner([essay], { storedBlocks });

  expect(formatBlocks(plan)).toEqual(['10 16:00-17:30', '11 16:00-17:30']);
});

test.each([
  ['one block a day', 15],
  ['two blocks a day', 12],
])('marking a block done leaves the others in place, for an exam with %s', (_title, dueDay) => {
  const items = [
    essay,
    buildItem({ type: 'exam', estHours: 6, dueAt: buildInstant(dueDay, '09:00') }),
  ];
  const { blocks } = runPlanner(items);

  for (const doneBlock of blocks) {
    const storedBlocks = [{ ...doneBlock, itemId: doneBlock.item.id, status: 'done' }];

    expect(formatBlocks(runPlanner(items, { storedBlocks }))).toEqual(
      formatBlocks({ blocks: blocks.filter((block) => block !== doneBlock) }),
    );
  }
});

test('does not refill the day that a block was moved from', () => {
  const plan = runPlanner([essay], {
    storedBlocks: [buildBlock(essay, 'planned', 10, '19:00', '20:00')],
    vacatedDays: [{ itemId: essay.id, date: '2027-02-09' }],
  });

  expect(plan.blocks.map(({ date }) => date)).not.toContain('2027-02-09');
});
