import { countOccurrences, rankBy, restoreOrder } from '../../collections';
import type { ContentSection } from '../../studyEngine';
import { citeFinding, findHeading, isProse, type Finding, type Line } from './analysis/lines';
import type { Section } from './analysis/outline';
import type { MaterialStyle } from './analysis/style';
import { formatTerm } from './cards';
import type { StudyItem } from './studyItems';
import { isSelfContained } from './text/filters';
import { FINITE_VERB, NOUN_PHRASE } from './text/phrases';
import { formatSentence } from './text/sentences';
import { compilePattern, matchesPattern } from './text/tokenPattern';
import { countWords, getContentStems, getWordOverlap } from './text/words';

const MIN_POINT_COUNT = 3;
const MAX_POINT_COUNT = 8;
const CHARACTERS_PER_POINT = 1500;
const MIN_POINT_WORDS = 6;
const MAX_POINT_LENGTH = 280;
const MAX_POINT_OVERLAP = 0.4;
const SCORES = { opensSection: 0.6, opensParagraph: 0.3, perImportance: 0.15 };
const ILLUSTRATION = /\b(?:you|your|we|our|this|these|for (?:example|instance)|suppose|imagine|also|other|another)\b|\$\d|[“"].{40}|^\(/i;
const FULL_CLAUSE = compilePattern(`^ (?! VERB) ANY* ${NOUN_PHRASE} CLOSE? ADV? (${FINITE_VERB}|PAST)`);

interface KeyPoint extends Finding {
  text: string;
  /** What position or importance adds to the point's centrality. */
  bonus: number;
}

function describeItem(item: StudyItem): string {
  if (item.kind === 'cloze') return item.source;
  if (item.kind !== 'concept') return `${item.prompt.replace(/[^?]$/, '$&:')} ${item.answers.join('; ')}`;
  return item.form === 'statement' ? item.text : `${formatTerm(item)}: ${item.text}`;
}

/** Returns the sentences of `line` that make a general claim. Writers put the main one first. */
function findClaims(line: Line): KeyPoint[] {
  const openingBonus = findHeading(line)?.children[0] === line ? SCORES.opensSection : SCORES.opensParagraph;
  return line.sentences
    .map(({ text, source }, index) => ({ text, source, line, bonus: index === 0 ? openingBonus : 0 }))
    .filter(({ text }) => countWords(text) >= MIN_POINT_WORDS && !ILLUSTRATION.test(text) && isSelfContained(text))
    .filter(({ text }) => isProse(line) || matchesPattern(text, FULL_CLAUSE));
}

/** Returns a function that rates, from 0 to 1, how typical a text's words are of the section. */
function createCentralityScorer({ name, lines }: Section): (text: string) => number {
  const counts = countOccurrences(lines.flatMap((line) => getContentStems(line.text)));
  const maxCount = [...counts.values()].reduce((max, count) => Math.max(max, count), 1);
  for (const stem of getContentStems(name)) counts.set(stem, maxCount);
  return (text) => {
    const stems = getContentStems(text);
    const total = stems.reduce((sum, stem) => sum + Math.log1p(counts.get(stem) ?? 0), 0);
    return total / Math.log1p(maxCount) / (stems.length + 2);
  };
}

/** Picks the definitions and claims that best summarize `section`, in reading order. */
export function selectKeyPoints(section: Section, items: StudyItem[], style: MaterialStyle): ContentSection['points'] {
  const itemSources = new Set(items.map((item) => item.source));
  const claims = section.lines.flatMap(findClaims).filter(({ source, line }) => !itemSources.has(source) && !itemSources.has(line.source));
  const candidates = [
    ...items.map((item) => ({ ...item, text: describeItem(item), bonus: item.importance * SCORES.perImportance })),
    ...claims.map((claim) => (style.isSpoken ? { ...claim, bonus: 0 } : claim)),
  ].filter(({ text }) => text.length <= MAX_POINT_LENGTH);

  const sectionLength = section.lines.reduce((length, line) => length + line.text.length, 0);
  const pointCount = Math.min(Math.max(MIN_POINT_COUNT, sectionLength / CHARACTERS_PER_POINT, items.length * 0.6), MAX_POINT_COUNT);
  const getCentrality = createCentralityScorer(section);
  const points: KeyPoint[] = [];
  for (const candidate of rankBy(candidates, ({ text, bonus }) => 2 * getCentrality(text) + bonus)) {
    if (points.length >= pointCount) break;
    if (points.every(({ text }) => getWordOverlap(text, candidate.text) <= MAX_POINT_OVERLAP)) points.push(candidate);
  }
  return rankBy(points, ({ line, source }) => -line.index - line.source.indexOf(source) / line.source.length).map((point) => ({
    text: formatSentence(point.text),
    citation: citeFinding(point),
  }));
}
