import type { ReactElement } from 'react';

import { useRefusalActions } from '../../hooks/useRefusalActions';
import type { RefusedStart } from '../../hooks/useStartDrive';
import { strings } from '../../i18n';
import type { DriveRefusal } from '../../types/drive';
import { Dialog, type IconName } from '../ui';

const MESSAGES = { ...strings.recording.refusals, locationDenied: strings.drive.locationDenied };

const ICONS: Record<DriveRefusal['reason'], IconName> = {
  appNotVisible: 'phone-portrait',
  cameraDenied: 'videocam-off',
  deviceFull: 'server',
  limitExceedsDevice: 'server',
  locationDenied: 'navigate',
  recorderFailed: 'videocam-off',
  storageFull: 'lock-closed',
};

interface RefusalDialogProps {
  refusedStart: RefusedStart;
  onDismiss: () => void;
}

export function RefusalDialog({ refusedStart, onDismiss }: RefusalDialogProps): ReactElement {
  const { reason } = refusedStart.refusal;
  const actions = useRefusalActions(refusedStart, onDismiss);
  return (
    <Dialog
      {...MESSAGES[reason]}
      icon={ICONS[reason]}
      tone="warning"
      actions={actions.map((action, index) => ({
        ...action,
        variant: index === 0 ? 'primary' : 'secondary',
      }))}
      onDismiss={onDismiss}
    />
  );
}
