import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// On Android, React Native's own ScrollView loses horizontal drags to the bottom sheet.
import { ScrollView } from 'react-native-gesture-handler';

import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { PLACE_CATEGORIES } from '../../types/place';
import type { SearchQuery } from '../../types/search';
import { getPlaceIcon } from '../../utils/placeIcons';
import { Chip } from '../ui';

export function CategoryChips({
  onSelect,
}: {
  onSelect: (query: SearchQuery) => void;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={strings.common.categories[category]}
          icon={getPlaceIcon(category)}
          onPress={() => onSelect({ kind: 'category', query: category })}
        />
      ))}
    </ScrollView>
  );
}

// The negative margins let the chips scroll to the screen's edge and keep their shadows uncut.
const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
