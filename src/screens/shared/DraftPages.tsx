import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Page } from '../../common/model/capture';
import type { DraftRef, Pages } from '../../common/drafts/pages';
import { PageStrip } from '../../components/PageStrip';
import { DraftPdf } from './DraftPdf';
import { DraftPreview } from './DraftPreview';
import { useServices } from './services';
import { useStorageAlert } from './useStorageAlert';

const NONE: readonly never[] = [];

export function useStoredPages(id: string): readonly Page[] {
  return useStore(useServices().captures.state, ({ all }) => all.get(id)?.pages ?? NONE);
}

/**
 * What `read` gives for a draft's stored and pending pages. Updates are React transitions, so that
 * encoding a new photo starts before the screen redraws.
 */
function useDeferredPages<Value>(id: string, read: (pages: Pages, id: string) => Value): Value {
  const { captures, pages } = useServices();
  const [value, setValue] = useState(() => read(pages, id));
  useEffect(() => {
    let last: Value | undefined;
    function update(): void {
      const next = read(pages, id);
      if (next !== last) startTransition(() => setValue(next));
      last = next;
    }
    update();
    const watchers = [pages.pending.subscribe(update), captures.state.subscribe(update)];
    return () => watchers.forEach((unwatch) => unwatch());
  }, [captures, id, pages, read]);
  return value;
}

const pendingIds = (pages: Pages, id: string): readonly string[] =>
  pages.pending.getState()[id] ?? NONE;
const pageCount = (pages: Pages, id: string): number => pages.count(id);

/** The count includes pending pages, so it changes at the shot and not again when it is stored. */
export function usePageCount(id: string): number {
  return useDeferredPages(id, pageCount);
}

interface Props {
  draft: DraftRef;
  /** Shown in the strip after the last page. */
  children?: ReactNode;
  onRetake(pageId: string): void;
  onPreview?(open: boolean): void;
}

/** A draft's page strip, with the preview in which its pages are changed. */
export function DraftPages({ draft, children, onRetake, onPreview }: Props): ReactNode {
  const { captures, pages, platform } = useServices();
  const stored = useStoredPages(draft.id);
  const pending = useDeferredPages(draft.id, pendingIds);
  const alertIfFails = useStorageAlert();
  const [previewed, setPreviewed] = useState<number>();
  const close = (): void => setPreviewed(undefined);
  const previewing = previewed !== undefined;
  useEffect(() => {
    if (!previewing) return undefined;
    onPreview?.(true);
    return () => onPreview?.(false);
  }, [onPreview, previewing]);

  const { id, kind } = draft;
  const loaded = useStore(captures.state, (state) => state.loaded);
  useEffect(() => {
    if (loaded) void pages.resume({ id, kind });
  }, [id, kind, loaded, pages]);

  // `preview` and `move` are memoized, so that a new page does not redraw the strip's other pages.
  const preview = useCallback(
    (pageId: string) =>
      setPreviewed(captures.get(draft.id)?.pages.findIndex(({ id }) => id === pageId)),
    [captures, draft.id],
  );
  const move = useCallback(
    (pageId: string, index: number) => alertIfFails(pages.move(draft.id, pageId, index)),
    [draft.id, alertIfFails, pages],
  );

  if (stored[0]?.pdf) return <DraftPdf draft={draft} page={stored[0]} onPreview={onPreview} />;

  return (
    <>
      <PageStrip
        pages={stored}
        pending={pending}
        open={platform.files.open}
        onPress={preview}
        onMove={move}
      >
        {children}
      </PageStrip>
      {previewing && (
        <DraftPreview
          draft={draft}
          stored={stored}
          firstShown={previewed}
          onRetake={onRetake}
          onClose={close}
        />
      )}
    </>
  );
}
