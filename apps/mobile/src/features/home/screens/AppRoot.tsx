import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { useBackgroundLock } from '@/features/auth';
import { PushHost } from '@/features/notifications';
import { OtherTabScreen } from '@/features/sync';
import { queryClient } from '@/services/queries';
import { useSession } from '@/services/session';
import { startServices } from '@/services/start';
import { useActiveTab } from '@/services/tab';
import { fonts, palette, SchemeContext, useAppliedScheme, type Scheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();
startServices();

function navigationTheme(scheme: Scheme) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { page, card, border, ink } = palette[scheme];
  return { ...base, colors: { ...base.colors, background: page, card, border, text: ink } };
}

const NAVIGATION_THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };
const FILL = { flex: 1 };

/** Only the screens of the session's stage exist, so no address or back gesture leads past the PIN. */
function Stages() {
  const stage = useSession((session) => session.stage);
  const isActiveTab = useActiveTab((tab) => tab.isActive);
  useBackgroundLock();
  if (!isActiveTab) return <OtherTabScreen />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'needsPin'}>
        <Stack.Screen name="set-pin" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'locked'}>
        <Stack.Screen name="unlock" />
      </Stack.Protected>
    </Stack>
  );
}

export function AppRoot() {
  const scheme = useAppliedScheme();
  const [hasFonts, fontError] = useFonts(fonts);
  const hasSession = useSession((session) => session.stage !== 'loading');
  const isReady = hasSession && (hasFonts || !!fontError);

  useEffect(() => void (isReady && SplashScreen.hideAsync()), [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={FILL}>
      <KeyboardProvider>
        <SchemeContext value={scheme}>
          <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="light" />
              <Stages />
              <PushHost />
              <ToastHost />
              <ConfirmHost />
            </QueryClientProvider>
          </ThemeProvider>
        </SchemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
