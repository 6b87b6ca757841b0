import type { Notification, NotificationType } from '@crm/core/notifications';
import type { IconName } from '@/components/ui';
import { i18n } from '@/services/i18n';
import type { Tone } from '@/theme';

export const NEWS_LOOKS: Record<NotificationType, { icon: IconName; tone: Tone; opens: string }> = {
  shift_opened: { icon: 'storefront-outline', tone: 'blue', opens: '/shifts' },
  shift_submitted: { icon: 'document-text-outline', tone: 'purple', opens: '/shifts' },
  shift_submitted_for_you: { icon: 'document-text-outline', tone: 'orange', opens: '/shifts' },
  shift_changed: { icon: 'time-outline', tone: 'orange', opens: '/shifts' },
  shift_approved: { icon: 'checkmark-circle-outline', tone: 'green', opens: '/shifts' },
  shift_rejected: { icon: 'arrow-undo-outline', tone: 'red', opens: '/shifts' },
  barcode_shared: { icon: 'barcode-outline', tone: 'orange', opens: '/catalog' },
  task_created: { icon: 'clipboard-outline', tone: 'blue', opens: '/tasks' },
  task_review: { icon: 'clipboard-outline', tone: 'purple', opens: '/tasks' },
  task_accepted: { icon: 'ribbon-outline', tone: 'green', opens: '/tasks' },
  task_returned: { icon: 'arrow-undo-outline', tone: 'red', opens: '/tasks' },
};

export const newsText = ({ type, params }: Notification): string =>
  i18n.t(`notifications.${type}`, { replace: params });

export const newsHref = ({ type, refId }: Notification): string => `${NEWS_LOOKS[type].opens}/${refId}`;
