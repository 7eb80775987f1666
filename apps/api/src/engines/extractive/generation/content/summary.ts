import type { ContentSection } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { isProse } from '../analysis/lines';
import type { MaterialStyle } from '../analysis/style';
import { formatStatement } from '../cards';
import { listItemsBySection, type StudyItem } from '../studyItems';
import { isGeneralClaim } from './claims';
import { listClaimPoints, selectKeyPoints, type KeyPoint } from './keyPoints';

/** A poorer card is kept for its term, but does not summarize anything. */
const MIN_POINT_QUALITY = 0.5;
const BONUS_PER_QUALITY = 0.45;

/** Running text keeps its own sentence, which reads better than "term: definition". */
function restateItem(item: StudyItem, style: MaterialStyle): KeyPoint {
  const { source, line, quality } = item;
  const sentence = isProse(line) && line.sentences.find((candidate) => candidate.source === source);
  const isUnderContext = item.kind === 'concept' && item.context === item.topicName;
  const text =
    sentence && isGeneralClaim(sentence.text, line, style)
      ? sentence.text
      : formatStatement(isUnderContext ? { ...item, context: undefined } : item);
  return { text, source, line, bonus: quality * BONUS_PER_QUALITY };
}

/** The key points under each of the material's main headings. */
export async function buildSummary(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  const { style } = analysis;
  const content: ContentSection[] = [];
  for (const section of listItemsBySection(analysis, analysis.sections)) {
    const items = section.items.filter(
      (item) => style.isTerse || item.quality >= MIN_POINT_QUALITY,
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
