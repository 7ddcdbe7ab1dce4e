import type { DocKind } from '../model/docTypes';
import { KINDS } from '../model/kinds';
import type { Flaw } from '../model/page';
import { strings } from '../strings';

export function unreadableWarning(
  kind: DocKind,
  flaw: Flaw,
  pageNumber: number,
): { title: string; body: string } {
  const { unreadable, unclearPhoto, advice } = strings().scanning;
  const titles = KINDS[kind].paper ? unreadable : unclearPhoto;
  return { title: titles[flaw](pageNumber), body: advice[flaw] };
}
