import { ABC_LIMITS, analyticsApi, WEEKS_NEEDED, XYZ_LIMITS } from '@crm/core/analytics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysUpTo, PeriodPicker, Select } from '@/components/form';
import { List, Screen } from '@/components/layout';
import { Blank, Card, Figure, Segments, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { useBranches } from '@/services/till';
import { ClassMatrix, type Cell } from '../components/ClassMatrix';
import { ProductLine, VIEWS, type AnalyticsView } from '../components/ProductLine';
import { ProfitChart } from '../components/ProfitChart';

/** Long enough to hold four whole weeks whatever today is. */
const STARTING_DAYS = 56;
/** Each page is a whole analysis, so they are larger than other lists'. */
const PAGE = 300;

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const branches = useBranches();
  const [period, setPeriod] = useState(() => daysUpTo(format.today(), STARTING_DAYS));
  const [branchId, setBranchId] = useState<string>();
  const [view, setView] = useState<AnalyticsView>('abc');
  const [cell, setCell] = useState<Cell>({ abc: 'A', xyz: 'X' });
  const [topSize, setTopSize] = useState(10);

  const scope = { ...period, branchId, limit: PAGE };
  const narrowing = { abc: {}, xyz: { by: 'variation' }, matrix: cell, top: { by: 'profit', limit: topSize } } as const;
  const rows = usePages(analyticsApi.products, { query: { ...scope, ...narrowing[view] } });
  // The ABC table's own request, so the matrix stays in place while a cell's products load.
  const whole = usePages(analyticsApi.products, { query: scope }).firstPage;
  const summary = rows.firstPage ?? whole;
  const lacksHistory = summary?.enoughHistory === false && (view === 'xyz' || view === 'matrix');

  const filters = (
    <>
      <PeriodPicker value={period} onChange={setPeriod} />
      <Select
        label={t('common.branch')}
        options={[
          { value: undefined, label: t('common.allBranches') },
          ...branches.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={branchId}
        onChange={setBranchId}
      />
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`analytics.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  if (lacksHistory)
    return (
      <Screen title={t('analytics.title')}>
        {filters}
        <Blank icon="hourglass-outline" hint={t('analytics.notEnough')} />
        <Text variant="caption" className="-mt-10 px-6 text-center">
          {t('analytics.weeksNeeded', { weeks: WEEKS_NEEDED })}
        </Text>
      </Screen>
    );

  const introductions = summary && {
    abc: (
      <Card className="gap-1">
        <Figure label={t('analytics.revenue')} value={format.money(summary.revenue)} ink="blue" strong />
        <Figure label={t('analytics.products')} value={format.number(summary.products)} />
        <Text variant="caption">{t('analytics.abcRule', ABC_LIMITS)}</Text>
      </Card>
    ),
    xyz: <Text variant="caption">{t('analytics.xyzRule', XYZ_LIMITS)}</Text>,
    matrix: <ClassMatrix cells={summary.matrix} chosen={cell} onChoose={setCell} />,
    top: (
      <ProfitChart products={rows.items ?? []} unknown={summary.unknownProfit} size={topSize} onResize={setTopSize} />
    ),
  };
  const emptyHints = { abc: 'noSales', xyz: 'noSales', matrix: 'emptyCell', top: 'noProfit' } as const;

  return (
    <Screen title={t('analytics.title')} scroll={false}>
      <List
        rows={view === 'top' ? { ...rows, loadMore: undefined } : rows}
        keyOf={({ productId }) => productId}
        row={(product, index) => <ProductLine product={product} view={view} place={index + 1} />}
        blank={{ icon: 'bar-chart-outline', hint: t(`analytics.${summary?.products ? emptyHints[view] : 'noSales'}`) }}
        header={
          <>
            {filters}
            {!!summary?.products && introductions?.[view]}
          </>
        }
      />
    </Screen>
  );
}
