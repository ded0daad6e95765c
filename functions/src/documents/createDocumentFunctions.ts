import {
  correctSegmentSpeakerCallable,
  correctSegmentTextCallable,
  linkSpeakerCallable,
  renameSpeakerCallable,
} from '~/api/model/transcriptEditing';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { correctSegmentSpeaker, correctSegmentText } from './correctSegment';
import { linkSpeaker, renameSpeaker } from './updateSpeaker';

export function createDocumentFunctions(clients: ServiceClients): FunctionExports {
  return {
    renameSpeaker: createCallable(renameSpeakerCallable, renameSpeaker),
    linkSpeaker: createCallable(linkSpeakerCallable, linkSpeaker),
    correctSegmentText: createCallable(correctSegmentTextCallable, (request, userId) =>
      correctSegmentText(request, userId, clients)
    ),
    correctSegmentSpeaker: createCallable(correctSegmentSpeakerCallable, correctSegmentSpeaker),
  };
}
