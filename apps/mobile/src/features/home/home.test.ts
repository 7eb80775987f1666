import { startDevice } from '../../../test/device';
import { buildItem, buildSemester, TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import { classes } from '../../db/schema/planner';
import { readHomeSummary } from './home.endpoints';

const SECTION_NAMES = ['overdue', 'dueToday', 'dueInSevenDays'];

/** The first of two classes holds the items. */
async function startHome(itemFields: object[]) {
  const semester = buildSemester(2);
  const items = itemFields.map((fields) =>
    buildItem({ classId: semester.classes[0].id, ...fields }),
  );
  const { database } = (await startDevice({ records: { ...semester, items } })).session;
  const readSummary = (now = TEST_TIME, timeZone = TEST_TIME_ZONE) =>
    database.read((executor) => readHomeSummary(executor, { now, timeZone }));
  return { database, readSummary };
}

function listFilledSections(summary: object) {
  return SECTION_NAMES.filter((name) => summary[name].totalCount > 0);
}

// New York's clocks move forward on March 14.
test.each([
  ['America/New_York', '2027-03-14T11:59:00.000Z', ['overdue']],
  ['America/New_York', '2027-03-15T03:59:00.000Z', ['dueToday']],
  ['America/New_York', '2027-03-15T04:00:00.000Z', ['dueInSevenDays']],
  ['America/New_York', '2027-03-22T03:59:00.000Z', ['dueInSevenDays']],
  ['America/New_York', '2027-03-22T04:00:00.000Z', []],
  ['Asia/Tokyo', '2027-03-14T14:59:00.000Z', ['dueToday']],
  ['Asia/Tokyo', '2027-03-14T15:00:00.000Z', ['dueInSevenDays']],
])('in %s, an item due at %s is in %j', async (timeZone, dueAt, expectedSections) => {
  const { readSummary } = await startHome([{ dueAt }]);

  const summary = await readSummary('2027-03-14T12:00:00.000Z', timeZone);

  expect(listFilledSections(summary)).toEqual(expectedSections);
});

test('lists the three most recent overdue items, and counts all', async () => {
  const { readSummary } = await startHome(
    [1, 2, 3, 4, 5].map((day) => ({ title: `Day ${day}`, dueAt: `2027-02-0${day}T12:00:00.000Z` })),
  );

  expect((await readSummary()).overdue).toMatchObject({
    items: [{ title: 'Day 5' }, { title: 'Day 4' }, { title: 'Day 3' }],
    totalCount: 5,
  });
});

test("leaves out an inactive class's items", async () => {
  const { database, readSummary } = await startHome([{}]);

  await database.write((executor) => executor.update(classes).set({ isActive: false }));

  expect(listFilledSections(await readSummary())).toEqual([]);
});

test('a class whose items are all done needs no setup', async () => {
  const { readSummary } = await startHome([{ status: 'done' }]);

  expect((await readSummary()).classesWithoutItems).toMatchObject([{ name: 'Microeconomics' }]);
});
