import type { Definition } from '../analysis/definition';
import type { Finding } from '../analysis/lines';
import { classifyWording, type Wording } from '../analysis/wording';
import { BLANK, maskTerm } from '../text/blanks';
import { isAssertion } from '../text/filters';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { countWords } from '../text/words';
import { listSharedRoots, revealsTerm } from './giveaways';

/** A first part of this many words identifies its term without the parts after it. */
const MIN_COMPLETE_WORDS = 7;
const MAX_BRIEF_WORDS = 8;
const SHORT_CONTINUATION = /^(?:It|They) (?!.*\b(?:also|you)\b|is \w+ (?:to|that) ).{1,130}$/;
const PART_BOUNDARY = /(?:(?<=[\p{Ll})]{3})\.|;) (?=\p{Lu})/u;
/** The note may abbreviate the answer. */
const NOTE_AFTER_BLANK = new RegExp(String.raw`(?<=${BLANK}) \([^)]*\)`, 'g');
const ALIAS_BLANK = new RegExp(
  `(?<=${BLANK})(?:, (?:or|also \\w+(?: as)?) (?:the |a\\(n\\) )?${BLANK},?| or ${BLANK})`,
  'g',
);
const BLANK_SUBJECT = new RegExp(
  String.raw`^(?:(?:the|a\(n\)) )?${BLANK} (?:is |are )?(?<predicate>(?!is |are |can |may |also )\p{Ll}[^_.]+)$`,
  'iu',
);
/** In "The _____ between two plates is a fault", the subject goes on after the blank. */
const SUBJECT_CONTINUATION = compilePattern('^ (ADP|SCONJ|CCONJ|that|which|who)');
const AUTHOR_AND_YEAR = / ?\(\p{Lu}[^()]* (?:19|20)\d\d\)/gu;
/** "Turning to rivers, _____ is ..." and "_____, for instance, is ..." */
const TRANSITION = new RegExp(
  `^(?:(?!During|According)\\w+ing [^,]*|\\w+), (?=(?:the |a\\(n\\) )?${BLANK})|(?<=${BLANK})(?:, for \\w+,| (?:then|therefore|thus)\\b)`,
  'g',
);

/** What a question says about a term without naming it. */
export interface Clue {
  text: string;
  /** A cloze is a sentence with a blank for the term. */
  wording: Wording | 'cloze';
}

type ClueSource = Pick<Definition, 'term' | 'alias' | 'text' | 'form'> & Partial<Finding>;

function selectMainPart(text: string): string {
  const [firstPart = ''] = text.split(PART_BOUNDARY);
  return countWords(firstPart) >= MIN_COMPLETE_WORDS ? firstPart : text;
}

function maskNames(text: string, { term, alias = term }: ClueSource): string {
  return maskTerm(maskTerm(text, term), alias)
    .replace(NOTE_AFTER_BLANK, '')
    .replace(ALIAS_BLANK, '')
    .replace(AUTHOR_AND_YEAR, '')
    .replace(TRANSITION, '')
    .replace(/\.$/, '');
}

/** In "The density of a rock is its mass per volume", the pronoun needs the start of the sentence. */
function findFullSentence({ term, text, source, line }: ClueSource): string | undefined {
  if (!/\bits?\b/.test(text) || !source?.includes(`${term} of `)) return undefined;
  return line?.sentences.find((sentence) => sentence.source === source)?.text;
}

/** Returns null if the definition cannot be stated without its term. */
export function writeClue(definition: ClueSource): Clue | null {
  const sentence = definition.form === 'statement' ? definition.text : findFullSentence(definition);
  const text = maskNames(sentence ?? selectMainPart(definition.text), definition);
  if (revealsTerm(text, definition.term) || text.includes(BLANK) !== Boolean(sentence)) return null;
  return { text, wording: sentence ? 'cloze' : classifyWording(text) };
}

export function findNextSentence({ line, source }: Finding): string {
  const index = line.sentences.findIndex((sentence) => sentence.source === source);
  return index < 0 ? '' : (line.sentences[index + 1]?.text ?? '');
}

/** "A dark rock" fits many terms. "It forms at ridges", from the next sentence, narrows them down. */
export function extendDescription(definition: Definition, text: string): string {
  const nextSentence = findNextSentence(definition);
  const canExtend =
    definition.evidence === 'description' &&
    countWords(text) <= MAX_BRIEF_WORDS &&
    SHORT_CONTINUATION.test(nextSentence) &&
    isAssertion(nextSentence) &&
    listSharedRoots(nextSentence, definition.term).length === 0;
  return canExtend ? `${text}. ${nextSentence}` : text;
}

/** Returns the clue as a choice: "_____ holds back floods" gives "holds back floods". */
export function convertToDescription(clue: Clue | null): Clue | null {
  if (clue?.wording !== 'cloze') return clue;
  const predicate = BLANK_SUBJECT.exec(clue.text)?.groups?.predicate;
  return predicate && !matchesPattern(predicate, SUBJECT_CONTINUATION)
    ? { text: predicate, wording: 'predicate' }
    : null;
}
