import { removeDuplicates } from '../../collections';
import { sumBy } from '../../retrieval/matching';
import { isProse } from './context';
import type { Sentence } from './sentences';

const MAX_LINE_COUNT = 3;
const MAX_TOTAL_LENGTH = 260;
/** A label or a heading applies to this many lines below it. */
const MAX_LABEL_DISTANCE = 3;
/** "Name:" and "Email:" say nothing without the label above them. */
const OWN_LABEL = /^(?!name|e-?mail)[^|:]{2,70}:(\s|$)/i;
const BARE_LABEL = /^[\p{L} ]{2,25}([[(][\p{L} ]+[\])])?$/u;
const ROOM_LABEL = /^(class ?)?(room|place|location|where)$/i;

/** Receives a line, preceded by the heading and the label that apply to it. */
type LinePredicate = (line: string) => boolean;

/** A fact of the syllabus that similar lines must not stand in for, such as one homework's date. */
export interface CourseFact {
  isStatement: LinePredicate;
  /** Narrows the statements, if it accepts any. */
  isPreferred?: LinePredicate;
  /** Accepts what to offer if there is no statement, such as "Exam 1" for "the midterm". */
  isAlternative?: LinePredicate;
  /** Accepts what to offer if there is no alternative either. */
  isMention?: LinePredicate;
}

/** Returns the line that says what an unlabelled line is, such as "Office hours:" above "Mon 2-3". */
function findLabelLine(sentence: Sentence): Sentence | undefined {
  const { siblings, index } = sentence;
  if (OWN_LABEL.test(sentence.text)) return undefined;
  return siblings
    .slice(Math.max(0, index - MAX_LABEL_DISTANCE), index)
    .findLast(({ text, cells }) => BARE_LABEL.test(text) || (OWN_LABEL.test(text) && !cells));
}

function getLabelText(sentence: Sentence): string {
  const isSelfContained = OWN_LABEL.test(sentence.text) && sentence.block.type !== 'listItem';
  if (isProse(sentence) || isSelfContained) return '';
  const heading = sentence.index < MAX_LABEL_DISTANCE ? sentence.passage.heading : null;
  return [heading, findLabelLine(sentence)?.text]
    .map((label) => (label ? `${label}\n` : ''))
    .join('');
}

/** Omits a line that is accepted only because its label is. */
function filterLines(sentences: Sentence[], isAccepted?: LinePredicate): Sentence[] {
  if (!isAccepted) return [];
  return sentences.filter((sentence) => {
    const labelText = getLabelText(sentence);
    return (
      isAccepted(labelText + sentence.text) && (isAccepted(sentence.text) || !isAccepted(labelText))
    );
  });
}

function limitLines(sentences: Sentence[]): Sentence[] {
  const lines = removeDuplicates(sentences, ({ text }) => text).slice(0, MAX_LINE_COUNT);
  while (lines.length > 1 && sumBy(lines, ({ text }) => text.length) > MAX_TOTAL_LENGTH)
    lines.pop();
  return lines;
}

/** Adds the label that the statement depends on, and a next line that continues it. */
function addContext(statement: Sentence, { isStatement }: CourseFact): Sentence[] {
  const { text, siblings, index } = statement;
  const next = siblings[index + 1];
  const isContinued = /(,| and)$/.test(text) || ROOM_LABEL.test(next?.label ?? '');
  return [
    statement,
    isStatement(text) ? undefined : findLabelLine(statement),
    isContinued ? next : undefined,
  ].filter((line) => line !== undefined);
}

/** Returns the first few of `sentences` that state `fact`. */
export function selectStatements(sentences: Sentence[], fact: CourseFact): Sentence[] {
  const statements = filterLines(sentences, fact.isStatement);
  const preferredStatements = filterLines(statements, fact.isPreferred);
  return limitLines(preferredStatements.length > 0 ? preferredStatements : statements).flatMap(
    (statement) => addContext(statement, fact),
  );
}

/** Returns the closest of `sentences` to a fact that none of them states. */
export function selectClosestLines(sentences: Sentence[], fact: CourseFact): Sentence[] {
  const alternatives = filterLines(sentences, fact.isAlternative);
  return alternatives.length > 0
    ? limitLines(alternatives)
    : filterLines(sentences, fact.isMention).slice(0, 1);
}
