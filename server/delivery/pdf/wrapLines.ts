import { splitGraphemes } from './textLine';

/** Keeps a value's own direction from reordering the text around it. */
function isolateDirection(text: string): string {
  return `\u2068${text.replace(/\p{Bidi_Control}/gu, '')}\u2069`;
}

export interface LineSpace {
  width: number;
  mostLines: number;
  measure(text: string): number;
}

const SEPARATOR = '  ·  ';
const ELLIPSIS = '…';

/** An item that is wider than a line goes on in the next, breaking between words where it has any. */
function breakIntoPieces(label: string, value: string, space: LineSpace): string[] {
  const pieces: string[] = [];
  let [start, text] = [label, ''];
  let used = space.measure(label);
  const unbreakables = value
    .split(/(?<= )/)
    .flatMap((word) => (space.measure(word) > space.width / 2 ? splitGraphemes(word) : [word]));
  for (const unbreakable of unbreakables) {
    const width = space.measure(unbreakable);
    if (used + width > space.width) {
      pieces.push(start + isolateDirection(text));
      [start, text, used] = ['', '', 0];
      if (pieces.length > space.mostLines) return pieces;
    }
    text += unbreakable;
    used += width;
  }
  return [...pieces, start + isolateDirection(text)];
}

/** Sets labelled values side by side. What does not fit in `mostLines` becomes an ellipsis. */
export function wrapItems(items: { label?: string; value: string }[], space: LineSpace): string[] {
  const lines: string[] = [];
  for (const { label, value } of items) {
    const [first = '', ...rest] = breakIntoPieces(
      label ? `${isolateDirection(label)}: ` : '',
      value,
      space,
    );
    const joined = `${lines.at(-1)}${SEPARATOR}${first}`;
    if (lines.length > 0 && space.measure(joined) <= space.width) lines.splice(-1, 1, joined);
    else lines.push(first);
    lines.push(...rest);
    if (lines.length > space.mostLines) {
      return [...lines.slice(0, space.mostLines - 1), lines[space.mostLines - 1] + ELLIPSIS];
    }
  }
  return lines;
}
