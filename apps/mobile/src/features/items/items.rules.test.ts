import { buildItem, TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import { createDateFormat } from '../../i18n/dateFormat';
import { formatShortDueTime } from './formatShortDueTime';
import { groupItems } from './itemGroups.rules';

test.each([
  ['2027-02-09', '23:59', 'Today, 11:59 PM'],
  ['2027-02-15', '10:00', 'Mon, 10:00 AM'],
  ['2027-02-16', '23:59', 'Tue, Feb 16'],
  ['2027-02-16', '10:00', 'Tue, Feb 16, 10:00 AM'],
  ['2027-02-05', '23:59', 'Fri, Feb 5'],
])('on February 9, %s %s reads "%s"', (date, time, expected) => {
  const today = '2027-02-09';
  const clock = { today, ...createDateFormat(today, TEST_TIME_ZONE, false) };

  expect(formatShortDueTime({ date, time }, clock)).toBe(expected);
});

test.each([
  ['overdue', { dueAt: '2027-02-09T14:59:00.000Z', status: 'in_progress' }],
  ['upcoming', { dueAt: TEST_TIME }],
  ['undated', { dueAt: null }],
  ['done', { dueAt: '2027-02-01T00:00:00.000Z', status: 'done' }],
])('the %s group holds an item with %j', (expectedName, fields) => {
  const groups = groupItems([buildItem(fields)], TEST_TIME);

  expect(groups.filter(({ items }) => items.length > 0)).toMatchObject([{ name: expectedName }]);
});
