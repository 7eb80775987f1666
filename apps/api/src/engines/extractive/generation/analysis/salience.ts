import { flatMapYielding, groupBy, removeDuplicates } from '../../../collections';
import { getHeadStem, getTermKey } from '../text/words';
import type { Definition } from './definition';
import type { Line } from './lines';
import { indexMentions, type Mention, type MentionIndex } from './mentions';

const MAX_RELATED_CANDIDATE_COUNT = 3;
/** Bounds the work on a term, or a head noun, that a whole book repeats. */
export const MAX_DEFINITION_COUNT = 100;

/** How much the whole material stresses one term. */
export interface Salience {
  isBold: boolean;
  definitions: Definition[];
  /** The first heading of each wording that names the term. */
  headings: Line[];
  /** The line of each occurrence. */
  mentionLines: Line[];
  /** The first candidates for each compound with the term's head noun: "fixed cost", "sunk cost". */
  relatedDefinitions: Definition[];
}

/** "The Heart and Lungs" names both organs. */
function listHeadingMentions(line: Line): Mention[] {
  const text = line.text.replace(/^what (?:is|are) | \(.*/gi, '');
  return [text, ...text.split(/,? and |[,:] | vs\.? | versus /i)].map((subject) => ({
    key: getTermKey(subject.replace(/^(?:the|an?) /i, '')),
    line,
  }));
}

/** Returns a lookup of the salience of each term of `definitionsByKey`. */
export async function measureSalience(
  lines: Line[],
  definitionsByKey: Map<string, Definition[]>,
): Promise<(key: string) => Salience> {
  const mentionIndex = await indexMentions(lines, new Set(definitionsByKey.keys()));
  const boldKeys = new Set(await flatMapYielding(lines, (line) => line.boldTerms.map(getTermKey)));
  const headings = removeDuplicates(
    lines.filter((line) => line.type === 'heading'),
    (line) => line.text,
  );
  const headingIndex = groupBy(
    await flatMapYielding(headings, listHeadingMentions),
    ({ key }) => key,
  );
  const compounds = [...definitionsByKey].flatMap(([key, definitions]) =>
    key.includes(' ') ? definitions.slice(0, MAX_RELATED_CANDIDATE_COUNT) : [],
  );
  const compoundsByHead = groupBy(compounds, ({ term }) => getHeadStem(term));

  const getLines = (index: MentionIndex, key: string): Line[] =>
    index.get(key)?.map(({ line }) => line) ?? [];
  return (key) => ({
    isBold: boldKeys.has(key),
    definitions: definitionsByKey.get(key)?.slice(0, MAX_DEFINITION_COUNT) ?? [],
    headings: getLines(headingIndex, key),
    mentionLines: getLines(mentionIndex, key),
    relatedDefinitions: compoundsByHead.get(getHeadStem(key))?.slice(0, MAX_DEFINITION_COUNT) ?? [],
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
