import { expect, test } from 'vitest';
import { extractBlocks } from '../../../evaluation/extractBlocks';
import { buildPptx } from '../../../test/officeFiles';

function buildParagraphXml(text: string, properties = '') {
  const runsXml = text.split('\n').map((line) => `<a:r><a:t>${line}</a:t></a:r>`);
  return `<a:p>${properties}${runsXml.join('<a:br/>')}</a:p>`;
}

function buildShapeXml(placeholderType: string | null, text: string, properties = '') {
  const placeholder = placeholderType ? `<p:ph type="${placeholderType}"/>` : '';
  return `<p:sp><p:nvSpPr><p:nvPr>${placeholder}</p:nvPr></p:nvSpPr><p:txBody>${buildParagraphXml(text, properties)}</p:txBody></p:sp>`;
}

function extractSlide(shapesXml: string, notesXml?: string) {
  return extractBlocks(buildPptx([{ shapesXml, notesXml }]));
}

test('numbers slides in the order of the show, counting empty ones', async () => {
  const slides = ['Waves', '', 'Tides'].map((title) => ({
    shapesXml: buildShapeXml('title', title),
  }));

  expect(await extractBlocks(buildPptx(slides))).toMatchObject([
    { type: 'heading', text: 'Waves', location: { kind: 'slide', value: 1 } },
    { type: 'heading', text: 'Tides', location: { kind: 'slide', value: 3 } },
  ]);
});

test('puts the title before shapes that are stacked below it', async () => {
  const blocks = await extractSlide(
    buildShapeXml(null, 'A caption') + buildShapeXml('title', 'Tides'),
  );

  expect(blocks).toMatchObject([{ text: 'Tides' }, { type: 'paragraph', text: 'A caption' }]);
});

test('reads inherited bullets with their outline level', async () => {
  const blocks = await extractSlide(buildShapeXml('body', 'Twice a day', '<a:pPr lvl="1"/>'));

  expect(blocks).toMatchObject([{ type: 'listItem', depth: 1, text: 'Twice a day' }]);
});

test('reads inherited bullets from XML that has spaces in its empty tags', async () => {
  const blocks = await extractSlide(buildShapeXml('body', 'Twice a day', '<a:pPr lvl="1" />'));

  expect(blocks).toMatchObject([{ type: 'listItem', depth: 1 }]);
});

test.each([
  { top: 300_000, fontSize: 40, type: 'heading' },
  { top: 300_000, fontSize: 12, type: 'paragraph' },
  { top: 3_000_000, fontSize: 40, type: 'paragraph' },
])('reads a $fontSize pt text box at $top EMU as a $type', async ({ top, fontSize, type }) => {
  const blocks = await extractSlide(
    `<p:sp><p:nvSpPr/><p:spPr><a:xfrm><a:off x="0" y="${top}"/></a:xfrm></p:spPr>
    <p:txBody><a:p><a:r><a:rPr sz="${fontSize * 100}"/><a:t>Tides</a:t></a:r></a:p></p:txBody></p:sp>`,
  );

  expect(blocks).toMatchObject([{ type, text: 'Tides' }]);
});

test('keeps a bullet with a line break whole', async () => {
  const blocks = await extractSlide(
    buildShapeXml(null, 'Twice\na day', '<a:pPr><a:buChar char="•"/></a:pPr>'),
  );

  expect(blocks).toMatchObject([{ type: 'listItem', text: 'Twice a day' }]);
});

test('reads a table inside a group', async () => {
  const cellsXml = ['Neap', 'Weak'].map(
    (text) => `<a:tc><a:txBody>${buildParagraphXml(text)}</a:txBody></a:tc>`,
  );

  const blocks = await extractSlide(
    `<p:grpSp><p:graphicFrame><a:tbl><a:tr>${cellsXml.join('')}</a:tr></a:tbl></p:graphicFrame></p:grpSp>`,
  );

  expect(blocks).toMatchObject([{ type: 'table', rows: [['Neap', 'Weak']] }]);
});

test('reads speaker notes without footers and slide numbers', async () => {
  const footersXml = buildShapeXml('ftr', 'Oceanography 101') + buildShapeXml('sldNum', '1');

  const blocks = await extractSlide(
    footersXml,
    buildShapeXml('body', 'Mention the moon.') + footersXml,
  );

  expect(blocks).toMatchObject([{ text: 'Mention the moon.', isSpeakerNote: true }]);
});
