import { subMonths } from 'date-fns/subMonths';
import { JOB_KEY, KINDS } from '../../../src/common/model/kinds';
import { english } from '../../../src/common/strings/english';
import { toDay } from '../../../src/common/utils/days';
import { listPeople } from '../../accounts/people';
import type { Settings } from '../../config/settings';
import type { ServerContext } from '../../context';
import type { Filters, Look } from '../../office/catalog/filters';
import { FLAGS, type Flag } from '../../office/catalog/flags';
import { DEFAULT_SORT, parseSort, type Sort, type SortKey } from '../../office/catalog/order';
import type { Totals } from '../../office/catalog/search';
import { FLAG_BADGES, formatMoney } from '../../office/documentView';
import { buildQuery, MAX_SEARCH_LENGTH } from './filters';
import { formatCount } from './render';

const LOOK_LABELS: Record<Look, string> = {
  any: 'All that need a look',
  suggested: 'Unconfirmed suggestions',
  doubtful: 'Doubtful values',
  unreadable: 'Unreadable pages',
  duplicate: 'Likely duplicates',
  crossed: 'Crossed changes',
  noTicket: 'Invoices with no ticket',
  undelivered: 'Not yet delivered',
  retake: 'Retake asked',
  void: 'Void',
};

/** The table's sortable columns, each with the order that a first click gives. */
const HEADINGS: [label: string, first: Sort][] = [
  ['Document', 'name'],
  ['Job', 'job'],
  ['Date', '-date'],
  ['Sent by', 'sender'],
  ['Received', '-received'],
  ['Amount', '-amount'],
];

interface Link {
  label: string;
  query: string;
}

interface Heading extends Link {
  key: SortKey;
  sorted?: 'ascending' | 'descending';
}

/** The name of the pick list of jobs, if there is one. */
export function findJobList({ docTypes }: Settings): string | undefined {
  return docTypes.flatMap(({ fields }) => fields).find(({ key, list }) => key === JOB_KEY && list)
    ?.list;
}

/** What the form of filters offers. */
export function buildFilterChoices({ db, settings, clock }: ServerContext): object {
  return {
    kinds: Object.entries(english.kinds),
    people: listPeople(db),
    looks: Object.entries(LOOK_LABELS),
    jobList: findJobList(settings.current),
    lastMonth: toDay(subMonths(clock.now(), 1)).slice(0, 7),
    maxLength: MAX_SEARCH_LENGTH,
  };
}

export function buildHeadings(filters: Filters): Heading[] {
  const present = parseSort(filters.sort);
  const direction = present.descending ? 'descending' : 'ascending';
  const reversed: Sort = present.descending ? present.key : `-${present.key}`;
  return HEADINGS.map(([label, first]) => {
    const { key } = parseSort(first);
    const sort = key === present.key ? reversed : first;
    const query = buildQuery({ ...filters, sort: sort === DEFAULT_SORT ? undefined : sort });
    return { key, label, query, sorted: key === present.key ? direction : undefined };
  });
}

/** An invoice and the receipt that paid it are the same money, so kinds are never added up. */
export function buildKindLinks(filters: Filters, { kinds }: Totals): (Link & { sum: string })[] {
  return kinds.map(({ kind, count, cents }) => ({
    label: formatCount(count, english.kinds[kind].toLowerCase()),
    sum: filters.look !== 'void' && (cents || KINDS[kind].refundable) ? formatMoney(cents) : '',
    query: buildQuery({ ...filters, kind }),
  }));
}

export function buildFlagLinks(
  filters: Filters,
  flags: Record<Flag, number>,
): (Link & { look: Look })[] {
  return FLAGS.filter((flag) => flags[flag] > 0).map((look) => ({
    look,
    label: `${FLAG_BADGES[look].label} ${formatCount(flags[look])}`,
    query: buildQuery({ ...filters, look }),
  }));
}
