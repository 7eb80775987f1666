import { flatMapYielding, rankBy, removeDuplicates } from '../../../collections';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { isInExample, type Line } from '../analysis/lines';
import type { MaterialText } from '../analysis/materialText';
import { isClause } from '../content/claims';
import { BLANK } from '../text/blanks';
import { isSelfContained } from '../text/filters';
import { isEverydayTerm, isTechnicalTerm } from '../text/wordFrequency';
import { countWords, getTermKey, mentionsTerm } from '../text/words';
import { findKeyPhrases, listNounCompounds, type KeyPhrase } from '../topics/keyPhrases';
import { listCategories } from './categories';
import { convertToQuizTerm, type ChoiceTerm, type QuizTerm } from './quizTerms';
import { classifyTerm } from './termKinds';

const MAX_TERM_COUNT = 30;
const MAX_CHOICE_COUNT = 12;
const MAX_LINES_PER_TERM = 40;
const MAX_CLOZES_PER_TERM = 3;
const SENTENCE_WORDS = { min: 7, max: 32 };

/** Each ties a sentence to the speaker, the moment or the board. */
const SITUATED_PATTERNS = Object.values({
  person: /\b(?:I|me|my|us|we|our|he|she|his|her)\b|['’](?:ll|ve|d)\b/i,
  demonstrative: /\b(?:this|these|those|here|now|(?:of|in|to|at|on|for|do|with) that)\b/i,
  filler: /\b(?:going|gonna|things?|stuff|(?:sort|kind) of|okay|example)\b/i,
  chart:
    /\b(?:axis|(?:on|at) the (?:left|right|top|bottom)|(?:blue|green|pink|red) (?:curve|line))\b/i,
  shorthand: /[–—?\\|$=]| [-,]|->/,
});

interface KeyTerms {
  /** The first plain statements that use each term. */
  clozes: QuizTerm[];
  /** Wrong choices for a material that defines too few. */
  choices: ChoiceTerm[];
}

function isSubjectTerm({ text }: KeyPhrase): boolean {
  const isName = /(?:^| )\p{Lu}\p{Ll}+$/u.test(text);
  return !isName && (isTechnicalTerm(text) || (text.includes(' ') && !isEverydayTerm(text)));
}

function isPlainStatement(text: string): boolean {
  const wordCount = countWords(text);
  return (
    wordCount >= SENTENCE_WORDS.min &&
    wordCount <= SENTENCE_WORDS.max &&
    !SITUATED_PATTERNS.some((pattern) => pattern.test(text)) &&
    isSelfContained(text) &&
    isClause(text)
  );
}

function listClozes(
  key: string,
  line: Line,
  topicName: string,
  material: MaterialText,
): QuizTerm[] {
  if (line.type === 'heading' || isInExample(line)) return [];
  return line.sentences.flatMap(({ text, source }): QuizTerm[] => {
    if (!mentionsTerm(text, key) || !isPlainStatement(text)) return [];
    const term = listNounCompounds(text).find((compound) => getTermKey(compound) === key);
    if (!term) return [];
    const mention = { kind: 'concept', form: 'statement', evidence: 'mention' } as const;
    const cloze = convertToQuizTerm({
      ...mention,
      term,
      text,
      source,
      line,
      topicName,
      isProperName: false,
      quality: 0,
      material,
    });
    return cloze.clue?.text.split(BLANK).length === 2 ? [{ ...cloze, hasCard: false }] : [];
  });
}

function convertToChoice({ text: term }: KeyPhrase): ChoiceTerm {
  const choice = { term, text: term, isProperName: false, clue: null, hasCard: false, quality: 0 };
  return { ...choice, termKind: classifyTerm(choice), categories: listCategories(term, '') };
}

/** Finds the material's most repeated technical terms. */
export async function findKeyTerms(analysis: MaterialAnalysis): Promise<KeyTerms> {
  const { topics, concepts } = analysis;
  const topicNames = new Map(
    topics.flatMap(({ name, lines }) => lines.map((line) => [line, name])),
  );
  const keyPhrases = await findKeyPhrases(
    [...topicNames.keys()],
    concepts.map(({ term }) => term),
  );
  const keyTerms = rankBy(
    keyPhrases.filter(isSubjectTerm),
    ({ weight, mentionLines }) => weight * mentionLines.length,
  );
  const clozes = await flatMapYielding(
    keyTerms.slice(0, MAX_TERM_COUNT),
    ({ text, mentionLines }) =>
      [...new Set(mentionLines)]
        .slice(0, MAX_LINES_PER_TERM)
        .flatMap((line) => listClozes(getTermKey(text), line, topicNames.get(line) ?? '', analysis))
        .slice(0, MAX_CLOZES_PER_TERM),
  );
  return {
    clozes: removeDuplicates(clozes, ({ source }) => source),
    choices: keyTerms.slice(0, MAX_CHOICE_COUNT).map(convertToChoice),
  };
}
