import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { ColorSchemeContext, useTheme } from '../../contexts/ThemeContext';
import { type ShowToast, ToastContext } from '../../contexts/ToastContext';
import { radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useSurfaceStyles } from './useSurfaceStyles';

const DURATIONS_MS = { success: 3500, warning: 8000 };
/** Keeps the header's title and buttons uncovered. */
const HEADER_CLEARANCE = 72;

interface Toast {
  text: string;
  tone: 'success' | 'warning';
}

function ToastBubble({ text, tone }: Toast): ReactElement {
  const { floating } = useSurfaceStyles();
  return (
    <View role="status" style={[styles.toast, floating]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
      <Text variant="bodyStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** A toast takes the opposite color scheme, so that it stands out from the cards beneath it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((text, tone = 'success') => {
    setToast({ text, tone });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (toast) return clock.startTimer(() => setToast(null), DURATIONS_MS[toast.tone]);
  }, [clock, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.anchor, { top: insets.top + HEADER_CLEARANCE }]}>
          <ColorSchemeContext value={scheme === 'dark' ? 'light' : 'dark'}>
            <ToastBubble {...toast} />
          </ColorSchemeContext>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 420,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
  },
  text: { flexShrink: 1 },
});
