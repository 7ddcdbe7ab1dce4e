import type { Capture } from '../model/capture';
import { makeIdTerm, makeValueTerms, parseSearch } from '../model/searchTerms';
import { labelledValue, summarize } from './summary';

/** Its own id, and those of all that it corrects. */
function listChainIds({ serverDocId, corrects }: Capture, byId: Map<unknown, Capture>): string[] {
  const ids = serverDocId ? [serverDocId] : [];
  for (let id = corrects; id && !ids.includes(id); id = byId.get(id)?.corrects) ids.push(id);
  return ids;
}

/** For each capture, the terms of all that its row shows and of the values that it has no room for. */
export function makeSearchTexts(sent: Capture[]): string[] {
  const byId = new Map(sent.map((capture) => [capture.serverDocId, capture]));
  return sent.map((capture) => {
    const { title, facts } = summarize(capture);
    const values = Object.keys(capture.fieldValues).map((key) => labelledValue(capture, key));
    const ids = listChainIds(capture, byId).map(makeIdTerm);
    return ['', ...[title, facts, ...values].flatMap(makeValueTerms), ...ids].join(' ');
  });
}

export function matchesSearch(query: string): (searchText: string) => boolean {
  const conditions = parseSearch(query);
  return (searchText) =>
    conditions.every((starts) => starts.some((start) => searchText.includes(` ${start}`)));
}
