import fc from 'fast-check';
import { groupBy, sumBy } from '../../../lib/collections';
import {
  addMinutes,
  countMinutesBetween,
  DAY_MINUTES,
  getLocalDate,
  getLocalDateTime,
  getTimeAtMinute,
  getWeekday,
} from '../../../lib/time';
import { listClassMeetings } from './meetings';
import { planStudyBlocks } from './planStudyBlocks';

/** The generated windows include the DST changes of March and April. */
const EARLIEST_TIME = '2027-03-05T00:00:00.000Z';

const generateInteger = (min: number, max: number) => fc.integer({ min, max });

const meetingArbitrary = fc
  .tuple(generateInteger(0, 6), generateInteger(360, 1200), generateInteger(30, 180))
  .map(([weekday, startMinute, minutes]) => ({
    weekday,
    start: getTimeAtMinute(startMinute),
    end: getTimeAtMinute(startMinute + minutes),
  }));

const inputArbitrary = fc
  .record({
    now: generateInteger(0, 30 * DAY_MINUTES).map((minutes) => addMinutes(EARLIEST_TIME, minutes)),
    timeZone: fc.constantFrom(
      'America/New_York',
      'Europe/London',
      'Asia/Kathmandu',
      'Pacific/Auckland',
    ),
    preferences: fc.record({
      availableMinutes: fc.array(generateInteger(0, 480), { minLength: 7, maxLength: 7 }),
      preferredStartTime: generateInteger(300, 1380).map(getTimeAtMinute),
    }),
    meetings: fc.array(meetingArbitrary, { maxLength: 12 }),
    items: fc.array(
      fc.record({
        type: fc.constantFrom('exam', 'assignment'),
        estHours: generateInteger(0, 1500).map((hundredths) => hundredths / 100),
        weightPct: fc.option(generateInteger(0, 100)),
        dueInMinutes: generateInteger(-DAY_MINUTES, 14 * DAY_MINUTES),
      }),
      { maxLength: 12 },
    ),
    storedBlocks: fc.array(
      fc.record({
        itemId: generateInteger(0, 11).map(String),
        status: fc.constantFrom('done', 'skipped', 'planned'),
        startsInMinutes: generateInteger(-3 * DAY_MINUTES, 7 * DAY_MINUTES),
        minutes: generateInteger(25, 90),
      }),
      { maxLength: 8 },
    ),
  })
  .map(({ now, meetings, items, storedBlocks, ...fields }) => ({
    ...fields,
    now,
    vacatedDays: [],
    classes: [{ startDate: '2027-01-11', endDate: '2027-05-14', meetings }],
    items: items.map(({ dueInMinutes, ...item }, index) => ({
      ...item,
      id: String(index),
      dueAt: addMinutes(now, dueInMinutes),
    })),
    storedBlocks: storedBlocks.map(({ startsInMinutes, minutes, ...block }) => ({
      ...block,
      start: addMinutes(now, startsInMinutes),
      end: addMinutes(now, startsInMinutes + minutes),
    })),
  }));

function assertProperty(assertPlan) {
  fc.assert(
    fc.property(inputArbitrary, (input) => void assertPlan(planStudyBlocks(input), input)),
    { seed: 20270209, numRuns: 300 },
  );
}

const countMinutes = ({ start, end }) => countMinutesBetween(start, end);

test('no block overlaps another block or a class meeting', () => {
  assertProperty(({ blocks }, { storedBlocks, classes, timeZone }) => {
    const hasOverlap = (block) =>
      [...blocks, ...storedBlocks, ...listClassMeetings(classes, block.date, timeZone)].some(
        (other) => other !== block && other.start < block.end && block.start < other.end,
      );
    expect(blocks.filter(hasOverlap)).toEqual([]);
  });
});

test('every block lasts 25 to 90 minutes', () => {
  assertProperty(({ blocks }) => {
    expect(blocks.map(countMinutes).filter((minutes) => minutes < 25 || minutes > 90)).toEqual([]);
  });
});

test('no day with a planned block exceeds its available minutes', () => {
  assertProperty(({ blocks }, { storedBlocks, preferences, timeZone }) => {
    const blocksByDate = groupBy([...blocks, ...storedBlocks], ({ start }) =>
      getLocalDate(start, timeZone),
    );
    const exceedsCapacity = ({ date }) =>
      sumBy(blocksByDate.get(date), countMinutes) > preferences.availableMinutes[getWeekday(date)];
    expect(blocks.filter(exceedsCapacity)).toEqual([]);
  });
});

test('every block lies inside the window of its item', () => {
  assertProperty(({ blocks }, { now, timeZone }) => {
    const isInsideWindow = ({ item, start, end }) => {
      const dueDate = getLocalDate(item.dueAt, timeZone);
      const isDueToday = dueDate === getLocalDate(now, timeZone);
      const lastDate = getLocalDate(addMinutes(end, -1), timeZone);
      return start >= now && (isDueToday ? end <= item.dueAt : lastDate < dueDate);
    };
    expect(blocks.filter((block) => !isInsideWindow(block))).toEqual([]);
  });
});

test('only an item that is due today starts before the preferred start time', () => {
  assertProperty(({ blocks }, { preferences, timeZone }) => {
    const isTooEarly = ({ item, date, start }) =>
      getLocalDateTime(start, timeZone).time < preferences.preferredStartTime &&
      getLocalDate(item.dueAt, timeZone) !== date;
    expect(blocks.filter(isTooEarly)).toEqual([]);
  });
});

test('scheduled minutes plus overload equal the need of each item', () => {
  assertProperty(({ blocks, overloads }, { items, storedBlocks, now }) => {
    for (const { id, estHours } of items.filter(({ dueAt }) => dueAt > now)) {
      const countedBlocks = storedBlocks.filter(
        ({ itemId, status }) => itemId === id && status !== 'skipped',
      );
      const needMinutes = Math.round(estHours * 60 - sumBy(countedBlocks, countMinutes));
      const belongsToItem = ({ item }) => item.id === id;

      expect(
        sumBy(blocks.filter(belongsToItem), countMinutes) +
          sumBy(overloads.filter(belongsToItem), ({ minutes }) => minutes),
      ).toBe(needMinutes > 0 ? Math.max(25, needMinutes) : 0);
    }
  });
});

test('the order of the items does not change the plan', () => {
  assertProperty((plan, input) => {
    expect(planStudyBlocks({ ...input, items: input.items.toReversed() })).toEqual(plan);
  });
});
