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
  /** The stored charges of the file's days, and of as many around them as posting may take. */
  stored: StoredCharge[];
  holders: Holders;
  /** Whose card the lines are that name no card or person, if the clerk has said. */
  holderId?: string;
}

type Purchase = Pick<StatementLine, 'day' | 'cents' | 'description'>;
type CardLine = Card &
  Pick<StatementLine, 'day' | 'postedDay'> & { isPostingDay: boolean | number };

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
    const isOutside = charge.day < lines[0]!.day || charge.day > lines.at(-1)!.day;
    if (buildCardKey(charge) || isOthers || isOutside) return;
    const vote = purchases.has(buildPurchaseKey(charge)) ? 1 : -1;
    leads.set(charge.card, (leads.get(charge.card) ?? 0) + vote);
  });
  const [card, lead = -1] = [...leads].sort(([, one], [, other]) => other - one)[0] ?? [];
  return card && lead >= 0 ? card : `file-${digest([...purchases], holderId).slice(0, ID_LENGTH)}`;
}

const findPostedDay = ({ day, postedDay, isPostingDay }: CardLine): string =>
  isPostingDay ? day : postedDay;

/** A file may have the day of the purchase, the day of posting or both. */
function isSameDay(one: CardLine, other: CardLine): boolean {
  const [posted, otherPosted] = [findPostedDay(one), findPostedDay(other)];
  if (!posted || !otherPosted) return one.day === other.day;
  return (
    posted === otherPosted && !!(one.day === other.day || one.isPostingDay || other.isPostingDay)
  );
}

/** Whether a line and a stored charge are one card's, although one file lacks a column that the other has. */
function isSameCard(line: Card, stored: Card, { holders, holderId }: Surroundings): boolean {
  if (line.last4 && stored.last4 && line.last4 !== stored.last4) return false;
  if (line.card === stored.card) return true;
  const names = [line, stored].map(({ cardName }) => buildCardKey({ last4: '', cardName }));
  if (names.every(Boolean)) return names[0] === names[1];
  if (line.last4 && stored.last4) return true;
  // Two files that name nobody may be two cards of one holder.
  if (!buildCardKey(line) && !buildCardKey(stored)) return false;
  const [id, another] =
    holderId && !buildCardKey(line) ? [holderId] : holders.list(line).map((holder) => holder.id);
  return !another && holders.list(stored).some((holder) => holder.id === id);
}

function listPurchaseKeys(charge: Purchase & CardLine): string[] {
  const days = new Set([charge.day, charge.postedDay || charge.day]);
  return [...days].map((day) => buildPurchaseKey({ ...charge, day }));
}

/** Gives new lines the stored charges that another layout of the same download brought. */
function* takeFromOtherLayouts(
  charges: IdentifiedCharge[],
  unclaimed: StoredCharge[],
  surroundings: Surroundings,
): Pausable<void> {
  if (unclaimed.length === 0) return;
  const equals = new Map<string, StoredCharge[]>();
  const byPurchase = new Map<string, StoredCharge[][]>();
  yield* forEachWithPauses(unclaimed, (charge) => {
    const keys = listPurchaseKeys(charge);
    const name = `${keys.join()} ${charge.card}`;
    if (equals.get(name)?.push(charge)) return;
    const group = [charge];
    equals.set(name, group);
    for (const key of keys) if (!byPurchase.get(key)?.push(group)) byPurchase.set(key, [group]);
  });
  yield* forEachWithPauses(charges, (charge) => {
    if (!charge.isNew) return;
    const same = listPurchaseKeys(charge)
      .flatMap((key) => byPurchase.get(key) ?? [])
      .find(([one]) => one && isSameDay(charge, one) && isSameCard(charge, one, surroundings))
      ?.pop();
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
  yield* takeFromOtherLayouts(charges, [...unclaimed.values()], surroundings);
  return charges;
}
