import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SIGN_IN_CODE_LENGTH } from '@tillnote/core/wire/account';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/src/mail/mailer';

const KEPT_MAILS = 500;
const CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

type CaughtMail = Mail & { receivedAt: number };
export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;

interface Options {
  host?: `127.${string}`;
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. */
export async function startMailCatcher({ host = '127.0.0.1', port = 0, onMail }: Options = {}) {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const mail = { to, subject, text, receivedAt: Date.now() };
        mails.unshift(mail);
        mails.splice(KEPT_MAILS);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no reason to stop.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, host);
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;

  return {
    port: address.port,
    /** The settings that send a server's mail here. */
    env: {
      SMTP_URL: `smtp://${host}:${address.port}`,
      MAIL_FROM: 'Tillnote <tillnote@example.com>',
    },
    /** The newest first. */
    mails,
    codeFor: (email: string) => mails.find(({ to }) => to === email)?.text.match(CODE)?.[0] ?? '',
    close: () => new Promise<void>((closed) => smtp.close(() => closed())),
  };
}
