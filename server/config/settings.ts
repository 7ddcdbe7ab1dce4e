import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { DOC_KINDS, type DocTypeDef, type ListEntry } from '../../src/common/capture/docTypes';
import type { DataFolder } from '../dataFolder';
import { digest } from '../digest';
import { AdminError, messageOf } from '../errors';
import type { ConfigFile } from './configFile';
import { MAX_LIST_BYTES, parsePickList } from './pickList';
import type { Config, ListSource } from './schema';
import { decodeText } from './text';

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

export function settingsOf(config: Config, lists = new Map<string, ListEntry[]>()): Settings {
  const docTypes = DOC_KINDS.flatMap((kind): DocTypeDef[] => {
    const type = config.documentTypes[kind];
    if (!type) return [];
    // A field whose list is still empty is an ordinary text field.
    const fields = type.fields.map(({ list, ...field }) =>
      list && lists.get(list)?.length ? { ...field, list } : field,
    );
    return [{ kind, serverTypeId: type.id, routeQueueId: type.queue, fields }];
  });
  return {
    config,
    docTypes,
    lists,
    setupVersion: digest(docTypes),
    listsVersion: digest(...lists),
  };
}

async function readList(file: string, source: ListSource): Promise<ListEntry[]> {
  if ((await stat(file)).size > MAX_LIST_BYTES) {
    throw new AdminError(`it is larger than ${MAX_LIST_BYTES / 1024 / 1024} MB`);
  }
  return parsePickList(decodeText(await readFile(file), source.encoding), source);
}

/** Reads the lists that a configuration names. */
export async function loadSettings(data: DataFolder, file: ConfigFile): Promise<Settings> {
  const lists = new Map<string, ListEntry[]>();
  for (const [name, source] of Object.entries(file.config.lists)) {
    try {
      lists.set(name, await readList(path.resolve(data.root, source.file), source));
    } catch (error) {
      throw new AdminError(file.mistake(['lists', name], `${source.file}: ${messageOf(error)}`));
    }
  }
  return settingsOf(file.config, lists);
}
