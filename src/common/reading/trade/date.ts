import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { chooseReading } from '../dateChoice';
import { Tally } from '../evidence';
import { findDates, type Order, type PrintedDate } from '../printedDates';
import { loosely } from '../text';
import type { ReadingContext } from '../types';
import { above, type Cell } from './cells';
import { findLabelledValues, followsLabel, headsItems, isHeading, label } from './labels';

const LEAST_SCORE = 2;
const LEAST_LEAD = 0.4;
/** How far down the first page, in cells, a date with no label can be the paper's own. */
const HEADER_CELLS = 30;

// With its spaces gone, `Date Dec 3` starts as `Dated` does.
const LABELS = [
  label(6, /(?:INVOICE|[I1L]NV|CREDIT(?:MEMO|NOTE)?|MEMO)(?:(NO))?(?:DATE(?:D(?!EC))?|DT)/),
  label(6, /DATE(?:OF)?INVOICED?|INVOICED(?:ON)?/),
  label(5, /(?:ISSUED?|BILL(?:ING)?|DOCUMENT|DOC)DATE|DATE(?:OFISSUE|ISSUED|BILLED)/),
  label(5, /ISSUED(?:ON)?|(?:BILLED|SUBMITTED)ON/),
  label(4, /(?:STATEMENT|APPLICATION|TRANSACTION|SALE|TAX|POSTING)DATE|SOLDON|DATE(?:OFSALE|SOLD)/),
  label(2, /DATEPAID/),
  label(0, /DATE(?:DUE|SHIP|ORD|REQ|OUT|IN:?$|OF|DELIV|REC|PROM|PRINT|COMPL|RET|RANGE)/),
  label(3.5, /DATE(?:TIME|D(?!EC))?/),
];
const OTHER_EVENT = loosely(
  /(?:DUE|SHIP[A-Z]*|ORDER(?:ED)?|ORD|DELIVERY|SERVICE|ORIG[A-Z]*|PREV[A-Z]*|LAST|PAYMENT|DISC[A-Z]*|START|END|PRINT[A-Z]*|CONTRACT|REQ[A-Z]*|\bP O|\bTO|TICKET|WORK|RETURN|NEXT|REFERENCE|NOTE)(?: NO| NUMBER)?$/,
);

function findDateAtStart(text: string): PrintedDate | undefined {
  // A weekday, or the number that shares the label, may come first.
  return findDates(text).find(({ start }) =>
    /^(?:[a-z]{3,6}(?:day)?,? ?|on |\S+ ?\/ ?)?$/i.test(text.slice(0, start)),
  );
}

/** A date that can be read in one order only shows the order of the paper's other dates. */
function* findProvenOrder(cells: readonly Cell[]): Pausable<Order | undefined> {
  const orders = yield* flatMapWithPauses(cells, ({ text }) =>
    (/\d[/.]\d\d?[/.]\d\d/.test(text) ? findDates(text) : []).flatMap(({ readings }) => {
      const [one, other] = readings.filter((it) => !it.repaired && it.order !== 'yearFirst');
      return one?.order && !other ? one.order : [];
    }),
  );
  return new Set(orders).size === 1 ? orders[0] : undefined;
}

/** A letter's date stands alone, after its town or after the invoice's number. */
function findUnlabelledDate(cell: Cell): PrintedDate | undefined {
  const [date, other] = findDates(cell.text);
  if (!date || other || cell.text.length - date.end >= 10) return undefined;
  const before = cell.text.slice(0, date.start);
  if (/^(?:invoice|no|credit memo)\b.*\d\W*(?:of|on|dated)? ?$/i.test(before)) return date;
  const isAlone = /^(?:[A-Z][a-z]+, ?)?$/.test(before);
  return isAlone && !followsLabel(cell) && !isHeading(above(cell)) ? date : undefined;
}

/** The day on which the invoice was issued. */
export function* findInvoiceDate(
  cells: readonly Cell[],
  context: ReadingContext,
  credit: boolean,
): Pausable<string | undefined> {
  const order = yield* findProvenOrder(cells);
  const tally = new Tally<string>();
  const add = (date: PrintedDate, reason: string, weight: number): void => {
    const { day, repaired } = chooseReading(date, context, order) ?? {};
    if (day && weight > 0 && !repaired) tally.add(day, reason, weight);
  };
  const rules = { labels: LABELS, notAfter: OTHER_EVENT, parse: findDateAtStart };
  for (const { value, weight, label: cell, place } of yield* findLabelledValues(cells, rules)) {
    if (place === 'below' && weight < 4 && headsItems(cell)) continue;
    // On a credit memo, `Invoice date` may be that of the invoice that is credited.
    add(value, 'label', credit && /inv/i.test(cell.text) ? 2.5 : weight);
    if (cell.index < HEADER_CELLS) add(value, 'in the header', 0.5);
  }
  const unlabelled = cells.slice(0, HEADER_CELLS).flatMap((cell) => findUnlabelledDate(cell) ?? []);
  unlabelled.forEach((date, at) => add(date, 'label', at === 0 ? 2.5 : 2));
  return tally.winner(LEAST_SCORE, LEAST_LEAD);
}
