import { oneLine } from '../log';

/** Keeps the lines, and drops whatever else would drive a terminal. */
function printable(text: string): string {
  return `${text.split('\n').map(oneLine).join('\n')}\n`;
}

export function print(...lines: string[]): void {
  process.stdout.write(printable(lines.join('\n')));
}

export function printError(text: string): void {
  process.stderr.write(printable(text));
}

/** Waits for a slow reader, so that output does not pile up. Says whether it is still reading. */
export function printAndWait(text: string): Promise<boolean> {
  return new Promise((resolve) =>
    process.stdout.write(printable(text), (error) => setImmediate(resolve, !error)),
  );
}

/** Lays out rows in columns, a group at a time. A later group may widen a column. */
export function createTableLayout(): (rows: string[][]) => string {
  const widths: number[] = [];
  return (rows) => {
    const table = rows.map((row) => row.map(oneLine));
    for (const row of table) {
      row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, cell.length)));
    }
    const lines = table.map((row) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)));
    return lines.map((cells) => cells.join('  ').trimEnd()).join('\n');
  };
}

export function printTable(headings: string[], rows: string[][]): void {
  print(createTableLayout()([headings, ...rows]));
}

export function printNames(heading: string, names: string[], separator = ' '): void {
  if (names.length > 0) print(`${heading}: ${names.join(separator)}`);
}
