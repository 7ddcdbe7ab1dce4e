import { nameForm } from '../../../src/common/model/pickListSearch';
import type { Database } from '../../store/database';
import type { Person } from '../../store/record';
import { indexByName } from './holderNames';
import type { Charge } from './report';

export interface Holder extends Person {
  id: string;
}

export type Card = Pick<Charge, 'card' | 'last4' | 'cardName'>;

const isLastFour = (card: string): boolean => /^\d{4}$/.test(card);

/** Two cards may end alike, so a name is part of it. Empty if the line has neither. */
export function buildCardKey({ last4, cardName }: Omit<Card, 'card'>): string {
  return `${last4} ${nameForm(cardName)}`.trim();
}

/** Who holds each card, as of when it is made. */
export class Holders {
  /** Removed users too, since their last charges come after they have left. */
  private readonly users = new Map<string, Holder>();
  private readonly removedIds = new Set<string>();
  private readonly named = new Map<string, Holder[]>();
  private readonly digitsByUser = new Map<string, string[]>();
  private readonly found = new Map<string, Holder[]>();
  private searchByName: ((cardName: string) => Holder[]) | undefined;

  constructor(db: Database) {
    const sql = 'SELECT id, username, displayName, passwordHash IS NULL AS removed FROM users';
    for (const { id, username, displayName, removed } of db.all<Holder & { removed: number }>(
      sql,
    )) {
      // A username that has passed to someone else is stored with the id after it.
      this.users.set(id, { id, username: username.split(' ')[0]!, displayName });
      if (removed) this.removedIds.add(id);
    }
    for (const row of db.all<{ card: string; holders: string }>('SELECT * FROM cardHolders')) {
      const holders = (JSON.parse(row.holders) as Holder[]).map((one) => this.bringUpToDate(one));
      this.named.set(row.card, holders);
      for (const { id } of isLastFour(row.card) ? holders : []) {
        this.digitsByUser.set(id, [...this.listDigits(id), row.card]);
      }
    }
  }

  findUser(id: string): Holder | undefined {
    return this.users.get(id);
  }

  isUser(id: string): boolean {
    return this.users.has(id) && !this.removedIds.has(id);
  }

  /** Those whom the staff list or a clerk has named for exactly this card. */
  listNamed(card: string): Holder[] {
    return this.named.get(card) ?? [];
  }

  listDigits(userId: string): string[] {
    return this.digitsByUser.get(userId) ?? [];
  }

  /** Everyone whose card it may be: nobody if it is unknown, and several if it is shared. */
  list(card: Card): Holder[] {
    if (!this.found.has(card.card)) this.found.set(card.card, this.search(card));
    return this.found.get(card.card)!;
  }

  private search({ card, last4, cardName }: Card): Holder[] {
    if (this.named.has(card)) return this.listNamed(card);
    this.searchByName ??= indexByName([...this.users.values()]);
    const [byDigits, byName] = [this.listNamed(last4), this.searchByName(cardName)];
    const byBoth = byDigits.filter(({ id }) => byName.some((one) => one.id === id));
    const present = byName.filter(({ id }) => this.isUser(id));
    return [byBoth, byDigits, present].find(({ length }) => length > 0) ?? byName;
  }

  /** After the loss of the database, someone who had sent nothing comes back with a new id. */
  private bringUpToDate(holder: Holder): Holder {
    return (
      this.users.get(holder.id) ??
      [...this.users.values()].findLast(({ username }) => username === holder.username) ??
      holder
    );
  }
}
