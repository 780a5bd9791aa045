import { randomBytes } from 'node:crypto';
import type { Database } from '../database/connection';
import { computeSha256 } from '../hash';

const TOKEN_BYTES = 32;
const TOKEN_LIFETIME_MS = 365 * 24 * 60 * 60_000;

export async function issueToken(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS);
  await database
    .insertInto('tokens')
    .values({ tokenHash: computeSha256(token), userId, expiresAt })
    .execute();
  return token;
}

/** Returns null when `token` is unknown, revoked or expired. */
export async function findTokenUserId(database: Database, token: string): Promise<string | null> {
  const row = await database
    .selectFrom('tokens')
    .select('userId')
    .where('tokenHash', '=', computeSha256(token))
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  return row?.userId ?? null;
}

export async function revokeToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('tokens').where('tokenHash', '=', computeSha256(token)).execute();
}
