import { runForEach, type Pausable } from '../../utils/pausable';
import { formatCents } from '../../model/money';
import { TOTALS } from '../amountLabels';
import { ofKind } from '../sums';
import type { PaperPage, PaperReading, ReadingContext } from '../types';
import { findAmount } from './amount';
import { splitIntoCells } from './cells';
import { findCharges } from './charges';
import { findInvoiceDate } from './date';
import { findInvoiceNumber, findPoNumber } from './numbers';
import { isCreditTitle, ownPart } from './title';
import { findVendor } from './vendor';

export function* readInvoice(
  recognized: readonly PaperPage[],
  context: ReadingContext,
): Pausable<PaperReading> {
  const pages = yield* runForEach(recognized, splitIntoCells);
  const [cells, first = []] = [pages.flatMap(ownPart), pages[0]];
  const charges = yield* findCharges(cells);
  const amount = yield* findAmount(charges);
  const printings = charges.filter(({ cents }) => cents === amount);
  const totals = ofKind(printings, ...TOTALS);
  const minuses = (totals.length > 0 ? totals : printings).map(({ hasMinus }) => hasMinus);
  const credit = first.some(isCreditTitle) || (minuses.length > 0 && minuses.every(Boolean));
  const { name, marks } = yield* findVendor(pages, context.vendors);
  const invoiceNumber = yield* findInvoiceNumber(cells, credit);
  const suggestions = {
    vendor: name,
    invoiceNumber,
    date: yield* findInvoiceDate(cells, context, credit),
    amount: amount === undefined ? undefined : formatCents(amount),
    poNumber: yield* findPoNumber(cells, invoiceNumber),
  };
  return { suggestions, credit, marks };
}

/** A ticket is photographed when the goods arrive, so it counts as received today. */
export function* readTicket(
  recognized: readonly PaperPage[],
  context: ReadingContext,
): Pausable<PaperReading> {
  const pages = yield* runForEach(recognized, splitIntoCells);
  const { name, marks } = yield* findVendor(pages, context.vendors);
  const poNumber = yield* findPoNumber(pages.flat());
  const suggestions = { vendor: name, poNumber, receivedDate: context.today };
  return { suggestions, credit: false, marks };
}
