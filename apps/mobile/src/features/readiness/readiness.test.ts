import { startDevice } from '../../../test/device';
import { buildMaterial } from '../../../test/materials';
import { buildItem, buildSemester } from '../../../test/records';
import { buildAttempts, buildCard, buildStudySet, buildTopic } from '../../../test/studyRecords';
import { describeCoverage } from './describeCoverage';
import { getExamReadiness } from './readiness.endpoints';

const SEMESTER = buildSemester();
const CLASS_ID = SEMESTER.classes[0].id;
const STUDIED_MATERIAL = buildMaterial({ classId: CLASS_ID });
const UNCITED_MATERIAL = buildMaterial({ classId: CLASS_ID });

async function loadReadiness(...coveredMaterials) {
  const topic = buildTopic(CLASS_ID);
  const studySet = buildStudySet(CLASS_ID);
  const citation = { materialId: STUDIED_MATERIAL.id };
  const exam = buildItem({
    classId: CLASS_ID,
    type: 'exam',
    materialIds: coveredMaterials.map(({ id }) => id),
  });
  const { session } = await startDevice({
    records: {
      ...SEMESTER,
      materials: [STUDIED_MATERIAL, UNCITED_MATERIAL],
      items: [exam],
      topics: [topic],
      studySets: [studySet],
      cards: [buildCard(studySet, { topicId: topic.id, citation })],
      attempts: buildAttempts(topic, [true]),
    },
  });
  return session.database.read((executor) => getExamReadiness(executor, exam.id));
}

test('reports full coverage when every covered material has been studied', async () => {
  expect(describeCoverage(await loadReadiness(STUDIED_MATERIAL))).toBe('Every topic started');
});

test('reports a covered material that has no card or question', async () => {
  const readiness = await loadReadiness(STUDIED_MATERIAL, UNCITED_MATERIAL);

  expect(describeCoverage(readiness)).toBe('1 material not studied yet');
});

test('omits the topics of a material that the exam does not cover', async () => {
  expect((await loadReadiness(UNCITED_MATERIAL)).topics).toEqual([]);
});
