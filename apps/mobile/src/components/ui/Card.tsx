import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Ink, Tone } from '@/theme';
import { Tap } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps {
  title?: string;
  /** Sits at the right of the title. */
  action?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, action, className = 'gap-3', children }: CardProps) {
  return (
    <View className={`rounded-2xl bg-card p-4 ${className}`}>
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="title" role="heading" className="shrink">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

/** Rows joined into one card. */
export function RowGroup({ title, children }: Pick<CardProps, 'title' | 'children'>) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="label" ink="grey" role="heading" className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-2xl bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="mx-3 h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export interface RowProps {
  title: string;
  caption?: string;
  /** An IconTile or Avatar. */
  leading?: ReactNode;
  /** An amount or other figure, in bold at the right. */
  value?: string;
  valueInk?: Ink;
  /** Pills, shown under the caption. */
  pills?: ReactNode;
  trailing?: ReactNode;
  struck?: boolean;
  onPress?: () => void;
}

export function Row({ title, caption, leading, value, valueInk, pills, trailing, struck, onPress }: RowProps) {
  const Box = onPress ? Tap : View;
  const strike = struck ? 'line-through' : '';
  return (
    <Box
      {...(onPress && { onPress: () => onPress() })}
      className="min-h-14 flex-row items-center gap-3 rounded-2xl bg-card p-3"
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2} className={strike}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" numberOfLines={3}>
            {caption}
          </Text>
        )}
        {!!pills && <View className="flex-row flex-wrap gap-1">{pills}</View>}
      </View>
      {value !== undefined && (
        <Text variant="title" ink={struck ? 'grey' : valueInk} className={strike}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && value === undefined && !trailing && <Icon name="chevron-forward" size={18} />}
    </Box>
  );
}

interface FigureProps {
  label: string;
  value: string;
  ink?: Ink;
  strong?: boolean;
  /** Opens what is behind the figure. */
  onPress?: () => void;
}

/** A label and its value on one line of a card. */
export function Figure({ label, value, ink, strong, onPress }: FigureProps) {
  const Box = onPress ? Tap : View;
  return (
    <Box
      {...(onPress && { onPress: () => onPress() })}
      className={`flex-row items-center gap-2 ${onPress ? 'min-h-11' : 'min-h-7'}`}
    >
      <Text variant={strong ? 'title' : 'body'} ink={strong ? 'plain' : 'grey'} className="min-w-20 flex-1">
        {label}
      </Text>
      <Text variant={strong ? 'title' : 'strong'} ink={ink} className="shrink text-right">
        {value}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} />}
    </Box>
  );
}

interface HeroProps {
  label: string;
  value: string;
  icon?: IconName;
  figures?: { label: string; value: string }[];
  fill?: 'blue' | 'red';
  children?: ReactNode;
}

/** A screen's one solid card, for its main figure. */
export function Hero({ label, value, icon, figures = [], fill = 'blue', children }: HeroProps) {
  return (
    <View className={`gap-3 rounded-2xl p-4 ${fill === 'red' ? 'bg-danger' : 'bg-primary'}`}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" ink="white">
            {label}
          </Text>
          <Text variant={value.length > 14 ? 'heading' : 'hero'} ink="white">
            {value}
          </Text>
        </View>
        {icon && (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-white/20">
            <Icon name={icon} ink="white" />
          </View>
        )}
      </View>
      {figures.length > 0 && (
        <View className="flex-row flex-wrap gap-y-2 border-t border-white/25 pt-3">
          {figures.map((figure) => (
            <View key={figure.label} className="grow pr-3">
              <Text variant="caption" ink="white">
                {figure.label}
              </Text>
              <Text variant="title" ink="white">
                {figure.value}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

export interface Counter {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** Up to four counts side by side. */
export function Counters({ items }: { items: Counter[] }) {
  return (
    <View className="flex-row gap-2">
      {items.map(({ label, value, icon, tone, onPress }) => {
        const Box = onPress ? Tap : View;
        return (
          <Box
            key={label}
            {...(onPress && { onPress: () => onPress() })}
            className="flex-1 items-center gap-1 rounded-2xl bg-card px-1 py-3"
          >
            <IconTile name={icon} tone={tone} round />
            <Text variant="title">{value}</Text>
            <Text variant="tiny" ink="grey" className="text-center">
              {label}
            </Text>
          </Box>
        );
      })}
    </View>
  );
}
