import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { touchSize } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  /** Both taps of a double tap call `onPress`. By default only the first does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, the minimum touch size and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const guardedHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...(isRepeatable ? { onPress } : guardedHandlers)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchSize.standard, minHeight: touchSize.standard },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
