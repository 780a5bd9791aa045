import { RESEND_INTERVAL_SECONDS } from '@wakaba/contracts';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeSha256 } from '../hash';
import { ApiError } from './api-error';

const HOUR_SECONDS = 3600;

/** `points` requests per `duration` seconds. The limits per IP allow for a class behind one NAT. */
export const RATE_LIMITS = {
  codeResendPerEmail: { points: 1, duration: RESEND_INTERVAL_SECONDS },
  codeRequestsPerEmail: { points: 10, duration: 24 * HOUR_SECONDS },
  codeRequestsPerIp: { points: 30, duration: HOUR_SECONDS },
  codeAttemptsPerIp: { points: 100, duration: HOUR_SECONDS },
  uploadsPerUser: { points: 60, duration: HOUR_SECONDS },
  dictionaryRequestsPerIp: { points: 1200, duration: 60 },
};

export type RateLimiters = ReturnType<typeof createRateLimiters>;

/** Keys are hashed, so the table holds no email address of a deleted account. */
function createRateLimiter(pool: Pool, name: keyof typeof RATE_LIMITS) {
  const { points, duration } = RATE_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    points,
    duration,
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });

  return {
    /** Counts one request for `key`, and throws `rate_limited` when it is over the limit. */
    async consumePoint(key: string): Promise<void> {
      try {
        await limiter.consume(computeSha256(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', `${name} is limited to ${points} in ${duration} s`, {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },
    async refundPoint(key: string): Promise<void> {
      await limiter.reward(computeSha256(key));
    },
    async resetPoints(key: string): Promise<void> {
      await limiter.delete(computeSha256(key));
    },
  };
}

/** The counters are in PostgreSQL, so every server process enforces the same limits. */
export function createRateLimiters(pool: Pool) {
  return {
    codeResendPerEmail: createRateLimiter(pool, 'codeResendPerEmail'),
    codeRequestsPerEmail: createRateLimiter(pool, 'codeRequestsPerEmail'),
    codeRequestsPerIp: createRateLimiter(pool, 'codeRequestsPerIp'),
    codeAttemptsPerIp: createRateLimiter(pool, 'codeAttemptsPerIp'),
    uploadsPerUser: createRateLimiter(pool, 'uploadsPerUser'),
    dictionaryRequestsPerIp: createRateLimiter(pool, 'dictionaryRequestsPerIp'),
  };
}
