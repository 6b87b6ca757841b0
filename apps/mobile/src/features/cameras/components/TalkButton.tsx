import { cameraErrors, type Camera } from '@crm/core/cameras';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button, Icon, IconButton, Notice, Tap, Text } from '@/components/ui';
import { useOnline } from '@/services/connection';
import { errorText } from '@/services/i18n';
import { useTalk } from '../hooks/useTalk';

/** With a long press to handle, a phone's browser opens no context menu, which would end the press. */
const keepHolding = () => undefined;

export function TalkButton({ camera }: { camera: Pick<Camera, 'id' | 'hasSpeaker'> }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const talk = useTalk(camera.id);
  const { state } = talk;
  const isSpeaking = state.stage === 'speaking';

  const obstacle = !camera.hasSpeaker ? errorText(cameraErrors.no_speaker()) : !isOnline && t('common.noConnection');
  const refusal =
    state.stage === 'refused' ? errorText(state.error) : state.stage === 'denied' && t('cameras.microphoneDenied');

  return (
    <View className="gap-2">
      {!obstacle && !!refusal && (
        <Notice
          tone="red"
          text={refusal}
          trailing={<IconButton icon="refresh" ink="red" label={t('common.retry')} onPress={talk.reset} />}
        />
      )}
      {state.stage === 'denied' && Platform.OS !== 'web' && (
        <Button kind="soft" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      <Tap
        aria-label={t('cameras.talk')}
        accessibilityHint={t('cameras.holdToTalk')}
        disabled={!isSpeaking && !!(obstacle || refusal)}
        onPressIn={talk.press}
        onPressOut={talk.release}
        onLongPress={keepHolding}
        className={`min-h-14 select-none flex-row items-center justify-center gap-2 rounded-xl ${isSpeaking ? 'bg-danger' : 'bg-primary'}`}
      >
        <Icon name={obstacle || refusal ? 'mic-off' : 'mic'} ink="white" />
        <Text variant="title" ink="white">
          {t(isSpeaking ? 'cameras.speaking' : 'cameras.talk')}
        </Text>
      </Tap>
      {(obstacle || !refusal) && (
        <Text variant="caption" className="text-center">
          {obstacle || t('cameras.holdToTalk')}
        </Text>
      )}
    </View>
  );
}
