import { describe, expect, it, vi } from 'vitest';

import { FakeClock, flushPromises } from '../../../test/fakes/FakeClock';
import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import { createSettingsService } from '../settings/createSettingsService';
import { createVoiceService } from './createVoiceService';

const UTTERANCE_MS = 3000;

function createFixture() {
  const clock = new FakeClock();
  const reportError = vi.fn();
  const speaker = {
    speakText: vi.fn(() => new Promise((resolve) => clock.startTimer(resolve, UTTERANCE_MS))),
    stopSpeaking: vi.fn(),
  };
  const settings = createSettingsService({ keyValueStore: new FakeKeyValueStore(), reportError });
  const voice = createVoiceService({ clock, reportError, settings, speaker });
  async function listSpokenTexts() {
    await clock.advanceTime(5 * UTTERANCE_MS);
    return speaker.speakText.mock.calls.flat();
  }
  return { clock, listSpokenTexts, settings, speaker, voice };
}

describe('createVoiceService', () => {
  it('replaces a waiting prompt with a newer one', async () => {
    const { listSpokenTexts, voice } = createFixture();

    for (const text of ['first', 'second', 'third']) voice.announcePrompt(text, 8000);

    expect(await listSpokenTexts()).toEqual(['first', 'third']);
  });

  it('drops a prompt that waited too long', async () => {
    const { listSpokenTexts, voice } = createFixture();

    voice.announceAlert('alert');
    voice.announcePrompt('stale', UTTERANCE_MS - 1);

    expect(await listSpokenTexts()).toEqual(['alert']);
  });

  it('speaks an alert before a waiting prompt', async () => {
    const { listSpokenTexts, voice } = createFixture();

    voice.announcePrompt('first', 8000);
    voice.announcePrompt('second', 8000);
    voice.announceAlert('alert');

    expect(await listSpokenTexts()).toEqual(['first', 'alert', 'second']);
  });

  it('speaks only alerts while muted', async () => {
    const { listSpokenTexts, settings, voice } = createFixture();
    await settings.updateSettings({ voiceOn: false });

    voice.announcePrompt('prompt', 8000);
    voice.announceAlert('alert');

    expect(await listSpokenTexts()).toEqual(['alert']);
  });

  it('stops the current prompt when muted', async () => {
    const { settings, speaker, voice } = createFixture();
    voice.announcePrompt('prompt', 8000);

    await settings.updateSettings({ voiceOn: false });

    expect(speaker.stopSpeaking).toHaveBeenCalledOnce();
  });

  it('does not stop an alert when prompts are cancelled', () => {
    const { speaker, voice } = createFixture();
    voice.announceAlert('alert');

    voice.cancelPrompts();

    expect(speaker.stopSpeaking).not.toHaveBeenCalled();
  });

  it('goes on after the speaker fails', async () => {
    const { listSpokenTexts, speaker, voice } = createFixture();
    speaker.speakText.mockRejectedValueOnce(new Error('no speech engine'));

    voice.announceAlert('first');
    voice.announceAlert('second');
    await flushPromises();

    expect(await listSpokenTexts()).toEqual(['first', 'second']);
  });

  it('goes on after an utterance that never ends', async () => {
    const { clock, listSpokenTexts, speaker, voice } = createFixture();
    speaker.speakText.mockReturnValueOnce(new Promise(() => {}));
    voice.announceAlert('first');
    await clock.advanceTime(20_000);

    voice.announceAlert('second');

    expect(await listSpokenTexts()).toEqual(['first', 'second']);
  });
});
