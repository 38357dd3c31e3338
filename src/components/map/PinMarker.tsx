import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import type { MapPin } from '../../types/map';
import { getPlaceIcon } from '../../utils/placeIcons';
import { Icon, type IconName, Text, Touchable, useSurfaceStyles } from '../ui';

interface IconDiscProps {
  icon: IconName;
  size: number;
}

function IconDisc({ icon, size }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: colors.primary,
    borderColor: colors.onPrimary,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  };
  return (
    <View style={[styles.centered, styles.disc, discStyle]}>
      <Icon name={icon} size={size / 2} color="onPrimary" />
    </View>
  );
}

function StartDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.start, { backgroundColor: colors.onPrimary, borderColor: colors.primary }]}
    />
  );
}

function LabelBubble({ text, isSelected }: { text: string; isSelected?: boolean }): ReactElement {
  const { colors, scheme } = useTheme();
  const { floating } = useSurfaceStyles();
  const restingColor = scheme === 'dark' ? colors.surfaceRaised : colors.surface;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: restingColor };
  return (
    <View style={[styles.bubble, floating, colorStyle]}>
      <Text variant="labelStrong" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

function describePin(pin: MapPin): { label: string; shape: ReactElement } {
  switch (pin.kind) {
    case 'place':
      return {
        label: pin.name,
        shape: <IconDisc icon={getPlaceIcon(pin.category)} size={pin.isSelected ? 44 : 34} />,
      };
    case 'label':
      return {
        label: pin.text,
        shape: <LabelBubble text={pin.text} isSelected={pin.isSelected} />,
      };
    case 'start':
      return { label: strings.map.start, shape: <StartDot /> };
    case 'destination':
      return { label: strings.map.destination, shape: <IconDisc icon="flag" size={28} /> };
  }
}

interface PinMarkerProps {
  pin: MapPin;
  onPress?: (pinId: string) => void;
}

export function PinMarker({ pin, onPress }: PinMarkerProps): ReactElement {
  const { label, shape } = describePin(pin);
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.shadowMargin}>
        {shape}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      aria-selected={pin.isSelected}
      onPress={() => onPress(pin.id)}
      style={styles.centered}
    >
      {shape}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  shadowMargin: { padding: spacing.sm },
  disc: { borderRadius: radius.round, borderWidth: 2 },
  start: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 4 },
  bubble: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 10 },
});
