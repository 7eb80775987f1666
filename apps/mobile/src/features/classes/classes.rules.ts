import type { Meeting } from '../../api/generatedApi';
import type { ClassRecord } from '../../db/records';
import { formatWeekday } from '../../i18n/dateFormat';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { groupBy } from '../../lib/collections';
import { DAY_MINUTES, getMinuteOfDay, getTimeAtMinute } from '../../lib/time';
import { CLASS_COLORS } from '../../theme/tokens';

/** The meetings that share their times, such as Monday and Wednesday at 10:00. */
export interface MeetingGroup {
  weekdays: number[];
  start: string;
  end: string;
}

/** The short name that appears beside a class's color. */
export function getClassLabel({ code, name }: Pick<ClassRecord, 'code' | 'name'>): string {
  return code || name;
}

export function findUnusedColor(classRecords: ClassRecord[]): string {
  const usedColors = classRecords.filter(({ isActive }) => isActive).map(({ color }) => color);
  return (
    Object.values(CLASS_COLORS).find((color) => !usedColors.includes(color)) ?? CLASS_COLORS.green
  );
}

export function groupMeetings(meetings: Meeting[]): MeetingGroup[] {
  return [...groupBy(meetings, ({ start, end }) => `${start}-${end}`)].map(([times, group]) => ({
    weekdays: group.map(({ weekday }) => weekday).sort(),
    start: times.slice(0, 5),
    end: times.slice(6),
  }));
}

export function expandMeetingGroups(groups: MeetingGroup[]): Meeting[] {
  const meetings = groups.flatMap(({ weekdays, start, end }) =>
    weekdays.map((weekday) => ({ weekday, start, end })),
  );
  return [...new Map(meetings.map((meeting) => [JSON.stringify(meeting), meeting])).values()];
}

/** Keeps the meeting's length, as far as the day allows. */
export function moveMeetingStart(group: MeetingGroup, start: string): MeetingGroup {
  const lengthMinutes = Math.max(0, getMinuteOfDay(group.end) - getMinuteOfDay(group.start));
  return {
    ...group,
    start,
    end: getTimeAtMinute(Math.min(getMinuteOfDay(start) + lengthMinutes, DAY_MINUTES - 1)),
  };
}

/** "Mon Wed Fri 10:00 AM, Thu 2:00 PM". */
export function describeMeetings(
  meetings: Meeting[],
  formatTime: (time: string) => string,
): string {
  return groupMeetings(meetings)
    .map(
      ({ weekdays, start }) =>
        `${weekdays.map((weekday) => formatWeekday(weekday)).join(' ')} ${formatTime(start)}`,
    )
    .join(', ');
}

/** "2 overdue · 3 upcoming", or "3 upcoming". */
export function describeOpenItems({
  overdueCount,
  upcomingCount,
}: Record<'overdueCount' | 'upcomingCount', number>): string {
  return joinDetails(
    overdueCount > 0 && i18n.t('classes.overdue', { overdueCount }),
    i18n.t('classes.upcoming', { upcomingCount }),
  );
}
