import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A tab that is not a list, on a screen whose other tabs are. */
export function Pane({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
      {children}
    </ScrollView>
  );
}
