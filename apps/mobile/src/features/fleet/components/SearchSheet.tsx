import type { Page } from '@crm/core/contract';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBox } from '@/components/form';
import { Loaded, Sheet, Text } from '@/components/ui';
import type { useTypedSearch } from '../hooks/useTypedSearch';

export const SHOWN_AT_ONCE = 20;

interface SearchSheetProps<Item> {
  title: string;
  search: ReturnType<typeof useTypedSearch>;
  found: ComponentProps<typeof Loaded<Page<Item>>>['query'];
  row: (item: Item) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** Picks one record out of more than a phone should hold, by searching on the server. */
export function SearchSheet<Item>({ search, found, row, ...sheet }: SearchSheetProps<Item>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <SearchBox {...search.input} />
      <View className="min-h-72 gap-2">
        <Loaded query={found}>
          {({ items, nextCursor }) => (
            <>
              <View className="-mx-3">{items.map(row)}</View>
              {items.length === 0 && <Text ink="grey">{t('common.nothingFound')}</Text>}
              {nextCursor !== null && <Text variant="caption">{t('fleet.searchForMore')}</Text>}
            </>
          )}
        </Loaded>
      </View>
    </Sheet>
  );
}
