import { startDevice } from '../../../test/device';
import { buildSemester, TEST_TIME } from '../../../test/records';
import { buildQuestion, buildStudySet } from '../../../test/studyRecords';
import { attempts, studySessions } from '../../db/schema/study';
import { overrideExamAnswer, saveExamProgress, startExam, submitExam } from './examWrites';
import { loadExam } from './quiz.endpoints';

const semester = buildSemester();
const studySet = buildStudySet(semester.classes[0].id, { type: 'practice_exam' });
const choiceQuestion = buildQuestion(studySet);
const shortQuestion = buildQuestion(studySet, { kind: 'short', choices: null, sortIndex: 1 });

async function startWithResponses(responses, startedAt = TEST_TIME) {
  const { session, services } = await startDevice({
    records: { ...semester, studySets: [studySet], questions: [choiceQuestion, shortQuestion] },
  });
  const run = { id: crypto.randomUUID(), studySetId: studySet.id, startedAt };
  const exam = await session.database.write(async (executor) => {
    await startExam(executor, run, 2);
    await saveExamProgress(executor, { ...run, responses, questionIndex: 1 });
    return loadExam(executor, { runId: run.id });
  });
  return {
    session,
    exam,
    submitRun: () => session.writeRecords((writer) => submitExam(writer, services, exam)),
    readRows: (table) => session.database.read((executor) => executor.select().from(table)),
  };
}

test('a stored exam has its responses, position and end time', async () => {
  const responses = { [shortQuestion.id]: 'cyto' };

  const { exam } = await startWithResponses(responses);

  expect(exam.run).toMatchObject({
    responses,
    questionIndex: 1,
    endsAt: '2027-02-09T15:05:00.000Z',
  });
});

test('two submissions record the attempts once', async () => {
  const { submitRun, readRows } = await startWithResponses({
    [choiceQuestion.id]: 'Nucleus',
    [shortQuestion.id]: 'cytoplasm',
  });

  await Promise.all([submitRun(), submitRun()]);

  expect(await readRows(attempts)).toMatchObject([{ correct: false }, { correct: true }]);
});

test('an unanswered question lowers the score without an attempt', async () => {
  const { submitRun, readRows } = await startWithResponses({
    [choiceQuestion.id]: 'Cytoplasm',
    [shortQuestion.id]: ' ',
  });

  await submitRun();

  expect(await readRows(studySessions)).toMatchObject([{ scorePct: 50 }]);
  expect(await readRows(attempts)).toHaveLength(1);
});

test('an exam that expired while the app was closed ends at its end time', async () => {
  const { submitRun } = await startWithResponses({}, '2027-02-08T15:00:00.000Z');

  expect((await submitRun()).submittedAt).toBe('2027-02-08T15:05:00.000Z');
});

describe('"I was right"', () => {
  async function overrideShortAnswer() {
    const { session, exam, submitRun, readRows } = await startWithResponses({
      [shortQuestion.id]: 'cytosol',
    });
    const [, answer] = (await submitRun()).answers;
    await session.writeRecords((writer) =>
      overrideExamAnswer(writer, session.services, exam, { question: shortQuestion, answer }),
    );
    return { answer, readRows };
  }

  test('replaces the attempt instead of editing it', async () => {
    const { answer, readRows } = await overrideShortAnswer();

    expect(await readRows(attempts)).toMatchObject([
      {
        id: expect.not.stringMatching(answer.attemptId),
        correct: true,
        answeredAt: answer.answeredAt,
      },
    ]);
  });

  test('raises the score', async () => {
    const { readRows } = await overrideShortAnswer();

    expect(await readRows(studySessions)).toMatchObject([{ scorePct: 50 }]);
  });
});
