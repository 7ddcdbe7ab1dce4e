import type { InternalAxiosRequestConfig } from 'axios';
import { createMemoryServer, testJpeg } from '../../server/testing';
import { DOC_KINDS } from '../../src/common/capture/docTypes';
import type { Content } from './disk';
import { DAY, EPOCH, type Timeline } from './timeline';

export const USERS = ['driver1', 'driver2'] as const;

export interface Reply {
  status: number;
  data: string;
  headers?: Record<string, unknown>;
}

export interface Received extends Content {
  serverDocId: string;
  username: string;
  corrects: string | null;
}

/** The real server behind its real routes. It is slow to build, so runs share it and wipe it. */
export class Office {
  received: Received[] = [];
  private time?: Timeline;
  private ahead = 0;
  private readonly marks = new Map<string, string>();
  readonly server = createMemoryServer({
    clock: { now: () => EPOCH + (this.time?.now ?? 0) + this.ahead },
  });

  static async open(): Promise<Office> {
    const office = new Office();
    for (const user of USERS) await office.server.addUser(user);
    return office;
  }

  async reset(time: Timeline): Promise<void> {
    const { db, pageFiles } = this.server.parts;
    for (const table of ['deliveries', 'documents', 'pages', 'sessions']) {
      db.run(`DELETE FROM ${table}`);
    }
    for await (const { file } of pageFiles.recent(Infinity)) await pageFiles.remove(file);
    this.restoreUsers();
    this.marks.clear();
    this.received = [];
    this.time = time;
    this.ahead = 0;
  }

  restoreUsers(): void {
    for (const user of USERS) {
      this.server.license(user);
      this.server.setKinds(user, [...DOC_KINDS]);
    }
  }

  expirePages(): Promise<void> {
    this.ahead += 8 * DAY;
    return this.server.removeExpired();
  }

  async handle(request: InternalAxiosRequestConfig, pageMark?: string): Promise<Reply> {
    const { statusCode, body, headers } = await this.server.app().inject({
      method: request.method?.toUpperCase() as 'GET',
      url: request.url,
      headers: request.headers.toJSON() as Record<string, string>,
      payload: pageMark ? this.jpegOf(pageMark) : request.data,
    });
    if (request.url?.endsWith('/documents')) await this.readDocuments();
    return { status: statusCode, data: body, headers };
  }

  private jpegOf(mark: string): Buffer {
    const jpeg = testJpeg(mark);
    this.marks.set(jpeg.toString('latin1'), mark);
    return jpeg;
  }

  private async readDocuments(): Promise<void> {
    this.received = (await this.server.documents()).map((document) => ({
      ...document,
      values: document.fieldValues,
      pages: document.pages.map((jpeg) => this.marks.get(jpeg.toString('latin1')) ?? 'damaged'),
    }));
  }
}
