import { listChargeValues } from '../model/chargeReceipt';
import { withPresentValues } from '../model/correction';
import { findPaperDay } from '../model/documentFacts';
import { findRequestKind, type OfficeRequest } from '../model/request';
import { newDraft } from '../model/transitions';
import { strings } from '../strings';
import { toDay } from '../utils/days';
import { summarize } from './summary';
import { formatShortDay } from './time';

/** What the user knows the paper by: "Shell, 62.16, Dec 12". */
export function namePaper(request: OfficeRequest): string {
  const nobody = { serverId: '', userId: '' };
  const blank = newDraft({ id: '', clientRequestId: '' }, findRequestKind(request), nobody, 0);
  const paper =
    request.type === 'retake'
      ? withPresentValues(blank, request.document)
      : {
          ...blank,
          fieldValues: listChargeValues(request.charge),
          refund: request.charge.cents < 0,
        };
  const { title, amount } = summarize(paper);
  const day = findPaperDay(paper, []);
  return [title, amount, day && formatShortDay(day)].filter(Boolean).join(', ');
}

export function describeRequest(request: OfficeRequest): { title: string; body: string } {
  const words = strings().requests;
  const [paper, day] = [namePaper(request), formatShortDay(toDay(Date.parse(request.askedAt)))];
  if (request.type === 'receipt') {
    return { title: paper, body: words.receiptWanted(request.askedBy, day) };
  }
  return {
    title: request.page ? words.retakePage(request.page.number, paper) : words.retake(paper),
    body: words.note(request.askedBy, day, request.note),
  };
}

/** For the camera and the form, while the user answers it. */
export function remindOfRequest(request: OfficeRequest): string {
  const { title, body } = describeRequest(request);
  return request.type === 'receipt' ? strings().requests.forCharge(title) : body;
}
