import type { Point } from '../../../src/common/scan/geometry';
import type { Chance, Colour } from './chance';
import { FACES, type Sheet, type Style } from './sheet';

export const FEATURES = ['header', 'footer', 'panel', 'total', 'stamp', 'note'] as const;
export type Feature = (typeof FEATURES)[number];

export interface Design {
  /** In the paper's own units. */
  size: Point;
  draw(sheet: Sheet): void;
}

export interface DesignChoice {
  features: readonly Feature[];
  /** Printed on a receipt, in the row under the total or further down. */
  cardNumber?: string;
}

const VENDORS = ['Birch Lane Supply', 'Kestrel Rentals', 'Orchard Fuel', 'Tern Hardware'];
const ITEMS = ['Hex bolts', 'Pipe clamp', 'Rebar ties', 'Saw blade', 'Primer', 'Drain rock'];
const NOTES = ['Job 2417', 'Ask Dana', 'Paid cash', 'PO 5530', 'Truck 12'];
const NOTE_COLOURS: Colour[] = [
  [250, 235, 110],
  [250, 140, 180],
  [120, 205, 240],
  [160, 230, 110],
  [250, 165, 70],
];
const WHITE: Colour = [245, 245, 242];
const BLACK: Colour = [28, 28, 32];

const formatAmount = (cents: number): string => (cents / 100).toFixed(2);

/** White or black, whichever a designer would print on this ground. */
function chooseInk([red, green, blue]: Colour): Colour {
  return 0.3 * red + 0.59 * green + 0.11 * blue < 140 ? WHITE : BLACK;
}

function choosePaper(chance: Chance): Colour {
  return chance.colour(232, 250, chance.happens(0.2) ? 0.4 : 0.05);
}

/** Stamps the paper at this place, and sticks a note over one of its edges. */
function addMarks(
  sheet: Sheet,
  chance: Chance,
  { features }: DesignChoice,
  size: Point,
  blank: Point,
): void {
  const face = 'Sans-Bold';
  if (features.includes('stamp')) {
    const ink = chance.pick<Colour>([
      [200, 40, 40],
      [40, 60, 170],
      [30, 120, 70],
    ]);
    const stamp = sheet.turnAt(blank, chance.between(-15, 15));
    for (const y of [-32, 12]) stamp.fill(-85, y, 170, 3, ink);
    stamp.print(chance.pick(['PAID', 'RECEIVED']), 0, 0, {
      face,
      size: 28,
      ink,
      part: 'stamp',
      anchor: 0.5,
    });
  }
  if (!features.includes('note')) return;
  // The note covers only the margin, so that every word drawn can be seen.
  const along = chance.between(0.15, 0.85);
  const centre = chance.pick<Point>([
    [-80, along * size[1]],
    [size[0] + 80, along * size[1]],
    [along * size[0], -80],
    [along * size[0], size[1] + 80],
  ]);
  const note = sheet.turnAt(centre, chance.between(-8, 8));
  note.fill(-90, -90, 180, 180, chance.pick(NOTE_COLOURS));
  const ink = chance.pick<Colour>([BLACK, [30, 45, 140], [90, 90, 95]]);
  const style: Style = {
    face: 'Sans',
    size: chance.between(20, 30),
    ink,
    part: 'note',
    anchor: 0.5,
  };
  for (let row = chance.whole(1, 3); row > 0; row--)
    note.print(chance.pick(NOTES), 0, row * 42 - 75, style);
}

/** Prints rows of items from `top` on, and returns their sum in cents. */
function printItems(
  sheet: Sheet,
  chance: Chance,
  [left, right, top]: number[],
  count: number,
  style: Style,
): number {
  let sum = 0;
  for (let row = 0; row < count; row++) {
    const [cents, y] = [chance.whole(99, 19999), top! + row * 1.6 * style.size];
    sheet.print(chance.pick(ITEMS), left!, y, style);
    sheet.print(formatAmount(cents), right!, y, { ...style, anchor: 1 });
    sum += cents;
  }
  return sum;
}

/** A letter-size sheet. Its coloured areas reach its edges, or leave a printer's margin. */
export function designInvoice(chance: Chance, choice: DesignChoice): Design {
  const [width, length] = [850, 1100];
  function draw(sheet: Sheet): void {
    const paper = choosePaper(chance);
    const brand = chance.colour(25, chance.pick([110, 240]));
    const edge = chance.pick([0, 0, 14, 26]);
    const [face, size] = [chance.pick(FACES), chance.between(12, 17)];
    const body: Style = { face, size, ink: chance.colour(15, 80, 0.4), part: 'body' };
    const paint = (part: Feature, ...box: [number, number, number, number]): Style => {
      if (!choice.features.includes(part)) return body;
      const ground = chance.happens(0.8) ? brand : chance.colour(25, 240);
      sheet.fill(...box, ground);
      return { ...body, ink: chooseInk(ground), part };
    };
    sheet.fill(0, 0, width, length, paper);

    let [left, right] = [55, width - 55];
    if (choice.features.includes('panel')) {
      const [span, isLeft] = [chance.between(190, 250), chance.happens(0.6)];
      const start = isLeft ? edge : width - edge - span;
      const style = paint('panel', start, edge, span, length - 2 * edge);
      const top = chance.between(260, 700);
      ['Account 40917', 'Terms net 30', '555-0142', 'Due 02/04/2027']
        .slice(chance.whole(0, 3))
        .forEach((text, row) => sheet.print(text, start + 28, top + row * 3 * size, style));
      [left, right] = isLeft ? [start + span + 25, right] : [left, start - 25];
    }
    const header = paint('header', edge, edge, width - 2 * edge, chance.between(125, 190));
    const isFull = header !== body;
    const title: Style = {
      ...header,
      face: chance.happens(0.5) ? `${face}-Bold` : face,
      size: chance.between(22, isFull ? 48 : 36),
    };
    sheet.print(chance.pick(VENDORS), isFull ? 55 : left, 75, title);
    sheet.print(`Invoice ${chance.whole(10000, 99999)}`, isFull ? width - 55 : right, 110, {
      ...header,
      anchor: 1,
    });
    sheet.print('Date 01/05/2027', left, 250, body);

    const count = chance.whole(2, 16);
    const sum = printItems(sheet, chance, [left, right, 310], count, body);
    const y = chance.between(350 + count * 1.6 * size, 880);
    const total = paint('total', right - 290, y - 32, 305, 52);
    sheet.print(`Total due $${formatAmount(sum)}`, right, y, {
      ...total,
      size: 1.3 * size,
      anchor: 1,
    });
    const depth = chance.between(60, 120);
    const footer = paint('footer', edge, length - edge - depth, width - 2 * edge, depth);
    const remit = chance.pick(['Remit to PO Box 88, Salem OR', 'Thank you', 'Page 1 of 1']);
    sheet.print(remit, left, length - edge - depth / 2, footer);
    addMarks(sheet, chance, choice, [width, length], [left + 100, 900]);
  }
  return { size: [width, length], draw };
}

/** A till's slip, or with `isScreen` a phone that shows one in dark mode. */
export function designReceipt(chance: Chance, choice: DesignChoice, isScreen: boolean): Design {
  const [width, size, count] = [420, chance.between(18, 24), chance.whole(2, 9)];
  const pitch = 1.6 * size;
  const length = Math.max(isScreen ? 880 : 0, (count + 10) * pitch + 130);
  function draw(sheet: Sheet): void {
    const paper = isScreen ? chance.colour(8, 45, 0.4) : choosePaper(chance);
    const ink = isScreen ? chance.colour(190, 250, 0.1) : chance.colour(15, 90, 0.2);
    const body: Style = {
      face: chance.pick([...FACES, 'SansMono', 'SansMono']),
      size,
      ink,
      part: 'body',
    };
    const brand = isScreen ? chance.colour(50, 250) : chance.colour(25, 90);
    const edge = chance.pick([0, 16]);
    const paint = (part: Feature, top: number, height: number): Style => {
      if (!choice.features.includes(part)) return body;
      sheet.fill(edge, top, width - 2 * edge, height, brand);
      return { ...body, ink: chooseInk(brand), part };
    };
    if (isScreen) sheet.fill(-14, -24, width + 28, length + 48, [14, 14, 16]);
    sheet.fill(0, 0, width, length, paper);
    const [left, right] = [32, width - 32];
    sheet.print(chance.pick(VENDORS), width / 2, 62, {
      ...paint('header', edge, 80),
      size: 1.25 * size,
      anchor: 0.5,
    });
    sheet.print('01/05/2027 09:41', left, 100 + pitch, body);
    const sum = printItems(sheet, chance, [left, right, 100 + 2.5 * pitch], count, body);
    const y = 100 + (count + 3) * pitch;
    const total = paint('total', y - 1.15 * size, pitch);
    sheet.print('TOTAL', left, y, total);
    sheet.print(formatAmount(sum), right, y, { ...total, anchor: 1 });
    const card = choice.cardNumber ? { ...body, part: 'card' } : body;
    sheet.print(choice.cardNumber ?? 'VISA ****4821', left, y + chance.pick([1, 2]) * pitch, card);
    sheet.print(`AUTH ${chance.whole(100000, 999999)}`, left, y + 3 * pitch, body);
    sheet.print('Thank you', width / 2, length - 42, {
      ...paint('footer', length - 80, 80 - edge),
      anchor: 0.5,
    });
    if (!isScreen) addMarks(sheet, chance, choice, [width, length], [width / 2, y + 5.2 * pitch]);
  }
  return { size: [width, length], draw };
}

/** A number that passes Luhn's check, grouped as one of the card brands prints it. */
export function inventCardNumber(chance: Chance): string {
  const start = chance.pick(['4', '4', '51', '55', '6011', '37']);
  const groups = start === '37' ? [4, 6, 5] : [4, 4, 4, 4];
  const digits = [...start].map(Number);
  while (digits.length < (start === '37' ? 14 : 15)) digits.push(chance.whole(0, 9));
  const sum = digits.reduce((total, digit, at) => {
    const doubled = (digits.length - at) % 2 ? 2 * digit : digit;
    return total + (doubled > 9 ? doubled - 9 : doubled);
  }, 0);
  digits.push((10 - (sum % 10)) % 10);
  return groups
    .map((size) => digits.splice(0, size).join(''))
    .join(chance.pick([' ', ' ', ' ', '-', '']));
}
