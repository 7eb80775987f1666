import { expect, test } from './support/fixtures';
import { buildPdfFile, pickFiles } from './support/materials';

/** Each page's text has its own position, so that it is not removed as a running header. */
function buildChapter(pageCount: number) {
  const pages = Array.from({ length: pageCount }, (_, index) => [
    ...Array(4 + (index % 10)).fill(''),
    `Section ${index + 1} describes how a membrane controls what enters the cell.`,
    index % 30 === 29 ? `Aquaporins speed up osmosis in tissue ${index + 1}.` : '',
  ]);
  return buildPdfFile('Membranes.pdf', ...pages);
}

test('acceptance 3: a PDF added offline waits for a connection, then becomes ready by itself', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}?tab=materials`);
  await expect(app.getText('No materials yet')).toBeVisible();
  await app.checkScreen('materials-empty');
  await app.setOnline(false);

  await app.pressButton('Add material');
  await pickFiles(app, 'Choose files', await buildChapter(2));
  await app.pressButton('Upload');
  await expect(app.getText('Waiting for connection')).toBeVisible();
  await app.setOnline(true);

  await expect(app.getText(/^Ready$/)).toBeVisible();
  expect(await account.listRecords('materials')).toMatchObject([
    { fileName: 'Membranes.pdf', kind: 'notes', status: 'ready' },
  ]);
});

test('an upload that a kill cuts off finishes after a restart, without a duplicate', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account, { files: { stalledProgress: 0.64 } });
  await app.navigateTo(`/class/${account.classId}/upload?kind=syllabus`);
  await pickFiles(
    app,
    'Choose files',
    await buildPdfFile('Syllabus.pdf', ['Quiz 1 is on March 3.']),
  );
  await app.pressButton('Find my deadlines');
  await expect(app.getText('Uploading · 64%')).toBeVisible();
  await app.checkScreen('material-uploading');

  await app.updateFakeState('files', { stalledProgress: null });
  await app.restart();

  await expect.poll(() => account.listRecords('materials')).toMatchObject([{ status: 'ready' }]);
});

test('a recording survives a kill, and its transcript plays from a line', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}/upload`);
  await app.pressButton('Record lecture');
  await app.pressButton('Start recording');
  await expect(app.getText('Recording · Cell Biology')).toBeVisible();
  await app.setTime('2027-02-09T15:02:30.000Z');
  await expect(app.getControl('timer', /^[12]:/)).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getControl('button', 'Recording, open the recorder')).toBeVisible();

  await app.restart();
  await app.navigateTo(`/class/${account.classId}?tab=materials`);
  await app.pressButton('Finish');
  await app.pressButton('Stop and save');
  await app.pressButton(/^Lecture, Feb 9/);
  await app.pressButton(/^0:20, Sample transcript/);

  expect(await app.getFakeState('player')).toMatchObject({ startSec: 20 });
  await expect(app.getText(/^0:2[1-9]$/)).toBeVisible();
  await app.checkScreen('reader-transcript');
});

test('the transcript follows a seek', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.pressButton('Record lecture');
  await app.pressButton('Start recording');
  await expect(app.getText('Recording · Cell Biology')).toBeVisible();
  await app.setTime('2027-02-09T15:03:00.000Z');
  await app.pressButton('Stop and save');
  await app.pressButton(/^Lecture, Feb 9/);

  for (let count = 0; count < 3; count += 1) await app.pressButton('Forward 15 seconds');

  await expect(app.getControl('button', /^0:40, /)).toBeInViewport({ ratio: 1 });
});

test('a material that was opened once can be read and searched offline', async ({
  app,
  account,
}) => {
  await account.create();
  const materialId = await account.uploadMaterial(
    'notes',
    'Membranes.pdf',
    (await buildChapter(60)).buffer,
  );
  await app.signIn(account);
  await app.navigateTo(`/material/${materialId}`);
  await expect(app.getText('Section 1 describes')).toBeVisible();
  await app.setOnline(false);
  await app.restart();

  await app.navigateTo(`/material/${materialId}`);
  await app.pressButton('Search this material');
  await app.fillField('Search this material', 'aquaporins');
  await app.pressButton('Next match');

  await expect(app.getText('Match 2 of 2')).toBeVisible();
  await expect(app.getText('in tissue 60')).toBeInViewport();
  await app.checkScreen('reader-search');
});

test('the contents lead to a late section, from which the earlier text scrolls back in', async ({
  app,
  account,
}) => {
  await account.create();
  const sections = Array.from(
    { length: 60 },
    (_, index) => `# Lab ${index + 1}\n\nSample ${index + 1} swells in water.`,
  );
  const id = await account.uploadMaterial('notes', 'Lab notes.txt', sections.join('\n\n'));
  await app.signIn(account);
  await app.navigateTo(`/material/${id}`);
  await expect(app.getText('Sample 1 swells')).toBeVisible();
  await app.pressButton('More options');
  await app.pressButton('Contents');
  await expect(app.getControl('button', 'Lab 1')).toBeVisible();
  await app.checkScreen('reader-contents');

  await app.pressButton('Lab 33');
  await expect(app.getText('Sample 33 swells')).toBeInViewport();

  await expect(async () => {
    await app.page.mouse.wheel(0, -200);
    await expect(app.getText('Sample 25 swells')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
