import { decodeText } from '../config/text';
import { Database, IN_MEMORY } from '../store/database';
import { CHEAP_PASSWORD_COST } from '../testing/admin';
import { importStaff } from './staffImport';
import { parseStaffList } from './staffList';
import { hasPassword, Users } from './users';

const CLEAN =
  'Username,Display name,Kinds,Office\njpena,José Peña,"cc_receipt,job_photo",no\n007,Ann Lee,none,yes\n';
let db, users;
const run = (csv, seats = 10) =>
  importStaff(db, users, parseStaffList(decodeText(Buffer.from(csv))), seats);

beforeEach(() => {
  db = new Database(IN_MEMORY);
  users = new Users(db, CHEAP_PASSWORD_COST);
});
afterEach(() => db.close());

test.each([
  ['clean', CLEAN],
  ['in UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
  [
    'by Excel, with a title',
    Buffer.from(
      'Staff;;;\r\n\r\nUSER NAME;Full Name;Document types;Office access\r\nJPena ;José Peña;Receipts, Job photos;FALSE\r\n="007";Ann Lee;None;TRUE\r\n;;;\r\n',
      'latin1',
    ),
  ],
  [
    'by an HR system',
    'User:\tadmin\nDept\tLast Name\tFirst Name\tLogin\tKinds\tOffice?\nYard\tPeña\tJosé\tjpena\tjob_photo|cc_receipt\tN\nAP\tLee\tAnn\t007\tnone\tY\n2 employees\nPage 1 of 1',
  ],
])('a list saved %s gives the same users', (_how, csv) => {
  run(csv);
  expect(users.list()).toMatchObject([
    { username: '007', displayName: 'Ann Lee', kinds: [], office: true, licensed: false },
    {
      username: 'jpena',
      displayName: 'José Peña',
      kinds: ['job_photo', 'cc_receipt'],
      office: false,
      licensed: true,
    },
  ]);
  expect(users.list().some(hasPassword)).toBe(false);
});

test('a second run changes only what differs', async () => {
  run(CLEAN);
  await users.setPassword('jpena', 'my password');
  users.unlicense('jpena');
  const before = users.named('jpena');
  expect(run(CLEAN)).toMatchObject({ added: [], changed: [], unchanged: 2 });
  expect(run('Username,Name,Kinds\njpena,Pepe,')).toMatchObject({ absent: ['007'] });
  expect(users.named('jpena')).toEqual({ ...before, displayName: 'Pepe' });
});

test('seats go in the order of the rows', () => {
  expect(run('Username\nc\na\nb', 2).unlicensed).toEqual(['b']);
});

test('every bad row is named by its line, and nothing is changed', () => {
  run(CLEAN);
  users.remove('007');
  const before = users.list();
  const rows = [
    'jpena,Pepe,,',
    'new,,,',
    'a b,,,',
    ',No Name,,',
    'x,,memo,',
    'y,,,Leeds',
    'NEW,Other,,',
    '007,Ann Lee,,',
  ];
  expect(() => run(`Username,Name,Kinds,Office\n${rows.join('\n')}`)).toThrow(
    /line 4 .*no spaces.*line 5 .*no username.*line 6 .*memo.*line 7 .*Leeds.*line 8 .*line 3.*line 9 .*removed/s,
  );
  expect(users.list()).toEqual(before);
});
