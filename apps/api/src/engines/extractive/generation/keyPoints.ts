import { countOccurrences, rankBy } from '../../collections';
import type { ContentSection } from '../../studyEngine';
import { splitLabel } from './analysis/labels';
import { citeFinding, getTextLength, isProse, type Finding, type Line } from './analysis/lines';
import type { MaterialStyle } from './analysis/style';
import { formatStatement } from './cards';
import type { StudyItem, StudySection } from './studyItems';
import { isSelfContained } from './text/filters';
import { FINITE_VERB, NOUN_PHRASE } from './text/phrases';
import { formatSentence } from './text/sentences';
import { compilePattern, matchesPattern } from './text/tokenPattern';
import { countWords, getContentStems, getWordOverlap } from './text/words';

const MIN_POINT_COUNT = 2;
const MAX_POINT_COUNT = 8;
const CHARACTERS_PER_POINT = 1500;
const MIN_CLAIM_WORDS = { written: 6, spoken: 11 };
const MAX_POINT_LENGTH = 280;
const MAX_POINT_OVERLAP = 0.6;
const BONUSES = { opensSection: 0.3, opensParagraph: 0.15, perImportance: 0.08 };

const ILLUSTRATION =
  /\b(?:i|you|your|we|our|this|these|for (?:example|instance)|suppose|imagine|also|other|another|important)\b|\$\d|[“"].{40}|^\(/i;
/** In speech, a false start, a worked number or a pronoun ties a sentence to its moment. */
const SPOKEN_DETAIL =
  /[–—\d]|['’]s\b|\b(?:that|those|there|it|they|them|now|then|was|were|would|something|things?)\b/i;
const SUBJECT_AND_VERB = compilePattern(
  `^ ((ADP|SCONJ) ANY{1,15} COMMA)? ${NOUN_PHRASE} ((?! COMMA) ANY){0,15}? (${FINITE_VERB}|PAST)`,
);

interface KeyPoint extends Finding {
  text: string;
  /** What position or importance adds to the point's centrality. */
  bonus: number;
}

export function restateItem(item: StudyItem): KeyPoint {
  const { source, line, importance } = item;
  return { text: formatStatement(item), source, line, bonus: importance * BONUSES.perImportance };
}

function isGeneralClaim(text: string, line: Line, style: MaterialStyle): boolean {
  const isSpoken = style.isSpoken || line.isSpeakerNote;
  if (countWords(text) < MIN_CLAIM_WORDS[isSpoken ? 'spoken' : 'written']) return false;
  if (ILLUSTRATION.test(text) || !isSelfContained(text)) return false;
  if (isSpoken) return !SPOKEN_DETAIL.test(text) && matchesPattern(text, SUBJECT_AND_VERB);
  if (isProse(line)) return true;
  // A nested bullet depends on the one above it.
  return (
    line.parent?.type !== 'listItem' && !splitLabel(text) && matchesPattern(text, SUBJECT_AND_VERB)
  );
}

/** Writers put the main claim first. Speakers do not. */
function getOpeningBonus(line: Line, { isSpoken }: MaterialStyle): number {
  if (isSpoken) return 0;
  return line.parent?.children[0] === line ? BONUSES.opensSection : BONUSES.opensParagraph;
}

/** Returns the sentences of `section` that make a general claim and are no part of a study item. */
export function findClaims({ lines, items }: StudySection, style: MaterialStyle): KeyPoint[] {
  const itemSources = new Set(items.map((item) => item.source));
  return lines
    .filter((line) => line.type !== 'heading' && !itemSources.has(line.source))
    .flatMap((line) =>
      line.sentences.map((sentence, index) => ({
        ...sentence,
        line,
        bonus: index === 0 ? getOpeningBonus(line, style) : 0,
      })),
    )
    .filter(
      ({ text, source, line }) => !itemSources.has(source) && isGeneralClaim(text, line, style),
    );
}

/** Returns a function that rates, from 0 to 1, how typical a text's words are of the section. */
function createCentralityScorer({ name, lines }: StudySection): (text: string) => number {
  const counts = countOccurrences(lines.flatMap((line) => getContentStems(line.text)));
  const maxCount = [...counts.values()].reduce((max, count) => Math.max(max, count), 1);
  for (const stem of getContentStems(name)) counts.set(stem, maxCount);
  return (text) => {
    const stems = getContentStems(text);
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
  section: StudySection,
): ContentSection['points'] {
  const countByLength = getTextLength(section.lines) / CHARACTERS_PER_POINT;
  const pointCount = Math.min(
    Math.max(MIN_POINT_COUNT, countByLength, section.items.length),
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
