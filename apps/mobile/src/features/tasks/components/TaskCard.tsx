import { isPositive } from '@crm/core/money';
import type { Task } from '@crm/core/tasks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Notice, Pill, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { COLUMNS } from '../constants/columns';
import { Checklist } from './Checklist';
import { TaskActions, type TaskActionsProps } from './TaskActions';

const progressOf = ({ status, checklist }: Task) => `${status} ${checklist.filter((item) => item.done).length}`;

export function TaskCard({ task, onMoved, withStatus = false }: TaskActionsProps & { withStatus?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat(task.timezone);
  const { icon, tone } = COLUMNS[task.status];

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="title" role="heading">
            {task.title}
          </Text>
          {!!task.assigneeName && <Text variant="caption">{task.assigneeName}</Text>}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {withStatus && <Pill label={t(`tasks.${task.status}`)} tone={tone} />}
        {isPositive(task.bonus) && <Pill label={t('tasks.bonusOf', { amount: task.bonus })} tone="green" />}
        <Pill label={t('tasks.due', { when: format.dateTime(task.deadline) })} tone={task.late ? 'red' : 'grey'} />
        {task.late && <Pill label={t('tasks.late')} tone="red" />}
      </View>
      {!!task.description && <Text ink="grey">{task.description}</Text>}
      {!!task.returnNote && <Notice tone="orange" title={t('tasks.returned')} text={task.returnNote} />}
      <Checklist task={task} />
      {/* The key clears a refusal once the task has moved on. */}
      <TaskActions key={progressOf(task)} task={task} onMoved={onMoved} />
    </Card>
  );
}
