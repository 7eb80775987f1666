import { getLocalDateTime, getMinuteOfDay } from '../../../lib/time';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { getBlockMinutes } from '../studyPlan.rules';

export const POINTS_PER_MINUTE = 1.4;

interface TimelineInterval {
  start: string;
  end: string;
}

interface TileFrame {
  position: 'absolute';
  left: 0;
  right: 0;
  top: number;
  height: number;
}

/** The timeline shows the wall clock, from midnight to midnight. */
export function getWallClockMinute(instant: string, timeZone: string): number {
  return getMinuteOfDay(getLocalDateTime(instant, timeZone).time);
}

export function getTileFrame(interval: TimelineInterval, timeZone: string): TileFrame {
  return {
    position: 'absolute',
    left: 0,
    right: 0,
    top: getWallClockMinute(interval.start, timeZone) * POINTS_PER_MINUTE,
    height: Math.max(TOUCH_TARGET_SIZE, getBlockMinutes(interval) * POINTS_PER_MINUTE),
  };
}
