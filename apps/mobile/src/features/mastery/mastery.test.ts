import { startDevice } from '../../../test/device';
import { buildSemester } from '../../../test/records';
import { buildAttempts, buildTopic } from '../../../test/studyRecords';
import { listTopicMastery, listWeakestTopics } from './mastery.endpoints';
import {
  calculateMastery,
  calculateMeanMastery,
  isWeakTopic,
  sortByMastery,
} from './mastery.rules';
import { calculateTopicScores } from './scores.rules';

const semester = buildSemester();
const classId = semester.classes[0].id;
const topic = buildTopic(classId);

async function startWithAttempts(attempts, records = {}) {
  const { session, server } = await startDevice({
    records: { ...semester, topics: [topic], attempts, ...records },
  });
  const readMastery = async () => (await session.database.read(listTopicMastery))[0];
  return { session, server, readMastery };
}

test.each([
  [[], 0.5],
  [[true], 0.65],
  [[false], 0.35],
  [[true, false], 0.455],
])('outcomes %j give mastery %d', (outcomes, expected) => {
  expect(calculateMastery(outcomes)).toBe(expected);
});

test.each([
  [0.59, 3, true],
  [0.6, 3, false],
  [0.2, 2, false],
])('mastery %d after %d attempts is weak: %s', (mastery, attemptCount, expected) => {
  expect(isWeakTopic({ mastery, attemptCount })).toBe(expected);
});

describe('a group of topics', () => {
  const unstarted = { mastery: 0.5, attemptCount: 0 };
  const strong = { mastery: 1, attemptCount: 9 };
  const weak = { mastery: 0.4, attemptCount: 3 };

  test('has the mean mastery of its attempted topics', () => {
    expect(calculateMeanMastery([unstarted, strong, weak])).toBe(0.7);
  });

  test('has no mastery before its first attempt', () => {
    expect(calculateMeanMastery([unstarted])).toBeNull();
  });

  test('sorts from the weakest to the unstarted', () => {
    expect(sortByMastery([unstarted, strong, weak])).toEqual([weak, strong, unstarted]);
  });
});

test('a topic without attempts has mastery 0.5', async () => {
  const { readMastery } = await startWithAttempts([]);

  expect(await readMastery()).toMatchObject({ mastery: 0.5, attemptCount: 0 });
});

test("another device's earlier attempt counts in answeredAt order", async () => {
  const [earlierAttempt, laterAttempt] = buildAttempts(topic, [true, false]);
  const { session, server, readMastery } = await startWithAttempts([laterAttempt]);
  await readMastery();

  await server.pushChanges({ attempts: [earlierAttempt] });
  await session.syncNow();

  expect(await readMastery()).toMatchObject({ mastery: 0.455, attemptCount: 2 });
});

test('deleting an attempt restores the previous mastery', async () => {
  const attempts = buildAttempts(topic, [true, false]);
  const { session, readMastery } = await startWithAttempts(attempts);
  await readMastery();

  await session.writeRecords((writer) => writer.deleteRecords('attempts', [attempts[1].id]));

  expect(await readMastery()).toMatchObject({ mastery: 0.65, attemptCount: 1 });
});

test('a long history has the mastery of all of its attempts', async () => {
  const outcomes = Array.from({ length: 300 }, (_, index) => index % 7 < 4);

  const { readMastery } = await startWithAttempts(buildAttempts(topic, outcomes));

  expect(await readMastery()).toMatchObject({
    mastery: calculateMastery(outcomes),
    attemptCount: 300,
  });
});

test('lists the 3 lowest weak topics', async () => {
  const missCounts = [3, 6, 4, 5];
  const topics = missCounts.map((missCount) => buildTopic(classId, `${missCount} misses`));
  const attempts = topics.flatMap((weakTopic, index) =>
    buildAttempts(weakTopic, Array(missCounts[index]).fill(false)),
  );
  const { session } = await startWithAttempts(attempts, { topics });

  const weakestTopics = await session.database.read(listWeakestTopics);

  expect(weakestTopics.map(({ name }) => name)).toEqual(['6 misses', '5 misses', '4 misses']);
});

test('lists no weak topic of an inactive class', async () => {
  const { session } = await startWithAttempts(buildAttempts(topic, [false, false, false]), {
    classes: [{ ...semester.classes[0], isActive: false }],
  });

  expect(await session.database.read(listWeakestTopics)).toEqual([]);
});

test('a summary lists the topic with the lowest score first', () => {
  const scores = calculateTopicScores([
    { topicName: 'Osmosis', isCorrect: true },
    { topicName: 'Mitosis', isCorrect: false },
  ]);

  expect(scores.map(({ topicName }) => topicName)).toEqual(['Mitosis', 'Osmosis']);
});
