import { getCenter, type Box } from './geometry';
import type { PageContent } from './readPages';
import { splitSequence } from './sequences';
import type { TextRun } from './textRuns';

const COLUMN_COUNT = 2;
const ROW_COUNTS = [3, 2];
/** The sheet's own header and footer are printed out of order. */
const MARGIN_SHARE_OF_PAGE = 0.06;
const LETTER = /\p{L}/u;

function isInMargin({ top, bottom }: TextRun, { height }: PageContent): boolean {
  return Math.min(top, height - bottom) < MARGIN_SHARE_OF_PAGE * height;
}

/** Slides are indexed from 0, row by row. */
function getSlideIndex(box: Box, { width, height }: PageContent, rowCount: number): number {
  const { x, y } = getCenter(box);
  const rowIndex = Math.floor((y / height) * rowCount);
  return rowIndex * COLUMN_COUNT + Math.floor((x / width) * COLUMN_COUNT);
}

/** True if the content stream fills every cell of the grid, and finishes each before the next. */
function isSlideGrid(page: PageContent, rowCount: number): boolean {
  const runs = page.runs.filter((run) => !isInMargin(run, page));
  const center = page.width / COLUMN_COUNT;
  if (runs.some(({ left, right }) => left < center && right > center)) return false;
  const groups = splitSequence(
    runs.map((run) => getSlideIndex(run, page, rowCount)),
    (slideIndex, previousIndex) => slideIndex !== previousIndex,
  );
  return (
    groups.length === rowCount * COLUMN_COUNT &&
    groups.every(([slideIndex], groupIndex) => slideIndex === groupIndex)
  );
}

function cropSlide(page: PageContent, rowCount: number, slideIndex: number): PageContent {
  const width = page.width / COLUMN_COUNT;
  const height = page.height / rowCount;
  const offsetX = (slideIndex % COLUMN_COUNT) * width;
  const offsetY = Math.floor(slideIndex / COLUMN_COUNT) * height;
  const cropBoxes = <Item extends Box>(boxes: Item[]): Item[] =>
    boxes
      .filter((box) => getSlideIndex(box, page, rowCount) === slideIndex)
      .map((box) => ({
        ...box,
        left: box.left - offsetX,
        right: box.right - offsetX,
        top: box.top - offsetY,
        bottom: box.bottom - offsetY,
      }));
  // A run in the margin that has no letter is the sheet's date or number.
  const runs = page.runs.filter((run) => LETTER.test(run.text) || !isInMargin(run, page));
  return { ...page, width, height, runs: cropBoxes(runs), rules: cropBoxes(page.rules) };
}

/** Splits a handout, which prints four or six slides on a page, into its slides. */
export function splitHandoutPages(pages: PageContent[]): PageContent[] {
  const rowCount = ROW_COUNTS.find(
    (count) => pages.filter((page) => isSlideGrid(page, count)).length >= pages.length / 2,
  );
  if (!rowCount) return pages;
  return pages.flatMap((page) =>
    Array.from({ length: rowCount * COLUMN_COUNT }, (_, index) => cropSlide(page, rowCount, index)),
  );
}
