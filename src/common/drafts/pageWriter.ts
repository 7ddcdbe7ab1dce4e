import type { RenderedPage } from '../interfaces/pixels';
import type { Jpeg } from '../interfaces/pictures';
import type { Capture } from '../model/capture';
import type { PicturePage } from '../model/page';
import type { CaptureStore } from '../storage/captureStore';
import { ifDraft, type DraftChange } from './updateDraft';

/** Pages that are yet to be stored, and their files by name. */
export interface NewPages {
  pages: PicturePage[];
  files: Record<string, Jpeg>;
}

/** Names the files, and gives each page `marks`. More than one are the parts of split paper. */
export function newPages(
  rendered: readonly RenderedPage[],
  newId: () => string,
  marks: Partial<PicturePage>,
): NewPages {
  const files: NewPages['files'] = {};
  const of = rendered.length > 1 ? newId() : undefined;
  const pages = rendered.map(({ page, thumbnail }, index): PicturePage => {
    const id = newId();
    const [fileName, thumbnailName] = [`${id}.jpg`, `${id}.thumb.jpg`];
    Object.assign(files, { [fileName]: page, [thumbnailName]: thumbnail });
    const { widthPx, heightPx, bytes } = page;
    const part = of && { part: { of, index } };
    return { ...marks, ...part, id, fileName, thumbnailName, widthPx, heightPx, bytes };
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
  change: DraftChange,
): Promise<Capture | undefined> {
  return captures
    .writeWithFiles(files, (all) => ifDraft(all.get(id), change))
    .finally(() => releaseFiles({ files }));
}
