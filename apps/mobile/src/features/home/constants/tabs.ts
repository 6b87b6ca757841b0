export const TABS = [
  { name: 'sales', icon: 'cart' },
  { name: 'cash', icon: 'wallet' },
  { name: 'debts', icon: 'people' },
  { name: 'tasks', icon: 'checkbox' },
  { name: 'more', icon: 'grid' },
] as const;
