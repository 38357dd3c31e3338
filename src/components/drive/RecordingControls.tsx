import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDriveControls } from '../../hooks/useDriveControls';
import { strings } from '../../i18n';
import { touchSize } from '../../theme';
import { Dialog, IconButton } from '../ui';

const text = strings.drive;

export function RecordingControls({ isVertical }: { isVertical: boolean }): ReactElement {
  const controls = useDriveControls();
  const { isCabinCamera, isAudioOn, isLiveClipLocked } = controls;
  const secondary = { variant: 'raised', size: touchSize.driving } as const;
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <IconButton
        {...secondary}
        icon="camera-reverse"
        label={isCabinCamera ? text.switchToRoad : text.switchToCabin}
        caption={isCabinCamera ? text.road : text.cabin}
        onPress={controls.switchCamera}
      />
      <IconButton
        {...secondary}
        icon={isAudioOn ? 'mic' : 'mic-off'}
        color={isAudioOn ? 'primaryText' : 'text'}
        label={isAudioOn ? text.muteMic : text.unmuteMic}
        caption={isAudioOn ? text.micOn : text.micOff}
        onPress={controls.toggleAudio}
      />
      <IconButton
        variant="primary"
        size={touchSize.lock}
        icon="lock-closed"
        color={isLiveClipLocked ? 'warningOnVideo' : 'onPrimary'}
        label={text.lockClip}
        caption={isLiveClipLocked ? text.locked : text.lockClip}
        onPress={controls.lockClip}
      />
      <IconButton
        {...secondary}
        icon="stop"
        color="danger"
        label={text.stop}
        caption={text.stop}
        onPress={controls.requestStop}
      />
      {controls.isChoosingStop && (
        <Dialog
          title={text.stopDialog.title}
          detail={text.stopDialog.detail}
          actions={[
            { label: text.endDrive, onPress: controls.endDrive },
            { label: text.stopRecording, variant: 'danger', onPress: controls.stopRecording },
          ]}
          dismissLabel={text.stopDialog.dismiss}
          onDismiss={controls.cancelStop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
  column: { flexGrow: 1, justifyContent: 'space-evenly' },
});
