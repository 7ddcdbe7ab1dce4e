import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { pageIdsOf, type Page } from '../../common/capture/model';
import type { DraftRef } from '../../common/capture/pages';
import { PagePreview } from '../../components/PagePreview';
import { PageStrip } from '../../components/PageStrip';
import type { PageEdits } from '../../components/PageTools';
import { useGuard, useServices } from './services';
import { useOverlayExit } from './useOverlayExit';

const NONE: readonly never[] = [];

export function useStoredPages(id: string): readonly Page[] {
  return useStore(useServices().captures.state, ({ all }) => all.get(id)?.pages ?? NONE);
}

/** Follows as a transition, so that work on a photo begins before the screen redraws for it. */
function usePendingPages(id: string): readonly string[] {
  const { pending } = useServices().pages;
  const [pageIds, setPageIds] = useState(() => pending.getState()[id] ?? NONE);
  useEffect(() => {
    const follow = (): void => startTransition(() => setPageIds(pending.getState()[id] ?? NONE));
    follow();
    return pending.subscribe(follow);
  }, [id, pending]);
  return pageIds;
}

/** It counts a page from the shot on, so storing that page redraws nothing. */
export function usePageCount(id: string): number {
  const pending = usePendingPages(id);
  return useStore(
    useServices().captures.state,
    ({ all }) => pageIdsOf(all.get(id)?.pages, pending).length,
  );
}

interface Props {
  draft: DraftRef;
  /** Follows the last page. */
  children?: ReactNode;
  onRetake(pageId: string): void;
  onPreview?(open: boolean): void;
}

/** A draft's page strip, with the preview in which its pages are changed. */
export function DraftPages({ draft, children, onRetake, onPreview }: Props): ReactNode {
  const { captures, pages, platform } = useServices();
  const stored = useStoredPages(draft.id);
  const pending = usePendingPages(draft.id);
  const guard = useGuard();
  const [previewed, setPreviewed] = useState<number>();
  const close = (): void => setPreviewed(undefined);
  const previewing = previewed !== undefined;
  useOverlayExit(previewing, close);
  useEffect(() => {
    if (!previewing) return undefined;
    onPreview?.(true);
    return () => onPreview?.(false);
  }, [onPreview, previewing]);

  // These two stay the same, so that a new page does not redraw all the others.
  const preview = useCallback(
    (pageId: string) =>
      setPreviewed(captures.get(draft.id)?.pages.findIndex(({ id }) => id === pageId)),
    [captures, draft.id],
  );
  const move = useCallback(
    (pageId: string, index: number) => guard(pages.move(draft.id, pageId, index)),
    [draft.id, guard, pages],
  );

  const edits: PageEdits = {
    move,
    async rotate(pageId) {
      const [problem] = await pages.rotate(draft, pageId);
      if (problem) platform.snackbar.show(problem);
    },
    remove(pageId) {
      if (stored.length === 1) close();
      return guard(pages.remove(draft.id, pageId));
    },
    retake(pageId) {
      close();
      onRetake(pageId);
    },
  };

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
        <PagePreview
          pages={stored}
          firstShown={previewed}
          open={platform.files.open}
          edits={edits}
          onClose={close}
        />
      )}
    </>
  );
}
