import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenTab } from '../../hooks/useOpenTab';
import { strings } from '../../i18n';
import { spacing, touchSize } from '../../theme';
import { Chip, IconButton } from '../ui';

interface DriveToolbarProps {
  isGuiding: boolean;
  isVertical: boolean;
}

/** Leaves the screen, and mutes the voice or, with no route, chooses a destination. */
export function DriveToolbar({ isGuiding, isVertical }: DriveToolbarProps): ReactElement {
  const { settings } = useServices();
  const goBack = useGoBack();
  const openTab = useOpenTab();
  const voiceOn = useStore(settings.store, (state) => state.voiceOn);
  const button = { variant: 'floating', size: touchSize.driving } as const;
  return (
    <View style={[styles.toolbar, !(isVertical && isGuiding) && styles.row]}>
      <IconButton {...button} icon="chevron-down" label={strings.drive.minimize} onPress={goBack} />
      {isGuiding ? (
        <IconButton
          {...button}
          icon={voiceOn ? 'volume-high' : 'volume-mute'}
          label={voiceOn ? strings.drive.muteVoice : strings.drive.unmuteVoice}
          onPress={() => settings.updateSettings({ voiceOn: !voiceOn })}
        />
      ) : (
        <Chip
          icon="search"
          label={strings.plan.whereTo}
          isLarge
          onPress={() => openTab('/?search=1')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});
