import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { TIMEOUT_MS } from '../../src/common/api/deadlines';
import { toDay } from '../../src/common/utils/days';
import { inspectBytes } from '../contract/phoneRig';
import { phone, setNetwork } from '../phone/phone';
import { photo } from '../phone/pictures';
import * as user from './user';
import { eventually, see, tap } from './user';
import { world } from './world';

const CREATE = /^POST .*\/documents$/;

const colourOf = async (page) => (await inspectBytes(page)).corners[0];

function printedRows(rows) {
  return rows.flatMap((row, at) =>
    row.map((text, column) => ({
      text,
      frame: { left: 20 + column * 200, top: 20 + at * 40, width: text.length * 10, height: 20 },
    })),
  );
}

test('check 1: an http:// address is refused', async () => {
  await user.connect(world.proxy.url.replace('https', 'http'));
  await see('The address must start with https://');
  expect(screen.getByText('Server setup')).toBeOnTheScreen();
  expect(world.proxy.seen).toEqual([]);
});

test('check 2: an unlicensed user is kept out', async () => {
  await world.server.addUser('buyer1', { licensed: false });
  await user.connect();
  await user.submitSignIn('buyer1');
  await see('User not licensed for mobile capture');
  expect(screen.queryByText('New document')).toBeNull();
  expect(phone.keychain.size).toBe(0);
});

test('check 3: only the enabled kinds have tiles', async () => {
  world.server.setKinds('driver1', ['cc_receipt', 'ap_invoice']);
  await user.signIn();
  const tiles = screen.getAllByTestId('kind-tile');
  expect(tiles).toHaveLength(2);
  expect(tiles[0]).toHaveTextContent('Receipt');
  expect(tiles[1]).toHaveTextContent('Invoice');
});

test('check 4: three pages arrive as one invoice, in order', async () => {
  await user.signIn();
  const states = [];
  world.services.captures.state.subscribe(({ all }) => states.push([...all.values()][0]?.state));
  phone.photos = [await photo('red', 3024, 4032), await photo('lime'), await photo('blue')];
  await user.capture('Invoice', 3);
  await user.fill({ Vendor: 'Müller Bau', 'Invoice number': 'A-17', Amount: '1.234,50' });
  await user.pickToday('Date');
  await user.save();

  const [{ fieldValues, pages, serverDocId }] = await user.arrived(1);
  expect([...new Set(states)]).toEqual(['draft', 'queued', 'sending', 'sent']);
  expect(await Promise.all(pages.map(colourOf))).toEqual(['R', 'G', 'B']);
  expect(await inspectBytes(pages[0])).toMatchObject({ width: 1500, height: 2000 });
  expect(fieldValues).toEqual({
    vendor: 'Müller Bau',
    invoiceNumber: 'A-17',
    amount: '1234.50',
    date: toDay(world.clock.now()),
  });
  await tap(/^History/);
  await see(serverDocId);
});

test('check 5: what ML Kit reads is suggested, and an edited total is what is sent', async () => {
  phone.textLines = printedRows([
    ['Harbor Hardware'],
    ['418 Quarry Road'],
    [toDay(world.clock.now())],
    ['Subtotal', '39.35'],
    ['Sales tax', '3.15'],
    ['TOTAL', '$42.50'],
  ]);
  await user.signIn();
  await user.capture('Receipt');
  await eventually(() => expect(screen.getByLabelText('Total')).toHaveDisplayValue('42.50'));
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Harbor Hardware');
  expect(screen.getAllByText('suggested')).toHaveLength(4);

  await user.fill({ Total: '40.00', 'Job number': 'J-100' });
  expect(screen.getAllByText('suggested')).toHaveLength(3);
  await user.save();
  const [{ fieldValues, suggestedKeys }] = await user.arrived(1);
  expect(fieldValues).toMatchObject({ total: '40.00', merchant: 'Harbor Hardware' });
  expect([...suggestedKeys].sort()).toEqual(['date', 'merchant', 'tax']);
});

test('check 6: tax above the total is refused', async () => {
  await user.signIn();
  await user.capture('Receipt');
  await user.fill({ Merchant: 'Depot', Tax: '10', Total: '5', 'Job number': 'J-100' });
  await user.pickToday('Date');
  await tap('Save to outbox');
  await see('Tax must not exceed the total');
  expect(screen.getByLabelText('Tax')).toHaveProp('aria-invalid', true);
  await tap('Back');
  await tap('Back');
  await user.openOutbox();
  await see('Drafts (1)');
  expect(world.proxy.count(/uploads/)).toBe(0);
});

test('check 7: a capture made offline waits, then goes by itself', async () => {
  await user.signIn();
  setNetwork('none');
  await user.saveJobPhoto('J-100');
  await user.openOutbox();
  await see('Queued (1)');
  expect(screen.getByTestId('outbox-item')).toHaveTextContent(/Waiting for connection/);
  setNetwork('cellular');
  await see('Sent today (1)');
  await user.arrived(1);
});

test('check 8: a retry after a timeout makes no second document', async () => {
  await user.signIn();
  const answerLate = world.proxy.inject(CREATE, 'holdReply');
  await user.saveJobPhoto('J-100');
  await eventually(async () => expect(await world.server.documents()).toHaveLength(1));
  // The attempt that uploaded the page is free, and the next one begins by itself.
  world.clock.advance(TIMEOUT_MS);
  await eventually(() => expect(world.proxy.count(CREATE)).toBe(2));
  world.clock.advance(TIMEOUT_MS);
  await user.openOutbox();
  await see(/The server did not answer in time/);
  answerLate();
  await tap('Retry');
  await see('Sent today (1)');
  expect(screen.getAllByTestId('outbox-item')).toHaveLength(1);
  expect(world.proxy.count(CREATE)).toBe(3);
  await user.arrived(1);
});

test('check 9: the queue outlives the session', async () => {
  await user.signIn();
  setNetwork('none');
  await user.saveJobPhoto('J-1');
  await user.saveJobPhoto('J-2');
  world.server.endSessions();
  setNetwork('wifi');
  await see('Sign in again to keep sending');
  expect(await world.server.documents()).toHaveLength(0);
  await user.submitSignIn();
  const documents = await user.arrived(2);
  expect(documents.map(({ fieldValues }) => fieldValues.jobNumber).sort()).toEqual(['J-1', 'J-2']);
});

test('check 10: with the camera denied, the gallery still works', async () => {
  phone.allowsCamera = false;
  phone.gallery = [{ name: 'ticket.jpg', bytes: await photo('blue') }];
  await user.signIn();
  await tap('Job photo');
  await see(/The camera is needed to photograph your documents/);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await tap('Import from gallery');
  await user.field('Page 1');
  await tap('Done');
  await user.fill({ 'Job number': 'J-100' });
  await user.save();
  const [{ pages }] = await user.arrived(1);
  expect(await colourOf(pages[0])).toBe('B');
});

test('check 11: signing out names the unsent item, and Cancel keeps it', async () => {
  await user.signIn();
  world.proxy.inject(CREATE, { status: 500 });
  await user.saveJobPhoto('J-100');
  await see('1 failed');
  await tap('Settings');
  await tap('Sign out');
  await see('Delete 1 unsent item and sign out?');
  await tap('Cancel');
  await tap('Back');
  await user.openOutbox();
  await see('Failed (1)');
  expect(within(screen.getByTestId('outbox-item')).getByText(/J-100/)).toBeOnTheScreen();
});

test('check 12: the shutter adds no twenty-first page', async () => {
  const bytes = await photo('grey', 30, 40);
  phone.gallery = Array.from({ length: 19 }, (_, at) => ({ name: `${at}.jpg`, bytes }));
  await user.signIn();
  await tap('Job photo');
  await tap('Import from gallery');
  await user.field('Page 19');
  await tap('Take photo');
  await user.field('Page 20');
  await tap('Take photo');
  await eventually(() => expect(phone.snackbars).toEqual(['Maximum 20 pages']));
  expect(screen.getByText('20 pages')).toBeOnTheScreen();
  expect(phone.flashModes).toHaveLength(1);
});
