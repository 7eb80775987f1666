import { and, like, notInArray, sql } from 'drizzle-orm';
import { deviceValues } from '../../db/schema/deviceValues';
import { examRuns } from '../../db/schema/examRuns';
import { studySets } from '../../db/schema/study';
import type { Session } from '../../store/session';
import { SAVED_ANSWERS_PREFIX } from './savedAnswers';

/** Removes the saved answers and exam runs of study sets that were deleted, on any device. */
export async function pruneQuizProgress({ database }: Session): Promise<void> {
  await database.write(async (executor) => {
    const setIds = executor.select({ id: studySets.id }).from(studySets);
    const answersSetId = sql`substr(${deviceValues.key}, ${SAVED_ANSWERS_PREFIX.length + 1})`;
    const orphanGroups = [
      {
        table: deviceValues,
        condition: and(
          like(deviceValues.key, `${SAVED_ANSWERS_PREFIX}%`),
          notInArray(answersSetId, setIds),
        ),
      },
      { table: examRuns, condition: notInArray(examRuns.studySetId, setIds) },
    ];
    for (const { table, condition } of orphanGroups) {
      // A delete that matches no row would still reload every query of its table.
      if ((await executor.$count(table, condition)) > 0)
        await executor.delete(table).where(condition);
    }
  });
}
