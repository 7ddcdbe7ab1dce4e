import { InvalidArgumentError, Option, type Command } from 'commander';
import { existingDataFolder, type DataFolder } from '../store/dataFolder';
import { openDatabase } from '../recovery/openDatabase';
import type { Database } from '../store/database';

export interface DataOption {
  data: string;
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
