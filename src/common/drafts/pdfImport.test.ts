import { newRig } from '../../../test/faults/rig';
import { printedPage } from '../../../test/receipts/printedPage';

const draft = { id: 'invoice', kind: 'ap_invoice' };

/** `importSlowly` starts an import, whose file is not opened until `finish`. */
async function rigWithPdfs() {
  const rig = await newRig();
  let opened = Promise.resolve();
  await rig.relaunch(({ platform }) => {
    platform.pdfs = { inspect: () => opened.then(() => ({ pageCount: 1 })) };
  });
  rig.device.setConnection('offline');
  const fileNamed = async (name) => ({ ...(await rig.picture()), name, bytes: 100 });
  const importFile = (file) => rig.app.pages.importPdf(draft, file);
  async function importSlowly(name) {
    const file = await fileNamed(name);
    let finish;
    opened = new Promise((resolve) => (finish = resolve));
    return { file, finish, outcome: importFile(file) };
  }
  return { rig, importSlowly, importPdf: async (name) => importFile(await fileNamed(name)) };
}

const aWhile = () => new Promise((resolve) => setTimeout(resolve, 100));

test('Save during Replace PDF queues the new PDF', async () => {
  const { rig, importPdf, importSlowly } = await rigWithPdfs();
  await importPdf('old.pdf');
  const { finish, outcome } = await importSlowly('new.pdf');
  const typed = { vendor: 'Depot', invoiceNumber: '7', date: rig.today(), amount: '1.00' };
  const saving = rig.app.drafts.save(draft.id, typed);
  await aWhile();
  finish();
  expect([await outcome, await saving]).toEqual(['added', { outcome: 'saved' }]);
  expect(rig.item(draft.id).pages).toMatchObject([{ pdf: { name: 'new.pdf' } }]);
});

test('a draft that is deleted during an import stays deleted, and leaves no file', async () => {
  const { rig, importPdf, importSlowly } = await rigWithPdfs();
  await importPdf('old.pdf');
  const { file, finish, outcome } = await importSlowly('new.pdf');
  await rig.app.outbox.delete(draft.id);
  finish();
  expect(await outcome).toBe('draftGone');
  expect([rig.item(draft.id), await rig.files()]).toEqual([undefined, []]);
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('a PDF holds its place while it comes in, ahead of a shot that is taken meanwhile', async () => {
  const { rig, importSlowly } = await rigWithPdfs();
  const { finish, outcome } = await importSlowly('first.pdf');
  expect(rig.app.pages.count(draft.id)).toBe(1);
  const shot = rig.app.pages.shoot(draft, rig.picture);
  finish();
  expect([await outcome, await shot]).toEqual(['added', [{ code: 'holdsPdf' }]]);
  expect(rig.app.pages.pending.getState()).toEqual({});
});

test('a PDF that cannot be opened holds nothing up', async () => {
  const { rig, importPdf } = await rigWithPdfs();
  rig.device.platform.pdfs.inspect = () => Promise.reject(new Error('unreadable'));
  await expect(importPdf('gone.pdf')).rejects.toThrow('unreadable');
  await rig.app.pages.settled();
  expect(rig.app.pages.count(draft.id)).toBe(0);
});

test('a PDF that never finishes opening is taken after a while', async () => {
  const { rig, importPdf } = await rigWithPdfs();
  const inspect = (rig.device.platform.pdfs.inspect = jest.fn(() => new Promise(() => {})));
  const outcome = importPdf('endless.pdf');
  await rig.until(() => expect(inspect).toHaveBeenCalled());
  rig.clock.advance(20_000);
  expect(await outcome).toBe('added');
  expect(rig.item(draft.id).pages[0].pdf).toEqual({ name: 'endless.pdf' });
});

const print = (number) => ({
  ...printedPage(
    `Harbor Steel Supply Inc
Invoice Number: ${number}
Thank you for your business. Payment is due within thirty days.
Total Due  $1,234.50`,
  ),
  width: 4000,
  height: 4000,
  turns: 0,
});

/** Each PDF has invoice HS-20411 as its text, and `read` is what the engine makes of its picture. */
function readPdfsWith(rig, read) {
  const { ocr, pdfs } = rig.device.platform;
  const content = async () => print('HS-20411');
  pdfs.open = async () => ({ pageCount: 1, content, draw: () => rig.picture(), close() {} });
  ocr.read = read;
}

test('a PDF whose picture cannot be read goes with its words, and as unchecked', async () => {
  const { rig, importPdf } = await rigWithPdfs();
  readPdfsWith(rig, () => Promise.reject(new Error('out of memory')));
  await importPdf('harbor.pdf');
  await rig.app.recognition.run(draft.id);
  const { fieldValues, pages } = rig.item(draft.id);
  expect([fieldValues.invoiceNumber, pages[0].cardCheck.result]).toEqual(['HS-20411', 'pending']);
  expect(await rig.storedText()).toContain('Payment is due');
});

test('a PDF that is still downloading at Switch user stays with the user who chose it', async () => {
  const { rig } = await rigWithPdfs();
  rig.device.setConnection('wifi');
  const { userId } = rig.app.session.state.getState().account;
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  const choose = async (name) => ({
    ...(await rig.picture()),
    name,
    bytes: 0,
    fetch: () => arrival,
  });
  const importing = rig.app.stacks.importPdfs(draft, [
    await choose('a.pdf'),
    await choose('b.pdf'),
  ]);
  await rig.server.addUser('driver2');
  await rig.app.session.switchUser();
  await rig.signIn('driver2');
  arrive(100);
  expect((await importing).map(({ id }) => rig.item(id).userId)).toEqual([userId, userId]);
});

test("a PDF's own text is suggested at once, and gives way to what its picture shows", async () => {
  const { rig, importPdf } = await rigWithPdfs();
  let show;
  const seen = new Promise((resolve) => (show = resolve));
  readPdfsWith(rig, () => seen);
  await importPdf('harbor.pdf');
  const reading = rig.app.recognition.run(draft.id);
  await rig.until(() => expect(rig.item(draft.id).fieldValues.invoiceNumber).toBe('HS-20411'));
  expect(rig.item(draft.id).pages[0].cardCheck.result).toBe('pending');
  show(print('HS-20417'));
  await rig.until(() => expect(rig.item(draft.id).fieldValues.invoiceNumber).toBe('HS-20417'));
  await reading;
});

test('a PDF that is slow to download holds up its own Save, and no other document', async () => {
  const { rig, importPdf } = await rigWithPdfs();
  await importPdf('old.pdf');
  let arrive;
  const fetch = () => new Promise((resolve) => (arrive = resolve));
  const file = { ...(await rig.picture()), name: 'cloud.pdf', bytes: 0, fetch };
  void rig.app.pages.importPdf(draft, file);
  const typed = { vendor: 'Depot', invoiceNumber: '7', date: rig.today(), amount: '1.00' };
  const saving = rig.app.drafts.save(draft.id, typed);
  let other;
  void rig.save().then((id) => (other = rig.item(id)));
  await rig.until(() => expect(other?.state).toBe('queued')).finally(() => arrive(100));
  await saving;
  expect(rig.item(draft.id)).toMatchObject({ pages: [{ pdf: { name: 'cloud.pdf' } }] });
});
