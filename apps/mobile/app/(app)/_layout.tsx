export { SignedInStack as default } from '@/features/home';

export const unstable_settings = { anchor: '(tabs)' };
