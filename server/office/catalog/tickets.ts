import { nameForm } from '../../../src/common/model/pickListSearch';
import type { DocumentRecord } from '../../store/record';

/** Equal for documents of one vendor and purchase order. `PO-0042` is order 42. */
export function buildPurchaseKey({ fieldValues }: DocumentRecord): string | null {
  const vendor = nameForm(fieldValues.vendor ?? '');
  const order = nameForm(fieldValues.poNumber ?? '').replace(/^(po)?0*(?=\d)/, '');
  return vendor && order ? `${vendor} ${order}` : null;
}

/** The row `ticket` is a receiver ticket for the row `catalog`. The plus leaves the index of kinds unused. */
export const IS_TICKET = `ticket.purchase = catalog.purchase AND +ticket.kind = 'ap_receiver'
    AND ticket.replaced = 0 AND ticket.voided = 0`;
