import type { Call, Request } from './request';
import { FileBody, type ByteRange } from '../interfaces/transport';

const TUS = { 'Tus-Resumable': '1.0.0' };

interface PageFile {
  id: string;
  fileName: string;
  bytes: number;
}

/** How much of a page the server holds. It gives the ref once it has all of it. */
export interface UploadStatus {
  offset: number;
  uploadedRef?: string;
}

/** Pages go by tus 1.0, with its creation-with-upload extension. */
export interface PageCalls {
  /** A piece from byte 0 begins the upload anew, and any other continues it. */
  sendPiece(
    page: PageFile,
    range: ByteRange,
    options: Pick<Call<unknown>, 'signal' | 'watchProgress'>,
  ): Promise<UploadStatus>;
  /** Does not disturb a piece that is on its way. */
  uploadStatus(pageId: string, signal: AbortSignal): Promise<UploadStatus>;
}

const readStatus: Call<UploadStatus>['read'] = ({ header }) => {
  const offset = header('upload-offset') ?? '';
  if (!/^\d+$/.test(offset)) return undefined;
  return { offset: Number(offset), uploadedRef: header('uploaded-ref') };
};

export function pageCalls(request: Request): PageCalls {
  return {
    sendPiece(page, range, options) {
      const isFirst = range.start === 0;
      const isWhole = isFirst && range.end === page.bytes;
      return request({
        ...options,
        method: isFirst ? 'post' : 'patch',
        path: isFirst ? '/uploads' : `/uploads/${page.id}`,
        headers: {
          ...TUS,
          'Content-Type': 'application/offset+octet-stream',
          ...(isFirst
            ? { 'Upload-Length': `${page.bytes}`, 'Upload-Metadata': `pageId ${btoa(page.id)}` }
            : { 'Upload-Offset': `${range.start}` }),
        },
        file: new FileBody(page.fileName, isWhole ? undefined : range),
        read(reply) {
          const status = readStatus(reply);
          const hasMoved = status && status.offset > range.start && status.offset < page.bytes;
          return hasMoved || status?.uploadedRef ? status : undefined;
        },
      });
    },

    uploadStatus: (pageId, signal) =>
      request({
        method: 'head',
        path: `/uploads/${pageId}`,
        headers: TUS,
        signal,
        // A refusal of HEAD has no body. The next piece meets the same one, and learns the reason.
        read: (reply) =>
          reply.header('tus-resumable') ? (readStatus(reply) ?? { offset: 0 }) : undefined,
      }),
  };
}
