import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { phoneRig } from '../../../../test/contract/phoneRig';
import { until } from '../../../../test/contract/rig';
import { documentPicker, getDocumentAsync } from '../../../../test/phone/fakes/documentPicker';
import { folders, iosTemporaryFolder, phone } from '../../../../test/phone/phone';
import { fetchUnlessTooLarge, storePdf } from '../../drafts/pdfImport';
import { MAX_PDF_BYTES } from '../../model/limits';
import { toPath } from '../storage/disk';
import { removeLeftoverPictures } from '../storage/leftovers';

const listTemporaryFiles = () =>
  [folders.CacheDir, iosTemporaryFolder]
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile());

describe('a picked PDF', () => {
  const bytes = Buffer.from('%PDF-1.7');
  const pick = async () => (await phoneRig().platform.pdfs.pick({ multiple: false }))[0];
  const store = async (picked) =>
    storePdf(phoneRig().platform, null, { file: await fetchUnlessTooLarge(picked) });

  test.each([false, true])(
    'freezes nothing and leaves no copy (size hidden: %s)',
    async (hidesSize) => {
      documentPicker.files = [{ name: 'June 5%.pdf', bytes, hidesSize }];
      const picked = await pick();
      expect(phone.freezes).toEqual([]);
      expect([picked.name, await picked.fetch()]).toEqual(['June 5%.pdf', bytes.length]);
      expect(readFileSync(toPath(picked.uri))).toEqual(bytes);
      expect(listTemporaryFiles()).toHaveLength(1);
      picked.release();
      await until(() => listTemporaryFiles().length === 0);
    },
  );

  test('whose size was hidden is refused by its true size', async () => {
    documentPicker.files = [
      {
        name: 'a.pdf',
        bytes: Buffer.alloc(MAX_PDF_BYTES + 1),
        hidesSize: true,
      },
    ];
    expect(await store(await pick())).toBe('tooLarge');
  });

  test('is not downloaded if it is over the limit', async () => {
    documentPicker.files = [{ name: 'plans.pdf', bytes: Buffer.alloc(MAX_PDF_BYTES + 1) }];
    const picked = await pick();
    expect(await store(picked)).toBe('tooLarge');
    // iOS has made its copy before the app hears of the file.
    expect(listTemporaryFiles()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
    picked.release();
    await until(() => listTemporaryFiles().length === 0);
  });

  test('leaves no part of itself on a full disk', async () => {
    documentPicker.files = [{ name: 'a.pdf', bytes }];
    const picked = await pick();
    phone.diskFull = true;
    await Promise.allSettled([picked.fetch()]);
    picked.release();
    await until(() => listTemporaryFiles().length === 0);
  });

  test('that an earlier launch left goes at the next', async () => {
    documentPicker.files = [{ name: 'a.pdf', bytes }];
    await getDocumentAsync({});
    await removeLeftoverPictures();
    expect(listTemporaryFiles()).toEqual([]);
  });
});
