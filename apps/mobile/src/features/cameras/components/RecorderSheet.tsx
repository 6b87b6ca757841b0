import { camerasApi, recorderAddress } from '@crm/core/cameras';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, TextField, useSchemaForm } from '@/components/form';
import { Button, ErrorNotice, Text } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { ADDRESS_INPUT } from './CameraSheet';

const withAddress = z.object({ url: recorderAddress });

interface RecorderSheetProps {
  branchId: string;
  ownHost: string | null;
  onClose: () => void;
}

export function RecorderSheet({ branchId, ownHost, onClose }: RecorderSheetProps) {
  const { t } = useTranslation();
  async function save(body: { url: string | null }) {
    await api(camerasApi.setRecorder, { params: { id: branchId }, body });
    onClose();
  }
  const form = useSchemaForm(withAddress, { url: '' }, save);
  const share = useAction(() => save({ url: null }));

  return (
    <FormSheet title={t('cameras.recorder')} form={form} onClose={onClose}>
      <Text ink="grey">{ownHost ? t('cameras.recorderOwn', { host: ownHost }) : t('cameras.recorderShared')}</Text>
      <TextField
        {...ADDRESS_INPUT}
        control={form.control}
        name="url"
        label={t('cameras.recorderAddress')}
        placeholder="http://crm:password@10.8.0.2:9996"
      />
      {!!ownHost && (
        <Button kind="outline" label={t('cameras.shareRecorder')} busy={share.isBusy} onPress={share.run} />
      )}
      <ErrorNotice error={share.error} />
    </FormSheet>
  );
}
