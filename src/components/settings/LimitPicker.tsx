import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { STORAGE_LIMITS_GB, type StorageLimitGB } from '../../types/settings';
import { Text, Touchable } from '../ui';

interface LimitPickerProps {
  value: StorageLimitGB | null;
  formatCapacity: (limitGB: StorageLimitGB) => string;
  onChange: (limitGB: StorageLimitGB) => void;
}

/** The storage limits, each with the driving time that it holds. */
export function LimitPicker({ value, formatCapacity, onChange }: LimitPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={strings.settings.limit}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {STORAGE_LIMITS_GB.map((limitGB) => {
        const isSelected = limitGB === value;
        const size = strings.settings.limitSize(limitGB);
        const capacity = formatCapacity(limitGB);
        return (
          <Touchable
            key={limitGB}
            role="radio"
            aria-checked={isSelected}
            label={strings.settings.limitOption(size, capacity)}
            onPress={() => onChange(limitGB)}
            style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="labelStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {size}
            </Text>
            <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSubtle'} isCentered>
              {capacity}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.button,
  },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderRadius: 10,
  },
});
