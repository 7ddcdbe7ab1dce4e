import type { PageText } from '../../src/common/api/protocol';
import { plainText } from '../utils/plainText';

/** More than fits across any paper. Setting a line takes more than linear time. */
const LONGEST_LINE = 500;

/** Undefined if no page has a word. */
export function cleanPageTexts(
  sent: PageText[] | undefined,
  pageCount: number,
): PageText[] | undefined {
  const texts = sent?.slice(0, pageCount).map(({ lines }) => ({
    lines: lines
      .map(({ text, box }) => ({
        text: plainText(text.slice(0, LONGEST_LINE)).replace(/\s+/g, ' ').trim(),
        box,
      }))
      .filter(({ text }) => text !== ''),
  }));
  return texts?.some(({ lines }) => lines.length > 0) ? texts : undefined;
}
