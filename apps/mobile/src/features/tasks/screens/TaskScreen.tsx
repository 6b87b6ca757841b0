import { tasksApi } from '@crm/core/tasks';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Loaded } from '@/components/ui';
import { useApi } from '@/services/queries';
import { TaskCard } from '../components/TaskCard';

export function TaskScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(tasksApi.read, { params: { id } });
  return (
    <Screen title={t('tasks.task')}>
      <Loaded query={query}>{(task) => <TaskCard task={task} withStatus />}</Loaded>
    </Screen>
  );
}
