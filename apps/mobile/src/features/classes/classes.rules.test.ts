import { buildClass } from '../../../test/records';
import { CLASS_COLORS } from '../../theme/tokens';
import {
  expandMeetingGroups,
  findUnusedColor,
  groupMeetings,
  moveMeetingStart,
} from './classes.rules';
import { classFormSchema } from './classForm.rules';

const LECTURES = { weekdays: [1, 3], start: '10:00', end: '10:50' };
const LAB = { weekdays: [4], start: '14:00', end: '17:00' };

test('restores meeting groups from their expanded meetings', () => {
  expect(groupMeetings(expandMeetingGroups([LECTURES, LAB]))).toEqual([LECTURES, LAB]);
});

test('stores a repeated meeting once', () => {
  expect(expandMeetingGroups([LAB, LAB])).toHaveLength(1);
});

test.each([
  ['13:30', '14:20'],
  ['23:30', '23:59'],
])('moving a 50-minute meeting to %s ends it at %s', (start, expectedEnd) => {
  expect(moveMeetingStart(LECTURES, start).end).toBe(expectedEnd);
});

test('suggests a color that no active class has', () => {
  expect(findUnusedColor([buildClass({ color: CLASS_COLORS.green })])).toBe(CLASS_COLORS.blue);
});

test.each([
  ['   ', false],
  ['a'.repeat(60), true],
  ['a'.repeat(61), false],
])('validates the class name "%s" as %s', (name, isValid) => {
  expect(
    classFormSchema.safeParse({ name, code: '', color: '#08825D', meetingGroups: [] }).success,
  ).toBe(isValid);
});
