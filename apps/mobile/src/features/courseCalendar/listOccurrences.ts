import ICAL from 'ical.js';
import { countDaysBetween } from '../../lib/time';

/** Occurrences are listed within this many days of today. */
const RECURRENCE_WINDOW_DAYS = 200;
const MAX_OCCURRENCE_COUNT = 2000;
/** Enough for a daily rule to reach two leap days. */
const MAX_STEP_COUNT = 3000;

export interface Occurrence {
  uid: string;
  item: ICAL.Event;
  startDate: ICAL.Time;
  endDate: ICAL.Time;
}

/** ical.js tests candidate dates until one matches, which never ends for a rule such as February 30. */
class BoundedIterator extends ICAL.RecurIterator {
  private stepCount = 0;

  override check_contracting_rules(): boolean {
    this.stepCount += this.rule.interval;
    if (this.stepCount > MAX_STEP_COUNT)
      throw new RangeError(`stepCount ${this.stepCount} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`);
    return super.check_contracting_rules();
  }
}

function canRepeat(rule: ICAL.Recur, startDate: ICAL.Time): boolean {
  if (rule.interval > MAX_STEP_COUNT) return false;
  try {
    const iterator = new BoundedIterator({ rule, dtstart: startDate });
    // ical.js returns the first date without testing it.
    iterator.next();
    iterator.next();
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** An event whose rule matches no date then occurs once, at its start. */
function removeImpossibleRules({ component, startDate }: ICAL.Event): void {
  for (const property of component.getAllProperties('rrule')) {
    if (!canRepeat(property.getFirstValue() as ICAL.Recur, startDate))
      component.removeProperty(property);
  }
}

/** `components` share one UID: an event, and any changed occurrences of it. */
export function listOccurrences(
  uid: string,
  components: ICAL.Component[],
  today: string,
): Occurrence[] {
  const exceptions = components.filter((component) => component.hasProperty('recurrence-id'));
  const series = components.find(
    (component) =>
      !exceptions.includes(component) &&
      (component.hasProperty('rrule') || component.hasProperty('rdate')),
  );
  if (!series) {
    return components.map((component, index) => {
      const item = new ICAL.Event(component, { exceptions: [] });
      return {
        uid: index === 0 ? uid : `${uid}/${index}`,
        item,
        startDate: item.startDate,
        endDate: item.endDate,
      };
    });
  }

  const event = new ICAL.Event(series, { exceptions });
  removeImpossibleRules(event);
  const iterator = event.iterator();
  const occurrences: Occurrence[] = [];
  for (let index = 0; index < MAX_OCCURRENCE_COUNT; index += 1) {
    const start = iterator.next() as ICAL.Time | undefined;
    const daysFromToday = start ? countDaysBetween(today, start.toString().slice(0, 10)) : Infinity;
    if (!start || daysFromToday > RECURRENCE_WINDOW_DAYS) break;
    if (daysFromToday >= -RECURRENCE_WINDOW_DAYS)
      occurrences.push({ ...event.getOccurrenceDetails(start), uid: `${uid}/${start.toString()}` });
  }
  return occurrences;
}
