import { isAssertion, isBoilerplate, isSelfContained } from '../text/filters';
import { removeAsides, splitSentences } from '../text/sentences';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { EMPTY_ANSWERS } from '../text/vocabulary';
import { countWords, mentionsTerm } from '../text/words';
import { findContext, isAdjective } from './context';
import type { Definition, Evidence } from './definition';
import { isListLabel } from './labels';
import {
  findLabelledText,
  readDescription,
  removePronounSubject,
  type LabelledText,
} from './layoutRules';
import { isInExample, type Line } from './lines';
import { readProperty } from './properties';
import type { MaterialStyle } from './style';
import { isNounTerm, parseLabel, spellsOutAcronym } from './terms';
import { classifyWording, isDefiningWording, type Wording } from './wording';

/** A longer text is cut to its first sentence. */
const MAX_DEFINITION_LENGTH = 220;
const MAX_SENTENCE_LENGTH = 380;
const MAX_TERSE_WORD_COUNT = 12;
const MIN_PLAIN_WORD_COUNT = 3;
const MIN_PLAIN_WORD_SHARE = 0.7;
const PLAIN_WORD = /(?<!\S)[("“]?(?:\p{L}[\p{L}'’/-]+|[aA-Z])(?![^\s,.;:?)"”])/gu;
/** A question can define a criterion: "Validity: does the test measure what it claims to?" */
const CRITERION_QUESTION = /^(?:is|are|can|does|do) (.*?) ?\?$/i;
const NEXT_ENTRY = / \| [^|:()]{1,30}: .*/;
/** A colon after a whole clause introduces the examples below it. */
const COLON_AFTER_CLAUSE = /:$(?<=(?: \S+){10})/;
const VERB_PHRASE = compilePattern('^ (VERB ANY | GERUND ANY ANY)');

const NON_DEFINITION_PATTERNS = Object.values({
  /** "120 / 4 = 30 km/h" or "12%/4%" */
  workedCalculation: /\d[\w%]* ?[*/+] ?\d.*= ?\.?\d|^[\d.]+%\/[\d.]+%$/,
  pageNumberOrPrice: /^[$€£]?[\d,.]{0,3}%?$|^[$€£][\d,.]+$/,
  surveyResult: /^\d+% \w+/,
  example: /^(?:examples?|ex|e\.?g|step \d|purpose)\b/i,
  unfinishedText: /(?:,| an?| the| and| or| based on| there is)$|…|\.\.\.|\t|\?\?/,
  quotedTitle: /^[^:]{0,40}: ["“]\p{Lu}|^["“]\p{Lu}[^"”]{0,40}["”]\.?$/u,
  /** A card shows plain text. */
  latexCommand: /\\[a-z]{2}/,
  quotedSpeech: /^["“] ?(?:I|We) /,
});

function isImpersonalAssertion(text: string): boolean {
  return isAssertion(text) && !/^(?:We|You) /.test(text);
}

function shortenText(text: string): string {
  const sentences = splitSentences(text).map(({ source }) => source);
  const isComplete =
    text.length <= MAX_DEFINITION_LENGTH && sentences.slice(1).every(isImpersonalAssertion);
  return removePronounSubject(removeAsides(isComplete ? text : (sentences[0] ?? '')))
    .replace(/^[-–] /, '')
    .replace(NEXT_ENTRY, '')
    .replace(COLON_AFTER_CLAUSE, '');
}

function canBeMeaning(text: string): boolean {
  return (
    text.length <= MAX_SENTENCE_LENGTH &&
    !EMPTY_ANSWERS.has(text.toLowerCase()) &&
    !NON_DEFINITION_PATTERNS.some((pattern) => pattern.test(text)) &&
    !isBoilerplate(text)
  );
}

/** False for code, for figures, and for a subtitle in title case. */
function isPlainText(text: string): boolean {
  const minWordCount = Math.max(MIN_PLAIN_WORD_COUNT, countWords(text) * MIN_PLAIN_WORD_SHARE);
  return (
    (text.match(PLAIN_WORD)?.length ?? 0) >= minWordCount &&
    /(?:^| )\p{Ll}{4}/u.test(text) &&
    isAssertion(text.replace(CRITERION_QUESTION, '$1'))
  );
}

/** "Density = mass / volume" */
function isFormula(term: string, text: string, line: Line): boolean {
  return (
    /^\p{Lu}\p{Ll}{4}/u.test(term) && line.text.startsWith(`${term} = `) && /[/*+<>×]/.test(text)
  );
}

/** A short line among others like it: "el río - river". It may be in any language, or in symbols. */
function isGlossaryEntry({ text, isJoined }: LabelledText, style: MaterialStyle): boolean {
  const isTerse =
    countWords(text) <= MAX_TERSE_WORD_COUNT &&
    !/[?!]$/.test(text) &&
    (!text.endsWith('.') || countWords(text) <= MIN_PLAIN_WORD_COUNT);
  return style.isGlossary && isJoined && isTerse;
}

/** True for "Collect samples" and "Releases heat". Before a definition, "start codon" is a term. */
function isAction(term: string, wording: Wording, isJoined: boolean): boolean {
  const mayBeNoun = isJoined && isDefiningWording(wording) && !/^\w+s /.test(term);
  return !mayBeNoun && matchesPattern(term.toLowerCase(), VERB_PHRASE);
}

function gradeEvidence(isJoined: boolean, wording: Wording): Evidence {
  if (isJoined) return wording === 'nounPhrase' ? 'explicit' : 'label';
  return isDefiningWording(wording) ? 'label' : 'topic';
}

/** Returns null if the label and the text are not a term and its meaning. */
function findEvidence(
  term: string,
  labelledText: LabelledText,
  wording: Wording,
  style: MaterialStyle,
): Evidence | null {
  const { text, isJoined, line } = labelledText;
  // A sentence that names the term itself is left to the sentence rules.
  if (wording === 'remark' || (wording === 'clause' && mentionsTerm(text, term))) return null;
  if (isAction(term, wording, isJoined)) return null;
  if (isFormula(term, text, line) || spellsOutAcronym(text, term)) return 'explicit';
  if (isGlossaryEntry(labelledText, style))
    return style.isBrief ? 'explicit' : gradeEvidence(isJoined, wording);
  if (wording === 'clause' && !isSelfContained(text)) return null;
  const isTerm =
    line.boldTerms.includes(term) ||
    isNounTerm(term) ||
    isAdjective(term) ||
    (isJoined && style.isGlossary);
  return isTerm && isPlainText(text) ? gradeEvidence(isJoined, wording) : null;
}

/** Finds the definition that the layout of a line marks. */
export function findLayoutDefinition(labelLine: Line, style: MaterialStyle): Definition | null {
  if (style.isSpoken || labelLine.isSpeakerNote || isInExample(labelLine)) return null;
  const labelledText = findLabelledText(labelLine);
  if (!labelledText) return null;
  const { label, line, detailLines } = labelledText;
  const name = parseLabel(label);
  const text = shortenText(labelledText.text);
  if (!name || isListLabel(label) || !canBeMeaning(text)) return null;
  if (style.repeatedLabels.has(label) || readProperty(labelLine, style)) return null;

  const wording = classifyWording(text);
  const evidence = findEvidence(name.term, { ...labelledText, text }, wording, style);
  if (!evidence) return null;
  return {
    ...name,
    context: findContext(name.term, wording, labelLine),
    text,
    form: 'phrase',
    elaboration: readDescription(detailLines),
    evidence,
    wording,
    source: line.source,
    line,
  };
}
