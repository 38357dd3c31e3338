import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import type { StoredRegion } from '../../hooks/useRegions';
import { strings } from '../../i18n';
import { joinQuantity } from '../../utils/formatter';
import { Dialog } from '../ui';

interface RegionRemovalDialogProps {
  region: StoredRegion;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function RegionRemovalDialog({
  region,
  onConfirm,
  onDismiss,
}: RegionRemovalDialogProps): ReactElement {
  const { removal } = strings.regions;
  const size = joinQuantity(useFormatter().formatSize(region.sizeBytes));
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={'name' in region ? removal.title(region.name) : removal.unusableTitle}
      detail={'name' in region ? removal.detail(size) : removal.unusableDetail(size)}
      actions={[{ label: removal.confirm, variant: 'danger', onPress: onConfirm }]}
      onDismiss={onDismiss}
    />
  );
}
