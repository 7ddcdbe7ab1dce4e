import { DECLINE_WORDS } from '../requests/describeRequestEntry';
import type { Holders } from './holders';
import type { Matcher } from './matcher';
import { listDifferences } from './matching/differences';
import type { ChargeFacts } from './matching/facts';
import type { Receipt, Receipts } from './receipts';
import type { ChargeRow, ComparedReceipt, Explanation, ReceiptRow } from './report';
import { buildChargeFacts, type StoredCharge } from './storedCharges';

export function toReceiptRow(receipt: Receipt): ReceiptRow {
  const { documentId, day, cents, merchant, last4, job, sender } = receipt;
  return { documentId, day, cents, merchant, last4, job, sender };
}

export function compareReceipt(charge: ChargeFacts, receipt: Receipt): ComparedReceipt {
  return { ...toReceiptRow(receipt), differences: listDifferences({ charge, receipt }) };
}

function findExplanation(charge: StoredCharge): Explanation | undefined {
  const { state, reason, job, declineReason, declineJob } = charge;
  if (state !== 'explained') return undefined;
  if (reason) return { by: 'clerk', reason, job: job ?? '' };
  return { by: 'holder', reason: DECLINE_WORDS[declineReason!], job: declineJob ?? '' };
}

/** A request to someone who turns out not to hold the card leaves its holder still to be asked. */
function describeRequest(
  charge: StoredCharge,
  holderIds: string[],
): Pick<ChargeRow, 'asked' | 'dispute'> {
  const { state, requestState, askedUserId, declineReason } = charge;
  if (!askedUserId || !holderIds.includes(askedUserId)) return { asked: false };
  const isDisputed = state === 'open' && requestState === 'declined' && declineReason;
  return {
    asked: requestState === 'open',
    dispute: isDisputed ? DECLINE_WORDS[declineReason] : undefined,
  };
}

export function buildChargeRow(
  stored: StoredCharge,
  holders: Holders,
  { receipts, matcher }: { receipts: Receipts; matcher: Matcher },
): ChargeRow {
  const { id, day, cents, description, last4, cardName, card, state, documentId } = stored;
  const charge = buildChargeFacts(stored, holders);
  const row: ChargeRow = {
    ...{ id, day, cents, description, last4, cardName, card, state },
    explanation: findExplanation(stored),
    ...describeRequest(stored, charge.holderIds),
  };
  const proposal = matcher.findProposal(id);
  const receiptId = documentId ?? proposal?.receipt.documentId;
  const receipt = receiptId ? receipts.find(receiptId) : undefined;
  if (receipt && documentId) {
    row.tie = { ...compareReceipt(charge, receipt), byClerk: !!stored.tiedByClerk };
  } else if (receipt?.counts && !receipt.isTied) {
    row.proposal = compareReceipt(charge, receipt);
    if (proposal?.mayBeCopy) row.proposal.differences.push('duplicate');
  }
  // Of those who share a card, the charge is that one's who sent its receipt.
  const [only, another] = holders.list(stored);
  row.holder = another ? holders.list(stored).find((one) => one.id === row.tie?.sender.id) : only;
  return row;
}
