import { addMinutes } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { createFakeMailer } from '../../dev/fakeMailer.ts';
import { postLogin, postRegistration, TEST_EMAIL } from '../../test/accountFixtures.ts';
import { countStatuses } from '../../test/requests.ts';
import { useTestServer } from '../../test/testServer.ts';
import { passwordResets } from './tables.ts';

const NEW_PASSWORD = 'one more encore';
const server = useTestServer({ createProviders: () => ({ mailer: createFakeMailer() }) });
let registration;

beforeEach(async () => {
  registration = (await postRegistration(server)).body;
});

function postResetRequest(email = TEST_EMAIL) {
  return server.guest.post('/auth/password-reset/request').send({ email });
}

async function requestCode() {
  await postResetRequest().expect(204);
  return server.dependencies.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

function postConfirmation(code, fields = {}) {
  return server.guest
    .post('/auth/password-reset/confirm')
    .send({ email: TEST_EMAIL, code, password: NEW_PASSWORD, ...fields });
}

function postIncorrectCodes(correctCode, requestCount) {
  const incorrectCode = correctCode === '000000' ? '000001' : '000000';
  return countStatuses(requestCount, () => postConfirmation(incorrectCode));
}

test('mails the code to the account', async () => {
  await postResetRequest(' Fan@Example.com').expect(204);

  expect(server.dependencies.mailer.messages).toMatchObject([{ to: TEST_EMAIL }]);
});

test('answers 204 and sends no mail for an unknown address', async () => {
  await postResetRequest('unknown@example.com').expect(204);

  expect(server.dependencies.mailer.messages).toEqual([]);
});

test('sends no mail for an account without a password', async () => {
  await server.createMember({ email: 'google@example.com' });

  await postResetRequest('google@example.com').expect(204);

  expect(server.dependencies.mailer.messages).toEqual([]);
});

test('logs a delivery failure instead of returning it', async () => {
  server.dependencies.mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };

  await postResetRequest().expect(204);

  expect(server.logLines.join()).toContain('Connection refused');
});

test('refuses a request when mail is not configured', async () => {
  server.dependencies.mailer = null;

  await postResetRequest().expect(422);
});

test('limits requests for one account', async () => {
  expect(await countStatuses(6, () => postResetRequest())).toEqual({ 204: 5, 429: 1 });
});

test('replaces the password', async () => {
  await postConfirmation(await requestCode());

  await postLogin(server).expect(401);
  await postLogin(server, { password: NEW_PASSWORD }).expect(200);
});

test('starts a session', async () => {
  const { token } = (await postConfirmation(await requestCode())).body;

  await server.createClient(token).get('/account').expect(200, registration.user);
});

test('ends the other sessions of the account', async () => {
  await postConfirmation(await requestCode());

  await server.createClient(registration.token).get('/account').expect(401);
});

test('resets the sign-in rate limit of the account', async () => {
  await countStatuses(11, () => postLogin(server, { password: 'incorrect' }));

  await postConfirmation(await requestCode());

  await postLogin(server, { password: NEW_PASSWORD }).expect(200);
});

test('ignores spaces in the code', async () => {
  const code = await requestCode();

  await postConfirmation(` ${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
});

test('keeps the code valid after a password that is too short', async () => {
  const code = await requestCode();
  await postConfirmation(code, { password: 'short' }).expect(422);

  await postConfirmation(code).expect(200);
});

test('accepts a code once among concurrent requests', async () => {
  const code = await requestCode();

  expect(await countStatuses(4, () => postConfirmation(code))).toEqual({ 200: 1, 422: 3 });
});

test('refuses an expired code', async () => {
  const code = await requestCode();
  server.now = addMinutes(server.now, 16);

  const response = await postConfirmation(code).expect(422);

  expect(response.body.fieldErrors.code).toContain('wrong or has expired');
});

test('refuses the code of another account', async () => {
  await postRegistration(server, { email: 'other@example.com' });

  await postConfirmation(await requestCode(), { email: 'other@example.com' }).expect(422);
});

test('refuses a code that a later request replaced', async () => {
  const replacedCode = await requestCode();
  await requestCode();

  await postConfirmation(replacedCode).expect(422);
});

test.each([
  [4, 200],
  [5, 422],
])(
  'answers the code after %i incorrect ones with status %i',
  async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await postIncorrectCodes(code, attemptCount);

    await postConfirmation(code).expect(expectedStatus);
  },
);

test('verifies at most 5 concurrent attempts', async () => {
  await postIncorrectCodes(await requestCode(), 12);

  expect(await server.database.select().from(passwordResets)).toMatchObject([{ attemptCount: 5 }]);
});

test('accepts a new code after the previous one is exhausted', async () => {
  await postIncorrectCodes(await requestCode(), 5);

  await postConfirmation(await requestCode()).expect(200);
});

test('limits attempts across codes', async () => {
  await postIncorrectCodes(await requestCode(), 5);
  await postIncorrectCodes(await requestCode(), 5);
  await postIncorrectCodes(await requestCode(), 5);

  await postConfirmation(await requestCode()).expect(429);
});
