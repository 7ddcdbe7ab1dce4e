import type { DocKind, FieldValues } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { parseMoney } from '../model/money';
import { searchForm } from '../model/pickListSearch';

type Identity = (text: string) => string;

// Recognition drops spaces, so "HOMEDEPOT" is "Home Depot".
const asName: Identity = (text) => searchForm(text).replace(/ /g, '');
const asDay: Identity = (text) => text;
const asAmount: Identity = (text) => {
  const money = parseMoney(text);
  return 'cents' in money ? String(money.cents) : '';
};

/** The fields that make two documents the same one. The cheapest to compare comes first. */
const SAME_IF: Partial<Record<DocKind, Record<string, Identity>>> = {
  cc_receipt: { date: asDay, total: asAmount, merchant: asName },
  ap_invoice: { invoiceNumber: asName, vendor: asName },
};

/** Another of the user's documents that these values seem to repeat. */
export function findDuplicate(
  own: readonly Capture[],
  draft: Pick<Capture, 'id' | 'kind' | 'corrects'>,
  values: FieldValues,
): Capture | undefined {
  const rules = Object.entries(SAME_IF[draft.kind] ?? {}).map(([key, identify]) => ({
    key,
    identify,
    wanted: identify(values[key] ?? ''),
  }));
  if (rules.length === 0 || rules.some(({ wanted }) => !wanted)) return undefined;
  return own.find(
    ({ id, kind, serverDocId, fieldValues }) =>
      id !== draft.id &&
      kind === draft.kind &&
      // A correction repeats its original on purpose.
      !(draft.corrects && serverDocId === draft.corrects) &&
      rules.every(({ key, identify, wanted }) => identify(fieldValues[key] ?? '') === wanted),
  );
}
