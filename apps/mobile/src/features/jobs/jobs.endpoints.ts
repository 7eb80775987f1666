import { and, desc, eq, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord, StudySet } from '../../db/records';
import { classes } from '../../db/schema/planner';
import { studySets } from '../../db/schema/study';

export interface UnfinishedStudySet extends Pick<StudySet, 'id' | 'title' | 'status'> {
  classRecord: ClassRecord;
}

function listUnfinishedStudySets(executor: QueryExecutor): Promise<UnfinishedStudySet[]> {
  return executor
    .select({
      id: studySets.id,
      title: studySets.title,
      status: studySets.status,
      classRecord: classes,
    })
    .from(studySets)
    .innerJoin(classes, eq(classes.id, studySets.classId))
    .where(and(eq(classes.isActive, true), ne(studySets.status, 'ready')))
    .orderBy(desc(studySets.createdAt));
}

export const { useListUnfinishedStudySetsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listUnfinishedStudySets: build.query(
      defineLocalQuery([studySets, classes], listUnfinishedStudySets),
    ),
  }),
});
