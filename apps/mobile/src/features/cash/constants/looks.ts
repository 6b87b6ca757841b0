import type { CashCategory, CashKind } from '@crm/core/cash';
import type { IconName } from '@/components/ui';

export const CATEGORY_ICONS = [
  'pricetag',
  'cube',
  'restaurant',
  'car',
  'home',
  'flash',
  'construct',
  'people',
  'phone-portrait',
  'print',
  'lock-closed',
  'cash',
] as const satisfies IconName[];

export const KIND_LOOKS = {
  income: { tone: 'green', icon: 'arrow-down' },
  expense: { tone: 'red', icon: 'arrow-up' },
} as const satisfies Record<CashKind, { tone: string; icon: IconName }>;

/** The API takes any text as an icon, so one that the app lacks shows as the first. */
export const iconOf = (icon: string | null | undefined): IconName =>
  `${CATEGORY_ICONS.find((known) => known === icon) ?? CATEGORY_ICONS[0]}-outline`;

export const toneOf = ({ kind, isTransfer }: Pick<CashCategory, 'kind' | 'isTransfer'>): 'blue' | 'green' | 'red' =>
  isTransfer ? 'blue' : KIND_LOOKS[kind].tone;
