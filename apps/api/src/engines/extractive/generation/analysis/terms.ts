import { COURSE_CODE } from '../../../titles';
import { isBoilerplate } from '../text/filters';
import { TERM } from '../text/phrases';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import {
  ANNOTATION_LABELS,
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
const TERM_SPELLING = /^[\p{L}\p{N}](?:[\p{L}\p{M}\p{N} '’./&–-]|(?<! )[+#]){1,59}(?:\(\))?$/u;
const ACRONYM = /^\p{Lu}{2,5}$/u;
/** "Step 2", "Case B" or "March 3": a position in the material or in the calendar. */
const POSITION_LABEL =
  /\b(?:step|case|example|part|question|problem|option|day|week|wk|lecture|lesson|unit|point|line|area) (?:\d+|[a-z])$|^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w* \d+$|^[a-z]\d$|^\d{1,2}$|^\d+[/.]\d+$|^\d{4}\. /i;
/** "Key point" or "Why it matters": a label that announces a remark. */
const REMARK_LABEL =
  /^(?:key|main|teaching|talking) (?:concept|insight|message|point|term)s?$|^why | when$|^real[ -]world |^(?:knowledge|concept|self)[ -]check$/i;
const LABEL_WITH_ALIAS = /^(?<name>.+?) \((?<alias>[^()]{1,30})\)$/;
const LABEL_DECORATION =
  /^(?:what(?: is| are|['’]s) )?(?:the |an? (?!priori|posteriori))?["“]?|["”]?[:?]*$/gi;
const CLAUSE = compilePattern(
  '(?! i|us) PRON | AUX | ^ (SCONJ|CCONJ|also) | ^ (ADV|INTJ) $ | (ADP|DET) $ | (VERB|PAST) DET',
);
const NOUN_TERM = compilePattern(`^ the (${TERM} ((SYM|vs|or) ${TERM})? | ANY) $`);

/** True for "work" and "major scale", which are terms only where the material marks them so. */
export function isVagueTerm(term: string): boolean {
  const isName = /^\p{Lu}\S* \p{Lu}/u.test(term) && /^(?:New|Great|Big|Little) /.test(term);
  const key = getTermKey(term);
  return (
    VAGUE_NOUNS.has(key) ||
    PROPERTY_LABELS.has(key) ||
    (VAGUE_MODIFIERS.has(getFirstWord(term)) && !isName)
  );
}

/** "The valley is a ..." is about one valley. "A valley is a ..." is about the word. */
export function isGeneralReference(term: string, sentence: string): boolean {
  if (/\b\p{Ll}+ of the | of the \p{Ll}/u.test(term)) return false;
  return (
    countWords(term) > 1 ||
    !sentence.replaceAll('The ', 'the ').includes(`the ${term.toLowerCase()}`)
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
    !POSITION_LABEL.test(term) &&
    !REMARK_LABEL.test(term) &&
    !COURSE_CODE.test(term) &&
    !isBoilerplate(term)
  );
}

/** "Stamp Act", "Treaty of Paris", "law of supply" */
export function namesEventOrTheory(term: string): boolean {
  const isEvent = /^\p{Lu}.* \p{Lu}/u.test(term) && EVENT_NOUNS.has(getHeadStem(term));
  return isEvent || (countWords(term) > 1 && THEORY_NOUNS.has(getHeadStem(term)));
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
  const { name = label, alias } = LABEL_WITH_ALIAS.exec(label)?.groups ?? {};
  const term = name.replace(LABEL_DECORATION, '');
  if (!isPlausibleTerm(term) || isBoilerplate(`${label}:`)) return null;
  if (ACRONYM.test(term)) return { term, alias };
  const isInstruction = countWords(term) > 2 && INSTRUCTION_VERBS.has(getFirstWord(term));
  return isInstruction || matchesPattern(term.toLowerCase(), CLAUSE) ? null : { term, alias };
}
