import type { PushChannel, Tapped } from './types';

let listener: ((message: Tapped) => void) | undefined;
const shown = new Set<Notification>();

export const pushChannel: PushChannel = {
  async register() {
    await Notification.requestPermission();
  },

  onMessage(onTap) {
    listener = onTap;
    return () => (listener = undefined);
  },

  show: ({ id, text, href }) =>
    new Promise((resolve) => {
      const notification = new Notification(document.title, { body: text, tag: id });
      shown.add(notification);
      notification.onclose = () => shown.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        listener?.({ id, href });
      };
      resolve();
    }),

  clear: () => Promise.resolve(shown.forEach((notification) => notification.close())),
};
