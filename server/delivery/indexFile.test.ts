import { parse } from 'csv-parse/sync';
import { indexOf } from './indexFile';

const record = (fieldValues) => ({
  serverDocId: '20270105-0000000000',
  displayName: '=driver',
  corrects: null,
  suggestedKeys: ['a', 'b'],
  fieldValues,
});

test('XML escapes markup, and replaces what XML cannot hold', () => {
  const xml = indexOf(
    record({ note: '</note><x a="1">&amp; \u0000\uD800 🧾', zero: '007' }),
    'xml',
    [],
  );
  expect(xml).toContain('<note>&lt;/note&gt;&lt;x a=&quot;1&quot;&gt;&amp;amp;  \uFFFD 🧾</note>');
  expect(xml).toContain('<zero>007</zero>');
  expect(xml).toMatch(/<suggestedKeys>\s*<key>a<\/key>\s*<key>b<\/key>/);
});

test('CSV has a column for every field of the type, and no cell is a formula', () => {
  const values = {
    a: '=1+1',
    b: '@x',
    c: '-2+3',
    d: '-2.5',
    e: 'x;=1',
    f: 'say "a,b"\nnext',
    removed: '007',
  };
  const csv = indexOf(
    record(values),
    'csv',
    [...'abcdefg'].map((key) => ({ key })),
  );
  expect(csv).toContain('"x;=1"');
  expect(parse(csv, { bom: true, columns: true })).toEqual([
    {
      indexVersion: '1',
      file: '20270105-0000000000.pdf',
      serverDocId: '20270105-0000000000',
      displayName: "'=driver",
      corrects: '',
      suggestedKeys: 'a b',
      'field.a': "'=1+1",
      'field.b': "'@x",
      'field.c': "'-2+3",
      'field.d': '-2.5',
      'field.e': 'x;=1',
      'field.f': 'say "a,b"\nnext',
      'field.g': '',
      'field.removed': '007',
      refund: '',
      uncheckedPages: '',
      unreadablePages: '',
      continuedPages: '',
    },
  ]);
});

test.each(['json', 'xml', 'csv'])(
  'control characters and lone surrogates do not reach %s',
  (format) => {
    const stored = {
      ...record({ note: 'a\u001b[2J\u0000\u009b\uD83Db\nc 🧾' }),
      displayName: 'x\u0007',
    };
    const index = indexOf(stored, format, []);
    expect(index).not.toMatch(/\p{Cs}|[^\P{Cc}\r\n]|\\u/u);
    expect(index).toMatch(/a \[2J {2}\uFFFDb(\n|\\n)c 🧾/);
  },
);

test('refunds, corrections, page marks and labels are in each format, and move no CSV column', () => {
  const fields = [
    { key: 'job', type: 'text' },
    { key: 'total', type: 'money' },
  ];
  const plain = record({ job: '01040', total: '5.00' });
  const marks = {
    corrects: '20270104-0000000000',
    uncheckedPages: [2, 3],
    unreadablePages: [1],
    continuedPages: [3],
    refund: true,
    listLabels: { job: 'Roof & gutter' },
  };
  const marked = { ...plain, ...marks };
  expect(JSON.parse(indexOf(marked, 'json', fields))).toMatchObject(marks);
  expect(indexOf(marked, 'xml', fields).replace(/\n */g, '')).toContain(
    '<corrects>20270104-0000000000</corrects><suggestedKeys><key>a</key><key>b</key></suggestedKeys>' +
      '<fieldValues><job>01040</job><total>5.00</total></fieldValues>' +
      '<listLabels><job>Roof &amp; gutter</job></listLabels><refund>true</refund>' +
      '<uncheckedPages><page>2</page><page>3</page></uncheckedPages>' +
      '<unreadablePages><page>1</page></unreadablePages><continuedPages><page>3</page></continuedPages>',
  );
  const [headings, cells] = parse(indexOf(marked, 'csv', fields));
  expect(headings).toEqual(parse(indexOf(plain, 'csv', fields))[0]);
  expect(headings.map((heading, at) => `${heading}=${cells[at]}`).slice(4)).toEqual([
    'corrects=20270104-0000000000',
    'suggestedKeys=a b',
    'field.job=01040',
    'field.total=5.00',
    'refund=true',
    'uncheckedPages=2 3',
    'unreadablePages=1',
    'continuedPages=3',
    'label.job=Roof & gutter',
  ]);
});
