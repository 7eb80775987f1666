import { describe, expect, test, vi } from 'vitest';
import { createAccount, createClient, createEmail } from '../../../test/accounts';
import { startTestServer } from '../../../test/testServer';
import { sessions, signInCodes } from '../../db/schema/accounts';

const server = await startTestServer();
const { database } = server.dependencies;
const PASSWORD = 'correct horse battery';

async function requestCode(email = createEmail()) {
  await server.request.post('/auth/magic').send({ email }).expect(204);
  return { email, code: server.mailer.getLatestCode(email) };
}

function verifyCode(credentials: object) {
  return server.request.post('/auth/verify').send(credentials);
}

function logIn(email: string, password: string) {
  return server.request.post('/auth/login').send({ email, password });
}

describe('sign-in codes', () => {
  test('creates a free account on the first verified code', async () => {
    const credentials = await requestCode();

    const { body } = await verifyCode(credentials);

    expect(body.user).toMatchObject({ email: credentials.email, tier: 'free' });
  });

  test('ignores case and surrounding spaces in the address', async () => {
    const account = await createAccount(server);
    const { code } = await requestCode(account.email);

    const { body } = await verifyCode({ email: ` ${account.email.toUpperCase()} `, code });

    expect(body.user.id).toBe(account.userId);
  });

  test('accepts a code once, also under concurrent requests', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  test('rejects a code after 15 minutes', async () => {
    const credentials = await requestCode();
    server.setCurrentTime('2027-02-01T15:15:00.000Z');

    const { body } = await verifyCode(credentials);

    expect(body.error.code).toBe('invalid_code');
  });

  test.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 400 },
  ])(
    'returns $expectedStatus for the code after $wrongAttemptCount wrong attempts',
    async ({ wrongAttemptCount, expectedStatus }) => {
      const credentials = await requestCode();
      for (let index = 0; index < wrongAttemptCount; index += 1)
        await verifyCode({ ...credentials, code: 'wrong' });

      expect((await verifyCode(credentials)).status).toBe(expectedStatus);
    },
  );

  test('keeps the earlier code when a later mail cannot be sent', async () => {
    const credentials = await requestCode();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    await server.request.post('/auth/magic').send(credentials).expect(503);

    await verifyCode(credentials).expect(200);
  });

  test('stores a code only as a hash', async () => {
    const { code } = await requestCode();

    expect(JSON.stringify(await database.select().from(signInCodes))).not.toContain(code);
  });

  test('limits the codes sent to one address', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    const { body } = await server.request.post('/auth/magic').send({ email });

    expect(body.error.code).toBe('rate_limited');
  });
});

describe('passwords', () => {
  test('signs in with the password that was set', async () => {
    const account = await createAccount(server);
    await account.request.put('/me/password').send({ password: PASSWORD });

    const { body } = await logIn(account.email, PASSWORD);

    expect(body.user).toMatchObject({ id: account.userId, hasPassword: true });
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const account = await createAccount(server);
    await account.request.put('/me/password').send({ password: PASSWORD });

    const [wrongPassword, unknownAddress] = await Promise.all([
      logIn(account.email, 'wrong'),
      logIn(createEmail(), 'wrong'),
    ]);

    expect(wrongPassword.body.error.code).toBe('invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('revokes only the other tokens when the password changes', async () => {
    const account = await createAccount(server);
    const { body } = await verifyCode(await requestCode(account.email));

    await account.request.put('/me/password').send({ password: PASSWORD });

    expect((await createClient(server, body.token).get('/me')).status).toBe(401);
    expect((await account.request.get('/me')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('revokes the token on sign-out', async () => {
    const account = await createAccount(server);

    await account.request.post('/auth/logout');

    expect((await account.request.get('/me')).status).toBe(401);
  });

  test('stores a token only as a hash', async () => {
    const { token } = await createAccount(server);

    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(token);
  });
});
