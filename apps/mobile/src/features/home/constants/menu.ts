import type { IconName } from '@/components/ui';
import type { texts } from '@/locales';
import type { Tone } from '@/theme';

type Label = keyof typeof texts.home;

export interface MenuEntry {
  path: string;
  label: Label;
  icon: IconName;
  tone: Tone;
}

export const MENU: { title: Label; forAdmins: boolean; entries: MenuEntry[] }[] = [
  {
    title: 'oversight',
    forAdmins: true,
    entries: [
      { path: '/review', label: 'review', icon: 'checkmark-done-outline', tone: 'green' },
      { path: '/analytics', label: 'analytics', icon: 'bar-chart-outline', tone: 'purple' },
      { path: '/cameras', label: 'cameras', icon: 'videocam-outline', tone: 'blue' },
      { path: '/fleet', label: 'fleet', icon: 'car-outline', tone: 'orange' },
      { path: '/payme', label: 'payme', icon: 'card-outline', tone: 'green' },
    ],
  },
  {
    title: 'work',
    forAdmins: false,
    entries: [
      { path: '/shifts', label: 'shifts', icon: 'document-text-outline', tone: 'blue' },
      { path: '/payroll', label: 'payroll', icon: 'cash-outline', tone: 'green' },
      { path: '/chat', label: 'chat', icon: 'chatbubbles-outline', tone: 'purple' },
    ],
  },
  {
    title: 'management',
    forAdmins: true,
    entries: [
      { path: '/catalog', label: 'catalog', icon: 'cube-outline', tone: 'blue' },
      { path: '/cash-categories', label: 'cashCategories', icon: 'pricetags-outline', tone: 'orange' },
      { path: '/branches', label: 'branches', icon: 'storefront-outline', tone: 'purple' },
      { path: '/staff', label: 'staff', icon: 'id-card-outline', tone: 'green' },
    ],
  },
  {
    title: 'thisPhone',
    forAdmins: false,
    entries: [
      { path: '/sync', label: 'sync', icon: 'sync-outline', tone: 'blue' },
      { path: '/settings', label: 'settings', icon: 'settings-outline', tone: 'grey' },
    ],
  },
];
