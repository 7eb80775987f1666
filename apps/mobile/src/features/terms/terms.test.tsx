import { fillField, pressButtons } from '../../../test/interactions';
import { buildSemester, buildTerm } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

test('renames the term', async () => {
  const { server } = await renderApp('/settings');
  await pressButtons(/^Spring 2027/);
  await fillField('Term name', 'Lent');

  await pressButtons('Save');

  expect(server.listRecords('terms')).toMatchObject([{ name: 'Lent' }]);
});

test('renames an earlier term', async () => {
  const { terms, classes } = buildSemester();
  const earlierTerm = buildTerm({
    name: 'Fall 2026',
    startDate: '2026-08-24',
    endDate: '2026-12-18',
  });
  const { server } = await renderApp('/settings', {
    records: { terms: [...terms, earlierTerm], classes },
  });
  await pressButtons('Earlier terms', /^Fall 2026/);
  await fillField('Term name', 'Michaelmas');

  await pressButtons('Save');

  expect(server.listRecords('terms')).toMatchObject([
    { name: 'Spring 2027' },
    { name: 'Michaelmas' },
  ]);
});

test('a new term can keep the current classes active', async () => {
  const { server } = await renderApp('/settings/new-term');
  await pressButtons('Start term');

  await pressButtons('Keep them active');

  expect(server.listRecords('terms')).toMatchObject([
    { name: 'Spring 2027' },
    { name: 'Summer 2027' },
  ]);
  expect(server.listRecords('classes')).toMatchObject([{ isActive: true }]);
});
