import { buildItem, buildSemester, TEST_TIME_ZONE } from '../../../test/records';
import { getAdjacentDate, getMonthRange, getWeekRange, groupEntriesByDate } from './calendar.rules';

/** The class meets on Monday, Wednesday and Friday at 10:00, from January 11 to May 14. */
const semester = buildSemester();
const [classRecord] = semester.classes;

function groupEntries({ blocks = [], timeZone = TEST_TIME_ZONE, ...records }) {
  return groupEntriesByDate(
    { ...semester, items: [], startDate: '2027-02-12', endDate: '2027-02-13', ...records },
    blocks,
    timeZone,
  );
}

function buildBlock(fields = {}) {
  return {
    id: 'block',
    classId: classRecord.id,
    date: '2027-02-12',
    start: '2027-02-12T21:00:00.000Z',
    status: 'planned',
    ...fields,
  };
}

test("sorts a day's meetings, study blocks and items by time", () => {
  const entries = groupEntries({
    items: [buildItem({ classId: classRecord.id })],
    blocks: [buildBlock()],
  });

  expect(entries.get('2027-02-12')).toMatchObject([
    { kind: 'meeting', time: '10:00' },
    { kind: 'block', time: '16:00' },
    { kind: 'item', time: '23:59' },
  ]);
});

test("puts an item on its day in the account's time zone", () => {
  const entries = groupEntries({
    items: [buildItem({ classId: classRecord.id })],
    timeZone: 'Asia/Tokyo',
  });

  expect(entries.get('2027-02-13')).toMatchObject([{ kind: 'item', time: '13:59' }]);
});

test.each([
  ['2027-01-04', '2027-01-12', ['2027-01-11']],
  ['2027-05-13', '2027-05-21', ['2027-05-14']],
  ['2027-07-01', '2027-07-31', []],
])('from %s to %s, the class meets only within its term', (startDate, endDate, expectedDates) => {
  expect([...groupEntries({ startDate, endDate }).keys()]).toEqual(expectedDates);
});

test('an inactive class keeps its items and loses its meetings', () => {
  const entries = groupEntries({
    classes: [{ ...classRecord, isActive: false }],
    items: [buildItem({ classId: classRecord.id })],
  });

  expect(entries.get('2027-02-12')).toMatchObject([{ kind: 'item' }]);
});

test.each([
  ["another class's item", { items: [buildItem()] }],
  ["another class's block", { blocks: [buildBlock({ classId: 'other' })] }],
  ['a skipped block', { blocks: [buildBlock({ status: 'skipped' })] }],
])('leaves out %s', (_description, records) => {
  expect(groupEntries(records).get('2027-02-12')).toMatchObject([{ kind: 'meeting' }]);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test("a week starts on the device's first weekday", () => {
  expect(getWeekRange('2027-02-14', 1)).toEqual({ startDate: '2027-02-08', endDate: '2027-02-14' });
});

test.each([
  ['month', '2027-03-31', 1, '2027-04-01'],
  ['month', '2027-01-15', -1, '2026-12-01'],
  ['month', '2027-03-31', -1, '2027-02-09'],
  ['week', '2027-03-10', 1, '2027-03-17'],
])('paging the %s view from %s by %d selects %s', (view, date, direction, expected) => {
  expect(getAdjacentDate(view, date, direction, '2027-02-09')).toBe(expected);
});
