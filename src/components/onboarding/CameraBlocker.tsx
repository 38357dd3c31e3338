import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { Button, MessageView } from '../ui';

/** `children` are the ways to go on without the camera. */
export function CameraBlocker({ children }: { children?: ReactNode }): ReactElement {
  const { permissions } = useServices();
  const canAskAgain = useStore(permissions.store, (state) => state.camera !== 'blocked');
  return (
    <MessageView icon="videocam-off" {...strings.recording.refusals.cameraDenied}>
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
    </MessageView>
  );
}
