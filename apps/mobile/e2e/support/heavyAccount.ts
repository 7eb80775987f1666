import { buildItem, TEST_TIME } from '../../test/records';
import { buildAttempts, buildCard, buildStudySet, buildTopic } from '../../test/studyRecords';
import type { ServerAccount } from './ServerAccount';

const CLASS_COUNT = 7;
const PUSH_SIZE = 1000;

function getInstantInDays(dayCount: number) {
  return new Date(Date.parse(TEST_TIME) + dayCount * 86_400_000).toISOString();
}

function buildList<Value>(length: number, buildValue: (index: number) => Value) {
  return Array.from({ length }, (_, index) => buildValue(index));
}

/** 7 classes, and `scale` times 500 items, 5,000 cards and 20,000 attempts. */
export async function createHeavyAccount(account: ServerAccount, scale: number) {
  await account.create({ tier: 'premium', classCount: CLASS_COUNT });
  const getClassId = (index: number) => account.semester.classes[index % CLASS_COUNT].id;

  const items = buildList(500 * scale, (index) => {
    const dayCount = (120 * index) / (500 * scale) - 28;
    const isDone = dayCount < 0 && index % 10 !== 0;
    return buildItem({
      classId: getClassId(index),
      title: `Problem Set ${index}`,
      type: index % 25 === 0 ? 'exam' : 'assignment',
      estHours: 1,
      status: isDone ? 'done' : 'todo',
      dueAt: getInstantInDays(dayCount),
    });
  });
  const studySets = buildList(200 * scale, (index) => buildStudySet(getClassId(index)));
  const topics = studySets.map(({ classId }, index) => buildTopic(classId, `Topic ${index}`));
  const cards = studySets.flatMap((studySet, setIndex) =>
    buildList(25, (index) =>
      buildCard(studySet, {
        topicId: topics[setIndex].id,
        dueAt: getInstantInDays(index - 1),
        firstReviewedAt: getInstantInDays(-20),
      }),
    ),
  );
  const attempts = topics.flatMap((topic, topicIndex) =>
    buildAttempts(
      topic,
      buildList(100, (index) => (index + topicIndex) % 3 !== 0),
    ),
  );

  for (const [tableName, records] of Object.entries({
    items,
    topics,
    studySets,
    cards,
    attempts,
  })) {
    for (let index = 0; index < records.length; index += PUSH_SIZE) {
      await account.pushChanges({ [tableName]: records.slice(index, index + PUSH_SIZE) });
    }
  }
}
