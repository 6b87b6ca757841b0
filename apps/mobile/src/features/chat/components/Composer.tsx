import { MAX_MESSAGE_LENGTH } from '@crm/core/chat';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { BareInput, boxClass } from '@/components/form';
import { ErrorNotice, IconButton } from '@/components/ui';
import { useAction } from '@/hooks';
import type { Unsent } from '../hooks/useUnsent';

const PICKING: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.7,
  // Otherwise an iPhone hands over HEIC, which most browsers cannot draw.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

interface ComposerProps {
  draft: string;
  onDraft: (text: string) => void;
  onSend: (content: Pick<Unsent, 'text' | 'photo'>) => void;
  inputRef: Ref<TextInput>;
}

export function Composer({ draft, onDraft, onSend, inputRef }: ComposerProps) {
  const { t } = useTranslation();
  const text = draft.trim();
  const pick = useAction(
    async () => {
      const [photo] = (await launchImageLibraryAsync(PICKING)).assets ?? [];
      if (photo) onSend({ photo });
    },
    { refresh: false },
  );
  function sendText() {
    if (!text) return;
    onDraft('');
    onSend({ text });
  }

  return (
    <>
      <ErrorNotice error={pick.error} />
      <View className="flex-row items-center gap-1.5">
        <IconButton icon="image-outline" ink="blue" label={t('chat.attach')} onPress={pick.run} />
        <BareInput
          ref={inputRef}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          onChangeText={onDraft}
          onSubmitEditing={sendText}
          submitBehavior="submit"
          blurOnSubmit={false}
          enterKeyHint="send"
          maxLength={MAX_MESSAGE_LENGTH}
          className={`flex-1 ${boxClass()}`}
        />
        <IconButton
          icon="send"
          ink="white"
          label={t('chat.send')}
          disabled={!text}
          onPress={sendText}
          className="bg-primary"
        />
      </View>
    </>
  );
}
