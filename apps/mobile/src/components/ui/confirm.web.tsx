import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import type { Question } from './question';
import { Text } from './Text';

const useAsked = create<{ asked?: Question & { resolve: (answer: boolean) => void } }>(() => ({}));

/** React Native's Alert does nothing in a browser. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));

export function ConfirmHost() {
  const { t } = useTranslation();
  const { asked } = useAsked();
  if (!asked) return null;

  const answer = (isYes: boolean) => () => {
    useAsked.setState({ asked: undefined });
    asked.resolve(isYes);
  };
  return (
    <Modal transparent aria-label={asked.title} onRequestClose={answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-5">
        <View className="w-full max-w-80 gap-3 rounded-3xl bg-card p-5">
          <Text variant="title">{asked.title}</Text>
          {!!asked.message && <Text ink="grey">{asked.message}</Text>}
          <View className="flex-row flex-wrap gap-2 pt-1">
            <Button kind="outline" label={t('common.cancel')} onPress={answer(false)} className="grow" />
            <Button
              kind={asked.destructive ? 'danger' : 'solid'}
              label={asked.confirmLabel}
              onPress={answer(true)}
              className="grow"
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
