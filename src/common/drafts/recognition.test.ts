import { sendProblemText } from '../format/sendProblem';
import { ANY, eventually, newRig, PAGE, SECOND } from '../../../test/faults/rig';

const RECEIPT = [
  'HILLTOP HARDWARE',
  '120 Main Street',
  'Deck screws 39.35',
  'SUBTOTAL 39.35',
  'TAX 3.15',
  'TOTAL 42.50',
  'VISA ************4242',
  'Thank you for shopping with us',
];
const WITH_CARD = [...RECEIPT, 'VISA ACCOUNT 4111 1111 1111 1111'];

const pageOf = (texts) => ({
  lines: texts.map((text, row) => ({ text, box: [0, row * 40, 400, 30] })),
});

/** A receipt draft whose recognition has begun, and ends when the test says. */
async function beingRead() {
  const rig = await newRig();
  const engine = {};
  const result = new Promise((resolve, reject) => Object.assign(engine, { resolve, reject }));
  rig.device.platform.ocr.read = () => result;
  const id = await rig.draft('cc_receipt');
  const run = rig.app.recognition.run(id);
  const filled = { date: rig.today(), merchant: 'Depot', total: '40.00', jobNumber: '7' };
  const finish = (texts) => {
    if (!texts) engine.reject(new Error('no engine'));
    else engine.resolve(pageOf(texts));
    return run;
  };
  return { rig, id, filled, finish, drafts: rig.app.drafts };
}

test('recognized values are suggestions until edited, and the rest travel as unconfirmed', async () => {
  const { rig, id, finish, drafts } = await beingRead();
  expect(rig.app.recognition.running.getState()).toEqual([id]);
  await finish(RECEIPT);
  expect(rig.app.recognition.running.getState()).toEqual([]);
  expect(rig.item(id).fieldValues).toMatchObject({ total: '42.50', tax: '3.15', last4: '4242' });
  expect(JSON.stringify(rig.item(id))).not.toContain('Deck screws');

  await drafts.save(id, { total: '40.00', date: rig.today(), jobNumber: '7' });
  await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([
    { fieldValues: { total: '40.00' }, suggestedKeys: ['merchant', 'tax', 'last4'] },
  ]);
});

test('a late result leaves typed and cleared fields alone', async () => {
  const { rig, id, finish, drafts } = await beingRead();
  await drafts.typeField(id, rig.field('cc_receipt', 'total'), '40');
  await drafts.typeField(id, rig.field('cc_receipt', 'tax'), '1');
  await drafts.typeField(id, rig.field('cc_receipt', 'tax'), '');
  await finish(RECEIPT);
  expect(rig.item(id)).toMatchObject({
    fieldValues: { total: '40', tax: '', last4: '4242' },
    suggestedKeys: ['merchant', 'last4'],
  });
});

test('a new page replaces suggestions, but not confirmed ones', async () => {
  const { rig, id, finish, drafts } = await beingRead();
  await finish(RECEIPT);
  await drafts.confirmSuggestions(id);
  const confirmed = rig.item(id).fieldValues;
  rig.device.platform.ocr.read = async () => ({ lines: [] });
  await rig.app.pages.retake(rig.item(id), rig.item(id).pages[0].id, rig.picture);
  await rig.app.recognition.run(id);
  expect(rig.item(id)).toMatchObject({ fieldValues: confirmed, suggestedKeys: [] });
});

test('deleting a page takes away what was suggested from it', async () => {
  const { rig, id, finish } = await beingRead();
  await finish(RECEIPT);
  rig.device.platform.ocr.read = async () => ({ lines: [] });
  await rig.app.pages.add(rig.item(id), [await rig.picture()]);
  await rig.app.recognition.run(id);
  expect(rig.item(id).fieldValues.total).toBe('42.50');
  await rig.app.pages.remove(id, rig.item(id).pages[0].id);
  await rig.app.recognition.run(id);
  expect(rig.item(id).fieldValues).toEqual({});
});

test('a retake takes the old photo’s values away at once', async () => {
  const { rig, id, finish, drafts } = await beingRead();
  await finish(RECEIPT);
  await rig.app.pages.retake(rig.item(id), rig.item(id).pages[0].id, rig.picture);
  const { errors } = await drafts.save(id, { date: rig.today(), jobNumber: '7' });
  expect(Object.keys(errors)).toEqual(['merchant', 'total']);
});

test('a failed recognition leaves the fields empty, and the page is read again later', async () => {
  const { rig, id, filled, finish, drafts } = await beingRead();
  await finish(null);
  expect(rig.item(id).fieldValues).toEqual({});
  rig.device.platform.ocr.read = async () => pageOf(WITH_CARD);
  await drafts.save(id, filled);
  expect(sendProblemText((await rig.reaches(id, 'failed')).lastError)).toMatch(/full card number/);
});

test('a page that cannot be read goes after three tries, flagged for the office', async () => {
  const { rig, id, filled, finish, drafts } = await beingRead();
  await finish(null);
  await drafts.save(id, filled);
  for (const tries of [1, 2]) {
    await rig.until(() => expect(rig.item(id).pages[0].cardCheck.failedReadings).toBe(tries));
    await rig.until(() => expect(rig.app.recognition.running.getState()).toEqual([]));
    expect(rig.proxy.count(PAGE)).toBe(0);
    rig.clock.advance(10 * SECOND);
  }
  await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([{ uncheckedPages: [1] }]);
});

test('Save works during recognition; only that upload waits, and takes no late values', async () => {
  const { rig, id, filled, finish, drafts } = await beingRead();
  expect(await drafts.save(id, filled)).toEqual({ outcome: 'saved' });
  await rig.reaches(await rig.save(), 'sent');
  expect(rig.item(id).state).toBe('queued');
  await finish(RECEIPT);
  expect((await rig.reaches(id, 'sent')).fieldValues).toEqual(filled);
});

test('a slow reading is waited for', async () => {
  const { rig, id, filled, finish, drafts } = await beingRead();
  await drafts.save(id, filled);
  rig.clock.advance(90 * SECOND);
  await rig.reaches(await rig.save(), 'sent');
  await finish(WITH_CARD);
  await rig.reaches(id, 'failed');
});

test('a page that shows a card number is not sent until the user says that it is none', async () => {
  const { rig, id, filled, finish, drafts } = await beingRead();
  await drafts.save(id, filled);
  await finish(WITH_CARD);
  expect(sendProblemText((await rig.reaches(id, 'failed')).lastError)).toMatch(
    /Page 1 .* full card number/,
  );
  expect(rig.proxy.count(PAGE)).toBe(0);

  await rig.app.outbox.edit(id);
  expect(await drafts.save(id, {})).toEqual({ outcome: 'cardOnPage', pageIndex: 0 });
  await drafts.acceptPage(id, rig.item(id).pages[0].id);
  await drafts.save(id, {});
  await rig.reaches(id, 'sent');
});

test.each(['cc_receipt', 'ap_receiver', 'ap_invoice'])(
  'a page of a %s is asked about once, whatever then happens to the pages',
  async (kind) => {
    const rig = await newRig();
    const { drafts, pages, recognition } = rig.app;
    const id = await rig.draft(kind);
    rig.device.platform.ocr.read = async () => pageOf(WITH_CARD);
    await recognition.run(id);
    expect(await drafts.save(id, {})).toEqual({ outcome: 'cardOnPage', pageIndex: 0 });

    await drafts.acceptPage(id, rig.item(id).pages[0].id);
    await pages.rotate({ id, kind }, rig.item(id).pages[0].id);
    await pages.add({ id, kind }, [await rig.picture()]);
    await pages.remove(id, rig.item(id).pages[1].id);
    await recognition.run(id);
    expect((await drafts.save(id, {})).outcome).toBe('invalid');
  },
);

describe('an engine that must be downloaded', () => {
  async function withoutEngine(download) {
    const rig = await newRig();
    const engine = { isReady: async () => false, download, read: async () => pageOf(WITH_CARD) };
    await rig.app.settings.update({ wifiOnly: true });
    await rig.relaunch((device) => {
      device.setConnection('other');
      Object.assign(device.platform.ocr, engine);
    });
    const id = await rig.draft('ap_receiver');
    await rig.app.recognition.run(id);
    const values = { vendor: 'Depot', poNumber: '7', receivedDate: rig.today() };
    expect(await rig.app.drafts.save(id, values)).toEqual({ outcome: 'saved' });
    return { rig, id };
  }

  /** Lets the outbox try again several times over. */
  async function waitLong(rig) {
    for (let round = 0; round < 5; round++) {
      await eventually(() => expect(rig.app.recognition.running.getState()).toEqual([]));
      rig.clock.advance(30 * SECOND);
    }
  }

  test('waits for Wi-Fi, and a dead zone uses up no tries', async () => {
    const download = jest.fn().mockRejectedValue(new Error('no link'));
    const { rig, id } = await withoutEngine(download);
    expect(download).not.toHaveBeenCalled();

    const mend = rig.proxy.inject(ANY, 'dropRequest');
    rig.device.setConnection('wifi');
    await rig.pauses('unreachable');
    await waitLong(rig);
    expect(rig.item(id).pages[0].cardCheck.failedReadings).toBe(0);

    download.mockResolvedValue(undefined);
    mend();
    await eventually(
      () => expect(sendProblemText(rig.item(id).lastError)).toMatch(/full card number/),
      () => rig.clock.advance(SECOND),
    );
    expect(rig.proxy.count(PAGE)).toBe(0);
  });

  test('fills in the form once it is there, though the Capture screen asked last', async () => {
    const rig = await newRig();
    const download = async () => undefined;
    const engine = { isReady: async () => false, download, read: async () => pageOf(RECEIPT) };
    await rig.relaunch((device) => {
      device.setConnection('offline');
      Object.assign(device.platform.ocr, engine);
    });
    const id = await rig.draft('cc_receipt');
    await rig.app.recognition.run(id);
    await rig.app.recognition.findText(id);
    rig.device.setConnection('wifi');
    await eventually(() => expect(rig.item(id).suggestedKeys).toContain('total'));
  });

  test('keeps its document, and no other, out of a background run', async () => {
    const { rig, id } = await withoutEngine(undefined);
    rig.device.setConnection('wifi');
    await rig.reaches(await rig.save(), 'sent');
    await waitLong(rig);
    expect(rig.item(id)).toMatchObject({ state: 'queued', attemptCount: 0 });
    expect(rig.item(id).pages[0].cardCheck.failedReadings).toBe(0);
  });
});
