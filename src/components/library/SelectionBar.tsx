import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClipSelection } from '../../hooks/useClipSelection';
import { areAllLocked, useFootageActions } from '../../hooks/useFootageActions';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { Button, ButtonRow } from '../ui';
import { DeleteClipsDialog } from './DeleteClipsDialog';

/** Locks or deletes the selected clips. A failure keeps the selection for another attempt. */
export function SelectionBar({ selection }: { selection: ClipSelection }): ReactElement {
  const { clips } = selection;
  const { toggleLock, deleteClips, pendingAction } = useFootageActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocked = areAllLocked(clips);

  async function endOnSuccess(outcome: Promise<boolean>): Promise<void> {
    if (await outcome) selection.end();
  }

  return (
    <View style={styles.bar}>
      <ButtonRow>
        <Button
          variant="secondary"
          size="medium"
          icon={isLocked ? 'lock-open-outline' : 'lock-closed-outline'}
          label={isLocked ? strings.library.unlock : strings.library.lock}
          isDisabled={clips.length === 0}
          onPress={() => endOnSuccess(toggleLock(clips))}
        />
        <Button
          variant="danger"
          size="medium"
          icon="trash-outline"
          label={strings.common.delete}
          isDisabled={clips.length === 0}
          isBusy={pendingAction === 'delete'}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <DeleteClipsDialog
          clips={clips}
          onConfirm={() => endOnSuccess(deleteClips(clips))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
