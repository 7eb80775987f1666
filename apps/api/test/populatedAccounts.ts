import { getBlockText } from '../src/documents/blocks';
import { createAccount, pushChanges } from './accounts';
import {
  buildCard,
  buildClass,
  buildItem,
  buildPreferences,
  buildRecord,
  buildStudyBlock,
  buildTerm,
} from './records';
import { createGeneratedSet, GEOLOGY_NOTES } from './studySets';
import { TEST_TIME, type TestServer } from './testServer';
import { buildMessage, sendMessage } from './tutorMessages';
import { uploadMaterial } from './uploads';

const NOTES = GEOLOGY_NOTES.map((block) => `- ${getBlockText(block)}`).join('\n');

/** Creates a premium account with materials, an item, generated sets and a tutor thread. */
export async function createPopulatedAccount(server: TestServer) {
  const account = await createAccount(server, { tier: 'premium' });
  const notes = await uploadMaterial(account, [NOTES], { fileName: 'Basalt.txt' });
  const syllabus = await uploadMaterial(account, ['Essay due March 3'], { kind: 'syllabus' });
  const item = buildItem(account.classId);
  await pushChanges(account, { items: [item] });
  const [card] = (await createGeneratedSet(account, notes.id)).cards;
  const [question] = (await createGeneratedSet(account, notes.id, { type: 'questions' })).questions;
  await createGeneratedSet(account, notes.id, { type: 'guide' });
  const message = buildMessage(account, { text: 'What is basalt?' });
  await sendMessage(account, message);
  return { ...account, notes, syllabus, item, card, question, threadId: message.threadId };
}

export type PopulatedAccount = Awaited<ReturnType<typeof createPopulatedAccount>>;

/** Returns a valid record for each table that a push writes, with every reference set. */
export function buildRecordsByTable(account: PopulatedAccount) {
  const { classId, notes, card } = account;
  const { studySetId, topicId, citation } = card;
  return {
    terms: buildTerm(),
    preferences: buildPreferences(account.userId),
    classes: buildClass(account.termId, {
      meetings: [{ weekday: 1, start: '09:00', end: '09:50' }],
      targetGradePct: 90,
    }),
    materials: buildRecord({ id: notes.id, fileName: 'Rocks.txt', reviewedAt: null }),
    items: buildItem(classId, { materialIds: [notes.id], scoreEarned: 9, scorePossible: 10 }),
    topics: buildRecord({ classId, name: 'Volcanoes' }),
    studySets: buildRecord({ classId, title: 'Volcanoes', createdAt: TEST_TIME }),
    cards: buildCard(classId, studySetId, { topicId, citation }),
    attempts: buildRecord({
      classId,
      topicId,
      questionId: account.question.id,
      cardId: card.id,
      correct: true,
      grade: 'good',
      answeredAt: TEST_TIME,
    }),
    studySessions: buildRecord({
      classId,
      studySetId,
      startedAt: TEST_TIME,
      durationSec: 300,
      scorePct: 80,
    }),
    studyBlocks: buildStudyBlock(classId, { itemId: account.item.id, topicIds: [topicId] }),
    chatThreads: buildRecord({ id: account.threadId }),
  };
}
