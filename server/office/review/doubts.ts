import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { FieldDef } from '../../../src/common/model/docTypes';
import { findNetAmountKey } from '../../../src/common/model/documentFacts';
import { parseMoney } from '../../../src/common/model/money';
import type { PageText } from '../../../src/common/model/page';
import { validate } from '../../../src/common/model/validation';
import { isDay, toLocalNoon } from '../../../src/common/utils/days';
import type { DocumentRecord } from '../../store/record';
import { showsAmount } from './places';

export type DoubtCode = 'notPrinted' | 'longBeforeArrival' | 'afterArrival' | 'taxAboveTotal';

export interface Doubt {
  key: string;
  code: DoubtCode;
}

/** Paper that is sent at the end of the following month is late, but no more than that. */
const MOST_DAYS_BEFORE_ARRIVAL = 62;
/** The phone may be in a time zone ahead of the server's. */
const MOST_DAYS_AFTER_ARRIVAL = 1;

/** A page without words was not read, and may well show the amount. */
function doubtAmount(record: DocumentRecord, fields: FieldDef[], pageTexts: PageText[]): Doubt[] {
  const key = findNetAmountKey(record, fields) ?? '';
  const money = parseMoney(record.fieldValues[key] ?? '');
  const wasRead = pageTexts.length > 0 && pageTexts.every(({ lines }) => lines.length > 0);
  if (!wasRead || !('cents' in money)) return [];
  const isPrinted = pageTexts.some(({ lines }) =>
    lines.some(({ text }) => showsAmount(text, money.cents)),
  );
  return isPrinted ? [] : [{ key, code: 'notPrinted' }];
}

function doubtDay({ fieldValues, receivedAt }: DocumentRecord, key: string): Doubt[] {
  const day = fieldValues[key] ?? '';
  if (!isDay(day)) return [];
  const daysBefore = differenceInCalendarDays(new Date(receivedAt), toLocalNoon(day));
  if (daysBefore > MOST_DAYS_BEFORE_ARRIVAL) return [{ key, code: 'longBeforeArrival' }];
  return -daysBefore > MOST_DAYS_AFTER_ARRIVAL ? [{ key, code: 'afterArrival' }] : [];
}

/** The values that the page or the arrival speaks against, whether they were read or typed. */
export function findDoubts(
  record: DocumentRecord,
  fields: FieldDef[],
  pageTexts: PageText[],
): Doubt[] {
  const isTaxTooHigh = validate(fields, record.fieldValues).errors.tax?.code === 'taxAboveTotal';
  return [
    ...fields.flatMap(({ key, type }) => (type === 'date' ? doubtDay(record, key) : [])),
    ...doubtAmount(record, fields, pageTexts),
    ...(isTaxTooHigh ? [{ key: 'tax', code: 'taxAboveTotal' } as const] : []),
  ];
}
