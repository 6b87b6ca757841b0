import { camerasApi, type Recognition } from '@crm/core/cameras';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, Screen } from '@/components/layout';
import { Icon, IconButton, PrivateImage, Row } from '@/components/ui';
import { usePages } from '@/services/queries';
import { withinApi } from '../addresses';
import { IntakeSheet } from '../components/IntakeSheet';
import { useCamera } from '../hooks/useCamera';

/** What cameras call the things they see. Any other label, such as a number plate, is shown as it came. */
const KNOWN_LABELS = new Map([
  ['human', 'person'],
  ['person', 'person'],
  ['vehicle', 'vehicle'],
  ['vmd', 'motion'],
  ['facedetection', 'face'],
  ['linedetection', 'lineCrossed'],
  ['fielddetection', 'intrusion'],
] as const);
type KnownLabel = Parameters<typeof KNOWN_LABELS.get>[0];

const POLL_MS = 10_000;
/** The recording opens a little before the event, to show what led to it. */
const LEAD_IN_MS = 3000;

export function RecognitionsScreen() {
  const { t } = useTranslation();
  const { id, query, format } = useCamera();
  const [isConnecting, setIsConnecting] = useState(false);
  const rows = usePages(camerasApi.recognitions, { params: { id }, query: {} }, { pollMs: POLL_MS });
  const connect = { label: t('cameras.intake'), onPress: () => setIsConnecting(true) };

  function row({ label, time, snapshotUrl }: Recognition) {
    const known = KNOWN_LABELS.get(label.toLowerCase() as KnownLabel);
    const at = new Date(Date.parse(time) - LEAD_IN_MS).toISOString();
    return (
      <Row
        title={known ? t(`cameras.${known}`) : label}
        caption={format.dateTime(time)}
        leading={
          <View className="h-[72px] w-32 items-center justify-center overflow-hidden rounded-xl bg-tint-grey">
            <Icon name="image-outline" />
            {!!snapshotUrl && (
              <PrivateImage
                path={withinApi(snapshotUrl)}
                label={t('cameras.snapshot')}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        }
        onPress={() => router.push(`/cameras/${id}/recordings?at=${at}`)}
      />
    );
  }

  return (
    <Screen
      title={[t('cameras.recognitions'), query.data?.name].filter(Boolean).join(' · ')}
      scroll={false}
      actions={<IconButton icon="link-outline" ink="white" {...connect} />}
    >
      <List
        rows={rows}
        row={row}
        keyOf={(recognition) => recognition.id}
        blank={{ icon: 'scan-outline', hint: t('cameras.noRecognitions'), action: connect }}
      />
      {isConnecting && <IntakeSheet cameraId={id} onClose={() => setIsConnecting(false)} />}
    </Screen>
  );
}
