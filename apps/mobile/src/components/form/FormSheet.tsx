import { reason } from '@crm/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Chip, ChipRow, ErrorNotice, Sheet, Text, type ButtonProps } from '../ui';
import { TextField } from './fields';
import { useSchemaForm } from './useSchemaForm';

interface SaveProps {
  form: { save: { run: () => void; isBusy: boolean; error?: unknown }; formState: { isDirty: boolean } };
  saveLabel?: string;
  saveKind?: ButtonProps['kind'];
}

/** A form's error and its Save button, for the footer of a screen or sheet. */
export function SaveBar({ form: { save }, saveLabel, saveKind }: SaveProps) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={save.error} />
      <Button label={saveLabel ?? t('common.save')} kind={saveKind} busy={save.isBusy} onPress={save.run} />
    </>
  );
}

export function FormSheet({
  title,
  onClose,
  children,
  ...save
}: SaveProps & { title: string; onClose: () => void; children: ReactNode }) {
  return (
    <Sheet title={title} onClose={onClose} dirty={save.form.formState.isDirty} footer={<SaveBar {...save} />}>
      {children}
    </Sheet>
  );
}

interface ReasonSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Common reasons, one tap each. */
  suggestions?: string[];
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
}

const withReason = z.object({ reason });

/** Asks why, before a void, a rejection or the like. It closes once `onConfirm` succeeds. */
export function ReasonSheet({ title, message, confirmLabel, suggestions = [], onConfirm, onClose }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(withReason, { reason: '' }, async (values) => {
    await onConfirm(values.reason);
    onClose();
  });
  return (
    <FormSheet title={title} form={form} saveLabel={confirmLabel} saveKind="danger" onClose={onClose}>
      {!!message && <Text ink="grey">{message}</Text>}
      <TextField control={form.control} name="reason" label={t('common.reason')} />
      <ChipRow wrap>
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => form.setValue('reason', text, { shouldValidate: true })} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
