import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Block, SourceLocation } from '../blocks';
import { extractAlignedTables } from './alignedTables';
import { measureDocumentStyle, type DocumentStyle } from './documentStyle';
import { getBounds } from './geometry';
import { splitHandoutPages } from './handouts';
import { buildLines, type Line } from './lines';
import { joinColumns } from './pageBreaks';
import { readAllPages } from './readAllPages';
import type { PageContent } from './readPages';
import { extractRuledTables } from './ruledTables';
import { findRunningText } from './runningText';
import { splitSequence } from './sequences';
import { getTableRows, type Table } from './tableCells';
import { buildTextBlocks } from './textBlocks';
import { splitIntoColumns } from './textColumns';
import type { TextRun } from './textRuns';

const MIN_FULL_LINE_COUNT = 3;

interface PageLayout extends PageContent {
  ruledTables: Table[];
  /** The text outside `ruledTables`. */
  lines: Line[];
}

interface Column {
  elements: (Line | Table)[];
  right: number;
}

function isTable(element: Line | Table): element is Table {
  return 'rows' in element;
}

function isLine(element: Line | Table): element is Line {
  return !isTable(element);
}

function analyzePage(page: PageContent): PageLayout {
  const { tables, remainingRuns } = extractRuledTables(page.runs, page.rules);
  return { ...page, ruledTables: tables, lines: buildLines(remainingRuns) };
}

/** Returns the right edge that several lines reach. A title above two columns is wider. */
function findFullLineEdge(lines: Line[]): number | undefined {
  return splitSequence(
    lines.toSorted((first, second) => second.right - first.right),
    (line, _, [widest]) => widest.right - line.right > line.fontSize,
  ).find((group) => group.length >= MIN_FULL_LINE_COUNT)?.[0].right;
}

function findColumnRight(lines: Line[], columnCount: number, pageWidth: number): number {
  const { left, right } = getBounds(lines);
  const fullLineEdge = findFullLineEdge(lines);
  if (columnCount > 1) return fullLineEdge ?? right;
  // A page of short lines does not show its right margin, so the left one is mirrored.
  return fullLineEdge === right ? right : Math.max(right, pageWidth - left);
}

function arrangeColumns(page: PageLayout, runningText: Set<TextRun>): Column[] {
  const bodyRuns = page.lines
    .flatMap((line) => line.runs)
    .filter((run) => !runningText.has(run))
    .sort((first, second) => first.streamIndex - second.streamIndex);
  if (bodyRuns.length === 0) return [{ elements: page.ruledTables, right: page.width }];

  const linesByColumn = splitIntoColumns(bodyRuns, page.height).map(buildLines);
  const columns = linesByColumn.map((lines) => ({
    elements: extractAlignedTables(lines),
    right: findColumnRight(lines, linesByColumn.length, page.width),
  }));
  for (const table of page.ruledTables) {
    const column = columns.find(({ right }) => right > table.left) ?? columns[0];
    column?.elements.push(table);
  }
  return columns;
}

function buildBlocks(column: Column, location: SourceLocation, style: DocumentStyle): Block[] {
  return splitSequence(
    column.elements.toSorted((first, second) => first.top - second.top),
    (element, previous) => isTable(element) || isTable(previous),
  ).flatMap((group): Block[] =>
    isTable(group[0])
      ? [{ type: 'table', rows: getTableRows(group[0], style.compoundWords), location }]
      : buildTextBlocks(group.filter(isLine), { style, location, columnRight: column.right }),
  );
}

/** Converts positioned text to blocks, in reading order. */
export function layOutPages(pageContents: PageContent[]): Block[] {
  const pages = pageContents.map(analyzePage);
  const style = measureDocumentStyle(
    pages.flatMap((page) => page.lines),
    pages.flatMap((page) => page.runs),
  );
  const runningText = findRunningText(pages, style.bodyFontSize);
  const blocksByColumn = pages.flatMap((page) =>
    arrangeColumns(page, runningText).map((column) =>
      buildBlocks(column, { kind: 'page', value: page.pageNumber }, style),
    ),
  );
  return joinColumns(blocksByColumn, style.compoundWords);
}

/**
 * Returns the blocks of every page's text layer. A scanned page has none.
 * Open `document` with `maxImageSize: 0`, or reading its ruling lines also decodes its images.
 */
export async function extractTextLayer(document: PDFDocumentProxy): Promise<Block[]> {
  return layOutPages(splitHandoutPages(await readAllPages(document)));
}
