import { describe, expect, it, vi } from 'vitest';

import { DashRecorder } from '../../modules/dash-recorder';
import { accelerometer } from './accelerometer';
import { filePicker } from './filePicker';
import { createSpeaker } from './speaker';

const support = vi.hoisted(() => ({
  addListener: vi.fn(),
  getDisplayName: vi.fn(),
  speakText: vi.fn(),
  stopSpeaking: vi.fn(async () => {}),
}));

vi.mock('../../modules/dash-recorder/androidSupport', () => ({ AndroidSupport: support }));
vi.mock('../../modules/dash-recorder', () => ({ DashRecorder: { setAudioDucking: vi.fn() } }));
vi.mock('expo-document-picker', () => ({}));
vi.mock('expo-file-system', () => ({
  File: class {
    exists = true;
    name = '1042';
  },
}));
vi.mock('expo-sensors', () => ({}));
vi.mock('expo-speech', () => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const CONTENT_URI = 'content://media/external/downloads/1042';

const isDucking = () => vi.mocked(DashRecorder.setAudioDucking).mock.lastCall[0];

describe('the speaker on Android', () => {
  it('lowers other audio until the utterance ends', async () => {
    support.speakText.mockResolvedValueOnce(undefined);
    const ending = createSpeaker({ reportError: vi.fn() }).speakText('Turn left');
    expect(isDucking()).toBe(true);
    await ending;
    expect(isDucking()).toBe(false);
  });

  it('reports a failed utterance and still ends it', async () => {
    const [error, reportError] = [new Error('No engine'), vi.fn()];
    support.speakText.mockRejectedValueOnce(error);
    await createSpeaker({ reportError }).speakText('Turn left');
    expect(reportError).toHaveBeenCalledWith(error);
  });

  it('stops the native engine', () => {
    createSpeaker({ reportError: vi.fn() }).stopSpeaking();
    expect(support.stopSpeaking).toHaveBeenCalledTimes(1);
  });
});

describe('the accelerometer on Android', () => {
  it('removes the native listener on unsubscribe', () => {
    const remove = vi.fn();
    support.addListener.mockReturnValueOnce({ remove });
    accelerometer.subscribe(vi.fn())();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('a file from another Android app', () => {
  it('has its display name', async () => {
    support.getDisplayName.mockResolvedValueOnce('Col du Galibier.gpx');
    expect((await filePicker.openFile(CONTENT_URI)).name).toBe('Col du Galibier.gpx');
  });

  it('opens when its provider refuses to name it', async () => {
    support.getDisplayName.mockRejectedValueOnce(new Error('Unsupported query'));
    expect((await filePicker.openFile(CONTENT_URI)).name).toBe('1042');
  });
});
