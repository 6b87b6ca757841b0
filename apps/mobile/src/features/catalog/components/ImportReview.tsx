import type { ImportPreview } from '@crm/core/catalog';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Labelled, Toggle } from '@/components/form';
import { Card, Notice, Segments } from '@/components/ui';
import type { ImportChoices } from '../hooks/useImport';
import { ColumnMapping } from './ColumnMapping';
import { ImportCounts, problemText, RowErrors } from './ImportOutcome';
import { ProductRow } from './ProductRow';

interface ImportReviewProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose: (choices: Partial<ImportChoices>) => void;
  /** Shown above everything else. */
  file: ReactNode;
}

const TABS = ['products', 'columns', 'errors'] as const;
const NUMBER_STYLES = [
  { value: '.', label: '1,250.50' },
  { value: ',', label: '1.250,50' },
] as const;

export function ImportReview({ preview, choices: { mapping, setStock }, onChoose, file }: ImportReviewProps) {
  const { t } = useTranslation();
  const { layout, problem, errors, sample, updated } = preview;
  const [tab, setTab] = useState<(typeof TABS)[number]>(problem ? (errors.length ? 'errors' : 'columns') : 'products');
  const asksNumberStyle = mapping.decimalMark ?? errors.some(({ code }) => code === 'amount_unclear');
  const asksStock = updated > 0 && layout.columns.some(({ field }) => field === 'stock');

  const header = (
    <>
      {file}
      {problem ? <Notice tone="orange" text={problemText(problem)} /> : <ImportCounts result={preview} />}
      {(!!asksNumberStyle || asksStock || setStock) && (
        <Card>
          {!!asksNumberStyle && (
            <Labelled label={t('catalog.numberStyle')}>
              <Segments
                options={NUMBER_STYLES}
                value={mapping.decimalMark}
                onChange={(decimalMark) => onChoose({ mapping: { ...mapping, decimalMark } })}
              />
            </Labelled>
          )}
          {(asksStock || setStock) && (
            <Toggle
              label={t('catalog.setStock')}
              value={setStock}
              onChange={(value) => onChoose({ setStock: value })}
            />
          )}
        </Card>
      )}
      <Segments
        options={TABS.map((value) => ({ value, label: t(`catalog.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  if (tab === 'errors') return <RowErrors errors={errors} header={header} />;
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
      {header}
      {tab === 'columns' ? (
        <ColumnMapping layout={layout} mapping={mapping} onChange={(next) => onChoose({ mapping: next })} />
      ) : (
        sample.map((product) => <ProductRow key={product.id} product={product} stock={product.stock} />)
      )}
    </ScrollView>
  );
}
