import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Mutex } from 'async-mutex';
import { maskCardNumbers } from '../../../../src/common/model/cardNumbers';
import { AdminError } from '../../../errors';
import type { Person } from '../../../store/record';
import { plainText } from '../../../utils/plainText';
import { runWithPauses } from '../../../utils/runWithPauses';
import { Holders } from '../holders';
import type { StatementParts } from '../parts';
import type { UnknownCard } from '../report';
import type { StatementOutline } from '../statementEvents';
import { listUnknownCards } from '../unknownCards';
import type { IdentifiedCharge } from './identifyCharges';
import { planImport, type ImportPlan } from './importPlan';
import { parseInBackground } from './parseInBackground';
import { removeStatement } from './removeStatement';
import {
  MAX_STATEMENT_BYTES,
  type FileAnswers,
  type Question,
  type Reading,
  type StatementFile,
} from './statementFile';

const HELD_MS = 30 * 60_000;
const MOST_HELD = 5;
const MAX_FILE_NAME_LENGTH = 200;
/** So many lines take a few milliseconds to write. */
const WRITTEN_AT_ONCE = 100;

export interface Answers extends FileAnswers {
  /** Whose card it is, for the lines that name no card and no person. */
  holderId?: string;
}

export interface Preview extends StatementFile, StatementOutline {
  fileName: string;
  lines: IdentifiedCharge[];
  newCount: number;
  /** Some lines name no card and no person. */
  namesNobody: boolean;
  unknownCards: UnknownCard[];
}

interface Upload {
  bytes: Uint8Array;
  fileName: string;
  heldAt: number;
  /** What was read under the last answers. Each page of the preview needs it, and so does keeping. */
  parsed?: { answers: FileAnswers; reading: Reading };
}

const isUnnamed = (line: IdentifiedCharge): boolean => !line.last4 && !line.cardName;
const countNew = ({ charges }: ImportPlan): number => charges.filter(({ isNew }) => isNew).length;

async function parseUpload(upload: Upload, answers: FileAnswers): Promise<Reading> {
  const { bytes, fileName, parsed } = upload;
  if (parsed && isDeepStrictEqual(parsed.answers, answers)) return parsed.reading;
  const reading = await parseInBackground({ bytes, answers }).catch((error: unknown) => {
    if (!(error instanceof AdminError)) throw error;
    throw new AdminError(`${fileName}: ${error.message}. Nothing was imported.`);
  });
  upload.parsed = { answers, reading };
  return reading;
}

/** Takes in a bank's file in two steps, so that the clerk sees what was read before it is kept. */
export class Imports {
  /** In memory only, since a file may hold full card numbers. */
  private readonly uploads = new Map<string, Upload>();
  private readonly turns = new Mutex();

  constructor(private readonly parts: StatementParts) {}

  /** Returns the id by which to preview and keep the file. */
  hold(bytes: Uint8Array, name: string): string {
    if (bytes.length > MAX_STATEMENT_BYTES) {
      throw new AdminError(`The file is larger than ${MAX_STATEMENT_BYTES / 1024 / 1024} MB.`);
    }
    for (const id of [...this.uploads.keys()].slice(0, 1 - MOST_HELD)) this.uploads.delete(id);
    const id = randomUUID();
    const fileName = maskCardNumbers(plainText(name)).slice(0, MAX_FILE_NAME_LENGTH);
    this.uploads.set(id, { bytes, fileName, heldAt: this.parts.clock.now() });
    return id;
  }

  removeExpired(): void {
    for (const [id, { heldAt }] of this.uploads) {
      if (this.parts.clock.now() - heldAt > HELD_MS) this.uploads.delete(id);
    }
  }

  preview(uploadId: string, answers: Answers = {}): Promise<Preview | { question: Question }> {
    return this.turns.runExclusive(async () => {
      const read = await this.read(uploadId, answers);
      if ('question' in read) return read;
      const { file, fileName, plan, holders } = read;
      const lines = plan.charges;
      const unanswered = answers.holderId ? lines.filter((line) => !isUnnamed(line)) : lines;
      return {
        ...{ ...file, ...plan.outline, fileName, lines },
        newCount: countNew(plan),
        namesNobody: lines.some(isUnnamed),
        unknownCards: await runWithPauses(listUnknownCards(unanswered, holders), this.parts.pause),
      };
    });
  }

  /** The same file again gives the same statement, and finishes it if it was cut short. */
  keep(
    uploadId: string,
    answers: Answers,
    clerk: Person | null,
  ): Promise<{ number: number; newCount: number }> {
    return this.turns.runExclusive(async () => {
      const read = await this.read(uploadId, answers);
      if ('question' in read) throw new AdminError('Answer the question about the file first.');
      const { fileName, plan, holders } = read;
      const holder = holders.findUser(answers.holderId ?? '');
      const unnamed = plan.charges.find(isUnnamed);
      const number = await this.parts.history.record(clerk, (add) => {
        if (holder && unnamed && holders.list(unnamed).length === 0) {
          add({ type: 'nameHolders', card: unnamed.card, holders: [holder] });
        }
        if (plan.same) return plan.same.number;
        const statement = this.parts.db.count('statements') + 1;
        add({
          type: 'addStatement',
          statement,
          fileName,
          ...plan.outline,
          replaces: plan.replaces,
        });
        return statement;
      });
      if (plan.same?.incomplete !== false) await this.addCharges(number, plan.charges, clerk);
      return { number, newCount: countNew(plan) };
    });
  }

  remove(number: number, clerk: Person | null): Promise<void> {
    return this.turns.runExclusive(async () => {
      const removed = this.parts.db.value(
        'SELECT removed FROM statements WHERE number = ?',
        number,
      );
      if (removed === undefined) throw new AdminError(`There is no statement ${number}.`);
      if (!removed) await removeStatement(this.parts, number, clerk);
    });
  }

  private async read(
    uploadId: string,
    { holderId, ...answers }: Answers,
  ): Promise<
    | { question: Question }
    | { file: StatementFile; fileName: string; plan: ImportPlan; holders: Holders }
  > {
    const { db, pause } = this.parts;
    const upload = this.uploads.get(uploadId);
    if (!upload) throw new AdminError('The file is no longer held. Choose it again.');
    const file = await parseUpload(upload, answers);
    if ('question' in file) return file;
    const holders = new Holders(db);
    if (holderId && !holders.findUser(holderId)) throw new AdminError('Choose who holds the card.');
    const plan = await runWithPauses(planImport(db, file.lines, { holders, holderId }), pause);
    return { file, fileName: upload.fileName, plan, holders };
  }

  private async addCharges(
    statement: number,
    all: IdentifiedCharge[],
    clerk: Person | null,
  ): Promise<void> {
    const { history, pause } = this.parts;
    for (let at = 0; at < all.length; at += WRITTEN_AT_ONCE) {
      if (at > 0) await pause();
      const charges = all.slice(at, at + WRITTEN_AT_ONCE).map(({ isNew: _, ...charge }) => charge);
      await history.record(clerk, (add) => add({ type: 'addCharges', statement, charges }));
    }
  }
}
