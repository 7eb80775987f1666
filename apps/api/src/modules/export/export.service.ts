import { and, eq, exists, gt, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import type { User } from '../../db/schema/accounts';
import { materialParts, materials } from '../../db/schema/materials';
import { classes } from '../../db/schema/planner';
import { cards, studySets } from '../../db/schema/study';
import type { Dependencies } from '../../dependencies';
import { getBlockText } from '../../documents/blocks';
import { describeAccount } from '../account/account.rules';
import { listPassages } from '../materials/passages.service';
import { getRecordColumns } from '../sync/pull.service';
import { TABLE_NAMES, type TableName } from '../sync/syncedTable';
import { SYNCED_TABLES } from '../sync/syncedTables';
import { createPathAllocator, type AllocatePath } from './archivePaths';
import { formatCalendar } from './calendar.service';
import { formatAnkiDeck, formatQuizletSet } from './flashcardFormats';
import type { ArchiveEntry } from './zipStream';

const PAGE_SIZE = 2000;
const FILE_EXTENSION = /\.(?:pdf|docx|pptx|txt|md|jpe?g|heic|png|aac|m4a|mp3|wav)$/i;

/** Yields a table's undeleted records as a JSON array, one record a line. */
async function* streamRecords(
  database: Database,
  userId: string,
  tableName: TableName,
): AsyncGenerator<string> {
  const { table } = SYNCED_TABLES[tableName];
  const exportedIds = new Set<unknown>();
  let separator = '\n';
  let lastVersion: unknown = 0;
  yield '[';
  while (lastVersion !== undefined) {
    const rows = await database
      .select({ version: table.version, record: getRecordColumns(tableName) })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.version, lastVersion), isNull(table.deletedAt)))
      .orderBy(table.version)
      .limit(PAGE_SIZE);
    let chunk = '';
    // A record that is edited during the export appears again, under its new version.
    for (const { record } of rows.filter((row) => !exportedIds.has(row.record.id))) {
      exportedIds.add(record.id);
      chunk += separator + JSON.stringify(record);
      separator = ',\n';
    }
    yield chunk;
    lastVersion = rows[PAGE_SIZE - 1]?.version;
  }
  yield '\n]\n';
}

function formatAccount(dependencies: Dependencies, user: User): string {
  const { id, email, displayName, timeZone, tier, tierExpiresAt } = describeAccount(
    dependencies,
    user,
  );
  const { createdAt } = user;
  return JSON.stringify(
    { id, email, displayName, timeZone, tier, tierExpiresAt, createdAt },
    null,
    2,
  );
}

async function formatMaterialText(database: Database, materialId: string): Promise<string> {
  const passages = await listPassages(database, materialId);
  return passages.flatMap((passage) => passage.blocks.map(getBlockText)).join('\n\n');
}

/** Each uploaded file, and each ready material's extracted text or transcript. */
async function listMaterialEntries(
  { database, fileStore }: Dependencies,
  userId: string,
  allocatePath: AllocatePath,
): Promise<ArchiveEntry[]> {
  const rows = await database
    .select({ part: materialParts, material: materials, className: classes.name })
    .from(materialParts)
    .innerJoin(materials, eq(materials.id, materialParts.materialId))
    .innerJoin(classes, eq(classes.id, materials.classId))
    .where(eq(materialParts.userId, userId))
    .orderBy(materials.createdAt, materials.id, materialParts.partIndex);

  const entries: ArchiveEntry[] = [];
  for (const { part, material, className } of rows) {
    const name = material.fileName.replace(FILE_EXTENSION, '');
    const partNames = material.partCount > 1 ? [name, String(part.partIndex + 1)] : [name];
    entries.push({
      path: allocatePath(['files', className, ...partNames], part.format),
      isCompressed: true,
      readContent: () => fileStore.openFile(part.storageKey),
    });
    if (part.partIndex === 0 && material.status === 'ready') {
      entries.push({
        path: allocatePath(['text', className, name], 'txt'),
        readContent: () => formatMaterialText(database, material.id),
      });
    }
  }
  return entries;
}

async function listFlashcardEntries(
  database: Database,
  userId: string,
  allocatePath: AllocatePath,
): Promise<ArchiveEntry[]> {
  const isCardOfSet = and(eq(cards.studySetId, studySets.id), isNull(cards.deletedAt));
  const flashcardSets = await database
    .select({ id: studySets.id, title: studySets.title, className: classes.name })
    .from(studySets)
    .innerJoin(classes, eq(classes.id, studySets.classId))
    .where(
      and(eq(studySets.userId, userId), exists(database.select().from(cards).where(isCardOfSet))),
    )
    .orderBy(studySets.createdAt, studySets.id);

  return flashcardSets.flatMap(({ id, title, className }) => {
    const cardQuery = database
      .select({ front: cards.front, back: cards.back })
      .from(cards)
      .where(and(eq(cards.studySetId, id), isNull(cards.deletedAt)))
      .orderBy(cards.sortIndex);
    return [
      {
        path: allocatePath(['flashcards', 'anki', className, title], 'txt'),
        readContent: async () => formatAnkiDeck([className, title], await cardQuery.execute()),
      },
      {
        path: allocatePath(['flashcards', 'quizlet', className, title], 'txt'),
        readContent: async () => formatQuizletSet(await cardQuery.execute()),
      },
    ];
  });
}

export async function listExportEntries(
  dependencies: Dependencies,
  user: User,
): Promise<ArchiveEntry[]> {
  const { database } = dependencies;
  const allocatePath = createPathAllocator();
  return [
    { path: 'records/account.json', readContent: () => formatAccount(dependencies, user) },
    ...TABLE_NAMES.map((tableName) => ({
      path: `records/${tableName}.json`,
      readContent: () => streamRecords(database, user.id, tableName),
    })),
    { path: 'calendar.ics', readContent: () => formatCalendar(database, user.id) },
    ...(await listFlashcardEntries(database, user.id, allocatePath)),
    ...(await listMaterialEntries(dependencies, user.id, allocatePath)),
  ];
}
