import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Rows } from '@/services/queries';
import { AddButton, Blank, ErrorNotice, LoadFailure, Skeleton, type BlankProps, type ButtonProps } from '../ui';
import { ListCell } from './ListCell';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  rows: Rows<Item>;
  row: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  blank: BlankProps;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  /** The create button: in the empty state while there are no rows, and floating once there are. */
  add?: Pick<ButtonProps, 'label' | 'onPress'> | false;
}

const ROWS_A_STEP = 100;
const PADDING = { padding: 16 };
const PADDING_CLEAR_OF_BUTTON = { ...PADDING, paddingBottom: 88 };
// Left on, it would hold the old first row in place and hide a new one above it.
const FREE_POSITION = { disabled: true };

const Gap = () => <View className="h-2" />;

/** A long list with its loading, empty and failed states, paging and pull to refresh. */
export function List<Item>({
  rows: { items, error, reload, loadMore },
  row,
  keyOf,
  blank,
  header,
  add,
  ...list
}: ListProps<Item>) {
  const isFocused = useIsFocused();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A browser gives a covered screen no size, and FlashList then draws every row that it has.
  const [limit, setLimit] = useState(ROWS_A_STEP);
  const shown = useMemo(() => items?.slice(0, limit), [items, limit]);
  function extend() {
    if (!isFocused || !items) return;
    if (items.length >= limit) setLimit(limit + ROWS_A_STEP);
    if (items.length <= limit) loadMore?.();
  }
  function refresh() {
    setIsRefreshing(true);
    void reload?.().finally(() => setIsRefreshing(false));
  }
  const waiting = error ? <LoadFailure error={error} onRetry={reload} /> : <Skeleton />;

  return (
    <View className="flex-1">
      <FlashList
        CellRendererComponent={ListCell}
        {...list}
        data={shown}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => row(item, index)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View className={header || error ? 'gap-3 pb-3' : ''}>
            {header}
            {items && <ErrorNotice error={error} />}
          </View>
        }
        ListEmptyComponent={items ? <Blank action={add} {...blank} /> : waiting}
        contentContainerStyle={add ? PADDING_CLEAR_OF_BUTTON : PADDING}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        onEndReached={extend}
        onRefresh={reload && refresh}
        refreshing={isRefreshing}
      />
      {add && !!items?.length && <AddButton {...add} />}
    </View>
  );
}
