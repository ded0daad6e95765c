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

export function createDevClients(): ServiceClients {
  const captionTranscriber = new FakeCaptionTranscriber();
  return {
    getMailer: () => new FakeMailer(),
    getObjectStorage: () =>
      new FakeObjectStorage(getDevOrigin('media'), getDevOrigin('media', process.env.DEV_HOST)),
    getTranscriber: () => new FakeTranscriber(),
    getCaptionTranscriber: () => captionTranscriber,
    getMinutesGenerator: () => new FakeMinutesGenerator(),
    getTranslator: () => new FakeTranslator(),
    getAnswerGenerator: () => new FakeAnswerGenerator(),
    getEmbedder: () => new FakeEmbedder(),
    getPushSender: () => new FakePushSender(),
  };
}
