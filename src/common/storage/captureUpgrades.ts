import * as z from 'zod/mini';
import { docKindSchema, type DocKind } from '../model/docTypes';
import { boxSchema, type PageBox, type PageCorners } from '../model/page';

// Each schema here names only what the next format changed. The rest passes through, and the
// present schema then checks it and drops what the capture's state does not have.

const format1 = z.looseObject({
  lastError: z.optional(z.string()),
  contentDiffers: z.optional(z.boolean()),
});

/** The one stored message that the outbox acts on: it retries once the kind is on again. */
const KIND_DISABLED_MESSAGE =
  'This kind of document is turned off for your account. Ask your administrator, then retry.';

/**
 * Format 1 stored a failure as its message. It flagged an edit that came too late, and did not keep
 * the office's values: the next check with the server supplies them, and the time of arrival.
 */
function upgradeFormat1(value: unknown): unknown {
  const { lastError: text, contentDiffers, ...capture } = format1.parse(value);
  const code = text === KIND_DISABLED_MESSAGE ? 'kindDisabled' : 'storedText';
  return {
    ...capture,
    lastError: { code, text },
    unsentVersion: contentDiffers ? capture : undefined,
  };
}

const format2Page = z.looseObject({
  cardBoxes: z.optional(z.array(boxSchema)),
  original: z.optional(z.looseObject({})),
});
const format2Version = z.looseObject({ pages: z.array(format2Page) });
const format2 = z.extend(format2Version, {
  kind: docKindSchema,
  unsentVersion: z.optional(format2Version),
});

/** Format 1 left no mark on a receipt that it had read, and never read other paper. */
const CARD_CHECK_IF_UNMARKED: Partial<Record<DocKind, string>> = {
  cc_receipt: 'clear',
  ap_receiver: 'pending',
  ap_invoice: 'pending',
};

const listCorners = ([left, top, width, height]: PageBox): PageCorners => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

function upgradeFormat2Page(page: z.infer<typeof format2Page>, kind: DocKind): unknown {
  const { cardCheck, failedReadings = 0, cardBoxes = [], unreadable, keptAnyway, original } = page;
  const result = cardCheck ?? CARD_CHECK_IF_UNMARKED[kind];
  return {
    ...page,
    fileName: page.localUri,
    thumbnailName: page.thumbnailUri,
    cardCheck: result && { result, failedReadings, boxes: cardBoxes.map(listCorners) },
    awaitsSuggestions: (page.awaitsSuggestions ?? cardCheck === 'pending') || undefined,
    unreadable: unreadable && { flaw: unreadable, keptAnyway },
    original: original && { ...original, fileName: original.localUri },
  };
}

/** Format 2 had every state's fields on one record, and a page's marks side by side. */
function upgradeFormat2(value: unknown): unknown {
  const capture = format2.parse(value);
  const { kind, state, doubt, unsentVersion, fieldValues, refund, pages } = capture;
  const upgradePages = (version: z.infer<typeof format2Version>): object => ({
    ...version,
    pages: version.pages.map((page) => upgradeFormat2Page(page, kind)),
  });
  // Until a record of format 1 has its time of arrival, it holds the user's values.
  const isOffices = state === 'sent' && capture.receivedAt !== undefined;
  const content = { fieldValues, refund, pageFiles: pages.map((page) => page.localUri) };
  return {
    ...upgradePages(capture),
    mayHaveArrived: doubt && (doubt === 'edited' ? 'earlierVersion' : 'thisVersion'),
    lateEdits: unsentVersion && {
      ...upgradePages(unsentVersion),
      basis: isOffices ? content : undefined,
    },
    lost: capture.lost ? 'unseen' : undefined,
  };
}

export const CAPTURE_UPGRADES = [upgradeFormat1, upgradeFormat2];
