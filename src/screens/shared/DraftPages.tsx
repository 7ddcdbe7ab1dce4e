import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Page } from '../../common/capture/model';
import type { DraftRef } from '../../common/capture/pages';
import { PagePreview } from '../../components/PagePreview';
import { PageStrip } from '../../components/PageStrip';
import type { PageEdits } from '../../components/PageTools';
import { useGuard, useServices } from './services';
import { useOverlayExit } from './useOverlayExit';

const NO_PAGES: readonly Page[] = [];

export function useDraftPages(id: string): { stored: readonly Page[]; pending: number } {
  const { captures, pages } = useServices();
  const stored = useStore(captures.state, ({ all }) => all.get(id)?.pages ?? NO_PAGES);
  const pending = useStore(pages.pending, (counts) => counts[id] ?? 0);
  return { stored, pending };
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
  const { stored, pending } = useDraftPages(draft.id);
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
