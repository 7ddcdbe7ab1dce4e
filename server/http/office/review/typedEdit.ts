import type { FastifyRequest } from 'fastify';
import { maskCardNumbers, takeLastFour } from '../../../../src/common/model/cardNumbers';
import type { FieldDef, FieldValues } from '../../../../src/common/model/docTypes';
import { KINDS } from '../../../../src/common/model/kinds';
import { findMeantEntry } from '../../../../src/common/model/listValues';
import { cardsToAskAbout } from '../../../../src/common/model/typedText';
import type { Settings } from '../../../config/settings';
import { findFields } from '../../../office/catalog/facts';
import type { Edit } from '../../../office/review/officeCorrection';
import type { DocumentRecord } from '../../../store/record';
import { formField } from '../access';
import { getListSearch } from '../suggestions';

/** What a clerk changed in the form, and nothing that they left as it was. */
export interface TypedEdit extends Edit {
  /** By key, the fields that hold what looks like a card number, and whether the clerk says it is none. */
  isNoCard: Record<string, boolean>;
}

/** A browser sends line breaks as CRLF. */
const tidyTyped = (text: string): string => text.replace(/\r\n?/g, '\n').trim();

/** As on the phone, a whole card number leaves its last four, and a name stands for its list's value. */
function findMeantValue(field: FieldDef, text: string, { lists }: Settings): string {
  if (field.type === 'last4') return takeLastFour(text).length === 4 ? takeLastFour(text) : text;
  const entries = field.list === undefined ? undefined : lists.get(field.list);
  return (entries && findMeantEntry(field, getListSearch(entries), text, true)?.value) ?? text;
}

/** `shown` is the version whose values the form started with. */
export function readTypedEdit(
  request: FastifyRequest,
  shown: DocumentRecord,
  settings: Settings,
): TypedEdit {
  const values: FieldValues = {};
  const isNoCard: TypedEdit['isNoCard'] = {};
  for (const field of findFields(shown, settings.docTypes)) {
    const { key } = field;
    const stored = shown.fieldValues[key] ?? '';
    const typed = tidyTyped(formField(request, `value.${key}`));
    const isSent = `value.${key}` in (request.body as object);
    if (!isSent || typed === tidyTyped(stored)) continue;
    const text = findMeantValue(field, typed, settings);
    const cards = cardsToAskAbout(text, stored);
    const answer = formField(request, `card.${key}`);
    values[key] = answer === 'mask' ? maskCardNumbers(text, cards) : text;
    if (cards.length > 0 && answer !== 'mask') isNoCard[key] = answer === 'none';
  }
  const refund = formField(request, 'refund') === 'on';
  const isRefundChanged = KINDS[shown.kind].refundable && refund !== !!shown.refund;
  return { values, refund: isRefundChanged ? refund : undefined, isNoCard };
}
