import { InvalidArgumentError, Option, type Command } from 'commander';
import { Users } from '../accounts/users';
import { readConfig } from '../config/configFile';
import type { Config } from '../config/schema';
import { requireDataFolder, type DataFolder } from '../store/dataFolder';
import { openDatabase } from '../recovery/openDatabase';
import type { Database } from '../store/database';

export interface DataOption {
  data: string;
}

/** Adds a command that works on a data folder. */
export function addDataCommand(parent: Command, usage: string, description: string): Command {
  const data = new Option('--data <dir>', 'the data folder').env('FIELD_CAPTURE_DATA');
  return parent.command(usage).description(description).addOption(data.default('.data'));
}

export interface OpenFolder {
  data: DataFolder;
  db: Database;
  users: Users;
  /** Read only on demand, so that a mistake in it cannot delay a user's removal. */
  loadConfig(): Promise<Config>;
}

/** Makes a command's action of `work`, which gets the open folder before the command's arguments. */
export function withDatabase<Args extends unknown[]>(
  work: (folder: OpenFolder, ...args: Args) => void | Promise<void>,
): (this: Command, ...args: Args) => Promise<void> {
  return async function (...args) {
    const data = requireDataFolder(this.opts<DataOption>().data);
    const db = openDatabase(data);
    const loadConfig = async (): Promise<Config> => (await readConfig(data.config)).config;
    try {
      await work({ data, db, users: new Users(db), loadConfig }, ...args);
    } finally {
      db.close();
    }
  };
}

export function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };
}
