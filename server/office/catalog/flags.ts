import type { Database } from '../../store/database';
import { readFamily } from '../review/family';
import { judgeStanding } from '../review/standing';
import { markDuplicates } from './duplicates';
import { buildDuplicateKey } from './facts';

/** Why a document needs a look. Each is a column of the catalog, and a clerk can clear each. */
export const FLAGS = ['suggested', 'doubtful', 'unreadable', 'duplicate', 'crossed'] as const;
export type Flag = (typeof FLAGS)[number];

export const isFlag = (name: unknown): name is Flag => FLAGS.includes(name as Flag);

/** Written exactly as the index `catalogNeedsLook` has it. */
export const NEEDS_LOOK = `${FLAGS.join(' + ')} > 0`;

/** Brings the catalog's row for a document's present version in line with its history. */
export function refreshDocumentFlags(db: Database, documentId: string): void {
  const family = readFamily(db, documentId);
  if (!family) return;
  const { sequence, record } = family.present;
  const { checked, isConfirmed, voided, notDuplicateAt, crossed } = judgeStanding(family);
  const sql = 'SELECT doubtKeys FROM catalog WHERE sequence = ?';
  const doubtKeys = JSON.parse(db.value<string | null>(sql, sequence) ?? '[]') as string[];
  const isOpen = (key: string): boolean => !voided && !isConfirmed(key);
  const duplicateKey = buildDuplicateKey(record);
  db.run(
    `UPDATE catalog SET suggested = ?, doubtful = ?, unreadable = ?, crossed = ?, voided = ?,
       unconfirmedKeys = ?, duplicateKey = ?, notDuplicateAt = ? WHERE sequence = ?`,
    ...[
      record.suggestedKeys.some(isOpen),
      doubtKeys.some(isOpen),
      !voided && !checked && !!record.unreadablePages,
      crossed.length > 0,
      !!voided,
    ].map(Number),
    JSON.stringify(record.suggestedKeys.filter((key) => !isConfirmed(key))),
    voided ? null : duplicateKey,
    notDuplicateAt ?? null,
    sequence,
  );
  markDuplicates(db, duplicateKey, sequence);
}
