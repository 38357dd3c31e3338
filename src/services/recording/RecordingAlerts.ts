import type { StoreApi } from 'zustand/vanilla';

import { strings } from '../../i18n';
import type { Adapters } from '../../types/adapters';
import type { InterruptionReason } from '../../types/recorder';
import type { RecordingNoticeKind, RecordingState } from '../../types/recording';
import type { VoiceService } from '../../types/voice';

interface Dependencies extends Pick<Adapters, 'haptics' | 'notifier' | 'reportError'> {
  store: StoreApi<RecordingState>;
  voice: VoiceService;
}

const { interruptions, notices, spoken, storageStopPending } = strings.recording;
const SPOKEN_NOTICES: Partial<Record<RecordingNoticeKind, string>> = spoken;
/** The driver needs these also while the app is not visible. */
const NOTIFIED_NOTICES: RecordingNoticeKind[] = ['storageFull', 'deviceFull', 'batteryLow'];

/** Tells the driver on screen, aloud and by notification. Every method returns at once. */
export class RecordingAlerts {
  private noticeCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  showNotice(kind: RecordingNoticeKind): void {
    const { haptics, store, voice } = this.dependencies;
    this.noticeCount += 1;
    store.setState({ notice: { id: this.noticeCount, kind } });
    haptics.playFeedback(kind === 'clipLocked' ? 'success' : 'warning');
    const spokenText = SPOKEN_NOTICES[kind];
    if (spokenText) voice.announceAlert(spokenText);
    if (NOTIFIED_NOTICES.includes(kind)) this.showNotification(notices[kind]);
  }

  announceInterruption(reason: InterruptionReason): void {
    this.dependencies.voice.announceAlert(spoken.interrupted);
    this.showNotification(interruptions[reason]);
  }

  announceResumption(): void {
    this.dependencies.voice.announceAlert(spoken.resumed);
  }

  announceStorageStop(): void {
    this.dependencies.voice.announceAlert(spoken.storageStopPending);
    this.showNotification(storageStopPending);
  }

  private showNotification({ title, detail }: { title: string; detail: string }): void {
    const { notifier, reportError } = this.dependencies;
    notifier.showNotification({ title, body: detail }).catch(reportError);
  }
}
