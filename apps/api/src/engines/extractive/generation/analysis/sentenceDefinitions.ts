import { isAssertion, isSelfContained } from '../text/filters';
import { findMatches, tagText } from '../text/tokenPattern';
import type { Definition } from './definition';
import type { Line } from './lines';
import { SENTENCE_RULES, type SentenceRule } from './sentenceRules';
import { isPlausibleTerm } from './terms';

const MAX_STATEMENT_LENGTH = 380;
const NEIGHBOR_COUNT = 2;
/** A sentence whose opening refers back to the one before it. */
const CONTINUATION =
  /^(?:It(?! (?:is|was|would be) (?:\w+ ){1,2}(?:to|that)\b)|They|(?:(?:Under|In|On|With) )?[Tt]h(?:is|ese)|On that|\w+(?:ed|nt) by [^,]+, the) /;
const PRONOUN_DEFINITION =
  /^(?:that|it|this)(?:(?:['’]s| is| means) (?=(?:an?|the|how|when|what) )| (?:says|states|means) that )(?<phrase>.{15,}?)\.?$/i;

/** The cleaned text of a sentence and of its neighbors in the same line. */
interface SentenceContext {
  earlierTexts: string[];
  text: string;
  laterTexts: string[];
}

type Meaning = Pick<Definition, 'text' | 'form'>;

/** Returns the sentence with the earlier sentences that it depends on, if they fit a card. */
function readStatement(
  { earlierTexts, text }: SentenceContext,
  rule: SentenceRule,
): Meaning | null {
  const texts = [...earlierTexts, text];
  const openingTexts = rule.definedIn === 'previousSentence' ? earlierTexts : texts;
  const startIndex = openingTexts.findLastIndex(isSelfContained);
  const statementTexts = texts.slice(startIndex);
  if (startIndex < 0 || !statementTexts.every(isAssertion)) return null;
  if (rule.evidence === 'subject' && statementTexts.length > 1) return null;
  const statement = statementTexts.join(' ');
  return statement.length <= MAX_STATEMENT_LENGTH ? { text: statement, form: 'statement' } : null;
}

function readPhrase(phrase: string | undefined): Meaning | null {
  // "One in which ..." and "Each stack of ..." refer to nothing earlier.
  const opening = /^(?:one|each|the \w+(?= \w+ (?:in|of) )) /i;
  if (!phrase || !isSelfContained(phrase.replace(opening, ''))) return null;
  const startsInQuotation = /^[^“]*”/.test(phrase);
  if (startsInQuotation) return null;
  const balancedPhrase = phrase.replace(/^([^(]*)\).*/, '$1').replace(/“[^”]*$/, '$&”');
  return { text: balancedPhrase, form: 'phrase' };
}

/** Turns "zoning laws, which limit heights" into "zoning laws limit heights". */
function readPredicate(term: string, predicate: string | undefined): Meaning | null {
  const meaning = readPhrase(predicate);
  if (!meaning || /^\w+ing /.test(meaning.text)) return meaning;
  return { text: `${term} ${meaning.text}`, form: 'statement' };
}

function readMeaning(
  context: SentenceContext,
  rule: SentenceRule,
  { term = '', phrase, predicate }: Partial<Record<string, string>>,
): Meaning | null {
  if (rule.definedIn === 'nextSentence') {
    const phrases = context.laterTexts.map((text) => PRONOUN_DEFINITION.exec(text)?.groups?.phrase);
    const [nextText = ''] = context.laterTexts;
    return readPhrase(phrases[0] ?? (/^It\b/.test(nextText) ? phrases[1] : undefined));
  }
  return phrase
    ? readPhrase(phrase)
    : (readStatement(context, rule) ?? readPredicate(term, predicate));
}

/** A pronoun that opens the next sentence refers to the term if the term opens or ends this one. */
function findContinuation(
  term: string,
  { text, laterTexts }: SentenceContext,
  line: Line,
): string | undefined {
  const [nextText = ''] = laterTexts;
  const isAntecedent =
    text.replace(/^(?:an?|the) /i, '').startsWith(term) ||
    text.endsWith(`${term}.`) ||
    line.boldTerms.includes(term);
  return isAntecedent && CONTINUATION.test(nextText) && isAssertion(nextText)
    ? nextText
    : undefined;
}

/** Finds the definitions that the wording of a paragraph or list item marks. */
export function findSentenceDefinitions(line: Line): Definition[] {
  const texts = line.sentences.map((sentence) => sentence.text);
  const definitions: Definition[] = [];
  for (const [index, { text, source }] of line.sentences.entries()) {
    const taggedText = tagText(text, line.boldTerms);
    const context = {
      earlierTexts: texts.slice(Math.max(0, index - NEIGHBOR_COUNT), index),
      text,
      laterTexts: texts.slice(index + 1, index + 1 + NEIGHBOR_COUNT),
    };

    for (const rule of SENTENCE_RULES) {
      if (text.endsWith('?') && rule.definedIn !== 'nextSentence') continue;
      for (const groups of findMatches(taggedText, rule.pattern)) {
        const { term = '', alias } = groups;
        const meaning = isPlausibleTerm(term) && readMeaning(context, rule, groups);
        if (!meaning) continue;
        const elaboration = rule.definedIn ? undefined : findContinuation(term, context, line);
        definitions.push({
          term,
          alias,
          ...meaning,
          elaboration,
          evidence: rule.evidence,
          source,
          line,
        });
      }
    }
  }
  return definitions;
}
