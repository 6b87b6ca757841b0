import { canWorkOn, taskReturn, tasksApi, type Task, type TaskStatus } from '@crm/core/tasks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet, TextField, useSchemaForm } from '@/components/form';
import { Button, ErrorNotice, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { useUser } from '@/services/session';

export interface TaskActionsProps {
  task: Task;
  /** Lets the board follow a task that its worker has moved. An admin stays with the review queue. */
  onMoved?: (status: TaskStatus) => void;
}

function ReturnSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(taskReturn, { note: '' }, async (body) => {
    await api(tasksApi.return, { params: { id: task.id }, body });
    onClose();
  });
  return (
    <FormSheet title={t('tasks.returnTitle')} form={form} saveLabel={t('tasks.return')} onClose={onClose}>
      <Text ink="grey">{task.title}</Text>
      <TextField control={form.control} name="note" label={t('tasks.note')} multiline />
    </FormSheet>
  );
}

export function TaskActions({ task, onMoved }: TaskActionsProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [isReturning, setIsReturning] = useState(false);
  const { run, isBusy, error } = useAction(async (step: 'take' | 'review' | 'accept') => {
    const { status } = await api(tasksApi[step], { params: { id: task.id } });
    if (step === 'accept') toast(t('tasks.accepted'));
    else onMoved?.(status);
  });

  return (
    <>
      <ErrorNotice error={error} />
      {task.status === 'open' && (
        <Button kind="soft" label={t('tasks.take')} busy={isBusy} onPress={() => run('take')} />
      )}
      {canWorkOn(task, user.id) && <Button label={t('tasks.send')} busy={isBusy} onPress={() => run('review')} />}
      {task.status === 'review' && user.role === 'admin' && (
        <View className="flex-row gap-2">
          <Button kind="softDanger" label={t('tasks.return')} onPress={() => setIsReturning(true)} className="flex-1" />
          <Button
            kind="success"
            label={t('tasks.accept')}
            busy={isBusy}
            onPress={() => run('accept')}
            className="flex-1"
          />
        </View>
      )}
      {isReturning && <ReturnSheet task={task} onClose={() => setIsReturning(false)} />}
    </>
  );
}
