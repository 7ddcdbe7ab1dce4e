import { documentReceiptSchema, type DocumentReceipt, type Submission } from '../protocol';
import { bodyOf, type Request } from '../request';

export interface DocumentCalls {
  createDocument(submission: Submission, signal?: AbortSignal): Promise<DocumentReceipt>;
  findDocument(clientRequestId: string): Promise<DocumentReceipt>;
}

export function documentCalls(request: Request): DocumentCalls {
  return {
    createDocument: (json, signal) =>
      request({
        method: 'post',
        path: '/documents',
        json,
        signal,
        read: bodyOf(documentReceiptSchema),
      }),
    findDocument: (clientRequestId) =>
      request({
        method: 'get',
        path: `/documents/by-request/${clientRequestId}`,
        read: bodyOf(documentReceiptSchema),
      }),
  };
}
