import fc from 'fast-check';
import { DAY_MINUTES, getTimeAtMinute } from '../../lib/time';
import { layOutDay } from './weekLayout.rules';

function buildMeeting(time: string, endTime: string, classId = 'biology') {
  return { kind: 'meeting', time, endTime, classRecord: { id: classId } };
}

function buildDeadline(time: string, classId = 'history') {
  return { kind: 'item', time, classRecord: { id: classId } };
}

test('puts an 11:59 PM deadline above the grid', () => {
  const deadline = buildDeadline('23:59');

  expect(layOutDay([deadline])).toEqual({ endOfDayEntries: [deadline], tiles: [] });
});

test('gives consecutive meetings the full width', () => {
  const { tiles } = layOutDay([buildMeeting('10:00', '11:00'), buildMeeting('11:00', '12:00')]);

  expect(tiles).toMatchObject([{ columnCount: 1 }, { columnCount: 1 }]);
});

test('puts overlapping entries side by side', () => {
  const { tiles } = layOutDay([buildMeeting('10:00', '11:00'), buildDeadline('10:30')]);

  expect(tiles).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
  ]);
});

test('stacks a deadline on the meeting at whose start it is due', () => {
  const { tiles } = layOutDay([buildMeeting('10:00', '10:50'), buildDeadline('10:00', 'biology')]);

  expect(tiles).toMatchObject([
    { entries: [{ kind: 'item' }], startMinute: 600, endMinute: 630, columnCount: 1 },
    { entries: [{ kind: 'meeting' }], startMinute: 630, endMinute: 650, columnCount: 1 },
  ]);
});

test('merges the entries that do not fit side by side', () => {
  const { tiles } = layOutDay(
    ['17:00', '17:00', '17:00', '17:15'].map((time) => buildDeadline(time)),
  );

  expect(tiles.map(({ entries }) => entries.length)).toEqual([1, 3]);
});

describe('on any day', () => {
  const entryArbitrary = fc
    .tuple(
      fc.nat(DAY_MINUTES - 2),
      fc.option(fc.integer({ min: 1, max: 180 }), { freq: 2 }),
      fc.constantFrom('biology', 'history'),
    )
    .map(([minute, lengthMinutes, classId]) => {
      const startMinute = minute - (minute % 15);
      const time = getTimeAtMinute(startMinute);
      if (lengthMinutes === null) return buildDeadline(time, classId);
      const endMinute = Math.min(startMinute + lengthMinutes, DAY_MINUTES - 1);
      return buildMeeting(time, getTimeAtMinute(endMinute), classId);
    });

  function assertForAnyDay(assertion: (entries: object[]) => void) {
    fc.assert(fc.property(fc.array(entryArbitrary, { maxLength: 30, size: 'max' }), assertion), {
      seed: 1,
    });
  }

  test('every entry appears once', () => {
    assertForAnyDay((entries) => {
      const { endOfDayEntries, tiles } = layOutDay(entries);
      const shownEntries = [...endOfDayEntries, ...tiles.flatMap((tile) => tile.entries)];

      expect(shownEntries).toHaveLength(entries.length);
      expect(new Set(shownEntries).size).toBe(entries.length);
    });
  });

  test('no tile covers another', () => {
    assertForAnyDay((entries) => {
      const { tiles } = layOutDay(entries);
      const coveredTiles = tiles.filter((tile) =>
        tiles.some(
          (other) =>
            other !== tile &&
            other.startMinute < tile.endMinute &&
            tile.startMinute < other.endMinute &&
            (other.columnIndex === tile.columnIndex || other.columnCount === 1),
        ),
      );

      expect(coveredTiles).toEqual([]);
    });
  });
});
