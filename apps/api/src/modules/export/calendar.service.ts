import { and, eq, isNull, ne } from 'drizzle-orm';
import { ICalCalendar } from 'ical-generator';
import type { Database } from '../../db/connection';
import { classes, items, studyBlocks } from '../../db/schema/planner';

/** Returns the account's dated items and stored study blocks as an iCalendar file, in UTC. */
export async function formatCalendar(database: Database, userId: string): Promise<string> {
  const itemRows = await database
    .select({ item: items, className: classes.name })
    .from(items)
    .innerJoin(classes, eq(classes.id, items.classId))
    .where(and(eq(items.userId, userId), isNull(items.deletedAt)));
  const blockRows = await database
    .select({ block: studyBlocks, className: classes.name, itemTitle: items.title })
    .from(studyBlocks)
    .innerJoin(classes, eq(classes.id, studyBlocks.classId))
    .leftJoin(
      items,
      and(eq(items.id, studyBlocks.itemId), eq(items.userId, userId), isNull(items.deletedAt)),
    )
    .where(
      and(
        eq(studyBlocks.userId, userId),
        isNull(studyBlocks.deletedAt),
        ne(studyBlocks.status, 'skipped'),
      ),
    );

  const calendar = new ICalCalendar({ name: 'Syllacat', prodId: '//Syllacat//Export//EN' });
  for (const { item, className } of itemRows) {
    if (item.dueAt === null) continue;
    calendar.createEvent({
      id: item.id,
      stamp: item.updatedAt,
      start: item.dueAt,
      summary: `${item.title} (${className})`,
    });
  }
  for (const { block, className, itemTitle } of blockRows) {
    calendar.createEvent({
      id: block.id,
      stamp: block.updatedAt,
      start: block.start,
      end: block.end,
      summary: itemTitle ? `Study: ${itemTitle} (${className})` : `Study (${className})`,
    });
  }
  return calendar.toString();
}
