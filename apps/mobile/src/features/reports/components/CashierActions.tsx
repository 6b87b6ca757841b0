import type { PlacedShift } from '@crm/core/reports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextBox } from '@/components/form';
import { Button, Card, ErrorNotice, IconTile, Row, RowGroup } from '@/components/ui';
import { useAction } from '@/hooks';
import { selectBranch, useBranches } from '@/services/till';
import type { Closing } from '../hooks/useClosing';
import type { ReportPartProps } from '../types';

const LONGEST_COMMENT = 500;

export function SubmitBar({ closing, isCounted }: { closing: Closing; isCounted: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={closing.submit.error} />
      <View className="flex-row gap-2">
        <Button kind="soft" label={t(isCounted ? 'reports.recount' : 'reports.count')} onPress={closing.startCount} />
        <Button
          label={t('reports.submit')}
          className="flex-1"
          busy={closing.submit.isBusy}
          onPress={closing.submit.run}
        />
      </View>
    </>
  );
}

export function CommentCard({ closing }: { closing: Closing }) {
  const { t } = useTranslation();
  return (
    <Card>
      <TextBox
        label={t('common.comment')}
        hint={t('reports.commentHint')}
        maxLength={LONGEST_COMMENT}
        value={closing.comment}
        onChangeText={closing.setComment}
      />
    </Card>
  );
}

/** These work on a rejected shift even while a newer one is open. Recount is in the bar below. */
export function FixList({ view: { shift }, onOpen }: ReportPartProps) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('reports.fix')}>
      <Row
        leading={<IconTile name="add" tone="green" />}
        title={t('reports.addEntry')}
        onPress={() => router.push(`/cash-entry?shiftId=${shift.id}`)}
      />
      <Row
        leading={<IconTile name="close" tone="red" />}
        title={t('reports.voidRecord')}
        onPress={() => onOpen({ all: true })}
      />
    </RowGroup>
  );
}

/** The till holds one branch at a time. */
export function SwitchToBranch({ shift: { branchId, branchName } }: { shift: PlacedShift }) {
  const { t } = useTranslation();
  const isAllowed = useBranches().some(({ id }) => id === branchId);
  const enter = useAction(() => selectBranch(branchId));
  return (
    <Button
      label={t('reports.switchBranch', { name: branchName })}
      disabled={!isAllowed}
      busy={enter.isBusy}
      onPress={enter.run}
    />
  );
}
