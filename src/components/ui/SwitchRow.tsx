import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import { motionDurationMs, radius, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KNOB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const knobPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? KNOB_TRAVEL : 0, { duration: motionDurationMs }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="detail" color="textSubtle">
            {detail}
          </Text>
        )}
      </View>
      <View
        style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outlineStrong }]}
      >
        <Animated.View style={[styles.knob, { backgroundColor: colors.onPrimary }, knobPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56 },
  text: { flex: 1, paddingVertical: spacing.sm },
  track: { width: 50, padding: 2, borderRadius: radius.round },
  knob: { width: 26, height: 26, borderRadius: radius.round },
});
