import { Headings } from '../config/headings';
import type { Row } from '../config/table';

export interface StaffColumns {
  headings: Row;
  username: number;
  displayName?: number;
  firstName?: number;
  lastName?: number;
  kinds?: number;
  office?: number;
  cards?: number;
  /** The columns that tell whether someone has left. A file may have several of each. */
  presence: Record<keyof typeof PRESENCE_HEADINGS, number[]>;
}

/** For each column, its headings without spaces and punctuation, the most certain first. */
const HEADINGS = {
  username: [
    /^(username|nombredeusuario)$/,
    /^((user)?log[io]n(name|id)?|(sam)?accountname|usuario)$/,
    /^userid$/,
    /^user$/,
    /^(userprincipalname|upn)$/,
    /^(work|business|company|primary)email(address)?$/,
    /^(e?mail(address)?|correo(electronico)?)$/,
  ],
  displayName: [/^displayname$/, /^((full|employee|staff)name|nombrecompleto)$/, /^name$/],
  /** Such a column may hold a number, or the name backwards, so first and last names go before it. */
  otherName: [/^(legal|payroll|worker|lastnamefirst)name$/, /^(employee|worker|cn)$/],
  firstName: [/^((first|given|fore)name|nombres?)$/, /^(legal|employee)firstname$/, /^first$/],
  lastName: [/^((last|family|sur)name|apellidos?)$/, /^(legal|employee)lastname$/, /^(last|sn)$/],
  kinds: [/^((doc(ument)?)?kinds?|doc(ument)?types?|maysend)$/],
  office: [/^office(access|pages|user)$/, /^office$/],
  /** A plain "Card number" in an HR export is a badge's. */
  cards: [
    /^(cards|tarjetas)$/,
    /^((credit|company|corporate|purchas(e|ing))cards?(numbers?)?|cards?(last(four)?)?(digits)?|tarjeta)$/,
  ],
};

const PRESENCE_HEADINGS = {
  status:
    /^((employee|employment|position|worker|user|account|active|payroll)?status|(is|account)?(active|enabled)|activo|estatus)$/,
  // A plain "Disabled" in an HR export means a disability.
  disabled: /^(accountdisabled|(is)?(suspended|terminated|inactive)|blockcredential|blocksignin)$/,
  accountControl: /^useraccountcontrol$/,
  leavingDate:
    /^((term(ination|inated)?|separation|leaving|dismissal|exit|(employment)?end)date|dateof(termination|leaving)|dateterminated|lastday(worked|ofwork)?|fechadebaja)$/,
};

function matchColumns(headings: Row): StaffColumns | undefined {
  const known = new Headings(headings);
  const find = (column: keyof typeof HEADINGS): number | undefined => known.find(HEADINGS[column]);
  const username = find('username');
  if (username === undefined) return undefined;
  const [firstName, lastName] = [find('firstName'), find('lastName')];
  const hasBothNames = firstName !== undefined && lastName !== undefined;
  return {
    headings,
    username,
    displayName: find('displayName') ?? (hasBothNames ? undefined : find('otherName')),
    firstName,
    lastName,
    kinds: find('kinds'),
    office: find('office'),
    cards: find('cards'),
    presence: {
      status: known.findAll(PRESENCE_HEADINGS.status),
      disabled: known.findAll(PRESENCE_HEADINGS.disabled),
      accountControl: known.findAll(PRESENCE_HEADINGS.accountControl),
      leavingDate: known.findAll(PRESENCE_HEADINGS.leavingDate),
    },
  };
}

export function listUsedColumns({ headings: _, presence, ...single }: StaffColumns): number[] {
  return [...Object.values(single), ...Object.values(presence).flat()].filter(
    (column) => column !== undefined,
  );
}

/** A report's title may hold "User:" too, so the row with the most known headings wins. */
export function findStaffColumns(rows: Row[]): StaffColumns | undefined {
  return rows
    .flatMap((row) => matchColumns(row) ?? [])
    .sort((a, b) => listUsedColumns(b).length - listUsedColumns(a).length)[0];
}
