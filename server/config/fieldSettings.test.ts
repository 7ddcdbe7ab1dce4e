import { parseConfig } from './configFile';
import { buildSettings } from './settings';
import { DEFAULT_CONFIG } from './template';

function fieldWith(settings, lists) {
  const text = DEFAULT_CONFIG.replace('type: text, maxLength: 1000', settings);
  return buildSettings(parseConfig(text, 'config.yaml').config, lists).docTypes[0].fields[1];
}

test('choices are kept as typed, and labels are passed on', () => {
  expect(fieldWith('choices: [010, 1.50, true, Fuel], labels: { es: Nota }')).toMatchObject({
    choices: ['010', '1.50', 'true', 'Fuel'],
    labels: { es: 'Nota' },
  });
});

test('listOnly holds only while the list has entries, so that staff can still send', () => {
  const jobs = new Map([['jobs', { entries: [{ value: '1' }], version: '1' }]]);
  expect(fieldWith('list: jobs, listOnly: true', jobs)).toMatchObject({ listOnly: true });
  expect(fieldWith('list: jobs, listOnly: true')).not.toHaveProperty('listOnly');
});

test.each([
  ['listOnly: true', 'listOnly: Name the field'],
  ['type: money, choices: [a]', 'choices: Only a text field'],
  ['choices: [a, a]', '"a" is given twice'],
  ['labels: { Spanish: Nota }', 'Use a language code'],
])('%s is refused with its cause', (settings, cause) => {
  expect(() => fieldWith(settings)).toThrow(cause);
});
