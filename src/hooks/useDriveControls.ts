import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../contexts/ServicesContext';

interface DriveControlsModel {
  isCabinCamera: boolean;
  isAudioOn: boolean;
  isLiveClipLocked: boolean;
  isChoosingStop: boolean;
  switchCamera(): void;
  toggleAudio(): void;
  lockClip(): void;
  /** Ends the drive or, while guidance has a way to go, asks what to stop. */
  requestStop(): void;
  stopRecording(): void;
  endDrive(): void;
  cancelStop(): void;
}

export function useDriveControls(): DriveControlsModel {
  const { drive, guidance, haptics, recording } = useServices();
  const [isChoosingStop, setIsChoosingStop] = useState(false);
  const state = useStore(
    recording.store,
    useShallow(({ camera, isAudioOn, isLiveClipLocked }) => ({
      isCabinCamera: camera === 'front',
      isAudioOn,
      isLiveClipLocked,
    })),
  );

  return {
    ...state,
    isChoosingStop,
    switchCamera: () => recording.switchCamera(),
    toggleAudio: () => recording.setAudioOn(!state.isAudioOn),
    lockClip() {
      haptics.playFeedback('success');
      void recording.lockRecentFootage();
    },
    requestStop() {
      const { status } = guidance.store.getState();
      if (status === 'idle' || status === 'arrived') void drive.endDrive();
      else setIsChoosingStop(true);
    },
    stopRecording() {
      setIsChoosingStop(false);
      void recording.stopRecording();
    },
    endDrive() {
      setIsChoosingStop(false);
      void drive.endDrive();
    },
    cancelStop: () => setIsChoosingStop(false),
  };
}
