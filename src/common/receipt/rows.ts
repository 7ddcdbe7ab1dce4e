import type { RecognizedLine, RecognizedPage } from './types';

export interface Row {
  /** The row's pieces, left to right, two spaces apart. */
  text: string;
}

export function rowsOf(page: RecognizedPage): Row[] {
  const middle = ({ box }: RecognizedLine): number => box[1] + box[3] / 2;
  const rows: RecognizedLine[][] = [];
  for (const line of [...page.lines].sort((a, b) => middle(a) - middle(b))) {
    const row = rows[rows.length - 1];
    if (row?.[0] && middle(line) - middle(row[0]) < line.box[3] / 2) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => ({
    text: row
      .sort((a, b) => a.box[0] - b.box[0])
      .map((line) => line.text)
      .join('  '),
  }));
}
