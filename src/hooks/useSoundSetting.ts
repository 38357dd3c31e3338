import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

interface SoundSetting {
  /** False without the microphone permission, whatever is stored. */
  isOn: boolean;
  isRefusalVisible: boolean;
  setSoundOn: (isOn: boolean) => Promise<void>;
  dismissRefusal: () => void;
}

export function useSoundSetting(): SoundSetting {
  const { permissions, settings } = useServices();
  const audioOn = useStore(settings.store, (state) => state.audioOn);
  const isAllowed = useStore(permissions.store, (state) => state.microphone === 'granted');
  const [isRefusalVisible, setIsRefusalVisible] = useState(false);
  return {
    isOn: audioOn && isAllowed,
    isRefusalVisible,
    async setSoundOn(isOn) {
      if (isOn && (await permissions.requestPermission('microphone')) !== 'granted') {
        setIsRefusalVisible(true);
        return;
      }
      await settings.updateSettings({ audioOn: isOn });
    },
    dismissRefusal: () => setIsRefusalVisible(false),
  };
}
