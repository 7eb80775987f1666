import {
  ADMINISTRATIVE_LABELS,
  ADMINISTRATIVE_PHRASES,
  ANAPHORS,
  DANGLING_WORDS,
  SITUATED_PHRASES,
  SUBORDINATORS,
} from './expressions';
import { INSTRUCTION_VERBS } from './vocabulary';
import { getFirstWord } from './words';

const BOILERPLATE_PATTERNS = Object.values({
  administrativePhrase: new RegExp(String.raw`\b${ADMINISTRATIVE_PHRASES}\b`, 'i'),
  administrativeLabel: new RegExp(`^${ADMINISTRATIVE_LABELS}(?: ?:| [–-])`, 'i'),
  copyright:
    /©|\b(?:copyright \d+|all rights reserved|creative commons|licensed under|CC[ -]BY|ISBN)\b/i,
  address: /https?:|www\.|\w@\w+\.\w|\.(?:com|org|edu)\b/i,
  crossReference:
    /\b(?:figure|fig\.|table|slide|page|chapter|exhibit|activity|lesson|see section)s? \d/i,
});

const NON_ASSERTION_PATTERNS = Object.values({
  questionOrExclamation: /[?!]["”)]?$/,
  unfinishedEnding: new RegExp(String.raw`(?:[:;,…—-]|\.\.\.|, (?:is|are)\.| ${DANGLING_WORDS})$`),
  situatedPhrase: new RegExp(String.raw`\b${SITUATED_PHRASES}\b`, 'i'),
  // The numeral in "World War I" and "type I" is no pronoun.
  firstPerson: /^i |\bI\b(?!\/)(?<!(?:\b(?:[A-Z]\w+|\w+(?:in|system|phase)|type|class) |[“"])I)/,
  bareDemonstrative: /\b(?:this|that)(?: one)?[.,]/,
  diagramLabel: /\b(?:area|point|labeled) [A-Z]\d?\b/,
  sourceCode: /\w\$\w|[a-z]\[|[a-z]{4}\((?! |s|ren\)|es\))|\(\)|##|[{}]|\\[a-z]{2}|=>|==|\);/,
});

const ANAPHORA_PATTERNS = Object.values({
  opening: new RegExp(String.raw`^${ANAPHORS}\b`, 'i'),
  pronounWithoutPlural: /^(?:\S*[^s ] ){1,8}(?<!(?:people|men|children) .*)them\.?$/,
  earlyDemonstrative: /^(?:\S+ ){0,5}?(?:this|these|those(?! who| that))\b/i,
  pronounAfterOpeningPhrase: new RegExp(`^(?!${SUBORDINATORS} )[^,]{1,70}, (?:they|these) `, 'i'),
});

function matchesAny(text: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}

/** True for text that is about the course or the document, not about the subject. */
export function isBoilerplate(text: string): boolean {
  return matchesAny(text, BOILERPLATE_PATTERNS);
}

function isInstruction(text: string): boolean {
  // "Recall of ..." and "Review is ..." start with a noun.
  return INSTRUCTION_VERBS.has(getFirstWord(text)) && !/^(?!think)\w+ (?:of|is) /i.test(text);
}

/** False for a question, a fragment, an instruction or a remark about the lecture itself. */
export function isAssertion(text: string): boolean {
  return !matchesAny(text, NON_ASSERTION_PATTERNS) && !isInstruction(text) && !isBoilerplate(text);
}

/** True for an assertion that can be understood without the text around it. */
export function isSelfContained(text: string): boolean {
  return !matchesAny(text, ANAPHORA_PATTERNS) && isAssertion(text);
}
