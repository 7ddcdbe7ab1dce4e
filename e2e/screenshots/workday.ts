import type { Lab } from '../support/lab';
import { App, today } from '../support/app';
import { problem, startFaultProxy, type FaultProxy } from '../../test/node/faultProxy';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { drawForm, drawWall } from './drawings';
import { monthEnd, type Snap } from './monthEnd';

const FOREMAN = 'foreman1';
const JOBS = 'value,label\n2417,Fernhollow School\n2398,North Yard\n';

/** As a phone has. Without it, a browser's own notice about storage would be in the pictures. */
async function grantLastingStorage({ page, url }: App): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const permission = { name: 'persistent-storage' };
  await devTools.send('Browser.setPermission', { origin: url, permission, setting: 'granted' });
}

async function earlierWork({ camera }: Lab, app: App): Promise<void> {
  await camera.show(await drawWall());
  await app.captureJobPhoto('2398');
  await app.captureJobPhoto('2417');
  await app.waitUntilAllSent();
}

async function aReceipt({ camera }: Lab, app: App, snap: Snap): Promise<void> {
  await camera.show(await drawReceipt({ day: today(), merchant: 'Tinderwick Hardware' }));
  await app.tap('Receipt');
  await app.shoot();
  await snap('capture', app.page);
  await app.tap('Done');
  await app.button('Confirm all').waitFor();
  await app.tap(/2417$/);
  await snap('details', app.page);
  await app.save();
  await app.waitUntilAllSent();
  await snap('arrived', app.page);
}

async function badSignal(lab: Lab, link: FaultProxy, app: App, snap: Snap): Promise<void> {
  link.inject(/^POST .*documents$/, problem(500, 'server_error'), { times: 1 });
  await lab.camera.show(await drawForm('INVOICE', '#ffffff'));
  await app.capture('Invoice', {
    Vendor: 'Quillbrook Steel',
    'Invoice number': 'A-20418',
    Date: today(),
    Amount: '1,248.00',
  });
  await app.text('1 failed').waitFor();
  await lab.context.setOffline(true);
  await lab.camera.show(await drawForm('TICKET', '#fbf0b4'));
  const ticket = { Vendor: 'Dunmarrow Gravel', 'PO number': '7731', 'Received date': today() };
  await app.capture('Receiver ticket', ticket);
  await app.goTo('Outbox');
  await snap('outbox', app.page);
}

/** Takes a foreman and a clerk through a morning, and calls `snap` at each screen that the docs show. */
export async function workday(lab: Lab, snap: Snap): Promise<void> {
  const { server, context } = lab;
  await server.configure((yaml) => yaml.set('serverName', 'Example Builders'));
  await server.setList('jobs', JOBS);
  await server.addUser(FOREMAN, { displayName: 'Foreman 1' });
  const morning = new Date(`${today()}T10:45:00`);
  await server.advanceClock(morning.getTime() - Date.now());
  await context.clock.setSystemTime(morning);
  const link = await startFaultProxy({ target: server.url, ca: server.ca, ...server.tls });
  try {
    const app = new App(await context.newPage(), link.url);
    await grantLastingStorage(app);
    await app.start(FOREMAN);
    await earlierWork(lab, app);
    await aReceipt(lab, app, snap);
    await monthEnd(lab, snap);
    await app.button('Photograph it').waitFor();
    await snap('home', app.page);
    await badSignal(lab, link, app, snap);
  } finally {
    await link.stop();
  }
}
