import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { Dialog, type IconName } from '../ui';

interface PermissionDeniedDialogProps {
  icon: IconName;
  title: string;
  detail: string;
  onClose: () => void;
}

export function PermissionDeniedDialog({
  onClose,
  ...message
}: PermissionDeniedDialogProps): ReactElement {
  const { permissions } = useServices();

  function openSystemSettings(): void {
    onClose();
    void permissions.openSystemSettings();
  }

  return (
    <Dialog
      {...message}
      tone="warning"
      actions={[{ label: strings.common.openSettings, onPress: openSystemSettings }]}
      dismissLabel={strings.common.close}
      onDismiss={onClose}
    />
  );
}
