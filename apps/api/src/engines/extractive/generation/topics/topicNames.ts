import { rankBy } from '../../../collections';
import { capitalize } from '../../../titles';
import { isTechnicalTerm } from '../text/wordFrequency';
import { getWordOverlap } from '../text/words';
import type { Part } from './clusters';
import type { KeyPhrase } from './keyPhrases';

/** A part that is this share of a topic gives it its name. */
const MIN_NAMING_SHARE = 0.5;
const MAX_JOINED_NAME_LENGTH = 50;

/** Favors a phrase that is rare outside `parts` and spread over them. That of an example is not spread. */
function rankKeyPhrases(keyPhrases: KeyPhrase[], parts: Part[]): KeyPhrase[] {
  const lines = new Set(parts.flatMap((part) => part.lines));
  const candidates = keyPhrases.flatMap((phrase) => {
    const mentionLines = phrase.mentionLines.filter((line) => lines.has(line));
    const passageCount = new Set(mentionLines.map((line) => line.passage)).size;
    const share = mentionLines.length / phrase.mentionLines.length;
    const score = phrase.weight * (passageCount - 1) * Math.sqrt(share);
    return mentionLines.length > 1 ? { ...phrase, mentionLines, score } : [];
  });
  return rankBy(candidates, ({ score }) => score);
}

function isSharedByHeadings({ text, mentionLines }: KeyPhrase): boolean {
  const headings = new Set(
    mentionLines.filter(({ type }) => type === 'heading').map((line) => line.text),
  );
  return headings.size > 1 && (text.includes(' ') || isTechnicalTerm(text));
}

function joinNames(first: Part, second: Part | undefined): string {
  if (!second || second.size < first.size / 2 || getWordOverlap(first.name, second.name) > 0)
    return first.name;
  const name = `${first.name} and ${second.name.replace(/^The /, 'the ')}`;
  return name.length <= MAX_JOINED_NAME_LENGTH && !/[,:&+]| and .* and /.test(name)
    ? name
    : first.name;
}

/** Names a topic after its main headings or, if it has none, after the phrase that it dwells on. */
export async function findTopicName(
  parts: Part[],
  getKeyPhrases: () => Promise<KeyPhrase[]>,
): Promise<string | undefined> {
  const totalSize = parts.reduce((total, { size }) => total + size, 0);
  const [mainPart, nextPart] = rankBy(
    parts.filter(({ name }) => name !== ''),
    ({ size }) => size,
  );
  if (mainPart && mainPart.size >= MIN_NAMING_SHARE * totalSize) return mainPart.name;

  const keyPhrases = rankKeyPhrases(await getKeyPhrases(), parts);
  const keyPhrase = mainPart ? keyPhrases.find(isSharedByHeadings) : keyPhrases[0];
  return keyPhrase ? capitalize(keyPhrase.text) : mainPart && joinNames(mainPart, nextPart);
}
