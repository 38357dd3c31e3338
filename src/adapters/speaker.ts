import { speak, stop } from 'expo-speech';

import { DashRecorder } from '../../modules/dash-recorder';
import { AndroidSupport } from '../../modules/dash-recorder/androidSupport';
import type { Adapters } from '../types/adapters';
import type { Speaker } from '../types/device';

/** The language of the dictionary, which may differ from the phone's. */
const LANGUAGE = 'en';

export function createSpeaker({ reportError }: Pick<Adapters, 'reportError'>): Speaker {
  /** The resolver of each utterance that has not ended. */
  const utterances = new Set<() => void>();

  function endUtterance(resolve: () => void): void {
    if (!utterances.delete(resolve)) return;
    if (utterances.size === 0) DashRecorder.setAudioDucking(false);
    resolve();
  }

  function startUtterance(text: string, handleEnd: () => void): void {
    if (AndroidSupport) {
      AndroidSupport.speakText(text, LANGUAGE).catch(reportError).finally(handleEnd);
      return;
    }
    speak(text, {
      language: LANGUAGE,
      // iOS then lowers other audio, and leaves the microphone's session alone.
      useApplicationAudioSession: false,
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    });
  }

  return {
    speakText: (text) =>
      new Promise((resolve) => {
        utterances.add(resolve);
        DashRecorder.setAudioDucking(true);
        startUtterance(text, () => endUtterance(resolve));
      }),
    stopSpeaking() {
      (AndroidSupport ? AndroidSupport.stopSpeaking() : stop()).catch(reportError);
      // An utterance that had not started, or whose engine has shut down, gets no callback.
      [...utterances].forEach(endUtterance);
    },
  };
}
