import type { Branch } from '@crm/core/branches';
import { tasksApi, taskStatus, type TaskStatus } from '@crm/core/tasks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, Screen } from '@/components/layout';
import { Blank, Segments } from '@/components/ui';
import { usePages } from '@/services/queries';
import { useUser } from '@/services/session';
import { useBranch } from '@/services/till';
import { NewTaskSheet } from '../components/NewTaskSheet';
import { TaskCard } from '../components/TaskCard';
import { COLUMNS } from '../constants/columns';

const POLL_MS = 15_000;

function Board({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const [status, setStatus] = useState<TaskStatus>('open');
  const [isCreating, setIsCreating] = useState(false);
  const tasks = usePages(tasksApi.list, { query: { branchId: branch.id, status } }, { pollMs: POLL_MS });
  const columns = taskStatus.options.map((value) => ({
    value,
    label: `${t(`tasks.${value}`)}\n${tasks.firstPage?.counts[value] ?? '–'}`,
  }));

  return (
    <>
      <View className="px-4 pt-3">
        <Segments options={columns} value={status} onChange={setStatus} />
      </View>
      <List
        key={status}
        rows={tasks}
        keyOf={(task) => task.id}
        row={(task) => <TaskCard key={task.id} task={task} onMoved={setStatus} />}
        blank={{ icon: COLUMNS[status].icon, hint: t(`tasks.none_${status}`) }}
        add={isAdmin && { label: t('tasks.create'), onPress: () => setIsCreating(true) }}
      />
      {isCreating && (
        <NewTaskSheet branch={branch} onCreated={() => setStatus('open')} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const branch = useBranch();
  return (
    <Screen scroll={false}>
      {branch ? <Board branch={branch} /> : <Blank icon="storefront-outline" hint={t('tasks.noBranch')} />}
    </Screen>
  );
}
