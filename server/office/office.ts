import type { ServerContext } from '../context';
import { createSharedPause } from '../utils/sharedPause';
import { Catalog } from './catalog/catalog';
import { SearchThread } from './catalog/searchThread';
import { Retakes } from './retakes';

/** The logic behind the office pages. */
export interface Office {
  context: ServerContext;
  catalog: Catalog;
  retakes: Retakes;
  stop(): Promise<void>;
}

export function createOffice(context: ServerContext): Office {
  const { db, settings } = context;
  const thread = new SearchThread(db.file);
  const catalog = new Catalog(db, () => settings.current.docTypes, thread, createSharedPause());
  return { context, catalog, retakes: new Retakes(context, catalog), stop: () => thread.stop() };
}
