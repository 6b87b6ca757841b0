export interface PushMessage {
  id: string;
  text: string;
  /** The screen that a tap opens. */
  href: string;
}

export type Tapped = Omit<PushMessage, 'text'>;

/** How news reaches the system's notification tray. A push vendor would be another implementation. */
export interface PushChannel {
  /** Asks for permission. `name` is what the system's settings call these notifications. */
  register: (name: string) => Promise<void>;
  /** Hears of each tapped message, including the one that started the app. Returns what stops it. */
  onMessage: (listener: (message: Tapped) => void) => () => void;
  show: (message: PushMessage) => Promise<void>;
  /** Empties the tray, so that the next user of a shared phone does not read it. */
  clear: () => Promise<void>;
}
