import type { Person } from '../../store/record';
import type { BatchEvent } from '../batches/postings';
import type { RequestEvent } from '../requests/requestEvents';
import type { ReviewEvent } from '../review/reviewEvents';
import type { StatementEvent } from '../statements/statementEvents';

/** All that can be done to a document or a charge. An event is stored as it is, for good. */
export type OfficeEvent = ReviewEvent | RequestEvent | BatchEvent | StatementEvent;

/** An event in the history. `by` is null for the server itself and for the command line. */
export type Entry<Event extends OfficeEvent = OfficeEvent> = Event & {
  id: string;
  /** ISO 8601, in UTC. */
  at: string;
  by: Person | null;
};
