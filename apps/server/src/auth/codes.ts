import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@wakaba/contracts';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

/** With only a million possible codes, a fast hash could be reversed before the code expires. */
const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

function createExpiredCodeError(): ApiError {
  return new ApiError('expired_code', 'email has no usable sign-in code; request a new one');
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the previous code of `email`, and deletes the expired codes of all addresses. */
export async function saveCode(database: Database, email: string, code: string): Promise<void> {
  const salt = randomBytes(SALT_BYTES);
  const values = {
    salt,
    codeHash: await deriveKey(code, salt, HASH_BYTES),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  };
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', new Date()).execute();
  await database
    .insertInto('signInCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
}

/** Throws unless `code` is the current code of `email`. Among parallel calls, one succeeds. */
export async function consumeCode(database: Database, email: string, code: string): Promise<void> {
  // The attempt is counted before the comparison, so parallel requests cannot exceed the limit.
  const stored = await database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_SIGN_IN_ATTEMPT_COUNT)
    .where('expiresAt', '>', new Date())
    .returning(['codeHash', 'salt'])
    .executeTakeFirst();
  if (!stored) throw createExpiredCodeError();

  if (!timingSafeEqual(await deriveKey(code, stored.salt, HASH_BYTES), stored.codeHash)) {
    throw new ApiError('invalid_code', 'code does not match the sign-in code of email');
  }

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', stored.codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createExpiredCodeError();
}
