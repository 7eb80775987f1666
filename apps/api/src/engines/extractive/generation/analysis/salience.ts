import { flatMapYielding, groupBy, removeDuplicates } from '../../../collections';
import { getTermKey, mentionsTerm } from '../text/words';
import type { Definition, Evidence } from './definition';
import { isProse, type Line } from './lines';
import { indexMentions, type Mention, type MentionIndex } from './mentions';
import type { MaterialStyle } from './style';
import { isGeneralReference, isVagueTerm, namesEventOrTheory } from './terms';

/** Where key terms are bold, or much is said in passing, a plain term must recur this often. */
const MIN_RECURRING_MENTION_COUNT = 3;
const MAX_SIBLING_COUNT = 10;

/** How much the whole material stresses one term. */
export interface Salience {
  isBold: boolean;
  /** The first heading of each wording that names the term. */
  headings: Line[];
  /** The line of each occurrence. */
  mentionLines: Line[];
}

type Signal = (definition: Definition, salience: Salience, style: MaterialStyle) => boolean;

/** "The Heart and Lungs" names both organs. */
function listHeadingMentions(line: Line): Mention[] {
  const text = line.text.replace(/^what (?:is|are) | \(.*/gi, '');
  return [text, ...text.split(/,? and |[,:] | vs\.? | versus /i)].map((subject) => ({
    key: getTermKey(subject.replace(/^(?:the|an?) /i, '')),
    line,
  }));
}

/** Returns a lookup of the salience of each of `termKeys`. */
export async function measureSalience(
  lines: Line[],
  termKeys: string[],
): Promise<(key: string) => Salience> {
  const mentionIndex = await indexMentions(lines, new Set(termKeys));
  const boldKeys = new Set(await flatMapYielding(lines, (line) => line.boldTerms.map(getTermKey)));
  const headings = removeDuplicates(
    lines.filter((line) => line.type === 'heading'),
    (line) => line.text,
  );
  const headingIndex = groupBy(
    await flatMapYielding(headings, listHeadingMentions),
    ({ key }) => key,
  );

  const getLines = (index: MentionIndex, key: string): Line[] =>
    index.get(key)?.map(({ line }) => line) ?? [];
  return (key) => ({
    isBold: boldKeys.has(key),
    headings: getLines(headingIndex, key),
    mentionLines: getLines(mentionIndex, key),
  });
}

/** True if the material capitalizes the term inside a sentence and never writes it in lower case. */
export function isProperName({ term }: Definition, { mentionLines }: Salience): boolean {
  const texts = mentionLines.filter((line) => line.type !== 'heading').map((line) => line.text);
  const isInsideSentence = (text: string): boolean =>
    /[\p{Ll},] $/u.test(text.slice(0, Math.max(0, text.lastIndexOf(term))));
  return (
    /(?:^| )\p{Lu}\p{Ll}\S*$/u.test(term) &&
    texts.some(isInsideSentence) &&
    !texts.some((text) => text.includes(term.toLowerCase()))
  );
}

/** True for the sentence in which the author sets the term in bold. */
export function isBoldIntroduction({ term, source, line }: Definition): boolean {
  const boldTerm = line.boldTerms.find((candidate) => getTermKey(candidate) === getTermKey(term));
  if (!boldTerm) return false;
  const firstSentence = line.sentences.find(({ text }) => text.includes(boldTerm));
  return source === line.source || source === firstSentence?.source;
}

/** Slides also use bold type for stress, so there it counts only in the same sentence. */
const isBold: Signal = (definition, salience, { hasBoldKeyTerms }) =>
  hasBoldKeyTerms ? salience.isBold : isBoldIntroduction(definition);

const isInHeading: Signal = (_definition, { headings }) => headings.length > 0;

const isFirstUnderOwnHeading: Signal = ({ line }, { headings, mentionLines }) =>
  mentionLines.length > 1 &&
  headings.some(({ children }) => children.find((child) => !child.row) === line);

const isRepeated: Signal = (_definition, { mentionLines }) => mentionLines.length > 1;

/** A first name such as "Maria" belongs to an example, and an aside explains a term only when it is new. */
const isGeneralTerm: Signal = (
  definition,
  salience,
  { isSpoken, isBrief, isGlossary, hasBoldKeyTerms },
) => {
  const { term, alias = '', source, line } = definition;
  const { mentionLines } = salience;
  const isSelective = ((isSpoken || hasBoldKeyTerms) && !isBrief) || line.isSpeakerNote;
  if (isSelective && mentionLines.length < MIN_RECURRING_MENTION_COUNT) return false;
  const isFirstName =
    !isGlossary && /^\p{Lu}\p{Ll}+(?<!s)$/u.test(term) && isProperName(definition, salience);
  if (isFirstName || source.includes(`${term} or ${alias}`)) return false;

  const isAside = /^(?:[,:—–]| \()/.test(source.slice(source.lastIndexOf(term) + term.length));
  if (!isAside || term.includes(' ')) return isGeneralReference(term, source);
  return mentionLines[0] === line && (isBrief || mentionLines.length > 1);
};

/** "... zoning laws, which limit ...", at the first of several mentions. */
const isExplainedWhenNew: Signal = ({ term, source, line }, { mentionLines }) =>
  mentionLines.length > 1 &&
  mentionLines[0] === line &&
  /^\p{Ll}+ \p{Ll}+$/u.test(term) &&
  source.includes(`${term}, which`);

function listWordsAfterArticle(text: string): string[] {
  return text
    .replace(/^(?:an?|the) /i, '')
    .split(' ', 3)
    .map(getTermKey);
}

/** Bullets that open with "Fixed costs ..." and "Variable costs ..." contrast two terms. */
const hasContrastingSibling: Signal = ({ term, line }) => {
  const [modifier, headNoun, ...otherWords] = listWordsAfterArticle(term);
  if (line.type !== 'listItem' || !headNoun || otherWords.length > 0) return false;
  return (line.parent?.children ?? []).slice(0, MAX_SIBLING_COUNT).some((sibling) => {
    const [firstWord, secondWord] = listWordsAfterArticle(sibling.text);
    return firstWord !== modifier && secondWord === headNoun;
  });
};

/** A bullet that opens with the title of another slide. */
const opensBulletWithTitle: Signal = ({ term, line, form }, { headings }) =>
  form === 'statement' &&
  line.type === 'listItem' &&
  headings.length > 0 &&
  term.includes(' ') &&
  line.text.startsWith(term);

/** The weaker the evidence in the sentence, the more the material must stress the term. */
const SIGNALS_BY_EVIDENCE: Record<Evidence, Signal[]> = {
  explicit: [() => true],
  naming: [isBold, isRepeated, (_definition, _salience, style) => !style.hasBoldKeyTerms],
  description: [isBold, isInHeading, isGeneralTerm, ({ term }) => namesEventOrTheory(term)],
  subject: [
    isBold,
    isFirstUnderOwnHeading,
    isExplainedWhenNew,
    hasContrastingSibling,
    opensBulletWithTitle,
    ({ term }) => namesEventOrTheory(term),
  ],
  mention: [
    (definition, _salience, style) => style.hasBoldKeyTerms && isBoldIntroduction(definition),
  ],
};

/** A glossary line, an explicit wording, or "A solution is a ...". */
const isDeliberateDefinition: Signal = ({ term, source, evidence, line }, _salience, style) =>
  (evidence === 'explicit' && (style.isGlossary || isProse(line))) ||
  (evidence === 'description' &&
    (line.row ? style.isGlossary : mentionsTerm(source, `a ${term} is a`)));

const VAGUE_TERM_SIGNALS = [isBold, isInHeading, isDeliberateDefinition];

export function isSalient(
  definition: Definition,
  salience: Salience,
  style: MaterialStyle,
): boolean {
  const hasSignal = (signals: Signal[]): boolean =>
    signals.some((isPresent) => isPresent(definition, salience, style));
  return (
    hasSignal(SIGNALS_BY_EVIDENCE[definition.evidence]) &&
    (!isVagueTerm(definition.term) || hasSignal(VAGUE_TERM_SIGNALS))
  );
}
