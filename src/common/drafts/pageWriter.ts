import type { RenderedPage } from '../interfaces/pixels';
import type { Jpeg } from '../interfaces/platform';
import type { Capture, Page } from '../model/capture';
import type { CaptureStore, Change } from '../storage/captureStore';
import { ifDraft } from './updateDraft';

/** Pages that are yet to be stored, and their files by name. */
export interface NewPages {
  pages: Page[];
  files: Record<string, Jpeg>;
}

/** Names the files, and gives each page `marks`. More than one are the parts of split paper. */
export function newPages(
  rendered: readonly RenderedPage[],
  newId: () => string,
  marks: Partial<Page>,
): NewPages {
  const files: NewPages['files'] = {};
  const of = rendered.length > 1 ? newId() : undefined;
  const pages = rendered.map(({ page, thumbnail }, index): Page => {
    const id = newId();
    const [localUri, thumbnailUri] = [`${id}.jpg`, `${id}.thumb.jpg`];
    Object.assign(files, { [localUri]: page, [thumbnailUri]: thumbnail });
    const { widthPx, heightPx, bytes } = page;
    const part = of && { part: { of, index } };
    return { ...marks, ...part, id, localUri, thumbnailUri, widthPx, heightPx, bytes };
  });
  return { pages, files };
}

/** The first page takes over `id`, so that whatever names the page that it follows still holds. */
export function withFirstId({ pages, files }: NewPages, id: string): NewPages {
  return { files, pages: pages.map((page, at) => (at === 0 ? { ...page, id } : page)) };
}

export function releaseFiles({ files }: Pick<NewPages, 'files'>): void {
  Object.values(files).forEach((jpeg) => jpeg.release());
}

/** Stores the files with the changed draft, and releases them. Rejects with a `StorageError`. */
export function writeDraft(
  captures: CaptureStore,
  id: string,
  { files }: Pick<NewPages, 'files'>,
  change: Change,
): Promise<Capture | undefined> {
  return captures
    .writeWithFiles(files, (all) => ifDraft(all.get(id), change))
    .finally(() => releaseFiles({ files }));
}
