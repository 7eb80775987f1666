import { getMatchStrength, getWeightedMean } from '../../retrieval/matching';
import { convertToTerm, extractTerms, splitWords } from '../../retrieval/terms';
import type { Keyword } from '../../studyEngine';
import type { Sentence } from './sentences';

const PARENTHESES = /\([^()]*\)/g;
const MIN_NAME_OVERLAP = 0.7;

/** In these patterns, "#" stands for the subject. */
const DEFINING_PHRASES = [
  /^(?:\w+ ){0,3}# (?:is|are|was|were) (?:the|an?|when|defined)\b/,
  /^(?:the |an? )?# (?:is|are|was|were|occurs?|involves?|states?|says?)\b/,
  /# (?:refers? to|means?|is defined|which (?:is|are|means))\b/,
  /\b(?:called|known as|termed|referred to as|call (?:this|that|it)|define) (?:the |an? )?#(?= (?:and|or|which|that|is|are|because|in|as|the|a)\b|$)/,
];

/** How strongly each sign shows that a sentence defines the subject. */
const NAMED_SUBJECT_STRENGTH = 0.8;
const DEFINING_PHRASE_STRENGTH = 0.6;
const SECTION_START_STRENGTH = 0.5;

function namesSubject(name: string, keywords: Keyword[]): boolean {
  const terms = extractTerms(name.replace(PARENTHESES, ''));
  const matchedTerms = terms.filter((term) =>
    keywords.some((keyword) => getMatchStrength(keyword, [term]) > 0),
  );
  const requiredKeywords = keywords.filter(({ role }) => role !== 'optional');
  return (
    matchedTerms.length > terms.length / 2 &&
    getWeightedMean(requiredKeywords, (keyword) => getMatchStrength(keyword, terms)) >=
      MIN_NAME_OVERLAP
  );
}

function hasDefiningPhrase(text: string, keywords: Keyword[]): boolean {
  const subjectTerms = keywords.flatMap(({ terms }) => terms);
  const template = splitWords(text.replace(PARENTHESES, ''))
    .map((word) => (subjectTerms.includes(convertToTerm(word)) ? '#' : word))
    .join(' ')
    .replace(/#( (of |the )*#)+/g, '#');
  return DEFINING_PHRASES.some((pattern) => pattern.test(template));
}

/** Returns 0 for a sentence that only mentions the subject, and about 1 for its definition. */
export function getDefinitionStrength(sentence: Sentence, keywords: Keyword[]): number {
  const { text, boldTerms, label, index, passage } = sentence;
  const names = [...boldTerms, label ?? ''];
  const isSectionStart = index === 0 && passage.blocks[0]?.type === 'heading';
  return (
    NAMED_SUBJECT_STRENGTH * Number(names.some((name) => namesSubject(name, keywords))) +
    DEFINING_PHRASE_STRENGTH * Number(hasDefiningPhrase(text, keywords)) +
    SECTION_START_STRENGTH * Number(isSectionStart && namesSubject(passage.heading ?? '', keywords))
  );
}
