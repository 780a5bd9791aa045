import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from './limits';

/** The longest address that SMTP carries (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

export const signInCodeSchema = z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

/** `POST /auth/request`, answered with 204. `Accept-Language` selects the script of the mail. */
export const requestCodeBodySchema = z.object({ email: emailSchema });

/** `POST /auth/verify`. */
export const verifyCodeBodySchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** `token` is sent as `Authorization: Bearer <token>`. */
export const verifyCodeResponseSchema = z.object({ token: z.string().min(1) });

export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;
