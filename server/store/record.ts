import type { DocKind, FieldValues } from '../../src/common/model/docTypes';
import { plainText } from '../utils/plainText';

export interface Person {
  username: string;
  displayName: string;
}

/** What is kept about a document, and what its index file says. Times are ISO 8601 in UTC. */
export interface DocumentRecord {
  serverDocId: string;
  clientRequestId: string;
  kind: DocKind;
  serverTypeId: string;
  routeQueueId: string;
  userId: string;
  username: string;
  displayName: string;
  capturedAt: string | null;
  receivedAt: string;
  pageCount: number;
  /** The `serverDocId` of the document that this one corrects. */
  corrects: string | null;
  /** The fields whose value was recognized and not confirmed by the user. */
  suggestedKeys: string[];
  fieldValues: FieldValues;
  /** The pages, from 1, that the phone could not check for a card number. Absent if there are none. */
  uncheckedPages?: number[];
  /** The amounts are money coming back. This and the members below are absent unless they apply. */
  refund?: true;
  /** The pages, from 1, that the phone judged unreadable. */
  unreadablePages?: number[];
  /** The pages, from 1, that continue the one before: pieces of long paper. */
  continuedPages?: number[];
  /** By field key, the label that the value had in its pick list when the document arrived. */
  listLabels?: Record<string, string>;
  /** The clerk who made this correction in the office. It stays its sender's document. */
  correctedBy?: Person;
  /** The files, from 1, that it shares with the document it corrects. No index has this or the next. */
  keptPages?: number[];
  /** The request that it was sent for, and the fields whose values only the bank gave. */
  answers?: { requestId: string; copiedKeys: string[] };
}

/** `sequence` is the document's place in the order of arrival. */
export interface StoredDocument {
  sequence: number;
  record: DocumentRecord;
  pageFiles: string[];
}

/** How SQLite gives a `Document`: with two members as JSON, and its booleans as numbers. */
export type DocumentRow<Document extends StoredDocument> = {
  [Key in keyof Document]: Key extends 'record' | 'pageFiles'
    ? string
    : Document[Key] extends boolean
      ? number
      : Document[Key];
};

export function parseDocumentRow<Row extends DocumentRow<StoredDocument>>(
  row: Row,
): Omit<Row, keyof StoredDocument> & StoredDocument {
  return { ...row, record: JSON.parse(row.record), pageFiles: JSON.parse(row.pageFiles) };
}

/** Release 1.0 stored text as it came, with control characters and halves of characters. */
export function cleanRecord(record: DocumentRecord): DocumentRecord {
  const values = Object.entries(record.fieldValues).map(([key, text]) => [key, plainText(text)]);
  const fieldValues = Object.fromEntries(values) as DocumentRecord['fieldValues'];
  return { ...record, displayName: plainText(record.displayName), fieldValues };
}
