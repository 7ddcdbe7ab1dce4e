import { parsePickList } from './pickList';
import { decodeText } from './text';

const read = (csv, source = {}) =>
  parsePickList(decodeText(Buffer.from(csv), source.encoding), { file: 'jobs.csv', ...source });
const mixed = (utf8, windows) =>
  Buffer.concat([Buffer.from(`Vendor\n${utf8}`), Buffer.from(windows, 'latin1')]);
const CLEAN = 'Job Number,Job Name\n007,"Peña’s roof, north"\n0120,Gym\n';
const JOBS = [
  { value: '007', label: 'Peña’s roof, north' },
  { value: '0120', label: 'Gym' },
];

test.each([
  ['clean', CLEAN],
  ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['in UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
  ['in Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
  ['with semicolons', 'sep=;\nJob Number;Job Name\n007;Peña’s roof, north\n0120;Gym'],
  ['with tabs', 'JOB NO.\tDescription\r007\tPeña’s roof, north\r0120\tGym'],
  [
    'as a report',
    `Jobs\nPrinted 5 Jan, 2027\n\n${CLEAN},\nJob Number,Job Name\n007,Again\n---\nTotal,\n`,
  ],
  ['with other columns', ',Customer ID,Job Name,Job #\n,C1,"Peña’s roof, north",007\n,C1,Gym,0120'],
  ['with zeros guarded for Excel', `job_id,name\n="007", "Peña’s roof, north"\n'0120 ,Gym`],
])('a list saved %s gives the same entries', (_how, csv) => {
  expect(read(csv)).toEqual(JOBS);
});

test.each([
  'Printed 5 Jan, 2027',
  'Report generated on 01/05/2027 10:02',
  'Page 1 of 1',
  'Total: 2 jobs',
  '2 records listed',
  '*** End of report ***',
])('the footer "%s" is no entry', (footer) => {
  expect(read(`${CLEAN}${footer}\n`)).toEqual(JOBS);
  expect(read(`Vendor\nAcme\n\n${footer}`)).toEqual([{ value: 'Acme' }]);
});

test('names that resemble a footer, and addresses of several lines, stay', () => {
  const names = ['Total Tools', 'Printed Matter', 'Page 1 Signs', 'Run 4 Cover', 'IRMÃ’S'];
  const rows = names.map((name) => `${name},"1 Quay St\nLeeds, LS1",x\n`).join('');
  expect(read(`Vendor,Address,Terms\n${rows}`)).toEqual(names.map((value) => ({ value })));
});

test('one column of names keeps its commas and accents', () => {
  expect(read(Buffer.from('Vendor Name\r\nPeña Núñez\r\nAcme, Inc.\r\n', 'latin1'))).toEqual([
    { value: 'Peña Núñez' },
    { value: 'Acme, Inc.' },
  ]);
});

test.each(['utf8', 'latin1', 'utf16le'])(
  'one accent at the end of a long list survives in %s',
  (encoding) => {
    const rows = Array.from({ length: 2000 }, (_, at) => `${at},Site ${at}\n`).join('');
    const entries = read(Buffer.from(`Job,Name\n${rows}77-204,Café`, encoding));
    expect(entries.at(-1)).toEqual({ value: '77-204', label: 'Café' });
  },
);

test('columns and the encoding can be named', () => {
  const rows = '007,x,"Peña’s roof, north"\n0120,y,Gym';
  expect(
    read(`WBS,Owner,Title of works\n${rows}`, { value: 'wbs', label: 'Title of works' }),
  ).toEqual(JOBS);
  expect(read(rows, { value: 1, label: 3 })).toEqual(JOBS);
  expect(
    read(Buffer.from('Vendor\n\xa3\xf3d\x9f', 'latin1'), { encoding: 'windows-1250' }),
  ).toEqual([{ value: 'Łódź' }]);
});

test.each([
  ['no headings', '007,Roof\n0120,Gym', /no headings.*begins "007,Roof".*"value"/],
  ['an unknown first column', 'WBS,Description\n007,Roof', /no headings/],
  ['an unquoted comma', 'Job,Name\n1,Gym\n2,Roof, north', /line 3 has more cells/],
  ['a number that Excel rounded', 'Job,Name\n1.23457E+11,Roof', /line 2 .*Excel has shortened/],
  ['a label with no value', 'Job,Name\n,Roof', /line 2 .*no value/],
  ['an open quote', 'Job,Name\n1,"Roof\n2,Gym', /line 2 opens a quote that is never closed/],
  [
    'a stray quote',
    'Job,Name\r\n1,Gym\r\n\r\n2,"Roof\r\n3,Yard\r\n4,Pipe 6"',
    /line 4 .*rows below/,
  ],
  ['a stray quote in one column', 'Vendor\n"Acme\nPipes 6"\nBolt', /line 2 .*rows below/],
  ['a Windows line among UTF-8', mixed('Müller\n'.repeat(30), 'Côté'), /line 32 .*encodings/],
  ['a UTF-8 line among Windows', mixed('Café\n', 'Côté\nPeña\nNúñez'), /line \d .*encodings/],
  ['an unknown footer', `${CLEAN}\nAcme Ltd confidential`, /line 5 .*footer/],
  ['nothing in it', '', /empty/],
  ['the contents of a workbook', 'PK\x03\x04\x14\x00[Content_Types].xml', /workbook.*CSV/],
  ['too many rows', `Job\n${'1\n'.repeat(100_001)}`, /more than 100000 rows/],
])('a file with %s is refused, and the message says why', (_what, csv, message) => {
  expect(() => read(csv)).toThrow(message);
});

test('a list whose encoding is named still reads once it is saved as CSV UTF-8', () => {
  const source = { encoding: 'windows-1250' };
  expect(read('\uFEFFStatus,Vendor\nOpen,Łódź', source)).toEqual([{ value: 'Łódź' }]);
});
