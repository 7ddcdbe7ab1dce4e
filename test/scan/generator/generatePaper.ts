import sharp from 'sharp';
import { mapCorners, WHOLE, type Point } from '../../../src/common/scan/geometry';
import { photograph } from '../drawPhoto';
import { createChance, type Chance, type Colour } from './chance';
import { designInvoice, designReceipt, FEATURES, inventCardNumber, type Feature } from './designs';
import { createSheet, turnPoint, type Drawing, type Word } from './sheet';
import { drawLight, drawTable } from './surroundings';

const PHOTO: Point = [1500, 2000];
/** In the paper's units, how far a note reaches beyond it. */
const NOTE_REACH = 185;
/** How far the frame reaches into a paper that is taken from near. */
const CLOSE_REACH = -90;

/** Whatever is left out is chosen by the seed. */
export interface PaperOptions {
  /** A screen is a phone that shows a receipt in dark mode. */
  form?: 'invoice' | 'receipt' | 'screen';
  features?: readonly Feature[];
  /** Prints a full card number, as the words whose `part` is "card". It implies a receipt. */
  hasCardNumber?: boolean;
  table?: Colour;
  /** Taken from so near that the paper runs off the frame. The seed never chooses this. */
  isClose?: boolean;
}

export interface GeneratedPaper extends Required<Pick<PaperOptions, 'form' | 'features'>> {
  jpeg: Buffer;
  widthPx: number;
  heightPx: number;
  /** Every word that is wholly in the photo. None is covered. */
  words: Word[];
  /** As printed. */
  cardNumber?: string;
}

/** Tilts the paper, leans it away from the camera, and fits it in the frame with `reach` round it. */
function placePaper(
  chance: Chance,
  [width, length]: Point,
  reach: number,
): (place: Point) => Point {
  const degrees = chance.between(-1, 1) * chance.pick([4, 10, 20]);
  const lean = [chance.between(-0.06, 0.06) / width, chance.between(-0.14, 0.06) / length];
  const view = ([x, y]: Point): Point => {
    const [across, down] = [x - width / 2, y - length / 2];
    const depth = 1 + lean[0]! * across + lean[1]! * down;
    return turnPoint([across / depth, down / depth], degrees);
  };
  const bounds = mapCorners(WHOLE, ([u, v]) =>
    view([u ? width + reach : -reach, v ? length + reach : -reach]),
  );
  const ranges = [0, 1].map((axis) => {
    const values = bounds.map((corner) => corner[axis]!);
    return {
      least: Math.min(...values),
      span: Math.max(...values) - Math.min(...values),
      side: PHOTO[axis]!,
    };
  });
  const scale =
    chance.between(reach ? 0.95 : 0.72, 1) *
    Math.min(...ranges.map(({ span, side }) => side / span));
  const [left, top] = ranges.map(
    ({ least, span, side }) => chance.between(0.2, 0.8) * (side - scale * span) - scale * least,
  );
  return (place) => {
    const [x, y] = view(place);
    return [left! + scale * x, top! + scale * y];
  };
}

/** A sharp photo of an invented paper, with the true place of every word. */
export async function generatePaper(
  seed: number,
  options: PaperOptions = {},
): Promise<GeneratedPaper> {
  const chance = createChance(seed);
  const anyForm = chance.pick([
    'invoice',
    'invoice',
    'invoice',
    'invoice',
    'receipt',
    'receipt',
    'screen',
  ] as const);
  const form = options.form ?? (options.hasCardNumber ? 'receipt' : anyForm);
  const anyFeatures = FEATURES.filter(() => chance.happens(form === 'receipt' ? 0.25 : 0.4));
  const features = options.features ?? anyFeatures;
  const cardNumber = options.hasCardNumber ? inventCardNumber(chance) : undefined;
  const design =
    form === 'invoice'
      ? designInvoice(chance, { features })
      : designReceipt(chance, { features, cardNumber }, form === 'screen');

  const drawing: Drawing = { shapes: [drawTable(chance, PHOTO, options.table)], words: [] };
  const margin = features.includes('note') && form !== 'screen' ? NOTE_REACH : 0;
  const reach = options.isClose ? CLOSE_REACH : margin;
  design.draw(createSheet(drawing, placePaper(chance, design.size, reach)));
  const [widthPx, heightPx] = PHOTO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">
    ${drawing.shapes.join('')}${drawLight(chance)}</svg>`;
  const picture = sharp(Buffer.from(svg)).removeAlpha().blur(chance.between(0.5, 0.9));
  const jpeg = await photograph(picture, seed);
  const words = drawing.words.filter(({ corners }) =>
    corners.every(([x, y]) => x > 1 && y > 1 && x < widthPx - 1 && y < heightPx - 1),
  );
  return { jpeg, widthPx, heightPx, words, form, features, cardNumber };
}
