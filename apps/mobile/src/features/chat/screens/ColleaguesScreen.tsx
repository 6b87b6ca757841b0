import { chatApi } from '@crm/core/chat';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBox } from '@/components/form';
import { List, Screen } from '@/components/layout';
import { Avatar, ErrorNotice, Row } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { usePages } from '@/services/queries';

export function ColleaguesScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const colleagues = usePages(chatApi.colleagues, { query: { q } });
  const open = useAction(async (userId: string) => {
    const room = await api(chatApi.direct, { body: { userId } });
    router.replace(`/chat/${room.id}`);
  });

  return (
    <Screen title={t('chat.newThread')} scroll={false}>
      <View className="gap-3 px-4 pt-4">
        <SearchBox value={q} onChangeText={setQ} maxLength={120} />
        <ErrorNotice error={open.error} />
      </View>
      <List
        rows={colleagues}
        keyOf={({ id }) => id}
        row={({ id, name }) => <Row leading={<Avatar name={name} />} title={name} onPress={() => open.run(id)} />}
        blank={{ icon: 'people-outline', hint: t(q ? 'common.nothingFound' : 'chat.noColleagues') }}
      />
    </Screen>
  );
}
