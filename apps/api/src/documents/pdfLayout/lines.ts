import { getBounds, type Box } from './geometry';
import { getWeightedMode, splitSequence } from './sequences';
import type { TextRun } from './textRuns';

// An em is the font size.
const MAX_BASELINE_OFFSET_EM = 0.45;
const MAX_SCRIPT_OFFSET_EM = 0.6;
const MAX_SCRIPT_SCALE = 0.8;
const MIN_WORD_GAP_EM = 0.12;
const MIN_BULLET_GAP_EM = 0.35;
const MIN_SEGMENT_GAP_EM = 0.85;
const MIN_TAB_GAP_EM = 2;
const MAX_OVERPRINT_OFFSET_EM = 0.1;

const LONE_SYMBOL = /^[^\p{L}\p{N}\p{Sm}\p{Sc}#]$/u;
/** A dash, or a letter that a symbol font draws as a bullet, needs a space after it. */
export const BULLET = /^(?:[•●○◦▪■□▫‣⁃∙·►▶▸➢➤❖◆◇✓✔✗❑☐➣➔]\s*|[-‐–—*∗›»o§Ø](?:\s+|$))/u;
/** "2.", "b)" or "(iii)". */
export const LIST_NUMBER = /^\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})[.)](?:\s+|$)/;

interface TextSpan extends Box {
  text: string;
  runs: TextRun[];
}

export interface Line extends TextSpan {
  fontSize: number;
  isBold: boolean;
  /** The parts of the line between gaps that are wide enough to separate table cells. */
  segments: TextSpan[];
}

function getGapEm(previous: TextRun, run: TextRun): number {
  return (run.left - previous.right) / Math.max(previous.fontSize, run.fontSize);
}

function getSeparator(previous: TextRun | undefined, run: TextRun): string {
  const gapEm = previous ? getGapEm(previous, run) : 0;
  if (gapEm >= MIN_TAB_GAP_EM) return '\t';
  return gapEm >= MIN_WORD_GAP_EM ? ' ' : '';
}

export function joinRuns(runs: TextRun[]): TextSpan {
  const text = runs.map((run, index) => getSeparator(runs[index - 1], run) + run.text).join('');
  return { ...getBounds(runs), runs, text: text.replace(/ {2,}/g, ' ').trim() };
}

export function getDominantFontSize(spans: { fontSize: number; text: string }[]): number {
  return getWeightedMode(
    spans.map((span) => [Math.round(span.fontSize * 2) / 2, span.text.length]),
  );
}

/** Shadows and simulated bold print the same text twice. */
function isOverprint(run: TextRun, previous: TextRun | undefined): boolean {
  return (
    run.text === previous?.text && run.left - previous.left < MAX_OVERPRINT_OFFSET_EM * run.fontSize
  );
}

function startsSegment(run: TextRun, previous: TextRun): boolean {
  return getGapEm(previous, run) >= MIN_SEGMENT_GAP_EM && previous.text.replace(BULLET, '') !== '';
}

/** A dingbat font maps its bullets to arbitrary punctuation. */
function isDingbat(run: TextRun, next: TextRun): boolean {
  return (
    LONE_SYMBOL.test(run.text) &&
    run.fontId !== next.fontId &&
    getGapEm(run, next) >= MIN_BULLET_GAP_EM
  );
}

function buildLine(unorderedRuns: TextRun[]): Line {
  const runs = unorderedRuns
    .toSorted((first, second) => first.left - second.left)
    .filter((run, index, sortedRuns) => !isOverprint(run, sortedRuns[index - 1]));
  const [first, second] = runs;
  if (first && second && isDingbat(first, second)) runs[0] = { ...first, text: '•' };
  return {
    ...joinRuns(runs),
    bottom: getWeightedMode(runs.map((run) => [run.bottom, run.text.length])),
    fontSize: getDominantFontSize(runs),
    isBold: runs.every((run) => run.isBold),
    segments: splitSequence(runs, startsSegment).map(joinRuns),
  };
}

function getMaxBaselineOffset(first: TextRun, second: TextRun): number {
  const fontSize = Math.max(first.fontSize, second.fontSize);
  const hasScript = Math.min(first.fontSize, second.fontSize) <= MAX_SCRIPT_SCALE * fontSize;
  return (hasScript ? MAX_SCRIPT_OFFSET_EM : MAX_BASELINE_OFFSET_EM) * fontSize;
}

/** Groups runs by baseline, top to bottom. Superscripts and subscripts stay in their line. */
export function buildLines(runs: TextRun[]): Line[] {
  return splitSequence(
    runs.toSorted((first, second) => first.bottom - second.bottom),
    (run, previous, [first]) => {
      const maxOffset = getMaxBaselineOffset(run, previous);
      return run.bottom - previous.bottom > maxOffset || run.bottom - first.bottom > 2 * maxOffset;
    },
  ).map(buildLine);
}
