import { isNegative, type Money } from '@crm/core/money';
import { Row, type RowProps } from '@/components/ui';
import { useFormat } from '@/hooks';

/** A movement of a driver's balance. */
export function SignedRow({ amount, ...row }: RowProps & { amount: Money | null }) {
  const format = useFormat();
  if (amount === null) return <Row {...row} />;
  return <Row {...row} value={format.signedMoney(amount)} valueInk={isNegative(amount) ? 'red' : 'green'} />;
}
