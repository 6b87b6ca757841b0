import notifee, { AndroidImportance, EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushChannel, Tapped } from './types';

const CHANNEL_ID = 'feed';

let listener: ((message: Tapped) => void) | undefined;

function open(notification: Notification | undefined) {
  const href = notification?.data?.href;
  if (notification?.id && typeof href === 'string') listener?.({ id: notification.id, href });
}

const hear = ({ type, detail }: Event) => void (type === EventType.PRESS && open(detail.notification));

// Android reports a tap here while the app is in the background, and takes only one handler, set at start-up.
notifee.onBackgroundEvent((event) => Promise.resolve(hear(event)));

export const pushChannel: PushChannel = {
  async register(name) {
    await notifee.createChannel({ id: CHANNEL_ID, name, importance: AndroidImportance.HIGH });
    await notifee.requestPermission();
  },

  onMessage(onTap) {
    listener = onTap;
    const stop = notifee.onForegroundEvent(hear);
    // iOS sends the tap that started the app as a foreground event, so asking there would open it twice.
    if (Platform.OS === 'android') void notifee.getInitialNotification().then((first) => open(first?.notification));
    return () => {
      listener = undefined;
      stop();
    };
  },

  async show({ id, text, href }) {
    await notifee.displayNotification({
      id,
      // Android reads the body as HTML.
      body: Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text,
      data: { href },
      android: { channelId: CHANNEL_ID, pressAction: { id: 'default' } },
    });
  },

  clear: () => notifee.cancelDisplayedNotifications(),
};
