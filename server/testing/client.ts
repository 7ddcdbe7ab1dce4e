import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { Agent, request } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { API_PATH, type Grant, type Submission } from '../../src/common/api/protocol';
import { TEST_PASSWORD } from './admin';

export interface Reply {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  /** Empty unless the reply is uncompressed JSON. */
  json: Record<string, unknown>;
}

/** A valid invoice under the default configuration. */
export function invoice(uploadedRefs: string[], changes: Partial<Submission> = {}): Submission {
  return {
    serverTypeId: 'invoice',
    routeQueueId: 'invoices',
    fieldValues: { vendor: 'Depot', invoiceNumber: '007', date: '2027-01-05', amount: '42.50' },
    uploadedRefs,
    clientRequestId: randomUUID(),
    ...changes,
  };
}

const TUS_HEADERS = { 'tus-resumable': '1.0.0', 'content-type': 'application/offset+octet-stream' };

export function beginHeaders(pageId: string, length: number): Record<string, string | number> {
  return { ...TUS_HEADERS, 'upload-length': length, 'upload-metadata': `pageId ${btoa(pageId)}` };
}

function member(reply: Reply, name: string): string {
  if (reply.status !== 200) throw new Error(`Got ${reply.status}: ${reply.bytes.toString()}`);
  return String(reply.json[name]);
}

/** Speaks the protocol with nothing but Node, so that it sees exactly what is on the wire. */
export class TestClient {
  token = '';
  private readonly agent: Agent;

  constructor(private readonly server: { url: string; ca: string }) {
    // The server closes a connection that is idle for 72 s, and a request that crosses that close
    // fails. Without a timeout, Node keeps such a connection whatever the server has announced.
    this.agent = new Agent({ ca: server.ca, keepAlive: true, timeout: 50_000 });
  }

  /** A Buffer goes as a JPEG, a string as it is, and anything else as JSON. */
  call(method: string, path: string, body?: unknown, headers: object = {}): Promise<Reply> {
    const isBytes = Buffer.isBuffer(body);
    const type = isBytes ? 'image/jpeg' : 'application/json';
    const payload = isBytes || typeof body === 'string' ? body : JSON.stringify(body);
    return this.fetch(method, API_PATH + path, payload, {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(body !== undefined && { 'content-type': type }),
      ...headers,
    });
  }

  fetch(
    method: string,
    path: string,
    body?: Buffer | string,
    sent = {},
    read: (body: IncomingMessage) => Promise<Buffer> = buffer,
  ): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const options = { method, path, headers: sent, agent: this.agent };
      const outgoing = request(this.server.url, options, (incoming) => {
        const { headers, statusCode: status = 0 } = incoming;
        const isJson = headers['content-type']?.includes('json') && !headers['content-encoding'];
        read(incoming)
          .then((bytes) => {
            const json = isJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : {};
            resolve({ status, headers, bytes, json });
          })
          .catch(reject);
      });
      outgoing.on('error', reject).end(body);
    });
  }

  async signIn(username: string, password = TEST_PASSWORD): Promise<Grant> {
    const reply = await this.call('POST', '/sessions', { username, password });
    this.token = member(reply, 'token');
    return reply.json as Grant;
  }

  /** Returns the page's ref. */
  async upload(jpeg: Buffer, pageId: string = randomUUID()): Promise<string> {
    return member(await this.call('PUT', `/pages/${pageId}`, jpeg), 'uploadedRef');
  }

  /** Begins a page by tus, as the app does. `length` is the whole page's. */
  begin(pageId: string, bytes: Buffer, length = bytes.length): Promise<Reply> {
    return this.call('POST', '/uploads', bytes, beginHeaders(pageId, length));
  }

  append(pageId: string, offset: number, bytes: Buffer): Promise<Reply> {
    const headers = { ...TUS_HEADERS, 'upload-offset': offset };
    return this.call('PATCH', `/uploads/${pageId}`, bytes, headers);
  }

  getProgress(pageId: string): Promise<Reply> {
    return this.call('HEAD', `/uploads/${pageId}`, undefined, TUS_HEADERS);
  }

  /** Returns the document's id. */
  async create(submission: Submission): Promise<string> {
    return member(await this.call('POST', '/documents', submission), 'serverDocId');
  }

  close(): void {
    this.agent.destroy();
  }
}
