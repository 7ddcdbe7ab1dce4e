import { DOC_KINDS, type DocTypeDef, type ListEntry } from '../../src/common/capture/docTypes';
import type { DataFolder } from '../dataFolder';
import { digest } from '../digest';
import { AdminError } from '../errors';
import type { ConfigFile } from './configFile';
import type { PickList } from './listFile';
import { readLists } from './liveLists';
import type { Config } from './schema';

/** The configuration with its pick lists, and what the protocol makes of them. */
export interface Settings {
  config: Config;
  docTypes: DocTypeDef[];
  lists: Map<string, ListEntry[]>;
  /** Changes with the document types. */
  setupVersion: string;
  /** Changes with the pick lists. */
  listsVersion: string;
}

export interface SettingsSource {
  readonly current: Settings;
}

export function settingsOf(config: Config, lists = new Map<string, PickList>()): Settings {
  const docTypes = DOC_KINDS.flatMap((kind): DocTypeDef[] => {
    const type = config.documentTypes[kind];
    if (!type) return [];
    // A field whose list is still empty is an ordinary text field.
    const fields = type.fields.map(({ list, ...field }) =>
      list && lists.get(list)?.entries.length ? { ...field, list } : field,
    );
    return [{ kind, serverTypeId: type.id, routeQueueId: type.queue, fields }];
  });
  return {
    config,
    docTypes,
    lists: new Map([...lists].map(([name, { entries }]) => [name, entries])),
    setupVersion: digest(docTypes),
    listsVersion: digest([...lists].map(([name, { version }]) => [name, version])),
  };
}

/** Reads the lists that a configuration names, and throws if any has a problem. */
export async function loadSettings(data: DataFolder, file: ConfigFile): Promise<Settings> {
  const lists = await readLists(data, file);
  const problems = [...lists.values()].flatMap(({ problem }) => problem ?? []);
  if (problems.length > 0) throw new AdminError(problems.join('\n'));
  return settingsOf(file.config, lists);
}
