import { randomUUID } from 'node:crypto';
import type { FieldValues } from '../../../src/common/model/docTypes';
import { validate } from '../../../src/common/model/validation';
import { toDay } from '../../../src/common/utils/days';
import type { ServerContext } from '../../context';
import { invalidFields } from '../../intake/admission';
import { chooseFixId } from '../../intake/documentIds';
import { findListLabels } from '../../intake/listLabels';
import { loadJournalEntry, storeDocument } from '../../store/documentRows';
import { cleanRecord, type DocumentRecord, type Person } from '../../store/record';
import { markPagesRemoved } from '../../store/removedPages';
import { plainText } from '../../utils/plainText';
import { findFields } from '../catalog/facts';
import type { Version } from './family';

/** What a clerk has typed. Whatever is left out stays as it is. */
export interface Edit {
  values: FieldValues;
  refund?: boolean;
}

/** The values and the sign that an edit leaves, and the keys of those that it changes. */
export interface Fix {
  fieldValues: FieldValues;
  refund: boolean;
  changedKeys: string[];
}

/** Throws unless the changed values meet the form's rules. Those that stay met them once. */
export function validateEdit(
  { settings, clock }: ServerContext,
  stored: DocumentRecord,
  edit: Edit,
): Fix {
  const before = cleanRecord(stored).fieldValues;
  const fields = findFields(stored, settings.current.docTypes);
  const typed = { ...before };
  for (const { key } of fields)
    typed[key] = plainText(edit.values[key] ?? before[key] ?? '').trim();
  const lenient = validate(fields, typed);
  const lists = Object.fromEntries(settings.current.lists);
  const strict = validate(fields, typed, toDay(clock.now()), lists);
  const changedKeys = fields
    .map(({ key }) => key)
    .filter((key) => (lenient.values[key] ?? typed[key]) !== (before[key] ?? ''));

  const errors = Object.entries(strict.errors).filter(
    ([key, { code }]) =>
      changedKeys.includes(key) || (code === 'taxAboveTotal' && changedKeys.includes('total')),
  );
  if (errors.length > 0) throw invalidFields(Object.fromEntries(errors));

  const changed = changedKeys.map((key) => [key, strict.values[key] ?? '']);
  const values = Object.entries<string>({ ...before, ...Object.fromEntries(changed) });
  const refund = edit.refund ?? !!stored.refund;
  return {
    fieldValues: Object.fromEntries(values.filter(([, value]) => value)),
    refund,
    changedKeys: refund === !!stored.refund ? changedKeys : [...changedKeys, 'refund'],
  };
}

function relabel(
  { settings }: ServerContext,
  original: DocumentRecord,
  { fieldValues, changedKeys }: Fix,
): Record<string, string> | undefined {
  const { docTypes, lists } = settings.current;
  const kept = Object.entries(original.listLabels ?? {}).filter(
    ([key]) => !changedKeys.includes(key),
  );
  const listed = findListLabels(findFields(original, docTypes), fieldValues, lists);
  return kept.length > 0 ? { ...Object.fromEntries(kept), ...listed } : listed;
}

/**
 * Stores a clerk's correction, which shares its original's pages and stays its sender's. One whose
 * pages the retention setting has removed is not delivered. Call it within a write.
 */
export function storeOfficeCorrection(
  context: ServerContext,
  { sequence: originalSequence, record: original }: Version,
  fix: Fix,
  { clerk, suggestedKeys }: { clerk: Person; suggestedKeys: string[] },
): Version {
  const { db, clock, settings } = context;
  const { pages, pageTexts } = loadJournalEntry(db, originalSequence);
  const type = settings.current.docTypes.find(({ kind }) => kind === original.kind);
  const record: DocumentRecord = {
    ...original,
    serverDocId: chooseFixId(db, original.serverDocId),
    clientRequestId: randomUUID(),
    serverTypeId: type?.serverTypeId ?? original.serverTypeId,
    routeQueueId: type?.routeQueueId ?? original.routeQueueId,
    capturedAt: original.capturedAt ?? original.receivedAt,
    receivedAt: new Date(clock.now()).toISOString(),
    corrects: original.serverDocId,
    suggestedKeys,
    fieldValues: fix.fieldValues,
    refund: fix.refund || undefined,
    listLabels: relabel(context, original, fix),
    correctedBy: { username: clerk.username, displayName: clerk.displayName },
  };
  const removed = pages.filter(({ ref }) => db.count('pages WHERE ref = ?', ref) === 0);
  const sequence = storeDocument(db, { record, contentHash: '', pages, pageTexts });
  for (const { file } of removed) markPagesRemoved(db, sequence, file);
  return { sequence, record };
}
