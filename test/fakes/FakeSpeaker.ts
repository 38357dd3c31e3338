import type { Speaker } from '../../src/types/device';

/** Finishes each utterance at once. */
export class FakeSpeaker implements Speaker {
  readonly utterances: string[] = [];
  stopCount = 0;

  async speakText(text: string): Promise<void> {
    this.utterances.push(text);
  }

  stopSpeaking(): void {
    this.stopCount += 1;
  }
}
