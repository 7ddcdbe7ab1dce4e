import { forEachWithPauses, type Pausable } from '../../../../src/common/utils/pausable';
import { agreesOnDay, compare, compareAmounts } from './comparison';
import type { ChargeFacts, Pair, ReceiptFacts } from './facts';
import {
  CLEAR_LEAD,
  isByAmount,
  isConvincing,
  LEAST_TO_PROPOSE,
  weigh,
  type Evidence,
} from './likelihood';
import { listNameWords } from './merchantNames';
import { ReceiptIndex } from './receiptIndex';
import { TiedPapers } from './tiedPapers';

/** A charge keeps so many candidates, which bounds the memory that a crowd of equals takes. */
const MOST_KEPT = 8;

export interface MatchInput {
  /** Those that are not tied. The receipts are in order of their days. */
  charges: ChargeFacts[];
  receipts: ReceiptFacts[];
  /** The ties of the same weeks. */
  tied: Pair[];
  /** Whether a clerk has said that these two do not belong together. */
  isRefused(pair: Pair): boolean;
  /** Whether a clerk has undone a tie of either. From then on, only a clerk ties it. */
  needsClerk(pair: Pair): boolean;
}

export interface Proposal extends Pair {
  mayBeCopy: boolean;
}

/** No charge and no receipt is in it twice. */
export interface Matches {
  ties: Pair[];
  proposals: Proposal[];
}

interface Candidate extends Pair {
  evidence: Evidence;
  weight: number;
}

function* findUsualAmounts({
  charges,
  tied,
}: MatchInput): Pausable<(charge: ChargeFacts) => boolean> {
  const counts = new Map<string, number>();
  const buildKey = ({ card, cents }: ChargeFacts): string => `${card} ${cents}`;
  yield* forEachWithPauses([...charges, ...tied.map(({ charge }) => charge)], (charge) =>
    counts.set(buildKey(charge), (counts.get(buildKey(charge)) ?? 0) + 1),
  );
  return (charge) => charge.cents % 100 === 0 || counts.get(buildKey(charge))! > 1;
}

/** Those that are likelier than chance, the likeliest first. */
function weighReceipts(
  charge: ChargeFacts,
  receipts: Set<ReceiptFacts>,
  isUsualAmount: boolean,
): Candidate[] {
  const nameWords = listNameWords(charge.description);
  const candidates: Candidate[] = [];
  for (const receipt of receipts) {
    const pair = { charge, receipt };
    if (receipt.dayNumber !== charge.dayNumber && compareAmounts(pair) === 'other') continue;
    const evidence = { ...compare(pair, nameWords), isUsualAmount };
    const weight = weigh(evidence);
    if (weight >= LEAST_TO_PROPOSE) candidates.push({ charge, receipt, evidence, weight });
  }
  return candidates.sort((one, other) => other.weight - one.weight);
}

/** The candidates of all charges, the likeliest first. */
function* listCandidates(input: MatchInput): Pausable<Candidate[]> {
  const index = new ReceiptIndex();
  yield* forEachWithPauses(input.receipts, (receipt) => index.add(receipt));
  const isUsual = yield* findUsualAmounts(input);
  const byWeight: Candidate[][] = [];
  yield* forEachWithPauses(input.charges, (charge) => {
    const candidates = weighReceipts(charge, index.findNear(charge), isUsual(charge));
    for (const one of candidates.filter((pair) => !input.isRefused(pair)).slice(0, MOST_KEPT)) {
      (byWeight[one.weight] ??= []).push(one);
    }
  });
  return ([] as Candidate[]).concat(...byWeight.filter(Boolean).reverse());
}

/** Equal charges of one card, or copies of one receipt: whichever is tied, the result is the same. */
function isInterchangeable(one: Candidate, other: Candidate): boolean {
  if (one.receipt === other.receipt) {
    const keys = ['card', 'dayNumber', 'cents', 'description'] as const;
    return keys.every((key) => one.charge[key] === other.charge[key]);
  }
  const keys = ['senderId', 'dayNumber', 'cents'] as const;
  const isSameName =
    one.receipt.names[0] === other.receipt.names[0] ||
    (one.evidence.name === 'same' && other.evidence.name === 'same');
  return isSameName && keys.every((key) => one.receipt[key] === other.receipt[key]);
}

function isRival(one: Candidate, other: Candidate): boolean {
  const isClose = isByAmount(other.evidence) && other.weight > one.weight - CLEAR_LEAD;
  return isClose && !isInterchangeable(one, other);
}

/** Ties each charge whose receipt is beyond doubt, and proposes the likeliest for the others. */
export function* matchCharges(input: MatchInput): Pausable<Matches> {
  const candidates = yield* listCandidates(input);
  const bySide = new Map<ChargeFacts | ReceiptFacts, Candidate[]>();
  yield* forEachWithPauses(candidates, (candidate) => {
    for (const side of [candidate.charge, candidate.receipt]) {
      if (!bySide.get(side)?.push(candidate)) bySide.set(side, [candidate]);
    }
  });
  const tiedPapers = new TiedPapers();
  yield* forEachWithPauses(input.tied, (pair) => tiedPapers.add(pair));

  const taken = new Set<ChargeFacts | ReceiptFacts>();
  const isFree = ({ charge, receipt }: Pair): boolean => !taken.has(charge) && !taken.has(receipt);
  const hasRival = (one: Candidate, side: ChargeFacts | ReceiptFacts): boolean =>
    bySide.get(side)!.some((other) => isFree(other) && isRival(one, other));

  const ties: Pair[] = [];
  const contested = new Set<ReceiptFacts>();
  yield* forEachWithPauses(candidates, (one) => {
    const { charge, receipt } = one;
    if (!isFree(one) || contested.has(receipt) || !isConvincing(one, one.evidence)) return;
    if (input.needsClerk(one) || tiedPapers.mayHaveCopy(one)) return;
    if (hasRival(one, charge) || hasRival(one, receipt)) return void contested.add(receipt);
    ties.push({ charge, receipt });
    tiedPapers.add(one);
    taken.add(charge).add(receipt);
  });

  const proposals: Proposal[] = [];
  yield* forEachWithPauses(candidates, (one) => {
    if (!isFree(one)) return;
    const { charge, receipt, evidence } = one;
    const mayBeCopy = tiedPapers.mayHaveCopy(one);
    if (mayBeCopy && !(evidence.amount === 'same' && agreesOnDay(evidence))) return;
    proposals.push({ charge, receipt, mayBeCopy });
    taken.add(charge).add(receipt);
  });
  return { ties, proposals };
}
