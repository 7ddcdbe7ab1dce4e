import { join } from 'node:path';
import sharp from 'sharp';
import { longPaperOnTable, paperOnTable } from '../../../test/contract/paperDrawings';
import { newRig, SECOND } from '../../../test/faults/rig';
import { fileNamesOfPage } from '../model/page';
import { WHOLE } from '../scan/geometry';

const draft = { id: 'draft-1', kind: 'cc_receipt' };
const pagesOf = (rig) => rig.item(draft.id).pages;
const line = (text, top, left = 190) => ({ text, box: [left, top, 220, 24] });
const RECEIPT = [
  line('HILLTOP HARDWARE', 200),
  line('TAX 3.15', 400),
  line('TOTAL 42.50', 440),
  line('Thank you', 480),
];
const reading = (lines) => ({ lines, width: 600, height: 800 });
const RED_SPOT = '<circle cx="210" cy="640" r="14" fill="red"/>';

/** `read` stands in for the engine. */
async function addPaper(
  svg = paperOnTable(),
  read = async () => reading(RECEIPT),
  prepare = (_rig) => {},
) {
  const rig = await newRig();
  const engine = jest.fn(read);
  rig.device.platform.ocr.read = engine;
  const uri = join(rig.scratch, 'photo.jpg');
  await sharp(Buffer.from(svg)).jpeg().toFile(uri);
  prepare(rig);
  expect(await rig.app.pages.add(draft, [{ uri, release() {} }])).toEqual([]);
  return Object.assign(rig, { engine, read: () => rig.app.recognition.run(draft.id) });
}

async function save(rig) {
  const typed = { date: rig.today(), merchant: 'Depot', total: '40.00', jobNumber: '7' };
  expect(await rig.app.drafts.save(draft.id, typed)).toEqual({ outcome: 'saved' });
}

async function expectOnlyNamedFiles(rig) {
  expect(new Set(await rig.files())).toEqual(new Set(pagesOf(rig).flatMap(fileNamesOfPage)));
}

/** Where the first page's red spot is, as fractions of the page, if it shows. */
async function findRedSpot(rig) {
  const [jpeg] = await rig.pageBytes(draft.id);
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  for (let at = 0; at < data.length; at += 3) {
    if (data[at] > 200 && data[at + 1] < 70)
      return [((at / 3) % info.width) / info.width, at / 3 / info.width / info.height];
  }
  return undefined;
}

const withContent = (svg, content) => svg.replace('</svg>', `${content}</svg>`);

test('a page is read once, from the shutter, and suggests nothing until it is asked to', async () => {
  const rig = await addPaper();
  expect(pagesOf(rig)).toMatchObject([{ widthPx: 600, heightPx: 800 }]);
  await rig.app.recognition.findText(draft.id);
  const [page] = pagesOf(rig);
  expect(page.widthPx / page.heightPx).toBeLessThan(0.68);
  expect([page.cardCheck.result, rig.item(draft.id).fieldValues]).toEqual(['clear', {}]);
  await rig.read();
  expect(rig.item(draft.id).fieldValues).toMatchObject({ total: '42.50', tax: '3.15' });
  expect(rig.engine).toHaveBeenCalledTimes(1);
  await expectOnlyNamedFiles(rig);
});

test('text that lies beyond the paper is on the page', async () => {
  const note = '<rect x="280" y="20" width="8" height="8" fill="red"/>';
  const [without, withText] = [RECEIPT, [line('Job 1042', 12), ...RECEIPT]];
  const shows = async (lines) => {
    const rig = await addPaper(withContent(paperOnTable(), note), async () => reading(lines));
    await rig.read();
    return (await findRedSpot(rig)) !== undefined;
  };
  expect([await shows(without), await shows(withText)]).toEqual([false, true]);
});

test('a card number that only the whole photo shows is found on the page', async () => {
  const small = (text, top) => ({ text, box: [190, top, 220, 10] });
  const readings = ['5105 1051 0510 5100', '5105 10 0510 51'];
  const rig = await addPaper(paperOnTable(), async () =>
    reading([...RECEIPT.map(({ text, box }) => small(text, box[1])), small(readings.shift(), 520)]),
  );
  await rig.read();
  expect(rig.engine).toHaveBeenCalledTimes(2);
  expect(pagesOf(rig)[0].cardCheck).toMatchObject({ result: 'found', boxes: [expect.anything()] });
  expect(await rig.storedText()).not.toContain(' 0510 ');
});

describe('paper that was photographed upside down', () => {
  const svg = withContent(paperOnTable(), RED_SPOT);

  test('is turned upright, and stays so through a crop by hand', async () => {
    const rig = await addPaper(svg, async (_, turns) => reading(turns === 2 ? RECEIPT : []));
    await rig.read();
    expect((await findRedSpot(rig)).map(Math.round)).toEqual([1, 0]);
    await rig.app.pages.crop(draft, pagesOf(rig)[0].id, WHOLE);
    expect((await findRedSpot(rig)).map(Math.round)).toEqual([1, 0]);
  });

  test('is not turned again if the user was quicker', async () => {
    const rig = await addPaper(svg);
    for (let turn = 0; turn < 2; turn++) await rig.app.pages.rotate(draft, pagesOf(rig)[0].id);
    await rig.read();
    const [page] = pagesOf(rig);
    expect(page.widthPx / page.heightPx).toBeLessThan(0.68);
    expect((await findRedSpot(rig)).map(Math.round)).toEqual([1, 0]);
  });
});

test('Save does not wait for the reading, and the checked crop is what goes', async () => {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const rig = await addPaper(paperOnTable(), () => answered);
  void rig.read();
  await save(rig);
  answer(reading(RECEIPT));
  const [page] = (await rig.reaches(draft.id, 'sent')).pages;
  expect(page.widthPx / page.heightPx).toBeLessThan(0.68);
  expect(await rig.files()).toHaveLength(2);
});

test('paper that cannot be read goes uncut', async () => {
  const rig = await addPaper(paperOnTable(), () => Promise.reject(new Error('No engine')));
  await save(rig);
  await rig.until(() => {
    if (rig.item(draft.id).state === 'queued') rig.clock.advance(SECOND);
    expect(rig.item(draft.id).state).toBe('sent');
  });
  expect(pagesOf(rig)).toMatchObject([{ widthPx: 600, heightPx: 800 }]);
  expect(await rig.files()).toHaveLength(2);
});

test('a saved page that the phone will not draw goes uncut', async () => {
  const rig = await addPaper(paperOnTable(), async () =>
    reading([line('Job 1042', 12), ...RECEIPT]),
  );
  const open = jest.fn(() => new Promise(() => {}));
  rig.device.platform.pixels.open = open;
  await save(rig);
  await rig.until(() => expect(open).toHaveBeenCalled());
  rig.clock.advance(10 * SECOND);
  expect((await rig.reaches(draft.id, 'sent')).pages).toMatchObject([{ widthPx: 600 }]);
});

test('a saved page does not wait for the scan of a later draft', async () => {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const rig = await addPaper(paperOnTable(), () => answered);
  await save(rig);
  let refuse;
  const undrawn = new Promise((_, reject) => (refuse = reject));
  const open = (rig.device.platform.pixels.open = jest.fn(() => undrawn));
  void rig.draft();
  await rig.until(() => expect(open).toHaveBeenCalled());
  answer(reading(RECEIPT));
  await rig.reaches(draft.id, 'sent').finally(() => refuse(new Error('Not drawn')));
});

test('paper whose reading cannot be checked is still sent', async () => {
  const rig = await addPaper(paperOnTable(), async () => reading([{ text: 'TOTAL 42.50' }]));
  await save(rig);
  await rig.until(() => {
    if (rig.item(draft.id).state === 'queued') rig.clock.advance(SECOND);
    expect(rig.item(draft.id).state).toBe('sent');
  });
});

test('a page is kept when there is no room for its original', async () => {
  const rig = await addPaper(
    paperOnTable(),
    undefined,
    ({
      device: {
        platform: { files },
      },
    }) => {
      const { keep } = files;
      files.keep = () => ((files.keep = keep), Promise.reject(new Error('Disk full')));
    },
  );
  await rig.read();
  expect(pagesOf(rig)).toMatchObject([
    { cardCheck: { result: 'clear' }, original: { widthPx: 600 } },
  ]);
  await expectOnlyNamedFiles(rig);
});

describe('long paper', () => {
  const addLongPaper = (prepare) =>
    addPaper(longPaperOnTable(), async () => ({ lines: [] }), prepare);
  const widths = (rig) => pagesOf(rig).map((page) => page.widthPx);

  test('keeps its width through a kill just after its thumbnail shows', async () => {
    const rig = await addLongPaper(({ app, device: { platform } }) =>
      app.captures.state.subscribe(() => {
        platform.records.setMany = () => Promise.reject(new Error('Killed'));
      }),
    );
    await rig.relaunch();
    await rig.app.pages.resume(draft);
    await rig.read();
    expect(widths(rig).length).toBeGreaterThan(1);
    expect(Math.min(...widths(rig))).toBeGreaterThanOrEqual(600);
    await expectOnlyNamedFiles(rig);
  });

  test.each(['rotate', 'crop'])(
    'a part that is deleted during a %s stays deleted',
    async (edit) => {
      const rig = await addLongPaper();
      await rig.read();
      const [first, second] = pagesOf(rig);
      const { files } = rig.device.platform;
      const { keep } = files;
      let removing;
      files.keep = (...given) =>
        (removing ??= rig.app.pages.remove(draft.id, first.id)).then(() => keep(...given));
      const left = pagesOf(rig).length - 1;
      await rig.app.pages[edit](draft, second.id, second.original.corners);
      expect(pagesOf(rig)).toHaveLength(left);
      await expectOnlyNamedFiles(rig);
    },
  );

  test('keeps its width in a crop by hand, and a deleted part stays deleted', async () => {
    const rig = await addLongPaper();
    await rig.read();
    const before = widths(rig);
    const [{ id, original }] = pagesOf(rig);
    await rig.app.pages.crop(draft, id, original.corners);
    expect(widths(rig)).toEqual(before);

    await rig.app.pages.remove(draft.id, pagesOf(rig)[0].id);
    const [first, ...others] = pagesOf(rig);
    expect(await rig.app.pages.crop(draft, first.id, first.original?.corners ?? WHOLE)).toEqual([]);
    expect(pagesOf(rig)).toEqual([
      expect.objectContaining({ widthPx: first.widthPx, part: first.part }),
      ...others,
    ]);
    await expectOnlyNamedFiles(rig);
  });
});
