import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildCard, buildStudySet } from '../../../test/studyRecords';
import { updateSyncState } from '../../sync/syncState';

const semester = buildSemester();
const [classRecord] = semester.classes;
const studySet = buildStudySet(classRecord.id);
const cardRecords = {
  ...semester,
  studySets: [studySet],
  cards: [buildCard(studySet), buildCard(studySet)],
};

test("lists today's class meetings that have not ended", async () => {
  const meetings = [
    { weekday: 2, start: '08:00', end: '08:50' },
    { weekday: 2, start: '14:00', end: '14:50' },
  ];

  await renderApp('/', { records: { ...semester, classes: [{ ...classRecord, meetings }] } });

  expect(screen.getByText(/:00 – /)).toHaveTextContent(/2:00 – 2:50/);
});

test('Catch up opens the list of all overdue items', async () => {
  const items = [1, 2, 3, 4].map((day) =>
    buildItem({
      classId: classRecord.id,
      title: `Day ${day}`,
      dueAt: `2027-02-0${day}T12:00:00.000Z`,
    }),
  );
  await renderApp('/', { records: { ...semester, items } });

  await pressButtons('Catch up on 4');

  expect(screen.getByText('Day 1')).toBeOnTheScreen();
});

test('says so while the first pull is incomplete', async () => {
  const { session } = await renderApp('/');

  await act(() =>
    session.database.write((executor) => updateSyncState(executor, { hasCompletedPull: false })),
  );
  await advanceTime();

  expect(screen.getByText('Still syncing')).toBeVisible();
});

test('does not count the due cards behind the player', async () => {
  const { session } = await renderApp('/', { records: cardRecords });

  await pressButtons(/^2 cards to review/, 'Show answer', /^Good/);

  const { queries } = session.store.getState().localApi;
  expect(Object.values(queries).map(({ endpointName }) => endpointName)).not.toContain(
    'listDueCounts',
  );
});

test('shows the new count of due cards after the player closes', async () => {
  await renderApp('/', { records: cardRecords });

  await pressButtons(/^2 cards to review/, 'Show answer', /^Good/, 'Close');

  expect(screen.getByText('1 card to review')).toBeVisible();
});
