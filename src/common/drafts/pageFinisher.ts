import type { Picture } from '../interfaces/pictures';
import type { Platform, QuarterTurns } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import type { Capture, Page } from '../model/capture';
import { dropOriginal, type PicturePage } from '../model/page';
import { carryText, measureText, type PhotoText } from '../scan/photoText';
import { releaseScan } from '../scan/scanPage';
import type { CaptureStore, Change } from '../storage/captureStore';
import { checkScan, reuseText, type Revision } from './checkScan';
import { replacePages } from './pageList';
import type { PageScanner, Scan } from './pageScanner';
import { releaseFiles } from './pageWriter';

/** iOS draws nothing once the app is left, and a saved document must not wait for its return. */
const LONGEST_SCAN_WHEN_SAVED_MS = 10_000;

/** A finished page, and what was read of it on the whole photo. */
export interface FinishedPage {
  page: Page;
  text: RecognizedPage;
  /** The text is too rough to spare the page a reading of its own. */
  isRough?: boolean;
}

/** Paper stays the plain, uncut picture until its text has checked what the scanner proposes. */
export interface PageFinisher {
  /** Scans a plain page's photo and holds the result. The page is marked if it is unreadable. */
  propose(id: string, plain: Page, picture: Picture): Promise<void>;
  /**
   * Puts the checked, upright scan in the plain page's place, or keeps that page if scanning
   * fails. It rejects with a `StorageError` only if neither can be stored.
   */
  finish(id: string, plain: Page, reading: RecognizedPage): Promise<FinishedPage[]>;
}

function findUnfinished(capture: Capture | undefined, plain: Page): PicturePage | undefined {
  if (capture?.state !== 'draft' && capture?.state !== 'queued') return undefined;
  const page = capture.pages.find(({ fileName }) => fileName === plain.fileName);
  return page?.unfinished ? page : undefined;
}

/** The user's choice to keep an unreadable page outlasts a new judgement of it. */
function rejudge({ unreadable }: Page, { flaw }: Scan): Page['unreadable'] {
  return flaw ? { ...unreadable, flaw } : undefined;
}

/** The plain page is the photo as the user has turned it. */
function relateToPhoto(reading: RecognizedPage, plain: Page): PhotoText {
  const turns = ((reading.turns ?? 0) + (plain.original?.turns ?? 0)) % 4;
  return { ...measureText(reading, plain), turns: turns as QuarterTurns };
}

export function createPageFinisher(
  { clock, files, log }: Platform,
  captures: CaptureStore,
  scanner: PageScanner,
  countPagesLeft: (id: string) => number,
): PageFinisher {
  /** By the name of the plain page's file. */
  const proposals = new Map<string, { id: string; scan: Scan }>();

  function releaseUnneeded(): void {
    proposals.forEach(({ id, scan }, name) => {
      if (captures.get(id)?.pages.some((page) => page.unfinished && page.fileName === name)) return;
      proposals.delete(name);
      releaseScan(scan);
    });
  }
  captures.state.subscribe(releaseUnneeded);

  const countRoom = (id: string): number => countPagesLeft(id) + 1;

  async function scanStored(id: string, plain: Page, revision?: Revision): Promise<Scan | null> {
    // A page of storage format 2 has no original yet.
    const picture = await files.open((plain.original ?? plain).fileName).catch(() => null);
    if (!picture) return null;
    const scanning = scanner
      .scan(picture, { ...revision, paper: true, maxPages: countRoom(id) })
      .finally(() => picture.release());
    if (captures.get(id)?.state === 'draft') return scanning;
    return new Promise((resolve) => {
      const cancel = clock.after(LONGEST_SCAN_WHEN_SAVED_MS, () => {
        resolve(null);
        void scanning.then((late) => late && releaseScan(late));
      });
      void scanning.then(resolve).finally(cancel);
    });
  }

  async function scanChecked(id: string, plain: Page, text: PhotoText): Promise<Scan | null> {
    const held = proposals.get(plain.fileName)?.scan;
    proposals.delete(plain.fileName);
    const proposed = held ?? (await scanStored(id, plain));
    if (!proposed) return null;
    const revision = checkScan(proposed, text, plain.original?.turns);
    if (!revision && proposed.pages.length <= countRoom(id)) return proposed;
    releaseScan(proposed);
    return scanStored(id, plain, revision);
  }

  const changeIfUnfinished =
    (plain: Page, change: (capture: Capture, page: PicturePage) => Capture | undefined): Change =>
    (capture) => {
      const page = findUnfinished(capture, plain);
      return page && change(capture, page);
    };

  /** Gives the new pages, once they are stored. */
  async function storeScan(capture: Capture, plain: Page, scan: Scan): Promise<Page[] | undefined> {
    const made = scanner.toPages(capture, scan, plain);
    const replace = changeIfUnfinished(plain, (latest, page) => {
      const { fingerprint = scan.fingerprint } = page;
      const unreadable = rejudge(page, scan);
      const pages = made.pages.map((part) => ({ ...part, unreadable, fingerprint }));
      return replacePages(
        latest,
        [page],
        latest.state === 'draft' ? pages : pages.map(dropOriginal),
      );
    });
    const stored = await captures
      .writeWithFiles(made.files, (all) => {
        const latest = all.get(capture.id);
        return latest && replace(latest);
      })
      .catch((error: unknown) => log.error('scan not stored', error))
      .finally(() => releaseFiles(made));
    return stored ? made.pages : undefined;
  }

  async function keepPlain(id: string, plain: Page): Promise<Page | undefined> {
    const stored = await captures.update(
      id,
      changeIfUnfinished(plain, (latest, page) =>
        replacePages(latest, [page], [dropOriginal(page)]),
      ),
    );
    return stored?.pages.find((page) => page.id === plain.id);
  }

  return {
    async propose(id, plain, picture) {
      const name = plain.fileName;
      if (proposals.has(name) || !findUnfinished(captures.get(id), plain)) return;
      const scan = await scanner.scan(picture, { paper: true, maxPages: countRoom(id) });
      if (!scan) return;
      proposals.set(name, { id, scan });
      const { corners, fingerprint } = scan;
      const mark = changeIfUnfinished(plain, (latest, page) => {
        // Where the corner editor starts.
        const original = page.original && { ...page.original, corners };
        const marked = { ...page, fingerprint, original, unreadable: rejudge(page, scan) };
        return replacePages(latest, [page], [marked]);
      });
      await captures.update(id, mark).catch((error) => log.error('scan not stored', error));
      releaseUnneeded();
    },

    async finish(id, read, reading) {
      const capture = captures.get(id);
      const plain = findUnfinished(capture, read);
      if (!capture || !plain) return [];
      const text = relateToPhoto(reading, plain);
      const scan = await scanChecked(id, plain, text);
      const isPlain = scan?.pages.length === 1 && !scan.changed && !scan.turns;
      if (isPlain) releaseScan(scan);
      const scanned = scan && !isPlain && (await storeScan(capture, plain, scan));
      if (scanned) {
        const reused = reuseText(scan, text);
        return scanned.map((page, at) => ({
          page,
          text: reused ?? carryText(text, scan.shown[at]!, page),
          isRough: !reused,
        }));
      }
      const page = await keepPlain(id, plain);
      return page ? [{ page, text: reading }] : [];
    },
  };
}
