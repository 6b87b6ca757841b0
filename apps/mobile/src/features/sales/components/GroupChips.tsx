import { groupName, groupTree, parentOf } from '@crm/core/catalog';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { useShelfEdition } from '@/services/till';

const MOST_CHIPS = 100;

/** Shows the groups below the chosen one or, where there are none, those beside it. */
export function GroupChips({ group, onChange }: { group: string; onChange: (group: string) => void }) {
  const { t } = useTranslation();
  const { shelf, edition } = useShelfEdition();
  const tree = useMemo(() => (edition ? groupTree(shelf) : undefined), [shelf, edition]);
  const level = tree?.has(group) ? group : parentOf(group);
  const groups = tree?.get(level)?.slice(0, MOST_CHIPS) ?? [];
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
}
