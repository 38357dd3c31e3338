import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { PlaceSearchModel } from '../../hooks/usePlaceSearch';
import { strings } from '../../i18n';
import { radius, spacing, touchSize, typography } from '../../theme';
import { IconButton, MAX_TEXT_SCALE } from '../ui';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  search: PlaceSearchModel;
  /** Opens the keyboard when it becomes true. */
  shouldFocus: boolean;
  onFocus: () => void;
}

export function SearchField({ search, shouldFocus, onFocus }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View
      style={[styles.field, { backgroundColor: colors.surfaceRaised, borderColor: colors.outline }]}
    >
      <IconButton
        icon="chevron-back"
        label={strings.plan.closeSearch}
        variant="plain"
        onPress={search.closeSearch}
      />
      <BottomSheetTextInput
        ref={inputRef}
        aria-label={strings.plan.searchLabel}
        placeholder={strings.plan.whereTo}
        value={search.text}
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={scheme}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textSubtle}
        selectionColor={colors.primaryText}
        onFocus={onFocus}
        onChangeText={search.changeText}
        onSubmitEditing={() => search.request && search.submitQuery(search.request.query)}
        style={[styles.input, { color: colors.text }]}
      />
      {search.text !== '' && (
        <IconButton
          icon="close-circle"
          label={strings.plan.clearSearch}
          variant="plain"
          color="textSubtle"
          onPress={() => search.changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchSize.standard,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.headline.fontSize,
  },
});
