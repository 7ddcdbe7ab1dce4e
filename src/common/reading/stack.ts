import type { DocKind } from '../model/docTypes';
import { areNamesAlike, listOwnMarks, shareOwnMark } from '../model/learnedNames';
import { runForEach, type Pausable } from '../utils/pausable';
import { findAmounts } from './amounts';
import { isAddress } from './businessNames';
import { rowsOfAll } from './rows';
import type { PaperPage, PaperReading } from './types';

export type Read = (pages: readonly PaperPage[]) => Pausable<PaperReading>;

/** What a photo says when it is read by itself. */
interface Clues extends PaperReading {
  text: string;
  amounts: number[];
  /** It starts as a paper does, with an address or a phone number above any amount. */
  hasHeading: boolean;
  startsWithWords: boolean;
  /** Its total stands beside that word, and is not just the likeliest amount of a part. */
  hasTotalRow: boolean;
  /** The long numbers near its top, among which is a ticket's own. */
  serials: string[];
  times: string[];
  isLaterPage: boolean;
}

/** How surely a photo starts another paper. It takes a sure one to make a stack. */
const [SAME, LIKELY, SURE] = [0, 1, 2];
const HEADING_ROWS = 14;
const LEAST_TOP_ROWS = 4;
/** A photo with fewer characters is blank or unreadable. */
const LEAST_TEXT = 20;
const TOTAL = /^(?!.*(?:sub|sav|tax|gst|disc)).*(?:total|due)/i;
const LATER_PAGE = /\b(?:page|pg)\W{0,3}(?:[2-9]|1\d)\b/i;

const compact = (text: string): string => text.toUpperCase().replace(/\W/g, '').replace(/O/g, '0');
const differ = (one?: string, other?: string): boolean => !!one && !!other && one !== other;
const getName = ({ suggestions }: Clues): string =>
  suggestions.merchant ?? suggestions.vendor ?? '';
const lacks = ({ text }: Clues, value = ''): boolean => !text.includes(compact(value));
const lackEachOthersName = (one: Clues, other: Clues): boolean =>
  lacks(one, getName(other)) && lacks(other, getName(one));
const toCents = (amount?: string): number => Number(amount?.replace('.', ''));
const prints = ({ amounts, suggestions }: Clues, total?: string): boolean =>
  amounts.includes(toCents(total)) && total !== suggestions.tax;

function* findClues(pages: readonly PaperPage[], read: Read): Pausable<Clues> {
  const rows = (yield* rowsOfAll(pages)).map(({ text }) => text);
  const amounts = rows.map((row) => findAmounts(row).map(({ cents }) => cents));
  const firstAddress = rows.slice(0, HEADING_ROWS).findIndex(isAddress);
  const [text, top] = [rows.join('\n'), rows.slice(0, HEADING_ROWS).join('\n')];
  const reading = yield* read(pages);
  const total = toCents(reading.suggestions.total);
  return {
    ...reading,
    text: compact(text),
    amounts: amounts.flat(),
    hasHeading: firstAddress >= 0 && amounts.slice(0, firstAddress).flat().length === 0,
    startsWithWords: amounts.slice(0, LEAST_TOP_ROWS).flat().length === 0,
    hasTotalRow: rows.some((row, at) => TOTAL.test(row) && amounts[at]!.includes(total)),
    serials: top.match(/\d{5,}/g) ?? [],
    times: text.match(/\b\d\d?:[0-5]\d/g) ?? [],
    isLaterPage: LATER_PAGE.test(text) || /\b[2-9] ?of ?\d\b/i.test(top),
  };
}

/** A paper's heading is on its first photo, and its total on its last. */
function joinClues(paper: Clues, next: Clues): Clues {
  const total = next.suggestions.total ?? paper.suggestions.total;
  const suggestions = { ...next.suggestions, ...paper.suggestions, total };
  const amounts = [...paper.amounts, ...next.amounts];
  const [credit, hasTotalRow] = [
    paper.credit || next.credit,
    paper.hasTotalRow || next.hasTotalRow,
  ];
  return { ...paper, suggestions, amounts, credit, hasTotalRow, text: paper.text + next.text };
}

function areOtherBusinesses(paper: Clues, next: Clues): boolean {
  const hasOwnMarks = [paper, next].every((it) => it.hasHeading && listOwnMarks(it.marks)[0]);
  const isSameName = areNamesAlike(getName(paper), getName(next));
  return hasOwnMarks && !isSameName && !shareOwnMark(paper.marks, next.marks);
}

function compareReceipts(paper: Clues, next: Clues): number {
  const [mine, theirs] = [paper.suggestions, next.suggestions];
  const haveHeadings = paper.hasHeading && next.hasHeading;
  const haveTotals = mine.total && theirs.total;
  const isOtherDay = differ(mine.date, theirs.date);
  const [time] = next.times;
  const isOtherTime = isOtherDay || (differ(paper.times[0], time) && !paper.times.includes(time!));
  const isOtherShop = areOtherBusinesses(paper, next) && getName(next) && next.amounts[0];
  if (haveHeadings && (isOtherDay || isOtherShop)) return SURE;
  // A card slip repeats its receipt's total, with or without a tip, and has fewer other amounts.
  if (prints(paper, theirs.total) || prints(next, mine.total)) {
    const isAlike =
      getName(paper) === getName(next) && paper.amounts.length === next.amounts.length;
    const isOtherSale =
      mine.total === theirs.total
        ? isAlike && differ(paper.times.join(), next.times.join())
        : differ(mine.tax, theirs.tax);
    return haveHeadings && (isOtherSale || paper.credit !== next.credit) ? SURE : SAME;
  }
  const hasTop =
    next.hasHeading || (next.startsWithWords && getName(next) && (theirs.date ?? time));
  const isOtherTop = hasTop && (isOtherTime || lackEachOthersName(paper, next));
  if (haveTotals && (next.hasHeading || isOtherTop)) return SURE;
  if (next.hasHeading) return mine.total || getName(next) ? LIKELY : SAME;
  if (paper.hasTotalRow && next.hasTotalRow && (next.startsWithWords || getName(next)))
    return LIKELY;
  // The end of a long receipt may have a line that looks like a name, or a total.
  const startsSale = hasTop || isOtherDay || (next.startsWithWords && differ(mine.tax, theirs.tax));
  return haveTotals && startsSale ? LIKELY : SAME;
}

function compareTradePapers(paper: Clues, next: Clues): number {
  if (next.isLaterPage) return SAME;
  const [mine, theirs] = [paper.suggestions, next.suggestions];
  const areOthers = (one?: string, other?: string): boolean =>
    differ(one, other) && (lacks(next, one) || paper.credit !== next.credit);
  if (mine.invoiceNumber && theirs.invoiceNumber) {
    if (areOthers(mine.invoiceNumber, theirs.invoiceNumber)) return SURE;
    return differ(mine.amount, theirs.amount) && lacks(paper, theirs.invoiceNumber) ? LIKELY : SAME;
  }
  const isNextInSeries = (one: string): boolean =>
    lacks(next, one) &&
    next.serials.some(
      (it) => it.length === one.length && it.startsWith(one.slice(0, -3)) && lacks(paper, it),
    );
  const isOtherTicket =
    !mine.invoiceNumber &&
    (paper.serials.some(isNextInSeries) || areOthers(mine.poNumber, theirs.poNumber));
  if (next.hasHeading && (isOtherTicket || areOtherBusinesses(paper, next))) return SURE;
  return lackEachOthersName(paper, next) && (next.hasHeading || theirs.amount) ? LIKELY : SAME;
}

/**
 * The indexes of the photos at which a paper starts. A photo is the pieces that it was cut into.
 * `lieApart` says that they were seen side by side, so that a likely difference is enough.
 */
export function* findPaperStarts(
  kind: DocKind,
  photos: readonly (readonly PaperPage[])[],
  read: Read,
  lieApart = false,
): Pausable<number[]> {
  const compare = kind === 'cc_receipt' ? compareReceipts : compareTradePapers;
  const clues = yield* runForEach(photos, (photo) => findClues(photo, read));
  let paper = clues[0]!;
  const isUnread = ({ text }: Clues): boolean => text.length < LEAST_TEXT;
  const ratings = clues.slice(1).map((next, at) => {
    // In a stack, an unreadable photo is more likely a paper of its own than a part of another.
    if (isUnread(next)) return LIKELY;
    const rating = Math.max(compare(paper, next), isUnread(clues[at]!) ? LIKELY : SAME);
    paper = rating === SAME ? joinClues(paper, next) : next;
    return rating;
  });
  const isStack = lieApart || ratings.includes(SURE);
  return [0, ...ratings.flatMap((rating, at) => (isStack && rating > SAME ? at + 1 : []))];
}
