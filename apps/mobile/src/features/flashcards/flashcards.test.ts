import { startDevice } from '../../../test/device';
import { buildSemester, TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import { buildCard, buildStudySet, buildTopic } from '../../../test/studyRecords';
import { attempts, cards } from '../../db/schema/study';
import { addCard, deleteReview, saveReview } from './cardWrites';
import { listRoundCards } from './flashcards.endpoints';

const LAST_WEEK = '2027-02-02T15:00:00.000Z';
const semester = buildSemester(2);
const [studySet, otherClassSet] = semester.classes.map(({ id }) => buildStudySet(id));

function buildCards(parentSet, count: number, fields = {}) {
  return Array.from({ length: count }, () => buildCard(parentSet, fields));
}

async function startWithCards(cardRecords, records = {}) {
  const { session } = await startDevice({
    records: { ...semester, studySets: [studySet, otherClassSet], cards: cardRecords, ...records },
  });
  const day = { today: '2027-02-09', timeZone: TEST_TIME_ZONE };
  return {
    session,
    loadRound: (scope = {}) =>
      session.database.read((executor) => listRoundCards(executor, { ...scope, ...day })),
    readRows: (table) => session.database.read((executor) => executor.select().from(table)),
    writeReview: (review) =>
      session.writeRecords((writer) => saveReview(writer, review, TEST_TIME, TEST_TIME_ZONE)),
  };
}

describe('Review due', () => {
  test('offers a card from the start of the local day of its dueAt', async () => {
    const dueTonight = buildCard(studySet, {
      firstReviewedAt: LAST_WEEK,
      dueAt: '2027-02-10T04:59:00.000Z',
    });
    const dueTomorrow = buildCard(studySet, {
      firstReviewedAt: LAST_WEEK,
      dueAt: '2027-02-10T05:00:00.000Z',
    });
    const { loadRound } = await startWithCards([dueTonight, dueTomorrow]);

    expect(await loadRound()).toMatchObject([{ id: dueTonight.id }]);
  });

  test('adds 20 new cards of each class', async () => {
    const { loadRound } = await startWithCards([
      ...buildCards(studySet, 25),
      ...buildCards(otherClassSet, 25),
    ]);

    expect(await loadRound()).toHaveLength(40);
  });

  test('counts the cards first reviewed today against the 20', async () => {
    const startedToday = { firstReviewedAt: TEST_TIME, dueAt: '2027-02-12T15:00:00.000Z' };
    const { loadRound } = await startWithCards([
      ...buildCards(studySet, 25),
      ...buildCards(studySet, 15, startedToday),
    ]);

    expect(await loadRound()).toHaveLength(5);
  });

  test('omits an inactive class', async () => {
    const classes = semester.classes.map((classRecord) => ({ ...classRecord, isActive: false }));
    const { loadRound } = await startWithCards([buildCard(studySet)], { classes });

    expect(await loadRound()).toEqual([]);
  });
});

test('opening a set offers all of its new cards', async () => {
  const { loadRound } = await startWithCards(buildCards(studySet, 25));

  expect(await loadRound({ studySetId: studySet.id })).toHaveLength(25);
});

test('practice selects cards by their material and dueAt', async () => {
  const citation = {
    materialId: 'chapter',
    passageId: 'passage',
    location: null,
    snippet: 'Osmosis',
  };
  const dueAt = '2027-03-01T15:00:00.000Z';
  const expectedCard = buildCard(studySet, { citation, dueAt, firstReviewedAt: LAST_WEEK });
  const { loadRound } = await startWithCards([
    expectedCard,
    buildCard(studySet, { citation }),
    buildCard(studySet, { dueAt }),
  ]);

  const round = await loadRound({
    isPractice: true,
    materialIds: ['chapter'],
    dueAfter: '2027-02-11T15:00:00.000Z',
  });

  expect(round).toMatchObject([{ id: expectedCard.id }]);
});

describe('a review', () => {
  const card = buildCard(studySet);
  const review = { card, mode: 'scheduled', grade: 'good', attemptId: crypto.randomUUID() };
  const initialSchedule = { ease: 2.5, intervalDays: 1, dueAt: TEST_TIME, firstReviewedAt: null };

  test.each([
    ['again', false],
    ['hard', true],
    ['good', true],
    ['easy', true],
  ])('graded %s is an attempt with correct = %s', async (grade, correct) => {
    const { writeReview, readRows } = await startWithCards([card]);

    await writeReview({ ...review, grade });

    expect(await readRows(attempts)).toMatchObject([{ cardId: card.id, grade, correct }]);
  });

  test.each(['practice', 'repeat'])('in %s mode changes no schedule', async (mode) => {
    const { writeReview, readRows } = await startWithCards([card]);

    await writeReview({ ...review, mode });

    expect(await readRows(cards)).toMatchObject([initialSchedule]);
  });

  test.each([
    ['attempt', attempts, []],
    ['schedule change', cards, [initialSchedule]],
  ])('leaves no %s after Undo', async (_name, table, expectedRows) => {
    const { session, writeReview, readRows } = await startWithCards([card]);
    await writeReview(review);

    await session.writeRecords((writer) => deleteReview(writer, review));

    expect(await readRows(table)).toMatchObject(expectedRows);
  });
});

test("a new card reuses its class's topic with the same normalized name", async () => {
  const topics = [otherClassSet, studySet].map(({ classId }) => buildTopic(classId, 'Fick’s Law'));
  const { session } = await startWithCards([], { topics });
  const fields = {
    classId: studySet.classId,
    studySetId: studySet.id,
    front: 'Flux',
    back: 'Flow per area',
    citation: null,
  };

  const card = await session.writeRecords((writer) =>
    addCard(writer, session.services, { ...fields, topicName: "fick's  law" }),
  );

  expect(card.topicId).toBe(topics[1].id);
});
