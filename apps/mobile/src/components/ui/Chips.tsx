import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/theme';
import { Tap } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
  /** The fill when chosen: green for money in, red for money out. */
  tone?: Extract<Tone, 'blue' | 'green' | 'red'>;
}

const FILLS = { blue: 'bg-primary', green: 'bg-success', red: 'bg-danger' };

interface ChipProps extends Omit<Option<never>, 'value'> {
  /** Leave it out for a chip that acts instead of choosing. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, count, tone = 'blue', selected, onPress }: ChipProps) {
  const ink = selected ? 'white' : 'plain';
  return (
    <Tap
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 ${selected ? FILLS[tone] : 'bg-tint-grey'}`}
      >
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="label" ink={ink} numberOfLines={1} className="shrink">
          {count === undefined ? label : `${label} (${count})`}
        </Text>
      </View>
    </Tap>
  );
}

/** Chips in one line that scrolls, or wrapped over several. */
export function ChipRow({ wrap = false, children }: { wrap?: boolean; children: ReactNode }) {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
      {children}
    </ScrollView>
  );
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipChoice<Value>({ options, value, onChange, wrap }: ChoiceProps<Value> & { wrap?: boolean }) {
  return (
    <ChipRow wrap={wrap}>
      {options.map(({ value: own, ...option }) => (
        <Chip key={String(own)} {...option} selected={own === value} onPress={() => onChange(own)} />
      ))}
    </ChipRow>
  );
}

/** Two to four choices that share the width. */
export function Segments<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-tint-grey">
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'white' : 'plain';
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 shrink grow flex-row items-center justify-center gap-1.5 rounded-xl px-2 ${isChosen ? FILLS[option.tone ?? 'blue'] : ''}`}
          >
            {option.icon && <Icon name={option.icon} size={18} ink={ink} />}
            <Text variant="label" ink={ink} className="shrink text-center">
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
