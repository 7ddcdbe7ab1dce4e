import { findNetCents } from '../../src/common/model/documentFacts';
import { english } from '../../src/common/strings/english';
import type { Tone } from '../../src/common/theme';
import type { Settings } from '../config/settings';
import { findListLabels } from '../intake/listLabels';
import type { DocumentRecord } from '../store/record';
import { readPdfPageCount } from '../store/pageFiles';
import { formatMoment } from '../utils/time';
import type { ListedDocument } from './catalog/catalog';
import { documentDay, findFields, findTitle } from './catalog/facts';
import type { Flag } from './catalog/flags';

const AMOUNT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

export interface Badge {
  tone: Tone;
  label: string;
}

/** Most receipts have an unconfirmed value, so that badge is the quiet one. */
export const FLAG_BADGES: Record<Flag, Badge> = {
  suggested: { tone: 'neutral', label: 'Unconfirmed' },
  doubtful: { tone: 'waiting', label: 'Doubtful' },
  unreadable: { tone: 'failed', label: 'Unreadable' },
  duplicate: { tone: 'waiting', label: 'Likely duplicate' },
  crossed: { tone: 'waiting', label: 'Crossed changes' },
};

/** A document as the pages show it. */
export interface DocumentView {
  id: string;
  title: string;
  facts: string;
  /** Its number and name. */
  job: string;
  note: string;
  day: string;
  amount: string;
  sender: string;
  received: string;
  badges: Badge[];
  /** What stands where the pages would, if they are not photos. */
  shows: 'photos' | 'pdf' | 'removed';
}

/** An amount as a page shows it: -123450 becomes `−1,234.50`. */
export function formatMoney(cents: number | undefined): string {
  return cents === undefined ? '' : AMOUNT.format(cents / 100).replace('-', '−');
}

function listBadges(document: ListedDocument): Badge[] {
  const { record, flags } = document;
  const badges: [applies: unknown, Badge][] = [
    [document.voided, { tone: 'failed', label: 'Void' }],
    [document.replaced, { tone: 'neutral', label: 'Replaced' }],
    ...flags.map((flag): [boolean, Badge] => [true, FLAG_BADGES[flag]]),
    [document.retakeAsked, { tone: 'waiting', label: 'Retake asked' }],
    [record.corrects, { tone: 'neutral', label: 'Correction' }],
    [record.refund, { tone: 'neutral', label: 'Refund' }],
    [document.undelivered, { tone: 'neutral', label: 'Not yet delivered' }],
  ];
  return badges.filter(([applies]) => applies).map(([, badge]) => badge);
}

/** A value has the name that it arrived with or, if it had none then, the one in today's list. */
function addListLabels(record: DocumentRecord, { docTypes, lists }: Settings): DocumentRecord {
  const present = findListLabels(findFields(record, docTypes), record.fieldValues, lists);
  return { ...record, listLabels: { ...present, ...record.listLabels } };
}

export function buildDocumentView(document: ListedDocument, settings: Settings): DocumentView {
  const { pageFiles, pagesRemoved } = document;
  const record = addListLabels(document.record, settings);
  const { kind, pageCount, fieldValues, listLabels } = record;
  const fields = findFields(record, settings.docTypes);
  const { invoiceNumber, poNumber, jobNumber, note = '' } = fieldValues;
  const facts = [
    english.kinds[kind],
    invoiceNumber && english.summary.invoice(invoiceNumber),
    poNumber && english.summary.po(poNumber),
    pageCount > 1 && `${pageCount} ${kind === 'job_photo' ? 'photos' : 'pages'}`,
  ];
  return {
    id: record.serverDocId,
    title: findTitle(record),
    facts: facts.filter(Boolean).join(' · '),
    job: [jobNumber, listLabels?.jobNumber].filter(Boolean).join(' '),
    note,
    day: documentDay(record, fields),
    amount: formatMoney(findNetCents(record, fields)),
    sender: record.displayName,
    received: formatMoment(record.receivedAt),
    badges: listBadges(document),
    shows: pagesRemoved ? 'removed' : pageFiles.some(readPdfPageCount) ? 'pdf' : 'photos',
  };
}
