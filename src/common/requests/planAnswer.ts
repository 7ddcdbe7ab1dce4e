import type { Account } from '../storage/sessionRecords';
import type { Capture } from '../model/capture';
import { buildChargeReceipt } from '../model/chargeReceipt';
import { buildRetake, latestVersion, makeRetake, type DraftSource } from '../model/correction';
import { findDocType } from '../model/docTypes';
import type { OfficeRequest, RetakeRequest } from '../model/request';
import { dismissLateEdits } from '../model/transitions';

/** The capture that answers a request, and whatever must be stored for it. */
export interface Answer {
  capture: Capture;
  changed: (Capture | undefined)[];
}

function planRetake(
  request: RetakeRequest,
  own: Capture[],
  account: Account,
  source: DraftSource,
): Answer {
  const latest = request.versionIds.flatMap((id) => latestVersion(own, id) ?? []).pop();
  if (!latest || latest.serverDocId) {
    const capture = buildRetake(request, latest, account, source);
    return { capture, changed: [capture, latest && dismissLateEdits(latest)] };
  }
  // A correction that has been saved may be at the office already, so its pages stay as they are.
  if (latest.state !== 'draft' || latest.routing || latest.request?.id === request.id) {
    return { capture: latest, changed: [] };
  }
  const capture = makeRetake(latest, request);
  return { capture, changed: [capture] };
}

/** A second tap finds the first one's draft. A retake takes over a correction that is being written. */
export function planAnswer(
  request: OfficeRequest,
  own: Capture[],
  account: Account,
  source: DraftSource,
): Answer {
  const usable = own.filter(({ lost }) => !lost);
  if (request.type === 'retake') return planRetake(request, usable, account, source);
  const begun = usable.find((other) => other.request?.id === request.id);
  if (begun) return { capture: begun, changed: [] };
  const fields = findDocType(account, 'cc_receipt')?.fields ?? [];
  const capture = buildChargeReceipt(request, fields, account, source);
  return { capture, changed: [capture] };
}
