import type { Database } from '../../db/connection';
import { createCitation } from '../../engines/citations';
import { retrievePassages } from '../../engines/retrieval/retrievePassages';
import type { Citation } from '../../engines/studyEngine';
import { createPassageIndex } from './passageIndex.service';

export async function searchPassages(
  database: Database,
  classIds: string[],
  text: string,
): Promise<{ heading: string | null; citation: Citation }[]> {
  const { passages } = await retrievePassages(createPassageIndex(database, classIds), text, []);
  return passages.map((passage) => ({
    heading: passage.heading,
    citation: createCitation(passage, passage.text || (passage.heading ?? '')),
  }));
}
