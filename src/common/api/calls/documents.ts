import {
  cancelReceiptSchema,
  documentReceiptSchema,
  statusReplySchema,
  type CancelReceipt,
  type DocumentReceipt,
  type StatusReply,
  type Submission,
} from '../protocol';
import { bodyOf, type Request } from '../request';

export interface DocumentCalls {
  createDocument(submission: Submission, signal?: AbortSignal): Promise<DocumentReceipt>;
  /** No document is made under this id afterwards. The reply holds the one that came before. */
  cancelRequest(
    clientRequestId: string,
    pageIds: string[],
    signal?: AbortSignal,
  ): Promise<CancelReceipt>;
  documentStatus(clientRequestIds: string[], signal?: AbortSignal): Promise<StatusReply>;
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
    cancelRequest: (clientRequestId, pageIds, signal) =>
      request({
        method: 'post',
        path: `/documents/by-request/${clientRequestId}/cancel`,
        json: { pageIds },
        signal,
        read: bodyOf(cancelReceiptSchema),
      }),
    documentStatus: (clientRequestIds, signal) =>
      request({
        method: 'post',
        path: '/documents/status',
        json: { clientRequestIds },
        signal,
        read: bodyOf(statusReplySchema),
      }),
  };
}
