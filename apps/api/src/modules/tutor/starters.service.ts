import { and, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { passages } from '../../db/schema/passages';

const STARTER_COUNT = 3;

export async function listStarters(database: Database, classIds: string[]): Promise<string[]> {
  const rows = await database
    .selectDistinct({ heading: passages.heading })
    .from(passages)
    .where(
      and(inArray(passages.classId, classIds), isNotNull(passages.heading), ne(passages.text, '')),
    )
    .limit(STARTER_COUNT);
  return rows.map(({ heading }) => `Explain ${heading ?? ''}`);
}
