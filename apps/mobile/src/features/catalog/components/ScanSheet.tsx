import type { Scan } from '@crm/core/barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarcodeCamera } from '@/components/scanner';
import { Sheet } from '@/components/ui';

/** Reads one code and closes. */
export function ScanSheet({ onScan, onClose }: { onScan: (scan: Scan) => void; onClose: () => void }) {
  const { t } = useTranslation();
  function take(scan: Scan) {
    onClose();
    onScan(scan);
  }
  return (
    <Sheet title={t('common.scan')} onClose={onClose}>
      <View className="h-80 overflow-hidden rounded-2xl">
        <BarcodeCamera onScan={take} />
      </View>
    </Sheet>
  );
}
