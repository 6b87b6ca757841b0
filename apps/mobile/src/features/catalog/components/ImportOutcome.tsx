import type { ImportProblem, ImportResult, RowError } from '@crm/core/catalog';
import { Refusal } from '@crm/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layout';
import { Card, Counters, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { errorText } from '@/services/i18n';

export const problemText = ({ code, message, params }: ImportProblem): string =>
  errorText(new Refusal(400, code, message, params));

export function ImportCounts({ result: { created, updated, unchanged, errors } }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <Counters
      items={[
        { label: t('catalog.created'), value: number(created), icon: 'add', tone: 'green' },
        { label: t('catalog.changed'), value: number(updated - unchanged), icon: 'create-outline', tone: 'blue' },
        { label: t('catalog.unchanged'), value: number(unchanged), icon: 'checkmark', tone: 'grey' },
        {
          label: t('catalog.errors'),
          value: number(errors.length),
          icon: 'alert',
          tone: errors.length ? 'red' : 'grey',
        },
      ]}
    />
  );
}

export function RowErrors({ errors, header }: { errors: RowError[]; header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <List
      rows={{ items: errors }}
      header={header}
      keyOf={({ row }) => String(row)}
      blank={{ icon: 'checkmark-done', tone: 'green', hint: t('catalog.noErrors') }}
      row={(error) => (
        <Card className="gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {[t('catalog.row', { row: error.row }), error.name].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" ink="red">
            {problemText(error)}
          </Text>
        </Card>
      )}
    />
  );
}
