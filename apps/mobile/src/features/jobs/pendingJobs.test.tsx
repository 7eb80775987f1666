import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildStudySet } from '../../../test/studyRecords';

test('the list of all 100 jobs renders only its first rows', async () => {
  const semester = buildSemester();
  const studySets = Array.from({ length: 100 }, () =>
    buildStudySet(semester.classes[0].id, { status: 'failed' }),
  );
  await renderApp('/', { records: { ...semester, studySets } });
  await advanceTime();

  await pressButtons('See all 100');

  const rowCount = screen.getAllByText('Membranes').length;
  expect(rowCount).toBeGreaterThan(10);
  expect(rowCount).toBeLessThan(50);
});
