import type { SyllabusItem } from '../../../studyEngine';
import { formatDay } from '../../../syllabusDates';
import type { Line } from '../schedule/line';
import { getEntryPrefix, isSingleDay } from '../schedule/periods';
import { hasKind, hasOneOf } from '../tokens/token';
import { OPTIONAL_LABEL, READING_LABEL, TOPIC_LABEL } from '../vocabulary/phrases';
import { ADMINISTRATIVE_WORDS } from '../vocabulary/words';
import { citeMention } from './candidate';

const MAX_TITLE_LENGTH = 70;
const READ_INSTRUCTION =
  /(?:^|[.;:–—-] )(?:(?:required )?readings?(?: due)?(?: \d\d?)?:|read\b:?) ?/i;
const CHAPTER_OR_PAGES = /\b(?:chapters?|chaps?|chs?|pp|pgs?|pages)\b\.? ?\d/i;
const QUOTED_TITLE = /["“]([^"“”]{8,200})["”]/;
const AUTHOR_BEFORE_TITLE = /^\p{Lu}[^"“:]{1,80}[,.] ["“]/u;
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}"“§]+/u;
const TRAILING_PUNCTUATION = /[\s,;:.(–-]{1,5}$/;
const URL_TO_END = /<?(?:https?:|www\.).*/;
const ONLY_NUMBERS = /^[\d\s.,;&–-]+$/;

/** Returns the part of the line that names what to read, or null if it assigns no reading. */
function findReadingText({ text, tokens, label, kind }: Line): string | null {
  const prefix = getEntryPrefix(tokens);
  const isDated = hasKind(prefix, 'date', 'week', 'weekday');
  const entry = text
    .slice(isDated ? prefix.findLast((token) => token.kind !== 'word')?.end : 0)
    .replace(LEADING_PUNCTUATION, '');
  const instruction = READ_INSTRUCTION.exec(entry);
  if (instruction) return entry.slice(instruction.index + instruction[0].length);

  const isReadingList = READING_LABEL.test(label) && !/topic|activit/i.test(label);
  const isTopicColumn = kind === 'cell' && TOPIC_LABEL.test(label) && !READING_LABEL.test(label);
  const isCitation = CHAPTER_OR_PAGES.test(entry) || AUTHOR_BEFORE_TITLE.test(entry);
  return (isReadingList && !isDated) || (isCitation && !isTopicColumn) ? entry : null;
}

function truncateAtWord(text: string): string {
  if (text.length <= MAX_TITLE_LENGTH) return text;
  const endIndex = text.lastIndexOf(' ', MAX_TITLE_LENGTH);
  return `${text.slice(0, endIndex > 0 ? endIndex : MAX_TITLE_LENGTH).replace(TRAILING_PUNCTUATION, '')}…`;
}

function formatReadingTitle(readingText: string, label: string): string | null {
  const text = readingText.replace(URL_TO_END, '').replace(TRAILING_PUNCTUATION, '');
  if (!/[\p{L}\p{N}]/u.test(text) || readingText.endsWith(':')) return null;
  if (ONLY_NUMBERS.test(text) && /\bch/i.test(label)) return `Read Chapter ${truncateAtWord(text)}`;
  const quotedTitle = text.length > MAX_TITLE_LENGTH ? QUOTED_TITLE.exec(text)?.[1] : undefined;
  if (quotedTitle === undefined) return `Read ${truncateAtWord(text)}`;
  return `Read “${truncateAtWord(quotedTitle.replace(TRAILING_PUNCTUATION, ''))}”`;
}

function parseReading(line: Line): SyllabusItem | null {
  const { period, tokens, label } = line;
  if (!period || OPTIONAL_LABEL.test(label) || OPTIONAL_LABEL.test(line.text)) return null;
  if (hasKind(tokens, 'undated') || hasOneOf(tokens.slice(0, 3), ADMINISTRATIVE_WORDS)) return null;
  const title = formatReadingTitle(findReadingText(line) ?? '', label);
  if (title === null) return null;
  const { day, flags } = period.first;
  return {
    title,
    type: 'reading',
    dueDate: formatDay(day),
    dueTime: null,
    weightPct: null,
    flags: isSingleDay(period) ? flags : [...flags, 'inferred'],
    citation: citeMention({ line, sentence: tokens }),
  };
}

/** Returns the readings that the schedule assigns. A week's readings are due on its first day. */
export function findReadings(lines: Line[]): SyllabusItem[] {
  return lines.flatMap((line) => parseReading(line) ?? []);
}
