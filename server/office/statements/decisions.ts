import { maskCardNumbers } from '../../../src/common/model/cardNumbers';
import { AdminError, Refusal } from '../../errors';
import type { Person } from '../../store/record';
import { plainText } from '../../utils/plainText';
import type { WantedReceipt } from '../requests/requests';
import type { Edit } from '../review/officeCorrection';
import { StaleReview, type Seen } from '../review/reviews';
import { Holders } from './holders';
import { extractMerchant } from './matching/merchantNames';
import type { StatementParts } from './parts';
import type { Receipts } from './receipts';
import type { ChargeRow, Explanation } from './report';
import type { Reports } from './reports';
import type { ChargeAndDocument } from './statementEvents';
import { findTiedChargeId, readCharge, type StoredCharge } from './storedCharges';
import { buildFix, buildFixReversal, type FixableKey } from './tieFix';
import { TieWriter, type Hindrance } from './tieWriter';

export const MAX_REASON_LENGTH = 500;

const HINDRANCE_WORDS: Record<Hindrance, string> = {
  noCharge: 'There is no such charge. Its statement may have been removed.',
  noReceipt: 'There is no card receipt with that id.',
  receiptChanged: 'That receipt has since been corrected or voided. Look at it again.',
  chargeTied: 'That charge is tied to another receipt. Undo that tie first.',
  receiptTied: 'That receipt is tied to another charge. Undo that tie first.',
};

function cleanTyped(text: string): string {
  const clean = maskCardNumbers(plainText(text).trim());
  if (clean.length <= MAX_REASON_LENGTH) return clean;
  throw new AdminError(`Keep it to ${MAX_REASON_LENGTH} characters.`);
}

/** What a clerk decides about charges. A repeat changes nothing, and a refusal is an `AdminError`. */
export class Decisions {
  constructor(private readonly parts: StatementParts & { receipts: Receipts; reports: Reports }) {}

  /** Accepts a proposal, or ties by hand. The receipt's values in `fix` become the charge's. */
  async tie(
    { fix = [], ...pair }: ChargeAndDocument & { fix?: readonly FixableKey[] },
    clerk: Person,
  ): Promise<void> {
    const { db, catalog, history } = this.parts;
    await catalog.takeInRecent();
    const holders = new Holders(db);
    const hindrance = await history.record(clerk, (add) =>
      new TieWriter(this.parts, holders, add).tie(pair, true),
    );
    if (hindrance) throw new AdminError(HINDRANCE_WORDS[hindrance]);
    if (fix.length > 0) await this.fixReceipt(pair, fix, clerk);
  }

  /** The receipt is not proposed for this charge again. */
  refuse({ chargeId, documentId }: ChargeAndDocument, clerk: Person): Promise<void> {
    const { db, history, receipts } = this.parts;
    return history.record(clerk, (add) => {
      if (this.requireCharge(chargeId).documentId) {
        throw new AdminError('The charge has been tied meanwhile. Undo the tie if it is wrong.');
      }
      if (!receipts.find(documentId)) throw new AdminError(HINDRANCE_WORDS.noReceipt);
      if (db.count('refusals WHERE chargeId = ? AND documentId = ?', chargeId, documentId)) return;
      add({ type: 'refuseTie', chargeId, documentId });
    });
  }

  /** `documentId` may be any version of the receipt. A fix that came with the tie goes with it. */
  async untie({ chargeId, documentId }: ChargeAndDocument, clerk: Person): Promise<void> {
    const { db, history, reviews } = this.parts;
    const reversal = await history.record(clerk, (add) => {
      const charge = this.requireCharge(chargeId);
      const review = reviews.read(documentId);
      const ids = review?.versions.map(({ record }) => record.serverDocId) ?? [documentId];
      if (!charge.documentId || findTiedChargeId(db, ids) !== chargeId) return undefined;
      add({ type: 'untie', chargeId, documentId: charge.documentId, cause: 'clerk' });
      const edit = review && buildFixReversal(review, charge);
      return edit && { edit, revision: review.revision };
    });
    if (!reversal) return;
    await this.editReceipt(
      { documentId, revision: reversal.revision, clerk },
      reversal.edit,
      'The tie is undone',
    );
  }

  async explain(chargeId: string, typed: Omit<Explanation, 'by'>, clerk: Person): Promise<void> {
    const { history, requests } = this.parts;
    const [reason, job] = [cleanTyped(typed.reason), cleanTyped(typed.job)];
    if (!reason) throw new AdminError('Say why the charge has no receipt.');
    await history.record(clerk, (add) => {
      const charge = this.requireCharge(chargeId);
      if (charge.reason === reason && charge.job === job) return;
      add({ type: 'explainCharge', chargeId, reason, job });
      requests.withdrawForCharge(add, chargeId);
    });
  }

  /** Takes back a clerk's explanation. A holder's is taken back by asking them again. */
  reopen(chargeId: string, clerk: Person): Promise<void> {
    return this.parts.history.record(clerk, (add) => {
      if (this.requireCharge(chargeId).reason) add({ type: 'reopenCharge', chargeId });
    });
  }

  /** It holds for all of the card's charges, past and future. Whoever was asked in error no longer is. */
  nameHolder(card: string, userId: string, clerk: Person): Promise<void> {
    const { db, history, requests } = this.parts;
    return history.record(clerk, (add) => {
      const holders = new Holders(db);
      const holder = holders.findUser(userId);
      if (!holder) throw new AdminError('Choose who holds the card.');
      if (!db.get('SELECT 1 FROM charges WHERE card = ?', card)) {
        throw new AdminError(HINDRANCE_WORDS.noCharge);
      }
      if (
        holders
          .listNamed(card)
          .map(({ id }) => id)
          .join() === userId
      )
        return;
      add({ type: 'nameHolders', card, holders: [holder] });
      const misdirected = db.column<string>(
        `SELECT chargeId FROM requests CROSS JOIN charges ON charges.id = chargeId
         WHERE state = 'open' AND card = ? AND userId <> ?`,
        card,
        userId,
      );
      for (const chargeId of misdirected) requests.withdrawForCharge(add, chargeId);
    });
  }

  /** Asks the holders for these charges' receipts. Those that are tied by now are left out. */
  async chase(
    chargeIds: string[],
    clerk: Person,
  ): Promise<{ asked: number; unreachable: ChargeRow[] }> {
    const { reports, requests } = this.parts;
    const wanted: WantedReceipt[] = [];
    const unreachable: ChargeRow[] = [];
    for (const row of await reports.readCharges(chargeIds)) {
      const { id: chargeId, holder, day: date, cents, last4, description } = row;
      if (row.tie || row.explanation?.by === 'clerk') continue;
      if (!holder || requests.findReceiptObstacle(holder.id)) unreachable.push(row);
      else
        wanted.push({
          chargeId,
          userId: holder.id,
          date,
          cents,
          last4,
          merchant: extractMerchant(description),
        });
    }
    await requests.askForReceipts(wanted, clerk);
    await this.withdrawSettled();
    return { asked: wanted.length, unreachable };
  }

  /** A charge may have been tied, or removed, while its holder was being asked. */
  private withdrawSettled(): Promise<void> {
    const { db, history, requests } = this.parts;
    const sql = `SELECT chargeId FROM requests LEFT JOIN charges ON charges.id = chargeId
      WHERE state = 'open' AND chargeId IS NOT NULL AND (charges.id IS NULL OR charges.documentId IS NOT NULL)`;
    return history.record(null, (add) => {
      for (const chargeId of db.column<string>(sql)) requests.withdrawForCharge(add, chargeId);
    });
  }

  /** The tie comes first, so that a receipt is never changed for a charge that it cannot have. */
  private async fixReceipt(
    { chargeId, documentId }: ChargeAndDocument,
    keys: readonly FixableKey[],
    clerk: Person,
  ): Promise<void> {
    const { reviews } = this.parts;
    const { revision, present } = reviews.read(documentId)!;
    if (present.record.serverDocId !== documentId) return;
    const edit = buildFix(this.requireCharge(chargeId), keys);
    await this.editReceipt({ documentId, revision, clerk }, edit, 'They are tied');
  }

  /** `done` tells the clerk what holds even if the edit is refused. */
  private async editReceipt(seen: Seen, edit: Edit, done: string): Promise<void> {
    try {
      await this.parts.reviews.edit(seen, edit, { partial: true });
    } catch (error) {
      if (error instanceof StaleReview) return;
      if (!(error instanceof Refusal && error.reason === 'invalid_fields')) throw error;
      throw new AdminError(
        `${done}, but the form's rules refuse the value. Open the receipt to fix it.`,
      );
    }
  }

  private requireCharge(chargeId: string): StoredCharge {
    const charge = readCharge(this.parts.db, chargeId);
    if (charge) return charge;
    throw new AdminError(HINDRANCE_WORDS.noCharge);
  }
}
