import type { VideoPlayer, VideoView } from 'expo-video';

const elementOf = (view: VideoView | null) => view?.nativeRef.current as HTMLVideoElement | undefined;

/** expo-video leaves the promise of a failed start unhandled. The failure shows in the player's status anyway. */
export const play = (_player: VideoPlayer, view: VideoView | null): void =>
  void elementOf(view)
    ?.play()
    .catch(() => undefined);

/** A video element that has left the page goes on downloading until its source is taken away. */
export function unloaderOf(view: VideoView | null): () => void {
  const element = elementOf(view);
  return () => {
    element?.removeAttribute('src');
    element?.load();
  };
}
