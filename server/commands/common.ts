import { InvalidArgumentError, Option, type Command } from 'commander';
import { existingDataFolder, type DataFolder } from '../dataFolder';
import { oneLine } from '../log';
import { Database } from '../store/database';

export interface DataOption {
  data: string;
}

export function print(...lines: string[]): void {
  process.stdout.write(`${lines.join('\n')}\n`);
}

export function printTable(headings: string[], rows: string[][]): void {
  const table = [headings, ...rows.map((row) => row.map(oneLine))];
  const widths = headings.map((_, column) =>
    table.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  const lines = table.map((row) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)));
  print(lines.map((cells) => cells.join('  ').trimEnd()).join('\n'));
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
  const db = new Database(data.database);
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
