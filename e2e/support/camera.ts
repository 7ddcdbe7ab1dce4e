import { rename, writeFile } from 'node:fs/promises';
import sharp, { type Matrix3x3 } from 'sharp';

/** Chromium would decode a JPEG 30 times a second. A Y4M file is raw, and names its own rate. */
const FRAMES_A_SECOND = 10;
/** BT.601, in video's limited range. */
const RGB_TO_YUV: Matrix3x3 = [
  [0.257, 0.504, 0.098],
  [-0.148, -0.291, 0.439],
  [0.439, -0.368, -0.071],
];
const YUV_OFFSETS = [16, 128, 128];

/** A video of one frame, whose two colour planes have half its width and height. */
async function videoOf(picture: Buffer): Promise<Buffer> {
  const size = await sharp(picture).metadata();
  const [width, height] = [size.width - (size.width % 2), size.height - (size.height % 2)];
  const planes = ([0, 1, 2] as const).map((plane) =>
    sharp(picture)
      .resize(plane ? width / 2 : width, plane ? height / 2 : height)
      .recomb(RGB_TO_YUV)
      .linear([1, 1, 1], YUV_OFFSETS)
      .extractChannel(plane)
      .raw()
      .toBuffer(),
  );
  const header = `YUV4MPEG2 W${width} H${height} F${FRAMES_A_SECOND}:1 Ip C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), ...(await Promise.all(planes))]);
}

/** Chromium's own fake capture device, which plays one picture for ever. `file` ends in `.y4m`. */
export class Camera {
  constructor(readonly file: string) {}

  /** Takes effect the next time that the app opens the camera. */
  async show(picture: Buffer) {
    await writeFile(`${this.file}.next`, await videoOf(picture));
    await rename(`${this.file}.next`, this.file);
  }
}
