import { chunk, uniq } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { ANDROID_CHANNEL_ID } from '~/api/model/device';

import type { PushServerConfig } from './config';
import { postToServer } from './http';
import type { PushMessage, PushSender } from './types';

/** Gorush's default `core.max_notification`. */
const BATCH_SIZE = 100;
const DEFAULT_TIMEOUT_MS = 30_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** The APNs reasons and the FCM messages for a token that can never receive a push again. */
const INVALID_TOKEN_ERRORS = [
  'BadDeviceToken',
  'ExpiredToken',
  'Unregistered',
  'NotRegistered',
  'Requested entity was not found',
  'not a valid FCM registration token',
];

/** `logs` lists failed pushes, and only when Gorush runs with `core.sync`. */
const replySchema = z.object({
  success: z.literal('ok'),
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })).nullish(),
});

/** The client of Gorush's `POST /api/push`. */
export class GorushPushSender implements PushSender {
  constructor(
    private readonly config: PushServerConfig,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS
  ) {}

  async sendPushes(messages: PushMessage[]): Promise<{ invalidTokens: string[] }> {
    const invalidTokens: string[] = [];
    for (const batch of chunk(messages, BATCH_SIZE)) {
      invalidTokens.push(...(await this.sendBatch(batch)));
    }
    return { invalidTokens: uniq(invalidTokens) };
  }

  /** Returns the invalid tokens of `messages`. */
  private async sendBatch(messages: PushMessage[]): Promise<string[]> {
    const { logs } = await postToServer(this.config, {
      path: '/api/push',
      payload: {
        notifications: messages.map((message, index) => this.createNotification(message, index)),
      },
      replySchema,
      signal: AbortSignal.timeout(this.timeoutMs),
    });

    const failures = logs ?? [];
    // Gorush masks the tokens in `logs`, so `notif_id` carries the index of the message.
    const invalidTokens = failures
      .filter(({ error }) => INVALID_TOKEN_ERRORS.some((errorText) => error.includes(errorText)))
      .flatMap((failure) => messages[Number(failure.notif_id)]?.token ?? []);
    if (failures.length > invalidTokens.length) {
      logger.warn('Gorush did not deliver every push; its error log has the reasons', {
        failureCount: failures.length - invalidTokens.length,
        messageCount: messages.length,
      });
    }
    return invalidTokens;
  }

  private createNotification(
    { token, platform, title, body, target }: PushMessage,
    index: number
  ): object {
    return {
      notif_id: String(index),
      tokens: [token],
      platform: PLATFORM_CODES[platform],
      title,
      message: body,
      priority: 'high',
      sound: 'default',
      // expo-notifications exposes the `body` key of a remote payload as `content.data`.
      data: { body: target, ...(platform === 'android' && { channelId: ANDROID_CHANNEL_ID }) },
      // On Android, `topic` would broadcast the push to the FCM topic of that name.
      ...(platform === 'ios' && { topic: this.config.iosBundleId }),
    };
  }
}
