import type { FileStore } from '~/platform/files/types';
import type { Capture, Microphone } from '~/platform/microphone/types';

import sampleUrl from '../samples/audio/ko-minutes.aac';
import { devSettingsStore } from './devSettings';
import { FakeCapture } from './FakeCapture';

/** Records a sample meeting. The sample is a bundled asset, so it also loads offline. */
export class FakeMicrophone implements Microphone {
  readonly partDirectory = 'parts';

  constructor(private readonly fileStore: FileStore) {}

  requestPermission(): Promise<boolean> {
    return Promise.resolve(!devSettingsStore.getState().isMicrophoneDenied);
  }

  async prepareCapture(): Promise<Capture> {
    if (devSettingsStore.getState().isCallActive) {
      throw new Error('The microphone is unavailable while isCallActive=true');
    }
    const sample = new Uint8Array(await (await fetch(sampleUrl)).arrayBuffer());
    const path = `${this.partDirectory}/${crypto.randomUUID()}.aac`;
    await this.fileStore.writeBytes(path, 0, new Uint8Array());
    return new FakeCapture(path, sample, this.fileStore);
  }
}
