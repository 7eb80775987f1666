import { flatMapYielding } from '../../../collections';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import type { Line } from '../analysis/lines';
import { BLANK } from '../text/blanks';
import { isSelfContained } from '../text/filters';
import { formatSentence } from '../text/sentences';
import { countWords } from '../text/words';
import { formatClozePrompt, type QuestionContent, type QuestionDraft } from './draft';

/** A trend has no card, so this sets its rank among the drafts. */
const DRAFT_QUALITY = 0.75;
const MIN_SENTENCE_WORDS = 7;
const MAX_SENTENCE_WORDS = 28;
/** Each verb with its opposite and with the absence of a change. */
const OUTCOMES = [
  ['increases', 'decreases', 'does not change'],
  ['increase', 'decrease', 'not change'],
  ['rises', 'falls', 'does not change'],
  ['rise', 'fall', 'not change'],
  ['raises', 'lowers', 'does not change'],
  ['reduces', 'increases', 'does not change'],
  ['goes up', 'goes down', 'stays the same'],
  ['go up', 'go down', 'stay the same'],
];
const CHANGE =
  '(?:(?:in|de)creas(?:e[sd]?|ing)|ris(?:es?|ing)|fall(?:s|ing)?|go(?:es)? (?:up|down)|higher|lower|greater|larger|smaller)';
const FINITE_OUTCOME = '(?:(?:in|de)creases|rises|falls|raises|lowers|reduces|goes (?:up|down))';
const BARE_OUTCOME =
  '(?<=(?:will|tends? to|causes? [^,]+ to) )(?:(?:in|de)crease|rise|fall|go (?:up|down))';
/** "As the depth increases, the pressure rises": a change, then the change that follows from it. */
const CAUSE_AND_EFFECT = new RegExp(
  String.raw`^(?<cause>(?:(?:as|when|if) [^,]*|an? )?\b${CHANGE}\b(?:(?!\b${CHANGE}\b).){4,}? )(?<!\b(?:and|or|the|an?|which|that) )(?<outcome>${FINITE_OUTCOME}|${BARE_OUTCOME})\b(?<rest>(?! (?:in|or|and|of|below|above|from|to|by) )[^,]*)$`,
  'i',
);
/** These give the direction away, or tie the sentence to an example. */
const UNFAIR_WORDING =
  /\b(?:also|too|as well|not|because|but|so|may|might|can|could|would|then|it|they|this|that|these|we|you|I)\b|\d|[;:–—(]/i;

function askForOutcome(text: string): QuestionContent | null {
  const { cause, outcome, rest = '' } = CAUSE_AND_EFFECT.exec(text)?.groups ?? {};
  const choices = OUTCOMES.find((verbs) => verbs.includes(outcome ?? ''));
  if (!cause || !outcome || !choices) return null;
  if (UNFAIR_WORDING.test(text) || new RegExp(CHANGE).test(rest) || !isSelfContained(text))
    return null;
  return { kind: 'mcq', prompt: formatClozePrompt(cause + BLANK + rest), choices, answer: outcome };
}

function draftFromLine(line: Line, topicName: string): QuestionDraft[] {
  if (line.type === 'heading') return [];
  return line.sentences.flatMap(({ text, source }) => {
    const wordCount = countWords(text);
    const content =
      wordCount >= MIN_SENTENCE_WORDS && wordCount <= MAX_SENTENCE_WORDS && askForOutcome(text);
    if (!content) return [];
    const variant = { content: { ...content, explanation: formatSentence(text) }, features: {} };
    return {
      source,
      line,
      topicName,
      subjectKey: text,
      isSure: true,
      quality: DRAFT_QUALITY,
      listVariants: () => [variant],
    };
  });
}

/** Asks in which direction one quantity changes with another. */
export function draftTrendQuestions({ topics }: MaterialAnalysis): Promise<QuestionDraft[]> {
  return flatMapYielding(topics, ({ name, lines }) =>
    lines.flatMap((line) => draftFromLine(line, name)),
  );
}
