import type { TaskStatus } from '@crm/core/tasks';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const COLUMNS: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'clipboard-outline', tone: 'blue' },
  in_progress: { icon: 'hammer-outline', tone: 'orange' },
  review: { icon: 'eye-outline', tone: 'purple' },
  done: { icon: 'checkmark-done-outline', tone: 'green' },
};
