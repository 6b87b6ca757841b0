import type { Camera } from '@crm/core/cameras';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Tap, Text } from '@/components/ui';
import { fullAddress } from '../addresses';

export function CameraTile({ camera: { id, name, pictureUrl }, onEdit }: { camera: Camera; onEdit: () => void }) {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = failedUrl === pictureUrl;

  return (
    <View className="flex-1 overflow-hidden rounded-2xl bg-card">
      <Tap aria-label={name} onPress={() => router.push(`/cameras/${id}`)}>
        <View className="aspect-video items-center justify-center gap-1 bg-tint-grey">
          <Icon name={hasFailed ? 'videocam-off-outline' : 'videocam-outline'} size={28} />
          {hasFailed ? (
            <Text variant="caption">{t('cameras.noPicture')}</Text>
          ) : (
            <Image
              source={fullAddress(pictureUrl)}
              alt={name}
              cachePolicy="none"
              onError={() => setFailedUrl(pictureUrl)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View className="min-h-12 justify-center py-1 pl-3 pr-11">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
        </View>
      </Tap>
      <IconButton
        icon="create-outline"
        label={t('cameras.editNamed', { name })}
        onPress={onEdit}
        className="absolute bottom-0.5 right-0"
      />
    </View>
  );
}
