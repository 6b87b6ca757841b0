import { compare, sum } from '@crm/core/money';
import { reviewApi, type BranchToday } from '@crm/core/reports';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Hero, Loaded, Pill, RowGroup, Tap, Text } from '@/components/ui';
import { useApi } from '@/services/queries';
import { INBOX_POLL_MS } from '../hooks/useReviewQueue';
import { useWording } from '../hooks/useWording';

const BRANCHES_AT_FIRST = 3;

function BranchLine({
  branch: { branchId, name, takings, cashInDrawers, openShifts, waiting },
}: {
  branch: BranchToday;
}) {
  const { t, format } = useWording();
  return (
    <Tap onPress={() => router.push({ pathname: '/shifts', params: { branchId } })} className="gap-1 p-3">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Text variant="title">{format.money(takings)}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-1">
        <Text variant="caption" className="grow">
          {t('reports.inDrawersOf', { amount: cashInDrawers })}
        </Text>
        <View className="shrink flex-row flex-wrap gap-1">
          {openShifts > 0 && <Pill tone="blue" label={`${t('reports.openShifts')}: ${openShifts}`} />}
          {waiting > 0 && <Pill tone="purple" label={`${t('reports.toReview')}: ${waiting}`} />}
        </View>
      </View>
    </Tap>
  );
}

function Today({ branches }: { branches: BranchToday[] }) {
  const { t, format } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const count = (key: 'openShifts' | 'waiting') =>
    format.number(branches.reduce((all, branch) => all + branch[key], 0));
  const ranked = [...branches].sort((a, b) => compare(b.takings, a.takings));
  const shown = showsAll ? ranked : ranked.slice(0, BRANCHES_AT_FIRST);

  return (
    <>
      <Hero
        label={t('reports.todayTakings')}
        value={format.money(sum(branches.map(({ takings }) => takings)))}
        icon="trending-up"
        figures={[
          {
            label: t('reports.inDrawers'),
            value: format.money(sum(branches.map(({ cashInDrawers }) => cashInDrawers))),
          },
          { label: t('reports.openShifts'), value: count('openShifts') },
          { label: t('reports.toReview'), value: count('waiting') },
        ]}
      />
      <RowGroup>
        {shown.map((branch) => (
          <BranchLine key={branch.branchId} branch={branch} />
        ))}
        {shown.length < ranked.length && (
          <Button
            kind="link"
            label={t('reports.moreBranches', { number: ranked.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

/** The top of an admin's home. */
export function TodayByBranch() {
  const today = useApi(reviewApi.today, { query: { limit: 1000 } }, { pollMs: INBOX_POLL_MS });
  return <Loaded query={today}>{({ items }) => items.length > 0 && <Today branches={items} />}</Loaded>;
}
