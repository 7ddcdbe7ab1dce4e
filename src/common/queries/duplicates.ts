import type { FieldValues } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { REFUND_KEY } from '../model/earlierReading';
import { findOriginalId } from '../model/correction';
import { KINDS, type Comparison } from '../model/kinds';
import { parseMoney } from '../model/money';
import { nameForm } from '../model/pickListSearch';

export interface Duplicate {
  of: Capture;
  by: 'values' | 'reading' | 'picture' | 'file';
}

/** Each gives the same text for two values that mean the same. */
const NORMALIZERS: Record<Comparison, (text: string) => string> = {
  day: (text) => text,
  amount: (text) => {
    const money = parseMoney(text);
    return 'cents' in money ? String(money.cents) : '';
  },
  name: nameForm,
};
/** Of a fingerprint's 256. Pictures of different papers differed in 67 bits or more. */
const MOST_CHANGED_BITS = { alone: 15, withSameFigure: 45 };
/** Unlike a PO number or a date, these are seldom the same on two of one vendor's papers. */
const TELLING_FIELDS = ['total', 'amount', 'invoiceNumber'];

const getFingerprint = ({ pages, fingerprint }: Capture): string =>
  pages[0]?.fingerprint ?? fingerprint ?? '';

function changedBits(one: string, other: string): number {
  if (!one || one.length !== other.length) return Infinity;
  let changed = 0;
  for (let at = 0; at < one.length; at += 4) {
    let bits = parseInt(one.slice(at, at + 4), 16) ^ parseInt(other.slice(at, at + 4), 16);
    for (; bits > 0; bits >>= 1) changed += bits & 1;
  }
  return changed;
}

/** Two of one vendor's forms look alike when small, so what was read from them decides. */
function samePicture(draft: Capture, other: Capture): boolean {
  const changed = changedBits(getFingerprint(draft), getFingerprint(other));
  const [mine, theirs] = [draft.readValues, other.readValues];
  if (!mine || !theirs || changed > MOST_CHANGED_BITS.withSameFigure) return changed === 0;
  // A return slip looks like its purchase, and has its amounts.
  if (mine[REFUND_KEY] !== theirs[REFUND_KEY]) return false;
  const { business, startsAsToday } = KINDS[draft.kind];
  const onBoth = Object.keys(mine).filter(
    (key) => key in theirs && key !== business && key !== startsAsToday,
  );
  if (onBoth.some((key) => mine[key] !== theirs[key])) return false;
  const hasSameFigure = onBoth.some((key) => TELLING_FIELDS.includes(key));
  if (hasSameFigure && onBoth.includes('date')) return true;
  // Release 1.1 kept no checksum.
  const { figuresChecksum = draft.figuresChecksum } = other;
  const isAlike = hasSameFigure || changed <= MOST_CHANGED_BITS.alone;
  return isAlike && figuresChecksum === draft.figuresChecksum;
}

function samePdf({ pages: [one] }: Capture, { pages: [other] }: Capture): boolean {
  return one?.pdf !== undefined && one.pdf.name === other?.pdf?.name && one.bytes === other.bytes;
}

/** A correction repeats its original on purpose, and so every version before that. */
function withoutEarlierVersions(own: readonly Capture[], correction: Capture): readonly Capture[] {
  const corrects = findOriginalId(correction);
  const original = corrects ? own.find(({ serverDocId }) => serverDocId === corrects) : undefined;
  if (!original) return own;
  return withoutEarlierVersions(
    own.filter((capture) => capture !== original),
    original,
  );
}

/** Another of the user's documents that the draft, with these values, seems to repeat. */
export function findDuplicate(
  own: readonly Capture[],
  draft: Capture,
  values: FieldValues,
): Duplicate | undefined {
  if (!KINDS[draft.kind].paper) return undefined;
  const rules = Object.entries(KINDS[draft.kind].duplicate?.fields ?? {}).map(
    ([key, comparison]) => {
      const normalize = NORMALIZERS[comparison];
      const [entered, read] = [values, draft.readValues].map((from) =>
        normalize(from?.[key] ?? ''),
      );
      return { key, normalize, entered, read };
    },
  );
  const sameValues = ({ fieldValues }: Capture): boolean =>
    rules.every(
      ({ key, normalize, entered }) => entered && normalize(fieldValues[key] ?? '') === entered,
    );
  // Any field may have been corrected in either, so each is compared as read and as entered.
  const sameReading = ({ fieldValues, readValues }: Capture): boolean =>
    rules.every(({ key, normalize, entered, read }) =>
      [fieldValues[key], readValues?.[key]].some((text = '') => {
        const theirs = text && normalize(text);
        return theirs !== '' && (theirs === entered || theirs === read);
      }),
    );

  for (const other of withoutEarlierVersions(own, draft)) {
    if (other.id === draft.id || other.kind !== draft.kind || other.present?.voided) continue;
    // A refund often has the merchant, day and total of its charge.
    if (rules.length > 0 && !other.refund === !draft.refund && sameReading(other)) {
      return { of: other, by: sameValues(other) ? 'values' : 'reading' };
    }
    if (samePdf(draft, other)) return { of: other, by: 'file' };
    if (samePicture(draft, other)) return { of: other, by: 'picture' };
  }
  return undefined;
}
