import type { DocKind } from '../../../src/common/model/docTypes';
import { fold } from '../../../src/common/utils/fold';
import { buildJobKey } from './facts';
import { FLAGS, NEEDS_LOOK, isFlag } from './flags';
import { parseSort, type Sort } from './order';
import type { Query } from './reader';
import { IS_TICKET } from './tickets';

/** `any` is all that has a flag. */
export const LOOKS = ['any', ...FLAGS, 'noTicket', 'undelivered', 'retake', 'void'] as const;
export type Look = (typeof LOOKS)[number];

export interface Filters {
  search?: string;
  kind?: DocKind;
  /** A user's id. */
  person?: string;
  /** A job's number or, if no document has that, words of a job's number and name. */
  job?: string;
  card?: string;
  /** Days, both included, as `documentDay` gives them. */
  from?: string;
  to?: string;
  /** The earliest arrival, in milliseconds since 1970. */
  since?: number;
  look?: Look;
  sort?: Sort;
}

const LOOK_TABLES: Partial<Record<Look, string>> = { undelivered: 'deliveries', retake: 'retakes' };

/** A void document has no flag, unless a phone has corrected it since. */
function writeLookTest(look: Look | undefined, hasWords: boolean): string {
  if (!look) return 'voided = 0';
  if (look === 'void') return 'voided = 1';
  if (look === 'any') return NEEDS_LOOK;
  if (isFlag(look)) return `${look} = 1 AND ${NEEDS_LOOK}`;
  if (look === 'noTicket') {
    const tickets = `SELECT 1 FROM catalog AS ticket WHERE ${IS_TICKET}`;
    return `voided = 0 AND kind = 'ap_invoice' AND NOT EXISTS (${tickets})`;
  }
  const table = LOOK_TABLES[look];
  // The plus keeps SQLite from running the word search again for each row of the table.
  return `voided = 0 AND ${hasWords ? '+' : ''}sequence IN (SELECT sequence FROM ${table})`;
}

/** What a row of the catalog must pass, but for words. */
export function writeTests(filters: Filters, hasWords: boolean): Query {
  const { kind, person, job, card, from, to, since, look } = filters;
  const given = Object.entries({
    'kind = ?': kind,
    'userId = ?': person,
    'job = ?': job && buildJobKey(job),
    'card = ?': card && fold(card),
    'day >= ?': from,
    'day <= ?': to,
    'receivedAt >= ?': since,
  }).filter((test): test is [string, string | number] => test[1] !== undefined);
  const tests = ['replaced = 0', writeLookTest(look, hasWords), ...given.map(([test]) => test)];
  return [tests.join(' AND '), ...given.map(([, value]) => value)];
}

/**
 * The index of the filter that leaves fewest rows, or else the one that gives the order. SQLite
 * does not know how many each leaves, and would walk all receipts for the few that need a look.
 */
export function chooseIndex({ look, job, person, kind, sort }: Filters): string | undefined {
  if (look === 'any' || isFlag(look)) return 'catalogNeedsLook';
  if (look === 'void') return 'catalogVoided';
  if (look && LOOK_TABLES[look]) return undefined;
  if (job) return 'catalogByJob';
  if (person) return 'catalogByUser';
  return parseSort(sort).index ?? (kind || look ? 'catalogByKind' : undefined);
}
