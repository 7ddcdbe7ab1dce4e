import { readFile } from 'node:fs/promises';
import type {
  ImageLoadOptions,
  ImageManipulatorContext,
  ImageRef,
  ImageResult,
  SaveOptions,
} from 'expo-image-manipulator';
import type { OutputInfo, Sharp } from 'sharp';
import { sharp } from '../host';
import { phone } from '../phone';
import { pathOfFileUri, writeToCache } from './cache';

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
    const { width, height, channels } = this.bitmap.info;
    return sharp(this.bitmap.data, { raw: { width, height, channels } });
  }

  /** On white, as iOS does and as Android does once patched. */
  async saveAsync({ compress = 1 }: SaveOptions = {}): Promise<ImageResult> {
    const { data, info } = await this.pixels()
      .flatten({ background: 'white' })
      .jpeg({ quality: Math.round(compress * 100) })
      .toBuffer({ resolveWithObject: true });
    const uri = `file://${encodeURI(writeToCache('ImageManipulator', data))}`;
    return { uri, width: info.width, height: info.height };
  }
}

class Context extends NativeObject implements Pick<ImageManipulatorContext, 'release'> {
  private degrees = 0;

  constructor(
    private readonly source: string | Image,
    private readonly bounds: ImageLoadOptions,
  ) {
    super();
  }

  rotate(degrees: number): this {
    this.degrees += degrees;
    return this;
  }

  async renderAsync(): Promise<Image> {
    const { source, bounds } = this;
    const decoded =
      typeof source === 'string'
        ? sharp(await readFile(pathOfFileUri(source))).autoOrient()
        : source.pixels();
    const { data, info } = await decoded
      .resize(bounds.maxWidth, bounds.maxHeight, { fit: 'inside', withoutEnlargement: true })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const turned = sharp(data, { raw: { width, height, channels } }).rotate(this.degrees);
    return new Image(await turned.raw().toBuffer({ resolveWithObject: true }));
  }
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: (source: string | Image, bounds: ImageLoadOptions = {}): Context =>
    new Context(source, bounds),
};
