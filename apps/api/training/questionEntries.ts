import type { Material } from '../evaluation/dataset';
import { analyzeMaterial } from '../src/engines/extractive/generation/analysis/analyzeMaterial';
import { listDrafts } from '../src/engines/extractive/generation/questions/listDrafts';
import { listStudyItems } from '../src/engines/extractive/generation/studyItems';
import type { Entry } from './verdicts';

/** Lists every question that the rules propose. They depend on the other two models. */
export async function listQuestionEntries(material: Material): Promise<Entry[]> {
  const analyses = [await analyzeMaterial(material)];
  const drafts = await listDrafts(analyses, listStudyItems(analyses), { type: 'questions' });
  return drafts
    .flatMap((draft) => draft.listVariants(0))
    .map(({ content: { prompt, choices, answer }, features }) => ({
      text: `${prompt} || *${[...new Set([answer, ...(choices ?? [])])].join(' | ')}`,
      features,
    }));
}
