import type { Database } from '../../store/database';
import type { Entry } from '../history/events';
import type { Holder } from './holders';
import type { ChargeAndDocument, ImportedCharge } from './statementEvents';

const EACH_ID = '(SELECT value FROM json_each(?))';

function countLines(db: Database, statement: number, added: number): void {
  db.run('UPDATE statements SET linesKept = linesKept + ? WHERE number = ?', added, statement);
}

function addCharges(db: Database, statement: number, charges: ImportedCharge[]): void {
  const json = JSON.stringify(charges);
  db.run(
    `INSERT OR IGNORE INTO charges (id, day, isPostingDay, postedDay, cents, description, last4, cardName, card)
     SELECT value ->> 'id', value ->> 'day', value ->> 'isPostingDay', value ->> 'postedDay', value ->> 'cents',
       value ->> 'description', value ->> 'last4', value ->> 'cardName', value ->> 'card' FROM json_each(?)`,
    json,
  );
  const sql = "INSERT OR IGNORE INTO statementLines SELECT ?, value ->> 'id' FROM json_each(?)";
  countLines(db, statement, db.run(sql, statement, json));
}

/** A charge stays while any statement has it. */
function removeCharges(db: Database, statement: number, chargeIds: string[]): void {
  const json = JSON.stringify(chargeIds);
  const sql = `DELETE FROM statementLines WHERE chargeId IN ${EACH_ID} AND +statement = ?`;
  countLines(db, statement, -db.run(sql, json, statement));
  db.run(
    `DELETE FROM charges WHERE id IN ${EACH_ID}
       AND NOT EXISTS (SELECT 1 FROM statementLines WHERE chargeId = charges.id)`,
    json,
  );
}

function nameHolders(db: Database, card: string, holders: Holder[]): void {
  db.run('INSERT OR REPLACE INTO cardHolders VALUES (?, ?)', card, JSON.stringify(holders));
}

function tie(db: Database, { chargeId, documentId }: ChargeAndDocument, byClerk: boolean): void {
  db.run('UPDATE charges SET documentId = NULL, outdated = 0 WHERE documentId = ?', documentId);
  db.run(
    `UPDATE charges SET documentId = ?1, tiedByClerk = ?2, outdated = NOT EXISTS (
       SELECT 1 FROM documents LEFT JOIN catalog USING (sequence)
       WHERE id = ?1 AND (replaced OR voided) IS NOT TRUE
     ) WHERE id = ?3`,
    documentId,
    Number(byClerk),
    chargeId,
  );
}

function refuse(db: Database, { chargeId, documentId }: ChargeAndDocument, wasTied: boolean): void {
  db.run('INSERT OR REPLACE INTO refusals VALUES (?, ?, ?)', chargeId, documentId, Number(wasTied));
}

function explain(db: Database, chargeId: string, reason: string | null, job: string | null): void {
  db.run('UPDATE charges SET reason = ?, job = ? WHERE id = ?', reason, job, chargeId);
}

/** Keeps the tables of statements in line with the history. Other entries leave them alone. */
export function applyStatementEntry(db: Database, entry: Entry): void {
  switch (entry.type) {
    case 'addStatement': {
      const { statement, fileName, at, firstDay, lastDay, lineCount, cents, replaces } = entry;
      db.run(
        `INSERT OR IGNORE INTO statements (number, fileName, importedAt, firstDay, lastDay, lineCount, cents, replaces)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        ...[statement, fileName, at, firstDay, lastDay, lineCount, cents, JSON.stringify(replaces)],
      );
      return;
    }
    case 'addCharges':
      return addCharges(db, entry.statement, entry.charges);
    case 'removeCharges':
      return removeCharges(db, entry.statement, entry.chargeIds);
    case 'removeStatement':
      db.run('UPDATE statements SET removed = 1 WHERE number = ?', entry.statement);
      return;
    case 'nameHolders':
      return nameHolders(db, entry.card, entry.holders);
    case 'tie':
      return tie(db, entry, entry.byClerk);
    case 'untie':
      db.run('UPDATE charges SET documentId = NULL, outdated = 0 WHERE id = ?', entry.chargeId);
      return entry.cause === 'clerk' ? refuse(db, entry, true) : undefined;
    case 'refuseTie':
      return refuse(db, entry, false);
    case 'explainCharge':
      return explain(db, entry.chargeId, entry.reason, entry.job);
    case 'reopenCharge':
      return explain(db, entry.chargeId, null, null);
    default:
      return;
  }
}
