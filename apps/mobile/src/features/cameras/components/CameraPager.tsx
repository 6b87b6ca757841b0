import type { Camera } from '@crm/core/cameras';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { SwiperFlatList, type Swiper } from '../devices/swiper';
import { StageNote } from './StageNote';

interface CameraPagerProps {
  cameras: Camera[];
  index: number;
  onIndex: (index: number) => void;
  /** Drawn on the page in view. The others only name their camera, so they stream nothing. */
  children: ReactNode;
}

function Pages({
  cameras,
  index,
  onIndex,
  children,
  size: { width, height },
}: CameraPagerProps & { size: LayoutRectangle }) {
  const { t } = useTranslation();
  const swiper = useRef<Swiper>(null);
  const [firstIndex] = useState(index);
  const step = (by: number) => swiper.current?.scrollToIndex({ index: index + by, animated: false });

  return (
    <>
      <SwiperFlatList
        ref={swiper}
        data={cameras}
        index={firstIndex}
        tabIndex={0}
        getItemLayout={(_, page) => ({ length: width, offset: width * page, index: page })}
        // The swiper's own onChangeIndex does not fire in a browser.
        onScroll={({ nativeEvent }) => onIndex(Math.round(nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={50}
        renderItem={({ item, index: page }) => (
          <View style={{ width, height }}>
            {page === index ? children : <StageNote icon="videocam-outline" text={item.name} />}
          </View>
        )}
      />
      {cameras.length > 1 && (
        <View className="absolute bottom-2 flex-row items-center self-center rounded-full bg-black/60">
          <IconButton
            icon="chevron-back"
            ink="white"
            label={t('cameras.previous')}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <Text variant="label" ink="white" className="tabular-nums">{`${index + 1} / ${cameras.length}`}</Text>
          <IconButton
            icon="chevron-forward"
            ink="white"
            label={t('cameras.next')}
            disabled={index === cameras.length - 1}
            onPress={() => step(1)}
          />
        </View>
      )}
    </>
  );
}

export function CameraPager(props: CameraPagerProps) {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      className="flex-1 overflow-hidden bg-black"
      // A browser lays out a covered screen with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <Pages key={size.width} size={size} {...props} />}
    </View>
  );
}
