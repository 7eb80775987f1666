import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../../../test/interactions';
import { buildSemester } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { buildStudySet } from '../../../../test/studyRecords';

const citation = {
  materialId: 'deleted',
  passageId: 'passage',
  location: null,
  snippet: 'Pumps use ATP.',
};
const section = {
  heading: 'Transport',
  points: [],
  keyTerms: [{ term: 'Pump', definition: 'Moves ions uphill.', citation }],
  selfChecks: [{ question: 'What powers a pump?', answer: 'ATP does.', citation }],
};

function renderGuide() {
  const semester = buildSemester();
  const guide = buildStudySet(semester.classes[0].id, { type: 'guide', content: [section] });
  return renderApp(`/study-set/${guide.id}`, { records: { ...semester, studySets: [guide] } });
}

test('a self-check shows its answer only when it is pressed', async () => {
  await renderGuide();
  expect(screen.queryByText('ATP does.')).toBeNull();

  await pressButtons('What powers a pump?');

  expect(screen.getByText('ATP does.')).toBeOnTheScreen();
});

test('a key term opens its citation', async () => {
  await renderGuide();

  await pressButtons(/^Pump/);

  expect(screen.getByText('“Pumps use ATP.”')).toBeVisible();
});
