import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildCard, buildStudySet } from '../../../test/studyRecords';

const semester = buildSemester();
const studySet = buildStudySet(semester.classes[0].id);
const records = {
  ...semester,
  studySets: [studySet],
  cards: ['First front', 'Second front'].map((front, sortIndex) =>
    buildCard(studySet, { front, sortIndex }),
  ),
};

test('the next card starts with its answer hidden', async () => {
  await renderApp('/flashcards', { records });

  await pressButtons('Show answer', /^Good/);

  expect(screen.getByText('Second front')).toBeVisible();
  expect(screen.queryByText(records.cards[1].back)).toBeNull();
});

test('the next card is hidden until the current one is graded', async () => {
  await renderApp('/flashcards', { records });

  await pressButtons('Show answer');

  expect(screen.queryByText('Second front')).toBeNull();
});

test('the only card returns with its answer hidden after Again', async () => {
  const [card] = records.cards;
  await renderApp('/flashcards', { records: { ...records, cards: [card] } });

  await pressButtons('Show answer', /^Again/);

  expect(screen.getByText(card.front)).toBeVisible();
  expect(screen.queryByText(card.back)).toBeNull();
});

test('a double press grades one card', async () => {
  await renderApp('/flashcards', { records });
  await pressButtons('Show answer');
  const goodButton = screen.getByRole('button', { name: /^Good/ });

  await fireEvent.press(goodButton);
  await fireEvent.press(goodButton);
  await advanceTime();

  expect(screen.getByText('Second front')).toBeVisible();
});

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
  await fillField('Front', 'Third front');
  await fillField('Back', 'Third back');

  await pressButtons('Save');

  expect(screen.getByText('1 / 3')).toBeVisible();
});
