import { payrollApi, type PayrollLine } from '@crm/core/payroll';
import { staffApi } from '@crm/core/staff';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { monthOf, PeriodPicker, ReasonSheet, Select } from '@/components/form';
import { Screen } from '@/components/layout';
import { Button, ErrorNotice, IconButton } from '@/components/ui';
import { useFormat } from '@/hooks';
import { api } from '@/services/api';
import { useApi } from '@/services/queries';
import { useUser } from '@/services/session';
import { AdjustmentSheet } from '../components/AdjustmentSheet';
import { KpiEntrySheet } from '../components/KpiEntrySheet';
import { PayslipList } from '../components/PayslipList';

type Editor = { kind: 'adjustment' } | { kind: 'kpi'; line?: PayrollLine } | { kind: 'void'; line: PayrollLine };

export function PayrollScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const isAdmin = user.role === 'admin';
  const today = format.today();
  const [period, setPeriod] = useState(() => monthOf(today));
  const [chosenId, setChosenId] = useState<string>();
  const [editor, setEditor] = useState<Editor>();
  const close = () => setEditor(undefined);

  const staff = useApi(staffApi.list, { query: { limit: 1000 } }, { enabled: isAdmin });
  const people = staff.data?.items ?? [];
  const person = people.find((one) => (chosenId ? one.id === chosenId : one.active && one.role === 'employee')) ?? user;
  const payslip = useApi(payrollApi.read, { query: { ...period, userId: person.id } }, { enabled: !staff.isLoading });
  // A new line starts inside the period on screen, so that it shows up once saved.
  const date = today >= period.from && today <= period.to ? today : period.to;

  const filters = (
    <>
      <ErrorNotice error={payslip.error ? undefined : staff.error} />
      {isAdmin && (
        <Select
          label={t('payroll.employee')}
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
          value={person.id}
          onChange={setChosenId}
        />
      )}
      <PeriodPicker value={period} onChange={setPeriod} />
    </>
  );
  const footer = isAdmin && !staff.isLoading && (
    <View className="flex-row gap-2">
      <Button kind="soft" label={t('payroll.enterKpi')} onPress={() => setEditor({ kind: 'kpi' })} className="grow" />
      <Button label={t('payroll.adjust')} onPress={() => setEditor({ kind: 'adjustment' })} className="shrink grow" />
    </View>
  );

  return (
    <Screen
      title={t('payroll.title')}
      scroll={false}
      footer={footer}
      actions={
        isAdmin && (
          <IconButton
            icon="options-outline"
            ink="white"
            label={t('payroll.elements')}
            onPress={() => router.push('/kpi')}
          />
        )
      }
    >
      <PayslipList
        query={payslip}
        filters={filters}
        onOpenLine={isAdmin ? (line) => setEditor({ kind: line.type === 'kpi' ? 'kpi' : 'void', line }) : undefined}
      />
      {editor?.kind === 'adjustment' && <AdjustmentSheet person={person} date={date} onClose={close} />}
      {editor?.kind === 'kpi' && <KpiEntrySheet person={person} date={date} line={editor.line} onClose={close} />}
      {editor?.kind === 'void' && (
        <ReasonSheet
          title={t(`payroll.${editor.line.type}`)}
          message={`${editor.line.label} · ${format.signedMoney(editor.line.amount)}`}
          confirmLabel={t('common.void')}
          onConfirm={(reason) => api(payrollApi.void, { params: { id: editor.line.id }, body: { reason } })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
