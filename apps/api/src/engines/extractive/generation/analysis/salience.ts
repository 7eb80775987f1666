import { groupBy, removeDuplicates } from '../../../collections';
import { EVENT_NOUNS, THEORY_NOUNS } from '../text/vocabulary';
import { countWords, getHeadStem, getTermKey } from '../text/words';
import type { Definition } from './definition';
import type { Line } from './lines';
import { indexMentions, type MentionIndex } from './mentions';
import type { MaterialStyle } from './style';
import { isGeneralReference } from './terms';

/** Where key terms are bold, or much is said in passing, a plain term must recur this often. */
const MIN_RECURRING_MENTION_COUNT = 3;

/** How much the whole material stresses one term. */
export interface Salience {
  isBold: boolean;
  /** The first heading of each wording that names the term. */
  headings: Line[];
  /** The line of each occurrence. */
  mentionLines: Line[];
}

/** Returns the keys of the terms that a heading names: "The Heart and Lungs" names both organs. */
function getHeadingKeys(heading: Line): string[] {
  const text = heading.text.replace(/^what (?:is|are) | \(.*/gi, '');
  return [text, ...text.split(/,? and |[,:] | vs\.? | versus /i)].map((subject) =>
    getTermKey(subject.replace(/^(?:the|an?) /i, '')),
  );
}

/** Returns a lookup of the salience of each of `termKeys`. */
export async function measureSalience(
  lines: Line[],
  termKeys: string[],
): Promise<(key: string) => Salience> {
  const mentionIndex = await indexMentions(lines, new Set(termKeys));
  const boldKeys = new Set([...new Set(lines.flatMap((line) => line.boldTerms))].map(getTermKey));
  const headings = removeDuplicates(
    lines.filter((line) => line.type === 'heading'),
    (line) => line.text,
  );
  const headingIndex = groupBy(
    headings.flatMap((line) => getHeadingKeys(line).map((key) => ({ key, line }))),
    (mention) => mention.key,
  );
  const getLines = (index: MentionIndex, key: string): Line[] =>
    index.get(key)?.map(({ line }) => line) ?? [];
  return (key) => ({
    isBold: boldKeys.has(key),
    headings: getLines(headingIndex, key),
    mentionLines: getLines(mentionIndex, key),
  });
}

/** True for the sentence in which the author sets the term in bold. */
export function isBoldIntroduction({ term, source, line }: Definition): boolean {
  const boldTerm = line.boldTerms.find((candidate) => getTermKey(candidate) === getTermKey(term));
  if (!boldTerm) return false;
  return (
    source === line.source ||
    line.sentences.find(({ text }) => text.includes(boldTerm))?.source === source
  );
}

/** "Stamp Act", "Treaty of Paris", "law of supply" */
function namesEventOrTheory(term: string): boolean {
  const isEvent = /^\p{Lu}.* \p{Lu}/u.test(term) && EVENT_NOUNS.has(getHeadStem(term));
  return isEvent || (countWords(term) > 1 && THEORY_NOUNS.has(getHeadStem(term)));
}

/** "zoning laws, which limit ..." or "zoning, a limit on ..." */
function isAside({ term, source }: Definition): boolean {
  return /^(?:[,—–]| \()/.test(source.slice(source.lastIndexOf(term) + term.length));
}

/** The weaker the evidence in the sentence, the more the rest of the material must stress the term. */
export function isSalient(
  definition: Definition,
  salience: Salience,
  style: MaterialStyle,
): boolean {
  const { term, source, evidence, line } = definition;
  const { isBold, headings, mentionLines } = salience;
  const isSelective = style.isSpoken || style.hasBoldKeyTerms;
  const isRecurring = mentionLines.length >= (isSelective ? MIN_RECURRING_MENTION_COUNT : 1);
  // A writer explains a term in an aside only when it is new.
  const isNew = mentionLines[0] === line;

  switch (evidence) {
    case 'explicit':
      return true;
    case 'naming':
      return isBold || !style.hasBoldKeyTerms || mentionLines.length > 1;
    case 'description':
      if (isBold || headings.length > 0) return true;
      return isRecurring && isGeneralReference(term, source) && (isNew || !isAside(definition));
    case 'subject':
      if (isBold || namesEventOrTheory(term)) return true;
      if (headings.some((heading) => heading.children.find((child) => !child.row) === line))
        return true;
      return (
        isNew &&
        isRecurring &&
        mentionLines.length > 1 &&
        /^\p{Ll}+ \p{Ll}+$/u.test(term) &&
        source.includes(`${term}, which`)
      );
    case 'mention':
      return style.hasBoldKeyTerms && isBoldIntroduction(definition);
  }
}
