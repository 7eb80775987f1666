import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/connection';
import { insertInBulk } from '../../db/insertInBulk';
import { prepareQuery } from '../../db/prepareQuery';
import type { MaterialRow } from '../../db/schema/materials';
import { classTerms, passages } from '../../db/schema/passages';
import type { Block } from '../../documents/blocks';
import { splitIntoPassages } from '../../documents/passages';
import { flatMapYielding } from '../../engines/collections';
import { listPassageTerms } from '../../engines/retrieval/passageTerms';
import type { Passage } from '../../engines/studyEngine';

export interface IndexedPassage extends Passage {
  /** Separated by spaces. */
  searchTerms: string;
}

export const PASSAGE_COLUMNS = {
  id: passages.id,
  materialId: passages.materialId,
  heading: passages.heading,
  location: passages.location,
  text: passages.text,
  blocks: passages.blocks,
};

export function listPassages(executor: QueryExecutor, materialId: string): Promise<Passage[]> {
  return prepareQuery(executor, 'list passages', () =>
    executor
      .select(PASSAGE_COLUMNS)
      .from(passages)
      .where(eq(passages.materialId, sql.placeholder('materialId')))
      .orderBy(passages.passageIndex),
  ).execute({ materialId });
}

/** Adds the terms of the materials' passages to their classes' vocabularies, or subtracts them. */
async function updateVocabulary(
  transaction: Transaction,
  materialIds: string[],
  sign: 1 | -1,
): Promise<void> {
  // The order by gives concurrent transactions one lock order.
  await transaction.execute(sql`
    insert into ${classTerms} (class_id, term, passage_count)
    select class_id, term, ${sign} * count(*)
    from ${passages}, unnest(tsvector_to_array(search_vector)) as term
    where ${inArray(passages.materialId, materialIds)}
    group by class_id, term
    order by class_id, term collate "C"
    on conflict (class_id, term)
    do update set passage_count = ${classTerms.passageCount} + excluded.passage_count
  `);
}

export async function deletePassages(
  transaction: Transaction,
  materialIds: string[],
): Promise<void> {
  await updateVocabulary(transaction, materialIds, -1);
  const deletedRows = await transaction
    .delete(passages)
    .where(inArray(passages.materialId, materialIds))
    .returning({ classId: passages.classId });
  const classIds = [...new Set(deletedRows.map((row) => row.classId))];
  await transaction
    .delete(classTerms)
    .where(and(inArray(classTerms.classId, classIds), eq(classTerms.passageCount, 0)));
}

export function splitMaterial(materialId: string, blocks: Block[]): Passage[] {
  return splitIntoPassages(blocks).map((content) => ({ ...content, id: randomUUID(), materialId }));
}

export function indexPassages(newPassages: Passage[]): Promise<IndexedPassage[]> {
  return flatMapYielding(newPassages, (passage) => [
    { ...passage, searchTerms: listPassageTerms(passage).join(' ') },
  ]);
}

export function createPassages(materialId: string, blocks: Block[]): Promise<IndexedPassage[]> {
  return indexPassages(splitMaterial(materialId, blocks));
}

export async function replacePassages(
  transaction: Transaction,
  { id: materialId, userId, classId }: Pick<MaterialRow, 'id' | 'userId' | 'classId'>,
  newPassages: IndexedPassage[],
): Promise<void> {
  const rows = newPassages.map(({ searchTerms, ...passage }, passageIndex) => ({
    ...passage,
    passageIndex,
    userId,
    classId,
    searchVector: `${classId} ${searchTerms}`,
  }));
  if ((await listPassages(transaction, materialId)).length > 0) {
    await deletePassages(transaction, [materialId]);
  }
  await insertInBulk(transaction, passages, rows);
  await updateVocabulary(transaction, [materialId], 1);
}
