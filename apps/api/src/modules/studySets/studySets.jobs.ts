import type { QueryExecutor } from '../../db/connection';
import type { StudySetRow } from '../../db/schema/study';
import type { Dependencies } from '../../dependencies';
import { isEmptyStudySet } from '../../engines/validation/validateStudySet';
import type { JobHandlers, JobPayloads } from '../../jobs/jobTypes';
import { writeToAccount, type AccountWriter } from '../sync/accountWriter';
import { loadStudySetRequest } from './engineRequest.service';
import { saveFailure, saveResult } from './results.service';
import { findStudySet } from './studySets.service';

const CONCURRENCY = 4;
const MAX_ATTEMPTS = 3;

async function findPendingStudySet(
  executor: QueryExecutor,
  id: string,
): Promise<StudySetRow | undefined> {
  const studySet = await findStudySet(executor, id);
  return studySet?.status === 'generating' && studySet.deletedAt === null ? studySet : undefined;
}

/** Skips `write` if the set, its class or its account is deleted, or another attempt finished. */
async function writeIfPending(
  dependencies: Dependencies,
  { userId, studySetId }: JobPayloads['generate'],
  write: (writer: AccountWriter, studySet: StudySetRow) => Promise<void>,
): Promise<void> {
  // writeToAccount throws for a deleted account, so the set is also checked before the lock.
  if (!(await findPendingStudySet(dependencies.database, studySetId))) return;
  await writeToAccount(dependencies, userId, async (writer) => {
    const studySet = await findPendingStudySet(writer.transaction, studySetId);
    if (studySet) await write(writer, studySet);
  });
}

async function runGeneration(
  dependencies: Dependencies,
  payload: JobPayloads['generate'],
): Promise<void> {
  const { database, studyEngine } = dependencies;
  const pendingStudySet = await findPendingStudySet(database, payload.studySetId);
  if (!pendingStudySet) return;

  const request = await loadStudySetRequest(database, pendingStudySet);
  const result = await studyEngine.generateStudySet(request);
  await writeIfPending(dependencies, payload, (writer, studySet) =>
    isEmptyStudySet(result)
      ? saveFailure(writer, studySet, 'insufficient_material')
      : saveResult(writer, studySet, result),
  );
}

export function createStudySetJobs(dependencies: Dependencies): JobHandlers {
  return {
    generate: {
      concurrency: CONCURRENCY,
      maxAttempts: MAX_ATTEMPTS,
      run: (payload) => runGeneration(dependencies, payload),
      recordFailure: (payload) =>
        writeIfPending(dependencies, payload, (writer, studySet) =>
          saveFailure(writer, studySet, 'generation_failed'),
        ),
    },
  };
}
