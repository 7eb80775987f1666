import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import {
  AnnotationMode,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box } from './geometry';
import { buildLines } from './lines';
import { findRulingLines } from './rulingLines';
import { readTextRuns, type PageText, type TextRun } from './textRuns';

/** TeX's bold fonts are named CMBX, SFBX and -Medi. */
const BOLD_FONT_NAME = /bold|black|heavy|demi|(?:CM|CMSS|SF|EC)BX|-Medi(?!um)/i;
/** These fonts map their bullets to letters. */
const BULLET_FONT_NAME = /wingdings|webdings/i;
/** pdf.js parses one page while it waits for the decompression of the next ones. */
const PAGE_CONCURRENCY = 4;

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

/** Also adds the names of the page's new fonts to `fontNames`. */
async function readRules(
  page: PDFPageProxy,
  { runs, transform }: PageText,
  fontNames: Map<string, string>,
): Promise<Box[]> {
  const newFontIds = new Set(runs.map((run) => run.fontId).filter((id) => !fontNames.has(id)));
  // Font names and ruling lines need the operator list, which costs a second pass over the page.
  if (newFontIds.size === 0 && !canContainTable(runs)) return [];
  // Set before any await, so that a font is new to its first page alone.
  for (const fontId of newFontIds) fontNames.set(fontId, '');

  const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const rules = findRulingLines(operators, transform);
  for (const fontId of newFontIds) fontNames.set(fontId, await readFontName(page, fontId));
  page.cleanup();
  return rules;
}

export async function readPages(
  document: PDFDocumentProxy,
  pageNumbers: number[],
): Promise<PageContent[]> {
  const limitConcurrency = pLimit(PAGE_CONCURRENCY);
  const pageTexts = await limitConcurrency.map(pageNumbers, async (pageNumber) => {
    const page = await document.getPage(pageNumber);
    return { page, text: await readTextRuns(page) };
  });
  const fontNames = new Map<string, string>();
  const pages = await limitConcurrency.map(pageTexts, async ({ page, text }) => {
    const { width, height, runs } = text;
    const rules = await readRules(page, text, fontNames);
    return { pageNumber: page.pageNumber, width, height, runs, rules };
  });
  for (const run of pages.flatMap(({ runs }) => runs)) applyFont(run, fontNames.get(run.fontId));
  return pages;
}
