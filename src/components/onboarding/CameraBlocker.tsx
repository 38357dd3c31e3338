import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { Button, EmptyState } from '../ui';

/** `children` are the ways to go on without the camera. */
export function CameraBlocker({ children }: { children?: ReactNode }): ReactElement {
  const { permissions } = useServices();
  const canAskAgain = useStore(permissions.store, (state) => state.camera !== 'blocked');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="videocam-off" {...strings.recording.refusals.cameraDenied}>
        {canAskAgain && (
          <Button
            label={strings.onboarding.cameraBlocker.allow}
            onPress={() => permissions.requestPermission('camera')}
          />
        )}
        <Button
          variant={canAskAgain ? 'secondary' : 'primary'}
          label={strings.common.openSettings}
          onPress={permissions.openSystemSettings}
        />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
