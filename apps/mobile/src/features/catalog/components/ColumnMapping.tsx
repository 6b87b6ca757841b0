import { importFields, type ImportField, type ImportLayout, type ImportMapping } from '@crm/core/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, Select } from '@/components/form';
import { Card, Icon, Row, RowGroup } from '@/components/ui';

interface ColumnMappingProps {
  layout: ImportLayout;
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

const LABELS = {
  name: 'common.name',
  price: 'common.price',
  barcode: 'common.barcode',
  article: 'catalog.article',
  group: 'catalog.group',
  unit: 'catalog.unit',
  cost: 'catalog.cost',
  stock: 'catalog.stock',
  variant: 'catalog.variant',
  pinned: 'catalog.pinned',
} as const;

const HEADER_ROWS = Array.from({ length: 50 }, (_, index) => index + 1);

/** A, B … Z, AA, as a spreadsheet names its columns. */
const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export function ColumnMapping({ layout, mapping, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<ImportField>();
  const columns = layout.columns.map(({ heading, example, field }, index) => ({
    field,
    value: index,
    label: `${letterOf(index)}: ${[heading, example].filter(Boolean).join(' · ')}`,
    isBlank: !heading && !example,
  }));
  const columnsOf = (field: ImportField) => columns.filter((column) => column.field === field);

  /** A column holds one field, so whichever was given it before lets go. */
  function assign(field: ImportField, column: number | null) {
    const previous = importFields.find((other) => column !== null && mapping[other] === column);
    onChange({ ...mapping, ...(previous && { [previous]: null }), [field]: column });
  }

  return (
    <>
      <RowGroup>
        {importFields.map((field) => {
          const chosen = columnsOf(field).map(({ label }) => label);
          const isMissing = chosen.length === 0 && (field === 'name' || field === 'price');
          return (
            <Row
              key={field}
              title={t(LABELS[field])}
              caption={chosen.join('\n') || t(isMissing ? 'catalog.chooseColumn' : 'catalog.noColumn')}
              leading={
                <Icon
                  name={isMissing ? 'alert-circle' : chosen.length ? 'checkmark-circle' : 'ellipse-outline'}
                  ink={isMissing ? 'red' : chosen.length ? 'green' : 'grey'}
                />
              }
              onPress={() => setChoosing(field)}
            />
          );
        })}
      </RowGroup>
      <Card>
        {layout.sheets.length > 1 && (
          <Select
            label={t('catalog.sheet')}
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            value={layout.sheet}
            onChange={(sheet) => onChange({ sheet })}
          />
        )}
        <Select
          label={t('catalog.headerRow')}
          options={[
            { value: 0, label: t('catalog.noHeadings') },
            ...HEADER_ROWS.map((row) => ({ value: row, label: t('catalog.row', { row }) })),
          ]}
          value={layout.headerRow}
          onChange={(headerRow) => onChange({ ...mapping, headerRow })}
        />
      </Card>
      {choosing && (
        <OptionSheet<number | null>
          title={t(LABELS[choosing])}
          options={[{ value: null, label: t('catalog.noColumn') }, ...columns.filter(({ isBlank }) => !isBlank)]}
          value={columnsOf(choosing)[0]?.value ?? null}
          onChange={(column) => assign(choosing, column)}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}
