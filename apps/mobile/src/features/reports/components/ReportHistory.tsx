import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';
import { EVENT_LOOKS } from '../constants/looks';
import { useWording } from '../hooks/useWording';
import type { ReportView } from '../types';

export function ReportHistory({ view: { shift, history } }: { view: ReportView }) {
  const { t, names, format } = useWording(shift.timezone);
  const opening = {
    id: shift.id,
    type: 'opened' as const,
    userName: shift.userName,
    at: shift.openedAt,
    reason: null,
    countedCash: null,
  };
  const steps = [opening, ...history];

  return (
    <Card title={t('reports.history')}>
      <View>
        {steps.map(({ id, type, userName, at, reason, countedCash }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={id} className="flex-row gap-3">
              <View className="items-center">
                <IconTile {...EVENT_LOOKS[type]} round />
                {!isLast && <View className="w-0.5 grow bg-border" />}
              </View>
              <View className={`flex-1 pt-0.5 ${isLast ? '' : 'pb-5'}`}>
                <Text variant="strong">{t(`reports.event_${type}`)}</Text>
                <Text variant="caption">{`${userName} · ${format.dateTime(at)}`}</Text>
                {countedCash !== null && (
                  <Text variant="label">{`${names.figure.countedCash}: ${format.money(countedCash)}`}</Text>
                )}
                {reason !== null && <Text variant="label">{t('reports.quoted', { text: reason })}</Text>}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
