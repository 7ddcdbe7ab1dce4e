import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listFileNames } from '../../src/common/model/capture';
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
    // The sample's address may be anyone's by now.
    platform.http = () => Promise.reject(new Error('No signal'));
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
  expect(new Set(await rig.files())).toEqual(new Set(opened.flatMap(listFileNames)));
}

/** A capture under the names of formats 1 and 2, to compare with what they stored. */
export function toOlderNames({ pages, mayHaveArrived, ...capture }) {
  const toBox = ([[left, top], , [right, bottom]]) =>
    [left, top, right - left, bottom - top].map((share) => Number(share.toFixed(9)));
  const toOlderPage = ({ fileName, thumbnailName, cardCheck, unreadable, original, ...page }) => ({
    ...page,
    localUri: fileName,
    thumbnailUri: thumbnailName,
    cardCheck: cardCheck?.result,
    failedReadings: cardCheck?.failedReadings || undefined,
    cardBoxes: cardCheck?.boxes?.map(toBox),
    // It went without saying on a page that was yet to be read.
    awaitsSuggestions: cardCheck?.result === 'pending' ? undefined : page.awaitsSuggestions,
    unreadable: unreadable?.flaw,
    original: original && { ...original, fileName: undefined, localUri: original.fileName },
  });
  const doubt = { thisVersion: 'unanswered', earlierVersion: 'edited' }[mayHaveArrived];
  return { ...capture, doubt, pages: pages.map(toOlderPage) };
}

/** Without the fields that older formats kept in states where they meant nothing. */
export function dropLeftovers(stored) {
  const isSettled = stored.state === 'sent' || stored.state === 'deleted';
  return {
    ...stored,
    ...((isSettled || stored.state === 'draft') && { automaticRetries: undefined }),
    ...(isSettled && { uploadBegun: undefined }),
    pages: stored.pages.map((it) => ({
      ...it,
      awaitsSuggestions: it.awaitsSuggestions || undefined,
    })),
  };
}
