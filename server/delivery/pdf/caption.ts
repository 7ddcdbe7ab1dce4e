import { format } from 'date-fns/format';
import type { FieldDef } from '../../../src/common/model/docTypes';
import { english } from '../../../src/common/strings/english';
import { plainText } from '../../utils/plainText';
import type { DocumentRecord } from '../../store/record';

/** Leaves room for the other fields beside a long note. The index has every value whole. */
const LONGEST_VALUE = 400;
const LONGEST_TITLE_VALUE = 60;
const VALUES_IN_TITLE = 3;

interface Item {
  label?: string;
  value: string;
}

/** What a PDF says about its document. */
export interface Caption {
  title: string;
  author: string;
  keywords: string;
  createdAt: string;
  heading: Item[];
  fields: Item[];
  /** One for each page. */
  pageNotes: string[];
}

function shorten(text: string, longest = LONGEST_VALUE): string {
  const letters = [...plainText(text).normalize().replace(/\s+/g, ' ').trim()];
  return letters.slice(0, longest).join('') + (letters.length > longest ? '…' : '');
}

function buildPageNote(record: DocumentRecord, number: number): string {
  return [
    `Page ${number} of ${record.pageCount}`,
    record.continuedPages?.includes(number) && `continued from page ${number - 1}`,
    record.continuedPages?.includes(number + 1) && `continues on page ${number + 1}`,
    record.unreadablePages?.includes(number) && 'the phone judged it unreadable',
  ]
    .filter(Boolean)
    .join(', ');
}

/** `definitions` are the fields that the document's type has today. */
export function buildCaption(record: DocumentRecord, definitions: FieldDef[]): Caption {
  const { serverDocId, corrects, correctedBy } = record;
  const kind = english.kinds[record.kind] + (record.refund ? ' (REFUND)' : '');
  const author = shorten(record.displayName);
  const fields = Object.entries(record.fieldValues).map(([key, value]) => ({
    label: shorten(definitions.find((field) => field.key === key)?.label ?? key, 60),
    value: shorten(`${value} ${record.listLabels?.[key] ?? ''}`),
  }));
  const values = fields.map(({ value }) => value);
  const named = values.slice(0, VALUES_IN_TITLE).map((text) => shorten(text, LONGEST_TITLE_VALUE));
  const time = format(record.capturedAt ?? record.receivedAt, "yyyy-MM-dd HH:mm 'UTC'xxx");
  return {
    title: [kind, ...named, serverDocId].join(', '),
    author,
    keywords: [kind, ...values, author, serverDocId].join(', '),
    createdAt: record.receivedAt,
    heading: [
      { value: `${kind} ${serverDocId}` },
      ...(corrects ? [{ label: 'Corrects', value: corrects }] : []),
      { label: record.capturedAt ? 'Captured' : 'Received', value: time },
      { label: 'Sent by', value: author },
      ...(correctedBy ? [{ label: 'Fixed by', value: shorten(correctedBy.displayName) }] : []),
    ],
    fields,
    pageNotes: Array.from({ length: record.pageCount }, (_, at) => buildPageNote(record, at + 1)),
  };
}
