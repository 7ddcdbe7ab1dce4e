import type { FieldDef } from '../../../src/common/model/docTypes';
import { parseMoney } from '../../../src/common/model/money';
import type { PageBox, PageText } from '../../../src/common/model/page';
import { nameForm, searchForm } from '../../../src/common/model/pickListSearch';
import { classifyLabel, TOTALS, type LabelKind } from '../../../src/common/reading/amountLabels';
import { findAmounts, withThousandsJoined } from '../../../src/common/reading/amounts';
import { findDates } from '../../../src/common/reading/printedDates';
import { tidy } from '../../../src/common/reading/text';

/** A line of print. `page` counts from 1, and `box` is in fractions of that page. */
export interface Place {
  page: number;
  text: string;
  box: PageBox;
}

/** A value to look for. `name` is its label in a pick list, which paper shows instead of a code. */
export interface SoughtValue extends Pick<FieldDef, 'key' | 'type'> {
  value: string;
  name?: string;
  /** It names the business whose paper this is. */
  isBusiness?: boolean;
}

const TAXES: readonly LabelKind[] = ['tax', 'taxTotal', 'totalOrTax'];
/** An amount without cents: after a currency sign, in groups of thousands, or ending its line. */
const WHOLE_AMOUNT = /(?<=[$€£] ?)\d[\d,]*(?![\d,.])|\b\d{1,3}(?:,\d{3})+(?![\d,.])|(?<=^| )\d+$/g;
/** A shorter piece of a name is found in too many other words. */
const SHORTEST_NAME = 4;

export function listLines(pageTexts: readonly PageText[]): Place[] {
  return pageTexts.flatMap(({ lines }, at) => lines.map((line) => ({ ...line, page: at + 1 })));
}

export function listCents(line: string): number[] {
  const text = tidy(line);
  const amounts = [...new Set([text, withThousandsJoined(text)])].flatMap(findAmounts);
  return amounts.map(({ cents }) => cents);
}

export function showsAmount(line: string, cents: number): boolean {
  if (!/\d/.test(line)) return false;
  const wholeAmounts = cents % 100 === 0 ? (line.match(WHOLE_AMOUNT) ?? []) : [];
  return (
    listCents(line).includes(cents) ||
    wholeAmounts.some((whole) => Number(whole.replace(/,/g, '')) * 100 === cents)
  );
}

/** Whether the words in the row of `place` say that it holds the amount of this field. */
function isLabelledFor(key: string, place: Place, lines: Place[]): boolean {
  const middle = place.box[1] + place.box[3] / 2;
  const labels = lines.filter(
    ({ page, box: [left, top, , height] }) =>
      page === place.page && left < place.box[0] && top < middle && middle < top + height,
  );
  const kind = classifyLabel([...labels, place].map(({ text }) => text).join(' '));
  return (key === 'tax' ? TAXES : TOTALS).includes(kind);
}

function findAmount({ key, value }: SoughtValue, lines: Place[]): Place | undefined {
  const money = parseMoney(value);
  const places = lines.filter(({ text }) => 'cents' in money && showsAmount(text, money.cents));
  return places.find((place) => isLabelledFor(key, place, lines)) ?? places[0];
}

/** Whole, so that job 104 is not found in 1040, nor card 4821 in 48.21. Spaces and dashes may differ. */
function showsCode(line: string, code: string): boolean {
  const characters = code.toLowerCase().match(/[\p{L}\d]/gu) ?? [];
  const gap = code.includes('.') ? '[ ./-]?' : '[ /-]?';
  const pattern = new RegExp(`(?<!\\d[.,]?)${characters.join(gap)}(?![.,]?\\d)`, 'iu');
  return characters.length > 2 && pattern.test(line);
}

/** A logo is often read as several lines, so of a business the first long word will do. */
function findName(name: string, lines: Place[], isBusiness = false): Place | undefined {
  const [whole, words] = [nameForm(name), searchForm(name).split(' ')];
  const word = (isBusiness && words.find(({ length }) => length >= SHORTEST_NAME)) || whole;
  const showsWhole = ({ text }: Place): boolean =>
    whole.length >= SHORTEST_NAME && nameForm(text).includes(whole);
  return (
    lines.find(showsWhole) ??
    lines.find(({ text }) => word && searchForm(text).split(' ').includes(word))
  );
}

/** The line that shows a value, if any does. */
export function findPlace(sought: SoughtValue, lines: Place[]): Place | undefined {
  const { type, value, name, isBusiness } = sought;
  if (type === 'money') return findAmount(sought, lines);
  if (type === 'date') {
    const listDays = (text: string): string[] =>
      findDates(tidy(text)).flatMap(({ readings }) => readings.map(({ day }) => day));
    return lines.find(({ text }) => listDays(text).includes(value));
  }
  const isCode = /\d/.test(value) && !/\p{L}{4}/u.test(value);
  const place = isCode
    ? lines.find(({ text }) => showsCode(text, value))
    : findName(value, lines, isBusiness);
  return (name && findName(name, lines, isBusiness)) || place;
}

/** What the page gives as its total, to set beside a total that it does not show. */
export function findPrintedTotal(lines: Place[]): (Place & { cents: number }) | undefined {
  const amounts = lines.flatMap((line) =>
    listCents(line.text).map((cents) => ({ ...line, cents })),
  );
  amounts.sort((one, other) => other.cents - one.cents);
  return amounts.find((place) => isLabelledFor('total', place, lines));
}
