import { addPickedFiles, listNewUploads } from './drafts.rules';

const OPTIONS = { maxFileBytes: 100, photosName: 'Photos' };

function buildFile(name: string, mimeType = 'application/pdf', sizeBytes = 40) {
  return { uri: `picked:${name}`, name, mimeType, sizeBytes };
}

const PHOTOS = [buildFile('1.jpg', 'image/jpeg'), buildFile('2.png', 'image/png')];

test.each([
  ['BIOL110_Syllabus_Sp27.pdf', 'application/pdf', 'syllabus'],
  ['Course Outline.pdf', 'application/pdf', 'syllabus'],
  ['Syllabification.pdf', 'application/pdf', 'notes'],
  ['Week 3.PPTX', '', 'slides'],
  ['Exam 2 review.pdf', 'application/pdf', 'guide'],
  ['Voice memo.m4a', 'audio/mp4', 'recording'],
])('guesses the kind of %s', (name, mimeType, kind) => {
  expect(addPickedFiles([], [buildFile(name, mimeType)], OPTIONS).drafts).toMatchObject([{ kind }]);
});

test('a chosen kind replaces the guess', () => {
  const { drafts } = addPickedFiles([], [buildFile('slides.pdf')], {
    ...OPTIONS,
    kind: 'syllabus',
  });

  expect(drafts).toMatchObject([{ kind: 'syllabus' }]);
});

test.each([
  [0, 'That file is empty.'],
  [101, 'That file is over 50 MB.'],
])('rejects a file of %i bytes and keeps the others', (sizeBytes, message) => {
  const files = [buildFile('a.pdf', '', sizeBytes), buildFile('b.pdf', '', 100)];

  expect(addPickedFiles([], files, OPTIONS)).toMatchObject({
    drafts: [{ name: 'b.pdf' }],
    rejectedFiles: [{ name: 'a.pdf', message }],
  });
});

test('photos become the parts of one material', () => {
  const { drafts } = addPickedFiles([], PHOTOS, OPTIONS);

  expect(listNewUploads(drafts)).toMatchObject([{ fileName: 'Photos', content: PHOTOS }]);
});

test('photos that are not combined become one material each', () => {
  const [draft] = addPickedFiles([], PHOTOS, OPTIONS).drafts;

  expect(listNewUploads([{ ...draft, isCombined: false }])).toMatchObject([
    { fileName: 'Photos (1)', content: [PHOTOS[0]] },
    { fileName: 'Photos (2)', content: [PHOTOS[1]] },
  ]);
});

test('rejects the photo that takes the total over maxFileBytes', () => {
  const { rejectedFiles } = addPickedFiles(
    [],
    [...PHOTOS, buildFile('3.jpg', 'image/jpeg')],
    OPTIONS,
  );

  expect(rejectedFiles).toMatchObject([{ name: '3.jpg' }]);
});
