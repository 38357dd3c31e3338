import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { Button } from '../ui';
import { MessageScreen } from './MessageScreen';

const text = strings.app.unexpectedError;

export function UnexpectedErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { recording, reportError } = useServices();
  const isRecording = useStore(recording.store, (state) => state.status === 'recording');
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <MessageScreen
      icon="alert"
      title={text.title}
      detail={isRecording ? text.recordingDetail : text.detail}
    >
      <Button label={strings.common.retry} onPress={retry} />
      {isRecording && (
        <Button
          label={strings.drive.stopRecording}
          variant="secondary"
          onPress={recording.stopRecording}
        />
      )}
    </MessageScreen>
  );
}
