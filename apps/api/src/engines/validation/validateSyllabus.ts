import type { SyllabusRequest, SyllabusItem } from '../studyEngine';

export const validateSyllabus: (
  output: SyllabusItem[],
  request: SyllabusRequest,
) => SyllabusItem[] = () => {
  throw new Error('validateSyllabus is not implemented');
};
