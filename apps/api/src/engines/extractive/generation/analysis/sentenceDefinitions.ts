import { isAssertion, isSelfContained } from '../text/filters';
import { findMatches } from '../text/tokenPattern';
import { countWords } from '../text/words';
import type { Definition, Evidence } from './definition';
import { isBareNaming } from './informativeness';
import { splitLabel } from './labels';
import { readDescription } from './layoutRules';
import type { SentenceContext } from './sentenceContext';
import { selectRules, type SentenceRule } from './sentenceRules';
import { isNounTerm, isPlausibleTerm } from './terms';
import { classifyWording } from './wording';

const MAX_STATEMENT_LENGTH = 380;
/** A longer main clause before "X, which ..." is about something else. */
const MAX_LEAD_IN_LENGTH = 110;
const MAX_LABEL_WORDS = 3;
/** Weak evidence is not worth a long lead-in. */
const MAX_SENTENCE_COUNTS: Partial<Record<Evidence, number>> = { subject: 1, mention: 2 };
const MIN_CLAUSE_WORDS = 7;
/** A sentence whose opening refers back to the one before it. */
const CONTINUATION =
  /^(?:It(?! (?:is|was|would be) (?:\w+ ){1,2}(?:to|that)\b)|They|(?:(?:Under|In|On|With) )?[Tt]h(?:is|ese)(?! case)|On that|\w+(?:ed|nt) by [^,]+, the) /;
/** The openings of a sentence that gives the meaning of a name in the sentence before it. */
const MEANING_OPENINGS = [
  `(?:that|it|this)(?:['’]s| is| means| refers to) (?=(?:an?|the|how|when|what) )`,
  `(?:they|these)(?:['’]re| are) (?=(?:\\S+ ){1,3}(?:that|who|which) )`,
  '(?:it|this) (?:says|states|means) that ',
  'that (?:says|states) that ',
  'what (?:that|it|this) (?:is|means|says|refers to)[^,.]{0,30}?,? is,? (?:that )?',
  'the idea (?:here )?is,? that ',
];
const PRONOUN_DEFINITION = new RegExp(
  `^(?:${MEANING_OPENINGS.join('|')})(?<phrase>.{15,}?)[.]?$`,
  'i',
);
/** "... the outer core of the planet" names the outer core. */
const POSSESSOR_AFTER_TERM = /(?<=^\S+(?: \S+)+) of the \p{Ll}.*/u;

/** Without its subject, "a dark rock and is the base of ..." needs no "is". */
const SECOND_COPULA = /^((?:(?! that | wh).)+? and) (?:is|are)(?= )/;
const NOUN_SUBSTITUTE = /^(?:those|one)(?= (?:that|in which|which|who|whose|where|we|you) )/;

type RuleOptions = Omit<SentenceRule, 'pattern'>;
type Meaning = Pick<Definition, 'text' | 'form'>;

function startsWithTerm(text: string, term: string): boolean {
  return text.replace(/^(?:an?|the) /i, '').startsWith(term);
}

/** Returns the sentence with the earlier sentences that it depends on, if they fit a card. */
function readStatement({ earlierTexts, text }: SentenceContext, rule: RuleOptions): Meaning | null {
  // An example that names its own term needs no lead-in.
  const lastText =
    rule.evidence === 'naming' ? text.replace(/^For (?:example|instance), /, '') : text;
  const texts = [...earlierTexts, lastText];
  const openingTexts = rule.definedIn === 'previousSentence' ? earlierTexts : texts;
  const startIndex = openingTexts.findLastIndex(isSelfContained);
  const statementTexts = texts.slice(startIndex);
  if (startIndex < 0 || !statementTexts.every(isAssertion)) return null;
  if (statementTexts.length > (MAX_SENTENCE_COUNTS[rule.evidence] ?? Infinity)) return null;
  const fullText = statementTexts.join(' ');
  const statement = [fullText, fullText.replace(/;[^;]*$/, '.')].find(
    ({ length }) => length <= MAX_STATEMENT_LENGTH,
  );
  return statement ? { text: statement, form: 'statement' } : null;
}

function readPhrase(phrase: string | undefined): Meaning | null {
  // "One in which ..." and "The first step of ..." refer to nothing earlier.
  const opening = /^(?:one(?: that| which)?|the \w+(?= \w+ (?:in|of) )) /i;
  if (!phrase || !isSelfContained(phrase.replace(opening, ''))) return null;
  const startsInQuotation = /^[^“]*”/.test(phrase);
  if (startsInQuotation) return null;
  const balancedPhrase = phrase.replace(/^([^(]*)\).*/, '$1').replace(/“[^”]*$/, '$&”');
  return { text: balancedPhrase.replace(SECOND_COPULA, '$1'), form: 'phrase' };
}

/** Turns "zoning laws, which limit heights" into "zoning laws limit heights". */
function readPredicate(term: string, predicate: string | undefined): Meaning | null {
  const meaning = readPhrase(predicate);
  if (!meaning || /^\w+ing /.test(meaning.text)) return meaning;
  return { text: `${term} ${meaning.text}`, form: 'statement' };
}

/** Reads "That's the ..." from the next sentence, or from the one after a further "It ...". */
function readNextSentence({
  laterTexts: [nextText = '', laterText = ''],
}: SentenceContext): Meaning | null {
  const match =
    PRONOUN_DEFINITION.exec(nextText) ??
    (/^It\b/.test(nextText) ? PRONOUN_DEFINITION.exec(laterText) : null);
  return readPhrase(match?.groups?.phrase);
}

function addArticle(noun: string): string {
  return `${/^[aeio]/i.test(noun) ? 'an' : 'a'} ${noun}`;
}

/** "Fixed costs are those that ..." gives "costs that ...", and "This flow of ..." "the flow of ...". */
function resolveDemonstrative(phrase: string, term: string, rule: RuleOptions): string {
  if (rule.evidence === 'naming')
    return phrase.replace(/^this (?=(?:\w+ ){1,2}(?:of|between|in|to) )/i, 'the ');
  const headNoun = / (\S+)$/.exec(term)?.[1];
  return headNoun && !term.includes(' of ')
    ? phrase.replace(NOUN_SUBSTITUTE, (word) => (word === 'one' ? addArticle(headNoun) : headNoun))
    : phrase;
}

/** Of "Lava flows on land, while magma stays below it", each term gets its own half. */
function selectOwnClause(statement: string, term: string): string {
  const { label = '', text = '' } = splitLabel(statement) ?? {};
  if (countWords(label) <= MAX_LABEL_WORDS && startsWithTerm(text, term)) return text;
  const clauses = statement.split(/,? (?:while|whereas) (?!\w+ing )(?:in )?/);
  const ownClause = clauses.find((clause) => startsWithTerm(clause, term));
  const areIndependent = clauses.every(
    (clause) => countWords(clause) >= MIN_CLAUSE_WORDS && !clause.includes(':'),
  );
  return ownClause && areIndependent ? ownClause : statement;
}

function readMeaning(
  context: SentenceContext,
  rule: RuleOptions,
  { term = '', phrase, predicate }: Partial<Record<string, string>>,
): Meaning | null {
  if (rule.definedIn === 'nextSentence') return readNextSentence(context);
  if (context.text.endsWith('?')) return null;
  const entry = splitLabel(context.text);
  // The back of a card does not repeat its front as a label.
  if (rule.evidence === 'mention' && entry?.label.replace(/ \(.*/, '') === term)
    return isNounTerm(term) ? readPhrase(entry.text.replace(/\.$/, '')) : null;
  // The phrase before "is called" must be that verb's subject, and no clause of its own.
  const isLeadingClause =
    phrase &&
    rule.evidence !== 'naming' &&
    context.text.startsWith(phrase) &&
    classifyWording(phrase) === 'clause';
  if (isLeadingClause) return null;
  if (phrase) return readPhrase(resolveDemonstrative(phrase, term, rule));
  const statement = readStatement(context, rule);
  const hasLongLeadIn =
    rule.evidence === 'subject' &&
    predicate !== undefined &&
    context.text.indexOf(term) > MAX_LEAD_IN_LENGTH;
  if (hasLongLeadIn || !statement?.text.includes(term)) return readPredicate(term, predicate);
  return { ...statement, text: selectOwnClause(statement.text, term) };
}

/**
 * Returns the bullets under the sentence, or a next sentence that opens with a pronoun. The pronoun
 * refers to the term if the term is bold, or opens or ends this sentence.
 */
function findContinuation(
  term: string,
  { text, laterTexts, line }: SentenceContext,
): string | undefined {
  const [nextText] = laterTexts;
  const isSubject = startsWithTerm(text, term);
  if (!nextText)
    return isSubject && line.type !== 'paragraph' ? readDescription(line.children) : undefined;
  if (isBareNaming(text) && isAssertion(nextText)) return nextText;
  const isAntecedent = isSubject || text.endsWith(`${term}.`) || line.boldTerms.includes(term);
  return isAntecedent &&
    CONTINUATION.test(nextText) &&
    !/\byou\b/.test(nextText) &&
    isAssertion(nextText)
    ? nextText
    : undefined;
}

/** `groups` are those of a `SentenceRule`'s pattern. Returns no definition if they cannot fill a card. */
export function readDefinition(
  sentence: SentenceContext,
  rule: RuleOptions,
  groups: Partial<Record<string, string>>,
): Definition[] {
  const term = groups.term?.replace(POSSESSOR_AFTER_TERM, '') ?? '';
  const meaning = isPlausibleTerm(term) && readMeaning(sentence, rule, { ...groups, term });
  if (!meaning) return [];
  const { source, line } = sentence;
  const elaboration = rule.definedIn ? undefined : findContinuation(term, sentence);
  return [
    { term, alias: groups.alias, ...meaning, elaboration, evidence: rule.evidence, source, line },
  ];
}

/** Finds the definitions that the wording of a sentence marks. */
export function findSentenceDefinitions(sentence: SentenceContext): Definition[] {
  return selectRules(sentence).flatMap((rule) =>
    findMatches(sentence, rule.pattern).flatMap((groups) => readDefinition(sentence, rule, groups)),
  );
}
