import { startMailCatcher } from '../../../dev/mailCatcher';
import { smtpMailer } from './smtpMailer';

const MAIL = { to: 'ana@example.com', subject: 'Café ☕', text: 'Hello\n' };

async function sendWithoutTls(host: `127.${string}`) {
  const { env, mails, close } = await startMailCatcher({ host });
  await smtpMailer({ url: env.SMTP_URL, from: env.MAIL_FROM }).send(MAIL).finally(close);
  return mails;
}

test('a mail reaches a mail server on this machine intact', async () => {
  expect(await sendWithoutTls('127.0.0.1')).toMatchObject([MAIL]);
});

test('a mail server at any other address must offer TLS', async () => {
  await expect(sendWithoutTls('127.0.0.2')).rejects.toThrow('STARTTLS');
});
