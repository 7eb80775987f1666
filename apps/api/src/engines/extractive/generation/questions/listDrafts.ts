import { flatMapYielding } from '../../../collections';
import type { StudySetRequest } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import type { StudyItem } from '../studyItems';
import type { QuestionDraft } from './draft';
import { draftFactQuestions } from './factQuestions';
import { findKeyTerms } from './keyTerms';
import { convertToQuizTerm, readCardTerms } from './quizTerms';
import { draftTermQuestions } from './termQuestions';
import { draftTrendQuestions } from './trendQuestions';

/** With this many defined terms, a set needs no blanks in other sentences. */
const SUFFICIENT_TERM_COUNT = 10;

/** Lists everything that a question could be about. */
export async function listDrafts(
  analyses: MaterialAnalysis[],
  items: StudyItem[],
  { type, classCards = [] }: Pick<StudySetRequest, 'type' | 'classCards'>,
): Promise<QuestionDraft[]> {
  const terms = await flatMapYielding(items, (item) =>
    item.kind === 'concept' ? [convertToQuizTerm(item)] : [],
  );
  const needsKeyTerms = terms.length < SUFFICIENT_TERM_COUNT || type === 'drill';
  const keyTerms = needsKeyTerms ? await Promise.all(analyses.map(findKeyTerms)) : [];
  return [
    ...draftTermQuestions(
      [...terms, ...keyTerms.flatMap(({ clozes }) => clozes)],
      await flatMapYielding(classCards, readCardTerms),
      keyTerms.flatMap(({ choices }) => choices),
    ),
    ...draftFactQuestions(items.filter((item) => item.kind !== 'concept')),
    ...(await Promise.all(analyses.map(draftTrendQuestions))).flat(),
  ];
}
