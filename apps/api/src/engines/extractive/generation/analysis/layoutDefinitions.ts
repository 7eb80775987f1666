import { isAssertion } from '../text/filters';
import { removeAsides, splitSentences } from '../text/sentences';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { PROPERTY_LABELS } from '../text/vocabulary';
import { countWords, getTermKey } from '../text/words';
import type { Definition } from './definition';
import { isListLabel } from './labels';
import { LAYOUT_RULES, readDescription, REMARK_OPENING, type LabelledText } from './layoutRules';
import { findHeading, type Line } from './lines';
import type { MaterialStyle } from './style';
import { isNounTerm, parseLabel } from './terms';

const MAX_DEFINITION_LENGTH = 300;
const MIN_PLAIN_WORD_COUNT = 3;
const MIN_PLAIN_WORD_SHARE = 0.7;
const PLAIN_WORD = /(?<!\S)\(?(?:[A-Za-z][A-Za-z'’/-]+|[aA-Z])(?![^\s,.;?)])/g;
const FURTHER_LABELS = /; [^;]+: .*; [^;]+: |\p{Ll} = \p{Ll}+ |…|\t|^\w: /u;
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

/** Outside a glossary, a colon or a dash also introduces subtitles, remarks and examples. */
function readsAsDefinition(term: string, text: string, line: Line): boolean {
  const isNumbered = /^\w+ \d$/.test(term);
  const isTerm =
    line.boldTerms.includes(term) ||
    (isNounTerm(term) && !isNumbered && !/^\S+ \S+s (?!of)/.test(term));
  if (!isTerm || (line.type !== 'heading' && REMARK_OPENING.test(text))) return false;
  const isFormula = /^\p{Lu}\p{Ll}{4}/u.test(term) && line.text.startsWith(`${term} = `);
  if (isFormula && /[\d/*+<>×]/.test(text)) return true;
  const isSubtitle = /\p{Ll}/u.test(term) && !/(?:^| )\p{Ll}{4}/u.test(text);
  return (
    isPlainWording(text) && !isSubtitle && (line.type === 'table' || !FURTHER_LABELS.test(text))
  );
}

/** An adjective such as "Chemical" means little without its heading, "Weathering". */
function findContext(term: string, line: Line): string | undefined {
  const isAdjective = ADJECTIVE_FORM.test(term) || matchesPattern(term.toLowerCase(), ADJECTIVE);
  if (line.boldTerms.length > 0 || !isAdjective) return undefined;
  const subject = parseLabel(findHeading(line)?.text ?? '')?.term;
  return subject && subject !== term && isNounTerm(subject) ? subject : undefined;
}

function shortenText(text: string): string {
  return text.length > MAX_DEFINITION_LENGTH
    ? (splitSentences(text)[0]?.text ?? '')
    : removeAsides(text).replace(/^(?:this|it) is /i, '');
}

/** Finds the definition that the layout of a line marks. */
export function findLayoutDefinition(labelLine: Line, style: MaterialStyle): Definition | null {
  const labelledText =
    style.isSpoken || labelLine.isSpeakerNote ? null : applyLayoutRules(labelLine);
  if (!labelledText) return null;
  const { label, evidence, line } = labelledText;
  const name = parseLabel(label);
  if (!name || isListLabel(label) || PROPERTY_LABELS.has(getTermKey(label))) return null;

  // A question can define a criterion: "Validity: does the test measure what it claims to?"
  const text = shortenText(labelledText.text);
  if (text === '' || !isAssertion(text.replace(/^(?:is|are|can|does|do) (.*?) ?\?$/i, '$1')))
    return null;
  if (!style.isGlossary && !readsAsDefinition(name.term, text, labelLine)) return null;

  const elaboration =
    evidence === 'explicit' && line.type !== 'heading' ? readDescription(line) : undefined;
  const context = findContext(name.term, labelLine);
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
