import * as z from 'zod/mini';
import { docKindSchema } from '../../../src/common/model/docTypes';
import { isDay } from '../../../src/common/utils/days';
import { Refusal } from '../../errors';
import { LOOKS, type Filters } from '../../office/catalog/search';

export const MAX_SEARCH_LENGTH = 200;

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
  look: z.optional(z.enum(LOOKS)),
});

/** A form sends its empty fields too, and they filter nothing. */
export function parseFilters(query: unknown): Filters {
  const filled = Object.entries(query as object).filter(([, value]) => String(value).trim());
  const { data, error } = filtersSchema.safeParse(Object.fromEntries(filled));
  if (data) return data;
  const name = String(error.issues[0]?.path[0]);
  throw new Refusal('bad_request', `The filter "${name}" in this address is not valid.`);
}

/** The part of an address from its question mark on, or nothing. */
export function buildQuery(values: Filters & { before?: number }): string {
  const pairs = Object.entries(values).map(([name, value]) => [name, String(value)]);
  return pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : '';
}
