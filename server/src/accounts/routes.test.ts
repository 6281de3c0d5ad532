import { describe, expect, test } from 'vitest';
import { postLogin, postRegistration, TEST_EMAIL } from '../../test/accountFixtures.ts';
import { countStatuses } from '../../test/requests.ts';
import { TEST_START_TIME, useTestServer } from '../../test/testServer.ts';
import { findPasswordAccount } from './queries.ts';

const server = useTestServer();

describe('POST /auth/register', () => {
  test('returns the user with default settings', async () => {
    const response = await postRegistration(server).expect(200);

    expect(response.body.user).toEqual({
      id: expect.any(String),
      email: TEST_EMAIL,
      displayName: 'Fan',
      isEditor: false,
      pushOptIn: true,
      newsOptIn: false,
      defaultLeadMin: 10,
      createdAt: TEST_START_TIME,
    });
  });

  test('returns a token for the new account', async () => {
    const { token, user } = (await postRegistration(server)).body;

    await server.createClient(token).get('/account').expect(200, user);
  });

  test('stores the password as an argon2id hash', async () => {
    await postRegistration(server);

    const account = await findPasswordAccount(server.database, TEST_EMAIL);

    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('refuses an address that differs from a registered one only in case', async () => {
    await postRegistration(server);

    const response = await postRegistration(server, { email: 'FAN@example.com' }).expect(409);

    expect(response.body.fieldErrors.email).toContain('already has an account');
  });

  test('creates one account from concurrent requests', async () => {
    expect(await countStatuses(4, () => postRegistration(server))).toEqual({ 200: 1, 409: 3 });
  });

  test.each([
    ['email', 'fan@', 'Enter an e-mail address, like name@example.com'],
    ['password', 'short', 'Use at least 8 characters'],
    ['password', 'x'.repeat(129), 'Use at most 128 characters'],
    ['displayName', '  ', 'Enter your name'],
  ])('refuses an invalid %s', async (field, value, expectedMessage) => {
    const response = await postRegistration(server, { [field]: value }).expect(422);

    expect(response.body.fieldErrors).toEqual({ [field]: expectedMessage });
  });

  test('ignores isEditor', async () => {
    const response = await postRegistration(server, { isEditor: true });

    expect(response.body.user.isEditor).toBe(false);
  });
});

describe('POST /auth/login', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const { user } = (await postRegistration(server)).body;

    const response = await postLogin(server, { email: ' Fan@Example.com ' });

    expect(response.body.user).toEqual(user);
  });

  test('accepts another Unicode form of the password', async () => {
    await postRegistration(server, { password: 'café concert'.normalize('NFC') });

    await postLogin(server, { password: 'café concert'.normalize('NFD') }).expect(200);
  });

  test('refuses an incorrect password', async () => {
    await postRegistration(server);

    const response = await postLogin(server, { password: 'incorrect' }).expect(401);

    expect(response.body.code).toBe('invalid_credentials');
  });

  test('answers an unknown address like an incorrect password', async () => {
    await postRegistration(server);
    const { body: expectedBody } = await postLogin(server, { password: 'incorrect' });

    await postLogin(server, { email: 'unknown@example.com' }).expect(401, expectedBody);
  });

  test('refuses an account that has no password', async () => {
    await server.createMember({ email: TEST_EMAIL });

    await postLogin(server).expect(401);
  });
});

describe('POST /auth/logout', () => {
  test('ends the session', async () => {
    const member = await server.createMember();

    await member.post('/auth/logout').expect(204);

    await member.get('/account').expect(401);
  });

  test('keeps the other sessions of the account', async () => {
    const firstClient = server.createClient((await postRegistration(server)).body.token);
    const secondClient = server.createClient((await postLogin(server)).body.token);

    await firstClient.post('/auth/logout').expect(204);

    await secondClient.get('/account').expect(200);
  });
});

describe('PATCH /account', () => {
  test.each([
    { displayName: 'Fan' },
    { pushOptIn: false, newsOptIn: true },
    { defaultLeadMin: 30 },
    {},
  ])('changes only the fields of %j', async changes => {
    const member = await server.createMember();
    const { body: user } = await member.get('/account');

    await member
      .patch('/account')
      .send(changes)
      .expect(200, { ...user, ...changes });
  });

  test('ignores isEditor', async () => {
    const member = await server.createMember();

    const response = await member.patch('/account').send({ isEditor: true });

    expect(response.body.isEditor).toBe(false);
  });

  test('refuses an unsupported defaultLeadMin', async () => {
    const member = await server.createMember();

    await member.patch('/account').send({ defaultLeadMin: 20 }).expect(422);
  });
});
