import { groupBy } from '../../../collections';
import type { Concept } from '../analysis/concepts';
import { getTextLength, type Finding, type Line } from '../analysis/lines';
import { mergeSections, splitIntoSections, type Section } from '../analysis/outline';
import { clusterParts } from './clusters';
import { findKeyPhrases, type KeyPhrase } from './keyPhrases';
import { readSubject } from './subjects';
import { findTopicName } from './topicNames';

/** Sizes count findings, and this much text counts as one more. */
const CHARACTERS_PER_FINDING = 2000;
/** A few headings are the author's own topics, however small. Many are the titles of slides. */
const MIN_TOPIC_SIZE = { fewHeadings: 2, manyHeadings: 3, inferred: 5 };
/** A material may have this many topics, and a longer one more. */
const BASE_TOPIC_COUNT = 6;
const CHARACTERS_PER_EXTRA_TOPIC = { fewHeadings: 10_000, manyHeadings: 10_000, inferred: 100_000 };
/** The heading of a section of this length is a topic even if it is worded as a sentence. */
const LONG_SECTION_LENGTH = 5000;
/** Bounds the clustering, whose time is quadratic in the number of parts. */
const MAX_PART_COUNT = 150;
const MAX_SUMMARY_SECTION_COUNT = 10;

interface Findings {
  concepts: Concept[];
  facts: Finding[];
}

function readSectionSubject({ name, lines }: Section): string {
  return readSubject(name, { isLongSection: getTextLength(lines) >= LONG_SECTION_LENGTH }) ?? '';
}

/** Returns the sections, or the passages if there is no heading. */
function listParts(sections: Section[], lines: Line[]): Section[] {
  const parts =
    sections.length > 1
      ? sections
      : [...groupBy(lines, (line) => line.passage).values()].map((passageLines) => ({
          name: '',
          lines: passageLines,
        }));
  const stride = Math.ceil(parts.length / MAX_PART_COUNT);
  return parts.flatMap((part, index) => {
    if (index % stride > 0) return [];
    const partLines = parts.slice(index, index + stride).flatMap((section) => section.lines);
    return { name: readSectionSubject(part), lines: partLines };
  });
}

/** Returns a handful of topics that together hold every line. */
async function findTopics(
  sections: Section[],
  title: string,
  { concepts, facts }: Findings,
): Promise<Section[]> {
  const lines = sections.flatMap((section) => section.lines);
  const findingsByLine = groupBy([...concepts, ...facts], (finding) => finding.line);
  const parts = listParts(sections, lines).map((part) => {
    const findingCount = part.lines.flatMap((line) => findingsByLine.get(line) ?? []).length;
    return { ...part, size: findingCount + getTextLength(part.lines) / CHARACTERS_PER_FINDING };
  });
  const headedKind = sections.length > BASE_TOPIC_COUNT ? 'manyHeadings' : 'fewHeadings';
  const outlineKind = sections.length > 1 ? headedKind : 'inferred';
  const clusters = await clusterParts(parts, {
    minSize: MIN_TOPIC_SIZE[outlineKind],
    maxCount: BASE_TOPIC_COUNT + getTextLength(lines) / CHARACTERS_PER_EXTRA_TOPIC[outlineKind],
  });
  const titleSubject = readSubject(title);
  // The file name of a long text without headings often names only the course.
  const isTitled = outlineKind !== 'inferred' || getTextLength(lines) < LONG_SECTION_LENGTH;
  if (clusters.length === 1 && isTitled && titleSubject) return [{ name: titleSubject, lines }];

  let keyPhrases: Promise<KeyPhrase[]> | undefined;
  const getKeyPhrases = (): Promise<KeyPhrase[]> =>
    (keyPhrases ??= findKeyPhrases(
      lines,
      concepts.map(({ term }) => term),
    ));
  const topics: Section[] = [];
  for (const cluster of clusters) {
    const name =
      (await findTopicName(cluster, getKeyPhrases)) ?? titleSubject ?? topics.at(-1)?.name;
    topics.push({ name: name ?? title, lines: cluster.flatMap((part) => part.lines) });
  }
  return mergeSections(topics);
}

/** A chapter opens with a story, which is too slight for a section of its own. */
function mergeIntroduction(sections: Section[], title: string): Section[] {
  const [first, second, ...laterSections] = sections;
  if (first?.name !== title || !second) return sections;
  if (getTextLength(first.lines) > getTextLength(second.lines) / 2) return sections;
  return [{ name: second.name, lines: first.lines.concat(second.lines) }, ...laterSections];
}

/** A summary's sections are the main headings, or the topics if there is one heading a slide, or none. */
export async function outlineMaterial(
  lines: Line[],
  title: string,
  findings: Findings,
): Promise<{ sections: Section[]; topics: Section[] }> {
  const sections = mergeIntroduction(splitIntoSections(lines, title), title);
  const topics = await findTopics(sections, title, findings);
  const followsHeadings = sections.length > 1 && sections.length <= MAX_SUMMARY_SECTION_COUNT;
  return { sections: followsHeadings ? sections : topics, topics };
}
