import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import type { Clip } from '../../types/footage';
import { sumSizeBytes } from '../../utils/footageText';
import { joinQuantity } from '../../utils/formatter';
import { Badge, Dialog } from '../ui';

interface DeleteClipsDialogProps {
  clips: Clip[];
  title?: string;
  onConfirm: () => void;
  /** Also called just before `onConfirm`. */
  onClose: () => void;
}

export function DeleteClipsDialog({
  clips,
  title = strings.library.deleteTitle(clips.length),
  onConfirm,
  onClose,
}: DeleteClipsDialogProps): ReactElement {
  const size = joinQuantity(useFormatter().formatSize(sumSizeBytes(clips)));
  const lockedCount = clips.filter((clip) => clip.locked).length;

  function confirmDeletion(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      icon="trash"
      tone="danger"
      title={title}
      detail={strings.library.deleteDetail(size)}
      actions={[{ label: strings.common.delete, variant: 'danger', onPress: confirmDeletion }]}
      onDismiss={onClose}
    >
      {lockedCount > 0 && (
        <View style={styles.badge}>
          <Badge
            tone="warning"
            icon="lock-closed"
            label={strings.library.includesLocked(lockedCount, clips.length)}
          />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
});
