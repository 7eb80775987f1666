import { isSelfContained } from '../text/filters';
import { ARTICLE, BE, FINITE_VERB, MODIFIED_NOUN, TERM } from '../text/phrases';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { DEFINITION_LABELS } from '../text/vocabulary';
import { countWords, getHeadStem, getStems, getTermKey, mentionsTerm } from '../text/words';
import type { Evidence } from './definition';
import { splitLabel } from './labels';
import { findHeading, isProse, type Line } from './lines';
import { isNounTerm, namesEventOrTheory, parseLabel, spellsOutAcronym } from './terms';

const MIN_DESCRIPTION_WORDS = 4;
const MAX_DESCRIPTION_LINE_COUNT = 3;
const MIN_SLIDE_SENTENCE_WORDS = 7;
const MAX_COLUMN_NAME_WORDS = 4;

/** The "m = " of "m = slope = rise over run". */
const SYMBOL_PREFIX = /^\p{L} = (?=.* = )/u;
const CHECK_MARK_OR_NUMBER = /^(?:yes|no|\P{L}+)$/iu;
const USAGE_OPENING = /^use (?:these |this |it )?(?=when|for|if)/i;
export const REMARK_OPENING =
  /^(?:(?:we|you|if|so|now|also|and|but|sometimes|doesn['’]t|note|in particular|may ?be) |(?!“\w+(?: \w+)?” )[^\p{L}\p{N}#$])/iu;

const REST_OF_SENTENCE = compilePattern(
  `^ (ADV? (${FINITE_VERB}|PAST) | CCONJ|ADP|SCONJ|PRON|COMMA|OPEN|SYM|vs | ANY{0,5} AUX)`,
);
const CLAIM = compilePattern('^ (?! ANY* (what|how|why|which)) ANY+ AUX');
const OWN_DEFINITION = compilePattern(`^ ${ARTICLE}? ${TERM} ${BE} (${MODIFIED_NOUN} | ANY that)`);
const OPENING_VERB = compilePattern('^ VERB');
const DEFINING_OPENING = compilePattern(`^ (${MODIFIED_NOUN} | when | how | whether)`);

export interface LabelledText {
  label: string;
  text: string;
  evidence: Evidence;
  /** The line that holds `text`. */
  line: Line;
}

type LayoutRule = (line: Line) => LabelledText | null;

function isDescription({ text, sentences, boldTerms }: Line): boolean {
  return (
    sentences.length === 1 &&
    getStems(text).length >= MIN_DESCRIPTION_WORDS &&
    !splitLabel(text) &&
    !REMARK_OPENING.test(text) &&
    !boldTerms.some((term) => text.startsWith(term)) &&
    isSelfContained(text.replace(USAGE_OPENING, ''))
  );
}

/** Joins those of the first bullets under `line` that describe it. */
export function readDescription({ children }: Line): string {
  return children
    .slice(0, MAX_DESCRIPTION_LINE_COUNT)
    .filter(isDescription)
    .map(({ text }) => text.replace(/\.$/, ''))
    .join('; ');
}

/** The first cell is the term. Without a definition column, each other cell is named by its column. */
const readTableRow: LayoutRule = (line) => {
  if (!line.row || line.row.cells.includes('')) return null;
  const { cells, firstRowCells } = line.row;
  const hasHeader = firstRowCells.every(
    (cell) => /^\p{Lu}\p{L}/u.test(cell) && countWords(cell) <= MAX_COLUMN_NAME_WORDS,
  );
  if (hasHeader && cells === firstRowCells) return null;

  const [label = '', ...values] = cells.map((cell) => cell.replaceAll('\n', ' '));
  if (values.length === 1) return { label, text: values.join(''), evidence: 'explicit', line };
  if (!hasHeader) return null;
  const columns = values
    .map((value, index) => ({ name: firstRowCells[index + 1] ?? '', value }))
    .filter(({ value }) => !CHECK_MARK_OR_NUMBER.test(value));
  const text =
    columns.find(({ name }) => DEFINITION_LABELS.has(getTermKey(name)))?.value ??
    columns.map(({ name, value }) => `${name}: ${value}`).join('; ');
  return { label, text, evidence: 'description', line };
};

/** "Inertia: resistance to a change in motion", or "Definition: ..." under "Inertia". */
const readLabelledLine: LayoutRule = (line) => {
  const { label, text } = splitLabel(line.text.replace(SYMBOL_PREFIX, '')) ?? {};
  if (!label || !text || line.row) return null;
  const isSubtitle =
    line.type === 'heading' &&
    !line.text.startsWith(`${label} =`) &&
    !spellsOutAcronym(text, label);
  const isInterruptedSentence = isProse(line) && line.text.startsWith(`${label}—`);
  if (isSubtitle || isInterruptedSentence) return null;
  const term =
    DEFINITION_LABELS.has(getHeadStem(label)) && line.parent && parseLabel(line.parent.text)
      ? line.parent.text
      : label;
  return { label: term, text, evidence: text.endsWith('?') ? 'subject' : 'explicit', line };
};

/** "**inertia** resistance to a change in motion" */
const readBoldOpening: LayoutRule = (line) => {
  const [label] = line.boldTerms;
  if (!label || !line.text.startsWith(`${label} `) || isProse(line)) return null;
  const text = line.text.slice(label.length + 1);
  const isSentence = /^\p{Ll}.*\.$/u.test(text) || matchesPattern(text, REST_OF_SENTENCE);
  return isSentence ? null : { label, text, evidence: 'description', line };
};

/** A bullet that is only a term, above the bullets that describe it. */
const readNestedBullets: LayoutRule = (labelLine) => {
  const {
    text: label,
    type,
    children: [line],
  } = labelLine;
  if (type === 'heading' || !line || !isDescription(line) || mentionsTerm(line.text, label))
    return null;
  // Under "Bridges are hard to build", the bullets are reasons, not terms.
  if (matchesPattern(findHeading(line)?.text.toLowerCase() ?? '', CLAIM)) return null;
  return { label, text: readDescription(labelLine), evidence: 'description', line };
};

function definesTitle(line: Line, title: string): boolean {
  if (namesEventOrTheory(title))
    return !isProse(line) && countWords(line.text) >= MIN_SLIDE_SENTENCE_WORDS;
  if (!isDescription(line) || !isNounTerm(title) || matchesPattern(line.text, OWN_DEFINITION))
    return false;
  const text = line.text.toLowerCase();
  const isSlideSentence = line.type === 'listItem' && countWords(text) >= MIN_SLIDE_SENTENCE_WORDS;
  if (matchesPattern(text, DEFINING_OPENING)) return true;
  // "Holds back the water" describes the title. "Hold back the water" is a command.
  return matchesPattern(text, OPENING_VERB) ? /^\w+[^su]s /.test(text) : isSlideSentence;
}

/** A slide title that is only a term, above a line that defines it without repeating it. */
const readSlideTitle: LayoutRule = ({ text: label, type, children }) => {
  const line = children.find((child) => !child.row);
  if (type !== 'heading' || !line || line.type === 'heading' || line.isSpeakerNote) return null;
  const title = parseLabel(label)?.term;
  const isDefinition = title && !mentionsTerm(line.text, label) && definesTitle(line, title);
  return isDefinition ? { label, text: line.text, evidence: 'subject', line } : null;
};

/** The first rule that matches a line applies. */
export const LAYOUT_RULES = [
  readTableRow,
  readLabelledLine,
  readBoldOpening,
  readNestedBullets,
  readSlideTitle,
];
