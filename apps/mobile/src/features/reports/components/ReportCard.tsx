import type { ReportRow } from '@crm/core/reports';
import { isEditable } from '@crm/core/shifts';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar, Pill, Tap, Text } from '@/components/ui';
import { FLAG_LOOKS, STATUS_TONES } from '../constants/looks';
import { differenceTone, useWording } from '../hooks/useWording';

const MOST_PILLS = 3;

/** One shift in a list: who and where, what it took, and whether the money is there. */
export function ReportCard({ row, withStatus = false }: { row: ReportRow; withStatus?: boolean }) {
  const { names, format, verdict, hours, flagName } = useWording(row.timezone);
  const { difference, status } = row;
  const unsaid = ['shortage', 'surplus', ...(isEditable(row) ? ['not_counted'] : [])];
  const flags = row.flags.filter(({ code }) => !unsaid.includes(code));

  return (
    <Tap onPress={() => router.push(`/shifts/${row.id}`)} className="gap-2 rounded-2xl bg-card p-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={row.userName} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={2} className="flex-1">
              {row.branchName}
            </Text>
            <Text variant="title">{format.money(row.takings)}</Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {row.userName}
          </Text>
          <Text variant="caption">{hours(row)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {withStatus && <Pill label={names.status[status]} tone={STATUS_TONES[status]} />}
        {difference !== null && <Pill label={verdict(difference)} tone={differenceTone(difference)} />}
        {flags.slice(0, MOST_PILLS).map((flag) => (
          <Pill key={flag.code} label={flagName(flag)} tone={FLAG_LOOKS[flag.code].tone} />
        ))}
        {flags.length > MOST_PILLS && <Pill label={`+${flags.length - MOST_PILLS}`} />}
      </View>
    </Tap>
  );
}
