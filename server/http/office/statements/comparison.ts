import { formatMoney } from '../../../office/documentView';
import type { FixableKey } from '../../../office/statements/tieFix';
import { toDayNumber } from '../../../office/statements/dayNumbers';
import type { Difference } from '../../../office/statements/matching/differences';
import type { ChargeRow, ComparedReceipt } from '../../../office/statements/report';
import { formatCount } from '../render';

/** A value as the statement and the receipt have it. */
interface ComparedValue {
  label: string;
  charged: string;
  onReceipt: string;
  /** How they differ, if that matters. */
  note?: string;
  /** The field that the clerk may set to the statement's value. */
  fix?: FixableKey;
}

function describeAmounts(charge: ChargeRow, { cents, differences }: ComparedReceipt): string {
  const more = charge.cents - cents;
  const percent = Math.round((100 * more) / cents);
  if (differences.includes('tip')) return `A tip of ${formatMoney(more)} (${percent}%)?`;
  return `Charged ${formatMoney(Math.abs(more))} ${more > 0 ? 'more' : 'less'}`;
}

export function compareValues(charge: ChargeRow, receipt: ComparedReceipt): ComparedValue[] {
  const differs = (...ways: Difference[]): boolean =>
    ways.some((way) => receipt.differences.includes(way));
  const days = Math.abs(toDayNumber(charge.day) - toDayNumber(receipt.day));
  return [
    {
      label: 'Total',
      charged: formatMoney(charge.cents),
      onReceipt: formatMoney(receipt.cents),
      ...(differs('tip', 'total') && { note: describeAmounts(charge, receipt), fix: 'total' }),
    },
    {
      label: 'Date',
      charged: charge.day,
      onReceipt: receipt.day,
      ...(differs('date') && { note: `${formatCount(days, 'day')} apart`, fix: 'date' }),
    },
    {
      label: 'Merchant',
      charged: charge.description,
      onReceipt: receipt.merchant,
      ...(differs('merchant') && { note: 'Another name' }),
    },
    {
      label: 'Card',
      charged: charge.last4,
      onReceipt: receipt.last4,
      ...(differs('card') && { note: 'Another card', fix: charge.last4 ? 'last4' : undefined }),
    },
    {
      label: 'Person',
      charged: charge.holder?.displayName ?? charge.cardName,
      onReceipt: receipt.sender.displayName,
      ...(differs('sender') && { note: 'Another sender' }),
    },
  ];
}
