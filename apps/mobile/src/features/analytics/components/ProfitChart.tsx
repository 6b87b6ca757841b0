import type { ProductFigures } from '@crm/core/analytics';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, ChipChoice, Text } from '@/components/ui';

const SIZES = [5, 10, 20];

interface ProfitChartProps {
  products: ProductFigures[];
  /** How many products are left out for want of a cost. */
  unknown: number;
  size: number;
  onResize: (size: number) => void;
}

export function ProfitChart({ products, unknown, size, onResize }: ProfitChartProps) {
  const { t } = useTranslation();
  const bars = products.map(({ profit }, index) => ({ label: String(index + 1), value: Number(profit) }));
  return (
    <Card title={t('analytics.topByProfit')} className="gap-2">
      <ChipChoice
        options={SIZES.map((value) => ({ value, label: t('analytics.topOf', { size: value }) }))}
        value={size}
        onChange={onResize}
      />
      <BarChart label={t('analytics.topByProfit')} bars={bars} />
      {unknown > 0 && <Text variant="caption">{t('analytics.unknownProfit', { products: unknown })}</Text>}
    </Card>
  );
}
