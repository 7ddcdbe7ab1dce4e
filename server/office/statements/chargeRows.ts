import { DECLINE_WORDS } from '../requests/describeRequestEntry';
import type { Holders } from './holders';
import type { Matcher } from './matcher';
import { listDifferences } from './matching/differences';
import type { ChargeFacts } from './matching/facts';
import type { Receipt, Receipts } from './receipts';
import type { ChargeRow, ComparedReceipt, ReceiptRow } from './report';
import { buildChargeFacts, type StoredCharge } from './storedCharges';

export function toReceiptRow(receipt: Receipt): ReceiptRow {
  const { documentId, day, cents, merchant, last4, job, sender } = receipt;
  return { documentId, day, cents, merchant, last4, job, sender };
}

export function compareReceipt(charge: ChargeFacts, receipt: Receipt): ComparedReceipt {
  return { ...toReceiptRow(receipt), differences: listDifferences({ charge, receipt }) };
}

function describeAnswer(charge: StoredCharge): Pick<ChargeRow, 'explanation' | 'dispute'> {
  const { state, reason, job, requestState, declineReason, declineJob } = charge;
  if (state === 'tied') return {};
  if (reason) return { explanation: { by: 'clerk', reason, job: job ?? '' } };
  if (requestState !== 'declined' || !declineReason) return {};
  const words = DECLINE_WORDS[declineReason];
  if (state === 'open') return { dispute: words };
  return { explanation: { by: 'holder', reason: words, job: declineJob ?? '' } };
}

export function buildChargeRow(
  stored: StoredCharge,
  holders: Holders,
  { receipts, matcher }: { receipts: Receipts; matcher: Matcher },
): ChargeRow {
  const { id, day, cents, description, last4, cardName, card, state, documentId } = stored;
  const row: ChargeRow = {
    ...{ id, day, cents, description, last4, cardName, card, state },
    ...describeAnswer(stored),
    asked: stored.requestState === 'open',
  };
  const charge = buildChargeFacts(stored, holders);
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
