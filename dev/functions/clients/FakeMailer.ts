import type { Mailer, MailMessage } from '~/functions/src/clients/types';

import { getDevOrigin } from '../../config';
import { recordDeliveries } from '../../mediaServer/deliveries';

/** Sends nothing: prints the first line of each mail, and records it on the dev media server. */
export class FakeMailer implements Mailer {
  constructor(private readonly origin = getDevOrigin('media')) {}

  async sendMail(message: MailMessage): Promise<void> {
    console.log(`Mail to ${message.to}: ${message.text.split('\n')[0]}`);
    await recordDeliveries(`${this.origin}/mail`, [message]);
  }
}
