import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Blank, Icon, IconButton, Tap, Text } from '@/components/ui';
import { useCart, useRegister } from '../hooks/useRegister';
import { CartRow } from './CartRow';
import { ParkedCarts } from './ParkedCarts';

const TALL_WINDOW = 760;
const UNFOLDED_SHARE = 0.45;
const ROW_HEIGHT = 56;

const CartActions = memo(function CartActions({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation();
  const register = useRegister();
  return (
    <>
      <ParkedCarts />
      <IconButton icon="pause-circle-outline" label={t('sales.park')} disabled={isEmpty} onPress={register.park} />
      <IconButton
        icon="close-circle-outline"
        label={t('sales.clearCart')}
        disabled={isEmpty}
        onPress={register.clear}
      />
    </>
  );
});

/** Beside the grid it fills its column. Under the grid it shows the latest lines, and unfolds on a tap. */
export function CartPanel({ isBeside }: { isBeside: boolean }) {
  const { t } = useTranslation();
  const lines = useCart((cart) => cart.lines);
  const hasParked = useCart((cart) => cart.parked.length > 0);
  const latest = useCart((cart) => cart.lines.findIndex((line) => line.productId === cart.lastProductId));
  const { height } = useWindowDimensions();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const foldedRows = height < TALL_WINDOW ? 1 : 2;
  const list = useRef<ScrollView>(null);
  const overflows = lines.length > foldedRows;
  useEffect(() => {
    if (overflows && latest >= 0)
      list.current?.scrollTo({ y: Math.max(latest + 1 - foldedRows, 0) * ROW_HEIGHT, animated: false });
  }, [overflows, latest, foldedRows]);

  const isEmpty = lines.length === 0;
  const canUnfold = !isBeside && overflows;
  const Title = canUnfold ? Tap : View;
  return (
    // Hidden rather than removed, so that a cart's first item has only its own line to draw.
    <View className={isBeside ? 'flex-1' : isEmpty && !hasParked ? 'hidden' : ''}>
      <View className="flex-row items-center gap-1 border-b border-divider pl-3 pr-1">
        <Title
          {...(canUnfold && { 'aria-expanded': isUnfolded, onPress: () => setIsUnfolded(!isUnfolded) })}
          className="min-h-11 flex-1 flex-row items-center gap-1"
        >
          <Text variant="title" numberOfLines={1} className="shrink">
            {isEmpty ? t('sales.cart') : t('sales.cartOf', { lines: lines.length })}
          </Text>
          {canUnfold && <Icon name={isUnfolded ? 'chevron-down' : 'chevron-up'} size={18} />}
        </Title>
        <CartActions isEmpty={isEmpty} />
      </View>
      {isEmpty && isBeside && <Blank icon="cart-outline" hint={t('sales.emptyCart')} />}
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        style={isBeside ? undefined : { maxHeight: isUnfolded ? height * UNFOLDED_SHARE : foldedRows * ROW_HEIGHT }}
      >
        <View role="list" aria-label={t('sales.cart')}>
          {lines.map((line) => (
            <CartRow key={line.productId} line={line} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
