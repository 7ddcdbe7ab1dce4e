import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawDynamicForm, INVOICE_FIELDS, LOOK_ALIKE_PDFS } from '../test/receipts/lookAlikePdfs';

const folder = mkdtempSync(join(tmpdir(), 'pdfs-'));
afterAll(() => rmSync(folder, { recursive: true }));

let answers, stderr;
beforeAll(async () => {
  const requests = [];
  for (const [id, draw] of Object.entries({ ...LOOK_ALIKE_PDFS, form: drawDynamicForm })) {
    const pdf = join(folder, `${id}.pdf`);
    writeFileSync(pdf, await draw());
    requests.push({ id, pdf, kind: 'ap_invoice', locale: 'en-US', today: '2027-01-05' });
  }
  const input = requests.map((request) => JSON.stringify(request)).join('\n');
  const args = ['--import', 'tsx', join(__dirname, 'papers.ts')];
  const run = spawnSync(process.execPath, args, { input, encoding: 'utf8' });
  const lines = run.stdout.trim().split('\n');
  [answers, stderr] = [lines.map((line) => JSON.parse(line)), run.stderr];
}, 600_000);

test.each(Object.keys(LOOK_ALIKE_PDFS))('a PDF reads as it looks: %s', (id) => {
  expect(answers.find((answer) => answer.id === id)).toMatchObject(INVOICE_FIELDS);
});

test("a dynamic form's notice is not taken for the document", () => {
  expect(answers.map(({ id }) => id)).not.toContain('form');
  expect(stderr).toContain('The PDF was not read');
});
