import type { PageText } from '../../../../src/common/model/page';
import { nameForm } from '../../../../src/common/model/pickListSearch';
import { listCents } from '../../review/places';
import type { ReceiptFacts } from './facts';

/** A business prints its name at the top, though not always first. */
const HEADING_LINES = 4;
const TIME = /\b\d{1,2}:\d\d(?::\d\d)?/g;

/** What a receipt's pages say, whatever was taken from them for its fields. */
export function readPrintedFacts(
  merchant: string,
  pageTexts: PageText[],
): Pick<ReceiptFacts, 'names' | 'printedCents' | 'printedTimes'> {
  const lines = pageTexts.flatMap((page) => page.lines.map(({ text }) => text));
  return {
    names: [merchant, ...lines.slice(0, HEADING_LINES)].map(nameForm),
    printedCents: [...new Set(lines.filter((line) => /\d/.test(line)).flatMap(listCents))],
    printedTimes: lines.flatMap((line) => line.match(TIME) ?? []),
  };
}
