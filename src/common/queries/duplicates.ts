import type { FieldValues } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { KINDS, type Comparison } from '../model/kinds';
import { parseMoney } from '../model/money';
import { searchForm } from '../model/pickListSearch';

/** Each gives the same text for two values that mean the same. */
const NORMALIZERS: Record<Comparison, (text: string) => string> = {
  day: (text) => text,
  amount: (text) => {
    const money = parseMoney(text);
    return 'cents' in money ? String(money.cents) : '';
  },
  // Recognition drops spaces, so "ACMETOOL" is "Acme Tool".
  name: (text) => searchForm(text).replace(/ /g, ''),
};

/** Another of the user's documents that these values seem to repeat. */
export function findDuplicate(
  own: readonly Capture[],
  draft: Pick<Capture, 'id' | 'kind' | 'corrects'>,
  values: FieldValues,
): Capture | undefined {
  const fields = KINDS[draft.kind].duplicate?.fields ?? {};
  const rules = Object.entries(fields).map(([key, comparison]) => {
    const normalize = NORMALIZERS[comparison];
    return { key, normalize, wanted: normalize(values[key] ?? '') };
  });
  if (rules.length === 0 || rules.some(({ wanted }) => !wanted)) return undefined;
  return own.find(
    ({ id, kind, serverDocId, fieldValues }) =>
      id !== draft.id &&
      kind === draft.kind &&
      // A correction repeats its original on purpose.
      !(draft.corrects && serverDocId === draft.corrects) &&
      rules.every(({ key, normalize, wanted }) => normalize(fieldValues[key] ?? '') === wanted),
  );
}
