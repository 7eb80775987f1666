import { isAssertion, isSelfContained } from '../text/filters';
import { FINITE_VERB, MODIFIED_NOUN } from '../text/phrases';
import { removeAsides, splitSentences } from '../text/sentences';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { DEFINITION_LABELS, PROPERTY_LABELS } from '../text/vocabulary';
import { countWords, getTermKey, mentionsTerm } from '../text/words';
import type { Definition, Evidence } from './definition';
import { isListLabel, splitLabel } from './labels';
import { findHeading, isProse, type Line } from './lines';
import type { MaterialStyle } from './style';
import { isNounTerm, parseLabel } from './terms';

const MAX_DEFINITION_LENGTH = 300;
const MIN_DESCRIPTION_WORDS = 4;
const MAX_DESCRIPTION_LINE_COUNT = 3;
const MAX_COLUMN_NAME_WORDS = 4;
const MIN_PLAIN_WORD_SHARE = 0.7;

const ADJECTIVE = compilePattern('^ ADJ $');
/** For technical adjectives that the tagger does not know. */
const ADJECTIVE_FORM = /^(?:uni|bi|multi|non|inter|intra)\S+(?:ate|ar|al)$/i;
const REST_OF_SENTENCE = compilePattern(
  `^ (ADV? (${FINITE_VERB}|PAST) | CCONJ|ADP|SCONJ|PRON|COMMA|OPEN|SYM|vs | ANY{0,5} AUX)`,
);
const COMMAND = compilePattern('^ VERB');
const DEFINING_OPENING = compilePattern(`^ (${MODIFIED_NOUN} | when | how | whether)`);
const REMARK_OPENING =
  /^(?:(?:we|you|if|so|now|also|and|but|is|does(?:n['’]t)?) |[^\p{L}\p{N}#$])/iu;
const CHECK_MARK_OR_NUMBER = /^(?:yes|no|\P{L}+)$/iu;
const GLOSSED_TERM = /^(?<label>[^()]{3,40}) \((?<text>\p{Ll}[\p{L} -]+)\)$/u;

interface LabelledText {
  label: string;
  text: string;
  evidence: Evidence;
  /** The line that holds `text`. */
  line: Line;
}

/** "Inertia: resistance to a change in motion", or "Definition: ..." under "Inertia". */
function readLabelledLine(line: Line): LabelledText | null {
  // In "m = slope = rise over run", the term follows its symbol.
  const parts =
    line.type === 'heading' ? null : splitLabel(line.text.replace(/^\p{L} = (?=.* = )/u, ''));
  if (!parts || (isProse(line) && line.text.startsWith(`${parts.label}—`))) return null;
  const label = DEFINITION_LABELS.has(getTermKey(parts.label)) ? line.parent?.text : parts.label;
  return label ? { label, text: parts.text, evidence: 'explicit', line } : null;
}

/** "**inertia** resistance to a change in motion" */
function readBoldOpening(line: Line): LabelledText | null {
  const [label] = line.boldTerms;
  if (!label || !line.text.startsWith(`${label} `) || isProse(line)) return null;
  const text = line.text.slice(label.length + 1);
  const isSentence = /^\p{Ll}.*\.$/u.test(text) || matchesPattern(text, REST_OF_SENTENCE);
  return isSentence ? null : { label, text, evidence: 'description', line };
}

/** "inertia (resistance to a change in motion)" */
function readGlossedTerm(line: Line): LabelledText | null {
  const { label, text } = GLOSSED_TERM.exec(line.text)?.groups ?? {};
  return label && text && line.type === 'listItem'
    ? { label, text, evidence: 'description', line }
    : null;
}

/** The first cell is the term. In a wider table, each other cell is named by its column. */
function readTableRow(line: Line): LabelledText | null {
  if (!line.row || line.row.cells.includes('')) return null;
  const { cells, firstRowCells } = line.row;
  const [label = '', ...values] = cells.map((cell) => cell.replaceAll('\n', ' '));
  const hasHeader = firstRowCells.every(
    (cell) => /^\p{Lu}\p{L}/u.test(cell) && countWords(cell) <= MAX_COLUMN_NAME_WORDS,
  );
  if (hasHeader && cells === firstRowCells) return null;
  if (values.length === 1) return { label, text: values.join(''), evidence: 'explicit', line };
  const text = values
    .flatMap((value, index) =>
      CHECK_MARK_OR_NUMBER.test(value) ? [] : `${firstRowCells[index + 1] ?? ''}: ${value}`,
    )
    .join('; ');
  return hasHeader ? { label, text, evidence: 'description', line } : null;
}

function isDescription(line: Line): boolean {
  const { text, sentences } = line;
  return (
    sentences.length === 1 &&
    countWords(text) >= MIN_DESCRIPTION_WORDS &&
    !splitLabel(text) &&
    !REMARK_OPENING.test(text) &&
    !line.boldTerms.some((term) => text.startsWith(term)) &&
    isSelfContained(text.replace(/^use (?:these |this |it )?(?=when|for|if)/i, ''))
  );
}

function joinDescriptions(lines: Line[]): string {
  return lines
    .slice(0, MAX_DESCRIPTION_LINE_COUNT)
    .filter(isDescription)
    .map(({ text }) => text.replace(/\.$/, ''))
    .join('; ');
}

/** A slide title or a bullet that is only a term, above the lines that describe it. */
function readNestedDescription({ text: label, type, children }: Line): LabelledText | null {
  const line = children.find((child) => !child.row);
  if (!line || !isDescription(line) || mentionsTerm(line.text, label)) return null;
  if (type !== 'heading')
    return { label, text: joinDescriptions(children), evidence: 'naming', line };
  const isDefining =
    line.type === 'listItem'
      ? !matchesPattern(line.text.toLowerCase(), COMMAND)
      : matchesPattern(line.text.toLowerCase(), DEFINING_OPENING);
  return isDefining && isNounTerm(parseLabel(label)?.term ?? '')
    ? { label, text: line.text, evidence: 'subject', line }
    : null;
}

function readLabelledText(line: Line): LabelledText | null {
  if (line.row) return readTableRow(line);
  return (
    readLabelledLine(line) ??
    readBoldOpening(line) ??
    readNestedDescription(line) ??
    readGlossedTerm(line)
  );
}

/** Outside a glossary, a colon or a dash also introduces subtitles, examples and formulas. */
function isWordedDefinition(term: string, text: string, line: Line): boolean {
  const plainWords = text.match(/(?<!\S)\(?(?:[a-z][a-z'’/-]+|a)(?![^\s,.;)])/gi) ?? [];
  const isFormula = /^\p{Lu}\p{Ll}{4}/u.test(term) && line.text.startsWith(`${term} = `);
  if (REMARK_OPENING.test(text) && !line.boldTerms.includes(term)) return false;
  const isSubtitle = /\p{Ll}/u.test(term) && !/(?:^| )\p{Ll}{4}/u.test(text);
  return (
    (isFormula ||
      (plainWords.length >= Math.max(3, countWords(text) * MIN_PLAIN_WORD_SHARE) && !isSubtitle)) &&
    (line.boldTerms.includes(term) || isNounTerm(term))
  );
}

/** An adjective such as "Chemical" means little without its heading, "Weathering". */
function findContext(term: string, line: Line): string | undefined {
  const isAdjective = ADJECTIVE_FORM.test(term) || matchesPattern(term.toLowerCase(), ADJECTIVE);
  if (line.boldTerms.length > 0 || !isAdjective) return undefined;
  const subject = parseLabel(findHeading(line)?.text ?? '')?.term;
  return subject && subject !== term && isNounTerm(subject) ? subject : undefined;
}

/** Finds the definition that the layout of a line marks. */
export function findLayoutDefinitions(
  labelLine: Line,
  { isGlossary }: MaterialStyle,
): Definition[] {
  const labelledText = readLabelledText(labelLine);
  if (!labelledText) return [];
  const { label, text: fullText, evidence, line } = labelledText;
  const name = parseLabel(label);
  if (!name || isListLabel(label) || PROPERTY_LABELS.has(getTermKey(label))) return [];

  const isTooLong = fullText.length > MAX_DEFINITION_LENGTH;
  const text = isTooLong ? (splitSentences(fullText)[0]?.text ?? '') : removeAsides(fullText);
  if (!isAssertion(text) || !(isGlossary || isWordedDefinition(name.term, text, labelLine)))
    return [];

  const elaboration = (evidence === 'explicit' && joinDescriptions(line.children)) || undefined;
  const context = findContext(name.term, labelLine);
  return [
    { ...name, context, text, form: 'phrase', elaboration, evidence, source: line.source, line },
  ];
}
