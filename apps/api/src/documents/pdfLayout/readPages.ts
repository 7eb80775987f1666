import { setImmediate } from 'node:timers/promises';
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
/** These fonts map their bullets to letters. */
const BULLET_FONT_NAME = /wingdings|webdings/i;

export interface PageContent {
  pageNumber: number;
  width: number;
  height: number;
  runs: TextRun[];
  rules: Box[];
}

async function readFontName(page: PDFPageProxy, fontId: string): Promise<string> {
  // pdf.js can publish a font a few promise callbacks after it resolves the operator list.
  if (!page.commonObjs.has(fontId)) await setImmediate();
  if (!page.commonObjs.has(fontId)) return '';
  const font = page.commonObjs.get(fontId) as { name?: string } | null;
  return font?.name ?? '';
}

function applyFont(run: TextRun, fontName = ''): void {
  run.isBold = BOLD_FONT_NAME.test(fontName);
  if (run.text.length === 1 && BULLET_FONT_NAME.test(fontName)) run.text = '•';
}

function canContainTable(runs: TextRun[]): boolean {
  return buildLines(runs).some((line) => line.segments.length > 1);
}

async function readPage(page: PDFPageProxy, fontNames: Map<string, string>): Promise<PageContent> {
  const { runs, width, height, transform } = await readTextRuns(page);
  const newFontIds = new Set(runs.map((run) => run.fontId).filter((id) => !fontNames.has(id)));

  // Font names and ruling lines need the operator list, which costs a second pass over the page.
  let rules: Box[] = [];
  if (newFontIds.size > 0 || canContainTable(runs)) {
    const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
    rules = findRulingLines(operators, transform);
    for (const fontId of newFontIds) fontNames.set(fontId, await readFontName(page, fontId));
  }
  for (const run of runs) applyFont(run, fontNames.get(run.fontId));
  return { pageNumber: page.pageNumber, width, height, runs, rules };
}

export async function readPages(
  document: PDFDocumentProxy,
  pageNumbers: number[],
): Promise<PageContent[]> {
  const fontNames = new Map<string, string>();
  const pages: PageContent[] = [];
  for (const pageNumber of pageNumbers) {
    const page = await document.getPage(pageNumber);
    pages.push(await readPage(page, fontNames));
    page.cleanup();
  }
  return pages;
}
