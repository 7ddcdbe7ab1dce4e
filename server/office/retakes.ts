import type { Person, StoredDocument } from '../store/record';
import type { Requests } from './requests/requests';

export { MAX_NOTE_LENGTH } from './requests/requests';

/** For the pages that do not use `Requests` yet. */
export class Retakes {
  constructor(private readonly requests: Requests) {}

  canReachSender({ record }: StoredDocument): boolean {
    return this.requests.findObstacle(record.userId, record.kind) !== 'removed';
  }

  ask(document: StoredDocument, note: string, clerk: Person): Promise<void> {
    return this.requests.askForRetake(document, { note }, clerk);
  }

  withdraw(document: StoredDocument): Promise<void> {
    return this.requests.withdrawRetake(document, document.record);
  }

  find(document: StoredDocument): ReturnType<Requests['findForDocument']> {
    const request = this.requests.findForDocument(document);
    return request?.state === 'open' ? request : undefined;
  }

  count(): number {
    return this.requests.countOpenRetakes();
  }
}
