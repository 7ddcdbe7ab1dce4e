import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { languageFor } from '../model/language';
import { NUMBER_NOT_KEPT } from '../model/typedText';
import { setLanguage, strings } from '../strings';
import { sendProblemText } from './sendProblem';
import { formatDay, formatMoment } from './time';
import { fieldLabel, textToShow, textToStore } from './translate';

beforeEach(() => setLanguage('device', 'es-MX'));
afterAll(() => setLanguage('en', 'en-US'));

test.each([
  ['device', 'es-419', { language: 'es', dateLocale: 'es-419' }],
  ['device', 'et-EE', { language: 'en' }],
  ['es', 'en-GB', { language: 'es', dateLocale: 'es-US' }],
  ['en', 'es', { language: 'en', dateLocale: 'en-US' }],
])('the choice %s on a device in %s', (choice, locale, expected) => {
  expect(languageFor(choice, locale)).toEqual(expected);
});

test('every label of release 1.0’s config.yaml has a translation', () => {
  const file = path.join(__dirname, '../../../test/formats/server-1/data/config.yaml');
  const { documentTypes } = parse(readFileSync(file, 'utf8'));
  const labels = Object.values(documentTypes).flatMap(({ fields }) =>
    fields.map(({ label }) => label),
  );
  expect(labels.filter((label) => fieldLabel({ label }) === label)).toEqual(['Total']);
});

test('an administrator’s translation wins, and a label they renamed stays theirs', () => {
  const translated = { label: 'Job number', labels: { es: 'Proyecto' } };
  expect(fieldLabel(translated)).toBe('Proyecto');
  expect(fieldLabel({ label: 'Work order' })).toBe('Work order');
  expect(fieldLabel({ label: 'constructor' })).toBe('constructor');
  setLanguage('en', 'es-MX');
  expect(fieldLabel(translated)).toBe('Job number');
});

test('the mark of a withheld number is shown in Spanish and stored in English', () => {
  const stored = `obra ${NUMBER_NOT_KEPT} y ${NUMBER_NOT_KEPT}`;
  expect(textToShow(stored)).toBe('obra [número no guardado] y [número no guardado]');
  expect(textToStore(textToShow(stored))).toBe(stored);
});

test('a stored failure reads in Spanish', () => {
  const faults = [
    { label: 'Merchant', fault: '', error: { code: 'tooLong', maxLength: 100 } },
    {
      label: 'Code',
      labels: { es: 'Partida' },
      fault: '',
      error: { code: 'required', label: 'Code' },
    },
    { label: 'Tax', fault: '', error: { code: 'taxAboveTotal' } },
  ];
  expect(sendProblemText({ code: 'invalidFields', faults })).toContain(
    'Comercio: Use 100 caracteres o menos. Partida: Este campo es obligatorio. Impuesto: El impuesto no puede superar el total.',
  );
});

test('a failure with no code, as 1.0 and 1.1 stored it, shows in the server’s words', () => {
  const faults = [{ label: 'Tax', fault: 'Tax must not exceed the total' }];
  expect(sendProblemText({ code: 'invalidFields', faults })).toContain(
    'Impuesto: Mensaje del servidor, en inglés: “Tax must not exceed the total”',
  );
  expect(sendProblemText({ code: 'storedText', text: 'The server is busy.' })).toBe(
    'No se pudo enviar. Mensaje en inglés: “The server is busy.”',
  );
  expect(sendProblemText({ code: 'refused', status: 400, detail: 'Bad id' })).toMatch(
    /Consulte a su administrador.*Bad id/,
  );
});

test('the refusals of our own server leave no English', () => {
  const faults = [
    { label: 'routeQueueId', fault: '', error: { code: 'wrongQueue' } },
    { label: 'truck', fault: '', error: { code: 'unknownField' } },
  ];
  expect(sendProblemText({ code: 'invalidFields', faults })).toContain(
    'datos. Este tipo de documento ya no va a ese destino. truck: Ese campo ya no existe. Edite',
  );
  expect(sendProblemText({ code: 'refused', status: 409, reason: 'request_cancelled' })).toMatch(
    /administrador\. Este envío se canceló\.$/,
  );
  expect(sendProblemText({ code: 'quota', detail: 'Of 500.' })).not.toContain('Of 500');
});

test('dates and times stand in Spanish sentences', () => {
  const moment = (day, hour) =>
    formatMoment(new Date(2027, 0, day, hour, 5).toISOString(), '2027-01-05');
  expect(formatDay('2027-01-01', '2027-01-05')).toBe('viernes, 1 de enero');
  expect(moment(5, 13)).toMatch(/^hoy a la 1:05/);
  expect(strings().duplicates.sameFile(moment(2, 11))).toMatch(
    / del 2 ene a las 11:05\sa\.\s?m\.$/,
  );
});
