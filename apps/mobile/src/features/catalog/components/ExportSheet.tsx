import type { Branch } from '@crm/core/branches';
import { exportFormats, exportTypes, transferApi, type ExportFormat } from '@crm/core/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Segments, Sheet, Text } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { apiBytes } from '@/services/api';
import { shareFile } from '@/services/documents';

const FORMATS = exportFormats.map((value) => ({ value, label: value.toUpperCase() }));

export function ExportSheet({ branch, onClose }: { branch: Branch; onClose: () => void }) {
  const { t } = useTranslation();
  const { language, today } = useFormat();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const download = useAction(async () => {
    const bytes = await apiBytes(transferApi.export, { query: { branchId: branch.id, format, language } });
    await shareFile(bytes, `${branch.name} ${today()}.${format}`, exportTypes[format]);
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice error={download.error} />
      <Button icon="share-outline" label={t('catalog.export')} busy={download.isBusy} onPress={download.run} />
    </>
  );
  return (
    <Sheet title={t('catalog.export')} onClose={onClose} footer={footer}>
      <Segments options={FORMATS} value={format} onChange={setFormat} />
      <Text ink="grey">{t(format === 'xlsx' ? 'catalog.xlsxHint' : 'catalog.csvHint')}</Text>
    </Sheet>
  );
}
