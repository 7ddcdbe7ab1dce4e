import type { ImportedPdf } from '../drafts/stacks';
import { strings } from '../strings';

/** Why each file that was not added was not. */
export function describeRefusedPdfs(imported: readonly ImportedPdf[]): string[] {
  const { pdfs, stack, storageProblems } = strings();
  const leftOut = imported.filter(({ outcome }) => outcome === 'leftOut').length;
  const reasons = imported.flatMap(({ name, outcome }) => {
    switch (outcome) {
      case 'added':
      case 'draftGone':
        return [];
      case 'leftOut':
        return stack.pdfsLeftOut(leftOut);
      case 'notOpened':
        return stack.pdfNotOpened(name);
      case 'writeFailed':
        return storageProblems.writeFailed;
      default:
        return pdfs.problems[outcome](name);
    }
  });
  return Array.from(new Set(reasons));
}
