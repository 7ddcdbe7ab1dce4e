import type { PageProblem } from '../drafts/pages';
import { strings } from '../strings';

export function pageProblemText(problem: PageProblem): string {
  const words = strings().pageProblems;
  switch (problem.code) {
    case 'leftOut':
      return words.leftOut(problem.count);
    case 'tooLarge':
    case 'notPicture':
      return words[problem.code](problem.fileName);
    case 'writeFailed':
      return strings().storageProblems.writeFailed;
    case 'holdsPdf':
      return strings().pdfs.alone;
    default:
      return words[problem.code];
  }
}
