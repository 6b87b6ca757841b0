import { camerasApi, toSpan, type Camera } from '@crm/core/cameras';
import { day, instant } from '@crm/core/contract';
import { dayIn } from '@crm/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentBox } from '@/components/form';
import { Screen } from '@/components/layout';
import { Blank, Loaded } from '@/components/ui';
import type { Format } from '@/hooks';
import { useApi } from '@/services/queries';
import { Playback } from '../components/Playback';
import { useCamera } from '../hooks/useCamera';

/** Today's recording grows while it is watched. */
const POLL_MS = 5000;

function Recordings({ camera, format: { timezone, today } }: { camera: Camera; format: Format }) {
  const { t } = useTranslation();
  const at = instant.safeParse(useLocalSearchParams().at).data;
  const firstDate = at ? dayIn(at, timezone) : today();
  const [date, setDate] = useState(firstDate);
  const isDate = day.safeParse(date).success;
  const recordings = useApi(
    camerasApi.recordings,
    { params: { id: camera.id }, query: { date } },
    { enabled: isDate, pollMs: date === today() ? POLL_MS : undefined },
  );

  return (
    <>
      <MomentBox label={t('common.date')} value={date} onChange={setDate} />
      {isDate && (
        <Loaded query={recordings}>
          {(recorded) =>
            recorded.spans.length === 0 ? (
              <Blank icon="videocam-off-outline" hint={t('cameras.nothingThatDay')} />
            ) : (
              <Playback
                key={date}
                cameraId={camera.id}
                day={toSpan(recorded.day)}
                spans={recorded.spans.map(toSpan)}
                timezone={timezone}
                startAt={at && date === firstDate ? Date.parse(at) : undefined}
              />
            )
          }
        </Loaded>
      )}
    </>
  );
}

export function RecordingsScreen() {
  const { t } = useTranslation();
  const { query, format } = useCamera();
  return (
    <Screen title={[t('cameras.recordings'), query.data?.name].filter(Boolean).join(' · ')}>
      <Loaded query={{ ...query, error: query.data ? undefined : query.error }}>
        {(camera) => <Recordings camera={camera} format={format} />}
      </Loaded>
    </Screen>
  );
}
