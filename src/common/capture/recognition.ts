import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';
import type { Platform } from '../platform/types';
import { readReceipt, recognizeUpright, showsCardNumber } from '../receipt';
import type { RecognizedPage, Suggestions } from '../receipt/types';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { dayOf } from './days';
import { docTypeOf, type FieldDef } from './docTypes';
import type { Capture, Page } from './model';
import { validate } from './validation';

const NOTHING: RecognizedPage = { lines: [] };

export interface Recognition {
  /** The ids of the captures that are being read. */
  running: Observable<readonly string[]>;
  /**
   * Reads a receipt that has new pages, checks them for a card number and, while it is a draft,
   * fills in suggestions. Call it whenever Details shows new pages. It never rejects.
   */
  run(id: string): Promise<void>;
}

export function awaitsReading(capture: Capture): boolean {
  return capture.state !== 'sent' && capture.pages.some((page) => page.cardCheck === 'pending');
}

/** Replaces earlier suggestions, and nothing that the user typed, cleared or confirmed. */
function suggest(draft: Capture, fields: FieldDef[], found: Suggestions, today: string): Capture {
  const free = fields.filter(({ key }) => !draft.touchedKeys.includes(key));
  const { values } = validate(free, found, today);
  const own = Object.entries(draft.fieldValues).filter(
    ([key]) => !draft.suggestedKeys.includes(key),
  );
  const fieldValues = { ...Object.fromEntries(own), ...values };
  return { ...draft, fieldValues, suggestedKeys: Object.keys(values) };
}

export function createRecognition(
  { clock, device, files, ocr }: Platform,
  captures: CaptureStore,
  session: Session,
): Recognition {
  const running = createStore<readonly string[]>(() => []);
  const runs = new Map<string, Promise<void>>();
  const engine = new Mutex();
  /** The last receipt's text, in memory only, so that one new page does not cost reading them all. */
  let lastRead = new Map<string, RecognizedPage>();

  async function readPage(page: Page): Promise<RecognizedPage> {
    const picture = await files.open(page.localUri);
    if (!picture) return NOTHING;
    try {
      return await recognizeUpright((turns) => ocr.read(picture, turns));
    } finally {
      picture.release();
    }
  }

  function withFindings(capture: Capture, read: Map<string, RecognizedPage>): Capture | undefined {
    if (capture.state === 'sent') return undefined;
    const pages = capture.pages.map((page): Page => {
      const text = page.cardCheck === 'pending' && read.get(page.id);
      return text ? { ...page, cardCheck: showsCardNumber(text) ? 'found' : undefined } : page;
    });
    if (capture.state !== 'draft') return { ...capture, pages };

    const today = dayOf(clock.now());
    const texts = pages.flatMap((page) => read.get(page.id) ?? []);
    const found = readReceipt(texts, { locale: device.locale(), today });
    const docType = docTypeOf(session.state.getState().account, capture.kind);
    return suggest({ ...capture, pages }, docType?.fields ?? [], found, today);
  }

  async function readAll(id: string): Promise<void> {
    for (let capture = captures.get(id); capture && awaitsReading(capture);) {
      const read = new Map<string, RecognizedPage>();
      for (const page of capture.pages) {
        const text = lastRead.get(page.id) ?? (await readPage(page).catch(() => NOTHING));
        read.set(page.id, text);
      }
      lastRead = read;
      capture = await captures.update(id, (latest) => withFindings(latest, read));
    }
  }

  function start(id: string): Promise<void> {
    const run = engine
      .runExclusive(() => readAll(id))
      // Recognition is a help, never a hindrance: its failure leaves the fields as they are.
      .catch(() => undefined)
      .finally(() => {
        runs.delete(id);
        running.setState(Array.from(runs.keys()), true);
      });
    runs.set(id, run);
    running.setState(Array.from(runs.keys()), true);
    return run;
  }

  return {
    running,
    async run(id) {
      const capture = captures.get(id);
      if (capture && awaitsReading(capture)) await (runs.get(id) ?? start(id));
    },
  };
}
