import { Alert } from 'react-native';
import { i18n } from '@/services/i18n';
import type { Question } from './question';

export function confirm({ title, message, confirmLabel, destructive }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const cancel = { text: i18n.t('common.cancel'), style: 'cancel' as const, onPress: () => resolve(false) };
    Alert.alert(title, message, [
      cancel,
      { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
    ]);
  });
}

/** Phones draw the question themselves. */
export function ConfirmHost() {
  return null;
}
