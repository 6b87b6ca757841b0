import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionSheet } from '@/components/form';
import { Icon, Tap, Text } from '@/components/ui';
import { selectBranch, useBranch, useBranches } from '@/services/till';

/** A tab's title over the current branch. For those with several branches it is also the way to another. */
export function BranchTitle({ title }: { title: string }) {
  const { t } = useTranslation();
  const branch = useBranch();
  const branches = useBranches();
  const [isChoosing, setIsChoosing] = useState(false);
  const canSwitch = branches.length > 1;
  const Box = canSwitch ? Tap : View;

  return (
    <>
      <Box
        {...(canSwitch && {
          'aria-label': t('shifts.switchBranch', { name: branch?.name }),
          onPress: () => setIsChoosing(true),
        })}
        className="min-h-11 flex-1 justify-center px-2.5"
      >
        <Text variant="title" ink="white" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {branch && (
          <View className="flex-row items-center gap-1">
            <Text variant="caption" ink="white" numberOfLines={1} className="shrink">
              {branch.name}
            </Text>
            {canSwitch && <Icon name="chevron-down" size={14} ink="white" />}
          </View>
        )}
      </Box>
      {isChoosing && (
        <OptionSheet
          title={t('common.branch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branch?.id}
          onChange={(id) => void selectBranch(id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
