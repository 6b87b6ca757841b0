import { barcodeToStore, readScan, type Scan } from '@crm/core/barcode';
import { catalogErrors, MAX_BARCODES } from '@crm/core/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextBox } from '@/components/form';
import { Button, IconButton } from '@/components/ui';
import { errorText } from '@/services/i18n';
import { useShelf } from '@/services/till';
import { ScanSheet } from './ScanSheet';

interface BarcodesFieldProps {
  productId: string;
  /** One for each box, so some may be blank. */
  value: string[];
  onChange: (barcodes: string[]) => void;
}

export function BarcodesField({ productId, value, onChange }: BarcodesFieldProps) {
  const { t } = useTranslation();
  const { shelf } = useShelf();
  const [isScanning, setIsScanning] = useState(false);
  const boxes = value.length > 0 ? value : [''];
  const filled = boxes.filter((barcode) => barcode.trim() !== '');

  /** Said at once, so that nobody fills in a whole form for a product that exists. */
  function clashOf(barcode: string): string | undefined {
    const scan = readScan(barcode);
    const other = scan && shelf.lookUp(scan, null).products.find(({ id }) => id !== productId);
    return other && errorText(catalogErrors.barcode_taken({ barcode, name: other.name }));
  }
  const addScanned = (scan: Scan) => onChange([...new Set([...filled, barcodeToStore(scan)])]);

  return (
    <View className="gap-2">
      {boxes.map((barcode, index) => {
        const label = index === 0 ? t('common.barcode') : t('catalog.nthBarcode', { number: index + 1 });
        return (
          <TextBox
            key={index}
            label={label}
            value={barcode}
            error={clashOf(barcode)}
            maxLength={128}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(text) => onChange(boxes.map((old, at) => (at === index ? text : old)))}
            trailing={
              (boxes.length > 1 || barcode !== '') && (
                <IconButton
                  icon="trash-outline"
                  label={`${t('common.remove')}: ${label}`}
                  onPress={() => onChange(boxes.filter((_, at) => at !== index))}
                />
              )
            }
          />
        );
      })}
      {filled.length < MAX_BARCODES && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="soft"
            icon="barcode-outline"
            label={t('common.scan')}
            onPress={() => setIsScanning(true)}
            className="grow"
          />
          {filled.length === boxes.length && (
            <Button
              kind="outline"
              label={t('catalog.addBarcode')}
              onPress={() => onChange([...boxes, ''])}
              className="grow"
            />
          )}
        </View>
      )}
      {isScanning && <ScanSheet onScan={addScanned} onClose={() => setIsScanning(false)} />}
    </View>
  );
}
