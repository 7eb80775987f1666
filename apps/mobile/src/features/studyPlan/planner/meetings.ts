import { getInstant, getWeekday } from '../../../lib/time';
import type { PlannerClass } from './plannerTypes';

interface ClassMeeting<ClassInput> {
  classRecord: ClassInput;
  start: string;
  end: string;
}

/** Returns the meetings on `date`, whose `start` and `end` are local times. */
export function listMeetingTimes<ClassInput extends PlannerClass>(
  classes: ClassInput[],
  date: string,
): ClassMeeting<ClassInput>[] {
  const weekday = getWeekday(date);
  return classes
    .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
    .flatMap((classRecord) =>
      classRecord.meetings
        .filter((meeting) => meeting.weekday === weekday)
        .map(({ start, end }) => ({ classRecord, start, end })),
    );
}

/** Returns the meetings on `date`, whose `start` and `end` are instants. */
export function listClassMeetings<ClassInput extends PlannerClass>(
  classes: ClassInput[],
  date: string,
  timeZone: string,
): ClassMeeting<ClassInput>[] {
  return listMeetingTimes(classes, date).map(({ classRecord, start, end }) => ({
    classRecord,
    start: getInstant({ date, time: start }, timeZone),
    end: getInstant({ date, time: end }, timeZone),
  }));
}
