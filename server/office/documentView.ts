import type { DocTypeDef } from '../../src/common/model/docTypes';
import { findNetCents } from '../../src/common/model/documentFacts';
import { KINDS } from '../../src/common/model/kinds';
import { english } from '../../src/common/strings/english';
import type { Tone } from '../../src/common/theme';
import type { DocumentRecord } from '../store/record';
import { readPdfPageCount } from '../store/pageFiles';
import { formatMoment } from '../utils/time';
import type { ListedDocument } from './catalog/catalog';
import { documentDay, findFields } from './catalog/facts';

const AMOUNT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** A document as the pages show it. */
export interface DocumentView {
  id: string;
  title: string;
  facts: string;
  day: string;
  amount: string;
  sender: string;
  received: string;
  badges: { tone: Tone; label: string }[];
  /** What stands where the pages would, if they are not photos. */
  shows: 'photos' | 'pdf' | 'removed';
}

interface FieldView {
  label: string;
  value: string;
  listLabel?: string;
  suggested: boolean;
}

export function formatCents(cents: number | undefined): string {
  return cents === undefined ? '' : AMOUNT.format(cents / 100).replace('-', '−');
}

/** What people know a document by, such as its merchant and then its job. */
export function describeKeyFields({ kind, fieldValues }: DocumentRecord): string[] {
  const keyFields = KINDS[kind].summary.flatMap(({ key, wording }) => {
    const value = fieldValues[key];
    return value ? [wording ? english.summary[wording](value) : value] : [];
  });
  // An administrator may have replaced every default field.
  return keyFields.length > 0 ? keyFields : Object.values(fieldValues).filter(Boolean).slice(0, 1);
}

function listBadges(document: ListedDocument): DocumentView['badges'] {
  const { record } = document;
  const badges: [applies: unknown, Tone, string][] = [
    [document.replaced, 'neutral', 'Replaced'],
    [record.corrects, 'neutral', 'Correction'],
    [
      record.refund,
      'neutral',
      record.suggestedKeys.includes('refund') ? 'Refund, unconfirmed' : 'Refund',
    ],
    [document.retakeAsked, 'waiting', 'Retake asked'],
    [record.unreadablePages?.length, 'failed', 'Unreadable page'],
    [record.suggestedKeys.length, 'waiting', 'Unconfirmed'],
    [document.flags.includes('duplicate'), 'waiting', 'Likely duplicate'],
    [document.undelivered, 'waiting', 'Not yet delivered'],
  ];
  return badges.filter(([applies]) => applies).map(([, tone, label]) => ({ tone, label }));
}

export function buildDocumentView(document: ListedDocument, docTypes: DocTypeDef[]): DocumentView {
  const { record, pageFiles, pagesRemoved } = document;
  const { pageCount } = record;
  const fields = findFields(record, docTypes);
  const kind = english.kinds[record.kind];
  const [title = kind, reference] = describeKeyFields(record);
  return {
    id: record.serverDocId,
    title,
    facts: [kind, reference, pageCount > 1 && `${pageCount} pages`].filter(Boolean).join(' · '),
    day: documentDay(record, fields),
    amount: formatCents(findNetCents(record, fields)),
    sender: record.displayName,
    received: formatMoment(record.receivedAt),
    badges: listBadges(document),
    shows: pagesRemoved ? 'removed' : pageFiles.some(readPdfPageCount) ? 'pdf' : 'photos',
  };
}

/** The filled fields, in the order of the form. */
export function buildFieldViews(record: DocumentRecord, docTypes: DocTypeDef[]): FieldView[] {
  const { fieldValues } = record;
  const fields = findFields(record, docTypes);
  const keys = new Set([...fields.map(({ key }) => key), ...Object.keys(fieldValues)]);
  return [...keys]
    .filter((key) => fieldValues[key])
    .map((key) => ({
      label: fields.find((field) => field.key === key)?.label ?? key,
      value: fieldValues[key] ?? '',
      listLabel: record.listLabels?.[key],
      suggested: record.suggestedKeys.includes(key),
    }));
}
