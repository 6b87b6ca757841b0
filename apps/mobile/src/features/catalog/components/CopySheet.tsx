import type { Branch } from '@crm/core/branches';
import { transferApi, type ImportResult } from '@crm/core/catalog';
import { id } from '@crm/core/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, SaveBar, ToggleField, useSchemaForm } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { api } from '@/services/api';
import { useBranches } from '@/services/till';
import { ImportCounts, problemText } from './ImportOutcome';

const schema = z.object({ toBranchId: id, overwrite: z.boolean() });
const COPY_TIMEOUT_MS = 300_000;
const ERRORS_SHOWN = 50;

export function CopySheet({ branch, onClose }: { branch: Branch; onClose: () => void }) {
  const { t } = useTranslation();
  const [result, setResult] = useState<ImportResult>();
  const others = useBranches().flatMap((other) =>
    other.id === branch.id ? [] : { value: other.id, label: other.name },
  );
  const form = useSchemaForm(schema, { toBranchId: '', overwrite: false }, async (values) => {
    const body = { ...values, fromBranchId: branch.id };
    setResult(await api(transferApi.copy, { body }, { timeoutMs: COPY_TIMEOUT_MS }));
  });

  const footer = result ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    others.length > 0 && <SaveBar form={form} saveLabel={t('catalog.copy')} />
  );
  return (
    <Sheet title={t('catalog.copyTitle')} onClose={onClose} footer={footer}>
      {result ? (
        <>
          <ImportCounts result={result} />
          {result.errors.slice(0, ERRORS_SHOWN).map((error) => (
            <Text key={error.row} variant="label" ink="red">
              {error.name}: {error.code === 'row_repeats' ? t('catalog.sharedBarcode') : problemText(error)}
            </Text>
          ))}
        </>
      ) : others.length === 0 ? (
        <Text ink="grey">{t('catalog.noOtherBranch')}</Text>
      ) : (
        <>
          <Text ink="grey">{t('catalog.copyHint', { name: branch.name })}</Text>
          <ChoiceField
            control={form.control}
            name="toBranchId"
            look="select"
            label={t('catalog.toBranch')}
            options={others}
          />
          <ToggleField
            control={form.control}
            name="overwrite"
            label={t('catalog.overwrite')}
            hint={t('catalog.overwriteHint')}
          />
        </>
      )}
    </Sheet>
  );
}
