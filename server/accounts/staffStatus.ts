import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { fold } from '../../src/common/utils/fold';
import { readCell, rowMistake, type Row } from '../config/table';
import type { StaffColumns } from './staffColumns';

const YES = /^(y|yes|true|1|x|si|verdadero|wahr|vrai|✓|✔)$/;
const NO = /^(n|no|false|0|-|falso|falsch|faux)$/;
const GONE =
  /^([tidr]$|term|in-?activ|not active|dis(abled|missed|charged)|de(activ|provis|leted|ceased)|suspend|archiv|blocked|retired|resigned|separated|former|ex-|left|leaver|quit|laid off|baja|despedid)/;
const PRESENT =
  /^([al]$|activ|enabled|current|employed|(re)?hired|onboard|new|pending|staged|provisioned|invited|recovery|locked|password|alta)|leave|^loa$/;
/** Some systems keep these in the column where they also write "Terminated". */
const KIND_OF_WORK =
  /full|part|^[fp]t$|contract|temp|seasonal|casual|regular|permanent|intern|probation|hourly|salar|exempt|furlough/;
const NO_DATE = /^([-0/. ]*|n\/?a|none|null|never)$/;
const DATE_FORMATS = ['y M d', 'M d y', 'd M y', 'MMM d y', 'd MMM y', 'MMMM d y', 'd MMMM y'];
/** The flag of a disabled account in Active Directory's `userAccountControl`. */
const ACCOUNT_DISABLED = 2;

export function readYesOrNo(row: Row, cell: string, subject: string): boolean | undefined {
  if (!cell) return undefined;
  if (YES.test(fold(cell))) return true;
  if (NO.test(fold(cell))) return false;
  throw rowMistake(
    row,
    `has "${cell}" for ${subject}. Write yes or no, or rename that column if it means something else`,
  );
}

function statusSaysGone(row: Row, cell: string): boolean | undefined {
  const status = fold(cell);
  if (GONE.test(status) || (NO.test(status) && status !== '-')) return true;
  if (PRESENT.test(status) || YES.test(status)) return false;
  if (/^-?$/.test(status) || KIND_OF_WORK.test(status)) return undefined;
  throw rowMistake(
    row,
    `has the status "${cell}". Write Active or Terminated, or rename that column if it means something else`,
  );
}

/** Day and month may come in either order, which matters only close to today. */
function isPast(row: Row, cell: string, now: number): boolean {
  const parts = cell.replace(/[T ]\d+:.*/, '').split(/[^\p{L}\d]+/u);
  const readings = DATE_FORMATS.flatMap((format) => {
    const year = parts[format.split(' ').indexOf('y')] ?? '';
    const isShort = year.length === 2 && !format.startsWith('y');
    if (year.length !== 4 && !isShort) return [];
    const date = parse(parts.join(' '), isShort ? format.replace('y', 'yy') : format, now);
    return isValid(date) ? [date.getTime() <= now] : [];
  });
  if (new Set(readings).size === 1) return readings[0]!;
  throw rowMistake(row, `has the leaving date "${cell}". Write it as in 2027-03-31`);
}

/** A status outranks a leaving date, which stays on the row of someone who was hired again. */
export function isMarkedGone(row: Row, columns: StaffColumns, now: number): boolean {
  const { status, disabled, accountControl, leavingDate } = columns.presence;
  const readFlag = (at: number): boolean | undefined =>
    readYesOrNo(row, readCell(row, at), `"${columns.headings.cells[at]}"`);
  const verdicts = [
    ...status.map((at) => statusSaysGone(row, readCell(row, at))),
    ...disabled.map(readFlag),
    ...accountControl.map((at) => (Number(readCell(row, at)) & ACCOUNT_DISABLED) > 0),
  ].filter((verdict) => verdict !== undefined);
  if (verdicts.length > 0) return verdicts.includes(true);
  const dates = leavingDate.map((at) => readCell(row, at));
  return dates.some((cell) => !NO_DATE.test(fold(cell)) && isPast(row, cell, now));
}
