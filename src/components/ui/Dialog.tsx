import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { strings } from '../../i18n';
import { maxContentWidth, radius, spacing } from '../../theme';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { useSurfaceStyles } from './useSurfaceStyles';

interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
}

interface DialogProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: DialogAction[];
  /** The text of the last button, which calls `onDismiss`. */
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

/** Visible while mounted. In landscape the buttons stand beside the text, so that all fit. */
export function Dialog({
  title,
  detail,
  icon,
  tone,
  actions = [],
  dismissLabel = strings.common.cancel,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const { floating } = useSurfaceStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  // iOS presents no modal while another fades out, and one dialog can lead straight to the next.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  const backdropStyle = {
    backgroundColor: colors.backdrop,
    paddingTop: insets.top + spacing.sm,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, backdropStyle]}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, floating, isLandscape && styles.wideDialog]}
        >
          <ScrollView
            contentContainerStyle={[styles.content, isLandscape && styles.wideContent]}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.group, isLandscape && styles.column]}>
              {icon && <IconTile icon={icon} tone={tone} size={48} />}
              <Text variant="title" role="heading">
                {title}
              </Text>
              {!!detail && <Text color="textSubtle">{detail}</Text>}
              {children}
            </View>
            <View style={[styles.group, isLandscape && styles.column]}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    marginBottom: spacing.xl,
    borderRadius: radius.sheet,
  },
  wideDialog: { maxWidth: maxContentWidth },
  content: { gap: spacing.xl, padding: spacing.xl },
  wideContent: { flexDirection: 'row', alignItems: 'center' },
  group: { gap: spacing.sm + 2 },
  column: { flex: 1 },
});
