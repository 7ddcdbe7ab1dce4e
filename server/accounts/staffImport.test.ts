import { decodeText } from '../config/text';
import { Database, IN_MEMORY } from '../store/database';
import { CHEAP_PASSWORD_COST } from '../testing/admin';
import { importStaff } from './staffImport';
import { parseStaffList } from './staffList';
import { hasPassword } from './user';
import { Users } from './users';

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

test.each([
  'Employee #,Username,First Name,Last Name,Status,Termination Date\n1,cnew,Cara,New,Active,1/2/2019\n2,dleft,Dan,Left,Terminated,03/31/2025',
  '#TYPE ADUser\nSamAccountName,GivenName,Surname,Enabled\ncnew,Cara,New,True\ndleft,Dan,Left,False',
  'DN,sAMAccountName,cn,userAccountControl\nx,cnew,Cara New,66048\ny,dleft,Dan Left,514',
  'userPrincipalName,displayName,accountEnabled\ncnew,Cara New,TRUE\ndleft,Dan Left,FALSE',
  'Block credential,Display name,User principal name\nFalse,Cara New,cnew\nTrue,Dan Left,dleft',
  'First Name [Required],Last Name [Required],Email Address [Required],Status [READ ONLY]\nCara,New,cnew,Active\nDan,Left,dleft,Suspended',
  'login,firstName,lastName,status\ncnew,Cara,New,LOCKED_OUT\ndleft,Dan,Left,DEPROVISIONED',
  'Payroll Name,Legal First Name,Legal Last Name,Work Email,Position Status\n"New, Cara",Cara,New,cnew,T\n"New, Cara",Cara,New,cnew,Leave\n"Left, Dan",Dan,Left,dleft,Retired\nx,No,Login,,Deceased',
  'Employee,User,First,Last,Employment Status,Term Date\n7,cnew,Cara,New,Full-Time,12/31/9999\n8,dleft,Dan,Left,Part-Time,31-Mar-25',
  'Username;Name;Last day worked\ncnew;Cara New;00/00/0000\ndleft;Dan Left;2025-03-31T00:00:00',
])('an export adds only those who still work there: %s', (csv) => {
  expect(parseStaffList(csv).gone).toEqual(['dleft']);
  expect(run(csv).added).toMatchObject([{ username: 'cnew', displayName: 'Cara New' }]);
});

test('a user who is marked as gone is named and kept, and a removed one stays removed', () => {
  run(CLEAN);
  users.remove('007');
  const outcome = run('Username,Status\njpena,Inactive\n007,Terminated');
  expect(outcome).toMatchObject({ added: [], absent: [], leavers: ['jpena'] });
  expect(users.list()).toMatchObject([{ username: 'jpena' }]);
});

test('a status or a leaving date that could mean either is named', () => {
  const csv = 'Username,Status,End date\na,Married,\nb,,02/09/2027\nc,,02/03/2027';
  expect(parseStaffList(csv, new Date(2027, 5, 1).getTime())).toMatchObject({
    gone: ['c'],
    mistakes: [expect.stringMatching(/line 2 .*Married/), expect.stringMatching(/line 3 .*02\/09/)],
  });
});
