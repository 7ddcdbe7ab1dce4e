import type { DocKind, DocTypeDef, ListEntry } from '../model/docTypes';
import { KINDS } from '../model/kinds';
import type { Lists } from '../model/validation';

/**
 * The businesses that a paper of this kind may be matched to: its own field's pick list, or else
 * another form's. A field with no list holds free text, so it then gets names and not codes.
 */
export function listBusinesses(
  kind: DocKind,
  docTypes: readonly DocTypeDef[],
  lists: Lists,
): readonly ListEntry[] | undefined {
  const findList = (type: DocTypeDef): string | undefined =>
    type.fields.find(({ key }) => key === KINDS[type.kind].business)?.list;
  const own = docTypes.filter((type) => type.kind === kind).map(findList)[0];
  if (own !== undefined) return lists[own];
  const other = docTypes.map(findList).find((list) => list !== undefined);
  return lists[other ?? '']?.map(({ value, label }) => ({ value: label ?? value }));
}
