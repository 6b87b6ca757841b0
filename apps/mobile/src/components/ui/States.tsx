import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '@/services/i18n';
import { tones, type Tone } from '@/theme';
import { Button, Tap, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Skeleton({ rows = 6 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-2xl bg-card p-3">
          <View className="h-11 w-11 rounded-xl bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded bg-border" />
            <View className="h-3 w-2/5 rounded bg-border" />
          </View>
        </View>
      ))}
    </View>
  );
}

export interface BlankProps {
  icon: IconName;
  hint: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress'> | false;
}

/** Where there is nothing to show: one line on why, and what to do next. */
export function Blank({ icon, hint, tone = 'grey', action }: BlankProps) {
  return (
    <View className="items-center gap-3 px-6 py-10">
      <View className={`h-[72px] w-[72px] items-center justify-center rounded-full ${tones[tone].tint}`}>
        <Icon name={icon} size={36} ink={tone} />
      </View>
      <Text ink="grey" className="text-center">
        {hint}
      </Text>
      {action && <Button {...action} className="min-w-40" />}
    </View>
  );
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Blank
      icon="cloud-offline-outline"
      tone="red"
      hint={errorText(error)}
      action={onRetry && { label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function Notice({ text, title, tone = 'blue', icon, onPress, trailing }: NoticeProps) {
  const Box = onPress ? Tap : View;
  const isWarning = tone === 'red' || tone === 'orange';
  return (
    <Box
      {...(onPress ? { onPress: () => onPress() } : { role: isWarning ? 'alert' : 'status' })}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-xl px-3 py-2 ${tones[tone].tint}`}
    >
      <Icon name={icon ?? (isWarning ? 'alert-circle' : 'information-circle')} size={20} ink={tone} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" ink={tone}>
            {title}
          </Text>
        )}
        <Text variant={title === undefined ? 'label' : 'caption'} ink={tone}>
          {text}
        </Text>
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} ink={tone} />}
    </Box>
  );
}

/** Shows nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="red" text={errorText(error)} /> : null;
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data or the failure. Data that could not be refreshed stays, under the error. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  if (data === undefined) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={4} />;
  return (
    <>
      <ErrorNotice error={error} />
      {children(data)}
    </>
  );
}

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-tint-grey"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
