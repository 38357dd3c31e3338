import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { ClipDetail, PlaybackProblem } from '../../hooks/useClipDetail';
import { useOpenDrive } from '../../hooks/useDriveNavigation';
import { strings } from '../../i18n';
import { Button, EmptyState, type IconName, Screen, Text } from '../ui';
import { ClipActions } from './ClipActions';
import { ClipHeader } from './ClipHeader';
import { type ClipNavigation, Transport } from './Transport';

const PROBLEM_ICONS: Record<PlaybackProblem, IconName> = {
  stillRecording: 'videocam',
  missingFile: 'videocam-off',
  unplayable: 'warning',
  microphoneInUse: 'mic',
};

interface ClipProblemViewProps {
  detail: ClipDetail;
  problem: PlaybackProblem;
  navigation: ClipNavigation;
}

/** Stands in for the player, and keeps the clip's actions and its neighbors within reach. */
export function ClipProblemView({
  detail,
  problem,
  navigation,
}: ClipProblemViewProps): ReactElement {
  const { recording } = useServices();
  const openDrive = useOpenDrive();
  const buttons: Partial<Record<PlaybackProblem, ReactElement>> = {
    stillRecording: <Button label={strings.drive.returnToDrive} onPress={openDrive} />,
    microphoneInUse: (
      <Button label={strings.clip.muteAndPlay} onPress={() => recording.setAudioOn(false)} />
    ),
  };
  return (
    <Screen>
      <ClipHeader detail={detail} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={PROBLEM_ICONS[problem]} {...strings.clip.problems[problem]}>
          {buttons[problem]}
        </EmptyState>
        {detail.clipCount > 1 && (
          <Transport {...navigation}>
            <Text variant="label" color="textSubtle">
              {strings.clip.position(detail.index + 1, detail.clipCount)}
            </Text>
          </Transport>
        )}
      </ScrollView>
      <ClipActions key={detail.clip.id} detail={detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
