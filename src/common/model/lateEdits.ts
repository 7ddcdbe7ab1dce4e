import type { Version } from './capture';
import { addsNothingTo, describeContent, findChangedKeys, type Content } from './content';

/**
 * Brings edits that came too late up to date. Whatever the office's version has changed since
 * `basis` is newer than they are, and takes their place. Undefined if no edit is left.
 */
export function updateLateEdits(
  edits: Version,
  basis: Content,
  office: Version,
): Version | undefined {
  if (addsNothingTo(basis, office)) return edits;
  const newer = findChangedKeys(basis.fieldValues, office.fieldValues);
  const pick = (from: Version, isWanted: (key: string) => boolean): [string, string][] =>
    Object.entries(from.fieldValues).filter(([key]) => isWanted(key));
  const isNew = ({ localUri }: { localUri: string }): boolean =>
    !basis.pageFiles.includes(localUri);
  const updated = {
    ...edits,
    fieldValues: Object.fromEntries([
      ...pick(edits, (key) => !newer.includes(key)),
      ...pick(office, (key) => newer.includes(key)),
    ]),
    ...(!office.refund !== !basis.refund && { refund: office.refund }),
    ...(office.pages.some(isNew) && { pages: [...office.pages, ...edits.pages.filter(isNew)] }),
  };
  return addsNothingTo(describeContent(office), updated) ? undefined : updated;
}
