import { escapeMarkdown } from '../../markdown';
import { sumBy } from '../../retrieval/matching';
import { continuesPrevious, getDepth, isListed, isProse } from './context';
import type { Excerpt } from './excerpts';
import type { Sentence } from './sentences';

const MAX_HEADING_LENGTH = 90;
const MAX_HEADING_DISTANCE = 3;
const MAX_PARAGRAPH_LENGTH = 320;
/** Up to five words, before any punctuation or abbreviation. */
const TERM_WORDS = /^[\p{L}\p{N}]+([ ’'-][\p{L}\p{N}]+){0,4}(?=\W*$| \()/u;
const FIGURE_REFERENCE = / \((see )?(Figure|Fig\.|Table) [\d.]+\w?\)|^Figure [\d.:]+ (?=[A-Z])/g;
/** Links a sentence to the one before it, which the answer leaves out. */
const CONNECTIVE =
  /^((And|But|So)\b(?! (far|long|many|much|that)\b),? |(Well|Now|OK|Also|However|Furthermore|Moreover|Additionally|In addition|Finally|Thus|Similarly), )+(\p{L})/u;
const SECTION_NUMBER = /^\d+(\.\d+)*[.:]? (?=\p{Lu})/u;

type Line = [Sentence, ...Sentence[]];

export function removeSectionNumber(heading: string): string {
  return heading.replace(SECTION_NUMBER, '');
}

/** Emphasizes whole words only, since CommonMark may ignore `**` next to punctuation. */
function emphasizeTerm(markdown: string, boldTerm = ''): string {
  const words = TERM_WORDS.exec(boldTerm)?.[0];
  return words
    ? markdown.replace(new RegExp(`(?<!\\p{L})${words}\\p{L}*`, 'u'), '**$&**')
    : markdown;
}

function formatSentence({ text, cells, boldTerms }: Sentence, followsPrevious: boolean): string {
  if (cells) {
    const fields = cells.map((cell) =>
      cell.header ? `${cell.header.replace(/:$/, '')}: ${cell.text}` : cell.text,
    );
    return escapeMarkdown(fields.join(' · ').replaceAll(': · ', ': '));
  }
  const standaloneText = followsPrevious
    ? text
    : text.replace(CONNECTIVE, (match) => match.slice(-1).toUpperCase());
  return emphasizeTerm(escapeMarkdown(standaloneText.replace(FIGURE_REFERENCE, '')), boldTerms[0]);
}

function normalizeMarkdown(markdown: string): string {
  return markdown.replaceAll('**', '').toLowerCase();
}

export function isQuotedIn(markdown: string, sentence: Sentence): boolean {
  return normalizeMarkdown(markdown).includes(normalizeMarkdown(formatSentence(sentence, false)));
}

/** A line is one list item, or adjacent sentences of prose that make a short paragraph. */
function canJoinLine(line: Sentence[], sentence: Sentence): boolean {
  const previous = line.at(-1);
  if (previous?.index !== sentence.index - 1 || !continuesPrevious(sentence)) return false;
  if (isListed(sentence)) return sentence.block === previous.block;
  return (
    isProse(previous) &&
    sumBy([...line, sentence], ({ text }) => text.length) <= MAX_PARAGRAPH_LENGTH
  );
}

function groupIntoLines(sentences: Sentence[]): Line[] {
  const lines: Line[] = [];
  for (const sentence of sentences) {
    const line = lines.at(-1);
    if (line && canJoinLine(line, sentence)) line.push(sentence);
    else lines.push([sentence]);
  }
  return lines;
}

/** Returns the line breaks and the bullet that go before `sentence`. */
function getLinePrefix(sentence: Sentence, { sentences }: Excerpt): string {
  if (!isListed(sentence)) return '\n\n';
  const earlierSentences = sentences.slice(0, sentences.indexOf(sentence));
  const [firstItem] = earlierSentences.slice(
    earlierSentences.findLastIndex((other) => !isListed(other)) + 1,
  );
  if (!firstItem) return '\n\n- ';
  return getDepth(sentence) > getDepth(firstItem) ? '\n  - ' : '\n- ';
}

/** Prose names its own subject. A slide, a list or a table depends on the heading above it. */
function needsHeading(sentence: Sentence): boolean {
  const { passage, label, index } = sentence;
  if (passage.location?.kind === 'slide' || isListed(sentence)) return true;
  // A distant heading, such as "Office hours" above "Midterm: Feb 17", belongs to other lines.
  return !isProse(sentence) && (label === null || index <= MAX_HEADING_DISTANCE);
}

function formatHeading({ passage, sentences, bestSentence }: Excerpt): string {
  const [firstBlock] = passage.blocks;
  if (firstBlock?.type !== 'heading' || firstBlock.text.length > MAX_HEADING_LENGTH) return '';
  if (sentences.some(({ block }) => block === firstBlock)) return '';
  if (!needsHeading(bestSentence)) return '';
  return `**${escapeMarkdown(removeSectionNumber(firstBlock.text))}**`;
}

function formatLines(excerpt: Excerpt): string[] {
  const indexes = excerpt.sentences.map(({ index }) => index);
  return groupIntoLines(excerpt.sentences).map((line) => {
    const texts = line.map((sentence) =>
      formatSentence(sentence, indexes.includes(sentence.index - 1)),
    );
    return getLinePrefix(line[0], excerpt) + texts.join(' ');
  });
}

/** Returns Markdown in which the material's own characters are escaped. */
export function formatExcerpts(excerpts: Excerpt[]): string {
  const headings = excerpts.map(formatHeading);
  return excerpts
    .map((excerpt, index) => {
      const heading = headings[index] === headings[index - 1] ? '' : headings[index];
      return [heading, ...formatLines(excerpt)].join('').trim();
    })
    .join('\n\n');
}
