import type { Block, SourceLocation } from '../blocks';
import type { DocumentStyle } from './documentStyle';
import { BULLET, joinRuns, LIST_NUMBER, type Line } from './lines';
import { isWrappedLine, joinWrappedText } from './lineWrapping';
import { startsWithEntryKey } from './scheduleText';
import { splitSequence, type NonEmptyArray } from './sequences';

const PARAGRAPH_SPACING_FACTOR = 1.2;
const MIN_INDENT_EM = 0.7;
const MAX_HANGING_INDENT_EM = 2.5;
const MAX_HEADING_LENGTH = 160;
const MAX_BOLD_HEADING_LENGTH = 90;
const MAX_HEADING_LEVEL = 6;
const SENTENCE_END = /[.!?:]["”’)]?$/;
const UNFINISHED_PHRASE = /(?:,| (?:and|by|due|for|in|is|of|on|or|the|to))$/;
const WORD = /\p{L}{2}/u;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const CLAUSE_END = /[.,;]$/;

type Paragraph = NonEmptyArray<Line>;

interface TextContext {
  style: DocumentStyle;
  location: SourceLocation;
  /** The right edge of the column's text. */
  columnRight: number;
}

function isListItem({ text }: Line): boolean {
  return BULLET.test(text) || LIST_NUMBER.test(text);
}

/** A slide's text box is narrower than its page, so there only the indent shows that a bullet wraps. */
function continuesListItem(line: Line, firstLine: Line, previous: Line): boolean {
  const indentEm = (line.left - firstLine.left) / line.fontSize;
  return (
    isListItem(firstLine) &&
    !isListItem(line) &&
    line.fontSize === firstLine.fontSize &&
    indentEm > 0 &&
    indentEm <= MAX_HANGING_INDENT_EM &&
    UNFINISHED_PHRASE.test(previous.text)
  );
}

function startsParagraph(line: Line, paragraph: Paragraph, context: TextContext): boolean {
  const [firstLine] = paragraph;
  const previous = paragraph.at(-1) ?? firstLine;
  const spacingEm = (line.bottom - previous.bottom) / line.fontSize;
  if (spacingEm > PARAGRAPH_SPACING_FACTOR * context.style.lineSpacingEm) return true;
  if (line.text.includes('\t')) return true;
  if (continuesListItem(line, firstLine, previous)) return false;

  const followsSentence = SENTENCE_END.test(previous.text);
  const changesIndent =
    paragraph.length > 1 && Math.abs(line.left - previous.left) > MIN_INDENT_EM * line.fontSize;
  const startsWithBoldTerm = line.runs[0]?.isBold && !previous.runs.at(-1)?.isBold;
  // In a glossary, every entry starts with its term in bold.
  if (startsWithBoldTerm && paragraph.length === 1 && firstLine.runs[0]?.isBold) return true;
  if (followsSentence && (changesIndent || startsWithBoldTerm)) return true;
  if (isListItem(line) && (followsSentence || isListItem(firstLine))) return true;
  const areEntries = startsWithEntryKey(line.text) && startsWithEntryKey(firstLine.text);
  if (areEntries && !UNFINISHED_PHRASE.test(previous.text)) return true;

  // A centered title wraps before it reaches the right edge of the column.
  const isTitle = context.style.headingFontSizes[0] === line.fontSize;
  return !isWrappedLine(line, previous, isTitle ? 0 : context.columnRight - previous.right);
}

function getHeadingLevel(lines: Paragraph, text: string, style: DocumentStyle): number | null {
  const [{ fontSize }] = lines;
  if (text.length > MAX_HEADING_LENGTH || BULLET.test(text) || CLAUSE_END.test(text)) return null;
  if (!WORD.test(text)) return null;
  const sizeRank = style.headingFontSizes.indexOf(fontSize) + 1;
  if (sizeRank > 0) return Math.min(sizeRank, MAX_HEADING_LEVEL - 1);

  const isBoldHeading =
    lines.every((line) => line.isBold) &&
    text.length <= MAX_BOLD_HEADING_LENGTH &&
    fontSize >= style.bodyFontSize - 1;
  return isBoldHeading ? Math.min(style.headingFontSizes.length + 1, MAX_HEADING_LEVEL) : null;
}

function findBoldTerms(lines: Paragraph, { compoundWords }: DocumentStyle): string[] {
  const haveDifferentWeight = (first: { isBold: boolean }, second: { isBold: boolean }): boolean =>
    first.isBold !== second.isBold;
  const spans = lines
    .flatMap((line) => splitSequence(line.runs, haveDifferentWeight))
    .map((runs) => ({ isBold: runs[0].isBold, runs }));
  return splitSequence(spans, haveDifferentWeight)
    .filter(([span]) => span.isBold)
    .map((group) => group.map((span) => joinRuns(span.runs).text))
    .map((texts) => joinWrappedText(texts, compoundWords).replace(BULLET, ''))
    .filter((term) => LETTER_OR_DIGIT.test(term));
}

/** Returns the left edge of each level of list items, outermost first. */
function findListIndents(paragraphs: Paragraph[]): number[] {
  const firstLines = paragraphs.map(([line]) => line).filter(isListItem);
  return splitSequence(
    firstLines.sort((first, second) => first.left - second.left),
    (line, previous) => line.left - previous.left > MIN_INDENT_EM * line.fontSize,
  ).map(([line]) => line.left);
}

/** Joins consecutive lines into headings, paragraphs and list items. */
export function buildTextBlocks(lines: Line[], context: TextContext): Block[] {
  const { style, location } = context;
  const paragraphs = splitSequence(lines, (line, _, paragraph) =>
    startsParagraph(line, paragraph, context),
  );
  const listIndents = findListIndents(paragraphs);

  return paragraphs.flatMap((paragraph): Block[] => {
    const lineTexts = paragraph.map((line) => line.text);
    const printedText = joinWrappedText(lineTexts, style.compoundWords);
    const level = getHeadingLevel(paragraph, printedText, style);
    if (level !== null) return [{ type: 'heading', level, text: printedText, location }];

    const text = printedText.replace(BULLET, '');
    if (text === '') return [];
    const boldTerms = findBoldTerms(paragraph, style).filter((term) => text.includes(term));
    if (!isListItem(paragraph[0])) return [{ type: 'paragraph', text, boldTerms, location }];
    const depth = listIndents.findLastIndex((indent) => indent <= paragraph[0].left);
    return [{ type: 'listItem', depth, text, boldTerms, location }];
  });
}
