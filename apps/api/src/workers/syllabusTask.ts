import { parseSyllabus } from '../engines/extractive/syllabus/parseSyllabus';
import type { SyllabusItem, SyllabusRequest } from '../engines/studyEngine';
import { validateSyllabus } from '../engines/validation/validateSyllabus';

export async function parseValidSyllabus(request: SyllabusRequest): Promise<SyllabusItem[]> {
  return validateSyllabus(await parseSyllabus(request), request);
}
