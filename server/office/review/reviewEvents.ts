/**
 * `otherIds` are the document's other versions that the clerk could see. A void with `batch` stands
 * for a change that this batch has and a restore has lost, and may name only an id's prefix.
 */
export type ReviewEvent =
  | { type: 'check'; documentId: string; otherIds: string[] }
  | { type: 'notDuplicate'; documentId: string }
  | { type: 'void'; documentId: string; otherIds: string[]; reason: string; batch?: number }
  | { type: 'unvoid'; documentId: string };
