import { isAssertion, isBoilerplate } from '../text/filters';
import { removeAsides, splitSentences } from '../text/sentences';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { countWords } from '../text/words';
import type { Definition } from './definition';
import { readProperty } from './facts';
import { isListLabel } from './labels';
import { LAYOUT_RULES, readDescription, REMARK_OPENING, type LabelledText } from './layoutRules';
import { findHeading, isProse, type Line } from './lines';
import type { MaterialStyle } from './style';
import { isNounTerm, parseLabel } from './terms';

const MAX_DEFINITION_LENGTH = 300;
const MIN_PLAIN_WORD_COUNT = 3;
const MIN_PLAIN_WORD_SHARE = 0.7;
const PLAIN_WORD = /(?<!\S)\(?(?:[A-Za-z][A-Za-z'’/-]+|[aA-Z])(?![^\s,.;?)])/g;
/** "Trial 2", or a plural followed by what must be its verb: "Deep roots slow erosion". */
const NUMBERED_OR_CLAUSAL = /^\w+ \d$|^\S+ \S+s (?!of)/;
/** A question can define a criterion: "Validity: does the test measure what it claims to?" */
const CRITERION_QUESTION = /^(?:is|are|can|does|do) (.*?) ?\?$/i;
/** Several entries that share one line. */
const FURTHER_LABELS = /; [^;]+: .*; [^;]+: |\p{Ll} = \p{Ll}+ |…|\t|^\w: /u;
/** "120 / 4 = 30 km/h" or "12%/4%": the solution of one exercise. */
const WORKED_CALCULATION = /\d[\w%]* ?[*/+] ?\d.*= ?\.?\d|^[\d.]+%\/[\d.]+%$/;
const PRONOUN_SUBJECT = /^(?:(?:[Tt]his|[Ii]t) is|[Tt]hey are|[Ii]t|[Tt]hey) /;
const NEXT_ENTRY = / \| [^|:()]{1,30}: .*/;
/** A colon after a whole clause introduces the examples below it. */
const COLON_AFTER_CLAUSE = /(?<=(?: \S+){10}):$/;
const ADJECTIVE = compilePattern('^ ADJ $');
/** For technical adjectives that the tagger does not know. */
const ADJECTIVE_FORM = /^(?:uni|bi|multi|non|inter|intra)\S+(?:ate|ar|al)$/i;

function applyLayoutRules(line: Line): LabelledText | null {
  for (const readLayout of LAYOUT_RULES) {
    const labelledText = readLayout(line);
    if (labelledText) return labelledText;
  }
  return null;
}

function isPlainWording(text: string): boolean {
  const minWordCount = Math.max(MIN_PLAIN_WORD_COUNT, countWords(text) * MIN_PLAIN_WORD_SHARE);
  return (text.match(PLAIN_WORD)?.length ?? 0) >= minWordCount;
}

/** "Density = mass / volume" */
function isFormula(term: string, text: string, line: Line): boolean {
  return (
    /^\p{Lu}\p{Ll}{4}/u.test(term) && line.text.startsWith(`${term} = `) && /[/*+<>×]/.test(text)
  );
}

function isSubtitle(term: string, text: string): boolean {
  // After an acronym, title case spells it out.
  return /\p{Ll}/u.test(term) && !/(?:^| )\p{Ll}{4}/u.test(text);
}

/** Outside a glossary, a colon or a dash also introduces subtitles, remarks and examples. */
function readsAsDefinition(term: string, text: string, line: Line): boolean {
  const isTerm =
    line.boldTerms.includes(term) || (isNounTerm(term) && !NUMBERED_OR_CLAUSAL.test(term));
  if (!isTerm || /^["“]/.test(line.text) || !isAssertion(text.replace(CRITERION_QUESTION, '$1')))
    return false;
  if (line.type !== 'heading' && REMARK_OPENING.test(text)) return false;
  if (isFormula(term, text, line)) return true;
  return (
    isPlainWording(text) &&
    !isSubtitle(term, text) &&
    (line.type === 'table' || !FURTHER_LABELS.test(text))
  );
}

/**
 * An adjective such as "Chemical" means little without its heading, "Weathering". Nor does a label
 * in a list of factors that interrupts a textbook's prose.
 */
function findContext(term: string, line: Line, { isGlossary }: MaterialStyle): string | undefined {
  const heading = findHeading(line);
  const subject = parseLabel(heading?.text ?? '')?.term;
  if (!subject || subject === term || line.boldTerms.length > 0) return undefined;
  const isAdjective = ADJECTIVE_FORM.test(term) || matchesPattern(term.toLowerCase(), ADJECTIVE);
  const isFactor =
    !isGlossary && line.type === 'listItem' && heading?.children.slice(0, 1).some(isProse);
  return (isAdjective && isNounTerm(subject)) || isFactor ? subject : undefined;
}

function shortenText(text: string): string {
  return text.length > MAX_DEFINITION_LENGTH
    ? (splitSentences(text)[0]?.text ?? '')
    : removeAsides(text)
        .replace(PRONOUN_SUBJECT, '')
        .replace(NEXT_ENTRY, '')
        .replace(COLON_AFTER_CLAUSE, '');
}

/** Finds the definition that the layout of a line marks. */
export function findLayoutDefinition(labelLine: Line, style: MaterialStyle): Definition | null {
  const labelledText =
    style.isSpoken || labelLine.isSpeakerNote ? null : applyLayoutRules(labelLine);
  if (!labelledText) return null;
  const { label, evidence, line } = labelledText;
  const name = parseLabel(label);
  if (!name || isListLabel(label) || readProperty(labelLine)) return null;

  const text = shortenText(labelledText.text);
  if (text === '' || isBoilerplate(text) || WORKED_CALCULATION.test(text)) return null;
  if (!style.isGlossary && !readsAsDefinition(name.term, text, labelLine)) return null;

  const elaboration =
    evidence === 'explicit' && line.type !== 'heading' ? readDescription(line) : undefined;
  const context = findContext(name.term, labelLine, style);
  return {
    ...name,
    context,
    text,
    form: 'phrase',
    elaboration,
    evidence,
    source: line.source,
    line,
  };
}
