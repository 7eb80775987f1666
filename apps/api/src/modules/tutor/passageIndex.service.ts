import { and, inArray, like, or, sql, sum, type SQL } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../db/connection';
import { classTerms, passages } from '../../db/schema/passages';
import type {
  CandidateQuery,
  PassageIndex,
  Vocabulary,
} from '../../engines/retrieval/passageIndex';
import type { Passage } from '../../engines/studyEngine';
import { ApiError } from '../../http/errors';
import { listClasses } from '../account/activeClasses.service';
import { PASSAGE_COLUMNS } from '../materials/passages.service';

/** Terms and class ids have no character that tsquery syntax reserves. */
function hasAnyTerm(terms: string[]): SQL {
  return sql`${passages.searchVector} @@ ${terms.join(' | ')}::tsquery`;
}

async function findTerms(
  database: Database,
  classIds: string[],
  terms: string[],
  prefixes: string[],
): Promise<Vocabulary> {
  const rows = await database
    .select({ term: classTerms.term, passageCount: sum(classTerms.passageCount).mapWith(Number) })
    .from(classTerms)
    .where(
      and(
        inArray(classTerms.classId, classIds),
        or(
          sql`${classTerms.term} = any(${sql.param([...classIds, ...terms])})`,
          ...prefixes.map((prefix) => like(classTerms.term, `${prefix}%`)),
        ),
      ),
    )
    .groupBy(classTerms.term);

  // Each passage has its class id as a term, so those rows count all passages.
  const vocabulary: Vocabulary = { totalPassageCount: 0, passageCountByTerm: new Map() };
  for (const { term, passageCount } of rows) {
    if (classIds.includes(term)) vocabulary.totalPassageCount += passageCount;
    else vocabulary.passageCountByTerm.set(term, passageCount);
  }
  return vocabulary;
}

function findCandidates(
  database: Database,
  classIds: string[],
  { selectingTerms, weightedTerms, limit }: CandidateQuery,
): Promise<Passage[]> {
  const weights = weightedTerms.map(
    ({ terms, weight }) => sql`(${hasAnyTerm(terms)})::int * ${weight}::real`,
  );
  // The class ids are matched as terms, so that the index skips other accounts' passages.
  return database
    .select(PASSAGE_COLUMNS)
    .from(passages)
    .where(and(hasAnyTerm(classIds), hasAnyTerm(selectingTerms)))
    .orderBy(sql`${sql.join(weights, sql` + `)} desc`, passages.passageIndex, passages.materialId)
    .limit(limit);
}

/** Returns `classId` if the account has that class, or the account's active classes for null. */
export async function listScopeClassIds(
  executor: QueryExecutor,
  userId: string,
  classId: string | null,
): Promise<string[]> {
  const classRows = await listClasses(executor, userId);
  if (classId === null) return classRows.filter((row) => row.isActive).map((row) => row.id);
  if (!classRows.some((row) => row.id === classId))
    throw new ApiError('not_found', `No class has id ${classId}`);
  return [classId];
}

export function createPassageIndex(database: Database, classIds: string[]): PassageIndex {
  return {
    findTerms: (terms, prefixes) => findTerms(database, classIds, terms, prefixes),
    findCandidates: (query) => findCandidates(database, classIds, query),
  };
}
