import { getMatchStrength, getWeightedMean, listRequiredKeywords } from '../../retrieval/matching';
import { convertToTerm, extractTerms, splitWords } from '../../retrieval/terms';
import type { Keyword } from '../../studyEngine';
import type { Sentence } from './sentences';

const PARENTHESES = /\([^()]*\)/g;
const MIN_NAME_OVERLAP = 0.7;

/** In these patterns, "#" stands for the subject. */
const DEFINING_PHRASES = [
  /^(?:\w+ ){0,3}# (?:is|are|was|were) (?:the|an?|when|defined)\b/,
  /^(?:the |an? )?# (?:is|are|was|were|occurs?|involves?|states?|says?)\b/,
  /# (?:refers? to|means?|is defined|which)\b/,
  /\b(?:called|known as|termed|referred to as|call (?:this|that|it)|define) (?:the |an? )?#(?= (?:and|or|which|that|is|are|because|in|as|the|a)\b|$)/,
];

/** How strongly each sign shows that a sentence defines the subject. */
const NAMED_SUBJECT_STRENGTH = 0.8;
const DEFINING_PHRASE_STRENGTH = 0.6;
const SECTION_START_STRENGTH = 0.5;

const DEFINITION_START =
  /^(An? |The )?(\p{L}[\p{L}’'-]{2,}(?: [\p{L}’'-]{2,}){0,2}?) (is|are|was|were) (?:(the|an?) )?/u;
const NON_NAME_WORD =
  /\b(this|that|these|those|there|here|they|she|what|which|one|another|other|each|its|their|his|her|our|your|and|but|example|result|answer|reason)\b/i;

export interface Definition {
  /** With its trailing space, or empty. */
  article: string;
  name: string;
  verb: string;
}

/** Parses a sentence that starts like "Osmosis is the ..." or "**Loyalists** were ...". */
export function parseDefinition(text: string, boldTerms: string[]): Definition | null {
  const [, article = '', name, verb = '', nextArticle] = DEFINITION_START.exec(text) ?? [];
  if (!name) return null;
  const isPlainDefinition = nextArticle && article !== 'The ' && !NON_NAME_WORD.test(name);
  return isPlainDefinition || boldTerms.includes(name) ? { article, name, verb } : null;
}

function isKeywordTerm(term: string, keywords: Keyword[]): boolean {
  return keywords.some((keyword) => getMatchStrength(keyword, [term]) > 0);
}

function namesSubject(name: string, keywords: Keyword[]): boolean {
  const terms = extractTerms(name.replace(PARENTHESES, ''));
  const matchedTerms = terms.filter((term) => isKeywordTerm(term, keywords));
  const requiredKeywords = listRequiredKeywords(keywords);
  return (
    matchedTerms.length > terms.length / 2 &&
    getWeightedMean(requiredKeywords, (keyword) => getMatchStrength(keyword, terms)) >=
      MIN_NAME_OVERLAP
  );
}

export function isHeadingTopic({ passage }: Sentence, keywords: Keyword[]): boolean {
  return namesSubject(passage.heading ?? '', keywords);
}

export function definesSubject({ text, boldTerms }: Sentence, keywords: Keyword[]): boolean {
  const definition = parseDefinition(text, boldTerms);
  return definition !== null && namesSubject(definition.name, keywords);
}

export function definesOtherTerm(sentence: Sentence, keywords: Keyword[]): boolean {
  const name = parseDefinition(sentence.text, sentence.boldTerms)?.name ?? '';
  return !extractTerms(name).every((term) => isKeywordTerm(term, keywords));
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
    SECTION_START_STRENGTH * Number(isSectionStart && isHeadingTopic(sentence, keywords))
  );
}
