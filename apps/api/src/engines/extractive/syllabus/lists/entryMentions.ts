import {
  capitalizeInitial,
  createItemName,
  isSpecificName,
  LOWERCASE_INITIAL,
  type ItemName,
} from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { omitDestination } from '../mentions/nameSpans';
import { findNounSpans } from '../mentions/nounSpans';
import { MAX_LINE_SNIPPET_LENGTH } from '../schedule/line';
import { isOneOf, type Token } from '../tokens/token';
import { RELEASE_WORDS, SUBTITLE_SEPARATORS } from '../vocabulary/words';
import type { ListEntry } from './listEntry';

/** Omits the note in "Essay (4 pages)" and "Essay - bring a copy". */
export function omitNote(title: Token[]): Token[] {
  const noteIndex = title.findIndex(
    (token, index) =>
      token.text === '(' ||
      (index > 0 && RELEASE_WORDS.has(token.text)) ||
      (isOneOf(token, SUBTITLE_SEPARATORS) && LOWERCASE_INITIAL.test(title[index + 1]?.text ?? '')),
  );
  return noteIndex < 0 ? title : title.slice(0, noteIndex);
}

/** The name around the noun identifies the item, and the list's own words are its title. */
function createEntryName({ title, line }: ListEntry): ItemName {
  const [span] = findNounSpans(title);
  const name = createItemName(title.slice(span?.start, span?.end));
  const mainTokens = omitDestination(omitNote(title));
  // The words after "Exam 1" say what it covers.
  const isComplete = span?.start === 0 && name.type !== 'assignment' && isSpecificName(name);
  if (
    isComplete ||
    (span && span.start >= mainTokens.length) ||
    (span && span.end - span.start >= mainTokens.length)
  )
    return name;
  const text = line.text.slice(title[0]?.start, mainTokens.at(-1)?.end);
  return {
    ...name,
    title: capitalizeInitial(text.replace(' #', ' ')),
    keywords: createItemName(mainTokens).keywords,
  };
}

export function createEntryMention(entry: ListEntry): Mention {
  const { title, values, line } = entry;
  const isAloneInLine = line.text.length <= MAX_LINE_SNIPPET_LENGTH;
  const snippet = isAloneInLine ? line.text : line.text.slice(title[0]?.start, title.at(-1)?.end);
  return {
    name: createEntryName(entry),
    before: [],
    after: values,
    indexInSentence: 0,
    isLastInSentence: true,
    sentence: [...title, ...values],
    line: { snippet, ...line, label: 'Due' },
  };
}
