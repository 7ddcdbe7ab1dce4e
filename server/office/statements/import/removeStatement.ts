import type { Person } from '../../../store/record';
import type { AddEvent } from '../../history/history';
import type { StatementParts } from '../parts';

const REMOVED_AT_ONCE = 20;

/** Says whether there were any left. */
function removeSomeLines(
  { db, requests }: StatementParts,
  statement: number,
  add: AddEvent,
): boolean {
  const lines = db.all<{ chargeId: string; documentId: string | null; isShared: number }>(
    `SELECT chargeId, documentId, (SELECT count(*) > 1 FROM statementLines WHERE chargeId = id) AS isShared
     FROM statementLines AS line CROSS JOIN charges ON id = line.chargeId
     WHERE statement = ? ORDER BY line.rowid DESC LIMIT ${REMOVED_AT_ONCE}`,
    statement,
  );
  for (const { chargeId, documentId } of lines.filter(({ isShared }) => !isShared)) {
    if (documentId) add({ type: 'untie', chargeId, documentId, cause: 'removal' });
    requests.withdrawForCharge(add, chargeId);
  }
  const chargeIds = lines.map(({ chargeId }) => chargeId);
  add(
    lines.length > 0
      ? { type: 'removeCharges', statement, chargeIds }
      : { type: 'removeStatement', statement },
  );
  return lines.length > 0;
}

/** Takes back an import, with the ties and requests of the charges that no other statement has. */
export async function removeStatement(
  parts: StatementParts,
  statement: number,
  clerk: Person | null,
): Promise<void> {
  const { history, pause } = parts;
  while (await history.record(clerk, (add) => removeSomeLines(parts, statement, add)))
    await pause();
}
