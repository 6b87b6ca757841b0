import regular from '@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf';
import medium from '@expo-google-fonts/onest/500Medium/Onest_500Medium.ttf';
import bold from '@expo-google-fonts/onest/700Bold/Onest_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

/** Single files, because the package's index would bundle all nine weights. */
export const fonts: Record<string, FontSource> = {
  'Onest-Regular': regular,
  'Onest-Medium': medium,
  'Onest-Bold': bold,
  ...Ionicons.font,
};
