import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeMap } from '../../src/components/search/HomeMap';
import { MapControls } from '../../src/components/search/MapControls';
import { SearchSheet } from '../../src/components/search/SearchSheet';
import { Chip } from '../../src/components/ui';
import { useAndroidBack } from '../../src/hooks/useAndroidBack';
import { useHomeMap } from '../../src/hooks/useHomeMap';
import { strings } from '../../src/i18n';
import { spacing } from '../../src/theme';

const SIDE_SHEET_WIDTH = 380;
const SHEET_HEIGHT_FRACTION = 0.45;

export default function MapScreen(): ReactElement {
  const model = useHomeMap();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isOpen, closeSearch, repeatSearch } = model.search;
  useAndroidBack(isOpen ? closeSearch : null);

  const isLandscape = width > height;
  const sheetHeight = height * (isLandscape ? 0.7 : SHEET_HEIGHT_FRACTION);
  const coveredArea = {
    top: insets.top,
    bottom: isOpen && !isLandscape ? sheetHeight : 0,
    left: insets.left + (isOpen && isLandscape ? SIDE_SHEET_WIDTH : 0),
  };
  const controlsArea = {
    top: insets.top + spacing.sm,
    right: insets.right + spacing.lg,
    left: coveredArea.left + spacing.lg,
    bottom: spacing.lg,
  };

  return (
    <View style={styles.screen}>
      <HomeMap model={model} coveredArea={coveredArea} />
      <View style={[styles.layer, controlsArea]}>
        {!isOpen && <MapControls model={model} />}
        {model.canSearchThisArea && (
          <View style={styles.centered}>
            <Chip icon="refresh" label={strings.plan.searchThisArea} onPress={repeatSearch} />
          </View>
        )}
      </View>
      {isOpen && (
        <View
          style={[
            styles.layer,
            styles.sheet,
            { left: insets.left, width: isLandscape ? SIDE_SHEET_WIDTH : '100%' },
          ]}
        >
          <SearchSheet model={model} restingHeight={sheetHeight} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  sheet: { top: 0, bottom: 0 },
  centered: { alignSelf: 'center' },
});
