import { strings } from '../../i18n';
import type { CarAlert, CarHeaderButton, CarStatus } from '../../types/carDisplay';
import type { RecordingNoticeKind, RecordingState } from '../../types/recording';
import { formatTimer } from '../../utils/formatter';

const CONFIRMATION_DURATION_MS = 5000;
const WARNING_DURATION_MS = 15_000;
const LOCK_CONFIRMATIONS: RecordingNoticeKind[] = [
  'clipLocked',
  'impactLocked',
  'hardBrakingLocked',
];

export function describeRecordingButtons(state: RecordingState): CarHeaderButton[] {
  const text = strings.drive;
  if (state.status === 'idle' || state.status === 'stopping') {
    const action = { type: 'startRecording' } as const;
    return [{ label: text.record, isLabelVisible: true, icon: 'radio-button-on', action }];
  }
  return [
    {
      label: text.lockClip,
      isLabelVisible: true,
      icon: state.isLiveClipLocked ? 'lock-closed' : 'lock-open',
      action: { type: 'lockClip' },
    },
    { label: text.stop, isLabelVisible: true, icon: 'stop', action: { type: 'stopRecording' } },
  ];
}

/** REC and "Phone is recording" appear only while frames are being written. */
export function describeRecordingStatuses(state: RecordingState): CarStatus[] {
  const { status, throttle } = state;
  const text = strings.drive.recordingStatus;
  if (status === 'interrupted') {
    return [{ kind: 'warning', text: strings.recording.interruptions.unknown.title }];
  }
  if (status !== 'recording') return [{ kind: 'neutral', text: text[status] }];

  const timer = text.recording(formatTimer(state.recordedS));
  const statuses: CarStatus[] = [
    { kind: 'recording', text: `${timer} · ${strings.car.phoneIsRecording}` },
  ];
  if (state.isStorageStopPending) statuses.push({ kind: 'warning', text: strings.car.storageFull });
  if (throttle !== 'none') {
    const throttleText = strings.drive.throttle[throttle](state.fps, state.resolution);
    statuses.push({ kind: 'warning', text: throttleText });
  }
  return statuses;
}

export function describeNotice({ notice }: RecordingState): CarAlert | null {
  if (!notice) return null;
  const isConfirmation = LOCK_CONFIRMATIONS.includes(notice.kind);
  return {
    id: `notice ${notice.id}`,
    icon: isConfirmation ? 'lock-closed' : 'warning',
    durationMs: isConfirmation ? CONFIRMATION_DURATION_MS : WARNING_DURATION_MS,
    ...strings.recording.notices[notice.kind],
  };
}

/** Most urgent first. */
export function listRecordingAlerts(state: RecordingState): CarAlert[] {
  const { interruptionReason, isStorageStopPending } = state;
  const alerts: CarAlert[] = [];
  if (interruptionReason) {
    alerts.push({
      id: `interruption ${interruptionReason}`,
      icon: 'videocam-off',
      durationMs: WARNING_DURATION_MS,
      ...strings.recording.interruptions[interruptionReason],
    });
  }
  if (isStorageStopPending) {
    alerts.push({
      id: 'storageStopPending',
      icon: 'server',
      durationMs: WARNING_DURATION_MS,
      ...strings.recording.storageStopPending,
    });
  }
  const noticeAlert = describeNotice(state);
  return noticeAlert ? [...alerts, noticeAlert] : alerts;
}
