import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';

import { deviceMicrophone } from './deviceMicrophone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('~/tests/unit/fakeExpoNotifications'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const PART_PATH = `${IS_ANDROID ? 'Audio' : 'ExpoAudio'}/recording-1.aac`;

let nativeRecorder;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  nativeRecorder = {
    uri: `file:///documents/${PART_PATH}`,
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
});

async function startCapture(onEnd = jest.fn()) {
  const capture = await deviceMicrophone.prepareCapture();
  await capture.startCapture(600, onEnd);
  return capture;
}

it('does not request a permission that is granted', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await deviceMicrophone.requestPermission()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('requests a permission that is not granted', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await deviceMicrophone.requestPermission()).toBe(true);
});

it('records 16 kHz mono ADTS into the documents directory', async () => {
  await startCapture();

  expect(nativeRecorder.prepareToRecordAsync.mock.calls[0][0]).toMatchObject({
    extension: '.aac',
    sampleRate: 16_000,
    numberOfChannels: 1,
    directory: 'document',
    android: { outputFormat: 'aac_adts' },
  });
});

it('returns a path relative to the documents directory', async () => {
  expect((await startCapture()).path).toBe(PART_PATH);
});

it('passes the time limit to the native recorder', async () => {
  await startCapture();

  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 600 });
});

it('falls back to the foreground without notification permission on Android only', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);
  await startCapture();

  expect(setAudioModeAsync.mock.calls[0][0].allowsBackgroundRecording).toBe(!IS_ANDROID);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

it('rejects when the native recorder does not start', async () => {
  nativeRecorder.isRecording = false;

  await expect(startCapture()).rejects.toThrow('did not start');
});

it.each([
  [false, IS_ANDROID ? 'user' : 'system'],
  [true, 'system'],
])('reports an unsolicited finish with hasError=%s as %s', async (hasError, expectedCause) => {
  const onEnd = jest.fn();
  await startCapture(onEnd);
  const [, emitStatus] = nativeRecorder.addListener.mock.calls[0];
  emitStatus({ isFinished: true, hasError });

  expect(onEnd).toHaveBeenCalledWith(expectedCause);
});

it('releases the native recorder when stopping fails', async () => {
  nativeRecorder.stop.mockRejectedValue(new Error('Permission revoked'));
  const capture = await startCapture();

  await expect(capture.stopCapture()).rejects.toThrow('Permission revoked');
  expect(nativeRecorder.release).toHaveBeenCalled();
});
