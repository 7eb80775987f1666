import { countOccurrences, groupBy, rankBy, removeDuplicates } from '../../../collections';
import { capitalize } from '../../../titles';
import { countWords, getTermKey } from '../text/words';
import type { Concept } from './concepts';
import { getTextLength, type Finding, type Line } from './lines';
import { indexMentions } from './mentions';
import { isNounTerm, isPlausibleTerm, isVagueTerm } from './terms';

/** Up to this many sections are topics as they are. A longer material may have more. */
const BASE_TOPIC_COUNT = 8;
const CHARACTERS_PER_EXTRA_TOPIC = 6000;
const MAX_INFERRED_TOPIC_COUNT = 5;
const LONG_SECTION_LENGTH = 3000;
const MIN_FINDINGS_PER_TOPIC = 2.5;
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

function hasContent({ lines }: Section, index: number): boolean {
  return index > 0 || lines.some((line) => line.type !== 'heading');
}

/** Splits at the main headings. The lines before the first one form a section named `title`. */
export function splitIntoSections(lines: Line[], title: string): Section[] {
  const mainHeadings = new Set(findMainHeadings(lines));
  const sections: Section[] = [{ name: title, lines: [] }];
  for (const line of lines) {
    if (mainHeadings.has(line)) sections.push({ name: line.text, lines: [] });
    sections.at(-1)?.lines.push(line);
  }
  return mergeSections(sections.filter(hasContent));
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
    .filter(
      (name) => name !== title && isPlausibleTerm(name) && !isVagueTerm(name) && isNounTerm(name),
    );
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

/** False for the slides of a deck, which are many and hold a card or two each. */
function areSectionsTopics(sections: Section[], findings: Finding[]): boolean {
  const textLength = getTextLength(sections.flatMap((section) => section.lines));
  const maxTopicCount = BASE_TOPIC_COUNT + textLength / CHARACTERS_PER_EXTRA_TOPIC;
  if (textLength / sections.length >= LONG_SECTION_LENGTH) return sections.length <= maxTopicCount;

  const findingLines = new Set(findings.map((finding) => finding.line));
  const topicCount = sections.filter(({ lines }) =>
    lines.some((line) => findingLines.has(line)),
  ).length;
  return (
    topicCount > 0 &&
    topicCount <= Math.min(maxTopicCount, findings.length / MIN_FINDINGS_PER_TOPIC)
  );
}

/** An introduction is too slight to be a topic, so it joins the next one. */
function mergeIntroduction(sections: Section[], title: string): Section[] {
  const [first, second, ...laterSections] = sections;
  if (
    first?.name !== title ||
    !second ||
    getTextLength(first.lines) > getTextLength(second.lines) / 2
  )
    return sections;
  return [{ name: second.name, lines: first.lines.concat(second.lines) }, ...laterSections];
}

/** Returns a handful of topics that together hold every line. */
export async function findTopics(
  sections: Section[],
  title: string,
  { concepts, facts }: { concepts: Concept[]; facts: Finding[] },
): Promise<Section[]> {
  const topicCount = Math.min(
    Math.floor(concepts.length / MIN_FINDINGS_PER_TOPIC),
    MAX_INFERRED_TOPIC_COUNT,
  );
  if (sections.length > 1) {
    return areSectionsTopics(sections, [...concepts, ...facts])
      ? mergeIntroduction(sections, title)
      : groupSlides(sections, title, topicCount);
  }
  const lines = sections[0]?.lines ?? [];
  return getTextLength(lines) >= LONG_SECTION_LENGTH
    ? segmentText(lines, concepts, title, topicCount)
    : sections;
}
