/** `otherIds` are the document's other versions that the clerk could see. */
export type ReviewEvent =
  | { type: 'check'; documentId: string; otherIds: string[] }
  | { type: 'notDuplicate'; documentId: string }
  | { type: 'void'; documentId: string; otherIds: string[]; reason: string }
  | { type: 'unvoid'; documentId: string };
