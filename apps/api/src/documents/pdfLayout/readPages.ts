import {
  AnnotationMode,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box } from './geometry';
import { buildLines } from './lines';
import { findRulingLines } from './rulingLines';
import { readTextRuns, type TextRun } from './textRuns';

/** TeX's bold fonts are named CMBX, SFBX and -Medi. */
const BOLD_FONT_NAME = /bold|black|heavy|demi|(?:CM|CMSS|SF|EC)BX|-Medi(?!um)/i;

export interface PageContent {
  pageNumber: number;
  width: number;
  height: number;
  runs: TextRun[];
  rules: Box[];
}

async function isBoldFont(page: PDFPageProxy, fontId: string): Promise<boolean> {
  // pdf.js publishes a font a few promise callbacks after it resolves the operator list.
  if (!page.commonObjs.has(fontId)) await new Promise(setImmediate);
  if (!page.commonObjs.has(fontId)) return false;
  const font = page.commonObjs.get(fontId) as { name?: string } | null;
  return BOLD_FONT_NAME.test(font?.name ?? '');
}

function canContainTable(runs: TextRun[]): boolean {
  return buildLines(runs).some((line) => line.segments.length > 1);
}

async function readPage(
  page: PDFPageProxy,
  isBoldByFontId: Map<string, boolean>,
): Promise<PageContent> {
  const { runs, width, height, transform } = await readTextRuns(page);
  const newFontIds = new Set(runs.map((run) => run.fontId).filter((id) => !isBoldByFontId.has(id)));

  // Font names and ruling lines need the operator list, which costs a second pass over the page.
  let rules: Box[] = [];
  if (newFontIds.size > 0 || canContainTable(runs)) {
    const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
    rules = findRulingLines(operators, transform);
    for (const fontId of newFontIds) isBoldByFontId.set(fontId, await isBoldFont(page, fontId));
  }
  for (const run of runs) run.isBold = isBoldByFontId.get(run.fontId) ?? false;
  return { pageNumber: page.pageNumber, width, height, runs, rules };
}

export async function readPages(document: PDFDocumentProxy): Promise<PageContent[]> {
  const isBoldByFontId = new Map<string, boolean>();
  const pages: PageContent[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    pages.push(await readPage(page, isBoldByFontId));
    page.cleanup();
  }
  return pages;
}
