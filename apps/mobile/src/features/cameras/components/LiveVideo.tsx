import { reconnectDelayMs, suggestsEconomy, type Camera, type Quality, type StreamHealth } from '@crm/core/cameras';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui';
import { useConnection, useOnline } from '@/services/connection';
import { StageNote } from './StageNote';
import { Stream } from './Stream';

interface LiveVideoProps {
  camera: Camera;
  quality: Quality;
  onEconomy: () => void;
}

/** Plays a camera and reconnects by itself. Give it a new `key` for another quality. */
export function LiveVideo({ camera, quality, onEconomy }: LiveVideoProps) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [stage, setStage] = useState<'connecting' | 'playing' | 'waiting'>('connecting');
  const [failures, setFailures] = useState(0);
  const delayMs = reconnectDelayMs(failures);

  useEffect(() => {
    if (stage !== 'waiting') return;
    const timer = setTimeout(() => setStage('connecting'), delayMs);
    // When the phone's connection comes back there is no reason to wait out the delay.
    const unsubscribe = useConnection.subscribe((connection) => connection.isOnline && setStage('connecting'));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [stage, delayMs]);

  function fail() {
    setFailures(failures + 1);
    setStage('waiting');
  }
  function progress(health: StreamHealth) {
    setStage('playing');
    if (health === 'steady') setFailures(0);
  }

  const action = camera.hasLowStream &&
    suggestsEconomy(quality, failures) && { label: t('cameras.tryEconomy'), onPress: onEconomy };

  function overlay() {
    if (!isOnline) return <StageNote icon="cloud-offline-outline" text={t('common.noConnection')} />;
    if (stage === 'connecting') return <StageNote text={t('cameras.connecting')} action={action} />;
    if (stage === 'waiting') {
      const text = t('cameras.reconnecting', { seconds: delayMs / 1000 });
      return <StageNote icon="videocam-off-outline" text={text} action={action} />;
    }
    return (
      <View className="absolute left-3 top-3">
        <Pill label={t('cameras.live')} tone="red" />
      </View>
    );
  }

  return (
    <>
      {stage !== 'waiting' && (
        <Stream
          cameraId={camera.id}
          addressIn={({ liveUrl, lowUrl }) => (quality === 'full' ? liveUrl : lowUrl)}
          onProgress={progress}
          onFailure={fail}
          onEnd={fail}
        />
      )}
      {overlay()}
    </>
  );
}
