import type { ContentLanguage, SpokenLanguage } from '~/api/model/language';
import type { NotificationTarget } from '~/api/model/notificationTarget';
import type { SectionKey, Template } from '~/api/model/template';
import type { SpeechSegment } from '~/api/model/transcript';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface ObjectStorage {
  /** Returns a URL that accepts a PUT of exactly `byteCount` bytes. */
  createUploadUrl(key: string, options: { byteCount: number; ttlSec: number }): Promise<string>;
  createDownloadUrl(key: string, options: { ttlSec: number }): Promise<string>;
  /** Returns `null` when no object has `key`. */
  getObject(key: string): Promise<Uint8Array | null>;
  putObject(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** Succeeds when no object has `key`. */
  deleteObject(key: string): Promise<void>;
}

export interface TranscriptionRequest {
  audio: Uint8Array;
  audioFormat: 'm4a' | 'mp3' | 'wav';
  durationMs: number;
  language: SpokenLanguage;
  template: Template;
  /** Member names, project names and the group's custom vocabulary. */
  vocabulary: string[];
  signal: AbortSignal;
}

export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest): Promise<SpeechSegment[]>;
}

export interface MinutesRequest {
  template: Template;
  language: ContentLanguage;
  memberNames: string[];
  segments: { index: number; speakerLabel: string; text: string }[];
  signal: AbortSignal;
}

export interface GeneratedActionItem {
  title: string;
  /** The assignee as spoken ("민수 씨"); `null` when nobody is named. */
  assigneeName: string | null;
  /** `true` when the speaker of `segmentIndex` takes the task ("I'll do it"). */
  isSelfAssigned: boolean;
  /** The deadline as spoken ("금요일까지"). */
  deadlinePhrase: string | null;
  segmentIndex: number | null;
}

/** Has a valid structure, but lengths and segment indexes are unchecked model output. */
export interface GeneratedMinutes {
  title: string;
  summary: string;
  keywords: string[];
  /** The template's sections other than `summary`. Point text is plain text. */
  sections: { key: SectionKey; points: { text: string; segmentIndex: number | null }[] }[];
  actionItems: GeneratedActionItem[];
  referencedSources: { title: string; segmentIndex: number | null }[];
}

export interface MinutesGenerator {
  generateMinutes(request: MinutesRequest): Promise<GeneratedMinutes>;
}

export interface TranslationRequest {
  texts: string[];
  targetLanguage: ContentLanguage;
  signal: AbortSignal;
}

export interface Translator {
  /** Returns one element for each of `texts`, in order; `null` where none could be produced. */
  translateTexts(request: TranslationRequest): Promise<(string | null)[]>;
}

export interface AnswerSource {
  documentTitle: string;
  meetingDate: Date;
  /** `lineId` is unique across the request's sources. */
  lines: { lineId: number; speakerName: string | null; text: string }[];
}

export interface AnswerRequest {
  question: string;
  sources: AnswerSource[];
  signal: AbortSignal;
}

export interface GeneratedAnswer {
  /** Empty when the model abstains. `lineIds` are unchecked model output. */
  sentences: { text: string; lineIds: number[] }[];
}

export interface AnswerGenerator {
  generateAnswer(request: AnswerRequest): Promise<GeneratedAnswer>;
}

/** The length of every embedding. The vector indexes in firestore.indexes.json declare it too. */
export const EMBEDDING_DIMENSION_COUNT = 1024;

export interface Embedder {
  /** Returns one vector for each of `texts`, in order. */
  embedTexts(texts: string[], signal: AbortSignal): Promise<number[][]>;
}

export interface PushMessage {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PushSender {
  /** Returns the tokens that the push service reports as permanently invalid. */
  sendPushes(messages: PushMessage[]): Promise<{ invalidTokens: string[] }>;
}

/** Each client is created on use, because secrets are readable only while a function runs. */
export interface ServiceClients {
  getMailer(): Mailer;
  getObjectStorage(): ObjectStorage;
  getTranscriber(): Transcriber;
  getCaptionTranscriber(): Transcriber;
  getMinutesGenerator(): MinutesGenerator;
  getTranslator(): Translator;
  getAnswerGenerator(): AnswerGenerator;
  getEmbedder(): Embedder;
  getPushSender(): PushSender;
}
