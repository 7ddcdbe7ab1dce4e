import type { FieldDef } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { KINDS } from '../model/kinds';
import { compareInstants } from './captures';

const MOST_RECENT = 5;
const RECENT_FIELDS = Object.values(KINDS).flatMap(({ recentFields }) => recentFields);

/** Jobs, vendors and cards come up again and again. Totals and invoice numbers do not. */
function repeats({ key, type, list }: FieldDef): boolean {
  return list !== undefined || type === 'last4' || RECENT_FIELDS.includes(key);
}

/** What the user last saved in this field, in any kind of document, newest first. */
export function recentValues(own: readonly Capture[], field: FieldDef): string[] {
  if (!repeats(field)) return [];
  const values = own
    .filter(({ state, fieldValues }) => state !== 'draft' && fieldValues[field.key])
    .sort((a, b) => compareInstants(b.createdAt, a.createdAt))
    .flatMap(({ fieldValues }) => fieldValues[field.key] ?? []);
  return Array.from(new Set(values)).slice(0, MOST_RECENT);
}

/** The capture for which that instant is latest, among those that have it. */
export function newest(captures: Capture[], instant: 'sentAt' | 'updatedAt'): Capture | undefined {
  return captures.reduce<Capture | undefined>(
    (best, capture) => ((capture[instant] ?? '') > (best?.[instant] ?? '') ? capture : best),
    undefined,
  );
}
