import { getGridRange, listGridLineMinutes } from './weekLayout.rules';

const LATE_BLOCK = { start: '2027-02-10T04:30:00.000Z', end: '2027-02-10T05:30:00.000Z' };

test.each([
  ['no entry', [], 10, 16],
  ['a deadline at 11:59 PM', [{ kind: 'item', time: '23:59' }], 10, 16],
  ['an early meeting', [{ kind: 'meeting', time: '08:30', endTime: '09:20' }], 8, 16],
  ['an evening meeting', [{ kind: 'meeting', time: '18:00', endTime: '20:45' }], 10, 22],
  ['a block that ran past midnight', [{ kind: 'block', time: '23:30', block: LATE_BLOCK }], 10, 24],
])('fits the grid to a week with %s', (_description, entries, startHour, endHour) => {
  expect(getGridRange(entries)).toEqual({ startMinute: startHour * 60, endMinute: endHour * 60 });
});

test('draws a line every two hours', () => {
  expect(listGridLineMinutes({ startMinute: 600, endMinute: 960 })).toEqual([600, 720, 840]);
});
