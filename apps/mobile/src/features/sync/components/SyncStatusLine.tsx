import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { useOnline } from '@/services/connection';
import { useSyncStatus } from '@/services/till';
import { tones, type Tone } from '@/theme';

/** A shorter queue is gone in a moment, and a line that came and went with each sale would move the buttons. */
const LONG_QUEUE = 20;

function useLine(): { text: string; tone: Tone; icon: IconName } | undefined {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { waiting, failed, sent, problem } = useSyncStatus();

  if (failed > 0) return { text: t('sync.lineFailed', { failed }), tone: 'red', icon: 'alert-circle' };
  if (!isOnline) {
    const text = waiting > 0 ? t('sync.lineOffline', { waiting }) : t('sync.lineOfflineIdle');
    return { text, tone: 'orange', icon: 'cloud-offline-outline' };
  }
  if (waiting > 0 && problem) return { text: t('sync.lineStalled', { waiting }), tone: 'orange', icon: 'time-outline' };
  if (waiting === 0 || waiting + sent < LONG_QUEUE) return undefined;
  return { text: t('sync.progress', { sent, all: sent + waiting }), tone: 'blue', icon: 'cloud-upload-outline' };
}

/** Shows nothing while all is well. */
export function SyncStatusLine() {
  const line = useLine();
  if (!line) return null;
  return (
    <Tap
      aria-live="polite"
      onPress={() => router.push('/sync')}
      className={`min-h-11 flex-row items-center gap-2 px-4 ${tones[line.tone].tint}`}
    >
      <Icon name={line.icon} size={18} ink={line.tone} />
      <Text variant="label" ink={line.tone} numberOfLines={2} className="flex-1">
        {line.text}
      </Text>
      <Icon name="chevron-forward" size={16} ink={line.tone} />
    </Tap>
  );
}
