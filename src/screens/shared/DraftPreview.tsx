import type { ReactNode } from 'react';
import type { DraftRef, PageProblem } from '../../common/drafts/pages';
import { pageProblemText } from '../../common/format/pageProblem';
import type { Page } from '../../common/model/capture';
import { PagePreview } from '../../components/PagePreview';
import type { PageEdits } from '../../components/PageTools';
import { useServices } from './services';
import { useOverlayExit } from './useOverlayExit';
import { useStorageAlert } from './useStorageAlert';

interface Props {
  draft: DraftRef;
  stored: readonly Page[];
  firstShown: number;
  onRetake(pageId: string): void;
  onClose(): void;
}

/** The preview in which a draft's pages are changed. */
export function DraftPreview({ draft, stored, firstShown, onRetake, onClose }: Props): ReactNode {
  const { pages, platform } = useServices();
  const alertIfFails = useStorageAlert();
  useOverlayExit(true, onClose);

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
      if (stored.length === 1) onClose();
      return alertIfFails(pages.remove(draft.id, pageId));
    },
    retake(pageId) {
      onClose();
      onRetake(pageId);
    },
  };

  return (
    <PagePreview
      pages={stored}
      firstShown={firstShown}
      open={platform.files.open}
      edits={edits}
      onClose={onClose}
    />
  );
}
