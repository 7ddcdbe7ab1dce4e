import { forEachWithPauses, type Pausable } from '../../../../src/common/utils/pausable';
import type { Database } from '../../../store/database';
import { fromDayNumber, toDayNumber } from '../dayNumbers';
import type { Holders } from '../holders';
import type { StatementOutline } from '../statementEvents';
import { readDayCharges, readStatementStates, type StoredCharge } from '../storedCharges';
import { readStatements, type StoredStatement } from '../storedStatements';
import { MOST_DAYS_TO_POST } from './dateOrder';
import { identifyCharges, type IdentifiedCharge } from './identifyCharges';
import type { StatementLine } from './statementFile';

/** A billing period, with the purchases that were posted late. A longer download replaces none. */
const MOST_DAYS_IN_PERIOD = 38;

export interface ImportPlan {
  outline: StatementOutline;
  charges: IdentifiedCharge[];
  /** The statement that this very file made, or began to. */
  same?: StoredStatement;
  /** The earlier downloads whose lines are all in this one. */
  replaces: number[];
}

function* listContained(
  db: Database,
  outline: StatementOutline,
  charges: IdentifiedCharge[],
): Pausable<StoredStatement[]> {
  const ids = new Set<string>();
  yield* forEachWithPauses(charges, ({ id }) => ids.add(id));
  const contained: StoredStatement[] = [];
  for (const statement of readStatements(db)) {
    if (statement.firstDay < outline.firstDay || statement.lastDay > outline.lastDay) continue;
    const own = yield* readStatementStates(db, statement.number);
    if (own.every(({ id }) => ids.has(id))) contained.push(statement);
  }
  return contained;
}

/** Works out what keeping a file would add, and changes nothing. */
export function* planImport(
  db: Database,
  lines: StatementLine[],
  whose: { holders: Holders; holderId?: string },
): Pausable<ImportPlan> {
  const outline = {
    firstDay: lines[0]!.day,
    lastDay: lines.at(-1)!.day,
    lineCount: lines.length,
    cents: lines.reduce((sum, { cents }) => sum + cents, 0),
  };
  const [first, last] = [toDayNumber(outline.firstDay), toDayNumber(outline.lastDay)];
  const days: StoredCharge[][] = [];
  for (let day = first - MOST_DAYS_TO_POST; day <= last + MOST_DAYS_TO_POST; day++)
    days.push(yield* readDayCharges(db, fromDayNumber(day)));
  const charges = yield* identifyCharges(lines, { stored: days.flat(), ...whose });

  const contained = yield* listContained(db, outline, charges);
  const keys = Object.keys(outline) as (keyof StatementOutline)[];
  const same = contained.find((one) => keys.every((key) => one[key] === outline[key]));
  const replaced = contained.filter(
    ({ incomplete }) => incomplete || last - first < MOST_DAYS_IN_PERIOD,
  );
  return { outline, charges, same, replaces: replaced.map(({ number }) => number) };
}
