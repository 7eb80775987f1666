import { capitalize } from '../../../titles';
import { isBoilerplate, isSelfContained } from '../text/filters';
import { getContentStems } from '../text/words';
import { isInExample, type Finding, type Line } from './lines';
import { readList } from './lists';
import { readProperty } from './properties';
import type { MaterialStyle } from './style';

const MAX_ANSWER_LENGTH = 400;
const MAX_ANSWER_COUNT = 3;
const MIN_QUESTION_WORDS = 2;
const QUESTION_MARKER = /^(?:q|question) ?\d*[:.)] ?/i;
const ANSWER_MARKER = /(?:^| )(?:a|ans|answer) ?\d*[:)] ?/i;
const SECOND_CHOICE = /(?:^|\s)\(?b\) |^b[.:] /i;
const OPEN_QUESTION =
  /^(?<question>(?:what|why|how|who|when|where|which) [^?.]{10,150}\?)[ –—>=;:-]*(?<answer>.*)$/i;
/** Any number of several digits but a year. */
const EXERCISE_VALUE = /\b\d{2,3}\b|\$\d/;
const PERSONAL_WORD =
  /\b(?:[Ii]|we|you|your|it|they|them|this|these|that|those|about|the following)\b/;

/** A prompt and its answer, both taken from the material. */
export interface Fact extends Finding {
  kind: 'question' | 'list' | 'property' | 'cloze';
  prompt: string;
  /** One entry, or the items of a list. */
  answers: string[];
}

export type FactContent = Pick<Fact, 'kind' | 'prompt' | 'answers'>;

/** True for "Q: ...", which the author wrote to be studied. */
export function isMarkedQuestion({ source }: Pick<Finding, 'source'>): boolean {
  return QUESTION_MARKER.test(source);
}

/** The first choice of a multiple-choice question is not its answer. */
function hasChoices({ source, next }: Line): boolean {
  return [source, next?.source, next?.next?.source].some((text) => SECOND_CHOICE.test(text ?? ''));
}

/** "Q: ..." with "A: ..." on the same or the next line. */
function readMarkedQuestion(line: Line): FactContent | null {
  if (!isMarkedQuestion(line) && !line.text.endsWith('?')) return null;
  if (hasChoices(line)) return null;
  const { next } = line;
  const isAnsweredBelow = next?.source.search(ANSWER_MARKER) === 0;
  const text = isAnsweredBelow ? `${line.text} ${next.source}` : line.text;
  const [prompt, answer] = text.replace(QUESTION_MARKER, '').split(ANSWER_MARKER);
  return prompt && answer ? { kind: 'question', prompt, answers: [answer] } : null;
}

function isDirectAnswer(text: string): boolean {
  const isOneSentence = !/[.?] /.test(text);
  return isOneSentence && !text.startsWith('(') && isSelfContained(text.replace(/^because /i, ''));
}

/** A question with its answer after it, or in nested bullets. */
function readOpenQuestion(line: Line): FactContent | null {
  const { text, type, children } = line;
  const { question, answer: inlineAnswer } = OPEN_QUESTION.exec(text)?.groups ?? {};
  if (
    !question ||
    type === 'table' ||
    PERSONAL_WORD.test(question) ||
    EXERCISE_VALUE.test(question) ||
    hasChoices(line)
  )
    return null;
  const bullets = children.filter((child) => child.type === 'listItem').map((child) => child.text);
  const answers = inlineAnswer ? [inlineAnswer] : bullets;
  const isUsable =
    getContentStems(question).length >= MIN_QUESTION_WORDS &&
    answers.length <= MAX_ANSWER_COUNT &&
    answers.every(isDirectAnswer);
  return isUsable ? { kind: 'question', prompt: question, answers } : null;
}

function readFact(line: Line, style: MaterialStyle): FactContent | null {
  const markedQuestion = readMarkedQuestion(line);
  if (markedQuestion || isInExample(line)) return markedQuestion;
  // In the title of a slide, a question opens a discussion.
  const openQuestion =
    line.passage.location?.kind === 'slide' && line.type === 'heading'
      ? null
      : readOpenQuestion(line);
  return openQuestion ?? readProperty(line, style) ?? readList(line, style);
}

export function findFacts(line: Line, style: MaterialStyle): Fact[] {
  const content = style.isSpoken || line.isSpeakerNote ? null : readFact(line, style);
  if (!content || isBoilerplate(content.prompt)) return [];
  const answerLength = content.answers.join('').length;
  if (answerLength === 0 || answerLength > MAX_ANSWER_LENGTH) return [];
  return [{ ...content, prompt: capitalize(content.prompt), source: line.source, line }];
}
