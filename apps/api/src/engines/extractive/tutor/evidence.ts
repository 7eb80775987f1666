import { isEverydayWord } from '../../retrieval/englishFrequency';
import {
  getMatchStrength,
  getWeightedMean,
  isInMaterial,
  listRequiredKeywords,
} from '../../retrieval/matching';
import { normalizeQuestion } from '../../retrieval/questionWords';
import type { Keyword } from '../../studyEngine';
import { getCoverage } from './coverage';
import { getDefinitionStrength } from './definitions';
import { getQuestionType, type QuestionType } from './questionTypes';
import { hasAnswerType } from './rankSentences';
import type { Sentence } from './sentences';

/** By keyword count, from 1. A longer question has more words that only paraphrase the material. */
const MIN_COVERAGES = [0.5, 0.62, 0.56, 0.5, 0.42];
const MIN_LONG_QUESTION_COVERAGE = 0.33;
const MAX_MISSING_SHARE = 0.4;
const MAX_MISSING_TECHNICAL_SHARE = 0.28;
const MIN_DIRECT_ANSWER_COVERAGE = 0.5;
const MIN_DIRECT_FACT_COVERAGE = 0.72;
const MAX_NAME_SPAN = 3;

/** A name after at most this many terms is taken as the sentence's grammatical subject. */
const MAX_SUBJECT_OFFSET = 1;
const MAX_PASSING_MENTION_COUNT = 2;

const NAME_QUESTION =
  /^(?:(?:what (?:is|are|was|were)|whats|define|explain) |how (?:does|do) (?=.* work$)|what did (?=.* do$))(?:the |an? )?(\S+(?: \S+){0,2}?)(?: work| do)?$/;

/** True if much of the question is nowhere in the material. A technical word is rarely a paraphrase. */
function isOffTopic(keywords: Keyword[]): boolean {
  const missingShare = getWeightedMean(keywords, (keyword) => Number(!isInMaterial(keyword)));
  const missingTechnicalShare = getWeightedMean(keywords, (keyword) =>
    Number(!isInMaterial(keyword) && !isEverydayWord(keyword.word)),
  );
  return missingShare > MAX_MISSING_SHARE || missingTechnicalShare > MAX_MISSING_TECHNICAL_SHARE;
}

function coversKeywords(sentence: Sentence, keywords: Keyword[]): boolean {
  if (keywords.length === 0) return true;

  // With the full weights, one rare word would prove a question whose other words are absent.
  const leveledKeywords = keywords.map((keyword) => ({
    ...keyword,
    weight: Math.sqrt(keyword.weight),
  }));
  return (
    getCoverage(sentence, leveledKeywords) >=
    (MIN_COVERAGES[keywords.length - 1] ?? MIN_LONG_QUESTION_COVERAGE)
  );
}

function asksForName(question: string, keywords: Keyword[]): boolean {
  if (getQuestionType(question)?.maxFactCount) return false;
  const name = NAME_QUESTION.exec(normalizeQuestion(question))?.[1];
  // Words are counted, not compared, because a keyword may be a corrected spelling.
  return name?.split(' ').length === listRequiredKeywords(keywords).length;
}

/** The first two words identify a name. The material may omit a third, such as "theory". */
function includesName(terms: string[], keywords: Keyword[]): boolean {
  return keywords.slice(0, 2).every((keyword) => getMatchStrength(keyword, terms) > 0);
}

function hasName({ terms, headingTerms }: Sentence, keywords: Keyword[]): boolean {
  return terms.some((_term, index) =>
    includesName([...headingTerms, ...terms.slice(index, index + MAX_NAME_SPAN)], keywords),
  );
}

/** False for a sentence that mentions the name while it is about something else. */
function isAboutName(sentence: Sentence, keywords: Keyword[]): boolean {
  return (
    includesName(sentence.headingTerms, keywords) ||
    includesName(sentence.terms.slice(0, keywords.length + MAX_SUBJECT_OFFSET), keywords) ||
    getDefinitionStrength(sentence, keywords) > 0
  );
}

/** True if one of the sentences has enough of the question to show that the material covers it. */
export function hasEvidence(sentences: Sentence[], keywords: Keyword[], question: string): boolean {
  const ownKeywords = keywords.filter(({ role }) => role === 'own');
  const inheritedKeywords = keywords.filter(({ role }) => role === 'inherited');
  if (isOffTopic(ownKeywords) || isOffTopic(inheritedKeywords)) return false;

  const matches = sentences.filter(
    (sentence) =>
      coversKeywords(sentence, ownKeywords) && coversKeywords(sentence, inheritedKeywords),
  );
  if (!asksForName(question, keywords)) return matches.length > 0;

  // "What is the cell cycle" is not covered by a sentence about some other cycle in a cell.
  const mentions = matches.filter((sentence) => hasName(sentence, ownKeywords));
  return (
    mentions.length > MAX_PASSING_MENTION_COUNT ||
    mentions.some((sentence) => isAboutName(sentence, ownKeywords))
  );
}

/** False if the sentence matches in part, through synonyms only, or without the requested fact. */
export function isDirectAnswer(
  sentence: Sentence,
  keywords: Keyword[],
  question: string,
  type?: QuestionType,
): boolean {
  if (asksForName(question, keywords) && !isAboutName(sentence, keywords)) return false;

  const ownKeywords = keywords.filter(({ role }) => role === 'own');
  const hasKeyword = (keyword: Keyword): boolean =>
    getCoverage(sentence, [{ ...keyword, relatedTerms: [] }]) > 0;
  if (ownKeywords.length > 0 && !ownKeywords.some(hasKeyword)) return false;

  const coverage = getCoverage(sentence, listRequiredKeywords(keywords));
  // The date of a similar item is worse than no date, so a fact needs the closer match.
  return type?.maxFactCount
    ? coverage >= MIN_DIRECT_FACT_COVERAGE && hasAnswerType(sentence, keywords, type)
    : coverage >= MIN_DIRECT_ANSWER_COVERAGE;
}
