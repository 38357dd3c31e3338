import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useStartDrive } from '../../hooks/useStartDrive';
import { strings } from '../../i18n';
import { Button, ButtonRow } from '../ui';

interface StartButtonsProps {
  label: string;
  onStart: (options: { shouldRecord: boolean }) => void;
}

/** Starts guidance with or without recording. A running recording continues in either case. */
export function StartButtons({ label, onStart }: StartButtonsProps): ReactElement {
  const { isStarting } = useStartDrive();
  const isRecording = useStore(
    useServices().recording.store,
    (state) => state.status === 'recording',
  );
  return (
    <ButtonRow>
      {!isRecording && (
        <Button
          label={strings.drive.navigateOnly}
          variant="secondary"
          isDisabled={isStarting}
          onPress={() => onStart({ shouldRecord: false })}
        />
      )}
      <Button
        label={label}
        icon="videocam"
        isBusy={isStarting}
        onPress={() => onStart({ shouldRecord: true })}
      />
    </ButtonRow>
  );
}
