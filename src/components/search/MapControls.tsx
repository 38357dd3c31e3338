import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { HomeMapModel } from '../../hooks/useHomeMap';
import { useStartDrive } from '../../hooks/useStartDrive';
import { strings } from '../../i18n';
import { maxContentWidth, radius, spacing, touchSize } from '../../theme';
import { Icon, IconButton, Text, Touchable, useSurfaceStyles } from '../ui';
import { CategoryChips } from './CategoryChips';
import { MapStatusBanner, OfflineBanner } from './MapBanners';

function RecordButton(): ReactElement {
  const { colors } = useTheme();
  const { floating } = useSurfaceStyles();
  const { startDrive, isStarting } = useStartDrive();
  return (
    <Touchable
      label={strings.drive.record}
      disabled={isStarting}
      onPress={() => startDrive({ target: null, shouldRecord: true })}
      style={[
        styles.pill,
        floating,
        { backgroundColor: colors.primary, borderColor: colors.primary },
      ]}
    >
      <View
        style={[
          styles.recordDot,
          { backgroundColor: colors.danger, borderColor: colors.onPrimary },
        ]}
      />
      <Text variant="headline" color="onPrimary">
        {strings.drive.record}
      </Text>
    </Touchable>
  );
}

/** What floats over the Map while search is closed. */
export function MapControls({ model }: { model: HomeMapModel }): ReactElement {
  const { location, recording } = useServices();
  const { floating } = useSurfaceStyles();
  const hasOpenTrip = useStore(recording.store, (state) => state.status !== 'idle');
  const hasPosition = useStore(location.store, (state) => state.fix !== null);
  return (
    <>
      <View style={styles.top}>
        <Touchable
          label={strings.plan.whereTo}
          onPress={model.search.openSearch}
          style={[styles.pill, floating]}
        >
          <Icon name="search" color="textSubtle" />
          <Text color="textSubtle">{strings.plan.whereTo}</Text>
        </Touchable>
        <CategoryChips onSelect={model.search.submitQuery} />
        <OfflineBanner isFloating />
        <MapStatusBanner />
      </View>
      <View style={styles.corner}>
        {hasPosition && (
          <IconButton
            icon="locate"
            label={strings.plan.recenter}
            variant="floating"
            color={model.isFollowingPosition ? 'primaryText' : 'text'}
            onPress={model.recenterMap}
          />
        )}
        {!hasOpenTrip && <RecordButton />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { maxWidth: maxContentWidth, gap: spacing.sm, pointerEvents: 'box-none' },
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  pill: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchSize.driving,
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.xl,
    borderRadius: radius.round,
  },
  recordDot: { width: 22, height: 22, borderRadius: radius.round, borderWidth: 3 },
});
