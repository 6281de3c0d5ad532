import { createPrivateKey } from 'node:crypto';
import { addHours, getUnixTime, minutesToMilliseconds } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { createHttp2Client, type Http2Response } from './http2Client.ts';
import type { PushResult, PushSender } from './pushSender.ts';
import { PUSH_TTL_HOURS, type PushMessage } from './schemas.ts';

const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};
const REQUEST_TIMEOUT_MS = 15_000;
/** APNs refuses a provider token that is renewed within 20 minutes, or is older than 60. */
const PROVIDER_TOKEN_TTL_MS = minutesToMilliseconds(40);
/** With at most 6 bytes of JSON per code point, these keep a payload under 4,096 bytes. */
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 500;
/** A retry of the same request would get the same response. */
const REFUSAL_STATUSES = [400, 404, 405, 413];

const errorBodySchema = z.object({ reason: z.string() });
const unregisteredBodySchema = z.object({ timestamp: z.number() });

export interface ApnsOptions {
  origin: string;
  teamId: string;
  bundleId: string;
  keyId: string;
  /** In PKCS #8 PEM form, as in Apple's `.p8` file. */
  privateKey: string;
  timeoutMs: number;
  getNow: () => Date;
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

function formatPayload({ id, url, title, body }: PushMessage): string {
  const alert = {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
  };
  return JSON.stringify({ aps: { alert, sound: 'default' }, id, url });
}

function parseResponse({ status, body }: Http2Response): PushResult {
  if (status === 200) {
    return { status: 'accepted' };
  }
  if (status === 410) {
    const { timestamp } = unregisteredBodySchema.parse(JSON.parse(body));
    return { status: 'unregistered', unregisteredAt: new Date(timestamp).toISOString() };
  }
  if (REFUSAL_STATUSES.includes(status)) {
    return { status: 'refused', reason: errorBodySchema.parse(JSON.parse(body)).reason };
  }
  throw new Error(`APNs returned status ${status}: ${body}`);
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const signingKey = createPrivateKey(options.privateKey);
  const client = createHttp2Client(options.origin, options.timeoutMs);
  let providerToken: { jwt: Promise<string>; issuedAtMs: number } | undefined;

  function getProviderToken(): Promise<string> {
    const now = options.getNow();
    if (!providerToken || now.getTime() - providerToken.issuedAtMs >= PROVIDER_TOKEN_TTL_MS) {
      const jwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuer(options.teamId)
        .setIssuedAt(now)
        .sign(signingKey);
      providerToken = { jwt, issuedAtMs: now.getTime() };
    }
    return providerToken.jwt;
  }

  return {
    sendPush: async (deviceToken, message) => {
      const headers = {
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': options.bundleId,
        'apns-push-type': 'alert',
        'apns-id': message.id,
        // A repeated delivery replaces the first one on the device.
        'apns-collapse-id': message.id,
        'apns-expiration': getUnixTime(addHours(message.createdAt, PUSH_TTL_HOURS)),
      };
      return parseResponse(
        await client.post(`/3/device/${deviceToken}`, headers, formatPayload(message)),
      );
    },
    close: client.close,
  };
}

/** Returns the APNs sender, or null if `config` has no APNs key. */
export function createPushSender(config: Config): PushSender | null {
  const { APNS_KEY_ID, APNS_PRIVATE_KEY, APPLE_TEAM_ID, APPLE_BUNDLE_ID } = config;
  if (!APNS_KEY_ID || !APNS_PRIVATE_KEY || !APPLE_TEAM_ID || !APPLE_BUNDLE_ID) {
    return null;
  }
  return createApnsSender({
    origin: APNS_ORIGINS[config.APNS_ENVIRONMENT],
    teamId: APPLE_TEAM_ID,
    bundleId: APPLE_BUNDLE_ID,
    keyId: APNS_KEY_ID,
    privateKey: APNS_PRIVATE_KEY,
    timeoutMs: REQUEST_TIMEOUT_MS,
    getNow: () => new Date(),
  });
}
