import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export interface MailDraft {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface Mail {
  /** False on iOS without an account in Mail, and on Android without a mail app. */
  canComposeMail(): Promise<boolean>;
  /** Resolves when the composer closes. Cancelling it is not an error. */
  composeMail(draft: MailDraft): Promise<void>;
}

export const deviceMail: Mail = {
  canComposeMail: isAvailableAsync,
  async composeMail({ recipient, subject, body }) {
    await composeAsync({ recipients: [recipient], subject, body });
  },
};
