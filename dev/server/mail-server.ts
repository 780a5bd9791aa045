import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SIGN_IN_CODE_LENGTH } from '@wakaba/contracts';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const SIGN_IN_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

export type ReceivedMail = { to: string; subject: string; text: string; code: string };

type MailServer = { url: string; close(): Promise<void> };

async function parseMail(stream: Readable): Promise<ReceivedMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text, code: SIGN_IN_CODE.exec(text)?.[0] ?? '' };
}

/**
 * Listens for SMTP on a free loopback port and delivers nothing. `onMail` runs before a message is
 * acknowledged; if it throws, the message is rejected.
 */
export async function startMailServer(onMail: (mail: ReceivedMail) => void): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMail(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server error: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
