import { readFile } from 'node:fs/promises';
import type {
  ActionCrop,
  ImageLoadOptions,
  ImageManipulatorContext,
  ImageRef,
  ImageResult,
  SaveOptions,
} from 'expo-image-manipulator';
import type { OutputInfo, Sharp } from 'sharp';
import { sharp } from '../../host';
import { phone } from '../phone';
import { pathOfFileUri, writeToCache } from './cache';

function pixelsOf({ data, info }: { data: Buffer; info: OutputInfo }): Sharp {
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } });
}

const saved: { jpeg: Buffer; width: number; height: number; data: Uint8Array }[] = [];

/** The pixels of a file that was just saved. expo-gl decodes at once, which sharp cannot. */
export function pixelsSaved(jpeg: Buffer) {
  return saved.find((file) => file.jpeg.equals(jpeg));
}

class NativeObject {
  private released = false;

  constructor() {
    phone.imagesInMemory++;
  }

  protected assertHeld(): void {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }

  release(): void {
    this.assertHeld();
    this.released = true;
    phone.imagesInMemory--;
  }
}

class Image extends NativeObject implements Pick<ImageRef, 'saveAsync'> {
  constructor(private readonly bitmap: { data: Buffer; info: OutputInfo }) {
    super();
  }

  pixels(): Sharp {
    this.assertHeld();
    return pixelsOf(this.bitmap);
  }

  get width(): number {
    return this.bitmap.info.width;
  }

  get height(): number {
    return this.bitmap.info.height;
  }

  /** On white, as iOS does and as Android does once patched. */
  async saveAsync({ compress = 1 }: SaveOptions = {}): Promise<ImageResult> {
    const { data, info } = await this.pixels()
      .flatten({ background: 'white' })
      .jpeg({ quality: Math.round(compress * 100) })
      .toBuffer({ resolveWithObject: true });
    const pixels = await sharp(data).toColourspace('srgb').ensureAlpha().raw().toBuffer();
    saved.unshift({ jpeg: data, width: info.width, height: info.height, data: pixels });
    saved.splice(4);
    const uri = `file://${encodeURI(writeToCache('ImageManipulator', data))}`;
    return { uri, width: info.width, height: info.height };
  }
}

class Context extends NativeObject implements Pick<ImageManipulatorContext, 'release'> {
  private readonly steps: ((pixels: Sharp) => Sharp)[] = [];

  constructor(
    private readonly source: string | Image,
    private readonly bounds: ImageLoadOptions,
  ) {
    super();
  }

  rotate(degrees: number): this {
    this.steps.push((pixels) => pixels.rotate(degrees));
    return this;
  }

  /** As on a phone, a rectangle that leaves the picture is an error. */
  crop({ originX, originY, width, height }: ActionCrop['crop']): this {
    this.steps.push((pixels) => pixels.extract({ left: originX, top: originY, width, height }));
    return this;
  }

  resize({ width, height }: { width: number; height: number }): this {
    this.steps.push((pixels) => pixels.resize(width, height, { fit: 'fill', kernel: 'linear' }));
    return this;
  }

  async renderAsync(): Promise<Image> {
    const { source, bounds } = this;
    const decoded =
      typeof source === 'string'
        ? sharp(await readFile(pathOfFileUri(source))).autoOrient()
        : source.pixels();
    const toBitmap = (pixels: Sharp) => pixels.raw().toBuffer({ resolveWithObject: true });
    let bitmap = await toBitmap(
      decoded.resize(bounds.maxWidth, bounds.maxHeight, {
        fit: 'inside',
        withoutEnlargement: true,
      }),
    );
    for (const step of this.steps) bitmap = await toBitmap(step(pixelsOf(bitmap)));
    return new Image(bitmap);
  }
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: (source: string | Image, bounds: ImageLoadOptions = {}): Context =>
    new Context(source, bounds),
};
