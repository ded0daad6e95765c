import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { readSmtpConfig } from './config';
import { SmtpMailer } from './SmtpMailer';

const MESSAGE = {
  to: 'minsu@example.com',
  subject: 'Sign-in code',
  text: '로그인 코드를 입력해 주세요',
};

let server;

// smtp-server warns about its built-in certificate, which serves here as the untrusted one.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => new Promise((resolve) => server.close(resolve)));

async function startMailServer(options = {}) {
  const deliveries = [];
  server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'correct-password'
        ? callback(null, { user: username })
        : callback(new Error('Invalid password')),
    onData: async (stream, { envelope, user }, callback) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({
        user,
        sender: envelope.mailFrom.address,
        recipients,
        source: await readText(stream),
      });
      callback();
    },
    ...options,
  });
  // The server reports a handshake that the client aborts as an error.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const config = readSmtpConfig({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    SMTP_USER: 'doran',
    SMTP_PASSWORD: 'correct-password',
    MAIL_FROM: 'Doran <no-reply@example.com>',
  });
  return { config, deliveries };
}

it('delivers from MAIL_FROM to the recipient as SMTP_USER', async () => {
  const { config, deliveries } = await startMailServer();

  await new SmtpMailer(config).sendMail(MESSAGE);

  expect(deliveries).toMatchObject([
    { user: 'doran', sender: 'no-reply@example.com', recipients: ['minsu@example.com'] },
  ]);
});

it('encodes Korean text as UTF-8', async () => {
  const { config, deliveries } = await startMailServer();

  await new SmtpMailer(config).sendMail(MESSAGE);

  const [headers, body] = deliveries[0].source.split('\r\n\r\n');
  expect(headers).toContain('text/plain; charset=utf-8');
  expect(Buffer.from(body, 'base64').toString()).toBe(MESSAGE.text);
});

it('does not turn a line break in the subject into a header', async () => {
  const { config, deliveries } = await startMailServer();

  await new SmtpMailer(config).sendMail({ ...MESSAGE, subject: 'Code\r\nBcc: other@example.com' });

  expect(deliveries[0].source).not.toMatch(/^Bcc:/m);
});

it.each([
  ['the server does not offer STARTTLS', { disabledCommands: ['STARTTLS'] }, 'starttls', 'ETLS'],
  ['STARTTLS presents an untrusted certificate', {}, 'starttls', 'ESOCKET'],
  ['implicit TLS presents an untrusted certificate', { secure: true }, 'implicit', 'ESOCKET'],
])('sends nothing when %s', async (_description, serverOptions, tlsMode, expectedCode) => {
  const { config, deliveries } = await startMailServer(serverOptions);

  await expect(new SmtpMailer({ ...config, tlsMode }).sendMail(MESSAGE)).rejects.toThrow(
    expectedCode
  );
  expect(deliveries).toEqual([]);
});

it('rejects a wrong password', async () => {
  const { config } = await startMailServer();
  const mailer = new SmtpMailer({ ...config, credentials: { user: 'doran', pass: 'wrong' } });

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('sendMail to SMTP_URL failed with EAUTH');
});

it('keeps a refused recipient out of the error', async () => {
  const { config } = await startMailServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });

  const loggedError = await new SmtpMailer(config).sendMail(MESSAGE).catch(inspect);

  expect(loggedError).toContain('EENVELOPE');
  expect(loggedError).not.toContain(MESSAGE.to);
});

it('times out when the server sends no greeting', async () => {
  const { config } = await startMailServer({ onConnect: () => undefined });

  await expect(new SmtpMailer(config, 50).sendMail(MESSAGE)).rejects.toThrow('ETIMEDOUT');
});
