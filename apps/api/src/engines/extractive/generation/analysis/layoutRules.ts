import { isSelfContained } from '../text/filters';
import { DEFINITION_LABELS } from '../text/vocabulary';
import { countWords, getHeadStem, getTermKey } from '../text/words';
import { findSubject } from './context';
import { isProse, joinCellLines, type Line } from './lines';
import { parseLabel, spellsOutAcronym } from './terms';
import { classifyWording, isDefiningWording } from './wording';

const MIN_DESCRIPTION_WORDS = 3;
const MAX_DESCRIPTION_LINE_COUNT = 3;
const MAX_COLUMN_NAME_WORDS = 4;
const MAX_COLUMN_COUNT = 3;

/** The "slope = " of "m = slope = rise over run". */
const NAME_AFTER_SYMBOL = /^\p{L} = (?<label>[^=]+) = (?<text>.+)/u;
const CHECK_MARK_OR_NUMBER = /^(?:(?:yes|no)\b.*|\P{L}+)$/iu;
/** The first column of a table that compares its other columns. */
const ATTRIBUTE_COLUMN =
  /^(?:aspect|attribute|basis|characteristic|criteri|feature|function|propert)/i;
const LINKING_VERB = '(?:is|are|refers? to|means?)';
const PRONOUN_SUBJECTS = [
  `(?:it|they|these|this|this [a-z]+) ${LINKING_VERB}`,
  `it['’]s|it|they|refers to|(?:is|are)(?= (?:an?|the) [^?]+$)`,
  'this(?= [a-z]+[^s]s )|this [a-z]+(?= [a-z]+s )',
];
const PRONOUN_SUBJECT = new RegExp(
  `^(?:${PRONOUN_SUBJECTS.join('|')}) (?!(?:clear|likely|plausible|possible|true) )`,
  'i',
);
/** "Measuring the flow" */
const SUBTITLE = /^\w+ing(?: \S+){1,3}$/;
const USAGE_OPENING = /^use (?:these |this |it )?(?=when|for|if)/i;
const WORD_OPENING = /^["“]?[\p{L}\p{N}]/u;

export interface LabelledText {
  label: string;
  text: string;
  /** True if a separator or a table joins the two, and false if they are only next to each other. */
  isJoined: boolean;
  /** The line that holds `text`. */
  line: Line;
  /** The lines that may say more about the label. */
  detailLines: Line[];
}

type LayoutRule = (line: Line) => LabelledText | null;

/** Under "Levee", "It is a ridge of mud" reads better as "a ridge of mud". */
export function removePronounSubject(text: string): string {
  return text.replace(PRONOUN_SUBJECT, '');
}

function getOpeningText({ sentences }: Line): string {
  return removePronounSubject(sentences[0]?.source ?? '');
}

/** True for a line that can describe the line above it. */
function isDescription(line: Line): boolean {
  const text = getOpeningText(line);
  return (
    line.type !== 'heading' &&
    !line.isSpeakerNote &&
    !line.entry &&
    countWords(text) >= MIN_DESCRIPTION_WORDS &&
    WORD_OPENING.test(text) &&
    !line.boldTerms.some((term) => text.startsWith(term) && parseLabel(term)) &&
    isSelfContained(text.replace(USAGE_OPENING, '')) &&
    classifyWording(text) !== 'remark'
  );
}

/** Joins those of the first `lines` that describe the line above them. */
export function readDescription(lines: Line[]): string {
  return lines
    .slice(0, MAX_DESCRIPTION_LINE_COUNT)
    .filter((line) => line.type === 'listItem' && isDescription(line))
    .map((line) => getOpeningText(line).replace(/\.$/, ''))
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

  const [label = '', ...values] = cells.map(joinCellLines);
  const columns = values.map((value, index) => ({
    name: firstRowCells[index + 1]?.replace(/:$/, '') ?? '',
    value,
  }));
  const definition = columns.find(
    ({ name }) => columns.length === 1 || DEFINITION_LABELS.has(getTermKey(name)),
  );
  if (definition) return { label, text: definition.value, isJoined: true, line, detailLines: [] };
  if (!hasHeader || ATTRIBUTE_COLUMN.test(firstRowCells.join())) return null;
  const text = columns
    .filter(({ value }) => !CHECK_MARK_OR_NUMBER.test(value))
    .slice(0, MAX_COLUMN_COUNT)
    .map(({ name, value }) => `${name}: ${value}`)
    .join('; ');
  return { label, text, isJoined: false, line, detailLines: [] };
};

/** "Inertia: resistance to a change in motion", or "Definition: ..." under "Inertia". */
const readEntry: LayoutRule = (line) => {
  const { label, text } = NAME_AFTER_SYMBOL.exec(line.text)?.groups ?? line.entry ?? {};
  if (!label || !text || line.row) return null;
  const isSubtitle =
    line.type === 'heading' &&
    !line.text.startsWith(`${label} =`) &&
    !spellsOutAcronym(text, label);
  const isInterruptedSentence =
    isProse(line) &&
    !line.text.startsWith(`${label}:`) &&
    /[—–]/.test(line.text) &&
    !line.boldTerms.includes(label);
  if (isSubtitle || isInterruptedSentence) return null;
  const term =
    DEFINITION_LABELS.has(getHeadStem(label)) && line.parent && parseLabel(line.parent.text)
      ? line.parent.text
      : label;
  return {
    label: term,
    text,
    isJoined: true,
    line,
    detailLines: line.type === 'heading' ? [] : line.children,
  };
};

/** "**inertia** resistance to a change in motion" */
const readBoldOpening: LayoutRule = (line) => {
  const [label] = line.boldTerms;
  if (!label || !line.text.startsWith(`${label} `) || isProse(line)) return null;
  const text = line.text.slice(label.length + 1);
  const isRestOfSentence =
    /^\p{Ll}.*\.$|^\P{L}/u.test(text) || classifyWording(text) !== 'nounPhrase';
  return isRestOfSentence
    ? null
    : { label, text, isJoined: false, line, detailLines: line.children };
};

function getOwnLabel(line: Line): string {
  if (DEFINITION_LABELS.has(getTermKey(line.source))) return findSubject(line) ?? '';
  // In the title "Rivers: Meanders", the subtitle is the term.
  return line.type === 'heading' ? (line.entry?.text ?? line.text) : line.text;
}

/** A slide title or a bullet that is only a term, above the lines that describe it. */
const readNestedLines: LayoutRule = (labelLine) => {
  const { children } = labelLine;
  if (children.length === 0) return null;
  const label = getOwnLabel(labelLine);
  const term = parseLabel(label)?.term;
  if (!term) return null;
  const [line, ...detailLines] = children.filter(
    (child) => !child.row && getTermKey(child.text) !== getTermKey(term),
  );
  if (!line || !isDescription(line)) return null;
  const description = getOpeningText(line);
  const isIntroduction =
    isProse(line) &&
    description === line.sentences[0]?.source &&
    classifyWording(description) !== 'predicate';
  const isSubtitle = labelLine.type === 'heading' && SUBTITLE.test(description);
  if (isIntroduction || isSubtitle) return null;
  return { label, text: description, isJoined: false, line, detailLines };
};

/** "Inertia:" or "**Inertia**" on a line of its own, with its definition on the next line. */
const readNextLine: LayoutRule = ({ text: label, boldTerms, next: line }) => {
  const isLabel = label.endsWith(':') || boldTerms.includes(label);
  if (!isLabel || !line || !isDescription(line)) return null;
  const text = getOpeningText(line);
  return isDefiningWording(classifyWording(text))
    ? { label, text, isJoined: false, line, detailLines: line.children }
    : null;
};

/** The first rule that matches a line applies. */
const LAYOUT_RULES = [readTableRow, readEntry, readBoldOpening, readNestedLines, readNextLine];

export function findLabelledText(line: Line): LabelledText | null {
  for (const readLayout of LAYOUT_RULES) {
    const labelledText = readLayout(line);
    if (labelledText) return labelledText;
  }
  return null;
}
