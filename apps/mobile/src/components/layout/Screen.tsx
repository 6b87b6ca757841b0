import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '../ui';
import { goBack, TopBar } from './TopBar';

export interface ScreenProps {
  /** Left out on a tab, which has the shell's bars above and below it. */
  title?: string;
  /** White IconButtons for the right of the top bar. */
  actions?: ReactNode;
  /** Turn it off around a List, which scrolls and pads itself. */
  scroll?: boolean;
  /** Uses the window's whole width instead of a centred column. */
  wide?: boolean;
  /** The back arrow asks first. */
  dirty?: boolean;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const FILL = { flex: 1 };

export function Screen({ title, actions, scroll = true, wide = false, dirty = false, footer, children }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const column = wide ? 'w-full' : 'w-full max-w-column self-center';
  const leave = async () => (!dirty || (await confirmDiscard())) && goBack();

  return (
    <View className="flex-1 bg-page">
      {title !== undefined && <TopBar title={title} actions={actions} onBack={() => void leave()} />}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`gap-3 p-4 ${column}`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
        {!!footer && (
          <View className="border-t border-border bg-card">
            <View className={`gap-2 p-3 ${column}`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
      {title !== undefined && <View className={footer ? 'bg-card' : ''} style={{ height: bottom }} />}
    </View>
  );
}
