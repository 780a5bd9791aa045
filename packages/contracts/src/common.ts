import { z } from 'zod';

/** The values of `Accept-Language` that select a script. The default is `zh-Hans`. */
export type ApiLocale = 'zh-Hans' | 'zh-Hant';

/**
 * The 204 response of `POST /auth/request`, `POST /auth/sign-out`, `DELETE /account` and
 * `DELETE /backups/:id`. The last three take no request body.
 */
export const emptyResponseSchema = z.undefined();

/** `GET /health`. */
export const healthResponseSchema = z.object({ status: z.literal('ok') });
