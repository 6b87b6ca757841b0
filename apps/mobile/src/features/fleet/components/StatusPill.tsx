import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import type { Look } from '../constants/labels';

export function StatusPill({ status, looks }: { status: string; looks: Partial<Record<string, Look>> }) {
  const { t } = useTranslation();
  const look = looks[status];
  return <Pill label={look ? t(`fleet.${look.label}`) : status} tone={look?.tone} />;
}
