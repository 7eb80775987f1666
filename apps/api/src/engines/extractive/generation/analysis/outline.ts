import { groupBy, rankBy } from '../../../collections';
import { getTermKey } from '../text/words';
import type { Line } from './lines';

const NUMBERED_SECTION = /^\d+\.\d+\.? /;
/** Headings that start later than this share of the lines leave most of the material undivided. */
const MAX_PREAMBLE_SHARE = 0.4;

/** A named part of a material: a section of its summary, or a topic for tracking mastery. */
export interface Section {
  name: string;
  lines: Line[];
}

function dividesMaterial(headings: Line[], lineCount: number): boolean {
  const [first, ...laterHeadings] = headings;
  // A heading on the first line may be the title of the whole material.
  const start = first?.index === 0 && laterHeadings.length > 1 ? laterHeadings[0] : first;
  return (
    laterHeadings.some(({ text }) => text !== first?.text) &&
    (start?.index ?? 0) <= MAX_PREAMBLE_SHARE * lineCount
  );
}

/** Returns the headings numbered like "2.1", or else those of the outermost levels that divide the material. */
function findMainHeadings(lines: Line[]): Line[] {
  const headings = lines.filter((line) => line.type === 'heading' && line.text !== '');
  const depths = rankBy([...new Set(headings.map(({ depth }) => depth))], (depth) => -depth);
  const candidates = [
    headings.filter((heading) => NUMBERED_SECTION.test(heading.source)),
    ...depths.map((maxDepth) => headings.filter(({ depth }) => depth <= maxDepth)),
  ];
  return candidates.find((candidate) => dividesMaterial(candidate, lines.length)) ?? headings;
}

/** Joins the sections that have the same name. */
export function mergeSections(sections: Section[]): Section[] {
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
  return mergeSections(sections).filter(hasContent);
}
