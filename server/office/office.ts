import type { CoreParts } from '../coreParts';
import { createSharedPause } from '../utils/sharedPause';
import { Catalog } from './catalog/catalog';
import { SearchThread } from './catalog/searchThread';
import { Retakes } from './retakes';

/** The logic behind the office pages. */
export interface Office {
  parts: CoreParts;
  catalog: Catalog;
  retakes: Retakes;
  stop(): Promise<void>;
}

export function createOffice(parts: CoreParts): Office {
  const { db, settings } = parts;
  const thread = new SearchThread(db.file);
  const catalog = new Catalog(db, () => settings.current.docTypes, thread, createSharedPause());
  return { parts, catalog, retakes: new Retakes(parts, catalog), stop: () => thread.stop() };
}
