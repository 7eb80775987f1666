import { isAssertion } from '../text/filters';
import { EMPTY_ANSWERS, PROPERTY_LABELS } from '../text/vocabulary';
import { countWords, getTermKey, mentionsTerm } from '../text/words';
import { findSubject } from './context';
import type { FactContent } from './facts';
import { isListLabel } from './labels';
import type { Line } from './lines';
import type { MaterialStyle } from './style';
import { isPlausibleTerm } from './terms';
import { classifyWording } from './wording';

const MAX_LABEL_WORDS = 2;
const EMPHASIS = /^(?:common|key|main|major) /i;

/** Returns "Beta blockers: side effects" for the label "Side effects" under "Beta blockers". */
export function formatPropertyPrompt(
  label: string,
  line: Line,
  style: MaterialStyle,
): string | null {
  const isProperty =
    PROPERTY_LABELS.has(getTermKey(label.replace(EMPHASIS, ''))) ||
    (style.repeatedLabels.has(label) &&
      isPlausibleTerm(label) &&
      countWords(label) <= MAX_LABEL_WORDS);
  const subject = isProperty && findSubject(line);
  if (!subject || isListLabel(subject) || mentionsTerm(subject, label)) return null;
  // A label that recurs under one subject belongs to the lines between its occurrences.
  const isUnique = line.parent?.children.every(
    (sibling) => sibling === line || !sibling.text.startsWith(label),
  );
  return isUnique
    ? `${subject}: ${label.replace(/\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase())}`
    : null;
}

export function readProperty(line: Line, style: MaterialStyle): FactContent | null {
  if (!line.entry) return null;
  const { label, text } = line.entry;
  const prompt = formatPropertyPrompt(label, line, style);
  return prompt &&
    isAssertion(text) &&
    classifyWording(text) !== 'remark' &&
    !EMPTY_ANSWERS.has(text.toLowerCase())
    ? { kind: 'property', prompt, answers: [text] }
    : null;
}
