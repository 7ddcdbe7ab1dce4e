import { setImmediate } from 'node:timers/promises';
import { startBackgroundSending } from '../../src/common/services/backgroundSending';
import { clerkAt } from './office';
import { ANY, newRig, PAGE, SECOND } from './rig';

function start(rig, readsPages = true) {
  const requests = [];
  rig.device.platform.background.requestRuns = async (wanted) => void requests.push(wanted);
  return { requests, sending: startBackgroundSending(rig.app, { readsPages }) };
}

test('runs are wanted only while saved work waits, and one in a dead zone ends', async () => {
  const rig = await newRig();
  const { requests, sending } = start(rig);
  await rig.draft();
  expect(requests).toEqual([false]);
  const reconnect = rig.proxy.inject(ANY, 'dropRequest');
  const id = await rig.saveOffline();
  expect(await sending.run()).toBe(true);
  expect(requests.at(-1)).toBe(true);

  reconnect();
  rig.device.setConnection('wifi');
  expect(await sending.run()).toBe(false);
  expect(rig.item(id).state).toBe('sent');
  expect(requests.at(-1)).toBe(false);
  expect(await rig.server.documents()).toHaveLength(1);
});

test('a request that a run finds frozen times out at no cost', async () => {
  const rig = await newRig();
  rig.device.setForeground(false);
  rig.proxy.inject(PAGE, 'stall', { times: 1 });
  const id = await rig.save();
  await rig.until(() => expect(rig.proxy.count(PAGE)).toBe(1));

  const running = start(rig).sending.run();
  await setImmediate();
  rig.clock.advance(30 * SECOND);
  await rig.until(() => expect(rig.item(id).state).toMatch(/sent|failed/));
  await running;
  expect(rig.item(id)).toMatchObject({ state: 'sent', attemptCount: 0 });
});

test('a run that cannot read pages leaves an unchecked document, and sends the rest', async () => {
  const rig = await newRig();
  await rig.relaunch(({ platform }) => {
    platform.ocr = { isReady: async () => false, read: () => Promise.reject(new Error('No tab')) };
  });
  rig.device.setConnection('offline');
  const invoice = await rig.draft('ap_invoice');
  const values = { vendor: 'Example Concrete', invoiceNumber: '7', date: rig.today(), amount: '1' };
  expect(await rig.app.drafts.save(invoice, values)).toEqual({ outcome: 'saved' });
  const photo = await rig.save();
  const { sending } = start(rig, false);

  rig.device.setConnection('wifi');
  expect(await sending.run()).toBe(false);

  expect(rig.item(photo).state).toBe('sent');
  expect(rig.item(invoice)).toMatchObject({ state: 'queued', attemptCount: 0 });
  expect(rig.item(invoice).pages[0].cardCheck.failedReadings).toBe(0);
});

test.each([true, false])(
  'an answer of "I don\'t have it" goes in a run (pages can be read: %s)',
  async (readsPages) => {
    const rig = await newRig();
    const clerk = clerkAt(rig.server);
    await clerk.chase({ merchant: 'Shell', date: rig.today(), cents: 6216 });
    await rig.app.requests.refresh();
    const [{ id }] = rig.app.requests.state.getState().requests;
    const reconnect = rig.proxy.inject(ANY, 'dropRequest');
    await rig.app.requests.decline(id, { reason: 'notMine' });
    await rig.relaunch();
    const { requests, sending } = start(rig, readsPages);
    expect(await sending.run()).toBe(true);
    expect(requests.at(-1)).toBe(true);

    reconnect();
    expect(await sending.run()).toBe(false);
    expect(await clerk.findRequest('Shell')).toMatchObject({ state: 'declined' });
    expect(requests.at(-1)).toBe(false);
  },
);

test('a run sends the documents if Wi-Fi comes while an answer is on its way', async () => {
  const rig = await newRig();
  await clerkAt(rig.server).chase({ merchant: 'Shell', date: rig.today(), cents: 6216 });
  await rig.app.requests.refresh();
  await rig.app.settings.update({ wifiOnly: true });
  rig.device.setConnection('other');
  const id = await rig.save();
  const decline = /^PUT .*\/decline$/;
  const answer = rig.proxy.inject(decline, 'holdReply');
  await rig.app.requests.decline(rig.app.requests.state.getState().requests[0].id, {
    reason: 'notMine',
  });

  const running = start(rig).sending.run();
  await rig.until(() => expect(rig.proxy.count(decline)).toBe(1));
  rig.device.setConnection('wifi');
  answer();
  expect(await running).toBe(false);
  expect(rig.item(id).state).toBe('sent');
});
