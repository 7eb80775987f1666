import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/device';
import { fillField } from '../../../test/interactions';
import { buildMaterial } from '../../../test/materials';
import { buildItem, buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildStudySet } from '../../../test/studyRecords';

const semester = buildSemester(2);
const [classId, otherClassId] = semester.classes.map(({ id }) => id);
const records = {
  ...semester,
  items: [
    buildItem({ classId, title: 'Midterm 1' }),
    buildItem({ classId, title: "Émile's poster" }),
    buildItem({ classId: otherClassId, title: 'Midterm essay' }),
  ],
  materials: [buildMaterial({ classId, fileName: 'midterm-review.pdf' })],
  studySets: [buildStudySet(classId, { title: 'Before the midterm' })],
};

async function searchClass(
  text,
  { isOnline = true, createResponse = () => ({ results: [] }) } = {},
) {
  const { services } = await renderApp(`/class/${classId}/search`, {
    records,
    routes: { 'GET /search': createResponse },
  });
  await act(async () => services.connectivity.state.update({ isOnline }));
  await fillField('Search Cell Biology', text);
  await advanceTime();
  await advanceTime();
}

test.each(['Midterm 1', 'midterm-review.pdf', 'Before the midterm'])(
  'finds "%s" by its name offline',
  async (title) => {
    await searchClass('MIDTERM', { isOnline: false });

    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

test('ignores the case of an accented letter, and the style of an apostrophe', async () => {
  await searchClass('émile’s');

  expect(screen.getByText("Émile's poster")).toBeOnTheScreen();
});

test.each([
  ["another class's item", 'essay'],
  ['an SQL wildcard', '%%'],
])('finds nothing for %s', async (_description, text) => {
  await searchClass(text);

  expect(screen.getByText('No match')).toBeOnTheScreen();
});

test('offers Retry when the server fails', async () => {
  await searchClass('osmosis', {
    createResponse: () => createErrorResponse(500, 'internal_error'),
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
