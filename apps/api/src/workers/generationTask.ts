import { generateStudySet } from '../engines/extractive/generation/generateStudySet';
import type { GeneratedStudySet, StudySetRequest } from '../engines/studyEngine';
import { validateStudySet } from '../engines/validation/validateStudySet';

export async function generateValidStudySet(request: StudySetRequest): Promise<GeneratedStudySet> {
  return validateStudySet(await generateStudySet(request), request);
}
