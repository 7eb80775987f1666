import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { createErrorResponse } from '../../../test/device';
import { buildRecord, buildSemester, TEST_TIME } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  buildAttempts,
  buildCard,
  buildQuestion,
  buildStudySet,
  buildTopic,
} from '../../../test/studyRecords';

const semester = buildSemester();
const classId = semester.classes[0].id;
const topic = buildTopic(classId);
const material = buildRecord({
  classId,
  kind: 'notes',
  fileName: 'Notes.txt',
  mimeType: 'text/plain',
  sizeBytes: 900,
  partCount: 1,
  status: 'ready',
  createdAt: TEST_TIME,
});
const sourceMaterialIds = [material.id];
const cardSet = buildStudySet(classId);
const quizSet = buildStudySet(classId, {
  type: 'questions',
  title: 'Respiration',
  sourceMaterialIds,
});
const examSet = buildStudySet(classId, { type: 'practice_exam', title: 'Midterm' });
const summarySet = buildStudySet(classId, {
  type: 'summary',
  title: 'Week 3',
  sourceMaterialIds,
  content: [],
});
const shortFields = {
  kind: 'short',
  choices: null,
  prompt: 'Name the product.',
  answer: 'Pyruvate',
  sortIndex: 1,
};
const records = {
  ...semester,
  materials: [material],
  topics: [topic],
  attempts: buildAttempts(topic, [false, false, false]),
  studySets: [cardSet, quizSet, examSet, summarySet],
  cards: ['First front', 'Second front'].map((front, sortIndex) =>
    buildCard(cardSet, { front, sortIndex }),
  ),
  questions: [
    buildQuestion(quizSet, { topicId: topic.id }),
    buildQuestion(quizSet, { ...shortFields, topicId: topic.id }),
    buildQuestion(examSet),
    buildQuestion(examSet, shortFields),
  ],
};

async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

describe('the flashcard player', () => {
  test('Undo shows the graded card again', async () => {
    await renderApp('/flashcards', { records });

    await pressButtons('Show answer', /^Good/, 'Undo last grade');

    expect(screen.getByText('First front')).toBeVisible();
  });

  test('a failed write is reported, and brings the card back', async () => {
    const { session } = await renderApp('/flashcards', { records });
    await pressButtons('Show answer');
    await session.database.read((executor) => executor.run(sql`pragma query_only = on`));

    await pressButtons(/^Good/);

    expect(screen.getByText(/^That didn’t save/)).toBeVisible();
    expect(screen.getByText('First front')).toBeVisible();
  });

  test('a deleted card leaves the round', async () => {
    await renderApp('/flashcards', { records });

    await pressButtons('Edit card', 'Delete');

    expect(screen.getByText('1 / 1')).toBeVisible();
  });

  test('Undo restores a deleted card', async () => {
    await renderApp('/flashcards', { records });

    await pressButtons('Edit card', 'Delete', 'Undo');

    expect(screen.getByText('First front')).toBeVisible();
  });

  test('an added card joins the round', async () => {
    await renderApp('/flashcards', { records });
    await pressButtons('Add card');
    await fireEvent.changeText(screen.getByLabelText('Front'), 'Third front');
    await fireEvent.changeText(screen.getByLabelText('Back'), 'Third back');

    await pressButtons('Save');

    expect(screen.getByText('1 / 3')).toBeVisible();
  });
});

describe('a quiz', () => {
  async function missSecondQuestion() {
    await renderApp(`/study-set/${quizSet.id}`, { records });
    await pressButtons('Start quiz');
    await pressControl('B. Cytoplasm', 'radio');
    await pressButtons('Next question');
    await fireEvent.changeText(screen.getByLabelText('Your answer'), 'pyruvic acid');
    await pressButtons('Check');
  }

  test('ends with the score of each topic', async () => {
    await missSecondQuestion();

    await pressButtons('See results');

    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  test('counts "I was right" toward its best score', async () => {
    await missSecondQuestion();

    await pressButtons('I was right', 'See results', 'Done');

    expect(screen.getByText('2 questions · Best 100%')).toBeVisible();
  });

  test('retries only the missed questions', async () => {
    await missSecondQuestion();

    await pressButtons('See results', 'Retry missed questions');

    expect(screen.getByText('1 / 1')).toBeVisible();
    expect(screen.getByText('Name the product.')).toBeVisible();
  });
});

test('an exam keeps a choice when the student returns to its question', async () => {
  await renderApp(`/study-set/${examSet.id}`, { records });
  await pressButtons('Start exam');
  await pressControl('C. Nucleus', 'radio');

  await pressButtons('Next', 'All questions', '1, answered');

  expect(screen.getByRole('radio', { name: 'C. Nucleus' })).toBeChecked();
});

test('"Quiz me on this" opens the questions that have the same sources', async () => {
  await renderApp(`/study-set/${summarySet.id}`, { records });

  await pressButtons('Quiz me on this');

  expect(screen.getByText('1 / 2')).toBeVisible();
});

test('a topic without cards opens its questions', async () => {
  await renderApp('/progress', { records });

  await pressButtons('Glycolysis, 17% · Needs attention');

  expect(screen.getByText('1 / 2')).toBeVisible();
});

test('renames a set', async () => {
  await renderApp(`/study-set/${cardSet.id}`, { records });
  await pressButtons('Rename study set');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Transport');

  await pressButtons('Save');

  expect(screen.getByText('Transport')).toBeVisible();
});

test('deletes a set after confirmation', async () => {
  const { server } = await renderApp(`/study-set/${cardSet.id}`, { records });

  await pressButtons('Delete study set', 'Delete study set');

  const { changes } = await server.pullChanges(0);
  expect(changes.studySets.filter(({ deletedAt }) => deletedAt)).toMatchObject([
    { id: cardSet.id },
  ]);
});

describe('the study hub', () => {
  const hubUrl = `/class/${classId}?tab=study`;

  test('opens the upgrade sheet from a locked type', async () => {
    const { session } = await renderApp(hubUrl, { records });

    await pressButtons('Practice exam, Premium');

    expect(session.store.getState().upgrade.reason).toBe('studyTools');
  });

  test('repeats a failed request with the same id', async () => {
    const createStudySet = jest.fn(() => createErrorResponse(500, 'internal_error'));
    await renderApp(hubUrl, { records, routes: { 'POST /study-sets': createStudySet } });

    await pressButtons('Flashcards', 'Generate', 'Generate');

    const [[firstRequest], [secondRequest]] = createStudySet.mock.calls;
    expect(secondRequest.body).toEqual({
      id: firstRequest.body.id,
      classId,
      type: 'flashcards',
      sourceMaterialIds,
    });
  });
});
