import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../contexts/ServicesContext';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { strings } from '../../i18n';
import { Pill } from './Pill';

const text = strings.drive;

/** The thermal badge and the cabin label. With `showsQuality`, also the quality while it is normal. */
export function CapturePills({ showsQuality }: { showsQuality: boolean }): ReactElement {
  const { camera, fps, resolution, throttle } = useStore(
    useServices().recording.store,
    useShallow(({ camera, fps, resolution, throttle }) => ({ camera, fps, resolution, throttle })),
  );
  return (
    <>
      {throttle === 'none' && showsQuality && <Pill>{text.quality(resolution, fps)}</Pill>}
      {throttle !== 'none' && (
        <Pill icon="thermometer" color="warningOnVideo">
          {text.throttle[throttle](fps, resolution)}
        </Pill>
      )}
      {camera === 'front' && <Pill icon="person">{text.cabin}</Pill>}
    </>
  );
}

export function StoragePill(): ReactElement {
  const { usedText, limitText } = useStorageUsage();
  return <Pill>{`${usedText} ${limitText}`}</Pill>;
}
