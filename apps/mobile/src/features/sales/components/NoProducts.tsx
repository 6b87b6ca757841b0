import { useTranslation } from 'react-i18next';
import { Blank, Skeleton } from '@/components/ui';
import { useShelfEdition } from '@/services/till';
import type { Ringing } from '../hooks/useRinging';
import { useMayAddProducts } from './QuickAddSheet';

/** An empty catalog, or a search that found nothing. What was typed starts the new product. */
export function NoProducts({ query, ringing }: { query: string; ringing: Ringing }) {
  const { t } = useTranslation();
  const mayAdd = useMayAddProducts();
  if (useShelfEdition().isLoading) return <Skeleton />;
  const typed = /^\d{8,}$/.test(query) ? { barcode: query } : { name: query };
  const add = { label: t('sales.addProduct'), onPress: () => ringing.setPrompt({ kind: 'create', ...typed }) };
  const empty = t(mayAdd ? 'sales.emptyCatalog' : 'sales.emptyCatalogAsk');
  return (
    <Blank
      icon={query ? 'search-outline' : 'cube-outline'}
      hint={query ? t('sales.notInCatalog') : empty}
      action={mayAdd && add}
    />
  );
}
