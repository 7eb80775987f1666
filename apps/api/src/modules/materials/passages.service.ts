import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/connection';
import { insertInBulk } from '../../db/insertInBulk';
import type { MaterialRow } from '../../db/schema/materials';
import { passages } from '../../db/schema/passages';
import type { Block } from '../../documents/blocks';
import { splitIntoPassages } from '../../documents/passages';
import type { Passage } from '../../engines/studyEngine';

export const PASSAGE_COLUMNS = {
  id: passages.id,
  materialId: passages.materialId,
  heading: passages.heading,
  location: passages.location,
  text: passages.text,
  blocks: passages.blocks,
};

export function listPassages(executor: QueryExecutor, materialId: string): Promise<Passage[]> {
  return executor
    .select(PASSAGE_COLUMNS)
    .from(passages)
    .where(eq(passages.materialId, materialId))
    .orderBy(passages.passageIndex);
}

export async function replacePassages(
  transaction: Transaction,
  { id: materialId, userId, classId }: Pick<MaterialRow, 'id' | 'userId' | 'classId'>,
  blocks: Block[],
): Promise<void> {
  const rows = splitIntoPassages(blocks).map((passage, passageIndex) => ({
    ...passage,
    id: randomUUID(),
    userId,
    classId,
    materialId,
    passageIndex,
  }));
  await transaction.delete(passages).where(eq(passages.materialId, materialId));
  await insertInBulk(transaction, passages, rows);
}
