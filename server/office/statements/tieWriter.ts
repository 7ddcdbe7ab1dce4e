import type { AddEvent } from '../history/history';
import { readFamily } from '../review/family';
import type { Holders } from './holders';
import { listConfirmedKeys } from './matching/confirmedKeys';
import { listDifferences } from './matching/differences';
import type { Pair } from './matching/facts';
import type { StatementParts } from './parts';
import type { Receipt, Receipts } from './receipts';
import type { ChargeAndDocument } from './statementEvents';
import { buildChargeFacts, findTiedChargeId, readCharge, type StoredCharge } from './storedCharges';

/** Why two cannot be tied. */
export type Hindrance = 'noCharge' | 'noReceipt' | 'receiptChanged' | 'chargeTied' | 'receiptTied';

/** Adds ties within one `history.record`, where what it reads cannot change. */
export class TieWriter {
  constructor(
    private readonly parts: Pick<StatementParts, 'db' | 'requests'> & { receipts: Receipts },
    private readonly holders: Holders,
    private readonly add: AddEvent,
  ) {}

  /** Ties them unless something hinders that. */
  tie({ chargeId, documentId }: ChargeAndDocument, byClerk: boolean): Hindrance | undefined {
    const { db, receipts } = this.parts;
    const [charge, receipt] = [readCharge(db, chargeId), receipts.find(documentId)];
    if (!charge) return 'noCharge';
    if (!receipt) return 'noReceipt';
    const versionIds = this.listVersionIds(documentId);
    const tiedTo = findTiedChargeId(db, versionIds);
    if (tiedTo) return tiedTo === chargeId ? undefined : 'receiptTied';
    if (charge.documentId) return 'chargeTied';
    if (!receipt.counts) return 'receiptChanged';
    this.addTie(charge, receipt, byClerk, versionIds);
    return undefined;
  }

  /** As `tie`, by itself. A clerk may have refused the pair since it was found. */
  tieUnlessRefused(pair: ChargeAndDocument): void {
    const sql = 'SELECT documentId FROM refusals WHERE chargeId = ?';
    const refusedIds = this.parts.db.column<string>(sql, pair.chargeId);
    const isRefused = refusedIds.some((id) => this.listVersionIds(id).includes(pair.documentId));
    if (!isRefused) this.tie(pair, false);
  }

  /** Moves a tie to its receipt's present version, or undoes it if that is void or no longer fits. */
  follow(chargeId: string): void {
    const { db, receipts } = this.parts;
    const charge = readCharge(db, chargeId);
    const { documentId } = charge ?? {};
    if (!charge || !documentId) return;
    const presentId = readFamily(db, documentId)?.present.record.serverDocId ?? documentId;
    const [tied, present] = [receipts.find(documentId), receipts.find(presentId)];
    if (tied && present?.counts && this.stillFits(charge, tied, present)) {
      this.addTie(charge, present, !!charge.tiedByClerk, this.listVersionIds(presentId));
    } else {
      const cause = !present ? 'missing' : present.counts ? 'correction' : 'void';
      this.add({ type: 'untie', chargeId, documentId, cause });
    }
  }

  /** What a clerk has tied stays so unless its total changes for the worse. */
  private stillFits(charge: StoredCharge, tied: Receipt, present: Receipt): boolean {
    if (present.cents !== tied.cents && present.cents !== charge.cents) return false;
    const before = listDifferences(this.buildPair(charge, tied));
    const after = listDifferences(this.buildPair(charge, present));
    return !!charge.tiedByClerk || after.every((difference) => before.includes(difference));
  }

  private addTie(
    charge: StoredCharge,
    receipt: Receipt,
    byClerk: boolean,
    versionIds: string[],
  ): void {
    const { requests } = this.parts;
    const { id: chargeId, day, cents, description } = charge;
    // What the phone copied from the charge is no second witness.
    const copiedKeys = requests.findAnsweredCharge(versionIds)?.copiedKeys ?? [];
    const agreed = listConfirmedKeys(this.buildPair(charge, receipt));
    this.add({
      type: 'tie',
      ...{ chargeId, documentId: receipt.documentId, byClerk },
      charge: { day, cents, description },
      confirmedKeys: agreed.filter((key) => !copiedKeys.includes(key)),
    });
    requests.withdrawForCharge(this.add, chargeId);
  }

  private buildPair(charge: StoredCharge, receipt: Receipt): Pair {
    return { charge: buildChargeFacts(charge, this.holders), receipt };
  }

  private listVersionIds(documentId: string): string[] {
    const versions = readFamily(this.parts.db, documentId)?.versions ?? [];
    return versions.map(({ record }) => record.serverDocId);
  }
}
