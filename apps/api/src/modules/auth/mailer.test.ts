import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createSmtpMailer } from './mailer';
import { buildSignInMail } from './signInMail';

const REFUSED_EMAIL = 'refused@example.com';
const messages: string[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REFUSED_EMAIL ? new Error('Refused') : null),
  async onData(stream, _session, callback) {
    messages.push(await text(stream));
    callback();
  },
});
const socketServer = smtpServer.listen(0, '127.0.0.1');
await once(socketServer, 'listening');
afterAll(() => smtpServer.close());

const mailer = createSmtpMailer(
  `smtp://127.0.0.1:${socketServer.address().port}`,
  'syllacat@example.com',
);
const server = await startTestServer({ mailer });

test('sends the code in the subject over SMTP', async () => {
  await server.request.post('/auth/magic').send({ email: 'ada@example.com' });

  expect(messages.at(-1)).toMatch(/^Subject: \d{8} is your Syllacat code/m);
});

test('returns mail_unavailable when the SMTP server refuses the message', async () => {
  const { body } = await server.request.post('/auth/magic').send({ email: REFUSED_EMAIL });

  expect(body.error.code).toBe('mail_unavailable');
});

test('returns mail_unavailable when the SMTP server resets the connection', async () => {
  socketServer.once('connection', (socket) => socket.resetAndDestroy());

  const { body } = await server.request.post('/auth/magic').send({ email: 'ada@example.com' });

  expect(body.error.code).toBe('mail_unavailable');
});

test("reports a refusal without the SMTP server's reply", async () => {
  const delivery = mailer.sendMail(buildSignInMail(REFUSED_EMAIL, '01234567', 15));

  await expect(delivery).rejects.toThrow(/with code EENVELOPE and responseCode 550$/);
});

test('encodes the address in the app link', () => {
  const mail = buildSignInMail("o'neil+bio@example.com", '01234567', 15);

  expect(mail.text).toContain('syllacat://verify?email=o%27neil%2Bbio%40example.com&code=01234567');
});
