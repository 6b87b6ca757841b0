import { createSightings, readScan, type Scan } from '@crm/core/barcode';
import { CameraView, useCameraPermissions, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { TextBox } from '../form';
import { Button, Card, ErrorNotice, IconButton, Text } from '../ui';
import { prepareDecoder } from './decoder';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'datamatrix'],
};

interface BarcodeCameraProps {
  /** Called once for each showing of a code, however long it stays in view. */
  onScan: (scan: Scan) => void;
  /** Codes seen meanwhile count as shown, so that one still in view is not added afterwards. */
  paused?: boolean;
}

function TypedBarcode({ onScan }: BarcodeCameraProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  function enter() {
    const scan = readScan(text);
    if (scan) onScan(scan);
    setText('');
  }
  return (
    <TextBox
      label={t('common.barcode')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={enter}
      submitBehavior="submit"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<Button label={t('common.add')} disabled={text.trim() === ''} onPress={enter} />}
    />
  );
}

/** Fills its parent with the camera, a torch and a way to type the code, which is all there is when the camera is denied. */
export function BarcodeCamera({ onScan, paused = false }: BarcodeCameraProps) {
  const { t } = useTranslation();
  const [permission] = useCameraPermissions({ request: true });
  const [decoder, setDecoder] = useState<{ error?: unknown }>();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isNewShowing] = useState(createSightings);
  useEffect(
    () =>
      void prepareDecoder().then(
        () => setDecoder({}),
        (error: unknown) => setDecoder({ error }),
      ),
    [],
  );

  // In a browser the scan loop keeps the first callback it was given.
  const latest = useRef({ onScan, paused });
  useEffect(() => void (latest.current = { onScan, paused }));
  const report = useCallback(
    ({ raw, data, type }: BarcodeScanningResult) => {
      const scan = readScan(raw && raw !== 'null' ? raw : data, type);
      if (!scan) return;
      const isNew = isNewShowing(scan.serial ? scan.text : (scan.gtins[0] ?? scan.text), performance.now());
      if (isNew && !latest.current.paused) latest.current.onScan(scan);
    },
    [isNewShowing],
  );

  const isDenied = permission?.granted === false;
  const isLive = permission?.granted && decoder && !decoder.error;
  return (
    <View className="flex-1 overflow-hidden bg-black">
      {isLive && (
        <>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={hasTorch}
            barcodeScannerSettings={SETTINGS}
            onBarcodeScanned={report}
            onMountError={({ message }) => setDecoder({ error: new Error(message) })}
          />
          <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
            <View className="h-36 w-64 rounded-3xl border-2 border-white/90" />
          </View>
          <View className="absolute bottom-3 right-3 flex-row gap-2">
            <IconButton
              icon="keypad-outline"
              ink="white"
              label={t('common.typeBarcode')}
              onPress={() => setIsTyping(!isTyping)}
              className="bg-black/60"
            />
            <IconButton
              icon={hasTorch ? 'flashlight' : 'flashlight-outline'}
              ink="white"
              label={t('common.torch')}
              onPress={() => setHasTorch(!hasTorch)}
              className="bg-black/60"
            />
          </View>
        </>
      )}
      {(isDenied || isTyping || !!decoder?.error) && (
        <Card className="m-3 gap-3">
          <ErrorNotice error={decoder?.error} />
          {isDenied && <Text>{t('common.cameraDenied')}</Text>}
          {isDenied && Platform.OS === 'web' && <Text variant="caption">{t('common.cameraInBrowser')}</Text>}
          {isDenied && Platform.OS !== 'web' && (
            <Button
              kind="soft"
              icon="settings-outline"
              label={t('common.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
          <TypedBarcode onScan={onScan} />
        </Card>
      )}
    </View>
  );
}
