import { cashKind } from '@crm/core/cash';
import { useTranslation } from 'react-i18next';
import { KIND_LOOKS } from '../constants/looks';

export function useKindOptions() {
  const { t } = useTranslation();
  return cashKind.options.map((value) => ({ value, label: t(`cash.${value}`), ...KIND_LOOKS[value] }));
}
