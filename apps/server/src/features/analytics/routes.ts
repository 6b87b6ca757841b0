import { analyticsApi, endedWeeks } from '@crm/core/analytics';
import { dayIn } from '@crm/core/time';
import type { Feature } from '../../platform/context.ts';
import { runJob } from '../../platform/jobs.ts';
import { route } from '../../platform/route.ts';
import { readBranch } from '../branches/index.ts';
import type productsJob from './products.job.ts';

export const analytics: Feature = {
  routes: [
    route(analyticsApi.products, async ({ db, target, now, query }) => {
      const branches = query.branchId
        ? [await readBranch(db, query.branchId)]
        : await db.selectFrom('branches').select('timezone').distinct().execute();
      // Across zones, a week has ended once it has ended everywhere.
      const [today = query.from] = branches.map(({ timezone }) => dayIn(now(), timezone)).sort();
      return runJob<typeof productsJob>('analytics/products', { target, query, weeks: endedWeeks(query, today) });
    }),
  ],
};
