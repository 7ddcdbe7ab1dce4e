import { DOC_KINDS, type DocKind } from '../../src/common/model/docTypes';
import { fold } from '../../src/common/utils/fold';
import { AdminError } from '../errors';

export const KINDS_HELP = `${DOC_KINDS.join(', ')}, or all, or none`;

/** What the app calls each kind, which is what people write in a staff list. */
const APP_NAMES: Record<DocKind, RegExp> = {
  job_photo: /\bjob photos?\b/g,
  cc_receipt: /\b(?:cc )?receipts?\b/g,
  ap_receiver: /\b(?:receiver )?tickets?\b|\bap receivers?\b/g,
  ap_invoice: /\b(?:ap )?invoices?\b/g,
};

export function parseKinds(words: string[]): DocKind[] {
  const named = DOC_KINDS.reduce(
    (text, kind) => text.replace(APP_NAMES[kind], kind),
    fold(words.join(',')),
  )
    .split(/[\s,;|/+]+/)
    .filter(Boolean);
  const known: string[] = [...DOC_KINDS, 'all', 'none'];
  const unknown = named.find((name) => !known.includes(name));
  if (unknown) throw new AdminError(`There is no kind "${unknown}". Use ${KINDS_HELP}.`);
  return DOC_KINDS.filter((kind) => named.includes(kind) || named.includes('all'));
}

export function describeKinds(kinds: readonly DocKind[]): string {
  return kinds.join(', ') || 'none';
}
