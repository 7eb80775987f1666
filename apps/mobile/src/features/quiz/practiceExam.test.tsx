import { act, screen } from '@testing-library/react-native';
import { fillField, pressButtons, pressControl } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildQuestion, buildStudySet } from '../../../test/studyRecords';

const semester = buildSemester();
const studySet = buildStudySet(semester.classes[0].id, { type: 'practice_exam' });
const records = {
  ...semester,
  studySets: [studySet],
  questions: [
    buildQuestion(studySet),
    buildQuestion(studySet, { kind: 'short', choices: null, sortIndex: 1 }),
  ],
};

/** Starts the 5-minute exam offline, and chooses the correct answer to its first question. */
async function startExam() {
  const device = await renderApp(`/study-set/${studySet.id}`, { records });
  await act(async () => device.services.connectivity.state.update({ isOnline: false }));
  await pressButtons('Start exam');
  await pressControl('radio', 'B. Cytoplasm');
  return device;
}

/** Moves the clock without running a timer, as happens to a suspended app. */
async function skipMinutes({ services }, minutes: number) {
  const { state } = services.system;
  state.update({ clockOffsetMs: state.get().clockOffsetMs + minutes * 60_000 });
  await advanceTime(2000);
}

test('gives no feedback before the end', async () => {
  await startExam();

  expect(screen.queryByText('Glycolysis happens in the cytoplasm.')).toBeNull();
});

test('keeps a choice when the student returns to its question', async () => {
  await startExam();

  await pressButtons('Next', 'All questions', '1, answered');

  expect(screen.getByRole('radio', { name: 'B. Cytoplasm' })).toBeChecked();
});

test('resumes at a half-typed response', async () => {
  await startExam();
  await pressButtons('Next');
  await fillField('Your answer', 'cyto');

  await pressButtons('Close', 'Resume exam');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('cyto');
});

test('counts the time during which the app was suspended', async () => {
  const device = await startExam();

  await skipMinutes(device, 3);

  expect(screen.getByRole('timer', { name: /^1:5\d left$/ })).toBeVisible();
});

test('grades the responses when the time runs out', async () => {
  const device = await startExam();

  await skipMinutes(device, 5);
  await advanceTime();

  expect(screen.getByText('1 of 2 correct')).toBeVisible();
});
