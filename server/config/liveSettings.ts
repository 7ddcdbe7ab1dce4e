import type { DataFolder } from '../store/dataFolder';
import type { Log } from '../log';
import { readConfig, type ConfigFile } from './configFile';
import { LiveLists, type ListState } from './liveLists';
import { watchFiles, type Reloading } from './reloading';
import { buildSettings, type Settings } from './settings';

function logList(log: Log, name: string, { entries, problem }: ListState): void {
  if (!problem) return log('info', `The list ${name} is in use.`, { entries: entries.length });
  log('error', problem);
  const meanwhile = entries.length > 0 ? 'keeps its last good entries' : 'offers nothing to pick';
  log('error', `Until that is mended, the list ${name} ${meanwhile}.`);
}

/** The configuration and each pick list are taken up apart, so that none waits for another. */
export async function watchSettings(data: DataFolder, log: Log): Promise<Reloading<Settings>> {
  let settings: Settings | undefined;
  let started = false;
  const file = await watchFiles<ConfigFile>({
    async load(uses) {
      await uses(data.config);
      return readConfig(data.config);
    },
    onChange() {
      settings = undefined;
      log('info', 'The new settings are in use.');
    },
    onMistake(message) {
      for (const line of message.split('\n')) log('error', line);
      log('error', 'The last good settings stay in use.');
    },
  });
  const lists = new LiveLists(
    data,
    () => file.current,
    (name, state) => {
      settings = undefined;
      if (started || state.problem) logList(log, name, state);
    },
  );
  await lists.refresh();
  started = true;

  return {
    get current() {
      return (settings ??= buildSettings(file.current.config, lists.current));
    },
    refresh: () => file.refresh().then(() => lists.refresh()),
  };
}
