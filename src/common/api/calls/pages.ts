import { pageReceiptSchema, type PageReceipt } from '../protocol';
import { bodyOf, type Request } from '../request';

export interface PageCalls {
  uploadPage(
    page: { id: string; localUri: string; bytes: number },
    signal: AbortSignal,
  ): Promise<PageReceipt>;
}

export function pageCalls(request: Request): PageCalls {
  return {
    uploadPage: (page, signal) =>
      request({
        method: 'put',
        path: `/pages/${page.id}`,
        jpeg: { fileName: page.localUri, bytes: page.bytes },
        signal,
        read: bodyOf(pageReceiptSchema),
      }),
  };
}
