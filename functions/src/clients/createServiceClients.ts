import { ChatAnswerGenerator } from './chat/ChatAnswerGenerator';
import { ChatCompletionsClient } from './chat/ChatCompletionsClient';
import { ChatMinutesGenerator } from './chat/ChatMinutesGenerator';
import { ChatTranslator } from './chat/ChatTranslator';
import {
  type Environment,
  readCaptionServerConfig,
  readEmbeddingServerConfig,
  readLanguageServerConfig,
  readPushServerConfig,
  readS3Config,
  readSmtpConfig,
  readSpeechServerConfig,
} from './config';
import { FunAsrTranscriber } from './FunAsrTranscriber';
import { GorushPushSender } from './GorushPushSender';
import { HttpEmbedder } from './HttpEmbedder';
import { S3ObjectStorage } from './S3ObjectStorage';
import { SmtpMailer } from './SmtpMailer';
import type { ServiceClients } from './types';

/** Returns the production clients. Each getter reads only its own variables from `environment`. */
export function createServiceClients(environment: Environment): ServiceClients {
  function createChatClient(): ChatCompletionsClient {
    return new ChatCompletionsClient(readLanguageServerConfig(environment));
  }

  return {
    getMailer: () => new SmtpMailer(readSmtpConfig(environment)),
    getObjectStorage: () => new S3ObjectStorage(readS3Config(environment)),
    getTranscriber: () => new FunAsrTranscriber(readSpeechServerConfig(environment)),
    getCaptionTranscriber: () => new FunAsrTranscriber(readCaptionServerConfig(environment)),
    getMinutesGenerator: () => new ChatMinutesGenerator(createChatClient()),
    getTranslator: () => new ChatTranslator(createChatClient()),
    getAnswerGenerator: () => new ChatAnswerGenerator(createChatClient()),
    getEmbedder: () => new HttpEmbedder(readEmbeddingServerConfig(environment)),
    getPushSender: () => new GorushPushSender(readPushServerConfig(environment)),
  };
}
