import { endOfMonth } from 'date-fns/endOfMonth';
import * as z from 'zod/mini';
import { docKindSchema } from '../../../src/common/model/docTypes';
import { isDay, toDay, toLocalNoon } from '../../../src/common/utils/days';
import { Refusal } from '../../errors';
import { LOOKS, type Filters } from '../../office/catalog/filters';
import { isFlag } from '../../office/catalog/flags';
import { SORTS } from '../../office/catalog/order';

export const MAX_SEARCH_LENGTH = 200;

/** `after` names a page of the list, by the sequence of the document just before it. */
export interface ListState extends Filters {
  after?: number;
}

const text = z.optional(z.string().check(z.maxLength(MAX_SEARCH_LENGTH)));
const day = z.optional(z.string().check(z.refine(isDay)));
const filtersSchema = z.object({
  search: text,
  kind: z.optional(docKindSchema),
  person: text,
  job: text,
  card: text,
  from: day,
  to: day,
  /** Such as 2027-01. It takes the place of `from` and `to`. */
  month: z.optional(z.string().check(z.refine((month) => isDay(`${month}-01`)))),
  look: z.optional(z.enum(LOOKS)),
  sort: z.optional(z.enum(SORTS)),
  after: z.optional(z.coerce.number().check(z.positive())),
});

/** A form sends its empty fields too, and they filter nothing. */
export function parseFilters(query: unknown): ListState {
  const filled = Object.entries(query as object).filter(([, value]) => String(value).trim());
  const { data, error } = filtersSchema.safeParse(Object.fromEntries(filled));
  if (!data) {
    const name = String(error.issues[0]?.path[0]);
    throw new Refusal('bad_request', `The filter "${name}" in this address is not valid.`);
  }
  const { month, ...state } = data;
  if (!month) return state;
  const from = `${month}-01`;
  return { ...state, from, to: toDay(endOfMonth(toLocalNoon(from))) };
}

/** The part of an address from its question mark on, or nothing. */
export function buildQuery(values: object): string {
  const pairs = Object.entries(values).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : '';
}

/** Leads back to the list where this document is or, if it has left the list, was. */
export function buildReturnQuery(state: ListState, { sequence }: { sequence: number }): string {
  return buildQuery({ ...state, at: sequence });
}

/** Those of the filtered documents that need a look. */
export function narrowToReview(filters: Filters): Filters {
  return { ...filters, look: isFlag(filters.look) ? filters.look : 'any' };
}
