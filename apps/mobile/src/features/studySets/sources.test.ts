import { startDevice } from '../../../test/device';
import { buildMaterial } from '../../../test/materials';
import { buildSemester } from '../../../test/records';
import { buildStudySet } from '../../../test/studyRecords';
import { listSetsWithSources } from './sources.endpoints';

const SEMESTER = buildSemester();
const CLASS_ID = SEMESTER.classes[0].id;
const NOTES = buildMaterial({ classId: CLASS_ID });
const SLIDES = buildMaterial({ classId: CLASS_ID });
const NOTES_SET = buildStudySet(CLASS_ID, { sourceMaterialIds: [NOTES.id] });

async function listSets(...sourceMaterialIds) {
  const { session } = await startDevice({
    records: { ...SEMESTER, materials: [NOTES, SLIDES], studySets: [NOTES_SET] },
  });
  return session.database.read((executor) =>
    listSetsWithSources(executor, { classId: CLASS_ID, sourceMaterialIds }),
  );
}

test('finds a set that lacks only a deleted source', async () => {
  expect(await listSets(NOTES.id, 'deleted')).toMatchObject([{ id: NOTES_SET.id }]);
});

test('ignores a set that lacks an existing source', async () => {
  expect(await listSets(NOTES.id, SLIDES.id)).toEqual([]);
});

test('ignores a set that has another source', async () => {
  expect(await listSets('deleted')).toEqual([]);
});
