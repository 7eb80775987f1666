import type { AppDriver } from './AppDriver';
import { MEMBRANE_NOTES } from './sampleNotes';
import type { ServerAccount } from './ServerAccount';

/** Opens Ask The Cat on a free account that has notes, and has sent `sentMessageCount` messages today. */
export async function openTutor(app: AppDriver, account: ServerAccount, sentMessageCount = 0) {
  await account.create({ classCount: 2 });
  await account.uploadMaterial('notes', 'Membranes notes.txt', MEMBRANE_NOTES);
  const message = {
    threadId: crypto.randomUUID(),
    classId: account.classId,
    text: 'what is glycolysis',
  };
  for (let index = 0; index < sentMessageCount; index += 1) {
    await account.sendRequest('POST', '/tutor/messages', { ...message, id: crypto.randomUUID() });
  }
  await app.signIn(account);
  await app.selectTab('Ask The Cat');
}

export async function askQuestion(app: AppDriver, question: string) {
  await app.fillField('Your question', question);
  await app.pressButton('Send');
}
