import type { ReactElement, Ref } from 'react';
import type { FlatListProps } from 'react-native';

export interface Swiper {
  scrollToIndex: (target: { index: number; animated?: boolean }) => void;
}

export function SwiperFlatList<Item>(props: FlatListProps<Item> & { index?: number; ref?: Ref<Swiper> }): ReactElement;
