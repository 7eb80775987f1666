import { countOccurrences, groupBy, rankBy, removeDuplicates } from '../../../collections';
import { capitalize } from '../../../titles';
import { countWords, getTermKey } from '../text/words';
import type { Concept } from './concepts';
import { getTextLength, type Line } from './lines';
import { indexMentions } from './mentions';
import { isNounTerm, isPlausibleTerm } from './terms';

/** Up to this many sections are topics as they are. A longer material may have more. */
const BASE_TOPIC_COUNT = 8;
const CHARACTERS_PER_EXTRA_TOPIC = 6000;
const MAX_INFERRED_TOPIC_COUNT = 5;
const CONCEPTS_PER_INFERRED_TOPIC = 3;
const MIN_TOPIC_MENTION_COUNT = 3;
const NUMBERED_SECTION = /^\d+\.\d+\.? /;

/** A named part of a material: a section of its summary, or a topic for tracking mastery. */
export interface Section {
  name: string;
  lines: Line[];
}

function countDistinctNames(headings: Line[]): number {
  return new Set(headings.map((heading) => heading.text)).size;
}

/** Returns the headings numbered like "2.1", or else those of the outermost level that divides the material. */
function findMainHeadings(lines: Line[]): Line[] {
  const headings = lines.filter((line) => line.type === 'heading' && line.text !== '');
  const levels = rankBy([...groupBy(headings, (heading) => heading.depth)], ([depth]) => -depth);
  const candidates = [
    headings.filter((heading) => NUMBERED_SECTION.test(heading.source)),
    ...levels.map(([, levelHeadings]) => levelHeadings),
  ];
  return candidates.find((candidate) => countDistinctNames(candidate) > 1) ?? [];
}

function mergeSections(sections: Section[]): Section[] {
  return [...groupBy(sections, ({ name }) => getTermKey(name)).values()].map((group) => ({
    name: group[0]?.name ?? '',
    lines: group.flatMap((section) => section.lines),
  }));
}

/** Splits at the main headings. The lines before the first one form a section named `title`. */
export function splitIntoSections(lines: Line[], title: string): Section[] {
  const mainHeadings = new Set(findMainHeadings(lines));
  const sections: Section[] = [{ name: title, lines: [] }];
  for (const line of lines) {
    if (mainHeadings.has(line)) sections.push({ name: line.text, lines: [] });
    sections.at(-1)?.lines.push(line);
  }
  return mergeSections(sections.filter((section) => section.lines.length > 0));
}

/** Names each part after the one of the most frequent `subjects` that it mentions most. */
async function inferNames(
  parts: Line[][],
  subjects: string[],
  topicCount: number,
): Promise<(string | undefined)[]> {
  const subjectsByKey = new Map(
    removeDuplicates(subjects, getTermKey).map((subject) => [getTermKey(subject), subject]),
  );
  const mentionIndex = await indexMentions(parts.flat(), new Set(subjectsByKey.keys()));
  const frequentSubjects = [...mentionIndex].filter(
    ([, mentions]) => mentions.length >= MIN_TOPIC_MENTION_COUNT,
  );
  // A phrase is rarer than a single word, and makes the better name.
  const mainMentions = rankBy(
    frequentSubjects,
    ([key, mentions]) => mentions.length * Math.min(countWords(key), 2) ** 2,
  )
    .slice(0, topicCount)
    .flatMap(([, mentions]) => mentions);
  const mentionsByLine = groupBy(mainMentions, (mention) => mention.line);

  return parts.map((lines) => {
    const keys = lines
      .flatMap((line) => mentionsByLine.get(line) ?? [])
      .map((mention) => mention.key);
    const [mainKey = ''] = rankBy([...countOccurrences(keys)], ([, count]) => count)[0] ?? [];
    return subjectsByKey.get(mainKey);
  });
}

/** Groups the slides of a deck under its recurring titles, and the other slides under `title`. */
async function groupSlides(
  slides: Section[],
  title: string,
  topicCount: number,
): Promise<Section[]> {
  const subjects = slides
    .map((slide) => slide.name)
    .filter((name) => name !== title && isPlausibleTerm(name) && isNounTerm(name));
  const names = await inferNames(
    slides.map((slide) => slide.lines),
    subjects,
    topicCount,
  );
  return mergeSections(slides.map(({ lines }, index) => ({ name: names[index] ?? title, lines })));
}

/** Divides text without headings, such as a transcript. A subject lasts until another comes up. */
async function segmentText(
  lines: Line[],
  concepts: Concept[],
  title: string,
  topicCount: number,
): Promise<Section[]> {
  const passages = [...groupBy(lines, (line) => line.passage).values()];
  const names = await inferNames(
    passages,
    concepts.map(({ term }) => capitalize(term)),
    topicCount,
  );
  let currentName = names.find((name) => name !== undefined) ?? title;
  return mergeSections(
    passages.map((passageLines, index) => {
      currentName = names[index] ?? currentName;
      return { name: currentName, lines: passageLines };
    }),
  );
}

/** Returns a handful of topics that together hold every line. */
export async function findTopics(
  sections: Section[],
  concepts: Concept[],
  title: string,
): Promise<Section[]> {
  const lines = sections.flatMap((section) => section.lines);
  const extraTopicCount = Math.floor(getTextLength(lines) / CHARACTERS_PER_EXTRA_TOPIC);
  const inferredCount = Math.min(
    Math.ceil(concepts.length / CONCEPTS_PER_INFERRED_TOPIC),
    MAX_INFERRED_TOPIC_COUNT,
  );
  const [opening, next, ...laterSections] = sections;
  if (!opening || !next)
    return extraTopicCount > 0 ? segmentText(lines, concepts, title, inferredCount) : sections;
  if (sections.length > BASE_TOPIC_COUNT + extraTopicCount)
    return groupSlides(sections, title, inferredCount);
  // An introduction is too slight to be a topic.
  const isIntroduction =
    opening.name === title &&
    laterSections.length > 0 &&
    getTextLength(opening.lines) < getTextLength(next.lines) / 2;
  return isIntroduction
    ? [{ name: next.name, lines: opening.lines.concat(next.lines) }, ...laterSections]
    : sections;
}
