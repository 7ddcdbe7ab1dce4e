import { Mutex } from 'async-mutex';
import type { Observable } from '../utils/observable';
import type { Picture } from '../interfaces/pictures';
import type { Cancel, Platform } from '../interfaces/platform';
import { recognizeUpright } from '../reading';
import type { RecognizedPage } from '../interfaces/recognizedText';
import type { Page } from '../model/page';
import { readPdf, type ReadFailure, type ReadPicture, type TakeLayers } from './readPdf';

const LONGEST_READING_MS = 2 * 60_000;

/** The outbox's pause monitor. While sending is paused, the engine is not downloaded either. */
export interface SendingPause {
  state: Observable<{ pause: string | null }>;
  isServerReachable(): Promise<boolean>;
}

type PictureResult = RecognizedPage | ReadFailure;

/** A PDF gives an array, with each of its pages. */
export type ReadResult = PictureResult | RecognizedPage[];

export interface ReadOptions {
  /** A page that the user waits for goes before those that only an upload waits for. */
  userWaits: boolean;
  takeLayers?: TakeLayers;
}

/** The text engine: fetched when the link allows, and given one page at a time. */
export interface PageReader {
  /** Resolves with the reason why no page can be read, if there is one. */
  prepare(): Promise<'notNow' | 'engineFailed' | undefined>;
  /** It never rejects: the next reading meets the same fault, and reports it. */
  warmUp(): Promise<void>;
  read(page: Page, options: ReadOptions): Promise<ReadResult>;
  cancelDownload: Cancel;
}

export function createPageReader(
  { clock, files, log, ocr, pdfs }: Platform,
  sending: SendingPause,
): PageReader {
  const engineLock = new Mutex();
  let download: AbortController | undefined;
  let preparing: ReturnType<PageReader['prepare']> | undefined;

  async function fetchEngine(): ReturnType<PageReader['prepare']> {
    const { signal } = (download = new AbortController());
    try {
      if (!ocr.isReady || (await ocr.isReady())) return undefined;
      if (!ocr.download || sending.state.getState().pause) return 'notNow';
      await ocr.download(signal);
      return undefined;
    } catch (error) {
      if (signal.aborted) return 'notNow';
      log.error('ocr.download', error);
      return 'engineFailed';
    }
  }

  const prepare: PageReader['prepare'] = () =>
    (preparing ??= fetchEngine().finally(() => (preparing = undefined)));

  async function recognize(open: () => Promise<Picture | null>): Promise<PictureResult> {
    const picture = await open();
    if (!picture) return 'pageMissing';
    try {
      return await recognizeUpright((turns) => ocr.read(picture, turns));
    } finally {
      picture.release();
    }
  }

  function recognizeInTime(
    page: Page,
    open: () => Promise<Picture | null>,
  ): Promise<PictureResult> {
    return new Promise((resolve) => {
      const cancel = clock.after(LONGEST_READING_MS, () => {
        log.info('ocr.timeout', { pageId: page.id });
        resolve('engineFailed');
      });
      void recognize(open)
        .catch((error: unknown): PictureResult => {
          log.error('ocr.read', error, { pageId: page.id });
          return 'pageFailed';
        })
        .then(resolve)
        .finally(cancel);
    });
  }

  return {
    prepare,
    async warmUp() {
      if (!ocr.warmUp || (await prepare())) return;
      await ocr.warmUp().catch((error: unknown) => log.error('ocr.warmUp', error));
    },
    cancelDownload: () => download?.abort(),
    async read(page, { userWaits, takeLayers }) {
      const readPicture: ReadPicture = async (open) =>
        (await prepare()) ??
        engineLock.runExclusive(() => recognizeInTime(page, open), userWaits ? 1 : 0);
      if (!page.pdf) return readPicture(() => files.open(page.fileName));
      return readPdf({ files, pdfs }, page, readPicture, takeLayers).catch(
        (error: unknown): ReadResult => {
          log.error('pdf.read', error, { pageId: page.id });
          return 'pageFailed';
        },
      );
    },
  };
}
