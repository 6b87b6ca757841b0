import { useState } from 'react';
import { daysUpTo } from '@/components/form';
import { useFormat } from '@/hooks';

/** A period that ends today: the props of its picker, and the query that asks for it. */
export function useParkPeriod(days: number) {
  const { today, timezone, language } = useFormat();
  const [value, onChange] = useState(() => daysUpTo(today(), days));
  return { picker: { value, onChange }, query: { ...value, timezone, language } };
}

export type ParkPeriod = ReturnType<typeof useParkPeriod>;
