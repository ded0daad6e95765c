import { createTransport } from 'nodemailer';

import type { SmtpConfig } from './config';
import { getErrorCode } from './errors';
import type { Mailer, MailMessage } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export class SmtpMailer implements Mailer {
  constructor(
    private readonly config: SmtpConfig,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS
  ) {}

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    const { host, port, tlsMode, credentials, from } = this.config;
    const transport = createTransport({
      host,
      port,
      secure: tlsMode === 'implicit',
      requireTLS: tlsMode === 'starttls',
      ignoreTLS: tlsMode === 'none',
      auth: credentials ?? undefined,
      dnsTimeout: this.timeoutMs,
      connectionTimeout: this.timeoutMs,
      greetingTimeout: this.timeoutMs,
      socketTimeout: this.timeoutMs,
    });

    try {
      // Nodemailer would parse a string `to` as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    } catch (error) {
      // The server's reply can quote the recipient, so `error` is not kept as the cause.
      throw new Error(`sendMail to SMTP_URL failed with ${getErrorCode(error)}`);
    }
  }
}
