import { createHmac, randomBytes, timingSafeEqual, webcrypto } from 'node:crypto';
import type { Instant } from '@branchline/domain/core/time';
import { jwtVerify, SignJWT } from 'jose';
import type { Db } from './database/database';

const ACCESS_TOKEN_SECONDS = 15 * 60;

export interface Tokens {
  /** Names only the session. Role and branches are read afresh on every request. */
  signAccess: (sessionId: string) => Promise<string>;
  /** The session of a valid, unexpired access token. */
  readAccess: (token: string) => Promise<string | undefined>;
  /** Text that only this installation can have made, and only for this purpose. It is readable, not secret. */
  seal: (purpose: string, text: string) => string;
  unseal: (purpose: string, sealed: string) => string | undefined;
}

/** The key is made on first start and kept in the database, so every process shares it. */
async function signingSecret(db: Db): Promise<Buffer> {
  const { value } = await db
    .insertInto('serverSecrets')
    .values({ name: 'signing', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'signing' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return Buffer.from(value, 'hex');
}

export async function loadTokens(db: Db, now: () => Instant): Promise<Tokens> {
  const secret = await signingSecret(db);
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await webcrypto.subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);
  const seal = (purpose: string, text: string): string =>
    `${text}.${createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url')}`;
  return {
    signAccess: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(Math.floor(Date.parse(now()) / 1000) + ACCESS_TOKEN_SECONDS)
        .sign(key),
    readAccess: (token) =>
      jwtVerify<{ sid: string }>(token, key, { algorithms: ['HS256'], currentDate: new Date(now()) }).then(
        ({ payload }) => payload.sid,
        () => undefined,
      ),
    seal,
    unseal(purpose, sealed) {
      const text = sealed.slice(0, sealed.lastIndexOf('.'));
      const [given, expected] = [Buffer.from(sealed), Buffer.from(seal(purpose, text))];
      return given.length === expected.length && timingSafeEqual(given, expected) ? text : undefined;
    },
  };
}
