import { truncateAtWord } from '../../../citations';
import type { SyllabusItem } from '../../../studyEngine';
import { formatDay } from '../../../syllabusDates';
import type { Line } from '../schedule/line';
import { countDays, getEntryPrefix } from '../schedule/periods';
import { isProse } from '../tokens/sentences';
import { hasKind, hasOneOf } from '../tokens/token';
import { OPTIONAL_LABEL, READING_LABEL, TOPIC_LABEL } from '../vocabulary/phrases';
import { BREAK_WORDS } from '../vocabulary/words';
import { citeMention, type Candidate } from './candidate';

const MAX_TITLE_LENGTH = 70;
const MAX_CITATION_LENGTH = 50;
/** "Read", "Reading 2:" or "Required readings:", at the start of a line or a clause. */
const READ_INSTRUCTION =
  /(?:^|\t|[.;:–—-] )(?:(?:required )?readings?(?: due)?(?: \d\d?)?:|read\b:?)\s?/i;
const CHAPTER_OR_PAGES = /\b(?:chapters?|chaps?|chs?|pp|pgs?|pages)\b\.? ?\d/i;
const CHAPTER_LABEL = /^ch/i;
const MIXED_LABEL = /topic|activit/i;
const QUOTED_TITLE = /["“]([^"“”]{8,200})["”]/;
/** The start of a citation: Okafor, “River Towns”. */
const AUTHOR_BEFORE_TITLE = /^\p{Lu}[^"“:]{1,80}[,.] ["“]/u;
/** A placeholder such as "none" or "Labor Day", a label, or only punctuation. */
const NO_READING = /^(?:none|no|n\/a|review|catch[- ]?up|\w+ day$)\b|:$|^[^\p{L}\p{N}]*$/iu;
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}"“§]+/u;
const TRAILING_PUNCTUATION = /[\s,;:.(–-]{1,5}$/;
const URL_TO_END = /<?(?:https?:|www\.).*/;
const ONLY_NUMBERS = /^[\d\s.,;&–-]+$/;

function omitDatePrefix({ text, tokens }: Line): string {
  const prefix = getEntryPrefix(tokens);
  const isDated = hasKind(prefix, 'date', 'week', 'weekday');
  const startOffset = isDated ? prefix.findLast((token) => token.kind !== 'word')?.end : 0;
  return text.slice(startOffset).replace(LEADING_PUNCTUATION, '');
}

/** Returns the part of the line that names what to read, or "" if it assigns no reading. */
function findReadingText(line: Line): string {
  const { label, tokens } = line;
  const text = omitDatePrefix(line);
  const instruction = READ_INSTRUCTION.exec(text);
  if (instruction) return text.slice(instruction.index + instruction[0].length);
  if (TOPIC_LABEL.test(label) && !READING_LABEL.test(label)) return '';
  if (AUTHOR_BEFORE_TITLE.test(text)) return text;
  const isInReadingList = READING_LABEL.test(label) && !MIXED_LABEL.test(label);
  return (isInReadingList || CHAPTER_OR_PAGES.test(text)) && !isProse(tokens) ? text : '';
}

function shortenTitle(title: string): string {
  const shortTitle = truncateAtWord(title, MAX_TITLE_LENGTH).replace(TRAILING_PUNCTUATION, '');
  return title.length > MAX_TITLE_LENGTH ? `${shortTitle}…` : shortTitle;
}

/** A long citation is reduced to the title in its quotation marks. */
function formatReadingTitle(text: string, label: string): string {
  if (ONLY_NUMBERS.test(text) && CHAPTER_LABEL.test(label))
    return `Read Chapter ${shortenTitle(text)}`;
  const quotedTitle = text.length > MAX_CITATION_LENGTH ? QUOTED_TITLE.exec(text)?.[1] : undefined;
  return quotedTitle ? `Read “${shortenTitle(quotedTitle)}”` : `Read ${shortenTitle(text)}`;
}

function parseReading(line: Line): SyllabusItem | null {
  const { period, tokens, label } = line;
  if (!period || OPTIONAL_LABEL.test(`${label} ${line.text}`)) return null;
  if (hasKind(tokens, 'undated') || hasOneOf(tokens, BREAK_WORDS)) return null;
  const text = findReadingText(line).replace(URL_TO_END, '').trim();
  if (NO_READING.test(text)) return null;
  const { day, flags } = period.first;
  return {
    title: formatReadingTitle(text, label),
    type: 'reading',
    dueDate: formatDay(day),
    dueTime: null,
    weightPct: null,
    flags: countDays(period) === 1 ? flags : [...flags, 'inferred'],
    citation: citeMention({ line, sentence: tokens }),
  };
}

/** Returns the readings that the schedule assigns. A week's readings are due on its first day. */
export function findReadings(lines: Line[], deadlines: Candidate[]): SyllabusItem[] {
  const deadlineTokens = new Set(deadlines.map(({ mention }) => mention.line.tokens));
  // The chapters in an exam's row are the ones that it covers.
  const examDays = new Set(
    deadlines.filter(({ name }) => name.type === 'exam').map(({ date }) => date?.day),
  );
  return lines
    .filter((line) => !deadlineTokens.has(line.tokens))
    .filter((line) => line.kind !== 'cell' || !examDays.has(line.period?.first.day))
    .flatMap((line) => parseReading(line) ?? []);
}
