import { speak } from 'expo-speech';
import { describe, expect, it, vi } from 'vitest';

import { DashRecorder } from '../../modules/dash-recorder';
import { createSpeaker } from './speaker';

vi.mock('expo-speech', () => ({ speak: vi.fn(), stop: async () => {} }));
vi.mock('../../modules/dash-recorder', () => ({ DashRecorder: { setAudioDucking: vi.fn() } }));
vi.mock('../../modules/dash-recorder/androidSupport', () => ({ AndroidSupport: null }));

const isDucking = () => vi.mocked(DashRecorder.setAudioDucking).mock.lastCall[0];

function startUtterance(speaker = createSpeaker({ reportError: vi.fn() })) {
  const ending = speaker.speakText('Turn left');
  return { speaker, ending, callbacks: vi.mocked(speak).mock.lastCall[1] };
}

describe('the speaker on iOS', () => {
  it.each(['onDone', 'onStopped', 'onError'])('lowers other audio until %s', async (callback) => {
    const { ending, callbacks } = startUtterance();
    expect(isDucking()).toBe(true);
    callbacks[callback]();
    await ending;
    expect(isDucking()).toBe(false);
  });

  it('keeps other audio low while another utterance is queued', () => {
    const first = startUtterance();
    startUtterance(first.speaker);
    first.callbacks.onDone();
    expect(isDucking()).toBe(true);
  });

  it('ends a stopped utterance that gets no callback', async () => {
    const { speaker, ending } = startUtterance();
    speaker.stopSpeaking();
    await ending;
    expect(isDucking()).toBe(false);
  });
});
