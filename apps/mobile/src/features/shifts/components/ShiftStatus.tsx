import { shiftTotals } from '@crm/core/reports';
import type { Shift } from '@crm/core/shifts';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Hero, Icon, Notice, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useShiftRecords, useShifts, useWorkingShift } from '@/services/till';

const openReport = (shift: Shift) => router.push(`/shifts/${shift.id}`);

/** One for each rejected report, until it is submitted again. */
export function RejectionBanners() {
  const { t } = useTranslation();
  const format = useFormat();
  return useShifts()
    .filter(({ status }) => status === 'rejected')
    .map((shift) => (
      <Notice
        key={shift.id}
        tone="red"
        title={t('shifts.rejectedOn', { day: format.day(shift.businessDay) })}
        text={shift.rejectReason ?? ''}
        onPress={() => openReport(shift)}
      />
    ));
}

/** The shift's state in the top bar, and the way to its report from any tab. */
export function ShiftChip() {
  const { t } = useTranslation();
  const shift = useWorkingShift();
  const isOpen = shift?.status === 'open';
  const label = t(!shift ? 'shifts.chipNone' : isOpen ? 'shifts.chipOpen' : 'shifts.chipRejected');
  return (
    <Tap
      aria-label={shift ? t('shifts.report') : label}
      onPress={() => (shift ? openReport(shift) : router.navigate('/sales'))}
      className="min-h-11 justify-center px-1"
    >
      <View className="h-8 flex-row items-center gap-1.5 rounded-full bg-black/20 px-3">
        <Icon name={!shift ? 'moon-outline' : isOpen ? 'document-text' : 'alert-circle'} size={16} ink="white" />
        <Text variant="tiny" ink="white">
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** The working shift so far. Nothing while there is none. */
export function ShiftCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useWorkingShift();
  const records = useShiftRecords(shift?.id);
  const totals = useMemo(() => shift && shiftTotals(shift, records), [shift, records]);
  if (!shift || !totals) return null;

  const figures = [
    { label: t('shifts.openedAt'), value: format.dateTime(shift.openedAt) },
    { label: t('shifts.receipts'), value: format.number(totals.salesCount) },
  ];
  return (
    <>
      <RejectionBanners />
      <Hero label={t('shifts.takings')} value={format.money(totals.takings)} icon="trending-up" figures={figures}>
        <Button kind="soft" label={t('shifts.toReport')} onPress={() => openReport(shift)} />
      </Hero>
    </>
  );
}
