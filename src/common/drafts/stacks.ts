import type { PickedPdf } from '../interfaces/pdfs';
import type { Platform } from '../interfaces/platform';
import { belongsTo, type Captures, type Draft, type DraftRef, type Page } from '../model/capture';
import { MAX_PAGES } from '../model/limits';
import { carryJob, countSeparatePapers, groupByPaper, listRestOfStack } from '../model/stack';
import { newDraft } from '../model/transitions';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import type { Pages } from './pages';
import type { PdfOutcome } from './pdfImport';
import type { Recognition } from './recognition';
import { afterPageLeft } from './suggestions';
import { updateDraft } from './updateDraft';

export interface ImportedPdf {
  id: string;
  name: string;
  outcome: PdfOutcome | 'notOpened' | 'leftOut';
}

/** Several papers taken in at once. Each call rejects with a `StorageError` if its write fails. */
export interface Stacks {
  /** Makes a draft of each paper, all or none. The first keeps the id. */
  split(id: string): Promise<void>;
  keepAsOne(id: string): Promise<void>;
  /** Puts the first file in the draft, and each of the others in a new one. */
  importPdfs(draft: DraftRef, files: PickedPdf[]): Promise<ImportedPdf[]>;
}

/** The drafts to store when `parts` take the place of `whole`, which may be in a stack already. */
function linkDrafts(all: Captures, whole: Draft, parts: Draft[]): Draft[] {
  const ids = parts.map(({ id }) => id);
  const stack = (whole.stack ?? [whole.id]).flatMap((id) => (id === whole.id ? ids : id));
  const linked = [...parts.map((part) => carryJob(whole, part)), ...listRestOfStack(all, whole)];
  return linked.map((draft) => ({ ...draft, stack }));
}

/** What was typed may have been meant for another paper, or for all, so it awaits the reading. */
function keepFirstPaper(whole: Draft, pages: Page[]): Draft {
  const { earlierReading: earlier, ...first } = afterPageLeft({
    ...whole,
    pages,
    papers: undefined,
  });
  return { ...first, earlierReading: earlier && { ...earlier, differences: undefined } };
}

export function createStacks(
  { log, newId }: Platform,
  captures: CaptureStore,
  session: Session,
  pages: Pages,
  recognition: Recognition,
): Stacks {
  function divide(whole: Draft): Draft[] {
    return (groupByPaper(whole) ?? []).map((paper, at) => {
      const unread = paper.map((page) => ({ ...page, awaitsSuggestions: true }));
      if (at === 0) return keepFirstPaper(whole, unread);
      const ids = { id: newId(), clientRequestId: newId() };
      // Lists are in order of creation.
      const part = newDraft(ids, whole.kind, whole, Date.parse(whole.createdAt) + at);
      return { ...part, pages: unread };
    });
  }

  async function suggestInTurn(drafts: DraftRef[]): Promise<void> {
    for (const { id } of drafts) await recognition.run(id);
  }

  async function importPdf(draft: DraftRef, file: PickedPdf): Promise<ImportedPdf> {
    const outcome = await pages.importPdf(draft, file).catch((error: unknown) => {
      log.error('PDF import failed', error);
      return 'notOpened' as const;
    });
    return { id: draft.id, name: file.name, outcome };
  }

  return {
    async split(id) {
      await pages.settled(id);
      const parts = await captures.write((all) => {
        const whole = all.get(id);
        if (whole?.state !== 'draft' || countSeparatePapers(whole) === 0) return [];
        const isOwn = belongsTo(whole, session.state.getState().account);
        return isOwn ? linkDrafts(all, whole, divide(whole)) : [];
      });
      void suggestInTurn(parts);
    },

    async keepAsOne(id) {
      await updateDraft(captures, id, (draft) =>
        countSeparatePapers(draft) > 0
          ? afterPageLeft({ ...draft, isOneDocument: true })
          : undefined,
      );
      void recognition.run(id);
    },

    async importPdfs(draft, files) {
      const imported = await Promise.all(
        files.map(async (file, at): Promise<ImportedPdf> => {
          const id = at === 0 ? draft.id : newId();
          if (at < MAX_PAGES) return importPdf({ id, kind: draft.kind }, file);
          file.release();
          return { id, name: file.name, outcome: 'leftOut' };
        }),
      );
      const linked = await captures.write((all) => {
        const added = imported
          .map(({ id, outcome }) => (outcome === 'added' ? all.get(id) : undefined))
          .filter((it) => it?.state === 'draft');
        return added.length > 1 ? linkDrafts(all, added[0]!, added) : [];
      });
      void suggestInTurn(linked);
      return imported;
    },
  };
}
