import { startDevice } from '../../../test/device';
import { buildSemester, TEST_TIME } from '../../../test/records';
import { buildStudySet } from '../../../test/studyRecords';
import { defineDeviceValue } from '../../db/deviceValue';
import { deviceValues } from '../../db/schema/deviceValues';
import { examRuns } from '../../db/schema/examRuns';
import { pruneQuizProgress } from './pruneQuizProgress';
import { defineSavedAnswers } from './savedAnswers';

/** Stores a quiz's answers and an exam run for two sets, and deletes the second on the server. */
async function startDeviceWithDeletedSet() {
  const semester = buildSemester();
  const studySets = [0, 1].map(() => buildStudySet(semester.classes[0].id));
  const { session, server } = await startDevice({ records: { ...semester, studySets } });
  await session.database.write(async (executor) => {
    for (const { id } of studySets) {
      await defineSavedAnswers(id).write(executor, []);
      await executor.insert(examRuns).values({
        id,
        studySetId: id,
        startedAt: TEST_TIME,
        endsAt: TEST_TIME,
        questionIndex: 0,
        responses: {},
      });
    }
  });
  await server.pushChanges({ studySets: [{ ...studySets[1], deletedAt: TEST_TIME }] });
  await session.syncNow();
  return { session, remainingId: studySets[0].id };
}

test('keeps the saved answers only of the remaining set', async () => {
  const { session, remainingId } = await startDeviceWithDeletedSet();

  await pruneQuizProgress(session);

  const rows = await session.database.read((executor) => executor.select().from(deviceValues));
  expect(rows).toMatchObject([{ key: `quizAnswers/${remainingId}` }]);
});

test('keeps the exam run only of the remaining set', async () => {
  const { session, remainingId } = await startDeviceWithDeletedSet();

  await pruneQuizProgress(session);

  const rows = await session.database.read((executor) => executor.select().from(examRuns));
  expect(rows).toMatchObject([{ studySetId: remainingId }]);
});

test('keeps the other device values', async () => {
  const { session } = await startDeviceWithDeletedSet();
  const otherValue = defineDeviceValue('otherValue', 0);
  await session.database.write((executor) => otherValue.write(executor, 1));

  await pruneQuizProgress(session);

  expect(await session.database.read(otherValue.read)).toBe(1);
});
