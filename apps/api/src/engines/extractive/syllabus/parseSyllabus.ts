import type { SyllabusRequest, SyllabusItem } from '../../studyEngine';

export const parseSyllabus: (request: SyllabusRequest) => Promise<SyllabusItem[]> = () =>
  Promise.reject(new Error('parseSyllabus is not implemented'));
