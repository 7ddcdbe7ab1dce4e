import { join } from 'node:path';
import sharp from 'sharp';
import { longScreenshot, paperOnTable } from '../../../test/contract/paperDrawings';
import { newRig } from '../../../test/faults/rig';
import { withPage } from '../model/page';
import { continuedPages, fileNamesOfPage } from '../model/page';
import { drawBar } from '../scan/bars';
import { toDay } from '../utils/days';

const draft = { id: 'draft-1', kind: 'ap_receiver' };
const fields = { vendor: 'Example Concrete', poNumber: '7', receivedDate: toDay(Date.now()) };
const pagesOf = (rig) => rig.item(draft.id).pages;
const sizeOf = ({ widthPx, heightPx }) => [widthPx, heightPx];
const pathOf = (rig, name) => join(rig.device.pagesFolder, name);

async function pictureOf(rig, svg, change = (picture) => picture) {
  const uri = join(rig.scratch, `${Math.random()}.png`);
  await change(sharp(Buffer.from(svg))).toFile(uri);
  return { uri, release: jest.fn() };
}

async function withPaper(svg = paperOnTable(), change = undefined) {
  const rig = await newRig();
  expect(await rig.app.pages.add(draft, [await pictureOf(rig, svg, change)])).toEqual([]);
  await rig.app.recognition.findText(draft.id);
  return rig;
}

async function expectOnlyNamedFiles(rig) {
  const named = new Set(pagesOf(rig).flatMap(fileNamesOfPage));
  expect(new Set(await rig.files())).toEqual(named);
}

test('paper is cropped, and its original is sharper than a page, has no metadata, and lasts until Save', async () => {
  const rig = await withPaper(paperOnTable(1800), (it) => it.withExif({ IFD0: { Artist: 'me' } }));
  const [page] = pagesOf(rig);
  expect(page.widthPx / page.heightPx).toBeLessThan(0.68);
  const { width, exif } = await sharp(pathOf(rig, page.original.fileName)).metadata();
  expect([width, exif, page.unfinished]).toEqual([1800, undefined, undefined]);
  await expectOnlyNamedFiles(rig);

  rig.device.setConnection('offline');
  expect(await rig.app.drafts.save(draft.id, fields)).toEqual({ outcome: 'saved' });
  expect(await rig.files()).toHaveLength(2);
});

test('the original and corners by hand keep a turn, and a turn keeps every pixel', async () => {
  const rig = await withPaper();
  const edit = async (name, ...more) => {
    expect(await rig.app.pages[name](draft, pagesOf(rig)[0].id, ...more)).toEqual([]);
    return sizeOf(pagesOf(rig)[0]);
  };
  const upright = sizeOf(pagesOf(rig)[0]);
  expect(await edit('rotate')).toEqual(upright.reverse());
  expect(await edit('crop', 'original')).toEqual([800, 600]);
  const leftHalf = [
    [0, 0],
    [0.5, 0],
    [0.5, 1],
    [0, 1],
  ];
  const [width, height] = await edit('crop', leftHalf);
  expect(width / height).toBeCloseTo(800 / 300, 1);
  await expectOnlyNamedFiles(rig);
});

test('a page made on high keeps its pixels when it is turned on standard', async () => {
  const rig = await newRig();
  await rig.app.settings.update({ imageQuality: 'high' });
  await rig.app.pages.add({ ...draft, kind: 'job_photo' }, [await rig.picture(3000, 100)]);
  await rig.app.settings.update({ imageQuality: 'standard' });
  await rig.app.pages.rotate(draft, pagesOf(rig)[0].id);
  expect(sizeOf(pagesOf(rig)[0])).toEqual([100, 3000]);
});

test('a job photo stays as taken', async () => {
  const rig = await newRig();
  await rig.app.pages.add({ ...draft, kind: 'job_photo' }, [await pictureOf(rig, paperOnTable())]);
  expect([sizeOf(pagesOf(rig)[0]), await rig.files()]).toEqual([
    [600, 800],
    [expect.any(String), expect.any(String)],
  ]);
});

test('long paper is split in its place, keeps its width, and stays within 20 pages', async () => {
  const rig = await newRig();
  const long = () => pictureOf(rig, longScreenshot());
  await rig.app.pages.add(draft, [await long(), await rig.picture()]);
  expect(pagesOf(rig).map((page) => page.widthPx)).toEqual([500, 500, 500, 500, 90]);
  expect(continuedPages(pagesOf(rig))).toEqual([2, 3, 4]);

  const small = await Promise.all(Array.from({ length: 12 }, () => rig.picture()));
  await rig.app.pages.add(draft, [await long(), ...small]);
  expect(pagesOf(rig)).toHaveLength(20);
  await expectOnlyNamedFiles(rig);
});

test('where scanning fails, the plain page is stored and can be turned', async () => {
  const rig = await newRig();
  rig.device.platform.pixels.open = () => Promise.reject(new Error('No graphics'));
  expect(await rig.app.pages.add(draft, [await pictureOf(rig, paperOnTable())])).toEqual([]);
  await rig.app.recognition.findText(draft.id);
  expect(pagesOf(rig)[0].unfinished).toBeUndefined();
  expect(await rig.app.pages.rotate(draft, pagesOf(rig)[0].id)).toEqual([]);
  expect(sizeOf(pagesOf(rig)[0])).toEqual([800, 600]);
});

test('a shot taken during a scan is stored before that scan ends, and both are scanned', async () => {
  const rig = await newRig();
  const [first, second] = [
    await pictureOf(rig, paperOnTable()),
    await pictureOf(rig, paperOnTable()),
  ];
  const { pixels } = rig.device.platform;
  const { open } = pixels;
  pixels.open = (picture) => {
    pixels.open = open;
    void rig.app.pages.shoot(draft, async () => second);
    return open(picture);
  };
  const states = new Set();
  rig.app.captures.state.subscribe(() =>
    states.add(String(pagesOf(rig).map((page) => (page.fingerprint ? 'scanned' : 'plain')))),
  );
  await rig.app.pages.add(draft, [first]);
  await rig.app.pages.settled();
  expect([...states]).toEqual(['plain', 'plain,plain', 'scanned,plain', 'scanned,scanned']);
  await expectOnlyNamedFiles(rig);
});

test('a page that was being scanned at a kill is finished afterwards', async () => {
  const rig = await newRig();
  const picture = await pictureOf(rig, paperOnTable());
  const { pixels, records } = rig.device.platform;
  const killed = () => Promise.reject(new Error('Killed'));
  pixels.open = () => (records.setMany = killed)();
  await rig.app.pages.add(draft, [picture]);
  await rig.relaunch();
  expect(pagesOf(rig)).toMatchObject([{ widthPx: 600, unfinished: true }]);
  await rig.app.pages.resume(draft);
  await rig.app.recognition.findText(draft.id);
  expect(pagesOf(rig)[0].widthPx / pagesOf(rig)[0].heightPx).toBeLessThan(0.68);
  await expectOnlyNamedFiles(rig);
});

test('Save asks about a blurred page until it is kept', async () => {
  const rig = await withPaper(paperOnTable(), (picture) => picture.blur(7));
  const save = () => rig.app.drafts.save(draft.id, fields);
  expect(await save()).toEqual({ outcome: 'unreadablePage', pageIndex: 0 });
  await rig.app.pages.keepAnyway(draft.id, pagesOf(rig)[0].id);
  expect(await save()).toEqual({ outcome: 'saved' });
});

test('blacking out follows a turn, and leaves no earlier file', async () => {
  const rig = await withPaper();
  const found = {
    cardCheck: { result: 'found', boxes: [drawBar([0.07, 0.15], [0.93, 0.15], 0.16)] },
  };
  await rig.app.captures.update(draft.id, (it) => withPage(it, it.pages[0].id, found));
  await rig.app.pages.rotate(draft, pagesOf(rig)[0].id);
  const before = await rig.files();
  expect(await rig.app.pages.blackOut(draft, pagesOf(rig)[0].id)).toEqual([]);

  const after = await rig.files();
  expect(after.filter((name) => before.includes(name))).toEqual([]);
  expect(after).toHaveLength(2);
  for (const name of after) {
    const grid = sharp(pathOf(rig, name)).resize(10, 10, { fit: 'fill', kernel: 'nearest' });
    const levels = await grid.greyscale().raw().toBuffer();
    const column = [1, 2, 3, 4, 5, 6, 7, 8].map((row) => levels[row * 10 + 8]);
    expect(Math.max(...column)).toBeLessThan(25);
  }
  expect(pagesOf(rig)[0].cardCheck.result).toBe('pending');
});
