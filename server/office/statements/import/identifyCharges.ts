import {
  flatMapWithPauses,
  forEachWithPauses,
  type Pausable,
} from '../../../../src/common/utils/pausable';
import { digest } from '../../../utils/digest';
import { buildCardKey, type Card, type Holders } from '../holders';
import type { ImportedCharge } from '../statementEvents';
import type { StoredCharge } from '../storedCharges';
import type { StatementLine } from './statementFile';

const ID_LENGTH = 20;

export interface IdentifiedCharge extends ImportedCharge {
  isNew: boolean;
}

export interface Surroundings {
  /** The stored charges of the file's days. */
  stored: StoredCharge[];
  holders: Holders;
  /** Whose card the lines are that name no card or person, if the clerk has said. */
  holderId?: string;
}

type Purchase = Pick<StatementLine, 'day' | 'cents' | 'description'>;
type CardLine = Card & Pick<StatementLine, 'postedDay'>;

/** A spreadsheet may change the spaces, and lose the letters that its code page lacks. */
function buildPurchaseKey({ day, cents, description }: Purchase): string {
  return `${day} ${cents} ${description.toLowerCase().replace(/[^a-z\d]/g, '')}`;
}

/**
 * The card of the lines that name none: that of an earlier such file if this one repeats at least
 * half of its charges on these days, as another download of one card does, or else a new one.
 */
function* chooseUnnamedCard(
  lines: StatementLine[],
  { stored, holders, holderId }: Surroundings,
): Pausable<string> {
  const purchases = new Set(
    yield* flatMapWithPauses(lines, (line) => (buildCardKey(line) ? [] : buildPurchaseKey(line))),
  );
  const leads = new Map<string, number>();
  yield* forEachWithPauses(purchases.size > 0 ? stored : [], (charge) => {
    const isOthers = holderId && holders.list(charge).some(({ id }) => id !== holderId);
    if (buildCardKey(charge) || isOthers) return;
    const vote = purchases.has(buildPurchaseKey(charge)) ? 1 : -1;
    leads.set(charge.card, (leads.get(charge.card) ?? 0) + vote);
  });
  const [card, lead = -1] = [...leads].sort(([, one], [, other]) => other - one)[0] ?? [];
  return card && lead >= 0 ? card : `file-${digest([...purchases], holderId).slice(0, ID_LENGTH)}`;
}

/** Whether they are one card's, although one of the files lacks a column that the other has. */
function isSameCardLine(one: CardLine, other: CardLine, holders: Holders): boolean {
  const conflict = (key: 'last4' | 'postedDay'): boolean =>
    !!one[key] && !!other[key] && one[key] !== other[key];
  if (conflict('last4') || conflict('postedDay')) return false;
  if (one.card === other.card) return true;
  const names = [one, other].map(({ cardName }) => buildCardKey({ last4: '', cardName }));
  if (names.every(Boolean)) return names[0] === names[1];
  if (one.last4 && other.last4) return true;
  const [holder, another] = holders.list(one);
  const isNamed = buildCardKey(one) && buildCardKey(other);
  return (
    !!isNamed && !!holder && !another && holders.list(other).some(({ id }) => id === holder.id)
  );
}

/** Gives new lines the stored charges that another layout of the same download brought. */
function* takeFromOtherLayouts(
  charges: IdentifiedCharge[],
  unclaimed: StoredCharge[],
  holders: Holders,
): Pausable<void> {
  const byPurchase = new Map<string, Map<string, StoredCharge[]>>();
  yield* forEachWithPauses(unclaimed, (charge) => {
    const [purchase, kind] = [buildPurchaseKey(charge), `${charge.card} ${charge.postedDay}`];
    const kinds = byPurchase.get(purchase) ?? new Map<string, StoredCharge[]>();
    if (!kinds.get(kind)?.push(charge)) kinds.set(kind, [charge]);
    byPurchase.set(purchase, kinds);
  });
  yield* forEachWithPauses(charges, (charge) => {
    const kinds = charge.isNew
      ? [...(byPurchase.get(buildPurchaseKey(charge))?.values() ?? [])]
      : [];
    const same = kinds.find(([one]) => one && isSameCardLine(charge, one, holders))?.pop();
    if (same) Object.assign(charge, { id: same.id, isNew: false });
  });
}

/**
 * Gives each line its id, which is the same in every download that has it. Equal lines are numbered,
 * so that they stay apart. A bank's own reference is no part of it, since spreadsheets round it.
 */
export function* identifyCharges(
  lines: StatementLine[],
  surroundings: Surroundings,
): Pausable<IdentifiedCharge[]> {
  const unnamedCard = yield* chooseUnnamedCard(lines, surroundings);
  const unclaimed = new Map<string, StoredCharge>();
  yield* forEachWithPauses(surroundings.stored, (charge) => unclaimed.set(charge.id, charge));
  const counts = new Map<string, number>();
  const charges = yield* flatMapWithPauses(lines, (line) => {
    const card = buildCardKey(line) || unnamedCard;
    const key = `${buildPurchaseKey(line)} ${card} ${line.postedDay}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
    const id = digest(key, counts.get(key)).slice(0, ID_LENGTH);
    return { ...line, id, card, isNew: !unclaimed.delete(id) };
  });
  yield* takeFromOtherLayouts(charges, [...unclaimed.values()], surroundings.holders);
  return charges;
}
