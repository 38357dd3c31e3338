import * as Notifications from 'expo-notifications';

import { strings } from '../i18n';
import type { Notifier } from '../types/device';

const CHANNEL_ID = 'alerts';

export function createNotifier(): Notifier {
  // With CarPlay connected the app counts as in the foreground while the phone's screen is off.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async showNotification(content) {
      // Channels exist on Android only. On iOS this does nothing and the trigger is immediate.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: strings.system.alertChannel,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.scheduleNotificationAsync({
        content: { ...content, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
