import type { CategoryFields } from '@crm/core/cash';
import { useTranslation } from 'react-i18next';
import { putCategories } from '../services/categories';

/** Gives a branch the categories that nearly every shop needs, named in the admin's language. */
export function useStarterSet() {
  const { t } = useTranslation();
  const expense: Omit<CategoryFields, 'name'> = { kind: 'expense', fields: ['amount', 'comment'], templates: [] };
  const income: typeof expense = { ...expense, kind: 'income' };
  const explained: Partial<CategoryFields> = { requiredFields: ['comment'] };

  return (branchId: string) =>
    putCategories(branchId, [
      { ...expense, ...explained, name: t('cash.starterSupplier'), icon: 'cube' },
      { ...expense, name: t('cash.starterLunch'), icon: 'restaurant', templates: ['20000', '30000', '50000'] },
      { ...expense, name: t('cash.starterTransport'), icon: 'car', templates: ['10000', '20000', '50000'] },
      { ...expense, ...explained, name: t('cash.starterOtherExpense') },
      {
        ...expense,
        name: t('cash.starterSafe'),
        icon: 'lock-closed',
        templates: ['500000', '1000000'],
        isTransfer: true,
      },
      { ...income, ...explained, name: t('cash.starterOtherIncome') },
      { ...income, name: t('cash.starterChange'), icon: 'cash', templates: ['50000', '100000'], isTransfer: true },
    ]);
}
