import { countOccurrences, flatMapYielding, rankBy } from '../../../collections';
import type { ContentSection } from '../../../studyEngine';
import { citeFinding, getTextLength, isInExample, type Finding } from '../analysis/lines';
import type { Section } from '../analysis/outline';
import type { MaterialStyle } from '../analysis/style';
import { formatSentence } from '../text/sentences';
import { getContentStems, getWordOverlap } from '../text/words';
import { findClaims, type Claim } from './claims';

const MIN_POINT_COUNT = 3;
const MAX_POINT_COUNT = 10;
const CHARACTERS_PER_POINT = 1500;
const LINES_PER_POINT = 5;
const MAX_POINT_LENGTH = 260;
const MAX_POINT_OVERLAP = 0.45;
const BONUSES = { opensSection: 0.2, opensParagraph: 0.12, speakerNote: -0.15, figures: -0.12 };
const FIGURES = /\d{2}|\b(?:percent|[mb]illion)\b/;

export interface KeyPoint extends Claim {
  /** What position or importance adds to the point's centrality. */
  bonus: number;
}

/** Writers put the main claim first. Speakers do not. */
function getPositionBonus({ line, source }: Claim, { isSpoken }: MaterialStyle): number {
  if (line.isSpeakerNote) return BONUSES.speakerNote;
  if (isSpoken || (source !== line.source && source !== line.sentences[0]?.source)) return 0;
  return line.parent?.children[0] === line ? BONUSES.opensSection : BONUSES.opensParagraph;
}

/** Returns the claims of `section`, except those that `findings` state. */
export function listClaimPoints(
  { lines }: Section,
  findings: Finding[],
  style: MaterialStyle,
): Promise<KeyPoint[]> {
  const usedSources = new Set(findings.map(({ source }) => source));
  return flatMapYielding(lines, (line) => {
    const isUsed = [line, ...line.children.slice(0, 1)].some(({ source }) =>
      usedSources.has(source),
    );
    if (isUsed || isInExample(line)) return [];
    return findClaims(line, style)
      .filter(({ source }) => !usedSources.has(source))
      .map((claim) => ({
        ...claim,
        bonus: getPositionBonus(claim, style) + (FIGURES.test(claim.text) ? BONUSES.figures : 0),
      }));
  });
}

/** Returns a function that rates, from 0 to 1, how typical a text's words are of the section. */
function createCentralityScorer({ name, lines }: Section): (text: string) => number {
  const counts = countOccurrences(lines.flatMap((line) => getContentStems(line.text)));
  const maxCount = [...counts.values()].reduce((max, count) => Math.max(max, count), 1);
  for (const stem of getContentStems(name)) counts.set(stem, maxCount);
  return (text) => {
    const stems = [...new Set(getContentStems(text))];
    const total = stems.reduce((sum, stem) => sum + Math.log1p(counts.get(stem) ?? 0), 0);
    // The added 2 keeps a very short text from winning on one frequent word.
    return total / Math.log1p(maxCount) / (stems.length + 2);
  };
}

function comparePositions(left: Finding, right: Finding): number {
  const getOffset = ({ line, source }: Finding): number => line.source.indexOf(source);
  return left.line.index - right.line.index || getOffset(left) - getOffset(right);
}

/** Picks the `candidates` that best summarize `section`, in reading order. */
export function selectKeyPoints(
  candidates: KeyPoint[],
  section: Section,
  itemCount = 0,
): ContentSection['points'] {
  const { lines } = section;
  const pointCount = Math.min(
    Math.max(
      MIN_POINT_COUNT,
      itemCount,
      getTextLength(lines) / CHARACTERS_PER_POINT,
      lines.length / LINES_PER_POINT,
    ),
    MAX_POINT_COUNT,
  );
  const getCentrality = createCentralityScorer(section);

  const points: KeyPoint[] = [];
  for (const candidate of rankBy(candidates, ({ text, bonus }) => getCentrality(text) + bonus)) {
    if (points.length >= pointCount) break;
    const isNew = points.every(
      ({ text }) => getWordOverlap(text, candidate.text) <= MAX_POINT_OVERLAP,
    );
    if (isNew && candidate.text.length <= MAX_POINT_LENGTH) points.push(candidate);
  }
  return points
    .toSorted(comparePositions)
    .map((point) => ({ text: formatSentence(point.text), citation: citeFinding(point) }));
}
