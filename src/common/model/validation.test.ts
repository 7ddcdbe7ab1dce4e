import { fieldErrorText } from '../format/fieldError';
import { validate } from './validation';

const field = (key, type, more = {}) => ({ key, label: key, type, required: false, ...more });
const validateInWords = (...given) => {
  const { values, errors } = validate(...given);
  const texts = Object.entries(errors).map(([key, error]) => [key, fieldErrorText(error)]);
  return { values, errors: Object.fromEntries(texts) };
};
const check = (type, text, today = undefined) => {
  const { values, errors } = validateInWords([field('x', type)], { x: text }, today);
  return errors.x ?? values.x;
};

test('a required field must hold more than spaces', () => {
  const fields = [
    field('vendor', 'text', { label: 'Vendor', required: true }),
    field('po', 'text'),
  ];
  expect(validateInWords(fields, { vendor: '  ' })).toEqual({
    values: {},
    errors: { vendor: 'Vendor is required' },
  });
});

test('values travel trimmed and in one form, without empty or unknown fields', () => {
  const fields = [field('job', 'text'), field('total', 'money'), field('note', 'text')];
  const typed = { job: ' 0042 ', total: '$42,5', note: '', gone: 'x' };
  expect(validateInWords(fields, typed).values).toEqual({ job: '0042', total: '42.50' });
});

test('tax may equal the total but not exceed it, compared as amounts', () => {
  const fields = [field('total', 'money'), field('tax', 'money')];
  expect(validateInWords(fields, { total: '5', tax: '10' }).errors).toEqual({
    tax: 'Tax must not exceed the total',
  });
  expect(validateInWords(fields, { total: '5', tax: '5,00' }).errors).toEqual({});
  expect(validateInWords(fields, { total: '10', tax: '9' }).errors).toEqual({});
});

test('the date window runs from a year back to today, and only where today is given', () => {
  const today = '2027-01-05';
  expect(check('date', today, today)).toBe(today);
  expect(check('date', '2026-01-05', today)).toBe('2026-01-05');
  expect(check('date', '2027-01-06', today)).toMatch(/future/);
  expect(check('date', '2026-01-04', today)).toMatch(/1 year/);
  expect(check('date', '2020-01-04')).toBe('2020-01-04');
  expect(check('date', '2027-02-30')).toBe('Choose a date');
});

test('last 4 is exactly four digits', () => {
  expect(check('last4', '0042')).toBe('0042');
  for (const text of ['123', '12345', '12a4']) expect(check('last4', text)).toMatch(/4 digits/);
});

test('a number takes either decimal separator, and is never guessed at', () => {
  expect(check('number', '12,5')).toBe('12.5');
  expect(check('number', '0,125')).toBe('0.125');
  expect(check('number', '1,234.5')).toBe('1234.5');
  expect(check('number', '1,234')).toMatch(/thousands/);
  expect(check('number', 'twelve')).toMatch(/Enter a number/);
});

test('text is held to its field’s length, or to the general limit', () => {
  const short = [field('x', 'text', { maxLength: 3 })];
  expect(validateInWords(short, { x: 'abcd' }).errors.x).toBe('Use 3 characters or fewer');
  expect(check('text', 'a'.repeat(2001))).toBe('Use 2000 characters or fewer');
});

test.each([
  ['last4', '٤٢٤٢', '4242'],
  ['last4', '12345', 'That is 5 digits. Enter the last 4 digits'],
  ['number', '١٢٫٥', '12.5'],
  ['number', '1,18,000', '118000'],
  ['money', '42.505', 'Cents take 2 digits: 42.50 or 42505.00?'],
  ['money', '€1,234', 'Cents take 2 digits: 1,23 or 1234,00?'],
  ['text', 'شارع ٤٢', 'شارع ٤٢'],
])('a %s typed as %s gives %s', (type, typed, result) => {
  expect(check(type, typed)).toBe(result);
});

test('the phone holds a value to its list or choices, and the server takes what waited', () => {
  const text = { label: '', type: 'text', required: true };
  const fields = [
    { ...text, key: 'job', list: 'jobs', listOnly: true },
    { ...text, key: 'use', choices: ['Fuel', 'Tools'] },
  ];
  const errors = (typed, jobs) => validate(fields, typed, '2027-01-05', { jobs }).errors;
  const other = { job: '9', use: 'Lunch' };
  expect(errors({ job: '7', use: 'Fuel' }, [{ value: '7' }])).toEqual({});
  expect(errors(other, [{ value: '7' }])).toEqual({
    job: { code: 'notListed' },
    use: { code: 'notChoice' },
  });
  expect(errors({ job: '9', use: 'Fuel' }, [])).toEqual({});
  expect(validate(fields, other).values).toEqual(other);
});
