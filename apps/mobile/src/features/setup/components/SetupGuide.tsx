import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, ProgressBar, Tap, Text } from '@/components/ui';
import { usePreferences } from '@/services/preferences';
import { useSetupSteps } from '../hooks/useSetupSteps';

interface StepProps {
  label: string;
  number: number;
  state: 'done' | 'next' | 'later' | 'locked';
  onPress: () => void;
}

const MARKS = { done: 'bg-success', next: 'bg-primary', later: 'bg-tint-grey', locked: 'bg-tint-grey' };

function Step({ label, number, state, onPress }: StepProps) {
  const { t } = useTranslation();
  const isOpen = state === 'next' || state === 'later';
  const Box = isOpen ? Tap : View;
  return (
    <Box
      {...(isOpen && { onPress, 'aria-label': label })}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-2 ${state === 'next' ? 'bg-tint-blue' : ''}`}
    >
      <View className={`h-8 w-8 items-center justify-center rounded-full ${MARKS[state]}`}>
        {state === 'done' ? (
          <View role="img" aria-label={t('common.done')}>
            <Icon name="checkmark" size={18} ink="white" />
          </View>
        ) : (
          <Text variant="label" ink={state === 'next' ? 'white' : 'grey'}>
            {number}
          </Text>
        )}
      </View>
      <Text variant="strong" ink={state === 'next' ? 'blue' : isOpen ? 'plain' : 'grey'} className="flex-1">
        {label}
      </Text>
      {isOpen && <Icon name="chevron-forward" size={18} ink={state === 'next' ? 'blue' : 'grey'} />}
    </Box>
  );
}

/** Leads an admin from an empty install to a shop that can sell, and then goes away. */
export function SetupGuide() {
  const { t } = useTranslation();
  const steps = useSetupSteps();
  const isHidden = usePreferences((preferences) => preferences.isSetupHidden);
  const next = steps?.find(({ isDone }) => !isDone);
  const hasBranch = next?.name !== 'branch';
  if (!steps || !next || (isHidden && hasBranch)) return null;

  const done = steps.filter(({ isDone }) => isDone).length;
  const progress = t('setup.progress', { done, all: steps.length });
  return (
    <Card title={t('setup.title')} action={<Text variant="caption">{progress}</Text>}>
      <ProgressBar label={progress} share={done / steps.length} />
      <View>
        {steps.map((step, index) => (
          <Step
            key={step.name}
            label={t(`setup.${step.name}`)}
            number={index + 1}
            state={step.isDone ? 'done' : step === next ? 'next' : hasBranch ? 'later' : 'locked'}
            onPress={() => router.push(step.path)}
          />
        ))}
      </View>
      {hasBranch && (
        <Button kind="link" label={t('setup.hide')} onPress={() => usePreferences.setState({ isSetupHidden: true })} />
      )}
    </Card>
  );
}
