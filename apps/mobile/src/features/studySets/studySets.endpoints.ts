import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord, StudySet } from '../../db/records';
import { examRuns } from '../../db/schema/examRuns';
import { classes } from '../../db/schema/planner';
import { cards, questions, studySessions, studySets } from '../../db/schema/study';
import { IS_NEW_CARD, isDueForReview, type LocalDay } from '../flashcards/flashcards.endpoints';

export interface StudySetSummary extends Omit<StudySet, 'content'> {
  cardCount: number;
  /** Excludes the new cards. */
  dueCount: number;
  newCount: number;
  questionCount: number;
  bestScorePct: number | null;
  examRunId: string | null;
  /** Set while this device has a run that is not submitted. */
  examEndsAt: string | null;
}

export interface StudySetOverview extends StudySetSummary, Pick<StudySet, 'content'> {
  classRecord: ClassRecord;
}

const SUMMARY_TABLES = [studySets, cards, questions, studySessions, examRuns];

function listSummaries(
  executor: QueryExecutor,
  condition: SQL,
  day: LocalDay,
): Promise<StudySetSummary[]> {
  const { content, ...studySetColumns } = getTableColumns(studySets);
  const countSetCards = (cardCondition?: SQL): SQL<number> =>
    executor.$count(cards, and(eq(cards.studySetId, studySets.id), cardCondition));
  return executor
    .select({
      ...studySetColumns,
      cardCount: countSetCards(),
      dueCount: countSetCards(isDueForReview(day)),
      newCount: countSetCards(IS_NEW_CARD),
      questionCount: executor.$count(questions, eq(questions.studySetId, studySets.id)),
      bestScorePct: sql<number | null>`(
        select max(${studySessions.scorePct}) from ${studySessions}
        where ${studySessions.studySetId} = ${studySets.id}
      )`,
      examRunId: examRuns.id,
      examEndsAt: sql<string | null>`iif(${examRuns.result} is null, ${examRuns.endsAt}, null)`,
    })
    .from(studySets)
    .leftJoin(examRuns, eq(examRuns.studySetId, studySets.id))
    .where(condition)
    .orderBy(desc(studySets.createdAt));
}

function listStudySetSummaries(
  executor: QueryExecutor,
  { classId, ...day }: LocalDay & { classId: string },
): Promise<StudySetSummary[]> {
  return listSummaries(executor, eq(studySets.classId, classId), day);
}

async function findStudySetOverview(
  executor: QueryExecutor,
  { studySetId, ...day }: LocalDay & { studySetId: string },
): Promise<StudySetOverview | null> {
  const [summary] = await listSummaries(executor, eq(studySets.id, studySetId), day);
  const [details] = await executor
    .select({ content: studySets.content, classRecord: classes })
    .from(studySets)
    .innerJoin(classes, eq(classes.id, studySets.classId))
    .where(eq(studySets.id, studySetId));
  return summary && details ? { ...summary, ...details } : null;
}

export const { useListStudySetSummariesQuery, useGetStudySetOverviewQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listStudySetSummaries: build.query(defineLocalQuery(SUMMARY_TABLES, listStudySetSummaries)),
      getStudySetOverview: build.query(
        defineLocalQuery([...SUMMARY_TABLES, classes], findStudySetOverview),
      ),
    }),
  });
