import type { Pausable } from '../../../src/common/utils/pausable';
import { isDiskFull } from '../../store/durable';
import { coalesce } from '../../utils/coalesce';
import { runWithPauses } from '../../utils/runWithPauses';
import { withTimeout } from '../../utils/withTimeout';
import { readFamily } from '../review/family';
import { Holders } from './holders';
import { compareAmounts } from './matching/comparison';
import { matchCharges, type Proposal } from './matching/matchCharges';
import { readMatchInput } from './matchInput';
import type { StatementParts } from './parts';
import type { Receipts } from './receipts';
import type { ChargeAndDocument } from './statementEvents';
import { buildChargeFacts, readCharge } from './storedCharges';
import { TieWriter } from './tieWriter';

/** So many ties take a few milliseconds to write. */
const WRITTEN_AT_ONCE = 10;
/** A page waits for the matching of this many charges. With more, it shows what is done so far. */
const MOST_AWAITED_CHARGES = 5000;
const LONGEST_WAIT_MS = 1000;

/** Ties what is beyond doubt whenever anything has changed, and knows the proposals for the rest. */
export class Matcher {
  /** Resolves once all that had arrived or been decided before the call has been matched. */
  readonly catchUp = coalesce(() =>
    this.matchIfChanged().catch((error: unknown) => {
      // On a full disk the pages still show what has been tied.
      if (!this.stopping.signal.aborted && !isDiskFull(error)) throw error;
    }),
  );
  private proposals = new Map<string, Proposal>();
  private proposedIds = new Set<string>();
  private matchedState = '';
  private readonly stopping = new AbortController();

  constructor(private readonly parts: StatementParts & { receipts: Receipts }) {}

  /** As `catchUp`, for a page. Says whether it has finished. */
  async catchUpBriefly(): Promise<boolean> {
    const untied = `(SELECT 1 FROM charges WHERE documentId IS NULL LIMIT ${MOST_AWAITED_CHARGES})`;
    const isLong = this.parts.db.count(untied) === MOST_AWAITED_CHARGES;
    const finished = this.catchUp().then(() => true);
    return isLong ? withTimeout(LONGEST_WAIT_MS, finished, () => false) : finished;
  }

  findProposal(chargeId: string): Proposal | undefined {
    return this.proposals.get(chargeId);
  }

  isProposed(documentId: string): boolean {
    return this.proposedIds.has(documentId);
  }

  /** Ends at the next step. What is left is matched after the next start. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await this.catchUp();
  }

  /** Changes with all that matching depends on. `data_version` tells of a command's writes. */
  private readState(): string {
    return this.parts.db.value<string>(
      `SELECT json_array((SELECT max(number) FROM history), (SELECT max(rowid) FROM users),
         (SELECT data_version FROM pragma_data_version),
         (SELECT max(sequence) FROM catalog WHERE kind = 'cc_receipt'), settings) FROM catalogProgress`,
    )!;
  }

  private async matchIfChanged(): Promise<void> {
    const { db, catalog, receipts } = this.parts;
    if (this.stopping.signal.aborted || !db.get('SELECT 1 FROM charges LIMIT 1')) return;
    await catalog.takeInRecent();
    // Among the receipts that a rebuild has yet to reach there may be rivals.
    if (catalog.isRebuilding() || this.readState() === this.matchedState) return;
    const outdated = db.column<string>('SELECT id FROM charges WHERE outdated');
    await this.write(outdated, (writer, chargeId) => writer.follow(chargeId));
    await this.write(this.listAnswers(), (writer, pair) => writer.tieUnlessRefused(pair));

    const state = this.readState();
    receipts.forgetUnused();
    const found = await runWithPauses(this.match(), () => this.pause());
    await this.write(found, (writer, pair) => writer.tieUnlessRefused(pair));
    this.matchedState = state;
  }

  private *match(): Pausable<ChargeAndDocument[]> {
    const { db, receipts } = this.parts;
    const { ties, proposals } = yield* matchCharges(yield* readMatchInput(db, receipts));
    this.proposals = new Map(proposals.map((proposal) => [proposal.charge.id, proposal]));
    this.proposedIds = new Set(proposals.map(({ receipt }) => receipt.documentId));
    return ties.map(({ charge, receipt }) => ({
      chargeId: charge.id,
      documentId: receipt.documentId,
    }));
  }

  /** The receipts that were sent for a charge. One of quite another total is left to be proposed. */
  private listAnswers(): ChargeAndDocument[] {
    const { db, receipts } = this.parts;
    const answers = db.all<{ chargeId: string; answeredBy: string }>(
      `SELECT chargeId, answeredBy FROM requests CROSS JOIN charges ON charges.id = chargeId
       WHERE answeredBy IS NOT NULL AND charges.documentId IS NULL`,
    );
    const holders = new Holders(db);
    return answers.flatMap(({ chargeId, answeredBy }) => {
      const documentId = readFamily(db, answeredBy)?.present.record.serverDocId ?? answeredBy;
      const receipt = receipts.find(documentId);
      if (!receipt?.counts || receipt.isTied) return [];
      const charge = buildChargeFacts(readCharge(db, chargeId)!, holders);
      return ['same', 'tip'].includes(compareAmounts({ charge, receipt }))
        ? { chargeId, documentId }
        : [];
    });
  }

  private async pause(): Promise<void> {
    await this.parts.pause();
    this.stopping.signal.throwIfAborted();
  }

  private async write<Item>(
    items: Item[],
    writeOne: (writer: TieWriter, item: Item) => void,
  ): Promise<void> {
    const { db, history } = this.parts;
    if (items.length === 0) return;
    const holders = new Holders(db);
    for (let at = 0; at < items.length; at += WRITTEN_AT_ONCE) {
      await history.record(null, (add) => {
        const writer = new TieWriter(this.parts, holders, add);
        for (const item of items.slice(at, at + WRITTEN_AT_ONCE)) writeOne(writer, item);
      });
      await this.pause();
    }
  }
}
