import path from 'node:path';
import type { DataFolder } from '../dataFolder';
import type { Log } from '../log';
import { readConfig } from './configFile';
import { reloading, type Reloading } from './reloading';
import { loadSettings, type Settings } from './settings';

export function liveSettings(data: DataFolder, log: Log): Promise<Reloading<Settings>> {
  return reloading({
    async load(uses) {
      await uses(data.config);
      const file = await readConfig(data.config);
      for (const list of Object.values(file.config.lists)) {
        await uses(path.resolve(data.root, list.file));
      }
      return loadSettings(data, file);
    },
    onChange: () => log('info', 'The new settings are in use.'),
    onMistake(message) {
      for (const line of message.split('\n')) log('error', line);
      log('error', 'The last good settings stay in use.');
    },
  });
}
