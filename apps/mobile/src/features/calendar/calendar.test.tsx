import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

/** Today is Tuesday. The class meets on Friday, when "Essay" is due. */
function renderWeek() {
  const semester = buildSemester();
  const items = [buildItem({ classId: semester.classes[0].id })];
  return renderApp('/calendar?view=week', { records: { ...semester, items } });
}

test('the week lists a later deadline with its day', async () => {
  await renderWeek();

  expect(screen.getByText('Fri, 11:59 PM')).toBeOnTheScreen();
});

test("pressing a day's column lists its meetings", async () => {
  await renderWeek();

  await pressButtons('Friday, February 12 · 1 due');

  expect(screen.getByText('BIOL 110 · 10:00 – 10:50 AM')).toBeOnTheScreen();
});
