import { range } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';

import {
  NO_REPLY,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { readPushServerConfig } from './config';
import { GorushPushSender } from './GorushPushSender';

jest.mock('firebase-functions/logger');

const TARGET = { subjectType: 'task', groupId: 'group-1', subjectId: 'task-1' };

afterEach(stopLoopbackServers);
afterEach(() => jest.clearAllMocks());

function createMessage(token, platform = 'ios') {
  return { token, platform, title: '마감 알림', body: '내일까지예요.', target: TARGET };
}

function startGorush(errorsByToken = {}) {
  return startLoopbackServer(({ body }) => {
    const { notifications } = JSON.parse(body);
    if (notifications.length === 0 || notifications.length > 100) {
      return { status: 400, json: { code: 400 } };
    }
    const logs = notifications
      .filter(({ tokens }) => errorsByToken[tokens[0]])
      .map(({ notif_id, tokens }) => ({
        notif_id,
        type: 'failed-push',
        token: '**********',
        error: errorsByToken[tokens[0]],
      }));
    return { json: { success: 'ok', counts: notifications.length, logs } };
  });
}

function sendPushes({ origin }, messages, timeoutMs) {
  const config = readPushServerConfig({
    PUSH_SERVER_URL: origin,
    IOS_BUNDLE_ID: 'app.doran.mobile',
  });
  return new GorushPushSender(config, timeoutMs).sendPushes(messages);
}

function listBatches({ requests }) {
  return requests.map(({ body }) => JSON.parse(body).notifications);
}

it('posts an iOS push to /api/push with the bundle id as its topic', async () => {
  const server = await startGorush();

  await sendPushes(server, [createMessage('token-1')]);

  expect(server.requests[0].url.pathname).toBe('/api/push');
  expect(listBatches(server)[0][0]).toMatchObject({
    tokens: ['token-1'],
    platform: 1,
    topic: 'app.doran.mobile',
    title: '마감 알림',
    message: '내일까지예요.',
    data: { body: TARGET },
  });
});

it('gives an Android push no topic, which FCM would broadcast to', async () => {
  const server = await startGorush();

  await sendPushes(server, [createMessage('token-1', 'android')]);

  const { platform, topic } = listBatches(server)[0][0];
  expect({ platform, topic }).toEqual({ platform: 2, topic: undefined });
});

it("names the app's channel in an Android push", async () => {
  const server = await startGorush();

  await sendPushes(server, [createMessage('token-1', 'android')]);

  expect(listBatches(server)[0][0].data).toEqual({ body: TARGET, channelId: 'default' });
});

it('sends at most 100 pushes in a request', async () => {
  const server = await startGorush();

  await sendPushes(
    server,
    range(250).map((index) => createMessage(`token-${index}`))
  );

  expect(listBatches(server).map((batch) => batch.length)).toEqual([100, 100, 50]);
});

it('sends no request for no messages', async () => {
  const server = await startGorush();

  await sendPushes(server, []);

  expect(server.requests).toEqual([]);
});

it('identifies invalid tokens in every batch although the logs mask them', async () => {
  const server = await startGorush({
    'token-3': 'Unregistered',
    'token-120': 'Requested entity was not found.',
  });

  const result = await sendPushes(
    server,
    range(150).map((index) => createMessage(`token-${index}`))
  );

  expect(result).toEqual({ invalidTokens: ['token-3', 'token-120'] });
});

it.each(['TooManyRequests', 'ExpiredProviderToken', 'DeviceTokenNotForTopic'])(
  'keeps the token after the error %s',
  async (error) => {
    const server = await startGorush({ 'token-1': error });

    await expect(sendPushes(server, [createMessage('token-1')])).resolves.toEqual({
      invalidTokens: [],
    });
  }
);

it('logs the number of pushes that failed with a valid token', async () => {
  const server = await startGorush({ 'token-1': 'ServiceUnavailable' });

  await sendPushes(server, [createMessage('token-1'), createMessage('token-2')]);

  expect(warn).toHaveBeenCalledWith(expect.any(String), { failureCount: 1, messageCount: 2 });
});

it.each([
  ['an error status', { status: 502 }, 'PUSH_SERVER_URL returned status 502'],
  ['a reply from another service', { json: {} }, 'path="success"'],
])('rejects %s', async (_description, reply, expectedMessage) => {
  const server = await startLoopbackServer(() => reply);

  await expect(sendPushes(server, [createMessage('token-1')])).rejects.toThrow(expectedMessage);
});

it('times out when the server never answers', async () => {
  const server = await startLoopbackServer(() => NO_REPLY);

  await expect(sendPushes(server, [createMessage('token-1')], 50)).rejects.toThrow('TimeoutError');
});
