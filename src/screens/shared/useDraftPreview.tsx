import { useState, type ReactNode } from 'react';
import type { DraftRef, PageProblem } from '../../common/drafts/pages';
import { pageProblemText } from '../../common/format/pageProblem';
import { Button } from '../../components/Button';
import { DeleteQuestion } from '../../components/DeleteQuestion';
import { Trash } from '../../components/icons';
import { PagePreview } from '../../components/PagePreview';
import type { PageEdits } from '../../components/PageTools';
import { PdfPreview } from '../../components/PdfPreview';
import { strings } from '../../common/strings';
import { useCaptures, useServices } from './services';
import { useOverlayExit } from './useOverlayExit';
import { useStorageAlert } from './useStorageAlert';

function RemovePdf({ onRemove }: { onRemove(): void }): ReactNode {
  const { remove, removeTitle, removeBody } = strings().pdfs;
  const [asking, setAsking] = useState(false);
  return asking ? (
    <DeleteQuestion
      title={removeTitle}
      body={removeBody}
      confirm={{ label: remove, onPress: onRemove }}
      onCancel={() => setAsking(false)}
    />
  ) : (
    <Button
      label={remove}
      glyph={Trash}
      look="destructive"
      compact
      onPress={() => setAsking(true)}
    />
  );
}

/** Returns the preview in which a draft's pages are changed, and the call that opens it at a page. */
export function useDraftPreview(
  draft: DraftRef,
  onRetake: (pageId: string) => void,
): [preview: ReactNode, showPage: (index: number) => void] {
  const { pages, platform } = useServices();
  const alertIfFails = useStorageAlert();
  const [firstShown, showPage] = useState<number>();
  const close = (): void => showPage(undefined);
  const stored = useCaptures((all) => (firstShown !== undefined && all.get(draft.id)?.pages) || []);
  useOverlayExit(firstShown !== undefined, close);
  const [first] = stored;
  if (firstShown !== undefined && !first) close();
  if (firstShown === undefined || !first) return [null, showPage];

  function report([problem]: PageProblem[]): void {
    if (problem) platform.snackbar.show(pageProblemText(problem));
  }

  const edits: PageEdits = {
    kind: draft.kind,
    move: (pageId, index) => alertIfFails(pages.move(draft.id, pageId, index)),
    rotate: (pageId) => pages.rotate(draft, pageId).then(report),
    crop: (pageId, crop) => pages.crop(draft, pageId, crop).then(report),
    blackOut: (pageId, bar) => pages.blackOut(draft, pageId, bar).then(report),
    keepAnyway: (pageId) => alertIfFails(pages.keepAnyway(draft.id, pageId)),
    remove(pageId) {
      if (stored.length === 1) close();
      return alertIfFails(pages.remove(draft.id, pageId));
    },
    retake(pageId) {
      close();
      onRetake(pageId);
    },
  };

  const preview = first.pdf ? (
    <PdfPreview page={first} platform={platform} onClose={close}>
      <RemovePdf onRemove={() => void edits.remove(first.id)} />
    </PdfPreview>
  ) : (
    <PagePreview
      pages={stored}
      firstShown={firstShown}
      open={platform.files.open}
      edits={edits}
      onClose={close}
    />
  );
  return [preview, showPage];
}
