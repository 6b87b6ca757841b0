const light = {
  primary: '#2563EB',
  bar: '#2563EB',
  danger: '#DC2626',
  success: '#15803D',
  page: '#F6F7FA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  divider: '#F3F4F6',
  ink: '#111827',
  muted: '#5F6673',
  'ink-blue': '#2563EB',
  'tint-blue': '#EFF6FF',
  'ink-green': '#15803D',
  'tint-green': '#F0FDF4',
  'ink-orange': '#C2410C',
  'tint-orange': '#FFF7ED',
  'ink-red': '#B91C1C',
  'tint-red': '#FEF2F2',
  'ink-purple': '#7E22CE',
  'tint-purple': '#FAF5FF',
  'tint-grey': '#ECEEF2',
};

const dark: typeof light = {
  primary: '#2563EB',
  bar: '#1E3A8A',
  danger: '#DC2626',
  success: '#15803D',
  page: '#0B1120',
  card: '#161F31',
  border: '#2C374D',
  divider: '#202A3E',
  ink: '#F3F4F6',
  muted: '#A3ACBB',
  'ink-blue': '#7EB0FF',
  'tint-blue': '#172B52',
  'ink-green': '#5FD68B',
  'tint-green': '#12301F',
  'ink-orange': '#FDAE6B',
  'tint-orange': '#3A2412',
  'ink-red': '#FB9191',
  'tint-red': '#3D1A1F',
  'ink-purple': '#CFA5FB',
  'tint-purple': '#2E1F47',
  'tint-grey': '#242F44',
};

/** Every colour of the app. Tailwind turns these names into classes, such as `bg-card` and `text-ink-red`. */
export const palette = { light, dark };
export type Scheme = keyof typeof palette;
export type Colors = typeof light;
