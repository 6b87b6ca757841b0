import type { ShelfProduct } from '@crm/core/catalog';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useShelfEdition, useStock } from '@/services/till';
import { useRegister } from '../hooks/useRegister';
import { InCart, useQuantityInCart, type ProductButtonProps } from './ProductTile';

const ROW_HEIGHT = 68;
/** What the bars above and below the results take of the window, at the least. */
const BARS_HEIGHT = 260;
const MORE_ROWS = 20;

const Result = memo(function Result({ product, register, format, onPress }: ProductButtonProps) {
  const { id, name, article, unit, price } = product;
  const inCart = useQuantityInCart(register, id);
  const stock = format.stock(useStock(id), unit);
  return (
    <Tap
      aria-label={name}
      onPress={() => onPress(product)}
      className={`mx-3 mt-1 h-16 flex-row items-center gap-2 rounded-2xl px-3 ${inCart ? 'bg-tint-blue' : 'bg-card'}`}
    >
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {article ? `${stock} · ${article}` : stock}
        </Text>
      </View>
      {!!inCart && <InCart label={format.quantity(inCart, unit)} />}
      <Text variant="title" ink="blue">
        {format.money(price)}
      </Text>
    </Tap>
  );
});

interface SearchResultsProps {
  query: string;
  empty: ReactNode;
  onPress: (product: ShelfProduct) => void;
}

/**
 * One screenful, and more on scrolling. Every keystroke replaces all the rows, so a recycling list
 * would only add its measuring; rows are keyed by position, and a keystroke changes just their text.
 */
export function SearchResults({ query, empty, onPress }: SearchResultsProps) {
  const format = useFormat();
  const register = useRegister();
  const { shelf, edition } = useShelfEdition();
  const screenful = Math.max(4, Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / ROW_HEIGHT));
  const [scrolled, setScrolled] = useState<{ query: string; limit: number }>();
  const limit = scrolled?.query === query ? scrolled.limit : screenful;
  // The shelf changes in place, so its edition stands for its contents.
  const results = useMemo(() => (edition ? shelf.search(query, { limit }) : []), [shelf, edition, query, limit]);

  const list = useRef<ScrollView>(null);
  const offset = useRef(0);
  useEffect(() => void (offset.current > 0 && list.current?.scrollTo({ y: 0, animated: false })), [query]);

  function follow({ contentOffset: { y } }: NativeScrollEvent) {
    offset.current = y;
    const isNearEnd = y > 0 && y / ROW_HEIGHT + 2 * screenful > limit;
    if (isNearEnd && results.length === limit) setScrolled({ query, limit: limit + MORE_ROWS });
  }

  return (
    <ScrollView
      ref={list}
      testID="results"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
      className="absolute inset-0 bg-page"
      contentContainerClassName="pb-4"
    >
      {results.length === 0 && empty}
      {results.map((product, position) => (
        <Result key={position} product={product} register={register} format={format} onPress={onPress} />
      ))}
    </ScrollView>
  );
}
