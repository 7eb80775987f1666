import { countOccurrences, flatMapYielding } from '../../../collections';
import type { GeneratedCard } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { isListLabel } from '../analysis/labels';
import { indexMentions } from '../analysis/mentions';
import { parseLabel } from '../analysis/terms';
import type { ConceptItem, StudyItem } from '../studyItems';
import { isEverydayTerm } from '../text/wordFrequency';
import { getHeadStem, getStems, getTermKey, mentionsTerm } from '../text/words';
import { listCategories } from './categories';
import { writeClue, type Clue } from './clues';
import { MIN_RATING } from './draft';
import { rateQuestion, rateTerm } from './rating';
import { classifyTerm, type TermKind } from './termKinds';

const MAX_PAIR_WORDS = 3;
const MIN_EVERYDAY_SHARE = 0.2;

/** A term that can be a choice. One that is read from a stored card has no topic and no line. */
export interface ChoiceTerm
  extends
    Pick<ConceptItem, 'term' | 'alias' | 'context' | 'text' | 'isProperName'>,
    Partial<Pick<ConceptItem, 'topicName' | 'line'>> {
  termKind: TermKind;
  categories: string[];
  clue: Clue | null;
  termRating: number;
  rating: number;
}

export type QuizTerm = ChoiceTerm & ConceptItem;

/** Returns no term for a card whose front is a question or a sentence. */
export function readCardTerms({
  front,
  back,
}: Pick<GeneratedCard, 'front' | 'back'>): ChoiceTerm[] {
  const name = isListLabel(front) ? null : parseLabel(front.replace('(or ', '('));
  if (!name) return [];
  const [text = ''] = back.split('\n');
  const card = { ...name, text, isProperName: / \p{Lu}\p{Ll}\S*$/u.test(name.term) };
  const clue = writeClue({ ...card, form: mentionsTerm(text, name.term) ? 'statement' : 'phrase' });
  return [
    {
      ...card,
      termKind: classifyTerm(card),
      categories: listCategories(card.term, clue?.text ?? ''),
      clue,
      termRating: 0,
      rating: MIN_RATING,
    },
  ];
}

/** Equal for "fixed cost" and "variable cost" in one topic, and for "mitosis" and "meiosis" in one list. */
function getContrastKey({ term, topicName, line }: ConceptItem): string {
  return term.includes(' ')
    ? `${getHeadStem(term)} ${topicName}`
    : `${getTermKey(term).slice(-5)} ${String(line.parent?.index)}`;
}

/** True for a translation, and for a definition in another language than English. */
function isUnparsable(text: string): boolean {
  const stems = getStems(text);
  return (
    stems.length <= MAX_PAIR_WORDS ||
    stems.filter(isEverydayTerm).length < MIN_EVERYDAY_SHARE * stems.length
  );
}

export async function rateConcepts(
  items: StudyItem[],
  { topics, style }: MaterialAnalysis,
): Promise<QuizTerm[]> {
  const concepts = items.filter((item) => item.kind === 'concept');
  const mentionIndex = await indexMentions(
    topics.flatMap(({ lines }) => lines),
    new Set(concepts.map(({ term }) => getTermKey(term))),
  );
  const contrastCounts = countOccurrences(concepts.map(getContrastKey));
  const entries = concepts.filter(({ line }) => line.entry);
  const entryCounts = countOccurrences(entries.map(({ line }) => line.parent));
  const pairCount = entries.filter(({ text }) => isUnparsable(text)).length;
  const isVocabulary = style.isGlossary && pairCount > Math.max(2, concepts.length / 2);
  return flatMapYielding(concepts, (concept) => {
    const clue = writeClue(concept);
    const termKind = classifyTerm(concept);
    const ratedConcept = {
      ...concept,
      clue: clue ?? { text: concept.text, wording: 'remark' as const },
      termKind,
      style,
      isVocabulary,
      mentionLines: (mentionIndex.get(getTermKey(concept.term)) ?? []).map(({ line }) => line),
      entryCount: concept.line.entry ? (entryCounts.get(concept.line.parent) ?? 0) : 0,
      hasCounterpart: (contrastCounts.get(getContrastKey(concept)) ?? 0) > 1,
    };
    const ratings = { termRating: rateTerm(ratedConcept), rating: rateQuestion(ratedConcept) };
    return [
      {
        ...concept,
        clue,
        termKind,
        categories: listCategories(concept.term, clue?.text ?? ''),
        ...ratings,
      },
    ];
  });
}
