import * as resources from './pdfResources.web';

// What pdf.js would take from a page's document, which a worker lacks.

interface Surface {
  canvas: OffscreenCanvas;
  context: OffscreenCanvasRenderingContext2D | null;
}

export class CanvasFactory {
  create(width: number, height: number): Surface {
    const canvas = new OffscreenCanvas(width, height);
    return { canvas, context: canvas.getContext('2d', { willReadFrequently: true }) };
  }

  reset({ canvas }: Surface, width: number, height: number): void {
    Object.assign(canvas, { width, height });
  }

  destroy(surface: Surface): void {
    this.reset(surface, 0, 0);
  }
}

const noFilter = (): string => 'none';

export class FilterFactory {
  addFilter = noFilter;
  addHCMFilter = noFilter;
  addAlphaFilter = noFilter;
  addLuminosityFilter = noFilter;
  addHighlightHCMFilter = noFilter;
  destroy = noFilter;
}

export class BinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = (resources as Record<string, Uint8Array | undefined>)[filename];
    if (!bytes) throw new Error(`The PDF viewer has no ${filename}`);
    return bytes.slice();
  }
}
