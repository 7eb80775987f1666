import { flatMapYielding, groupBy } from '../../../collections';
import { getStems } from '../text/words';
import type { Line } from './lines';

export interface Mention {
  key: string;
  line: Line;
}

/** Every occurrence of a term, by term key. */
export type MentionIndex = Map<string, Mention[]>;

function listPrefixes(key: string): string[] {
  return key.split(' ').map((_, index, stems) => stems.slice(0, index + 1).join(' '));
}

/** Finds all terms in one pass, so that the time does not grow with the number of terms. */
export async function indexMentions(lines: Line[], termKeys: Set<string>): Promise<MentionIndex> {
  const prefixes = new Set([...termKeys].flatMap(listPrefixes));
  const mentions = await flatMapYielding(lines, (line) => {
    const stems = getStems(line.text);
    const lineMentions: Mention[] = [];
    for (const [startIndex, firstStem] of stems.entries()) {
      let key = firstStem;
      for (let index = startIndex + 1; prefixes.has(key); index += 1) {
        if (termKeys.has(key)) lineMentions.push({ key, line });
        key += ` ${stems[index] ?? ''}`;
      }
    }
    return lineMentions;
  });
  return groupBy(mentions, (mention) => mention.key);
}
