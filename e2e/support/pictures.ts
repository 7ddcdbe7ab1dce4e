import sharp from 'sharp';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 180, 30],
  blue: [30, 30, 220],
  yellow: [230, 230, 30],
  white: [255, 255, 255],
  black: [0, 0, 0],
} as const;

export type Colour = keyof typeof COLOURS;

/**
 * A white sheet with its top left quarter coloured, which tells both which it is and which way up.
 * The grid at its bottom right is sharp in every direction, as print is. Its one line of text
 * suggests no value, and spares the reader from trying the page in three more directions.
 */
export function sheet(colour: Colour, { width = 600, height = 800 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="white"/>
    <rect width="50%" height="50%" fill="rgb(${COLOURS[colour].join()})"/>
    <pattern id="grid" width="24" height="24" patternUnits="userSpaceOnUse">
      <path d="M0 0H24V3H3V24H0Z"/>
    </pattern>
    <rect x="50%" y="50%" width="45%" height="35%" fill="url(#grid)"/>
    <text x="5%" y="94%" font-family="sans-serif" font-size="${width / 18}">
      Description Qty Price Amount
    </text>
  </svg>`;
  return sharp(Buffer.from(svg));
}

export function sheetJpeg(colour: Colour, size?: { width: number; height: number }) {
  return sheet(colour, size).jpeg().toBuffer();
}

/** The nearest colour to that of a picture's top left quarter, as its pixels are stored. */
export async function colourOf(picture: Buffer): Promise<Colour> {
  const pixels = await sharp(picture).resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const pixel = pixels.subarray((8 + 1) * 3);
  const distance = (name: Colour) =>
    Math.hypot(...COLOURS[name].map((level, channel) => level - pixel[channel]!));
  return (Object.keys(COLOURS) as Colour[]).sort((a, b) => distance(a) - distance(b))[0]!;
}

export function coloursOf(pictures: Buffer[]) {
  return Promise.all(pictures.map(colourOf));
}
