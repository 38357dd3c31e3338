export interface VoiceService {
  /** Speaks a warning about the recording, also while guidance is muted. Returns at once. */
  announceAlert(text: string): void;
  /**
   * Speaks a guidance prompt unless guidance is muted. A prompt that waits behind another
   * utterance is dropped when a newer prompt arrives or `maxDelayMs` passes.
   */
  announcePrompt(text: string, maxDelayMs: number): void;
  cancelPrompts(): void;
}
