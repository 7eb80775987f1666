import { buildAccount } from '../../../test/accounts';
import { buildClass, buildItem, TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import { addMinutes, countMinutesBetween } from '../../lib/time';
import { listExpectedReminders } from './reminders.rules';

const DUE_AT = '2027-03-15T03:59:00.000Z';

function listReminders(
  itemFields: object[],
  { tier = 'free', preferences = {}, ...settings } = {},
) {
  return listExpectedReminders(
    itemFields.map((fields) => buildItem({ dueAt: DUE_AT, classRecord: buildClass(), ...fields })),
    {
      now: TEST_TIME,
      timeZone: TEST_TIME_ZONE,
      uses24HourClock: false,
      limits: buildAccount(tier).limits,
      preferences: { reminderOffsetsMin: null, examReminderOffsetsMin: null, ...preferences },
      ...settings,
    },
  );
}

function listOffsetHours(itemFields: object, settings: object) {
  return listReminders([itemFields], settings).map(
    ({ fireAt }) => countMinutesBetween(fireAt, DUE_AT) / 60,
  );
}

test.each([
  ['free', 'exam', [24]],
  ['premium', 'assignment', [72, 24]],
  ['premium', 'exam', [72, 24, 2]],
])('on the %s tier, an %s has reminders %j hours before', (tier, type, expectedHours) => {
  expect(listOffsetHours({ type }, { tier })).toEqual(expectedHours);
});

test("the account's defaults replace the premium tier's", () => {
  const settings = { tier: 'premium', preferences: { reminderOffsetsMin: [360] } };

  expect(listOffsetHours({}, settings)).toEqual([6]);
});

test("an item's offsets replace the defaults", () => {
  expect(listOffsetHours({ reminderOffsetsMin: [60] }, { tier: 'premium' })).toEqual([1]);
});

test('an empty list of offsets gives no reminders', () => {
  expect(listOffsetHours({ reminderOffsetsMin: [] }, { tier: 'premium' })).toEqual([]);
});

test('custom offsets are ignored after a lapse', () => {
  const settings = { tier: 'free', preferences: { reminderOffsetsMin: [360] } };

  expect(listOffsetHours({ reminderOffsetsMin: [60] }, settings)).toEqual([24]);
});

test('skips a reminder whose time has passed', () => {
  expect(listOffsetHours({}, { tier: 'premium', now: '2027-03-13T00:00:00.000Z' })).toEqual([24]);
});

test('keeps the soonest 60 reminders', () => {
  const itemFields = Array.from({ length: 70 }, (_, index) => ({
    title: `Reading ${index}`,
    dueAt: addMinutes(DUE_AT, index),
  }));

  const reminders = listReminders([...itemFields].reverse());

  expect(reminders.map(({ title }) => title)).toEqual(
    itemFields.slice(0, 60).map(({ title }) => title),
  );
});

test.each([
  [{}, 'BIOL 110 · Due Sun, Mar 14 at 11:59 PM'],
  [{ timeZone: 'Europe/Berlin', uses24HourClock: true }, 'BIOL 110 · Due Mon, Mar 15 at 04:59'],
])('with the settings %j, the text is "%s"', (settings, expectedBody) => {
  expect(listReminders([{}], settings)).toMatchObject([{ title: 'Essay', body: expectedBody }]);
});
