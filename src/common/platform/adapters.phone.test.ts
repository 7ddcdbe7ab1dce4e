import { existsSync, readdirSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import { inspectBytes, phoneRig, sampleBytes } from '../../../test/contract/phoneRig';
import { encode, until } from '../../../test/contract/rig';
import { temporaryFolder, writeShot, writeToCache } from '../../../test/phone/fakes/cache';
import { folders, phone, setAppState, setNetwork } from '../../../test/phone/phone';
import { toPath, toUri } from './storage/disk';
import { removeLeftoverPictures } from './storage/leftovers';
import { logUncaughtErrors } from './system/uncaught';

// What only the phone's twins must do. What they share with the browser's is in test/contract.

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

test('a page that meets a full disk leaves nothing behind, and can be kept later', async () => {
  const rig = phoneRig();
  const { page } = await encode(rig, 'gps.jpg');
  phone.diskFull = true;
  await expect(rig.platform.files.keep(page, 'a.jpg')).rejects.toThrow('No space left');
  expect(filesUnder(folders.DocumentDir)).toEqual([]);
  phone.diskFull = false;
  await rig.platform.files.keep(page, 'a.jpg');
  expect(await rig.platform.files.list()).toEqual(['a.jpg']);
});

test("a picked file's path comes back from its URI, whatever its name held", () => {
  const path = '/cache/7. #12, A&B 5%';
  expect(toPath('file:///cache/7.%20%2312%2C%20A%26B%205%25')).toBe(path);
  expect(toPath(`file://${new URL(toUri(path)).pathname}`)).toBe(path);
});

test('iOS marks the pages and the database as not for backup', async () => {
  await phoneRig().platform.files.list();
  const marked = [
    `${folders.DocumentDir}/captures`,
    `${folders.LibraryDir}/Application Support/async-storage`,
  ];
  expect(phone.excludedFromBackup).toEqual(Platform.OS === 'ios' ? marked : []);
});

test('encoding and reading hold no bitmap or temporary file afterwards, even on failure', async () => {
  const rig = phoneRig();
  const { page, thumbnail } = await encode(rig, 'gps.jpg');
  await expect(encode(rig, 'notes.jpg')).rejects.toThrow();
  await rig.platform.ocr.read(page, 1);
  phone.textLines = new Error('Text recognition failed');
  await expect(rig.platform.ocr.read(page, 0)).rejects.toThrow('Text recognition failed');
  page.release();
  thumbnail.release();
  await until(() => filesUnder(folders.CacheDir).length === 0);
  expect(phone.imagesInMemory).toBe(0);
});

test('ML Kit gets the picture turned, and its lines keep their corners', async () => {
  const rig = phoneRig();
  const corner = (x, y) => ({ x, y });
  phone.textLines = [
    {
      text: 'TOTAL',
      frame: { left: 1, top: 2, width: 30, height: 8 },
      cornerPoints: [corner(1, 2), corner(31, 3), corner(31, 10), corner(1, 9)],
    },
    { text: 'no position' },
  ];
  const { lines } = await rig.platform.ocr.read(await rig.sample('gps.jpg'), 1);
  expect(lines).toMatchObject([{ text: 'TOTAL', box: [1, 2, 30, 8] }]);
  expect(lines[0].corners.flat()).toEqual([1, 2, 31, 3, 31, 10, 1, 9]);
  expect(await inspectBytes(phone.picturesRead[0])).toMatchObject({ corners: 'BRYG' });
});

test('ML Kit’s words place the characters of their line', async () => {
  const rig = phoneRig();
  const word = (text, left, right) => ({
    text,
    cornerPoints: [
      { x: left, y: 0 },
      { x: right, y: 0 },
      { x: right, y: 9 },
      { x: left, y: 9 },
    ],
  });
  const frame = { left: 100, top: 0, width: 100, height: 9 };
  const elements = [word('No', 100, 120), word('41', 160, 200)];
  phone.textLines = [{ ...word('No 41', 100, 200), frame, elements }];
  const { lines } = await rig.platform.ocr.read(await rig.sample('gps.jpg'), 0);
  expect(lines[0].centres).toEqual([0.05, 0.15, 0.25, 0.7, 0.9].map((it) => expect.closeTo(it)));
});

test('the gallery allows as many pictures as were asked for, and its copies go when released', async () => {
  const bytes = await sampleBytes('gps.jpg');
  phone.gallery = Array.from({ length: 9 }, (_, at) => ({ name: `${at}.jpg`, bytes }));
  const { pictures } = await phoneRig().platform.gallery.pick(8);
  expect(pictures).toHaveLength(8);
  for (const picture of pictures) picture.release();
  await until(() => filesUnder(temporaryFolder).length === 0);
});

test('the temporary pictures of a killed app go at the next launch, and nothing else', async () => {
  const rig = phoneRig();
  const bytes = await sampleBytes('gps.jpg');
  phone.gallery = [{ name: 'gps.jpg', bytes }];
  await rig.platform.gallery.pick(1);
  writeShot(bytes);
  await rig.platform.files.keep((await encode(rig, 'gps.jpg')).page, 'a.jpg');
  const foreign = writeToCache('fonts', bytes);

  await removeLeftoverPictures();

  const left = new Set(
    [folders.CacheDir, temporaryFolder].flatMap(filesUnder).map(({ name }) => name),
  );
  expect([...left]).toEqual([foreign.split('/').pop()]);
  expect(await rig.platform.files.list()).toEqual(['a.jpg']);
});

test('a request leaves no listener behind, whether it ends or is cancelled', async () => {
  setNetwork('none');
  const request = () => BlobUtil.fetch('GET', 'https://localhost/');
  await expect(request()).rejects.toThrow('offline');
  const cancelled = request();
  cancelled.cancel();
  const counts = ['Progress', 'Progress-upload', 'State', 'Expire', 'ServerPush'].map((event) =>
    DeviceEventEmitter.listenerCount(`ReactNativeBlobUtil${event}`),
  );
  expect(counts).toEqual([0, 0, 0, 0, 0]);
  await expect(cancelled).rejects.toThrow('canceled');
});

test("releasing never deletes the user's own photo", async () => {
  const original = writeToCache('DCIM', await sampleBytes('gps.jpg'));
  jest.spyOn(ImagePicker, 'openPicker').mockResolvedValueOnce([{ path: `file://${original}` }]);
  const { pictures } = await phoneRig().platform.gallery.pick(1);
  pictures[0].release();
  await new Promise(setImmediate);
  expect(existsSync(original)).toBe(true);
});

test.each([
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_CANNOT_SAVE_IMAGE', 'unreadable'],
])('the picker failing with %s is %s', async (code, outcome) => {
  phone.gallery = code;
  expect(await phoneRig().platform.gallery.pick(1)).toEqual({ outcome });
});

test('a failed reading of free space is unknown, not low', async () => {
  phone.freeBytes = null;
  expect(await phoneRig().platform.device.freeBytes()).toBeNull();
});

test('watching the network asks nothing of the internet, and reports real changes only', async () => {
  const ping = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const heard = [];
  const cancel = phoneRig().platform.network.watch((connection) => heard.push(connection));
  await until(() => heard.length > 0);
  for (const type of ['wifi', 'ethernet', 'cellular', 'vpn', 'none', 'unknown']) setNetwork(type);
  cancel();
  expect(heard).toEqual(['wifi', 'wired', 'other', 'offline', 'other']);
  expect(ping).not.toHaveBeenCalled();
});

test('a change of network that was never reported is noticed on return to the app', async () => {
  const heard = [];
  const cancel = phoneRig().platform.network.watch((connection) => heard.push(connection));
  await until(() => heard.length > 0);
  phone.network = 'cellular';
  setAppState('active');
  await until(() => heard.length > 1);
  cancel();
  expect(heard).toEqual(['wifi', 'other']);
});

test('a fatal error is stored in the log before it ends the app', async () => {
  const before = ErrorUtils.getGlobalHandler();
  const storedAtTheEnd = await new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(phone.records.get('log')));
    logUncaughtErrors(phoneRig().platform.log);
    ErrorUtils.reportFatalError(new TypeError('Broken'));
  });
  ErrorUtils.setGlobalHandler(before);
  expect(storedAtTheEnd).toContain('TypeError: Broken');
});
