import type { CoreParts } from '../coreParts';
import { Catalog } from './catalog/catalog';
import { Retakes } from './retakes';

/** The logic behind the office pages. */
export interface Office {
  parts: CoreParts;
  catalog: Catalog;
  retakes: Retakes;
}

export function createOffice(parts: CoreParts): Office {
  const catalog = new Catalog(parts.db, () => parts.settings.current.docTypes);
  return {
    parts,
    catalog,
    retakes: new Retakes(parts, catalog),
  };
}
