import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import mark from '../../../../assets/mark.png';

const FILL = { flex: 1 };
const MARK = { width: 56, height: 56 };
/** Below this, the mark would push the keypad off the screen. */
const TALL_WINDOW = 740;

/** The frame of the screens that come before the app: a blue top, with a panel over its edge. */
export function Doorway({ title, caption, children }: { title: string; caption: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  return (
    <View className="flex-1 bg-card">
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <View className="overflow-hidden bg-bar" style={{ paddingTop: top }}>
            <View className="absolute -left-12 -top-14 h-44 w-44 rounded-full bg-white/10" />
            <View className="absolute -bottom-8 -right-10 h-32 w-32 rounded-full bg-white/10" />
            <View className={`items-center gap-1 px-6 ${isTall ? 'pb-14 pt-9' : 'pb-10 pt-4'}`}>
              {isTall && (
                <View className="mb-2 rounded-2xl bg-white/20 p-1">
                  <Image source={mark} alt="" style={MARK} />
                </View>
              )}
              <Text variant="heading" ink="white" role="heading" numberOfLines={2} className="text-center">
                {title}
              </Text>
              <Text ink="white" className="text-center">
                {caption}
              </Text>
            </View>
          </View>
          <View className="-mt-7 rounded-t-3xl bg-card" style={{ paddingBottom: bottom }}>
            <View className="w-full max-w-[420px] gap-3 self-center p-5">{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
