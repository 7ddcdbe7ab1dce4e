export interface Paged<Item> {
  items: Item[];
  /** The addresses of the pages on either side, for views/paging.eta. */
  previous?: string;
  next?: string;
}

/** Pages count from 1. One past the end, as after its last row was dealt with, gives the last. */
export function takePage<Item>(
  all: Item[],
  size: number,
  wanted: unknown,
  buildAddress: (page: number) => string,
): Paged<Item> {
  const last = Math.ceil(all.length / size);
  const page = Math.max(1, Math.min(Math.floor(Number(wanted)) || 1, last));
  return {
    items: all.slice((page - 1) * size, page * size),
    previous: page > 1 ? buildAddress(page - 1) : undefined,
    next: page < last ? buildAddress(page + 1) : undefined,
  };
}
