import { capitalize, CONTINUATION_SUFFIX } from '../../../titles';
import { isAssertion, isBoilerplate, isSelfContained } from '../text/filters';
import { PROPERTY_LABELS } from '../text/vocabulary';
import { countWords, getContentStems, getTermKey } from '../text/words';
import { isListLabel, splitLabel } from './labels';
import type { Finding, Line } from './lines';
import { isNounTerm, parseLabel } from './terms';

const MAX_ANSWER_LENGTH = 400;
const MAX_ANSWER_COUNT = 3;
const MIN_QUESTION_WORDS = 2;
const MAX_LIST_ITEM_COUNT = 8;
const MAX_LIST_ITEM_WORDS = 8;
const MIN_MEMBER_COUNT = 3;
const PLURAL_COMPOUND = /^(?:[\p{L}-]+ ){1,2}\p{L}+[^siu]s:?$/u;
const MEMBER_NAME = /^[\p{L}-]+(?: [\p{L}-]+){0,2}$/u;
const QUESTION_MARKER = /^(?:q|question) ?\d*[:.)] ?/i;
const ANSWER_MARKER = /(?:^| )(?:a|ans|answer) ?\d*[:)] ?/i;
const OPEN_QUESTION =
  /^(?<question>(?:what|why|how|who|when|where|which) [^?.]{10,150}\?)[ –—>=-]*(?<answer>.*)$/i;
const PERSONAL_WORD =
  /\b(?:[Ii]|we|you|your|it|they|them|this|these|that|those|about|the following)\b/;

/** A prompt and its answer, both taken from the material. */
export interface Fact extends Finding {
  kind: 'question' | 'list' | 'property' | 'cloze';
  prompt: string;
  /** One entry, or the items of a list. */
  answers: string[];
}

type FactContent = Pick<Fact, 'kind' | 'prompt' | 'answers'>;

/** "Q: ..." with "A: ..." on the same or the next line. */
function readMarkedQuestion(line: Line, nextLine: Line | undefined): FactContent | null {
  if (!QUESTION_MARKER.test(line.source) && !line.text.endsWith('?')) return null;
  const isAnsweredBelow = nextLine?.source.search(ANSWER_MARKER) === 0;
  const text = isAnsweredBelow ? `${line.text} ${nextLine.source}` : line.text;
  const [prompt, answer] = text.replace(QUESTION_MARKER, '').split(ANSWER_MARKER);
  return prompt && answer ? { kind: 'question', prompt, answers: [answer] } : null;
}

function isDirectAnswer(text: string): boolean {
  const isOneSentence = !/[.?] /.test(text);
  return isOneSentence && !text.startsWith('(') && isSelfContained(text.replace(/^because /i, ''));
}

/** A question with its answer after it, or in nested bullets. */
function readOpenQuestion({ text, type, children }: Line): FactContent | null {
  const { question, answer: inlineAnswer } = OPEN_QUESTION.exec(text)?.groups ?? {};
  if (!question || type === 'table' || PERSONAL_WORD.test(question)) return null;
  const bullets = children.filter((child) => child.type === 'listItem').map((child) => child.text);
  const answers = inlineAnswer ? [inlineAnswer] : bullets;
  const isUsable =
    getContentStems(question).length >= MIN_QUESTION_WORDS &&
    answers.length <= MAX_ANSWER_COUNT &&
    answers.every(isDirectAnswer);
  return isUsable ? { kind: 'question', prompt: question, answers } : null;
}

/** "Igneous rocks" above bullets that are only names. */
function isCategory({ text, type, children }: Line): boolean {
  return (
    type === 'listItem' &&
    PLURAL_COMPOUND.test(text) &&
    children.length >= MIN_MEMBER_COUNT &&
    children.every((child) => MEMBER_NAME.test(child.text) && isNounTerm(child.text)) &&
    parseLabel(text) !== null
  );
}

/** "Types of rock", with the items after a colon or in bullets. */
function readList(line: Line): FactContent | null {
  const { text, children } = line;
  const { label = text, text: inlineItems } = splitLabel(text) ?? {};
  if (!isListLabel(label) && !isCategory(line)) return null;
  // The rest of a continued list is on another slide.
  if (CONTINUATION_SUFFIX.test(label) || !isSelfContained(label.replace(/:$|^the /gi, '')))
    return null;
  const items =
    inlineItems?.replace(/\.$/, '').split(/[,;] (?:and )?(?![^(]*\))/) ??
    children
      .filter((child) => child.type === 'listItem')
      .map((child) => splitLabel(child.text)?.label ?? child.text);
  const isMemorable =
    items.length > 1 &&
    items.length <= MAX_LIST_ITEM_COUNT &&
    items.every((item) => countWords(item) <= MAX_LIST_ITEM_WORDS && isAssertion(item));
  return isMemorable
    ? { kind: 'list', prompt: label.replace(/(?: include| are)?:?$/, ''), answers: items }
    : null;
}

/** "Side effects: ..." under "Beta blockers". */
export function readProperty({ text, parent }: Line): FactContent | null {
  const parts = splitLabel(text);
  if (!parts || !PROPERTY_LABELS.has(getTermKey(parts.label)) || !isAssertion(parts.text))
    return null;
  const subject = parent && parseLabel(splitLabel(parent.text)?.label ?? parent.text);
  return subject
    ? {
        kind: 'property',
        prompt: `${subject.term}: ${parts.label.toLowerCase()}`,
        answers: [parts.text],
      }
    : null;
}

export function findFacts(line: Line, nextLine: Line | undefined): Fact[] {
  const content =
    readMarkedQuestion(line, nextLine) ??
    readOpenQuestion(line) ??
    readList(line) ??
    readProperty(line);
  if (!content || isBoilerplate(content.prompt)) return [];
  const answerLength = content.answers.join('').length;
  if (answerLength === 0 || answerLength > MAX_ANSWER_LENGTH) return [];
  return [{ ...content, prompt: capitalize(content.prompt), source: line.source, line }];
}
