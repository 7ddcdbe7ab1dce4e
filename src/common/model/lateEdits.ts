import type { LateEdits, Page, Version } from './capture';
import { addsNothingTo, describeContent, findChangedKeys } from './content';

/**
 * Brings edits that came too late up to date. Whatever the office's version has changed since
 * their `basis` is newer than they are, and takes their place. Undefined if no edit is left.
 */
export function updateLateEdits(edits: LateEdits, office: Version): LateEdits | undefined {
  const { basis } = edits;
  const now = describeContent(office);
  if (!basis || addsNothingTo(basis, office)) return { ...edits, basis: now };
  const newer = findChangedKeys(basis.fieldValues, office.fieldValues);
  const pick = (from: Version, isWanted: (key: string) => boolean): [string, string][] =>
    Object.entries(from.fieldValues).filter(([key]) => isWanted(key));
  const isNew = ({ fileName }: Page): boolean => !basis.pageFiles.includes(fileName);
  const updated = {
    ...edits,
    basis: now,
    fieldValues: Object.fromEntries([
      ...pick(edits, (key) => !newer.includes(key)),
      ...pick(office, (key) => newer.includes(key)),
    ]),
    ...(!office.refund !== !basis.refund && { refund: office.refund }),
    ...(office.pages.some(isNew) && { pages: [...office.pages, ...edits.pages.filter(isNew)] }),
  };
  return addsNothingTo(now, updated) ? undefined : updated;
}
