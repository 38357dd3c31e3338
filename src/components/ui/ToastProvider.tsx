import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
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

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { floating } = useSurfaceStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((text, tone = 'success') => {
    setToast({ text, tone });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timerId = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timerId);
  }, [toast]);

  const fill = { backgroundColor: colors.surfaceRaised, borderColor: colors.outlineStrong };
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.anchor, { top: insets.top + HEADER_CLEARANCE }]}>
          <View role="status" style={[styles.toast, floating, fill]}>
            <Icon
              name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
              color={toast.tone}
            />
            <Text variant="bodyStrong" style={styles.text}>
              {toast.text}
            </Text>
          </View>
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
