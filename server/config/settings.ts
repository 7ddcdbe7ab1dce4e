import { DOC_KINDS, type DocTypeDef, type ListEntry } from '../../src/common/model/docTypes';
import { digest } from '../utils/digest';
import type { PickList } from './listFile';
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

export function buildSettings(config: Config, lists = new Map<string, PickList>()): Settings {
  const docTypes = DOC_KINDS.flatMap((kind): DocTypeDef[] => {
    const type = config.documentTypes[kind];
    if (!type) return [];
    // A field whose list is still empty is an ordinary text field.
    const fields = type.fields.map(({ list, listOnly, ...field }) =>
      list && lists.get(list)?.entries.length
        ? { ...field, list, ...(listOnly && { listOnly }) }
        : field,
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
