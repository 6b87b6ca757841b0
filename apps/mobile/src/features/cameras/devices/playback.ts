import type { VideoPlayer, VideoView } from 'expo-video';

export const play = (player: VideoPlayer, _view: VideoView | null): void => player.play();

/** A phone's player is released with its component. */
export const unloaderOf = (_view: VideoView | null) => (): void => undefined;
