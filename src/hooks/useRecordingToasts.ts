import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { strings } from '../i18n';
import type { Message } from '../i18n/message';

/** Shows the recording's notices on every screen but Drive, which has a banner for them. */
export function useRecordingToasts(): void {
  const { recording } = useServices();
  const showToast = useShowToast();
  const isDriveVisible = usePathname() === '/drive';

  useEffect(() => {
    if (isDriveVisible) return;
    return recording.store.subscribe(({ notice, isStorageStopPending }, previous) => {
      const showMessage = ({ title, detail }: Message): void =>
        showToast(`${title}. ${detail}`, 'warning');
      if (notice && notice !== previous.notice) {
        showMessage(strings.recording.notices[notice.kind]);
      } else if (isStorageStopPending && !previous.isStorageStopPending) {
        showMessage(strings.recording.storageStopPending);
      }
    });
  }, [isDriveVisible, recording, showToast]);
}
