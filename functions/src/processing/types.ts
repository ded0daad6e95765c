import type { Recording } from '~/api/model/recording';

import type { ServiceClients } from '../clients/types';
import type { Job } from './jobs';

export type ProcessingClients = Pick<
  ServiceClients,
  'getObjectStorage' | 'getTranscriber' | 'getMinutesGenerator' | 'getTranslator'
>;

export interface StageContext {
  job: Job;
  /** The recording as it was when the job started. */
  recording: Recording;
  clients: ProcessingClients;
  /** Aborts before the function's own timeout, which leaves time to store the failure. */
  signal: AbortSignal;
}
