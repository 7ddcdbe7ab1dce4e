import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { chooseReading } from '../dateChoice';
import { Tally } from '../evidence';
import { findDates, type Order, type PrintedDate } from '../printedDates';
import { loosely, toPlainWords } from '../text';
import type { ReadingContext } from '../types';
import { above, type Cell, findCellToLeft, sharedWidth } from './cells';
import { headsItems, label, findLabelledValues, labelWordAt } from './labels';
import { TITLE } from './title';

const LEAST_SCORE = 2;
const LEAST_LEAD = 0.4;
/** How far down the first page, in cells, a date with no label can be the paper's own. */
const HEADER_CELLS = 30;

// With its spaces gone, `Date Dec 3` starts as `Dated` does.
const LABELS = [
  label(
    6,
    /(?:INVOICE|[I1L]NV|CREDIT(?:MEMO|NOTE)?|MEMO)(?:(NO))?(?:DATE(?:D(?!EC))?|DT)|DATE(?:OF)?INVOICED?|INVOICED(?:ON)?/,
  ),
  label(
    5,
    /(?:ISSUED?|BILL(?:ING)?|DOCUMENT|DOC)DATE|DATE(?:OFISSUE|ISSUED|BILLED)|ISSUED(?:ON)?|BILLEDON/,
  ),
  label(4, /(?:STATEMENT|APPLICATION|TRANSACTION|SALE|TAX|POSTING)DATE|SOLDON|DATE(?:OFSALE|SOLD)/),
  label(0, /DATE(?:DUE|SHIP|ORD|REQ|OUT|IN:?$|OF|PAID|DELIV|REC|PROM|PRINT|COMPL|RET|RANGE)/),
  label(3.5, /DATE(?:TIME|D(?!EC))?/),
];
const OTHER_EVENT = loosely(
  /(?:DUE|SHIP[A-Z]*|ORDER(?:ED)?|ORD|DELIVERY|SERVICE|ORIG[A-Z]*|PREV[A-Z]*|LAST|PAYMENT|DISC[A-Z]*|START|END|PRINT[A-Z]*|CONTRACT|REQ[A-Z]*|\bP O|\bTO|TICKET|WORK|RETURN|NEXT)(?: NO| NUMBER)?$/,
);

function dateAtStart(text: string): PrintedDate | undefined {
  // A weekday, or the number that shares the label, may come first.
  return findDates(text).find(({ start }) =>
    /^(?:[a-z]{3,6}(?:day)?,? ?|on |\S+ \/ )?$/i.test(text.slice(0, start)),
  );
}

/** A date that can be read in one order only shows the order of the paper's other dates. */
function* provenOrder(cells: readonly Cell[]): Pausable<Order | undefined> {
  const dates = yield* flatMapWithPauses(cells, ({ text }) =>
    /\d[/.]\d\d?[/.]\d\d/.test(text) ? findDates(text) : [],
  );
  const orders = new Set(
    dates
      .map(({ readings }) =>
        readings.filter(({ order, repaired }) => !repaired && order !== 'yearFirst'),
      )
      .flatMap((readings) => (readings.length === 1 ? (readings[0]?.order ?? []) : [])),
  );
  return orders.size === 1 ? Array.from(orders)[0] : undefined;
}

function standsAlone(cell: Cell): boolean {
  const [left, over] = [findCellToLeft(cell), above(cell)];
  const isLabel = (other: Cell | undefined): boolean =>
    !!other &&
    !/\d/.test(other.text) &&
    !TITLE.test(toPlainWords(other.text)) &&
    (labelWordAt(other.text) >= 0 || /:$|period|thr/i.test(other.text));
  return (
    !isLabel(over) &&
    !(
      left &&
      -sharedWidth(left, cell) < 15 * cell.height &&
      (isLabel(left) || /^[a-z ]{3,16}$/i.test(left.text))
    )
  );
}

/** The day on which the invoice was issued. */
export function* findInvoiceDate(
  cells: readonly Cell[],
  context: ReadingContext,
  credit: boolean,
): Pausable<string | undefined> {
  const order = yield* provenOrder(cells);
  const tally = new Tally<string>();
  const add = (date: PrintedDate, reason: string, weight: number): void => {
    const { day, repaired } = chooseReading(date, context, order) ?? {};
    if (day && weight > 0 && !repaired) tally.add(day, reason, weight);
  };
  for (const { value, weight, label: cell, place } of yield* findLabelledValues(cells, {
    labels: LABELS,
    notAfter: OTHER_EVENT,
    parse: dateAtStart,
  })) {
    const over = place === 'below' && /^date$/i.test(cell.text) ? above(cell) : undefined;
    const isSecondLine =
      over && !over.text.includes(' ') && OTHER_EVENT.test(toPlainWords(over.text));
    if (isSecondLine || (place === 'below' && weight < 4 && headsItems(cell))) continue;
    // On a credit memo, `Invoice date` may be that of the invoice that is credited.
    add(value, 'label', credit && /inv/i.test(cell.text) ? 2.5 : weight);
    if (cell.index < HEADER_CELLS) add(value, 'in the header', 0.5);
  }
  for (const cell of cells.slice(0, HEADER_CELLS)) {
    const [date] = findDates(cell.text);
    const before = toPlainWords(cell.text.slice(0, date?.start));
    const isAfterNumber = /^(?:INVOICE|NO|CREDIT MEMO) .*\d(?: OF| ON| DATED)?$/.test(before);
    const isWhole = date && dateAtStart(cell.text) && cell.text.length - date.end < 10;
    if (date && (isAfterNumber || (isWhole && standsAlone(cell)))) add(date, 'label', 2);
  }
  return tally.winner(LEAST_SCORE, LEAST_LEAD);
}
