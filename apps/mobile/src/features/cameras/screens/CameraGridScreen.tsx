import { cameraErrors, camerasApi, type Camera } from '@crm/core/cameras';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, Screen } from '@/components/layout';
import { ChipChoice, IconButton, Notice } from '@/components/ui';
import { errorText } from '@/services/i18n';
import { useApi, usePages } from '@/services/queries';
import { useBranch, useBranches } from '@/services/till';
import { CameraSheet } from '../components/CameraSheet';
import { CameraTile } from '../components/CameraTile';
import { RecorderSheet } from '../components/RecorderSheet';

/** Each answer has new picture addresses, so this also refreshes the pictures. */
const POLL_MS = 30_000;

const inPairs = (cameras: Camera[]) =>
  cameras.flatMap((camera, index) => (index % 2 ? [] : [{ left: camera, right: cameras[index + 1] }]));

export function CameraGridScreen() {
  const { t } = useTranslation();
  const branches = useBranches();
  const current = useBranch();
  const [chosenId, setChosenId] = useState<string>();
  const [sheet, setSheet] = useState<'recorder' | { camera?: Camera }>();
  const branchId = chosenId ?? current?.id ?? '';
  const options = { enabled: !!branchId, pollMs: POLL_MS };
  const cameras = usePages(camerasApi.list, { query: { branchId } }, options);
  const recorder = useApi(camerasApi.recorder, { params: { id: branchId } }, options).data;
  const problem = recorder?.problem;

  const close = () => setSheet(undefined);
  const tile = (camera: Camera) => <CameraTile key={camera.id} camera={camera} onEdit={() => setSheet({ camera })} />;

  return (
    <Screen
      title={t('cameras.title')}
      scroll={false}
      actions={
        recorder && (
          <IconButton
            icon="server-outline"
            ink="white"
            label={t('cameras.recorder')}
            onPress={() => setSheet('recorder')}
          />
        )
      }
    >
      <List
        rows={{ ...cameras, items: branchId ? cameras.items && inPairs(cameras.items) : [] }}
        keyOf={({ left }) => left.id}
        row={({ left, right }) => (
          <View className="flex-row gap-2">
            {tile(left)}
            {right ? tile(right) : <View className="flex-1" />}
          </View>
        )}
        header={
          (branches.length > 1 || problem) && (
            <>
              {branches.length > 1 && (
                <ChipChoice
                  options={branches.map(({ id, name }) => ({ value: id, label: name }))}
                  value={branchId}
                  onChange={setChosenId}
                />
              )}
              {problem && (
                <Notice tone="orange" title={errorText(cameraErrors[problem]())} text={t(`cameras.${problem}`)} />
              )}
            </>
          )
        }
        blank={{ icon: 'videocam-outline', hint: t(branchId ? 'cameras.none' : 'cameras.needsBranch') }}
        add={!!branchId && { label: t('cameras.add'), onPress: () => setSheet({}) }}
      />
      {sheet === 'recorder' && (
        <RecorderSheet branchId={branchId} ownHost={recorder?.ownHost ?? null} onClose={close} />
      )}
      {typeof sheet === 'object' && <CameraSheet branchId={branchId} camera={sheet.camera} onClose={close} />}
    </Screen>
  );
}
