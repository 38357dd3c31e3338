import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_WINDOW_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** Shared by all controls, because the two taps often land on different ones. */
let lastAcceptedTap: Tap | null = null;

function isSecondTap({ pageX, pageY, timestamp }: Tap): boolean {
  return (
    lastAcceptedTap !== null &&
    timestamp - lastAcceptedTap.timestamp < DOUBLE_TAP_WINDOW_MS &&
    Math.hypot(pageX - lastAcceptedTap.pageX, pageY - lastAcceptedTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

interface PressHandlers {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: () => void;
}

/**
 * Press handlers that ignore the second tap of a double tap. The first one can put another control
 * under the finger: Record, for example, opens Drive with Stop at the same position.
 */
export function useDoubleTapGuard(onPress: () => void): PressHandlers {
  // Null for a screen reader's press, which has no `onPressIn`.
  const tapRef = useRef<Tap | null>(null);
  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }) {
      tapRef.current = { pageX, pageY, timestamp };
    },
    onPress() {
      const tap = tapRef.current;
      tapRef.current = null;
      if (tap && isSecondTap(tap)) return;
      lastAcceptedTap = tap;
      onPress();
    },
  };
}
