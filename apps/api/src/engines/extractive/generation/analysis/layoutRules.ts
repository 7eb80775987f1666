import { isSelfContained } from '../text/filters';
import { DEFINITION_LABELS } from '../text/vocabulary';
import { countWords, getHeadStem, getTermKey } from '../text/words';
import { findSubject } from './context';
import { isProse, joinCellLines, type Line } from './lines';
import { parseLabel, spellsOutAcronym } from './terms';
import { classifyWording, isDefiningWording } from './wording';

const MIN_DESCRIPTION_WORDS = 3;
const MAX_DESCRIPTION_LINE_COUNT = 3;
const MAX_LABEL_WORDS = 4;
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
const GLOSSED_TERM = /^(?<label>(?:\S+ ){0,2}\S+) \((?<text>\p{Ll}[^()]+)\)$/u;
const DEFINITION_OPENING = /^(?:\p{Ll}|(?:An?|The|When)(?: \S+){5})/u;
const SENTENCE_OPENING = /^\p{Lu}\p{Ll}* \p{Ll}\S*(?: \S+){3}/u;
const OPEN_ENDING = / (?:are|by|for|in|includes?|is|of|to|with)$/;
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
    !(line.entry && countWords(line.entry.label) <= MAX_LABEL_WORDS) &&
    countWords(text) >= MIN_DESCRIPTION_WORDS &&
    WORD_OPENING.test(text) &&
    !line.boldTerms.some((term) => text.startsWith(term) && parseLabel(term)) &&
    isSelfContained(text.replace(USAGE_OPENING, '')) &&
    classifyWording(text) !== 'remark'
  );
}

/** Returns the first of `lines` that describes the line above them, and is complete without its own bullets. */
export function readDescription(lines: Line[]): string {
  const description = lines
    .slice(0, MAX_DESCRIPTION_LINE_COUNT)
    .find(
      (line) => line.type === 'listItem' && !OPEN_ENDING.test(line.text) && isDescription(line),
    );
  return description ? getOpeningText(description) : '';
}

/** The first cell is the term. Without a definition column, each other cell is named by its column. */
const readTableRow: LayoutRule = (line) => {
  if (!line.row || line.row.cells.includes('')) return null;
  const { cells, firstRowCells } = line.row;
  const hasHeader = firstRowCells.every(
    (cell) => /^\p{Lu}\p{L}/u.test(cell) && countWords(cell) <= MAX_LABEL_WORDS,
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

/** "**inertia** resistance to a change in motion", or "**Inertia** Bodies keep moving." */
const readBoldOpening: LayoutRule = (line) => {
  const [label] = line.boldTerms;
  if (!label || !line.text.startsWith(`${label} `) || isProse(line)) return null;
  const text = line.text.slice(label.length + 1);
  const isJoined = SENTENCE_OPENING.test(text);
  const isRestOfSentence =
    !isJoined && (/^\p{Ll}.*\.$|^\P{L}/u.test(text) || classifyWording(text) !== 'nounPhrase');
  return isRestOfSentence ? null : { label, text, isJoined, line, detailLines: line.children };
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
  const [line, ...detailLines] = children.filter(
    (child) => !child.row && !label.toLowerCase().endsWith(child.text.toLowerCase()),
  );
  if (!line || !parseLabel(label)) return null;
  const description = getOpeningText(line);
  const isIntroduction =
    isProse(line) &&
    description === line.sentences[0]?.source &&
    classifyWording(description) !== 'predicate';
  const isSubtitle = labelLine.type === 'heading' && SUBTITLE.test(description);
  if (isIntroduction || isSubtitle || !isDescription(line)) return null;
  return { label, text: description, isJoined: false, line, detailLines };
};

/** "Inertia (resistance to a change in motion)" as a whole line. */
const readGloss: LayoutRule = (line) => {
  const { label, text } = GLOSSED_TERM.exec(line.text)?.groups ?? {};
  if (!label || !text || classifyWording(text) !== 'nounPhrase') return null;
  return { label, text, isJoined: false, line, detailLines: [] };
};

/** A term on a line of its own, with its definition on the next line. */
const readNextLine: LayoutRule = ({ text: label, type, boldTerms, next: line }) => {
  const isMarked = label.endsWith(':') || boldTerms.includes(label);
  if (!line || (!isMarked && (type !== line.type || countWords(label) > MAX_LABEL_WORDS)))
    return null;
  const text = getOpeningText(line);
  // Without a colon or bold type, the two lines could be items of one list.
  if (!isMarked && !(DEFINITION_OPENING.test(text) && /^\p{Lu}[^.]+$/u.test(label))) return null;
  return isDescription(line) && isDefiningWording(classifyWording(text))
    ? { label, text, isJoined: false, line, detailLines: line.children }
    : null;
};

/** The first rule that matches a line applies. */
const LAYOUT_RULES = [
  readTableRow,
  readEntry,
  readBoldOpening,
  readNestedLines,
  readGloss,
  readNextLine,
];

export function findLabelledText(line: Line): LabelledText | null {
  for (const readLayout of LAYOUT_RULES) {
    const labelledText = readLayout(line);
    if (labelledText) return labelledText;
  }
  return null;
}
