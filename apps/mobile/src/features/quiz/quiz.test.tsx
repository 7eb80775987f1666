import { act, screen } from '@testing-library/react-native';
import { fillField, pressButtons, pressControl } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildQuestion, buildStudySet, buildTopic } from '../../../test/studyRecords';
import { defineSavedAnswers } from './savedAnswers';

const semester = buildSemester();
const topic = buildTopic(semester.classes[0].id);
const studySet = buildStudySet(topic.classId, { type: 'questions' });
const records = {
  ...semester,
  topics: [topic],
  studySets: [studySet],
  questions: [
    buildQuestion(studySet, { topicId: topic.id }),
    buildQuestion(studySet, {
      topicId: topic.id,
      kind: 'short',
      choices: null,
      prompt: 'Name the product.',
      answer: 'Pyruvate',
      sortIndex: 1,
    }),
  ],
};

/** Starts the quiz offline. */
async function answerFirstQuestion(choice = /Cytoplasm/) {
  const device = await renderApp(`/study-set/${studySet.id}`, { records });
  await act(async () => device.services.connectivity.state.update({ isOnline: false }));
  await pressButtons('Start quiz');
  await pressControl('radio', choice);
  return device;
}

async function missSecondQuestion() {
  await answerFirstQuestion();
  await pressButtons('Next question');
  await fillField('Your answer', 'pyruvic acid');
  await pressButtons('Check');
}

test('explains a wrong choice at once', async () => {
  await answerFirstQuestion(/Nucleus/);

  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText('Glycolysis happens in the cytoplasm.')).toBeVisible();
});

test('ends with the score of each topic', async () => {
  await missSecondQuestion();

  await pressButtons('See results');

  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('counts "I was right" toward the best score', async () => {
  await missSecondQuestion();

  await pressButtons('I was right', 'See results', 'Done');

  expect(screen.getByText('2 questions · Best 100%')).toBeVisible();
});

test('reviews the missed answers first', async () => {
  await missSecondQuestion();

  await pressButtons('See results', 'Review answers');

  expect(screen.getByText('pyruvic acid')).toBeOnTheScreen();
  expect(screen.queryByText('Cytoplasm')).toBeNull();
});

test('retries only the missed questions', async () => {
  await missSecondQuestion();

  await pressButtons('See results', 'Retry missed questions');

  expect(screen.getByText('1 / 1')).toBeVisible();
  expect(screen.getByText('Name the product.')).toBeVisible();
});

test('a finished quiz starts again from its first question', async () => {
  await missSecondQuestion();

  await pressButtons('See results', 'Close', 'Start quiz');

  expect(screen.getByText('1 / 2')).toBeVisible();
});

describe('a quiz that was left halfway', () => {
  test('resumes with its earlier answers', async () => {
    await answerFirstQuestion();

    await pressButtons('Close', 'Resume', 'I don’t know', 'See results');

    expect(screen.getByText('1 of 2 correct')).toBeVisible();
  });

  test('syncs each answer once', async () => {
    const { server, services } = await answerFirstQuestion();
    await pressButtons('Close', 'Resume', 'I don’t know', 'See results');

    await act(async () => services.connectivity.state.update({ isOnline: true }));
    await advanceTime();

    expect(server.listRecords('attempts')).toHaveLength(2);
  });

  test('loses its saved answers when it is deleted', async () => {
    const { session } = await answerFirstQuestion();

    await pressButtons('Close', /^Delete/, /^Delete/);

    expect(await session.database.read(defineSavedAnswers(studySet.id).read)).toEqual([]);
  });

  test('can start over', async () => {
    await answerFirstQuestion();

    await pressButtons('Close', 'Start over');

    expect(screen.getByText('1 / 2')).toBeVisible();
  });
});
