import { omit, range } from 'es-toolkit';
import type { Scheduler } from 'fast-check';

import { createRecordingData } from '~/dev/seed/writeRecording';
import type { Job } from '~/functions/src/processing/jobs';
import {
  recoverStalledJobs,
  STALL_TIMEOUT_MS,
} from '~/functions/src/processing/recoverStalledJobs';
import { retryProcessing } from '~/functions/src/processing/retryProcessing';
import { runJob } from '~/functions/src/processing/runJob';
import { startProcessing } from '~/functions/src/processing/startProcessing';
import { getUploadKey } from '~/functions/src/recordings/audioObjects';
import { deleteDocument } from '~/functions/src/recordings/deleteDocument';
import { runCleanupJobs } from '~/functions/src/recordings/runCleanupJobs';

import { createMinutesWithTask, createSpeech } from '../modelOutput';
import { createSilentAdts } from '../silentAudio';
import { FakeFirestore } from './FakeFirestore';
import { FaultInjector, REQUEST_FAULTS } from './FaultInjector';

/** `stall` suspends every process for the stall timeout, and runs the scheduled functions. */
export const FAULT_EVENTS = [...REQUEST_FAULTS, 'duplicate-deliveries', 'stall'] as const;
type SimulationEvent = (typeof FAULT_EVENTS)[number] | 'deletion';

const GROUP_ID = 'group';
const RECORDING_ID = 'recording';
const USER_ID = 'minsu';
const MEDIA_KEY = { groupId: GROUP_ID, recordingId: RECORDING_ID };
const GROUP_PATH = `groups/${GROUP_ID}`;
const RECORDING_PATH = `${GROUP_PATH}/recordings/${RECORDING_ID}`;
const START_DATE = new Date('2027-01-13T08:00:00+09:00');
const DAY_MS = 86_400_000;

/** Low, so that schedules also exhaust the retries of a trigger or a task. */
const MAX_DELIVERY_ATTEMPT_COUNT = 2;

function createInitialDocuments() {
  const { recording, document } = createRecordingData({
    ...MEDIA_KEY,
    ownerId: USER_ID,
    startedAt: START_DATE,
    translateTo: 'en',
    state: 'uploaded',
  });
  const group = {
    name: '출시팀',
    type: 'project',
    createdBy: USER_ID,
    createdAt: START_DATE,
    memberCount: 1,
    customVocabulary: [],
  };
  const member = {
    groupId: GROUP_ID,
    userId: USER_ID,
    role: 'admin',
    displayName: '김민수',
    aliases: [],
    joinedAt: START_DATE,
  };
  return new Map([
    [GROUP_PATH, group],
    [`${GROUP_PATH}/members/${USER_ID}`, member],
    [RECORDING_PATH, recording],
    [`${GROUP_PATH}/documents/${RECORDING_ID}`, document],
  ]);
}

/** Runs the processing code for one uploaded recording, with every external request in memory. */
export class ProcessingSimulation {
  readonly firestore = new FakeFirestore((applyEffect) => this.injector.runRequest(applyEffect));

  private readonly injector: FaultInjector;
  private readonly objects = new Map([[getUploadKey(MEDIA_KEY), createSilentAdts(256)]]);
  private readonly enqueuedJobs: Job[] = [];
  private requestCount = 0;

  private readonly storage = {
    getObject: this.createEndpoint((key) => this.objects.get(key) ?? null),
    putObject: this.createEndpoint((key, bytes) => this.objects.set(key, bytes)),
    deleteObject: this.createEndpoint((key) => this.objects.delete(key)),
  };

  private readonly queue = {
    enqueueJob: this.createEndpoint((job) => {
      this.enqueuedJobs.push(job);
      this.deliverJob(job);
    }),
  };

  private readonly clients = {
    getObjectStorage: () => this.storage,
    getTranscriber: () => ({
      transcribeAudio: this.createEndpoint(() =>
        createSpeech(range(this.segmentCount).map(String))
      ),
    }),
    getMinutesGenerator: () => ({
      generateMinutes: this.createEndpoint(() => createMinutesWithTask({})),
    }),
    getTranslator: () => ({
      translateTexts: this.createEndpoint(({ texts }) => texts.map((text) => `translated ${text}`)),
    }),
  };

  constructor(
    scheduler: Scheduler,
    private readonly eventByRequestIndex: Map<number, SimulationEvent>,
    private readonly segmentCount: number
  ) {
    this.injector = new FaultInjector(scheduler, () => this.takeNextEvent());
    this.firestore.documents = createInitialDocuments();
  }

  /**
   * Delivers the upload trigger, then runs recovery rounds: a member retries a failed recording,
   * and the scheduled functions run. An event can cost two rounds, one to stall and one to retry.
   */
  async runToCompletion(): Promise<void> {
    this.deliverUploadTrigger();
    await this.injector.waitUntilIdle();

    for (let roundIndex = 0; roundIndex <= 2 * this.eventByRequestIndex.size; roundIndex++) {
      if (this.firestore.documents.get(RECORDING_PATH)?.state === 'failed') {
        this.injector.startProcess(() => retryProcessing(MEDIA_KEY, USER_ID, this.queue));
        await this.injector.waitUntilIdle();
      }
      this.runScheduledFunctionsAfter(DAY_MS);
      await this.injector.waitUntilIdle();
    }
  }

  /** Returns what is stored, without the values that depend on time or on the number of retries. */
  getStoredState() {
    const documents = [...this.firestore.documents]
      .filter(([path]) => !path.startsWith('rateLimits/'))
      .map(([path, fields]) => [
        path,
        omit(fields, ['createdAt', 'updatedAt', 'transcriptRevision']),
      ]);
    return { documents: Object.fromEntries(documents), objectKeys: [...this.objects.keys()] };
  }

  private createEndpoint(handleRequest) {
    return (...parameters) => this.injector.runRequest(() => handleRequest(...parameters));
  }

  private takeNextEvent(): SimulationEvent | undefined {
    const event = this.eventByRequestIndex.get(this.requestCount);
    this.requestCount += 1;

    if (event === 'duplicate-deliveries') {
      this.deliverUploadTrigger();
      this.enqueuedJobs.forEach((job) => this.deliverJob(job));
    } else if (event === 'stall') {
      this.runScheduledFunctionsAfter(STALL_TIMEOUT_MS);
    } else if (event === 'deletion') {
      const documentKey = { groupId: GROUP_ID, documentId: RECORDING_ID };
      // The member repeats a failed request only while the document is still shown.
      this.injector.startProcess(async () => {
        if (this.firestore.documents.has(RECORDING_PATH)) {
          await deleteDocument(documentKey, USER_ID, this.storage);
        }
      }, this.eventByRequestIndex.size);
    }
    return event;
  }

  private deliverUploadTrigger(): void {
    this.injector.startProcess(
      () => startProcessing(MEDIA_KEY, this.queue),
      MAX_DELIVERY_ATTEMPT_COUNT
    );
  }

  private deliverJob(job: Job): void {
    const dependencies = { clients: this.clients, queue: this.queue };
    this.injector.startProcess(() => runJob(job, dependencies), MAX_DELIVERY_ATTEMPT_COUNT);
  }

  private runScheduledFunctionsAfter(delayMs: number): void {
    jest.setSystemTime(Date.now() + delayMs);
    this.injector.startProcess(() => recoverStalledJobs(this.queue));
    this.injector.startProcess(() => runCleanupJobs(this.storage));
  }
}
