import { expect, test } from 'vitest';
import { extractBlocks } from '../../../evaluation/extractBlocks';
import { buildHeading, buildListItem, buildParagraph, buildTable } from '../../../test/blocks';
import { buildDocx } from '../../../test/officeFiles';

function buildRunXml(text: string, properties = '') {
  return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

function buildParagraphXml(text: string, properties = '') {
  return `<w:p><w:pPr>${properties}</w:pPr>${buildRunXml(text)}</w:p>`;
}

function extractRuns(...runsXml: string[]) {
  return extractBlocks(buildDocx(`<w:p>${runsXml.join('')}</w:p>`));
}

test('reads heading levels and list depths', async () => {
  const docx = buildDocx(
    buildParagraphXml('Tides', '<w:pStyle w:val="Heading2"/>') +
      buildParagraphXml(
        'Spring tide',
        '<w:numPr><w:ilvl w:val="1"/><w:numId w:val="1"/></w:numPr>',
      ),
  );

  expect(await extractBlocks(docx)).toEqual([
    buildHeading('Tides', { level: 2 }),
    buildListItem('Spring tide', { depth: 1 }),
  ]);
});

test('joins adjacent bold runs into one term', async () => {
  const blocks = await extractRuns(
    buildRunXml('Neap', '<w:b/>'),
    buildRunXml(' '),
    buildRunXml('tides', '<w:b/>'),
    buildRunXml(' are weak.'),
  );

  expect(blocks).toEqual([buildParagraph('Neap tides are weak.', { boldTerms: ['Neap tides'] })]);
});

test.each([
  ['Grading', 'heading'],
  ['Essay due March 3', 'paragraph'],
])('reads the bold line %j as a %s', async (text, type) => {
  expect(await extractRuns(buildRunXml(text, '<w:b/>'))).toMatchObject([{ type, text }]);
});

test('keeps the lines of a paragraph with manual breaks separate', async () => {
  const blocks = await extractRuns(
    buildRunXml('Feb 3 Quiz'),
    '<w:r><w:br/></w:r>',
    buildRunXml('Feb 10 Essay'),
  );

  expect(blocks).toEqual([buildParagraph('Feb 3 Quiz'), buildParagraph('Feb 10 Essay')]);
});

test('keeps the columns beside merged cells aligned', async () => {
  const buildCellXml = (text: string, properties = '') =>
    `<w:tc><w:tcPr>${properties}</w:tcPr>${buildParagraphXml(text)}</w:tc>`;
  const docx = buildDocx(`<w:tbl>
    <w:tr>${buildCellXml('Unit 1', '<w:gridSpan w:val="2"/>')}${buildCellXml('Due')}</w:tr>
    <w:tr>${buildCellXml('Week 1', '<w:vMerge w:val="restart"/>')}${buildCellXml('Feb 1')}${buildCellXml('Quiz')}</w:tr>
    <w:tr>${buildCellXml('', '<w:vMerge/>')}${buildCellXml('Feb 3')}${buildCellXml('Essay')}</w:tr>
  </w:tbl>`);

  expect(await extractBlocks(docx)).toEqual([
    buildTable([
      ['Unit 1', '', 'Due'],
      ['Week 1', 'Feb 1', 'Quiz'],
      ['', 'Feb 3', 'Essay'],
    ]),
  ]);
});

test('accepts tracked changes', async () => {
  const blocks = await extractRuns(
    buildRunXml('Essay due '),
    '<w:del><w:r><w:delText>March 3</w:delText></w:r></w:del>',
    `<w:ins>${buildRunXml('March 10')}</w:ins>`,
  );

  expect(blocks).toEqual([buildParagraph('Essay due March 10')]);
});

test('reads a text box', async () => {
  const blocks = await extractRuns(
    `<w:r><w:pict><v:textbox><w:txbxContent>${buildParagraphXml('No class Friday.')}</w:txbxContent></v:textbox></w:pict></w:r>`,
  );

  expect(blocks).toEqual([buildParagraph('No class Friday.')]);
});

test('appends footnotes to the body', async () => {
  const docx = buildDocx(
    `<w:p>${buildRunXml('Tides vary.')}<w:r><w:footnoteReference w:id="2"/></w:r></w:p>`,
    `<w:footnote w:id="2">${buildParagraphXml('Most in narrow bays.')}</w:footnote>`,
  );

  expect(await extractBlocks(docx)).toEqual([
    buildParagraph('Tides vary.'),
    buildParagraph('Most in narrow bays.'),
  ]);
});
