import { fold } from '../../src/common/utils/fold';
import { rowMistake, type Row } from '../config/table';

export interface StaffColumns {
  headings: Row;
  username: number;
  displayName?: number;
  firstName?: number;
  lastName?: number;
  kinds?: number;
  office?: number;
}

/** For each column, its headings without spaces and punctuation, the most certain first. */
const HEADINGS = {
  username: [
    /^(username|nombredeusuario)$/,
    /^((user)?log[io]n(name|id)?|(sam)?accountname|usuario)$/,
    /^userid$/,
    /^user$/,
  ],
  displayName: [
    /^displayname$/,
    /^((full|employee|staff)name|nombrecompleto)$/,
    /^(name|employee)$/,
  ],
  firstName: [/^((first|given|fore)name|nombres?)$/],
  lastName: [/^((last|family|sur)name|apellidos?)$/],
  kinds: [/^((doc(ument)?)?kinds?|doc(ument)?types?|maysend)$/],
  office: [/^office(access|pages|user)$/, /^office$/],
};

/** `User Name`, `user_name` and `Username (required)` are the same heading. */
function lettersOf(heading: string): string {
  return fold(heading).replace(/\(.*\)|[^a-z]/g, '');
}

function columnsIn(headings: Row): StaffColumns | undefined {
  const cells = headings.cells.map(lettersOf);
  const find = (column: keyof typeof HEADINGS): number | undefined => {
    const pattern = HEADINGS[column].find((one) => cells.some((cell) => one.test(cell)));
    if (!pattern) return undefined;
    const [at = 0, again] = cells.flatMap((cell, index) => (pattern.test(cell) ? index : []));
    if (again === undefined) return at;
    throw rowMistake(headings, `has the heading "${headings.cells[at]}" twice. Rename one`);
  };
  const username = find('username');
  if (username === undefined) return undefined;
  return {
    headings,
    username,
    displayName: find('displayName'),
    firstName: find('firstName'),
    lastName: find('lastName'),
    kinds: find('kinds'),
    office: find('office'),
  };
}

function knownCount(columns: StaffColumns): number {
  return Object.values(columns).filter((column) => column !== undefined).length;
}

/** A report's title may hold "User:" too, so the row with the most known headings wins. */
export function findStaffColumns(rows: Row[]): StaffColumns | undefined {
  return rows
    .flatMap((row) => columnsIn(row) ?? [])
    .sort((a, b) => knownCount(b) - knownCount(a))[0];
}
