import { learnedValue, withLearned } from './learnedNames';

const learned = (name, marks, value) => ({ key: 'merchant', name, marks, value });
const valueFor = (all, name, marks = []) => learnedValue(all, 'merchant', { name, marks });

test('a business is known by its marks, if its name is unread or misread', () => {
  const all = [learned('WELCOME', ['phone:1'], 'Hilltop Hardware')];
  for (const name of ['', 'WELCOME', 'H1LLTOP'])
    expect(valueFor(all, name, ['phone:1', 'site:hilltop'])).toBe('Hilltop Hardware');
  expect(learnedValue(all, 'vendor', { name: 'WELCOME', marks: ['phone:1'] })).toBeUndefined();
});

test.each([
  ['a web address', ['site:tillmaker']],
  ['a helpline', ['phone:8885550100']],
  ['both', ['phone:8885550100', 'site:tillmaker']],
  ['a second phone number', ['phone:2125550100']],
])('%s in the footer of two stores is no identity', (_, footer) => {
  const all = [learned('JOES DELI', ['phone:2075550101', ...footer], 'Joseph’s Deli')];
  for (const name of ['', 'PINE AUTO'])
    expect(valueFor(all, name, ['phone:2075550999', ...footer])).toBeUndefined();
  expect(valueFor(all, '', footer)).toBeUndefined();
});

test('another printed name is never overruled, whatever marks the papers share', () => {
  const marks = ['tax:123456789', 'phone:1', 'site:acme'];
  expect(valueFor([learned('ACME SUPPLY', marks, 'Acme')], 'BOLT SUPPLY', marks)).toBeUndefined();
  expect(valueFor([learned('V1001', marks, 'Zenith')], 'V1002', marks)).toBeUndefined();
});

test('an unread logo is known by a web address that spells the entered name', () => {
  const all = [learned('', ['phone:1', 'site:boltdepot'], 'Bolt Depot')];
  expect(valueFor(all, '', ['phone:2', 'site:boltdepot'])).toBe('Bolt Depot');
});

test('a respelled name holds for every branch, and a misread line for no other business', () => {
  const all = [
    learned('THE HOME DEP0T', ['phone:1'], 'Home Depot'),
    learned('WELCOME', ['phone:2'], 'Hilltop Hardware'),
    learned('', ['phone:3'], 'Corner Deli'),
  ];
  expect(valueFor(all, 'The Home Dep0t', ['phone:9'])).toBe('Home Depot');
  expect(valueFor(all, 'WELCOME', ['phone:9'])).toBeUndefined();
  expect(valueFor(all, 'WELCOME')).toBeUndefined();
  expect(valueFor(all, '')).toBeUndefined();
});

test('a later correction wins, and a mark that two businesses share decides nothing', () => {
  let all = withLearned([], learned('ACM', ['phone:1', 'site:pay'], 'Acm'));
  all = withLearned(all, learned('ACM', ['phone:1', 'site:pay'], 'Acme'));
  all = withLearned(all, learned('B0LT', ['phone:2', 'site:pay'], 'Bolt'));
  expect(all).toHaveLength(2);
  expect(valueFor(all, '', ['phone:1', 'site:pay'])).toBe('Acme');
  expect(valueFor(all, 'Other', ['phone:3', 'site:pay'])).toBeUndefined();
});

test('the 300 latest are kept', () => {
  let all = [];
  for (let at = 0; at <= 300; at++) all = withLearned(all, learned('', [`phone:${at}`], `S${at}`));
  expect([0, 1].map((at) => valueFor(all, '', [`phone:${at}`]))).toEqual([undefined, 'S1']);
});
