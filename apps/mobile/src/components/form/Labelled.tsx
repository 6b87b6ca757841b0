import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export const boxClass = (error?: string) =>
  `min-h-12 rounded-xl border bg-card px-3 ${error ? 'border-ink-red' : 'border-border'}`;

/** A control with its label above and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" ink="red" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
