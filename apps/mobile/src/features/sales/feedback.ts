import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import foundSound from '../../../assets/scan-found.wav';
import unknownSound from '../../../assets/scan-unknown.wav';

const SIGNALS = {
  found: { sound: foundSound, haptic: NotificationFeedbackType.Success },
  unknown: { sound: unknownSound, haptic: NotificationFeedbackType.Warning },
};

const players: Partial<Record<keyof typeof SIGNALS, AudioPlayer>> = {};

async function play(outcome: keyof typeof SIGNALS): Promise<void> {
  const player = (players[outcome] ??= createAudioPlayer(SIGNALS[outcome].sound));
  await player.seekTo(0);
  player.play();
}

/** A cashier looks at the goods, not the screen. It comes after the cart is drawn, and its failure stops nothing. */
export function signal(outcome: keyof typeof SIGNALS): void {
  setTimeout(() => void Promise.allSettled([play(outcome), notificationAsync(SIGNALS[outcome].haptic)]), 30);
}
