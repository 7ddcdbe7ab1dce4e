import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Page } from '../../common/model/capture';
import type { DraftRef, Pages } from '../../common/drafts/pages';
import { PageStrip } from '../../components/PageStrip';
import { DraftPdf } from './DraftPdf';
import { useCapturesLoaded, useServices } from './services';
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
  onShow(index: number): void;
}

/** A draft's page strip, or its PDF. */
export function DraftPages({ draft, children, onShow }: Props): ReactNode {
  const { captures, pages, platform } = useServices();
  const stored = useStoredPages(draft.id);
  const pending = useDeferredPages(draft.id, pendingIds);
  const alertIfFails = useStorageAlert();

  const { id, kind } = draft;
  const loaded = useCapturesLoaded();
  useEffect(() => {
    if (loaded) void pages.resume({ id, kind });
  }, [id, kind, loaded, pages]);

  // `show` and `move` are memoized, so that a new page does not redraw the strip's other pages.
  const show = useCallback(
    (pageId: string) => onShow(captures.get(id)?.pages.findIndex((it) => it.id === pageId) ?? 0),
    [captures, id, onShow],
  );
  const move = useCallback(
    (pageId: string, index: number) => alertIfFails(pages.move(id, pageId, index)),
    [id, alertIfFails, pages],
  );

  if (stored[0]?.pdf) return <DraftPdf page={stored[0]} onPress={() => onShow(0)} />;
  const { open } = platform.files;
  return (
    <PageStrip pages={stored} pending={pending} open={open} onPress={show} onMove={move}>
      {children}
    </PageStrip>
  );
}
