import { classify, summaryOf, type AnalysisQuery, type ProductFigures, type WeekSpan } from '@crm/core/analytics';
import { toMinor } from '@crm/core/money';
import { openDatabase, type DatabaseTarget } from '../../platform/database.ts';
import { defineJob } from '../../platform/jobs.ts';
import { paginateList } from '../../platform/paging.ts';
import { productSales } from './sales.ts';

const ORDERS: Record<AnalysisQuery['by'], (product: ProductFigures) => (string | number)[]> = {
  revenue: ({ revenue, name, productId }) => [-toMinor(revenue), name, productId],
  variation: ({ variation, name, productId }) => [variation ?? Number.MAX_SAFE_INTEGER, name, productId],
  profit: ({ profit, name, productId }) => [-toMinor(profit ?? '0.00'), name, productId],
};

function chosen(figures: ProductFigures[], { by, abc, xyz }: AnalysisQuery): ProductFigures[] {
  return figures.filter(
    (product) =>
      (!abc || product.abc === abc) && (!xyz || product.xyz === xyz) && (by !== 'profit' || product.profit !== null),
  );
}

interface Order {
  target: DatabaseTarget;
  query: AnalysisQuery;
  weeks: WeekSpan;
}

export default defineJob(async ({ target, query, weeks }: Order) => {
  const db = openDatabase(target);
  try {
    const figures = classify(await productSales(db, query), weeks);
    return { ...paginateList(chosen(figures, query), query, ORDERS[query.by]), ...summaryOf(figures) };
  } finally {
    await db.destroy();
  }
});
