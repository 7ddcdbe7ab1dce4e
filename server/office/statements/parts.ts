import type { Database } from '../../store/database';
import type { Clock } from '../../utils/time';
import type { Catalog } from '../catalog/catalog';
import type { History } from '../history/history';
import type { Requests } from '../requests/requests';
import type { Reviews } from '../review/reviews';

/** What statements need of the rest of the server. Long work waits for `pause` between its steps. */
export interface StatementParts {
  db: Database;
  clock: Clock;
  catalog: Catalog;
  history: History;
  requests: Requests;
  reviews: Reviews;
  pause(): Promise<void>;
}
