import type { Page } from '@playwright/test';
import { TestClient, type TestServer } from '../../server/testing';
import { receipt } from '../../server/testing/officeClient';
import { DAY_MS } from '../../server/utils/time';
import { toDay } from '../../src/common/utils/days';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { App } from '../support/app';
import type { Lab } from '../support/lab';

export type Snap = (name: string, page: Page) => Promise<void>;

type Purchase = [daysAgo: number, holder: string, merchant: string, charged: string, sent?: string];

const HOLDERS = { driver2: 'Driver 2', buyer3: 'Buyer 3' };
const PURCHASES: Purchase[] = [
  [24, 'foreman1', 'Shell', '62.16'],
  [22, 'buyer3', 'Quillbrook Steel', '1248.00', '1248.00'],
  [19, 'driver2', 'Casa Verano', '48.00', '40.00'],
  [15, 'driver2', 'Dunmarrow Gravel', '316.40', '316.40'],
  [12, 'buyer3', 'Harbor Hardware', '83.49'],
  [9, 'driver2', 'Fernhollow Fuel', '71.93', '71.93'],
  [6, 'buyer3', 'North Yard Rental', '185.25'],
];

const countBack = (days: number): string => toDay(Date.now() - days * DAY_MS);

async function sendReceipts(server: TestServer): Promise<void> {
  for (const [name, displayName] of Object.entries(HOLDERS)) {
    await server.addUser(name, { displayName });
  }
  for (const [daysAgo, holder, merchant, , total] of PURCHASES) {
    if (!total) continue;
    const [phone, date] = [new TestClient(server), countBack(daysAgo)];
    await phone.signIn(holder);
    const page = await phone.upload(await drawReceipt({ day: date, merchant, total }));
    await phone.create(receipt([page], { date, merchant, total, jobNumber: '2417' }));
    phone.close();
  }
}

function writeStatement(): Buffer {
  const names: Record<string, string> = { ...HOLDERS, foreman1: 'Foreman 1' };
  const lines = PURCHASES.map(([daysAgo, holder, merchant, charged]) =>
    [countBack(daysAgo), names[holder], merchant.toUpperCase(), charged, ''].join(),
  );
  return Buffer.from(['Date,Cardholder,Description,Debit,Credit', ...lines].join('\n'));
}

/** A clerk opens the foreman's receipt, imports a statement and asks for what it lacks. */
export async function monthEnd({ server, context }: Lab, snap: Snap): Promise<void> {
  await server.addUser('clerk1', { displayName: 'Clerk 1', office: true, licensed: false });
  const page = await context.newPage();
  const office = new App(page, server.url);
  const follow = (name: string): Promise<void> => page.getByRole('link', { name }).click();
  await page.setViewportSize({ width: 1366, height: 768 });
  await page.goto(`${server.url}/office/`);
  await office.signIn('clerk1');
  await follow('Start reviewing');
  await snap('review', page);

  await sendReceipts(server);
  await follow('Statements');
  const file = { name: 'cards.csv', mimeType: 'text/csv', buffer: writeStatement() };
  await office.field('The bank’s CSV file').setInputFiles(file);
  await office.tap('Read the file');
  await office.tap('Keep this statement');
  await office.button(/^Ask for/).waitFor();
  await snap('statement', page);
  await office.tap(/^Ask for/);
  await page.getByText(/^Waiting for/).waitFor();
  await page.close();
}
