import type { IncomingMessage } from 'node:http';
import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import { API_PATH } from '../../../src/common/api/protocol';
import { MAX_PDF_BYTES } from '../../../src/common/model/limits';
import { Refusal } from '../../errors';
import type { UploadProgress } from '../../intake/resumableUpload';
import { streamBody, streamBodies } from '../streamedBody';
import { problems, type Routes } from './route';

const TUS_VERSION = '1.0.0';
export const TUS_BODY_TYPE = 'application/offset+octet-stream';

const byteCount = z.string().check(z.regex(/^\d{1,15}$/));
const params = z.object({ pageId: z.guid() });
const commonProblems = problems('bad_request', 'session_expired', 'unsupported_version');
const bodyReasons = [
  'unlicensed',
  'offset_mismatch',
  'page_differs',
  'too_large',
  'not_jpeg',
  'pdf_damaged',
  'pdf_locked',
  'pdf_too_long',
  'storage_full',
] as const;

const describeUploads = {
  operationId: 'describeUploads',
  summary: 'Get the version, extensions and size limit of tus',
  response: { 204: z.undefined(), ...problems('session_expired') },
};

export const beginUpload = {
  operationId: 'beginUpload',
  summary: 'Begin a page by tus, with none, some or all of its bytes',
  headers: z.looseObject({ 'upload-length': byteCount, 'upload-metadata': z.string() }),
  response: {
    201: z.undefined(),
    ...commonProblems,
    ...problems(...bodyReasons, 'quota_exceeded'),
  },
};

export const continueUpload = {
  operationId: 'continueUpload',
  summary: 'Add bytes to a page by tus',
  params,
  headers: z.looseObject({ 'upload-offset': byteCount }),
  response: {
    204: z.undefined(),
    ...commonProblems,
    ...problems(...bodyReasons, 'not_found', 'unsupported_type'),
  },
};

const findUpload = {
  operationId: 'findUpload',
  summary: 'Find out by tus how much of a page has arrived',
  params,
  response: { 200: z.undefined(), ...commonProblems, ...problems('not_found') },
};

function readPageId(metadata: string): string {
  const encoded = /(?:^|,) *pageId ([^,]*)/.exec(metadata)?.[1] ?? '';
  const pageId = params.shape.pageId.safeParse(Buffer.from(encoded, 'base64').toString()).data;
  if (!pageId) throw new Refusal('bad_request', 'Upload-Metadata needs a pageId that is a UUID.');
  return pageId;
}

function sendProgress(reply: FastifyReply, status: number, progress: UploadProgress): FastifyReply {
  reply.header('upload-offset', progress.offset).header('upload-length', progress.length);
  if (progress.uploadedRef) reply.header('uploaded-ref', progress.uploadedRef);
  return reply.code(status).send();
}

/** A tus client that cannot send PATCH names it in a header. Call this before the request is routed. */
export function overrideMethod(request: IncomingMessage): void {
  const method = request.headers['x-http-method-override'];
  if (typeof method !== 'string' || !request.url?.startsWith(`${API_PATH}/uploads`)) return;
  request.method = method.toUpperCase();
}

/**
 * tus 1.0 with its extensions creation and creation-with-upload. @tus/server is not used because it
 * cannot tell an upload's offset without ending the request that is running.
 */
export const uploadRoutes: Routes = (scope, { uploads }) => {
  streamBodies(scope);
  scope.addHook('onSend', async (_request, reply) => {
    reply.header('tus-resumable', TUS_VERSION).header('tus-version', TUS_VERSION);
  });
  scope.addHook('onRequest', async ({ method, headers }) => {
    if (method === 'OPTIONS' || headers['tus-resumable'] === TUS_VERSION) return;
    throw new Refusal('unsupported_version', `Send the header Tus-Resumable: ${TUS_VERSION}.`);
  });

  scope.options('/uploads', { schema: describeUploads }, (_request, reply) =>
    reply
      .header('tus-extension', 'creation,creation-with-upload')
      .header('tus-max-size', MAX_PDF_BYTES)
      .code(204)
      .send(),
  );

  scope.post('/uploads', { schema: beginUpload }, async ({ user, headers, raw }, reply) => {
    const metadata = headers['upload-metadata'];
    const pageId = readPageId(metadata);
    const length = Number(headers['upload-length']);
    const progress = await uploads.begin(user, pageId, length, streamBody(raw), metadata);
    // Relative, since a proxy may serve this under a sub-path.
    return sendProgress(reply.header('location', `uploads/${pageId}`), 201, progress);
  });

  scope.patch('/uploads/:pageId', { schema: continueUpload }, async (request, reply) => {
    const { user, headers, raw } = request;
    if (headers['content-type']?.split(';')[0]?.trim().toLowerCase() !== TUS_BODY_TYPE) {
      throw new Refusal('unsupported_type', `Send the header Content-Type: ${TUS_BODY_TYPE}.`);
    }
    const offset = Number(headers['upload-offset']);
    const progress = await uploads.append(user, request.params.pageId, offset, streamBody(raw));
    return sendProgress(reply, 204, progress);
  });

  scope.head('/uploads/:pageId', { schema: findUpload }, async (request, reply) => {
    const { pageId } = request.params;
    const progress = await uploads.getProgress(request.user, pageId);
    const metadata = uploads.findMetadata(request.user, pageId) ?? `pageId ${btoa(pageId)}`;
    return sendProgress(reply.header('upload-metadata', metadata), 200, progress);
  });
};
