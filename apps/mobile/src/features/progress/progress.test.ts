import { startDevice } from '../../../test/device';
import { buildSemester } from '../../../test/records';
import { buildAttempts, buildCard, buildStudySet, buildTopic } from '../../../test/studyRecords';
import { readMasteryOverview } from './progress.endpoints';

const semester = buildSemester(2);
const [emptyClass, studiedClass] = semester.classes;
const topics = ['Attempted', 'With a card', 'Unused'].map((name) =>
  buildTopic(studiedClass.id, name),
);
const studySet = buildStudySet(studiedClass.id);
const records = {
  ...semester,
  topics,
  studySets: [studySet],
  attempts: buildAttempts(topics[0], [true]),
  cards: [buildCard(studySet, { topicId: topics[1].id })],
};

async function readOverview(selectedId = null, classes = semester.classes) {
  const { session } = await startDevice({ records: { ...records, classes } });
  return session.database.read((executor) => readMasteryOverview(executor, selectedId));
}

test('selects the first class that has topics by default', async () => {
  expect((await readOverview()).selectedClass.id).toBe(studiedClass.id);
});

test('lists only the topics of the selected class', async () => {
  expect((await readOverview(emptyClass.id)).selectedTopics).toEqual([]);
});

test('omits a topic that has no attempt and nothing to study', async () => {
  expect((await readOverview()).selectedTopics).toMatchObject([
    { name: 'Attempted' },
    { name: 'With a card' },
  ]);
});

test("a class's mastery counts only its attempted topics", async () => {
  expect((await readOverview()).classRecords).toMatchObject([{ mastery: null }, { mastery: 0.65 }]);
});

test('lists an inactive class only if it has topics', async () => {
  const inactiveClasses = semester.classes.map((classRecord) => ({
    ...classRecord,
    isActive: false,
  }));

  expect((await readOverview(null, inactiveClasses)).classRecords).toMatchObject([
    { id: studiedClass.id },
  ]);
});
