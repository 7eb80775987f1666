import type { ClassRecord, Item, Preferences, StudyBlock, Term } from '../../../db/records';

export interface PlannerItem extends Pick<Item, 'id' | 'type' | 'weightPct' | 'estHours'> {
  dueAt: string;
}

export interface QueuedItem {
  item: PlannerItem;
  /** The number of local days from today to the due date. */
  daysUntilDue: number;
}

/** A class meets from the `startDate` to the `endDate` of its term. */
export type PlannerClass = Pick<ClassRecord, 'meetings'> & Pick<Term, 'startDate' | 'endDate'>;

export type StoredBlock = Pick<StudyBlock, 'itemId' | 'start' | 'end' | 'status'>;

/** A day from which the student moved one of the item's blocks. */
export interface VacatedDay {
  itemId: string | null;
  date: string;
}

export interface PlannerInput<ItemInput extends PlannerItem = PlannerItem> {
  now: string;
  timeZone: string;
  preferences: Pick<Preferences, 'availableMinutes' | 'preferredStartTime'>;
  /** The open items of the active classes. */
  items: ItemInput[];
  classes: PlannerClass[];
  /** Done, skipped and moved blocks. A moved block has the status "planned". */
  storedBlocks: StoredBlock[];
  vacatedDays: VacatedDay[];
}

export interface PlannerOutput<ItemInput extends PlannerItem> {
  blocks: { item: ItemInput; date: string; start: string; end: string }[];
  /** The minutes of each item that did not fit, in planning order. */
  overloads: { item: ItemInput; minutes: number }[];
}
