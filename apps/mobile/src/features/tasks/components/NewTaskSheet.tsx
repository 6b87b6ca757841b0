import type { Branch } from '@crm/core/branches';
import { day } from '@crm/core/contract';
import { money, ZERO } from '@crm/core/money';
import { MAX_CHECKLIST, taskInput, tasksApi } from '@crm/core/tasks';
import { addDays, instantAt } from '@crm/core/time';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { AmountField, FormSheet, MomentField, TextField, useSchemaForm } from '@/components/form';
import { Button, IconButton } from '@/components/ui';
import { useFormat } from '@/hooks';
import { api } from '@/services/api';
import { newId } from '@/services/ids';

const taskForm = taskInput.omit({ deadline: true }).extend({ bonus: money.nullable(), date: day, time: z.iso.time() });

interface NewTaskSheetProps {
  branch: Branch;
  onCreated: () => void;
  onClose: () => void;
}

export function NewTaskSheet({ branch, onCreated, onClose }: NewTaskSheetProps) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const tomorrow = addDays(useFormat(branch.timezone).today(), 1);
  const form = useSchemaForm(
    taskForm,
    { id, branchId: branch.id, title: '', description: '', bonus: null, date: tomorrow, time: '18:00', checklist: [] },
    async ({ date, time, bonus, ...task }) => {
      const deadline = instantAt(date, time, branch.timezone);
      await api(tasksApi.create, { body: { ...task, deadline, bonus: bonus ?? ZERO } });
      onCreated();
      onClose();
    },
  );
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' });

  return (
    <FormSheet title={t('tasks.create')} form={form} onClose={onClose}>
      <TextField control={control} name="title" label={t('tasks.title')} />
      <TextField control={control} name="description" label={t('tasks.description')} multiline />
      <AmountField control={control} name="bonus" label={t('tasks.bonus')} nullable />
      <View className="flex-row gap-2">
        <View className="flex-[4]">
          <MomentField control={control} name="date" label={t('tasks.deadline')} />
        </View>
        <View className="flex-[3]">
          <MomentField control={control} name="time" mode="time" label={t('tasks.time')} />
        </View>
      </View>
      {fields.map((item, index) => (
        <TextField
          key={item.id}
          control={control}
          name={`checklist.${index}.text`}
          label={t('tasks.item', { number: index + 1 })}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('tasks.removeItem', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_CHECKLIST && (
        <Button kind="soft" icon="add" label={t('tasks.addItem')} onPress={() => append({ text: '' })} />
      )}
    </FormSheet>
  );
}
