import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { buildPdfFile, pickFiles } from './support/materials';

const NOTES = `# Cell membranes

The **plasma membrane** is a double layer of lipids that separates a cell from its surroundings.

## Passive transport

- **Diffusion** moves a substance down its gradient.
- **Osmosis** is the diffusion of water.
  - A cell swells in a hypotonic solution.

| Process | Energy | Example |
| --- | --- | --- |
| Diffusion | None | Oxygen entering a red blood cell |
| Active transport | ATP | The sodium-potassium pump |

## Lab schedule

| Week | Date | Topic | Reading | Due | Equipment |
| --- | --- | --- | --- | --- | --- |
| 5 | Feb 10 | Membrane structure and fluidity | Chapter 3, sections 1 to 4 | Lab report 1 | Microscope |
| 6 | Feb 17 | Pumps and channels | Chapter 4 | Quiz 2 | Centrifuge |

## Active transport

To move a substance against its gradient, the cell spends ATP. The sodium-potassium pump moves three ions out for every two that it brings in.
`;

function buildTextFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

test('upload screen', async ({ app, account }) => {
  await account.create();
  await app.signIn(account, { pickers: { permission: 'blocked' } });
  await app.navigateTo(`/class/${account.classId}/upload?kind=syllabus`);
  await checkState(app, 'upload-syllabus', 'I’ll find the deadlines');
  await app.pressButton('Back');

  await app.navigateTo(`/class/${account.classId}/upload`);
  await checkState(app, 'upload', 'Record lecture');

  const photo = { name: 'board.png', mimeType: 'image/png', buffer: await app.page.screenshot() };
  await pickFiles(app, 'Choose files', buildTextFile('Week 5 slides.txt', NOTES));
  await pickFiles(app, 'Photos', ...Array(6).fill(photo));
  await checkState(app, 'upload-drafts', '6 photos');

  await app.pressButton('Slides');
  await checkState(app, 'upload-kind', 'A review sheet for an exam');
  await app.pressButton('Close');

  await app.pressButton('Remove 6 photos');
  await app.pressButton('Remove Week 5 slides.txt');
  await pickFiles(app, 'Choose files', buildTextFile('Empty.txt', ''));
  await expect(app.getText('That file is empty.')).toBeVisible();
  await app.pressButton('Take photo');
  await app.pressButton('Paste text');
  await app.pressButton('Upload');
  await checkState(app, 'upload-errors', 'Paste or type some text first.');
});

test('material statuses', async ({ app, account }) => {
  await account.create();
  await account.uploadMaterial('notes', 'Membranes notes.txt', NOTES);
  await account.uploadMaterial(
    'syllabus',
    'Syllabus.txt',
    'Quiz 1 is on March 3.\n\nThe essay is due April 2.',
  );
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}/upload?kind=syllabus`);
  await pickFiles(app, 'Choose files', buildTextFile('Outline.pages', 'PK\u0003\u0004\0\0\0\0'));
  await app.pressButton('Find my deadlines');
  await checkState(app, 'material-failed', 'This file type can’t be read');

  await app.updateFakeState('files', { stalledProgress: 0.64 });
  await app.navigateTo(`/class/${account.classId}/upload`);
  await pickFiles(
    app,
    'Choose files',
    await buildPdfFile('Respiration slides.pdf', ['Glycolysis']),
    await buildPdfFile('Midterm study guide with every practice problem and its answer.pdf', [
      'Osmosis',
    ]),
  );
  await app.pressButton('Upload 2 materials');
  await checkState(app, 'materials', 'Uploading · 64%');

  await app.setOnline(false);
  await app.pressButton(/^Respiration slides/);
  await checkState(app, 'material-offline', 'Saved on this phone');

  await app.restart();
  await checkState(app, 'home-pending-jobs', 'In the works');

  await app.page.route('**/materials', (route) =>
    route.fulfill({ status: 403, json: { error: { code: 'storage_limit_reached' } } }),
  );
  await app.setOnline(true);
  await app.navigateTo(`/class/${account.classId}?tab=materials`);
  await checkState(app, 'materials-retry', 'Your storage is full');
});

test('reader', async ({ app, account }) => {
  await account.create();
  const id = await account.uploadMaterial('notes', 'Membranes notes.txt', NOTES);
  const { passages } = await account.sendRequest('GET', `/materials/${id}/passages`);
  const citationPath = `/material/${id}?passageId=${passages.at(-1).id}&snippet=the cell spends ATP`;
  await app.signIn(account);
  await app.syncNow();
  await app.setOnline(false);
  await app.navigateTo(citationPath);
  await checkState(app, 'reader-offline', 'Not on this phone yet');
  await app.pressButton('Back');

  const failRequest = Promise.withResolvers<void>();
  await app.page.route('**/passages', async (route) => {
    await failRequest.promise;
    await route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } });
  });
  await app.setOnline(true);
  await app.navigateTo(`/material/${id}`);
  await checkState(app, 'reader-loading', 'Membranes notes.txt');
  failRequest.resolve();
  await checkState(app, 'reader-error', 'That didn’t work');

  await app.page.unroute('**/passages');
  await app.pressButton('Retry');
  await checkState(app, 'reader', 'Passive transport');
  await app.pressButton('More');
  await checkState(app, 'reader-study-sheet', 'More ways to study');
  await app.setOnline(false);
  await checkState(app, 'reader-study-sheet-offline', 'Generating needs a connection.');
  await app.pressButton('Close');
  await checkState(app, 'reader-cached-offline', 'Making flashcards needs a connection.');
  await app.setOnline(true);
  await app.getText('Pumps and channels').scrollIntoViewIfNeeded();
  // A stacked table repeats its header's label in each of the two lines.
  await expect(app.page.getByText('Reading', { exact: true })).toHaveCount(2);
  await app.checkScreen('reader-stacked-table');
  await app.pressButton('Back');

  await app.navigateTo(citationPath);
  await expect(app.getText(/^the cell spends ATP$/)).toBeInViewport();
  await app.checkScreen('reader-citation');

  await app.pressButton('More options');
  await app.pressButton('Open original');
  await expect
    .poll(() => app.getFakeState('sharing'))
    .toMatchObject({ sharedFiles: [{ mimeType: 'text/plain' }] });
  await app.checkScreen('reader-menu');

  await app.pressButton('Delete material');
  await app.pressButton('Delete');
  await expect(app.getControl('tab', 'Home')).toBeVisible();
  await app.navigateTo(citationPath);
  await checkState(app, 'reader-deleted', 'This material was deleted');
});

test('recorder', async ({ app, account }) => {
  await account.create();
  await app.signIn(account, { recorder: { dialogResult: 'blocked' } });
  await app.page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.account.capabilities.transcription = false;
    await route.fulfill({ response, json });
  });
  await app.syncNow();
  await app.navigateTo(`/class/${account.classId}?tab=materials`);
  await app.pressButton('Add material');
  await app.pressButton('Record lecture');
  await checkState(app, 'recorder-idle', 'Transcripts aren’t turned on yet');

  await app.pressButton('Start recording');
  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await app.checkScreen('recorder-denied');

  await app.updateFakeState('recorder', { permission: 'granted' });
  await app.returnToForeground();
  await app.pressButton('Start recording');
  await expect(app.getText('Saving to this phone')).toBeVisible();
  await app.setTime('2027-02-09T15:48:00.000Z');
  await app.checkScreen('recorder');

  await app.pressButton('Close');
  await expect(app.getControl('button', 'Recording, open the recorder')).toBeVisible();
  await app.checkScreen('recorder-bar');

  await app.updateFakeState('recorder', { isInterrupted: true });
  await app.pressButton('Interrupted, open the recorder');
  await checkState(app, 'recorder-interrupted', 'A call or app took the microphone');

  await app.restart();
  await app.navigateTo(`/class/${account.classId}?tab=materials`);
  await checkState(app, 'recorder-recovered', 'Unfinished recording');
  await app.pressButton('Finish');
  await checkState(app, 'recorder-paused', 'Safe on this phone');
});
