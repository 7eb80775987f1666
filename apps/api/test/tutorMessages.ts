import { randomUUID } from 'node:crypto';
import type { TestAccount } from './accounts';

export function buildMessage(account: TestAccount, fields = {}) {
  return {
    id: randomUUID(),
    threadId: randomUUID(),
    classId: account.classId,
    text: 'What is osmosis?',
    ...fields,
  };
}

export function postMessage(account: TestAccount, fields = {}) {
  return account.request.post('/tutor/messages').send(buildMessage(account, fields));
}

/** Sends a message and returns its server-sent events. */
export async function listEvents(account: TestAccount, fields = {}) {
  const response = await postMessage(account, fields).expect(200);
  return [...response.text.matchAll(/^event: (\w+)\ndata: (.*)\n\n/gm)].map(([, name, data]) => ({
    name,
    payload: JSON.parse(data),
  }));
}

/** Sends a message and returns the payload of its last event. */
export async function sendMessage(account: TestAccount, fields = {}) {
  return (await listEvents(account, fields)).at(-1).payload;
}

export async function getUsage(account: TestAccount) {
  return (await account.request.get('/tutor/usage').expect(200)).body;
}
