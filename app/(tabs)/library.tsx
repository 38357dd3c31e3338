import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LibraryEmptyState } from '../../src/components/library/LibraryEmptyState';
import { SelectionBar } from '../../src/components/library/SelectionBar';
import { TripCard } from '../../src/components/library/TripCard';
import { StorageMeter } from '../../src/components/storage/StorageMeter';
import {
  Button,
  Card,
  Screen,
  SectionHeader,
  SegmentedControl,
  TabHeader,
} from '../../src/components/ui';
import { type ClipSelection, useClipSelection } from '../../src/hooks/useClipSelection';
import { useIsLandscape } from '../../src/hooks/useIsLandscape';
import { useTripList } from '../../src/hooks/useTripList';
import { strings } from '../../src/i18n';
import { spacing } from '../../src/theme';

const FILTER_OPTIONS = (['all', 'locked'] as const).map((value) => ({
  value,
  label: strings.library.filters[value],
}));

function getTitle({ isActive, clips }: ClipSelection): string {
  return isActive ? strings.library.selectedCount(clips.length) : strings.library.title;
}

export default function LibraryScreen(): ReactElement {
  const { rows, filter, setFilter, loadMore } = useTripList();
  const selection = useClipSelection(rows);
  const isLandscape = useIsLandscape();
  const isLibraryEmpty = rows.length === 0 && filter === 'all';
  const controls = (
    <View style={[styles.controls, isLandscape && styles.wideControls]}>
      <Card style={isLandscape && styles.wideMeter}>
        <StorageMeter />
      </Card>
      <View style={isLandscape && styles.wideFilter}>
        <SegmentedControl
          label={strings.library.filter}
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
    </View>
  );
  return (
    <Screen isTab>
      <TabHeader title={getTitle(selection)}>
        {(rows.length > 0 || selection.isActive) && (
          <Button
            variant="plain"
            size="medium"
            label={selection.isActive ? strings.common.done : strings.library.select}
            onPress={selection.isActive ? selection.end : selection.start}
            style={styles.headerButton}
          />
        )}
      </TabHeader>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.trip.id}
        initialNumToRender={3}
        windowSize={5}
        onEndReached={loadMore}
        contentContainerStyle={styles.content}
        ListHeaderComponent={isLibraryEmpty ? null : controls}
        ListEmptyComponent={
          <LibraryEmptyState filter={filter} onShowAll={() => setFilter('all')} />
        }
        renderItem={({ item: row }) => (
          <View style={[styles.row, row.dayTitle !== null && styles.firstRowOfDay]}>
            {row.dayTitle !== null && <SectionHeader title={row.dayTitle} />}
            <TripCard item={row} selection={selection} />
          </View>
        )}
      />
      {selection.isActive && <SelectionBar selection={selection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  controls: { gap: spacing.md },
  wideControls: { flexDirection: 'row', alignItems: 'center' },
  wideMeter: { flex: 3, paddingVertical: spacing.sm },
  wideFilter: { flex: 2 },
  row: { gap: spacing.sm, paddingTop: spacing.md },
  firstRowOfDay: { paddingTop: spacing.lg + spacing.xs },
});
