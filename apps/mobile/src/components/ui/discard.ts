import { i18n } from '@/services/i18n';
import { confirm } from './confirm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({ title: i18n.t('common.discardTitle'), confirmLabel: i18n.t('common.discard'), destructive: true });
