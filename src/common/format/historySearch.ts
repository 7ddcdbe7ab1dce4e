import type { Capture } from '../model/capture';
import { searchForm } from '../model/pickListSearch';
import { labelledValue, summarize } from './summary';

/** All that a row shows, and the values that it has no room for. */
export function searchTextOf(capture: Capture): string {
  const { title, facts } = summarize(capture);
  const values = Object.keys(capture.fieldValues).map((key) => labelledValue(capture, key));
  return searchForm([title, facts, ...values, capture.serverDocId, capture.corrects].join(' '));
}

/** Every word typed must occur, whatever its case, accents and punctuation. */
export function matchesSearch(query: string): (searchText: string) => boolean {
  const words = searchForm(query).split(' ');
  return (searchText) => words.every((word) => searchText.includes(word));
}
