import {
  flatMapWithPauses,
  forEachWithPauses,
  type Pausable,
} from '../../../src/common/utils/pausable';
import { runWithPauses } from '../../utils/runWithPauses';
import { buildChargeRow, compareReceipt, toReceiptRow } from './chargeRows';
import { toDayNumber } from './dayNumbers';
import { Holders } from './holders';
import type { Matcher } from './matcher';
import { rankReceipts } from './matching/rankReceipts';
import { readReceiptsAround } from './matchInput';
import type { StatementParts } from './parts';
import type { Receipts } from './receipts';
import type {
  Charge,
  ChargeReport,
  ChargeRow,
  ChargeState,
  ComparedReceipt,
  ReceiptRow,
  Statement,
  StatementReport,
  StatementSummary,
  Sum,
} from './report';
import {
  buildChargeFacts,
  findPosition,
  findTiedChargeId,
  readCharge,
  readChargesBeside,
  readDayCharges,
  readStatementCharges,
  readStatementStates,
  type StoredCharge,
} from './storedCharges';
import { readStatements } from './storedStatements';
import { addToTotals, createTotals } from './totals';
import { listUnknownCards } from './unknownCards';

const MOST_CANDIDATES = 20;

function* sumByPerson(rows: ChargeRow[]): Pausable<Pick<ChargeReport, 'totals' | 'people'>> {
  const totals = createTotals();
  const people = new Map<string | undefined, ChargeReport['people'][number]>();
  yield* forEachWithPauses(rows, (row) => {
    const { holder } = row;
    if (!people.has(holder?.id)) people.set(holder?.id, { holder, totals: createTotals() });
    for (const one of [totals, people.get(holder?.id)!.totals]) addToTotals(one, row);
  });
  const byName = [...people.values()].sort(({ holder: one }, { holder: other }) =>
    one && other ? one.displayName.localeCompare(other.displayName) : Number(!one) - Number(!other),
  );
  return { totals, people: byName };
}

/** A charge's `firstDay` and `lastDay` span all the statements that have it. */
function sumShared({ firstDay, lastDay }: Statement, charges: StoredCharge[]): Sum {
  const shared = charges.filter(
    (one) => (one.firstDay ?? firstDay) < firstDay || (one.lastDay ?? lastDay) > lastDay,
  );
  return { count: shared.length, cents: shared.reduce((sum, { cents }) => sum + cents, 0) };
}

/** How statements stand. Whatever has arrived is matched before anything is told. */
export class Reports {
  constructor(private readonly parts: StatementParts & { receipts: Receipts; matcher: Matcher }) {}

  /** The latest days first, without those whose place a later download has taken. */
  async list(): Promise<StatementSummary[]> {
    await this.parts.matcher.catchUpBriefly();
    return this.run(this.summarize());
  }

  async read(number: number): Promise<StatementReport | undefined> {
    const { db, matcher } = this.parts;
    const isMatching = !(await matcher.catchUpBriefly());
    const statement = readStatements(db).find((one) => one.number === number);
    if (!statement) return undefined;
    const charges = await this.run(readStatementCharges(db, number));
    const report = await this.run(this.buildReport(charges));
    return { ...statement, ...report, shared: sumShared(statement, charges), isMatching };
  }

  /** Every charge of every statement, once each. */
  async readAll(): Promise<ChargeReport> {
    const { db, matcher } = this.parts;
    const isMatching = !(await matcher.catchUpBriefly());
    const days: StoredCharge[][] = [];
    for (const day of db.column<string>('SELECT DISTINCT day FROM charges ORDER BY day')) {
      days.push(await this.run(readDayCharges(db, day)));
    }
    return { ...(await this.run(this.buildReport(days.flat()))), isMatching };
  }

  async readCharge(chargeId: string): Promise<ChargeRow | undefined> {
    return (await this.readCharges([chargeId]))[0];
  }

  async readCharges(chargeIds: string[]): Promise<ChargeRow[]> {
    const { db, matcher } = this.parts;
    await matcher.catchUpBriefly();
    const holders = new Holders(db);
    return this.run(
      flatMapWithPauses([...new Set(chargeIds)], (id) => {
        const stored = readCharge(db, id);
        return stored ? buildChargeRow(stored, holders, this.parts) : [];
      }),
    );
  }

  hasCharge(statement: number, chargeId: string): boolean {
    return findPosition(this.parts.db, statement, chargeId) !== undefined;
  }

  /** The nearest wanted charge on one side of another, without reading the whole statement. */
  async findNeighbour(
    { statement, chargeId }: { statement: number; chargeId: string },
    side: 'previous' | 'next',
    wanted: { state?: ChargeState; test: (charge: ChargeRow) => boolean },
  ): Promise<ChargeRow | undefined> {
    const { db, matcher, pause } = this.parts;
    await matcher.catchUpBriefly();
    const holders = new Holders(db);
    let position = findPosition(db, statement, chargeId);
    while (position !== undefined) {
      const beside = readChargesBeside(db, { statement, position }, side, wanted.state);
      for (const stored of beside) {
        const row = buildChargeRow(stored, holders, this.parts);
        if (wanted.test(row)) return row;
      }
      position = beside.at(-1)?.position;
      await pause();
    }
    return undefined;
  }

  /** The receipts that a clerk might tie to a charge, the likeliest first. */
  async listCandidates(chargeId: string): Promise<ComparedReceipt[]> {
    const { db, matcher, receipts } = this.parts;
    await matcher.catchUpBriefly();
    const stored = readCharge(db, chargeId);
    if (!stored) return [];
    const charge = buildChargeFacts(stored, new Holders(db));
    const untied = await this.run(readReceiptsAround(receipts, [charge.dayNumber]));
    const ranked = await this.run(rankReceipts(charge, untied));
    return ranked.slice(0, MOST_CANDIDATES).map((receipt) => compareReceipt(charge, receipt));
  }

  /** By the id of any version, with the latest statement that has the charge. */
  findTiedCharge(documentId: string): (Charge & { statement: number }) | undefined {
    const { db, reviews } = this.parts;
    const ids = reviews.read(documentId)?.versions.map(({ record }) => record.serverDocId);
    const charge = readCharge(db, findTiedChargeId(db, ids ?? []) ?? '');
    const sql = 'SELECT max(statement) FROM statementLines WHERE chargeId = ?';
    return charge && { ...charge, statement: db.value<number>(sql, charge.id)! };
  }

  private run<Result>(steps: Pausable<Result>): Promise<Result> {
    return runWithPauses(steps, this.parts.pause);
  }

  private *summarize(): Pausable<StatementSummary[]> {
    const { db } = this.parts;
    const summaries: StatementSummary[] = [];
    for (const statement of readStatements(db).filter(({ isReplaced }) => !isReplaced)) {
      const totals = createTotals();
      const states = yield* readStatementStates(db, statement.number);
      yield* forEachWithPauses(states, (charge) => addToTotals(totals, charge));
      summaries.push({ ...statement, totals });
    }
    return summaries;
  }

  private *buildReport(stored: StoredCharge[]): Pausable<Omit<ChargeReport, 'isMatching'>> {
    const holders = new Holders(this.parts.db);
    const charges = yield* flatMapWithPauses(stored, (one) =>
      buildChargeRow(one, holders, this.parts),
    );
    return {
      charges,
      ...(yield* sumByPerson(charges)),
      unknownCards: yield* listUnknownCards(charges, holders),
      receiptsWithoutCharge: yield* this.listReceiptsWithoutCharge(charges),
    };
  }

  private *listReceiptsWithoutCharge(charges: ChargeRow[]): Pausable<ReceiptRow[]> {
    const { receipts, matcher } = this.parts;
    const [first, last] = [charges[0], charges.at(-1)];
    if (!first || !last) return [];
    const rows: ReceiptRow[] = [];
    for (let day = toDayNumber(first.day); day <= toDayNumber(last.day); day++) {
      yield* forEachWithPauses(yield* receipts.readDated(day), (receipt) => {
        if (!receipt.isTied && !matcher.isProposed(receipt.documentId))
          rows.push(toReceiptRow(receipt));
      });
    }
    return rows;
  }
}
