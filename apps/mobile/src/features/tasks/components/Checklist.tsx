import { canWorkOn, tasksApi, type Task } from '@crm/core/tasks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Check } from '@/components/form';
import { ErrorNotice, Icon, Text } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { refreshQueries } from '@/services/queries';
import { useUser } from '@/services/session';

type Item = Task['checklist'][number];

function OwnItem({ taskId, index, text, done }: Item & { taskId: string; index: number }) {
  const [wanted, setWanted] = useState(done);
  const tick = useAction(
    async (value: boolean) => {
      setWanted(value);
      await api(tasksApi.tick, { params: { id: taskId, index }, body: { done: value } });
      await refreshQueries();
    },
    { refresh: false },
  );
  return (
    <>
      <Check label={text} value={tick.isBusy ? wanted : done} onChange={tick.run} />
      <ErrorNotice error={tick.error} />
    </>
  );
}

function ShownItem({ text, done }: Item) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-0.5">
      <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={20} ink={done ? 'green' : 'grey'} />
      <Text accessibilityLabel={done ? t('tasks.ticked', { text }) : undefined} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function Checklist({ task }: { task: Task }) {
  const isOwn = canWorkOn(task, useUser().id);
  if (task.checklist.length === 0) return null;
  return (
    <View>
      {task.checklist.map((item, index) =>
        isOwn ? <OwnItem key={index} taskId={task.id} index={index} {...item} /> : <ShownItem key={index} {...item} />,
      )}
    </View>
  );
}
