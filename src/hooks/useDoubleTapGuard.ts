import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

/** Shared by all controls, because the two taps often land on different ones. */
let firstTap = { pageX: 0, pageY: 0, timestamp: -Infinity };

function detectSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = nativeEvent;
  const isSecondTap =
    timestamp - firstTap.timestamp < DOUBLE_TAP_WINDOW_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP_RADIUS;
  if (!isSecondTap) firstTap = { pageX, pageY, timestamp };
  return isSecondTap;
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
  const isSecondTap = useRef(false);
  return {
    onPressIn(event) {
      isSecondTap.current = detectSecondTap(event);
    },
    onPress() {
      if (!isSecondTap.current) onPress();
      // A screen reader can press without a preceding `onPressIn`.
      isSecondTap.current = false;
    },
  };
}
