import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { groupName, parentOf, useSubgroups } from '../hooks/useGrid';

const MOST_CHIPS = 100;

/** Shows the groups below the chosen one or, where there are none, those beside it. */
export const GroupChips = memo(function GroupChips({
  group,
  onChange,
}: {
  group: string;
  onChange: (group: string) => void;
}) {
  const { t } = useTranslation();
  const subgroupsOf = useSubgroups();
  const level = subgroupsOf(group).length > 0 ? group : parentOf(group);
  const groups = subgroupsOf(level).slice(0, MOST_CHIPS);
  if (groups.length === 0 && group === '') return null;

  return (
    <View className="px-3">
      <ChipRow key={level}>
        {level !== '' && (
          <Chip
            icon="chevron-back"
            label={groupName(parentOf(level)) || t('common.all')}
            onPress={() => onChange(parentOf(level))}
          />
        )}
        {[level, ...groups].map((path) => (
          <Chip
            key={path}
            label={groupName(path) || t('common.all')}
            selected={path === group}
            onPress={() => onChange(path)}
          />
        ))}
      </ChipRow>
    </View>
  );
});
