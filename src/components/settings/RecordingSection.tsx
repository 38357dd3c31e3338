import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useSoundSetting } from '../../hooks/useSoundSetting';
import { useVideoFormat } from '../../hooks/useVideoFormat';
import { strings } from '../../i18n';
import { CAMERAS, CLIP_LENGTHS_MIN, FRAME_RATES, RESOLUTIONS } from '../../types/settings';
import { PermissionDeniedDialog } from '../onboarding/PermissionDeniedDialog';
import { SwitchRow, Text } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { LinkRow } from './LinkRow';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

export function RecordingSection(): ReactElement {
  const { recording, settings } = useServices();
  const { updateSettings } = settings;
  const { clipLengthMin, overlayOn } = useStore(settings.store);
  const isRecording = useStore(recording.store, (state) => state.status !== 'idle');
  const format = useVideoFormat();
  const sound = useSoundSetting();
  const text = strings.settings;
  const cameraName = text.cameras[format.camera];

  return (
    <Section title={text.sections.recording}>
      {isRecording && (
        <Text variant="detail" color="textSubtle">
          {text.appliesToNextClip}
        </Text>
      )}
      <RowGroup>
        <ChoiceRow
          label={text.resolution}
          values={RESOLUTIONS}
          value={format.resolution}
          disabledValues={format.unsupportedResolutions}
          disabledReason={text.unsupportedResolutions(cameraName, format.unsupportedResolutions)}
          onChange={(resolution) => updateSettings({ resolution })}
        />
        <ChoiceRow
          label={text.frameRate}
          values={FRAME_RATES}
          value={format.fps}
          disabledValues={format.unsupportedFrameRates}
          disabledReason={text.unsupportedFrameRates(
            cameraName,
            format.resolution,
            format.unsupportedFrameRates,
          )}
          onChange={(fps) => updateSettings({ fps })}
        />
        <ChoiceRow
          label={text.clipLength}
          values={CLIP_LENGTHS_MIN}
          value={clipLengthMin}
          getOptionLabel={text.clipLengthOption}
          onChange={(minutes) => updateSettings({ clipLengthMin: minutes })}
        />
        <ChoiceRow
          label={text.camera}
          values={CAMERAS}
          value={format.camera}
          getOptionLabel={(camera) => text.cameras[camera]}
          disabledValues={format.missingCameras}
          disabledReason={text.singleCamera}
          onChange={(defaultCamera) => updateSettings({ defaultCamera })}
        />
        <SwitchRow
          label={text.overlay}
          isOn={overlayOn}
          onChange={(isOn) => updateSettings({ overlayOn: isOn })}
        />
        <SwitchRow label={text.sound} isOn={sound.isOn} onChange={sound.setSoundOn} />
        <LinkRow label={strings.onboarding.viewfinder.title} href="/viewfinder" />
      </RowGroup>
      {sound.isRefusalVisible && (
        <PermissionDeniedDialog
          icon="mic-off"
          {...text.microphoneDenied}
          onClose={sound.dismissRefusal}
        />
      )}
    </Section>
  );
}
