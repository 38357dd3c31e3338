import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import type { HomeMapModel } from '../../hooks/useHomeMap';
import { radius, spacing } from '../../theme';
import { useSurfaceStyles } from '../ui';
import { CategoryChips } from './CategoryChips';
import { OfflineBanner } from './MapBanners';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

const RESTING_INDEX = 0;
const EXPANDED_INDEX = 1;

interface SearchSheetProps {
  model: HomeMapModel;
  /** The height at which the sheet leaves the results on the map visible. */
  restingHeight: number;
}

export function SearchSheet({
  model: { search, selectedPlaceId },
  restingHeight,
}: SearchSheetProps): ReactElement {
  const { colors } = useTheme();
  const { floating } = useSurfaceStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const rowTops = useRef(new Map<string, number>());
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  const [initialIndex] = useState(search.request ? RESTING_INDEX : EXPANDED_INDEX);
  const [hasOpened, setHasOpened] = useState(false);
  const submittedRequest = search.request?.delayMs === 0 ? search.request : null;

  useEffect(() => {
    if (!submittedRequest) return;
    Keyboard.dismiss();
    sheetRef.current?.snapToIndex(RESTING_INDEX);
  }, [submittedRequest]);

  useEffect(() => {
    const top = rowTops.current.get(selectedPlaceId ?? '');
    if (top !== undefined) scrollRef.current?.scrollTo({ y: top });
  }, [selectedPlaceId]);

  return (
    <BottomSheet
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBehavior="extend"
      accessible={false}
      onChange={() => setHasOpened(true)}
      onClose={search.closeSearch}
      backgroundStyle={[styles.background, floating]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outlineStrong }]}
    >
      <SearchField
        search={search}
        shouldFocus={hasOpened && initialIndex === EXPANDED_INDEX}
        onFocus={() => sheetRef.current?.snapToIndex(EXPANDED_INDEX)}
      />
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <OfflineBanner />
        {search.request ? (
          <SearchResults
            search={search}
            request={search.request}
            selectedPlaceId={selectedPlaceId}
            onRowLayout={(placeId, top) => rowTops.current.set(placeId, top)}
          />
        ) : (
          <View style={styles.suggestions}>
            <CategoryChips onSelect={search.submitQuery} />
            <RecentSearches onSelect={search.submitQuery} />
          </View>
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.sheet },
  handle: { width: 36 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  suggestions: { gap: spacing.xs, paddingTop: spacing.xs },
});
