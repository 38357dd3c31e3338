import type { Adapters } from '../../types/adapters';
import type { SettingsService } from '../../types/settings';
import type { VoiceService } from '../../types/voice';

/** Longer than any utterance. A speech engine that never reports the end cannot block the queue. */
const MAX_UTTERANCE_MS = 20_000;

interface Dependencies extends Pick<Adapters, 'clock' | 'reportError' | 'speaker'> {
  settings: Pick<SettingsService, 'store'>;
}

interface Utterance {
  kind: 'alert' | 'prompt';
  text: string;
  /** Monotonic time after which the utterance no longer starts. */
  expiresAtMs: number;
}

/** Speaks one utterance at a time. Alerts go first, and only the newest prompt waits. */
export function createVoiceService({
  clock,
  reportError,
  settings,
  speaker,
}: Dependencies): VoiceService {
  const waitingAlerts: Utterance[] = [];
  let waitingPrompt: Utterance | null = null;
  let current: { utterance: Utterance; startedAtMs: number } | null = null;

  function takeNextUtterance(): Utterance | null {
    const alert = waitingAlerts.shift();
    if (alert) return alert;
    const prompt = waitingPrompt;
    waitingPrompt = null;
    return prompt && clock.getMonotonicMs() <= prompt.expiresAtMs ? prompt : null;
  }

  async function speakNext(): Promise<void> {
    if (current && clock.getMonotonicMs() - current.startedAtMs < MAX_UTTERANCE_MS) return;
    const utterance = takeNextUtterance();
    if (!utterance) return;
    current = { utterance, startedAtMs: clock.getMonotonicMs() };
    try {
      await speaker.speakText(utterance.text);
    } catch (error) {
      reportError(error);
    }
    if (current?.utterance !== utterance) return;
    current = null;
    void speakNext();
  }

  function cancelPrompts(): void {
    waitingPrompt = null;
    if (current?.utterance.kind === 'prompt') speaker.stopSpeaking();
  }

  settings.store.subscribe((state, previous) => {
    if (previous.voiceOn && !state.voiceOn) cancelPrompts();
  });

  return {
    announceAlert(text) {
      waitingAlerts.push({ kind: 'alert', text, expiresAtMs: Infinity });
      void speakNext();
    },
    announcePrompt(text, maxDelayMs) {
      if (!settings.store.getState().voiceOn) return;
      waitingPrompt = { kind: 'prompt', text, expiresAtMs: clock.getMonotonicMs() + maxDelayMs };
      void speakNext();
    },
    cancelPrompts,
  };
}
