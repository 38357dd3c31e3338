import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { formatTimer } from '../../utils/formatter';
import { Pill } from './Pill';

const text = strings.drive.recordingStatus;

/** REC and the timer, but only while frames are being written. */
export function RecordingPill(): ReactElement {
  const { recording } = useServices();
  const status = useStore(recording.store, (state) => state.status);
  const timer = useStore(recording.store, (state) => formatTimer(state.recordedS));
  if (status === 'recording') {
    return (
      <Pill icon="ellipse" iconColor="recordingOnVideo">
        {text.recording(timer)}
      </Pill>
    );
  }
  if (status === 'starting' || status === 'stopping') return <Pill>{text[status]}</Pill>;
  return (
    <Pill icon="videocam-off" color={status === 'interrupted' ? 'warningOnVideo' : 'onVideo'}>
      {text[status]}
    </Pill>
  );
}

/** The status without the timer, for a control whose label hides the pill from screen readers. */
export function useRecordingStatusText(): string {
  const status = useStore(useServices().recording.store, (state) => state.status);
  return status === 'recording' ? strings.library.recordingNow : text[status];
}
