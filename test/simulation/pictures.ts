import { testJpeg } from '../../server/testing';
import type { Picture } from '../../src/common/interfaces/pictures';

/** A picture's mark ends in its size in kB, and gains a `>` for each turn. */
export function pictureOf(name: string, kb: number): Picture {
  return { uri: `${name}@${kb}`, release() {} };
}

/** The real JPEG that travels for each mark. */
export class Jpegs {
  private readonly byMark = new Map<string, Buffer>();

  of(mark: string): Buffer {
    const jpeg = this.byMark.get(mark) ?? testJpeg(mark, sizeOf(mark));
    this.byMark.set(mark, jpeg);
    return jpeg;
  }

  markOf(bytes: Buffer): string {
    return [...this.byMark].find(([, jpeg]) => jpeg.equals(bytes))?.[0] ?? 'damaged';
  }
}

export function sizeOf(mark: string): number {
  return parseInt(mark.split('@')[1] ?? '') * 1000;
}
