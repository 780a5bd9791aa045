import { SIGN_IN_CODE_LIFETIME_MINUTES, type ApiLocale } from '@wakaba/contracts';
import { createTransport } from 'nodemailer';
import { ApiError } from '../http/api-error';

/** Nodemailer's defaults reach 10 minutes, and the app times out after 30 s. */
const SMTP_TIMEOUT_MS = 10_000;
const SMTP_TIMEOUT_OPTIONS = [
  'dnsTimeout',
  'connectionTimeout',
  'greetingTimeout',
  'socketTimeout',
];

const TEMPLATES: Record<ApiLocale, (code: string) => { subject: string; text: string }> = {
  'zh-Hans': (code) => ({
    subject: `${code} 是你的若叶单词本登录验证码`,
    text: [
      `你的若叶单词本登录验证码是：${code}`,
      `验证码 ${SIGN_IN_CODE_LIFETIME_MINUTES} 分钟内有效，只能使用一次，请勿告诉他人。`,
      '如果这不是你本人的操作，请忽略这封邮件。',
    ].join('\n\n'),
  }),
  'zh-Hant': (code) => ({
    subject: `${code} 是你的若葉單字本登入驗證碼`,
    text: [
      `你的若葉單字本登入驗證碼是：${code}`,
      `驗證碼 ${SIGN_IN_CODE_LIFETIME_MINUTES} 分鐘內有效，只能使用一次，請勿告訴他人。`,
      '如果這不是你本人的操作，請忽略這封郵件。',
    ].join('\n\n'),
  }),
};

export type Mailer = {
  sendSignInCode(email: string, code: string, locale: ApiLocale): Promise<void>;
};

export function createMailer(smtpUrl: string, mailFrom: string): Mailer {
  // Nodemailer reads the options of a URL transport from its query string only.
  const url = new URL(smtpUrl);
  for (const option of SMTP_TIMEOUT_OPTIONS) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: mailFrom });

  return {
    async sendSignInCode(email, code, locale) {
      try {
        await transport.sendMail({ to: email, ...TEMPLATES[locale](code) });
      } catch (error) {
        // The cause is logged, and a rejection can quote the subject.
        const cause = new Error(String(error).replaceAll(code, '[code]'));
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail', {
          cause,
        });
      }
    },
  };
}
