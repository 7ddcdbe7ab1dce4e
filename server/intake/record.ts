import type { DocKind, FieldValues } from '../../src/common/model/docTypes';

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
}
