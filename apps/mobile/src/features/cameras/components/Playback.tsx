import { stretchFrom, type Span } from '@crm/core/cameras';
import { wallClock } from '@crm/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, IconButton, Text } from '@/components/ui';
import { useOnline } from '@/services/connection';
import { useIsInView } from '../hooks/useIsInView';
import { StageNote } from './StageNote';
import { Stream } from './Stream';
import { Timeline } from './Timeline';

interface PlaybackProps {
  cameraId: string;
  day: Span;
  spans: Span[];
  timezone: string;
  startAt: number | undefined;
}

/** A finger covers minutes of the timeline, so these steps, in seconds, find the exact moment. */
const STEPS = [-60, -10, 10, 60];

/** Give it a new `key` for another day. */
export function Playback({ cameraId, day, spans, timezone, startAt }: PlaybackProps) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isInView = useIsInView();
  const [run, setRun] = useState<{ attempt: number; from?: number; position?: number; hasFailed?: boolean }>({
    attempt: 0,
    from: startAt,
  });
  const [isPaused, setIsPaused] = useState(false);
  const [dragged, setDragged] = useState<number>();

  const start = run.from === undefined ? undefined : stretchFrom(spans, run.from)?.start;
  const moment = start === undefined ? run.from : start + (run.position ?? 0) * 1000;
  const shown = dragged ?? moment;

  function seek(to: number) {
    setRun({ attempt: run.attempt + 1, from: Math.round(Math.min(Math.max(to, day.start), day.end - 1)) });
    setIsPaused(false);
  }

  function note() {
    if (moment === undefined) return <StageNote icon="play-circle-outline" text={t('cameras.pickMoment')} />;
    if (start === undefined) return <StageNote icon="videocam-off-outline" text={t('cameras.nothingLater')} />;
    if (!run.hasFailed) return run.position === undefined && !isPaused && <StageNote text={t('common.loading')} />;
    return (
      <StageNote
        icon="cloud-offline-outline"
        text={t(isOnline ? 'cameras.playbackFailed' : 'common.noConnection')}
        action={{ label: t('common.retry'), onPress: () => seek(moment) }}
      />
    );
  }

  return (
    <>
      <View className="aspect-video w-full overflow-hidden rounded-2xl bg-black">
        {start !== undefined && !run.hasFailed && (
          <Stream
            key={`${run.attempt} ${start}`}
            cameraId={cameraId}
            addressIn={({ playbackUrl }) => `${playbackUrl}?from=${new Date(start).toISOString()}`}
            paused={isPaused || !isInView}
            onProgress={(_, position) => setRun((current) => ({ ...current, position }))}
            onFailure={() => setRun((current) => ({ ...current, hasFailed: true }))}
            onEnd={(duration) => seek(start + duration * 1000)}
          />
        )}
        {note()}
      </View>
      <Card className="gap-1">
        <View className="flex-row items-center justify-between">
          <Text variant="heading" role="timer" className="tabular-nums">
            {shown === undefined ? '––:––:––' : wallClock(shown, timezone).slice(11)}
          </Text>
          <IconButton
            icon={isPaused || start === undefined ? 'play' : 'pause'}
            ink="blue"
            label={t(isPaused || start === undefined ? 'cameras.play' : 'cameras.pause')}
            onPress={() => (start === undefined ? seek(day.start) : setIsPaused(!isPaused))}
            className="bg-tint-blue"
          />
        </View>
        <Timeline day={day} spans={spans} timezone={timezone} moment={shown} onDrag={setDragged} onSeek={seek} />
        <View className="flex-row flex-wrap justify-between">
          {STEPS.map((seconds) => {
            const isMinutes = seconds % 60 === 0;
            const step = `${seconds < 0 ? '−' : '+'}${Math.abs(seconds) / (isMinutes ? 60 : 1)}`;
            const label = t(isMinutes ? 'cameras.minutes' : 'cameras.seconds', { step });
            return <Chip key={seconds} label={label} onPress={() => seek((moment ?? day.start) + seconds * 1000)} />;
          })}
        </View>
      </Card>
    </>
  );
}
