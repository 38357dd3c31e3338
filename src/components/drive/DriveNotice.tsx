import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../contexts/ServicesContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { strings } from '../../i18n';
import type { RecordingNoticeKind } from '../../types/recording';
import { Banner, type IconName } from '../ui';
import { LocationBanner } from './LocationBanner';

const NOTICE_DURATION_MS = 6000;

/** A persistent notice stays until it is dismissed, because it needs the driver to act. */
const NOTICE_STYLES: Record<RecordingNoticeKind, { icon: IconName; isPersistent: boolean }> = {
  clipLocked: { icon: 'lock-closed', isPersistent: false },
  impactLocked: { icon: 'flash', isPersistent: false },
  hardBrakingLocked: { icon: 'speedometer', isPersistent: false },
  microphoneDenied: { icon: 'mic-off', isPersistent: false },
  cameraUnavailable: { icon: 'camera-reverse', isPersistent: false },
  eventMarkedOnly: { icon: 'lock-open', isPersistent: true },
  lockFailed: { icon: 'lock-open', isPersistent: true },
  nothingToLock: { icon: 'lock-open', isPersistent: true },
  batteryLow: { icon: 'battery-dead', isPersistent: true },
  storageFull: { icon: 'server', isPersistent: true },
  deviceFull: { icon: 'server', isPersistent: true },
};

/** The most urgent message about the drive. */
export function DriveNotice({ isGuiding }: { isGuiding: boolean }): ReactElement | null {
  const { clock, recording } = useServices();
  const openTab = useOpenTab();
  const { notice, interruptionReason, isStorageStopPending } = useStore(
    recording.store,
    useShallow(({ notice, interruptionReason, isStorageStopPending }) => ({
      notice,
      interruptionReason,
      isStorageStopPending,
    })),
  );

  useEffect(() => {
    if (!notice || NOTICE_STYLES[notice.kind].isPersistent) return;
    return clock.startTimer(recording.dismissNotice, NOTICE_DURATION_MS);
  }, [clock, notice, recording]);

  if (interruptionReason) {
    return (
      <Banner
        icon="videocam-off"
        {...strings.recording.interruptions[interruptionReason]}
        isFloating
      />
    );
  }
  if (isStorageStopPending) {
    const action = { label: strings.drive.makeRoom, onPress: () => openTab('/library') };
    return (
      <Banner icon="server" {...strings.recording.storageStopPending} action={action} isFloating />
    );
  }
  if (!notice) return isGuiding ? <LocationBanner /> : null;
  return (
    <Banner
      icon={NOTICE_STYLES[notice.kind].icon}
      {...strings.recording.notices[notice.kind]}
      onDismiss={recording.dismissNotice}
      isFloating
    />
  );
}
