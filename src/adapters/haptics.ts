import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Adapters } from '../types/adapters';
import type { Haptics } from '../types/device';

const FEEDBACK_CALLS = {
  selection: (): Promise<void> => selectionAsync(),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics({ reportError }: Pick<Adapters, 'reportError'>): Haptics {
  return { playFeedback: (kind) => void FEEDBACK_CALLS[kind]().catch(reportError) };
}
