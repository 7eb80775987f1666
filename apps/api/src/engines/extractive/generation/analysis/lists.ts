import { CONTINUATION_SUFFIX } from '../../../titles';
import { isAssertion, isSelfContained } from '../text/filters';
import { LIST_NOUNS } from '../text/vocabulary';
import { countWords } from '../text/words';
import type { FactContent } from './facts';
import { isListLabel } from './labels';
import type { Line } from './lines';
import { formatPropertyPrompt } from './properties';
import type { MaterialStyle } from './style';
import { isNounTerm, isVagueTerm, parseLabel } from './terms';

const MAX_ITEM_COUNT = 8;
const MAX_ITEM_WORDS = 8;
const MIN_MEMBER_COUNT = 3;
const MAX_TITLE_WORDS = 5;
const MAX_ANNOUNCEMENT_WORDS = 14;
/** The index of a number's word is its value. */
const NUMBER_WORDS = 'zero one two three four five six seven eight'.split(' ');
const COUNT = `(?:[2-8]|${NUMBER_WORDS.slice(2).join('|')})`;
const STATED_COUNT = new RegExp(String.raw`^(?:the )?(${COUNT})\b`, 'i');
/** "Lava has two types" */
const DIVIDED_SUBJECT = new RegExp(
  String.raw`^(?<subject>(?:\S+ ){0,3}\S+?) (?:has|have|consists? of|(?:is|are|can be) (?:made(?: up)? of|composed of|(?:divided|classified) into)) (?<parts>${COUNT}(?: \w+){1,2})$`,
);
const COUNTED_NOUN = new RegExp(String.raw`\b(?<count>${COUNT})(?: [\w-]+){0,3}? \w+s\b`, 'i');
const LABEL_FRAME = /^there are |(?: include| are)?:?$/gi;
const ITEM_SEPARATOR = /[,;] (?:and )?(?![^(]*\))/;
const PLURAL_COMPOUND = /^(?:[\p{L}-]+ ){1,2}\p{L}+[^siu]s$/u;
const MEMBER_NAME = /^[\p{L}-]+(?: [\p{L}-]+){0,2}$/u;

/** "Igneous rocks" above bullets that are only names. */
function isCategory(label: string, { type, children }: Line): boolean {
  return (
    type === 'listItem' &&
    PLURAL_COMPOUND.test(label) &&
    children.length >= MIN_MEMBER_COUNT &&
    children.every((child) => MEMBER_NAME.test(child.text) && isNounTerm(child.text)) &&
    parseLabel(label) !== null &&
    !isVagueTerm(label)
  );
}

/** "Skeleton functions" or "Waves come in three forms", above bullets. */
function announcesBullets(label: string, { entry, children }: Line): boolean {
  const wordCount = countWords(label);
  const endsWithListNoun =
    wordCount <= MAX_TITLE_WORDS &&
    children.every((child) => !child.entry) &&
    LIST_NOUNS.has(label.toLowerCase().replace(/^.* /, ''));
  const statedCount = COUNTED_NOUN.exec(label)?.groups?.count?.toLowerCase();
  return (
    !entry &&
    wordCount > 1 &&
    children.length >= MIN_MEMBER_COUNT &&
    (statedCount
      ? statedCount === NUMBER_WORDS[children.length] && wordCount <= MAX_ANNOUNCEMENT_WORDS
      : endsWithListNoun)
  );
}

function readPrompt(line: Line, style: MaterialStyle): string | null {
  const label = (line.entry?.label ?? line.text).replace(LABEL_FRAME, '');
  // The rest of a continued list is on another slide.
  if (CONTINUATION_SUFFIX.test(line.source)) return null;
  const { subject, parts } = DIVIDED_SUBJECT.exec(label)?.groups ?? {};
  if (subject && parts) return parseLabel(subject) && `${subject}: ${parts}`;
  if (!isListLabel(label) && !isCategory(label, line) && !announcesBullets(label, line))
    return line.entry ? null : formatPropertyPrompt(label, line, style);
  return isSelfContained(label.replace(/^the /i, '')) ? label : null;
}

function readItems({ entry, children }: Line): string[] {
  if (entry) return entry.text.replace(/\.$/, '').split(ITEM_SEPARATOR);
  const bullets = children.filter((child) => child.type === 'listItem');
  return bullets.map((child) => (child.entry?.label ?? child.text).replace(/[.,:]$/, ''));
}

function hasStatedCount(prompt: string, itemCount: number): boolean {
  const count = STATED_COUNT.exec(prompt.replace(/.*: /, ''))?.[1]?.toLowerCase();
  return !count || count === String(itemCount) || count === NUMBER_WORDS[itemCount];
}

/** "Types of rock", with the items after a colon or in bullets. */
export function readList(line: Line, style: MaterialStyle): FactContent | null {
  const items = readItems(line);
  const isMemorable =
    items.length > 1 &&
    items.length <= MAX_ITEM_COUNT &&
    new Set(items).size === items.length &&
    items.every(
      (item) => countWords(item) <= MAX_ITEM_WORDS && !/^(?:example|e\.g|etc|note)\b/i.test(item),
    );
  const prompt = isMemorable && readPrompt(line, style);
  return prompt && hasStatedCount(prompt, items.length) && items.every(isAssertion)
    ? { kind: 'list', prompt, answers: items }
    : null;
}
