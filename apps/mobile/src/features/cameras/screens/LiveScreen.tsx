import { camerasApi, type Camera, type Quality } from '@crm/core/cameras';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, Loaded, Segments } from '@/components/ui';
import { useApi } from '@/services/queries';
import { CameraPager } from '../components/CameraPager';
import { LiveVideo } from '../components/LiveVideo';
import { TalkButton } from '../components/TalkButton';
import { useCamera } from '../hooks/useCamera';
import { useIsInView } from '../hooks/useIsInView';

const QUALITIES = ['full', 'economy'] as const;

function Viewer({ opened }: { opened: Camera }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isInView = useIsInView();
  const [shownId, setShownId] = useState(opened.id);
  const [chosenQuality, setQuality] = useState<Quality>('full');
  const neighbours = useApi(camerasApi.list, { query: { branchId: opened.branchId, limit: 1000 } });
  const cameras = neighbours.data?.items ?? [opened];
  const index = Math.max(
    cameras.findIndex(({ id }) => id === shownId),
    0,
  );
  const camera = cameras[index] ?? opened;
  const quality = camera.hasLowStream ? chosenQuality : 'full';
  const isSideways = width > height;

  return (
    <Screen title={camera.name} scroll={false} wide>
      <View className={`flex-1 ${isSideways ? 'flex-row' : ''}`}>
        <CameraPager
          key={cameras.length}
          cameras={cameras}
          index={index}
          onIndex={(page) => setShownId(cameras[page]?.id ?? shownId)}
        >
          {isInView && !neighbours.isPending && (
            <LiveVideo key={quality} camera={camera} quality={quality} onEconomy={() => setQuality('economy')} />
          )}
        </CameraPager>
        <ScrollView className={`grow-0 bg-card ${isSideways ? 'w-64' : ''}`} contentContainerClassName="gap-2 p-3">
          {camera.hasLowStream && (
            <Segments
              options={QUALITIES.map((value) => ({ value, label: t(`cameras.${value}`) }))}
              value={quality}
              onChange={setQuality}
            />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              kind="soft"
              icon="time-outline"
              label={t('cameras.recordings')}
              onPress={() => router.push(`/cameras/${camera.id}/recordings`)}
              className="grow"
            />
            <Button
              kind="soft"
              icon="scan-outline"
              label={t('cameras.recognitions')}
              onPress={() => router.push(`/cameras/${camera.id}/recognitions`)}
              className="grow"
            />
          </View>
          <TalkButton key={camera.id} camera={camera} />
        </ScrollView>
      </View>
    </Screen>
  );
}

export function LiveScreen() {
  const { t } = useTranslation();
  const { query } = useCamera();
  if (query.data) return <Viewer opened={query.data} />;
  return (
    <Screen title={t('cameras.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
