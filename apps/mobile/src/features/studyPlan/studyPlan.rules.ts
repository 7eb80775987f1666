import type { ItemType } from '../../api/generatedApi';
import type { ClassRecord, Item, StudyBlock } from '../../db/records';
import { i18n } from '../../i18n/i18n';
import { groupBy } from '../../lib/collections';
import { addDays, countMinutesBetween, getLocalDate, getStartOfDay } from '../../lib/time';
import { getClassLabel } from '../classes/classes.rules';
import type { PlannerClass, PlannerInput, PlannerItem } from './planner/plannerTypes';
import { planStudyBlocks } from './planner/planStudyBlocks';

type PlanClass = ClassRecord & PlannerClass;
type PlanItem = PlannerItem & Pick<Item, 'classId' | 'title'>;

interface SourceBlock extends Omit<StudyBlock, 'updatedAt'> {
  /** Both are null once the item has been deleted. */
  itemTitle: string | null;
  itemType: ItemType | null;
}

export interface PlanSource extends Omit<PlannerInput<PlanItem>, 'now' | 'timeZone'> {
  classes: PlanClass[];
  storedBlocks: SourceBlock[];
}

export interface PlanBlock extends SourceBlock {
  /** The local date of `start`. */
  date: string;
  title: string;
  classRecord: ClassRecord;
  /** Null unless the item is open. */
  dueAt: string | null;
  /** False for a block that the planner placed, whose `id` is no record's. */
  isStored: boolean;
}

export interface StudyPlan {
  /** Stored and planned blocks, by start time. */
  blocks: PlanBlock[];
  blocksByDate: Map<string, PlanBlock[]>;
  overloads: { item: PlanItem; minutes: number }[];
  classes: PlanClass[];
  /** The next instant at which a block is missed, an item becomes overdue or the day ends. */
  expiresAt: string;
}

export function getBlockMinutes({ start, end }: Pick<StudyBlock, 'start' | 'end'>): number {
  return countMinutesBetween(start, end);
}

function getBlockTitle({ itemTitle, itemType }: SourceBlock, classRecord: ClassRecord): string {
  if (itemTitle === null) return getClassLabel(classRecord);
  return itemType === 'exam' || itemType === 'quiz'
    ? i18n.t('studyPlan.prepTitle', { title: itemTitle })
    : itemTitle;
}

export function buildStudyPlan(source: PlanSource, now: string, timeZone: string): StudyPlan {
  const classesById = new Map(source.classes.map((classRecord) => [classRecord.id, classRecord]));
  const dueAtByItemId = new Map<string | null, string>(
    source.items.map(({ id, dueAt }) => [id, dueAt]),
  );

  /** A moved block is dropped once it is missed, or its item is done, deleted or due before it ends. */
  function isBlockValid({ status, itemId, end }: SourceBlock): boolean {
    const dueAt = dueAtByItemId.get(itemId);
    return status !== 'planned' || (dueAt !== undefined && now < end && end <= dueAt);
  }

  function describeBlock(block: SourceBlock, isStored: boolean): PlanBlock[] {
    const classRecord = classesById.get(block.classId);
    if (!classRecord) return [];
    const date = getLocalDate(block.start, timeZone);
    const title = getBlockTitle(block, classRecord);
    const dueAt = dueAtByItemId.get(block.itemId) ?? null;
    return [{ ...block, date, title, classRecord, dueAt, isStored }];
  }

  const storedBlocks = source.storedBlocks.filter(isBlockValid);
  const output = planStudyBlocks({ ...source, storedBlocks, now, timeZone });
  const plannedBlocks = output.blocks.map(({ item, start, end }): SourceBlock => ({
    id: `${item.id} ${start}`,
    classId: item.classId,
    itemId: item.id,
    itemTitle: item.title,
    itemType: item.type,
    start,
    end,
    topicIds: [],
    status: 'planned',
  }));
  const blocks = [
    ...storedBlocks.flatMap((block) => describeBlock(block, true)),
    ...plannedBlocks.flatMap((block) => describeBlock(block, false)),
  ].sort((left, right) => (left.start < right.start ? -1 : 1));

  const expiresAt = [
    ...blocks.filter(({ status }) => status === 'planned').map(({ end }) => end),
    ...source.items.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt > now),
  ].reduce(
    (earliest, instant) => (instant < earliest ? instant : earliest),
    getStartOfDay(addDays(getLocalDate(now, timeZone), 1), timeZone),
  );
  return {
    blocks,
    blocksByDate: groupBy(blocks, ({ date }) => date),
    overloads: output.overloads,
    classes: source.classes,
    expiresAt,
  };
}
