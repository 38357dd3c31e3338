import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClipDetail } from '../../hooks/useClipDetail';
import { useFootageActions } from '../../hooks/useFootageActions';
import { useFootageLinks } from '../../hooks/useFootageLinks';
import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { DeleteClipsDialog } from '../library/DeleteClipsDialog';
import { PermissionDeniedDialog } from '../onboarding/PermissionDeniedDialog';
import { IconButton } from '../ui';

const BUTTON_SIZE = 52;

interface ClipActionsProps {
  detail: ClipDetail;
  /** Pauses playback, so that the next clip cannot replace the one that an action is about. */
  onActionStart?: () => void;
}

export function ClipActions({ detail, onActionStart }: ClipActionsProps): ReactElement {
  const { clip, videoUri, clipCount } = detail;
  const actions = useFootageActions();
  const goBack = useGoBack();
  const { openLibrary } = useFootageLinks();
  const [dialog, setDialog] = useState<'delete' | 'photosDenied' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const isSaved = clip.state === 'saved';
  const hasFile = isSaved && videoUri !== null;
  const lockLabel = clip.locked ? strings.library.unlock : strings.library.lock;

  function shareClip(): void {
    onActionStart?.();
    void actions.shareClip(clip);
  }

  function saveToPhotos(): void {
    onActionStart?.();
    void actions.saveToPhotos(clip, () => setDialog('photosDenied'));
  }

  function askToDelete(): void {
    onActionStart?.();
    setDialog('delete');
  }

  function deleteClip(): void {
    // The trip disappears with its last clip, and its screen may be the one beneath.
    if (clipCount === 1) openLibrary();
    else goBack();
    void actions.deleteClips([clip]);
  }

  return (
    <View style={styles.row}>
      <ActionButton
        icon="share-outline"
        label={strings.clip.share}
        isDisabled={!hasFile || actions.pendingAction === 'share'}
        onPress={shareClip}
      />
      <ActionButton
        icon="download-outline"
        label={strings.clip.saveToPhotos}
        caption={strings.common.save}
        isDisabled={!hasFile || actions.pendingAction === 'save'}
        onPress={saveToPhotos}
      />
      <ActionButton
        icon={clip.locked ? 'lock-closed' : 'lock-open-outline'}
        color={clip.locked ? 'warning' : 'text'}
        label={lockLabel}
        onPress={() => actions.toggleLock([clip])}
      />
      <ActionButton
        icon="trash-outline"
        color="danger"
        label={strings.common.delete}
        isDisabled={!isSaved}
        onPress={askToDelete}
      />
      {dialog === 'delete' && (
        <DeleteClipsDialog clips={[clip]} onConfirm={deleteClip} onClose={closeDialog} />
      )}
      {dialog === 'photosDenied' && (
        <PermissionDeniedDialog
          icon="images"
          {...strings.clip.photosDenied}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

function ActionButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton variant="raised" size={BUTTON_SIZE} caption={props.label} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
