import { fillField, pressButtons } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

test('renames the term', async () => {
  const { server } = await renderApp('/settings/term');
  await fillField('Term name', 'Lent');

  await pressButtons('Save');

  expect(server.listRecords('terms')).toMatchObject([{ name: 'Lent' }]);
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
