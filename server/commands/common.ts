import { InvalidArgumentError, Option, type Command } from 'commander';
import { existingDataFolder, type DataFolder } from '../dataFolder';
import { oneLine } from '../log';
import { openDatabase } from '../recovery/openDatabase';
import type { Database } from '../store/database';

const LINGER_MS = 500;

export interface DataOption {
  data: string;
}

/** Keeps the lines, and drops whatever else would drive a terminal. */
export function printable(text: string): string {
  return `${text.split('\n').map(oneLine).join('\n')}\n`;
}

export function print(...lines: string[]): void {
  process.stdout.write(printable(lines.join('\n')));
}

/** Waits for a slow reader, so that output does not pile up. Says whether it is still reading. */
export function printAndWait(text: string): Promise<boolean> {
  return new Promise((resolve) =>
    process.stdout.write(printable(text), (error) => setImmediate(resolve, !error)),
  );
}

/** Lays out rows in columns, a batch at a time. A later batch may widen a column. */
export function tableLayout(): (rows: string[][]) => string {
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
  print(tableLayout()([headings, ...rows]));
}

/**
 * Node waits for its file calls even in `process.exit`, and one on a share that hangs never returns.
 * So if the process outlives its work, it is ended by a signal, which nothing may be listening for.
 */
export function endEvenIfHung(signal: NodeJS.Signals = 'SIGTERM'): void {
  // The empty write returns once all earlier output has been taken.
  process.stdout.write('', () => {
    setTimeout(() => process.kill(process.pid, signal), LINGER_MS).unref();
  });
}

/** Adds a command that works on a data folder. */
export function dataCommand(parent: Command, usage: string, description: string): Command {
  const data = new Option('--data <dir>', 'the data folder').env('FIELD_CAPTURE_DATA');
  return parent.command(usage).description(description).addOption(data.default('.data'));
}

export async function withDatabase(
  options: DataOption,
  work: (db: Database, data: DataFolder) => void | Promise<void>,
): Promise<void> {
  const data = existingDataFolder(options.data);
  const db = openDatabase(data);
  try {
    await work(db, data);
  } finally {
    db.close();
  }
}

export function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };
}
