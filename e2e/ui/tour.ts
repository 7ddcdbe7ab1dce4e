import { expect } from '@playwright/test';
import sharp from 'sharp';
import { TEST_PASSWORD, type TestServer } from '../../server/testing';
import type { Strings } from '../../src/common/strings';
import type { FaultProxy } from '../../test/node/faultProxy';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { STACK } from '../../test/receipts/stackPapers';
import { today, USERNAME, type App } from '../support/app';
import type { Camera } from '../support/camera';
import { tourOfRequests } from './requestsTour';

export interface Tour {
  app: App;
  /** The catalogue on screen, for the sentences that have a value in them. */
  words: Strings;
  server: TestServer;
  faultProxy: FaultProxy;
  camera: Camera;
  /** Called at each screen, state and dialog on the way. */
  stop(name: string): Promise<void>;
}

const LONG_VENDOR = 'Consolidated Electrical & Mechanical Distributors of the Northwest';

const startOf = (sentence: string) => new RegExp(`^${sentence.trim()}`);

export async function stopAt({ app, stop }: Tour, text: string | RegExp, name: string) {
  await expect(app.text(text).first()).toBeAttached();
  await stop(name);
}

async function stopAtError({ app, stop }: Tour, text: string, name: string) {
  await expect(app.text(text)).toBeInViewport({ ratio: 0.9 });
  await stop(name);
}

/** Everything before the first document. */
async function tourOfSetup(tour: Tour) {
  const { app, words, server } = tour;
  await app.open();
  await stopAt(tour, 'Server setup', 'setup');
  await app.fill({ 'Server address': 'http://docs.example.com' });
  await app.tap('Connect');
  await stopAtError(tour, 'The address must start with https://', 'setup refused');
  await app.fill({ 'Server address': app.url });
  await app.tap('Connect');
  await stopAt(tour, 'Username', 'sign-in');
  await app.signIn(USERNAME, 'wrong');
  await stopAtError(tour, 'Invalid credentials', 'sign-in refused');
  await app.signIn();
  await stopAt(tour, 'Nothing waiting to be sent', 'home');
  for (const place of ['Outbox', 'History', 'Settings'] as const) {
    await app.goTo(place);
    await tour.stop(`${place.toLowerCase()} at first`);
    await app.tap('Back');
  }

  await app.page.context().clearPermissions();
  await app.tap('Invoice');
  await stopAt(tour, 'Camera access is off', 'camera denied');
  await app.tap('Open settings');
  await stopAt(tour, 'Allow the camera', 'camera help');
  await app.tap('OK');
  await app.import({ 'notes.txt': Buffer.from('no picture') });
  await stopAt(tour, 'Not everything was added', 'import refused');
  await app.tap('OK');
  await app.tap('Back');

  server.setKinds(USERNAME, ['cc_receipt', 'ap_invoice']);
  server.endSessions();
  await app.page.reload();
  await stopAt(tour, 'Sign in again to keep sending', 'sign-in again');
  await app.tap(startOf(words.signIn.continueOffline('')));
  await stopAt(tour, 'Sending is paused', 'home paused');
  await app.tap('Sign in');
  await app.signIn(USERNAME, TEST_PASSWORD);
  await expect(app.home.getByRole('button')).toHaveCount(2);
  await tour.stop('home with two kinds');
  await app.openInNewTab().then(async (other) => {
    await stopAt(tour, 'Open in another tab', 'other tab');
    await other.page.close();
  });
}

/** A receipt, from the camera to the outbox. */
async function tourOfCapture(tour: Tour) {
  const { app, words, server, camera } = tour;
  const jobs = ['Riverside Clinic', 'Maple Street School gym roof', 'North Yard'];
  const rows = Array.from({ length: 300 }, (_, at) => `${2400 + at},${jobs[at % 3]}`);
  await server.setList('jobs', ['value,label', ...rows].join('\n'));
  await camera.show(await drawReceipt({ day: today() }));
  await app.start();
  await app.captureJobPhoto('2401');
  await app.capture('Receipt', {
    Date: today(),
    Merchant: 'Harbor Hardware',
    Total: '42.50',
    'Card last 4 digits': '4821',
    'Job number': '2400',
  });

  await app.tap('Receipt');
  await stopAt(tour, words.capture.firstHint, 'capture');
  await app.shoot(3);
  await tour.stop('capture with pages');
  await app.tap(words.pages.page(2));
  await stopAt(tour, words.pages.pageNumber(2, 3), 'preview');
  await app.tap('Delete');
  await app.tap('Delete page');
  await expect(app.text(words.pages.pageNumber(2, 2))).toBeVisible();
  await app.tap('Delete');
  await stopAt(tour, words.pages.deleteTitle(2), 'delete page');
  await app.tap('Close');
  await app.tap('Done');
  await stopAt(tour, 'Reading…', 'details reading');
  await expect(app.button('Confirm all')).toBeVisible({ timeout: 90_000 });
  await stopAt(tour, 'Possible duplicate', 'details suggested');
  await app.fill({ Total: '2', Merchant: '' });
  await app.tap('Save to outbox');
  await stopAt(tour, 'Tax must not exceed the total', 'details invalid');
  await app.tap(words.field.search(words.defaultLabels['Job number']));
  await stopAt(tour, 'Recent', 'pick list');
  await app.fill({ Search: '241 maple' });
  await stopAt(tour, /^\d+ (matches|resultados)$/, 'pick list searched');
  await app.tap('Close');
  await app.tap('Discard');
  await stopAt(tour, 'Discard this draft?', 'discard');
}

/** Two receipts in one photo, and two photos that become a draft each. */
async function tourOfStack(tour: Tour) {
  const { app, words } = tour;
  const draw = (at: number) => drawReceipt({ day: today(), ...STACK[at] });
  const [first, second] = await Promise.all([draw(0), draw(1)]);
  await app.start();
  await app.tap('Receipt');
  await app.import({ '1.jpg': first, '2.jpg': second });
  await app.tap('Done');
  await expect(app.button('Yes, separate')).toBeVisible({ timeout: 90_000 });
  await tour.stop('stack offered');
  await app.tap('Save to outbox');
  await expect(app.heading(words.stack.title(2, 'cc_receipt'))).toBeVisible();
  await tour.stop('stack question');
  await app.tap('Yes, separate');
  await app.fill({ 'Job number': '2400' });
  await expect(app.button('Confirm all')).toBeVisible();
  await app.tap('Save to outbox');
  await stopAt(tour, words.stack.place(words.kinds.cc_receipt, 2, 2), 'stack walked');
  await app.save();

  await app.tap('Receipt');
  const both = sharp([first, second], { join: { across: 2 } });
  await app.import({ 'both.jpg': await both.jpeg().toBuffer() });
  await app.tap('Done');
  await expect(app.text('Two receipts in one photo')).toBeVisible({ timeout: 90_000 });
  await tour.stop('two receipts');
}

/** A bad day: documents sent, failed, waiting and left unfinished. */
async function tourOfSending(tour: Tour) {
  const { app, words, server, faultProxy } = tour;
  await app.start();
  await app.captureJobPhoto('2401');
  await app.waitUntilAllSent();

  const mend = faultProxy.inject(/^POST .*documents/, { status: 500 });
  const invoice = { Vendor: LONG_VENDOR, 'Invoice number': 'A-20418', Amount: '12,480.00' };
  await app.capture('Invoice', { ...invoice, Date: today() });
  await expect(app.text(words.home.failed(1))).toBeVisible();
  mend();
  faultProxy.inject(/^POST .*uploads/, 'stall', { skip: 1 });
  const ticket = { Vendor: 'Valley Steel', 'PO number': '7731', 'Received date': today() };
  await app.capture('Receiver ticket', ticket, 3);
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Done');
  await stopAt(tour, words.details.title(words.kinds.job_photo), 'job photo details');
  await app.tap('Back');
  await app.tap('Back');
  await stopAt(tour, 'Sending. Keep the app open.', 'home busy');
  await app.goTo('Outbox');
  await stopAt(tour, words.outbox.group(words.outbox.groups.failed, 1), 'outbox busy');
  await app.outboxItems.first().getByRole('button', { name: words.delete }).click();
  await stopAt(tour, words.outbox.deleteTitle(words.kinds.ap_invoice), 'delete document');
  await app.tap('Cancel');

  await app.page.context().setOffline(true);
  await stopAt(tour, 'You are offline', 'outbox offline');
  server.unlicense(USERNAME);
  await app.page.context().setOffline(false);
  await app.tap('Back');
  await stopAt(tour, 'Your account is no longer licensed', 'home unlicensed');
  await app.goTo('History');
  await tour.stop('history');
  await app.historyItems.first().click();
  await stopAt(tour, words.pages.pageNumber(1, 1), 'read-only preview');
  await app.tap('Close');
  await app.tap('Back');
  await app.goTo('Settings');
  await app.tap('Sign out');
  await stopAt(tour, words.settings.unsentTitle(3), 'sign out');
}

/** A reply is lost, the user edits the document, and the office turns out to have the first version. */
async function tourOfCorrection(tour: Tour) {
  const { app, words, server, faultProxy } = tour;
  await app.start();
  const mend = faultProxy.inject(/documents/, 'dropReply');
  await app.captureJobPhoto('2401');
  await app.goTo('Outbox');
  await app.tap('Edit');
  await stopAt(tour, 'An earlier version may still arrive', 'details in doubt');
  await app.fill({ 'Job number': '4111 1111 1111 1111' });
  await app.field('Job number').blur();
  await expect(app.text(words.details.cardWithheld)).toBeVisible();
  await app.tap('Save to outbox');
  await stopAt(tour, 'Is that a card number?', 'card number');
  await app.tap('Change it');
  await app.fill({ 'Job number': '2402' });
  mend();
  await app.save();
  await stopAt(tour, words.home.differing(1), 'home with a difference');
  await app.goTo('Outbox');
  await stopAt(tour, 'Sent without your changes', 'outbox with a difference');
  await app.tap('Send as correction');
  await stopAt(tour, startOf(words.details.corrects('')), 'correction');
  await app.save();
  await stopAt(tour, /^(Reached the office|Llegó a la oficina)/, 'home after sending');

  server.setKinds(USERNAME, []);
  await app.page.reload();
  await stopAt(tour, 'Nothing to capture yet', 'home with no kinds');
}

export const TOURS = {
  setup: tourOfSetup,
  capture: tourOfCapture,
  stack: tourOfStack,
  sending: tourOfSending,
  correction: tourOfCorrection,
  requests: tourOfRequests,
};
