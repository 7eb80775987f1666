import type { GeneratedCard } from '../../../studyEngine';
import { isListLabel } from '../analysis/labels';
import { parseLabel } from '../analysis/terms';
import type { ConceptItem } from '../studyItems';
import { mentionsTerm } from '../text/words';
import { listCategories } from './categories';
import { writeClue, type Clue } from './clues';
import { classifyTerm, type TermKind } from './termKinds';

/** The student has not deleted a stored card. */
const STORED_CARD_QUALITY = 0.75;

/** A term that can be a choice. One that is read from a stored card has no topic and no line. */
export interface ChoiceTerm
  extends
    Pick<ConceptItem, 'term' | 'alias' | 'context' | 'text' | 'isProperName' | 'quality'>,
    Partial<Pick<ConceptItem, 'topicName' | 'line'>> {
  termKind: TermKind;
  categories: string[];
  clue: Clue | null;
  /** False for a term that the material only repeats. Its quality is 0. */
  hasCard: boolean;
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
      hasCard: true,
      quality: STORED_CARD_QUALITY,
    },
  ];
}

export function convertToQuizTerm(concept: ConceptItem): QuizTerm {
  const clue = writeClue(concept);
  const categories = listCategories(concept.term, clue?.text ?? '');
  return { ...concept, clue, termKind: classifyTerm(concept), categories, hasCard: true };
}
