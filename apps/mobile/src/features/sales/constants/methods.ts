import type { Method } from '@crm/core/sales';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const METHOD_LOOKS: Record<Method, { icon: IconName; tone: Tone }> = {
  cash: { icon: 'cash-outline', tone: 'green' },
  card: { icon: 'card-outline', tone: 'blue' },
  terminal: { icon: 'calculator-outline', tone: 'purple' },
  debt: { icon: 'time-outline', tone: 'orange' },
};

export const METHODS = (Object.keys(METHOD_LOOKS) as Method[]).map((method) => ({ method, ...METHOD_LOOKS[method] }));
