import { MONTH } from '../../../../documents/text/datePatterns';
import { COURSE_CODE } from '../../../titles';
import { isBoilerplate } from '../text/filters';
import { TERM } from '../text/phrases';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import {
  ANNOTATION_LABELS,
  ASPECT_NOUNS,
  DISCOURSE_NOUNS,
  EVENT_NOUNS,
  FUNCTION_WORDS,
  INSTRUCTION_VERBS,
  PROPERTY_LABELS,
  SELECTING_WORDS,
  THEORY_NOUNS,
  VAGUE_MODIFIERS,
  VAGUE_NOUNS,
} from '../text/vocabulary';
import { countWords, getFirstWord, getHeadStem, getStems, getTermKey } from '../text/words';

const MAX_TERM_WORDS = 6;
const MAX_ALIAS_LENGTH = 30;
const TERM_SPELLING = /^[\p{L}\p{N}](?:[\p{L}\p{M}\p{N} '’./&–-]|(?<! )[+#]){1,59}(?:\(\))?$/u;
const ACRONYM = /^\p{Lu}{2,5}$/u;
/** Labels that give a position in the material, in a figure or in the calendar. */
const POSITION_PATTERNS = Object.values({
  numberedPart:
    /\b(?:step|case|example|experiment|group|part|question|problem|option|day|week|wk|lecture|lesson|unit|point|line|area|scenario|study|trial) (?:\d+|[a-z]|one|two|three|four)$/i,
  ordinalPart: /^(?:\d(?:st|nd|rd|th)|first|second|third)(?: (?:group|half|part|stage|type))?$/i,
  numberedName:
    /^(?!type|phase|stage|class|level|layer)\p{L}+ \d$|^\d(?:st|nd|rd|th) (?!amendment|law|degree|order)/iu,
  partOfFigure:
    /^(?:(?:black|blue|dashed|dotted|green|orange|red) (?:arrow|circle|curve|dot|ellipse|line)s?|[xy][ -]axis)$/i,
  date: new RegExp(String.raw`^${MONTH} \d+$`, 'i'),
  number: /^(?:[a-z]|l ?o ?)?\d{1,2}$|^\d+[/.]\d+$|^\d+\. /i,
});
/** "Key point" or "Why it matters": a label that announces a remark. */
const REMARK_LABEL =
  /^(?:key|main|teaching|talking) (?:concept|insight|message|point|term)s?$|^why | when$|^real[ -]world |^(?:knowledge|concept|self)[ -]check$|rule of thumb$|^(?:e\.g|i\.e)\b|^bottom line$|^so far$|^(?:example|today)\b|^(?:chapter|learning|lesson) (?:objective|outcome|overview)s?$/i;
const PARTITIVE = /\b(?:amount|form|kind|lack|number|part|rest|sort|source|type) of /i;
const LABEL_WITH_NOTE = /^(?<name>.+?) \((?<note>[^()]+)\):?$/;
const LABEL_DECORATION =
  /^(?:what(?: is| are|['’]s) |defining |definition of |introduction to )?(?:the |an? (?!priori|posteriori))?["“]?|["”]?(?: definition| defined)?[:?]*$/gi;
const CLAUSE = compilePattern(`
  (?! i|us) PRON | AUX | this | these | ^ (SCONJ|CCONJ|also|as) | ^ (ADV|INTJ) $ | (ADP|DET|SCONJ|to|include|includes) $
  | (VERB|PAST|GERUND|^ ADJ) DET | ^ (VERB|PAST) (ADP|to|when) | ^ ADJ about | ^ (at|for|from|with|after|before|during|in (?! vitro|vivo|situ)) ANY
`);
const NOUN_TERM = compilePattern(`^ the (${TERM} ((SYM|or|to) ${TERM})? | ANY) $`);

/** True for "work" and "major scale", which are terms only where the material marks them so. */
export function isVagueTerm(term: string): boolean {
  const isName = /^\p{Lu}\S* \p{Lu}/u.test(term) && /^(?:New|Great|Big|Little) /.test(term);
  const key = getTermKey(term);
  return (
    VAGUE_NOUNS.has(key) ||
    PROPERTY_LABELS.has(key) ||
    PARTITIVE.test(term) ||
    ASPECT_NOUNS.has(getHeadStem(term)) ||
    (VAGUE_MODIFIERS.has(getFirstWord(term)) && !isName)
  );
}

/** True if `term` could name a concept: "sunk cost", but not "main reason" or "other costs". */
export function isPlausibleTerm(term: string): boolean {
  return (
    TERM_SPELLING.test(term) &&
    countWords(term) <= MAX_TERM_WORDS &&
    (ACRONYM.test(term) || !FUNCTION_WORDS.has(term.toLowerCase())) &&
    !SELECTING_WORDS.has(getFirstWord(term)) &&
    !ANNOTATION_LABELS.has(getTermKey(term)) &&
    !DISCOURSE_NOUNS.has(getHeadStem(term)) &&
    !POSITION_PATTERNS.some((pattern) => pattern.test(term)) &&
    !REMARK_LABEL.test(term) &&
    !COURSE_CODE.test(term) &&
    !isBoilerplate(term)
  );
}

/** "Stamp Act", "Treaty of Paris", "law of supply" */
export function namesEventOrTheory(term: string): boolean {
  const isEvent = /^\p{Lu}.* \p{Lu}/u.test(term) && EVENT_NOUNS.has(getHeadStem(term));
  const isTheory =
    countWords(term) > 1 && THEORY_NOUNS.has(getHeadStem(term)) && !/theories/i.test(term);
  return isEvent || isTheory;
}

/** True for "Global Positioning System" and "GPS". */
export function spellsOutAcronym(text: string, acronym: string): boolean {
  const initials = getStems(text).map((stem) => stem.charAt(0));
  return ACRONYM.test(acronym) && initials.join('') === acronym.toLowerCase();
}

/** True for one word or a plain noun phrase. */
export function isNounTerm(term: string): boolean {
  return matchesPattern(`the ${term.toLowerCase()}`, NOUN_TERM);
}

/**
 * Reads a heading, a table cell or the text before a colon as a term. It rejects only what is
 * recognizably an English clause, so that labels in other languages pass.
 */
export function parseLabel(label: string): { term: string; alias?: string } | null {
  const { name = label, note = '' } = LABEL_WITH_NOTE.exec(label)?.groups ?? {};
  const isAlias =
    note !== '' && note.length <= MAX_ALIAS_LENGTH && !/^cont(?:['’]?d|inued)?\b/i.test(note);
  const alias = isAlias ? note : undefined;
  const term = name.trim().replace(LABEL_DECORATION, '');
  if (!isPlausibleTerm(term) || isBoilerplate(`${label}:`)) return null;
  if (ACRONYM.test(term)) return { term, alias };
  const isInstruction = countWords(term) > 2 && INSTRUCTION_VERBS.has(getFirstWord(term));
  return isInstruction || matchesPattern(term.toLowerCase(), CLAUSE) ? null : { term, alias };
}
