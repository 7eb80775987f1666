import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import type { Block } from '../src/documents/blocks';
import type { StudySetRequest } from '../src/engines/studyEngine';
import type { TestAccount } from './accounts';
import { buildHeading, buildListItem, buildPassages } from './blocks';

export const GEOLOGY_NOTES = [
  buildHeading('Rocks and Rivers'),
  buildHeading('Rock Types', { level: 2 }),
  buildListItem('Basalt: a dark rock that forms when lava cools quickly'),
  buildListItem('Granite: a coarse rock that forms when magma cools underground'),
  buildListItem('Marble: a rock that forms when limestone is heated under pressure'),
  buildListItem('Shale: a layered rock that forms from compacted mud'),
  buildHeading('River Landforms', { level: 2 }),
  buildListItem('Delta: a fan of sediment at the mouth of a river'),
  buildListItem('Meander: a wide bend in the course of a river'),
  buildListItem('Levee: a ridge of sediment along the bank of a river'),
  buildListItem('Gorge: a narrow valley that a river cuts through hard ground'),
];

/** Texts that do not identify loess, each after its description. */
export const VAGUE_LOESS_CLUES = [
  ['a remark', 'farmers have settled on the plains for ages'],
  ['an appraisal', 'the most fertile of the soils on the plain'],
  ['a bare class', 'a kind of soil'],
  ['an example', 'a bluff of 60 meters near Council Bluffs'],
  ['a dangling pronoun', 'the silt it leaves on the open plain'],
  ['shorthand', 'a deposit of silt -> steep cliffs -> slides'],
];

export function buildStudySetRequest(blocks: Block[], fields = {}): StudySetRequest {
  const id = randomUUID();
  const materials = [{ id, fileName: 'Geology notes.txt', passages: buildPassages(blocks, id) }];
  return { type: 'flashcards', materials, size: null, topicNames: [], ...fields };
}

export function postStudySet(account: TestAccount, materialId: string, fields = {}) {
  return account.request.post('/study-sets').send({
    id: randomUUID(),
    classId: account.classId,
    type: 'flashcards',
    sourceMaterialIds: [materialId],
    ...fields,
  });
}

/** Returns the set, with its cards and questions, once it is ready or failed. */
export function waitUntilGenerated(account: TestAccount, studySetId: string) {
  return vi.waitUntil(
    async () => {
      const { body } = await account.request.get(`/study-sets/${studySetId}`).expect(200);
      return body.status !== 'generating' && body;
    },
    { timeout: 45_000, interval: 20 },
  );
}

export async function createGeneratedSet(account: TestAccount, materialId: string, fields = {}) {
  const { body } = await postStudySet(account, materialId, fields).expect(200);
  return waitUntilGenerated(account, body.id);
}
