import type { ChatMessage } from '@crm/core/chat';
import { fillPath } from '@crm/core/contract';
import { mediaApi } from '@crm/core/media';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, PrivateImage, Sheet, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { errorText } from '@/services/i18n';
import { useColors } from '@/theme';
import { deliver, discard, type Unsent } from '../hooks/useUnsent';

const THUMBNAIL = { width: 220, height: 165, borderRadius: 10 };

function Bubble({ isOwn, fill, children }: { isOwn: boolean; fill: string; children: ReactNode }) {
  return (
    <View className={`px-4 py-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View className={`max-w-[85%] gap-1 rounded-2xl px-3 py-2 ${fill} ${isOwn ? 'rounded-br' : 'rounded-bl'}`}>
        {children}
      </View>
    </View>
  );
}

function Photo({ photoKey: key, label }: { photoKey: string; label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { height } = useWindowDimensions();
  const backgroundColor = useColors().border;
  const path = fillPath(mediaApi.read.path, { key });
  return (
    <>
      <Tap aria-label={label} onPress={() => setIsOpen(true)}>
        <PrivateImage path={path} label={label} style={{ ...THUMBNAIL, backgroundColor }} />
      </Tap>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <PrivateImage path={path} label={label} contentFit="contain" style={{ height: height * 0.65 }} />
        </Sheet>
      )}
    </>
  );
}

export function MessageBubble({
  message,
  isOwn,
  withName,
}: {
  message: ChatMessage;
  isOwn: boolean;
  withName: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { senderName, text, photoKey, sentAt } = message;
  return (
    <Bubble isOwn={isOwn} fill={isOwn ? 'bg-primary' : 'bg-card'}>
      {withName && !isOwn && (
        <Text variant="label" ink="blue" numberOfLines={1}>
          {senderName}
        </Text>
      )}
      {photoKey !== null && <Photo photoKey={photoKey} label={t('chat.photoFrom', { name: senderName })} />}
      {text !== null && (
        <Text selectable ink={isOwn ? 'white' : 'plain'}>
          {text}
        </Text>
      )}
      <Text variant="tiny" ink={isOwn ? 'white' : 'grey'} className="self-end">
        {format.dateTime(sentAt)}
      </Text>
    </Bubble>
  );
}

export function UnsentBubble({ message }: { message: Unsent }) {
  const { t } = useTranslation();
  const { id, text, photo, error } = message;
  return (
    <Bubble isOwn fill={error ? 'bg-tint-red' : 'bg-tint-grey'}>
      {photo && <Image source={photo.uri} alt={t('chat.photo')} style={THUMBNAIL} />}
      {!!text && <Text selectable>{text}</Text>}
      {error ? (
        <>
          <Text role="alert" variant="caption" ink="red">{`${t('chat.notSent')}. ${errorText(error)}`}</Text>
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button kind="outline" label={t('common.remove')} onPress={() => discard(id)} />
            <Button label={t('common.retry')} onPress={() => void deliver(message)} />
          </View>
        </>
      ) : (
        <Text variant="tiny" ink="grey" className="self-end">
          {t('chat.sending')}
        </Text>
      )}
    </Bubble>
  );
}
