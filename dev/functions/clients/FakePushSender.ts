import type { PushMessage, PushSender } from '~/functions/src/clients/types';

import { getDevOrigin } from '../../config';
import { recordDeliveries } from '../../mediaServer/deliveries';

/** Sends nothing: records each push on the dev media server. */
export class FakePushSender implements PushSender {
  constructor(private readonly origin = getDevOrigin('media')) {}

  async sendPushes(messages: PushMessage[]): Promise<{ invalidTokens: string[] }> {
    await recordDeliveries(`${this.origin}/pushes`, messages);
    return { invalidTokens: [] };
  }
}
