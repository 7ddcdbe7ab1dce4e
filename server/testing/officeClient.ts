import { finished } from 'node:stream/promises';
import type { Submission } from '../../src/common/api/protocol';
import { TEST_PASSWORD } from './admin';
import { invoice, TestClient, type Reply } from './client';

/** A valid receipt under the default configuration. */
export function receipt(
  uploadedRefs: string[],
  values: Record<string, string> = {},
  changes: Partial<Submission> = {},
): Submission {
  const defaults = { date: '2027-01-05', merchant: 'Depot', total: '42.50', jobNumber: '01040' };
  return invoice(uploadedRefs, {
    serverTypeId: 'card-receipt',
    routeQueueId: 'receipts',
    fieldValues: { ...defaults, ...values },
    ...changes,
  });
}

/** Uses the office pages as a browser would. Addresses are relative to `/office/`. */
export class OfficeClient extends TestClient {
  private cookie = '';
  private formToken = '';

  get(address: string, headers = {}): Promise<Reply> {
    return this.fetch('GET', `/office/${address}`, undefined, { cookie: this.cookie, ...headers });
  }

  /** Drops the body, since gathering a large one would stall whatever this process is timing. */
  drain(address: string): Promise<Reply> {
    return this.fetch('GET', `/office/${address}`, undefined, { cookie: this.cookie }, (body) =>
      finished(body.resume()).then(() => Buffer.alloc(0)),
    );
  }

  post(address: string, fields: Record<string, string>, headers = {}): Promise<Reply> {
    const form = new URLSearchParams({ formToken: this.formToken, ...fields });
    return this.fetch('POST', `/office/${address}`, form.toString(), {
      cookie: this.cookie,
      'content-type': 'application/x-www-form-urlencoded',
      ...headers,
    });
  }

  /** Posts a form whose field `file` has these contents. */
  async postFile(address: string, contents: string, fields = {}): Promise<Reply> {
    const form = new FormData();
    const values = { formToken: this.formToken, ...fields };
    for (const [name, value] of Object.entries(values)) form.append(name, value);
    form.append('file', new File([contents], 'file.csv'));
    const encoded = new Response(form);
    return this.fetch('POST', `/office/${address}`, Buffer.from(await encoded.arrayBuffer()), {
      cookie: this.cookie,
      'content-type': encoded.headers.get('content-type'),
    });
  }

  /** Signs in to the office pages. */
  async enter(username: string, query = ''): Promise<Reply> {
    const reply = await this.post(`sign-in${query}`, { username, password: TEST_PASSWORD });
    this.cookie = reply.headers['set-cookie']?.[0]?.split(';')[0] ?? '';
    const page = (await this.get('')).bytes.toString();
    this.formToken = /name="formToken" value="(\w+)"/.exec(page)?.[1] ?? '';
    return reply;
  }

  /** What the first page of the list shows. `sum` has each kind's, with plus signs between. */
  async list(filters = {}): Promise<{ ids: string[]; count: number; sum?: string }> {
    const { status, bytes } = await this.get(`?${new URLSearchParams(filters).toString()}`);
    const page = bytes.toString();
    if (status !== 200) throw new Error(`Got ${status}: ${page}`);
    const [, count = '0'] = /<h2>([\d,]+) documents?</.exec(page) ?? [];
    const sum = page.match(/(?<=class="sum">)[^<]+/g)?.join(' + ');
    const ids = [...new Set(page.match(/(?<=href="documents\/)[\w-]+/g))];
    return { ids, count: Number(count.replaceAll(',', '')), sum };
  }
}
