import { createListSearch } from './pickListSearch';

const jobs = createListSearch([
  { value: '12401', label: 'North Yard' },
  { value: '24015', label: 'O’Brien & Sons (annex)' },
  { value: '2401', label: 'Café Müller' },
  { value: '77-204', label: '北京 depot' },
  { value: 'SHOP' },
]);
const found = (query, most = 10) => jobs.search(query, most).entries.map(({ value }) => value);

test('the exact number comes first, then what starts with it', () => {
  expect(found('2401')).toEqual(['2401', '24015', '12401']);
});

test('the best match is kept when the rest do not fit, and all are counted', () => {
  expect(jobs.search('2401', 1)).toEqual({ entries: [jobs.find('2401')], total: 3 });
});

test.each([
  ['  CAFE mul ', '2401'],
  ["o'brien", '24015'],
  ['obrien sons', '24015'],
  ['(annex', '24015'],
  ['yard 124', '12401'],
  ['77204', '77-204'],
  ['北京', '77-204'],
  ['shop', 'SHOP'],
])('%j finds %s', (query, value) => {
  expect(found(query)).toEqual([value]);
});

test('every word must match, and an empty query lists the start', () => {
  expect(found('north depot')).toEqual([]);
  expect(found('', 2)).toEqual(['12401', '24015']);
});

test('the last of 200,000 entries is found', () => {
  const list = Array.from({ length: 200_000 }, (_, at) => ({ value: `J${at}`, label: 'Site' }));
  expect(createListSearch(list).search('j199999', 5).entries).toEqual([list[199_999]]);
});

describe('typed text', () => {
  const list = createListSearch([
    { value: '01040', label: 'Roof repair' },
    { value: '77-204', label: 'North Yard 19' },
    { value: '007', label: 'South Yard' },
    { value: '07' },
    { value: "O'Hara's" },
    { value: 'Søndergaard Steel' },
  ]);

  test.each([
    ['1040', '01040'],
    ['١٠٤٠', '01040'],
    ['roof', '01040'],
    ['77204', '77-204'],
    ['07 ', '07'],
    ['O’Hara’s', "O'Hara's"],
    ['sondergaard steel', 'Søndergaard Steel'],
  ])('%j can only mean %s, which the search shows too', (typed, value) => {
    expect(list.resolve(typed)?.value).toBe(value);
    expect(list.search(typed, 4).entries).toContain(list.find(value));
  });

  test.each(['104', '7', 'yard', 'roo', '19', '772-04', 'Søndergaard', '-', ''])(
    '%j may mean something else',
    (typed) => expect(list.resolve(typed)).toBeUndefined(),
  );
});
