import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { SearchQuery } from '../../types/search';
import { getQueryLabel } from '../../utils/getQueryLabel';
import { getPlaceIcon } from '../../utils/placeIcons';
import { Button, Divider, EmptyState, ListRow, SectionHeader } from '../ui';

const text = strings.plan.recents;

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: SearchQuery) => void;
}): ReactElement {
  const { search } = useServices();
  const recentSearches = useStore(search.store, (state) => state.recentSearches);
  if (recentSearches.length === 0) {
    return <EmptyState icon="time" title={text.emptyTitle} detail={text.emptyDetail} isCompact />;
  }
  return (
    <View testID="recent-searches">
      <View style={styles.header}>
        <SectionHeader title={text.title} />
        <Button
          label={text.clear}
          variant="plain"
          size="medium"
          onPress={search.clearRecentSearches}
        />
      </View>
      {recentSearches.map((recent, index) => (
        <Fragment key={recent.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={getQueryLabel(recent)}
            icon={recent.kind === 'category' ? getPlaceIcon(recent.query) : 'time'}
            tone={recent.kind === 'category' ? 'primary' : 'neutral'}
            onPress={() => onSelect(recent)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.lg,
  },
});
