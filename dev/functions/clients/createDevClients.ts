import type { Environment } from '~/functions/src/clients/config';
import { createServiceClients } from '~/functions/src/clients/createServiceClients';
import type { ServiceClients } from '~/functions/src/clients/types';

import { getDevOrigin } from '../../config';
import { FakeAnswerGenerator } from './FakeAnswerGenerator';
import { FakeCaptionTranscriber } from './FakeCaptionTranscriber';
import { FakeEmbedder } from './FakeEmbedder';
import { FakeMailer } from './FakeMailer';
import { FakeMinutesGenerator } from './FakeMinutesGenerator';
import { FakeObjectStorage } from './FakeObjectStorage';
import { FakePushSender } from './FakePushSender';
import { FakeTranscriber } from './FakeTranscriber';
import { FakeTranslator } from './FakeTranslator';

/** Returns stand-ins, except for an inference server whose address is in `environment`. */
export function createDevClients(environment: Environment = process.env): ServiceClients {
  const {
    DEV_HOST,
    SPEECH_SERVER_URL,
    CAPTION_SERVER_URL,
    LANGUAGE_SERVER_URL,
    EMBEDDING_SERVER_URL,
  } = environment;
  const production = createServiceClients(environment);
  const hasCaptionServer = Boolean(CAPTION_SERVER_URL) || Boolean(SPEECH_SERVER_URL);
  // One instance keeps the position in the script between chunks.
  const fakeCaptionTranscriber = new FakeCaptionTranscriber();

  return {
    getMailer: () => new FakeMailer(),
    getObjectStorage: () =>
      new FakeObjectStorage(getDevOrigin('media'), getDevOrigin('media', DEV_HOST)),
    getPushSender: () => new FakePushSender(),
    getTranscriber: () => (SPEECH_SERVER_URL ? production.getTranscriber() : new FakeTranscriber()),
    getCaptionTranscriber: () =>
      hasCaptionServer ? production.getCaptionTranscriber() : fakeCaptionTranscriber,
    getMinutesGenerator: () =>
      LANGUAGE_SERVER_URL ? production.getMinutesGenerator() : new FakeMinutesGenerator(),
    getTranslator: () => (LANGUAGE_SERVER_URL ? production.getTranslator() : new FakeTranslator()),
    getAnswerGenerator: () =>
      LANGUAGE_SERVER_URL ? production.getAnswerGenerator() : new FakeAnswerGenerator(),
    getEmbedder: () => (EMBEDDING_SERVER_URL ? production.getEmbedder() : new FakeEmbedder()),
  };
}
