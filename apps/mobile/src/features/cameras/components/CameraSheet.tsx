import { cameraAddress, cameraInput, camerasApi, type Camera } from '@crm/core/cameras';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, NumberField, TextField, Toggle, ToggleField, useSchemaForm } from '@/components/form';
import { Button, confirm, ErrorNotice } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { newId } from '@/services/ids';

/** An address holds a password, which the keyboard must neither correct nor learn. */
export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

/** A saved address is never shown, so a blank field keeps it. */
const addressField = (isSaved: boolean) =>
  isSaved
    ? z
        .string()
        .transform((text) => text.trim() || undefined)
        .pipe(cameraAddress.optional())
    : cameraAddress;

const schemaFor = (camera: Camera | undefined, hasLowStream: boolean) =>
  cameraInput.extend({
    sourceUrl: addressField(!!camera),
    lowSourceUrl: hasLowStream ? addressField(!!camera?.hasLowStream) : z.string().transform(() => null),
  });

interface CameraSheetProps {
  branchId: string;
  camera: Camera | undefined;
  onClose: () => void;
}

export function CameraSheet({ branchId, camera, onClose }: CameraSheetProps) {
  const { t } = useTranslation();
  const [id] = useState(() => camera?.id ?? newId());
  const [hasLowStream, setHasLowStream] = useState(camera?.hasLowStream ?? true);
  const { name = '', hasSpeaker = false, webPort = 80 } = camera ?? {};

  const defaults = { name, hasSpeaker, webPort, sourceUrl: '', lowSourceUrl: '' };
  const form = useSchemaForm(schemaFor(camera, hasLowStream), defaults, async (body) => {
    if (camera) await api(camerasApi.update, { params: { id }, body });
    else await api(camerasApi.create, { body: { ...body, id, branchId, sourceUrl: body.sourceUrl ?? '' } });
    onClose();
  });
  const { control } = form;
  const showsPort = useWatch({ control, name: 'hasSpeaker' }) || !!form.formState.errors.webPort;

  const remove = useAction(async () => {
    const question = { title: name, message: t('cameras.removeWarning'), confirmLabel: t('cameras.remove') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await api(camerasApi.remove, { params: { id } });
    onClose();
  });

  const hintFor = (isSaved: boolean | undefined, channel: number) =>
    isSaved ? t('cameras.addressKept') : `rtsp://login:password@192.168.1.64/Streaming/Channels/${channel}`;

  return (
    <FormSheet title={t(camera ? 'cameras.edit' : 'cameras.add')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField
        {...ADDRESS_INPUT}
        control={control}
        name="sourceUrl"
        label={t('cameras.mainStream')}
        hint={hintFor(!!camera, 101)}
      />
      <Toggle
        label={t('cameras.hasLowStream')}
        hint={t('cameras.lowStreamHint')}
        value={hasLowStream}
        onChange={setHasLowStream}
      />
      {hasLowStream && (
        <TextField
          {...ADDRESS_INPUT}
          control={control}
          name="lowSourceUrl"
          label={t('cameras.lowStream')}
          hint={hintFor(camera?.hasLowStream, 102)}
        />
      )}
      <ToggleField
        control={control}
        name="hasSpeaker"
        label={t('cameras.hasSpeaker')}
        hint={t('cameras.speakerHint')}
      />
      {showsPort && <NumberField control={control} name="webPort" label={t('cameras.webPort')} inputMode="numeric" />}
      {camera && <Button kind="softDanger" label={t('cameras.remove')} busy={remove.isBusy} onPress={remove.run} />}
      <ErrorNotice error={remove.error} />
    </FormSheet>
  );
}
