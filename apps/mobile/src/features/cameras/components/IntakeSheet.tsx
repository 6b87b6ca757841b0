import { camerasApi } from '@crm/core/cameras';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { fullAddress } from '../addresses';

export function IntakeSheet({ cameraId, onClose }: { cameraId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [address, setAddress] = useState<string>();
  const renew = useAction(async () => {
    const { intakeUrl } = await api(camerasApi.renewIntake, { params: { id: cameraId } });
    setAddress(fullAddress(intakeUrl));
  });
  const footer = address ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('cameras.newIntake')} busy={renew.isBusy} onPress={renew.run} />
  );

  return (
    <Sheet title={t('cameras.intake')} onClose={onClose} footer={footer}>
      <Text ink="grey">{t('cameras.intakeHint')}</Text>
      {!!address && (
        <Text selectable variant="strong" className="rounded-xl bg-tint-grey p-3">
          {address}
        </Text>
      )}
      <ErrorNotice error={renew.error} />
    </Sheet>
  );
}
