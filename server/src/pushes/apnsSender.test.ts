import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { text } from 'node:stream/consumers';
import { addMinutes } from 'date-fns';
import { noop, range } from 'es-toolkit';
import { jwtVerify } from 'jose';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createApnsSender, createPushSender } from './apnsSender.ts';

const DEVICE_TOKEN = 'ab'.repeat(32);
const MESSAGE = {
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  title: 'Friday Session',
  body: 'This show is cancelled.',
  url: 'sidestage://updates',
  createdAt: '2027-05-14T12:00:00.000Z',
};

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let apnsServer, sender, requests, handleStream, now;

function setResponse(status, body) {
  handleStream = stream => {
    stream.respond({ ':status': status });
    stream.end(JSON.stringify(body));
  };
}

function sendMessage(fields = {}) {
  return sender.sendPush(DEVICE_TOKEN, { ...MESSAGE, ...fields });
}

beforeEach(async () => {
  requests = [];
  now = new Date(MESSAGE.createdAt);
  setResponse(200);
  apnsServer = createServer({ settings: { maxConcurrentStreams: 10 } });
  apnsServer.on('request', async request => {
    const { headers, stream } = request;
    const body = await text(request);
    requests.push({ headers, body, session: stream.session });
    handleStream(stream);
  });
  await once(apnsServer.listen(0, '127.0.0.1'), 'listening');
  sender = createApnsSender({
    origin: `http://127.0.0.1:${apnsServer.address().port}`,
    teamId: 'TEAM123456',
    bundleId: 'com.example.sidestage',
    keyId: 'KEY1234567',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    timeoutMs: 3000,
    getNow: () => now,
  });
});

afterEach(() => {
  sender.close();
  apnsServer.close();
});

test('posts an alert for the device that expires after 24 hours', async () => {
  await sendMessage();

  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': `/3/device/${DEVICE_TOKEN}`,
    'apns-topic': 'com.example.sidestage',
    'apns-push-type': 'alert',
    'apns-collapse-id': MESSAGE.id,
    'apns-expiration': `${Date.parse('2027-05-15T12:00:00Z') / 1000}`,
  });
});

test('puts id and url beside aps', async () => {
  await sendMessage();

  expect(JSON.parse(requests[0].body)).toEqual({
    aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
    id: MESSAGE.id,
    url: MESSAGE.url,
  });
});

test('truncates long text to a payload of at most 4,096 bytes', async () => {
  const url = `sidestage://performances/${MESSAGE.id}`;

  await sendMessage({ url, title: '\u0001'.repeat(300), body: '\u0001'.repeat(3000) });

  expect(Buffer.byteLength(requests[0].body)).toBeLessThanOrEqual(4096);
});

test('signs an ES256 provider token', async () => {
  await sendMessage();

  const jwt = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(jwt, publicKey)).toEqual({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: now.getTime() / 1000 },
  });
});

test.each([
  [20, 1],
  [59, 2],
])('signs pushes %i minutes apart with %i provider tokens', async (minuteCount, tokenCount) => {
  await sendMessage();
  now = addMinutes(now, minuteCount);

  await sendMessage();

  expect(new Set(requests.map(request => request.headers.authorization)).size).toBe(tokenCount);
});

test('sends more concurrent pushes than the stream limit on one connection', async () => {
  await Promise.all(range(50).map(() => sendMessage()));

  expect(new Set(requests.map(request => request.session)).size).toBe(1);
});

test('reports 410 as unregistered, with its time', async () => {
  setResponse(410, { reason: 'Unregistered', timestamp: now.getTime() });

  expect(await sendMessage()).toEqual({
    status: 'unregistered',
    unregisteredAt: now.toISOString(),
  });
});

test('reports BadDeviceToken as a refusal', async () => {
  setResponse(400, { reason: 'BadDeviceToken' });

  expect(await sendMessage()).toEqual({ status: 'refused', reason: 'BadDeviceToken' });
});

test.each([
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s, so that the push is retried', async (status, reason) => {
  setResponse(status, { reason });

  await expect(sendMessage()).rejects.toThrow(reason);
});

test('rejects when the connection is refused', async () => {
  await once(apnsServer.close(), 'close');

  await expect(sendMessage()).rejects.toThrow('ECONNREFUSED');
});

test.each([
  ['a dropped connection', stream => stream.session.destroy()],
  ['a timeout', noop],
])('reconnects after %s', async (_, failStream) => {
  handleStream = failStream;
  await expect(sendMessage()).rejects.toThrow();
  setResponse(200);

  expect(await sendMessage()).toEqual({ status: 'accepted' });
  expect(requests[1].session === requests[0].session).toBe(false);
});

test('creates no sender without an APNs key', () => {
  expect(createPushSender({ APPLE_TEAM_ID: 'TEAM123456' })).toBeNull();
});
