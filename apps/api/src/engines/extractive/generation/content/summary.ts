import type { ContentSection } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { isProse } from '../analysis/lines';
import type { MaterialStyle } from '../analysis/style';
import { formatStatement } from '../cards';
import { MIN_RATING } from '../questions/draft';
import { rateConcepts, type QuizTerm } from '../questions/quizTerms';
import { listItemsBySection, type StudyItem } from '../studyItems';
import { isGeneralClaim } from './claims';
import { listClaimPoints, selectKeyPoints, type KeyPoint } from './keyPoints';

/** A point can be less exact than the clue of a question. */
const MIN_POINT_RATING = MIN_RATING - 1;
const BONUS_PER_IMPORTANCE = 0.07;

/** Running text keeps its own sentence, which reads better than "term: definition". */
function restateItem(item: StudyItem, style: MaterialStyle): KeyPoint {
  const { source, line, importance } = item;
  const sentence = isProse(line) && line.sentences.find((candidate) => candidate.source === source);
  const isUnderContext = item.kind === 'concept' && item.context === item.topicName;
  const text =
    sentence && isGeneralClaim(sentence.text, line, style)
      ? sentence.text
      : formatStatement(isUnderContext ? { ...item, context: undefined } : item);
  return { text, source, line, bonus: importance * BONUS_PER_IMPORTANCE };
}

/** The key points under each of the material's main headings. */
export async function buildSummary(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  const { style } = analysis;
  const sections = listItemsBySection(analysis, analysis.sections);
  const terms = await rateConcepts(
    sections.flatMap(({ items }) => items),
    analysis,
  );
  const isDoubtful = ({ rating, line }: QuizTerm): boolean =>
    rating < MIN_POINT_RATING && !line.entry;
  const doubtfulTerms = new Set(terms.filter(isDoubtful).map(({ term }) => term));

  const content: ContentSection[] = [];
  for (const section of sections) {
    const items = section.items.filter(
      (item) => item.kind !== 'concept' || !doubtfulTerms.has(item.term),
    );
    const candidates = [
      ...items.map((item) => restateItem(item, style)),
      ...(await listClaimPoints(section, items, style)),
    ];
    const points = selectKeyPoints(candidates, section, items.length);
    content.push({ heading: section.name, points, keyTerms: [], selfChecks: [] });
  }
  return content;
}
