import { XLSX_TYPE } from '@crm/core/contract';
import { reviewApi } from '@crm/core/reports';
import type { ShiftFilter } from '@crm/core/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, PeriodPicker, Select } from '@/components/form';
import { Button, ErrorNotice, IconButton, Sheet, Text } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { apiBytes } from '@/services/api';
import { shareFile } from '@/services/documents';
import { useBranchOptions } from './ShiftFilters';

function ExportSheet({
  filter: { from, to, branchId: filtered },
  onClose,
}: {
  filter: ShiftFilter;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { today, language } = useFormat();
  const branches = useBranchOptions();
  const [period, setPeriod] = useState(from && to ? { from, to } : monthOf(today()));
  const [branchId, setBranchId] = useState(filtered);
  const save = useAction(
    async () => {
      const bytes = await apiBytes(reviewApi.workbook, { query: { ...period, branchId, language } });
      await shareFile(bytes, `shifts-${period.from}-${period.to}.xlsx`, XLSX_TYPE);
      onClose();
    },
    { refresh: false },
  );
  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button icon="download-outline" label={t('reports.download')} busy={save.isBusy} onPress={save.run} />
    </>
  );

  return (
    <Sheet title={t('reports.export')} footer={footer} onClose={onClose}>
      <Text ink="grey">{t('reports.exportHint')}</Text>
      <PeriodPicker value={period} onChange={setPeriod} />
      <Select label={t('common.branch')} options={branches} value={branchId} onChange={setBranchId} />
    </Sheet>
  );
}

/** For the top bar. The export starts from the list's own branch and dates. */
export function ExportButton({ filter }: { filter: ShiftFilter }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="download-outline" ink="white" label={t('reports.export')} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet filter={filter} onClose={() => setIsOpen(false)} />}
    </>
  );
}
