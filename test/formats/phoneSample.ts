import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileNamesOf } from '../../src/common/model/capture';
import { newRig } from '../faults/rig';

export async function readPhoneSample(name) {
  return JSON.parse(await readFile(join(__dirname, name, 'stored.json'), 'utf8'));
}

/** Launches the app offline on a copy of the sample, soon after the time that `writtenAt` gives. */
export async function openPhoneSample(name, writtenAt) {
  const { records, secret } = await readPhoneSample(name);
  const rig = await newRig({ signedIn: false });
  rig.clock.jump(Date.parse(writtenAt(records)) + 10_000 - rig.clock.now());
  await rig.relaunch(async ({ platform, pagesFolder, setConnection }) => {
    setConnection('offline');
    const texts = Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);
    await platform.records.setMany(Object.fromEntries(texts));
    await platform.secrets.set(JSON.stringify(secret));
    await cp(join(__dirname, name, 'pages'), pagesFolder, { recursive: true });
  });
  return { rig, records, opened: [...rig.app.captures.state.getState().all.values()] };
}

export async function expectSessionAndFilesKept({ rig, records, opened }) {
  const { server, account, access } = rig.app.session.state.getState();
  expect({ server, account, access }).toEqual({
    server: records.server.value,
    account: records.account.value,
    access: 'granted',
  });
  expect(await rig.app.session.lists()).toEqual({ jobs: [{ value: '0042', label: 'Depot roof' }] });
  expect(new Set(await rig.files())).toEqual(new Set(opened.flatMap(fileNamesOf)));
}
