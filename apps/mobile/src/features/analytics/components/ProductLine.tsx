import type { ProductFigures } from '@crm/core/analytics';
import { isNegative, ZERO } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { tones, type Tone } from '@/theme';
import { CLASS_TONES } from '../constants/classes';

export const VIEWS = ['abc', 'xyz', 'matrix', 'top'] as const;
export type AnalyticsView = (typeof VIEWS)[number];

interface Line {
  mark: string;
  tone: Tone;
  detail: string;
  figure: string;
}

export function ProductLine({ product, view, place }: { product: ProductFigures; view: AnalyticsView; place: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { abc, xyz, revenue, variation, weeks } = product;
  const profit = product.profit ?? ZERO;
  const percent = (value: number) => `${format.number(value.toFixed(2))}%`;

  function describe(): Line {
    if (view === 'top') {
      const tone = isNegative(profit) ? 'red' : 'blue';
      return { mark: String(place), tone, detail: t('analytics.revenueOf', { revenue }), figure: format.money(profit) };
    }
    if (view === 'xyz') {
      return {
        mark: xyz ?? '–',
        tone: xyz ? CLASS_TONES[xyz] : 'grey',
        detail: t('analytics.sold', { qty: format.quantity(product.qty, product.unit), weeks }),
        figure: variation === null ? '–' : percent(variation),
      };
    }
    return {
      mark: view === 'matrix' ? `${abc}${xyz}` : abc,
      tone: CLASS_TONES[abc],
      detail: t('analytics.shares', { share: percent(product.share), running: percent(product.runningShare) }),
      figure: format.money(revenue),
    };
  }
  const { mark, tone, detail, figure } = describe();

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-card p-3">
      <View className={`h-10 w-10 items-center justify-center rounded-xl ${tones[tone].tint}`}>
        <Text variant="title" ink={tone}>
          {mark}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {product.name}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" className="flex-1">
            {detail}
          </Text>
          <Text variant="title" className="tabular-nums">
            {figure}
          </Text>
        </View>
      </View>
    </View>
  );
}
