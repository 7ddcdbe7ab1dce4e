import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import type { DocKind } from '../../../src/common/model/docTypes';
import { noonOf } from '../../../src/common/utils/days';
import type { Database } from '../../store/database';
import { filterTerm, idTerm, typedTerms, type Condition } from './terms';

export const LOOKS = ['suggested', 'unreadable', 'duplicate', 'undelivered', 'retake'] as const;
export type Look = (typeof LOOKS)[number];

export interface Filters {
  search?: string;
  kind?: DocKind;
  /** A user's id. */
  person?: string;
  job?: string;
  card?: string;
  /** Days, both included, as `documentDay` gives them. */
  from?: string;
  to?: string;
  look?: Look;
}

/** The looks that come and go, and so are rows of a table and not terms. */
export const TABLE_OF_LOOK: Partial<Record<Look, string>> = {
  duplicate: '(SELECT sequence FROM catalog WHERE duplicate = 1)',
  undelivered: 'deliveries',
  retake: 'retakes',
};
const MOST_COMPLETIONS = 100;

function isKnown(db: Database, term: string): boolean {
  return db.count('catalogTotals WHERE term = ? AND count > 0', term) > 0;
}

/** FTS5 reads every match of a start before it gives one, so the words are named where they are few. */
function completionsOf(db: Database, start: string): Condition {
  const words = db.all<{ term: string }>(
    'SELECT DISTINCT term FROM catalogTotals WHERE term > ? AND term < ? AND count > 0 LIMIT ?',
    start,
    `${start}\u{10FFFF}`,
    MOST_COMPLETIONS + 1,
  );
  return words.length > MOST_COMPLETIONS ? [`${start}*`] : words.map(({ term }) => term);
}

function wordConditions(db: Database, search: string): Condition[] {
  return search.split(/\s+/).flatMap((typed) => {
    if (isKnown(db, idTerm(typed))) return [[idTerm(typed)]];
    // A number is never taken for a start: 216 must not find 2160.00.
    return typedTerms(typed).map((term) =>
      /^\p{L}./u.test(term) && !isKnown(db, term) ? completionsOf(db, term) : [term],
    );
  });
}

/** Whole months where it can, and single days at the edges. */
function dayCondition(db: Database, from = '0000-01-01', to = '9999-12-31'): Condition {
  const known = (unit: 'day' | 'month', least: string, most: string): string[] =>
    db
      .all<{ term: string }>(
        'SELECT DISTINCT term FROM catalogTotals WHERE term BETWEEN ? AND ?',
        filterTerm(unit, least),
        filterTerm(unit, most),
      )
      .map(({ term }) => term);
  const first = from.replaceAll('-', '');
  const last = to
    .replaceAll('-', '')
    .replace(/\d\d$/, (day) => (isLastDayOfMonth(noonOf(to)) ? '31' : day));
  return known('month', first.slice(0, 6), last.slice(0, 6)).flatMap((term) => {
    const [start, end] = [`${term.slice(-6)}01`, `${term.slice(-6)}31`];
    if (first <= start && end <= last) return term;
    return known('day', first > start ? first : start, last < end ? last : end);
  });
}

/** Every condition but the kind, which the totals are kept by. */
export function conditionsOf(db: Database, filters: Filters): Condition[] {
  const { search, from, to, look } = filters;
  const conditions = from || to ? [dayCondition(db, from, to)] : [];
  for (const filter of ['person', 'job', 'card'] as const) {
    if (filters[filter]) conditions.push([filterTerm(filter, filters[filter])]);
  }
  if (search) conditions.push(...wordConditions(db, search));
  if (look && !TABLE_OF_LOOK[look]) conditions.push([filterTerm('look', look)]);
  return conditions.length > 0 ? conditions : [[filterTerm('all')]];
}
