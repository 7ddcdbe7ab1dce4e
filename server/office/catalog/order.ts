/** What a list can be sorted by: a column of the catalog, and its index. */
const SORT_COLUMNS = {
  received: { column: 'sequence', index: undefined },
  name: { column: 'title', index: 'catalogByTitle' },
  job: { column: 'job', index: 'catalogByJob' },
  date: { column: 'day', index: 'catalogByDay' },
  sender: { column: 'sender', index: 'catalogBySender' },
  amount: { column: 'cents', index: 'catalogByCents' },
} as const;

export type SortKey = keyof typeof SORT_COLUMNS;
/** With a minus it is descending. */
export type Sort = SortKey | `-${SortKey}`;

export const DEFAULT_SORT: Sort = '-received';
export const SORTS = Object.keys(SORT_COLUMNS).flatMap((key) => [key, `-${key}`]) as Sort[];

interface Order {
  key: SortKey;
  descending: boolean;
  column: string;
  index: string | undefined;
}

export function parseSort(sort: Sort = DEFAULT_SORT): Order {
  const key = sort.replace('-', '') as SortKey;
  return { key, descending: key !== sort, ...SORT_COLUMNS[key] };
}
