import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { backUp } from '../backup';
import { readConfig } from '../config/configFile';
import { loadSettings } from '../config/settings';
import { dataFolderAt, existingDataFolder } from '../dataFolder';
import { openQueue } from '../delivery/queueFolder';
import { AdminError, messageOf } from '../errors';
import { initialize } from '../initialize';
import { expiryWarning, loadIdentity } from '../tls/identity';
import { renewCertificate } from '../tls/renew';
import { dataCommand, print, withDatabase, type DataOption } from './common';

async function init(options: DataOption): Promise<void> {
  const data = dataFolderAt(options.data);
  if (existsSync(data.database) && existsSync(data.config)) {
    throw new AdminError(`${data.root} is already a data folder. Nothing was changed.`);
  }
  await initialize(data);
  print(
    `Created ${data.root}`,
    '',
    `  Settings     ${data.config}`,
    `  Pick lists   save your CSV exports over jobs.csv and vendors.csv in ${data.lists}`,
    `  Documents    arrive in ${data.queues}`,
    `  Certificate  for localhost and 127.0.0.1, from the authority ${data.authority}`,
    '',
    'Next: "user add NAME", then "serve". For phones, "cert --host NAME" and "host" in the settings.',
  );
}

async function check(options: DataOption): Promise<void> {
  const data = existingDataFolder(options.data);
  const { config, lists } = await loadSettings(data, await readConfig(data.config));
  for (const [name, entries] of lists) {
    const first = entries[0] ? `, beginning with ${JSON.stringify(entries[0])}` : '';
    print(`List ${name}: ${entries.length} to pick from${first}`);
  }
  for (const queueId of Object.keys(config.queues)) {
    const { folder, format } = await openQueue(data, config, queueId).catch((error: unknown) => {
      throw new AdminError(`Queue ${queueId}: ${messageOf(error)}`);
    });
    print(`Queue ${queueId}: PDF and ${format.toUpperCase()} to ${folder}`);
  }
  print(expiryWarning(await loadIdentity(data, config), Date.now()) ?? 'The settings are good.');
}

async function cert(options: DataOption & { host?: string[] }): Promise<void> {
  const data = existingDataFolder(options.data);
  if ((await readConfig(data.config)).config.tls) {
    throw new AdminError('config.yaml names your own certificate under "tls". Renew that one.');
  }
  const { hosts, newAuthority } = await renewCertificate(data, options.host ?? [], Date.now());
  print(
    `Wrote a certificate for ${hosts.join(', ')}. A running server takes it up within seconds.`,
    newAuthority
      ? `Its authority is new: install ${data.authority} on every phone.`
      : 'Its authority is the same, so phones need no change.',
  );
}

export function addUpkeepCommands(program: Command): void {
  dataCommand(program, 'init', 'create a data folder with default settings').action(init);
  dataCommand(program, 'check', 'try the settings, lists, queues and certificate').action(check);
  dataCommand(program, 'cert', 'renew the generated certificate, or make one for other names')
    .option('--host <names...>', 'every name or IP address by which phones reach the server')
    .action(cert);
  dataCommand(
    program,
    'backup <folder>',
    'copy everything to a new folder, even while serving',
  ).action((folder: string, options: DataOption) =>
    withDatabase(options, async (db, data) => {
      const documents = await backUp(db, data, folder);
      print(`Backed up to ${path.resolve(folder)} (documents: ${documents}).`);
    }),
  );
}
