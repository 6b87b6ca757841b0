import { camerasApi, watchProgress, type Camera, type StreamHealth } from '@crm/core/cameras';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { api } from '@/services/api';
import { fullAddress } from '../addresses';
import { play, unloaderOf } from '../devices/playback';

interface Reports {
  /** Called twice a second while the picture moves, with the player's position in seconds. */
  onProgress: (health: StreamHealth, position: number) => void;
  /** An error, or a picture that has frozen without one. */
  onFailure: () => void;
  onEnd: (duration: number) => void;
  paused?: boolean;
}

const LOOK_EVERY_MS = 500;
const FILL = { width: '100%', height: '100%' } as const;

function Player({ uri, paused = false, ...reports }: Reports & { uri: string }) {
  const player = useVideoPlayer({ uri, contentType: 'hls' });
  const view = useRef<VideoView>(null);

  const look = useEffectEvent((health: StreamHealth) => {
    if (health === 'frozen' || player.status === 'error') return reports.onFailure();
    if (health !== 'starting') reports.onProgress(health, player.currentTime);
    // A call, or our own Talk on iOS, pauses the player.
    if (!player.playing) play(player, view.current);
  });
  const end = useEffectEvent(() => reports.onEnd(player.duration));

  useEffect(() => unloaderOf(view.current), []);
  useEffect(() => {
    if (paused) return player.pause();
    play(player, view.current);
    const healthAt = watchProgress(Date.now());
    const timer = setInterval(() => look(healthAt(player.currentTime, Date.now())), LOOK_EVERY_MS);
    const ending = player.addListener('playToEnd', () => end());
    return () => {
      clearInterval(timer);
      ending.remove();
    };
  }, [player, paused]);

  return <VideoView ref={view} player={player} nativeControls={false} playsInline contentFit="contain" style={FILL} />;
}

/** One attempt at playing, with an address of its own, since they expire. A new `key` makes another. */
export function Stream({
  cameraId,
  addressIn,
  ...reports
}: Reports & { cameraId: string; addressIn: (camera: Camera) => string }) {
  const [uri, setUri] = useState<string>();
  const settle = useEffectEvent((camera?: Camera) =>
    camera ? setUri(fullAddress(addressIn(camera))) : reports.onFailure(),
  );

  useEffect(() => {
    let isWanted = true;
    void api(camerasApi.read, { params: { id: cameraId } })
      .catch(() => undefined)
      .then((camera) => isWanted && settle(camera));
    return () => void (isWanted = false);
  }, [cameraId]);

  return uri ? <Player uri={uri} {...reports} /> : null;
}
