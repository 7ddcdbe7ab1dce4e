import { join } from 'node:path';
import sharp from 'sharp';
import { newRig } from '../../../test/faults/rig';
import { drawCardReceipt, measureInk, PLACES } from '../../../test/receipts/drawCardReceipt';
import { drawBar } from '../scan/bars';

const draft = { id: 'draft-1', kind: 'cc_receipt' };
const NUMBER = '5105 1051 0510 5100';

const listCorners = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/** A draft whose number the engine finds once, and misses on every edited page. */
async function findNumberOnce() {
  const rig = await newRig();
  const uri = join(rig.scratch, 'receipt.jpg');
  await sharp(await drawCardReceipt()).toFile(uri);
  const readAs = (text) => async () => ({
    lines: [{ text, box: PLACES.number.map((share) => 1000 * share) }],
    width: 1000,
    height: 1000,
  });
  rig.device.platform.ocr.read = readAs(NUMBER);
  await rig.app.pages.add(draft, [{ uri, release() {} }]);
  await rig.app.recognition.run(draft.id);
  rig.device.platform.ocr.read = readAs('5105 10 0510 51');

  const page = () => rig.item(draft.id).pages[0];
  async function edit(name, ...given) {
    expect(await rig.app.pages[name](draft, page().id, ...given)).toEqual([]);
    await rig.app.recognition.run(draft.id);
    return page().cardCheck.result;
  }
  const ink = (place) => measureInk(join(rig.device.pagesFolder, page().fileName), place);
  const placeBar = (...bar: Parameters<typeof drawBar>) => ({
    corners: drawBar(...bar),
    fileName: page().fileName,
  });
  return { rig, page, edit, ink, placeBar };
}

test('a finding follows its number through crops and turns, though no later reading sees it', async () => {
  const { edit, ink } = await findNumberOnce();
  expect(await edit('crop', listCorners(0.1, 0.3, 0.95, 0.9))).toBe('found');
  expect(await edit('rotate')).toBe('found');
  expect(await edit('crop', 'original')).toBe('found');
  for (let turn = 1; turn < 4; turn++) expect(await edit('rotate')).toBe('found');
  await edit('blackOut');
  expect(await ink(PLACES.number)).toBe(1);
  expect(await ink(PLACES.total)).toBeLessThan(0.4);
});

test('what a later reading makes of a found number is stored without its digits', async () => {
  const { rig, edit } = await findNumberOnce();
  await edit('crop', listCorners(0.005, 0, 1, 1));
  expect(await rig.storedText()).toContain('**** ** **** **');
  expect(await rig.storedText()).not.toContain(' 0510 ');
});

test('a finding goes with a crop that leaves it out, and stays while a part shows', async () => {
  const { edit } = await findNumberOnce();
  expect(await edit('crop', listCorners(0, 0, 0.5, 1))).toBe('found');
  expect(await edit('crop', listCorners(0, 0, 1, 0.4))).toBe('clear');
});

test('a bar by hand follows its tilt, and ends a finding only if it covers the number', async () => {
  const { edit, ink, placeBar } = await findNumberOnce();
  expect(await edit('blackOut', placeBar([0.1, 0.7], [0.9, 0.9], 0.04))).toBe('found');
  const inkAt = (x, y) => ink([x, y, 0.01, 0.01]);
  expect([await inkAt(0.2, 0.72), await inkAt(0.8, 0.87), await inkAt(0.8, 0.72)]).toEqual([
    1, 1, 0,
  ]);

  const [left, top, width, height] = PLACES.number;
  const y = top + height / 2;
  expect(await edit('blackOut', placeBar([left, y], [left + 0.8 * width, y], 0.05))).toBe('clear');
});

test('a bar that was placed before the page was finished covers nothing', async () => {
  const { rig, page, placeBar } = await findNumberOnce();
  const before = page();
  const bar = { ...placeBar([0.1, 0.5], [0.9, 0.5], 0.05), fileName: 'plain.jpg' };
  expect(await rig.app.pages.blackOut(draft, before.id, bar)).toEqual([{ code: 'editFailed' }]);
  expect(page()).toEqual(before);
});
