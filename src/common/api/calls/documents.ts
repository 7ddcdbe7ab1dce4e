import {
  cancelReplySchema,
  documentReplySchema,
  statusReplySchema,
  type CancelReply,
  type DocumentReply,
  type StatusReply,
  type Submission,
} from '../protocol';
import { bodyOf, type Request } from '../request';

export interface DocumentCalls {
  createDocument(submission: Submission, signal?: AbortSignal): Promise<DocumentReply>;
  /** No document is made under this id afterwards. The reply has the document, if one was made. */
  cancelRequest(
    clientRequestId: string,
    pageIds: string[],
    signal?: AbortSignal,
  ): Promise<CancelReply>;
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
        read: bodyOf(documentReplySchema),
      }),
    cancelRequest: (clientRequestId, pageIds, signal) =>
      request({
        method: 'post',
        path: `/documents/by-request/${clientRequestId}/cancel`,
        json: { pageIds },
        signal,
        read: bodyOf(cancelReplySchema),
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
