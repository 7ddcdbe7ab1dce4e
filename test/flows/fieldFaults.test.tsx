import { screen } from '@testing-library/react-native';
import { readdirSync, rmSync } from 'node:fs';
import { inspectBytes, sampleBytes } from '../contract/phoneRig';
import { startFaultProxy } from '../node/faultProxy';
import { openRequests } from '../phone/fakes/blobUtilRequests';
import { trustedCertificate } from '../phone/trustedCertificate';
import { folders, phone, setNetwork } from '../phone/phone';
import { noisyPhoto } from '../phone/pictures';
import { slowLink } from './slowLink';
import * as user from './user';
import { eventually, see, tap } from './user';
import { launch, quit, world } from './world';

const UPLOAD = /^(POST|PATCH) .*\/uploads/;
const DAY_MS = 86_400_000;

async function toggleWifiOnly() {
  await tap('Settings');
  await tap('Wi-Fi only upload', 'switch');
  await tap('Back');
}

/** The banner and the row name the same wait. */
const seeWaitForWifi = () =>
  eventually(() => expect(screen.getAllByText('Waiting for Wi-Fi')).toHaveLength(2));

describe('network types', () => {
  test.each([
    [['cellular', 'vpn', 'unknown'], 'wifi'],
    [['cellular'], 'ethernet'],
  ])('with Wi-Fi only, says why it waits on %j, and sends on %s', async (waitsOn, sendsOn) => {
    await user.signIn();
    await toggleWifiOnly();
    setNetwork('none');
    await user.saveJobPhoto('J-100');
    await user.openOutbox();
    for (const network of waitsOn) {
      await see('You are offline');
      setNetwork(network);
      await seeWaitForWifi();
      setNetwork('none');
    }
    expect(world.proxy.count(UPLOAD)).toBe(0);
    setNetwork(sendsOn);
    await user.arrived(1);
  });

  test('without it, every kind of link sends', async () => {
    await user.signIn();
    for (const [at, network] of ['cellular', 'vpn', 'unknown', 'ethernet', 'wifi'].entries()) {
      setNetwork(network);
      await user.saveJobPhoto(`J-${at}`);
      await user.arrived(at + 1);
    }
  });

  test('leaving Wi-Fi mid-document cancels the upload and keeps the pages that arrived', async () => {
    await user.signIn();
    await toggleWifiOnly();
    const lift = world.proxy.inject(UPLOAD, 'stall', { skip: 1 });
    await user.saveJobPhoto('J-100', 2);
    const refs = () => user.captures()[0].pages.filter((page) => page.uploadedRef);
    await eventually(() => expect([refs().length, world.proxy.count(UPLOAD)]).toEqual([1, 2]));
    setNetwork('cellular');
    await seeWaitForWifi();
    await eventually(() => expect(openRequests()).toBe(0));
    lift();
    setNetwork('wifi');
    const [{ pages }] = await user.arrived(1);
    expect(pages).toHaveLength(2);
    expect(world.proxy.count(UPLOAD)).toBe(3);
  });
});

describe('a weak link', () => {
  test.each([
    ['three pages of 200 kB', 3, 600, 200_000],
    ['a page of 2 MB', 1, 1920, 2_000_000],
  ])('at 64 kbit/s, the first try delivers %s', async (_, count, side, leastBytes) => {
    phone.photos = Array(count).fill(await noisyPhoto(side, side));
    await user.signIn();
    await world.services.settings.update({ imageQuality: 'high' });
    const runUntil = slowLink(64_000);
    await user.saveJobPhoto('J-100', count);
    const seconds = await runUntil(() => /sent|failed/.test(user.captures()[0].state));
    const [{ pages }] = await user.arrived(1);
    expect(pages[0].length).toBeGreaterThan(leastBytes);
    expect(seconds).toBeGreaterThan((count * leastBytes * 8) / 64_000);
    expect(world.proxy.count(UPLOAD)).toBe(count);
  });

  test('a page goes on from where each cut left it', async () => {
    phone.photos = [await noisyPhoto(900, 900)];
    await user.signIn();
    world.proxy.bodies.cutEvery(100_000);
    await user.saveJobPhoto('J-100');
    const [{ pages }] = await user.arrived(1);
    expect(world.proxy.count(/^PATCH/)).toBeGreaterThan(1);
    expect(world.proxy.bodies.carried()).toBeLessThan(1.1 * pages[0].length);
    await eventually(() => expect(readdirSync(`${folders.CacheDir}/uploads`)).toEqual([]));
  });

  test('when the server stops reading, our own timer cancels and the next item goes', async () => {
    await user.signIn();
    world.proxy.inject(UPLOAD, 'stall', { times: 1 });
    await user.saveJobPhoto('J-1');
    await eventually(() => expect(world.proxy.count(UPLOAD)).toBe(1));
    world.clock.advance(31_000);
    await see('1 failed');
    await eventually(() => expect(openRequests()).toBe(0));
    await user.saveJobPhoto('J-2');
    await eventually(async () => {
      expect(await world.server.documents()).toMatchObject([{ fieldValues: { jobNumber: 'J-2' } }]);
    });
  });
});

describe('reaching the server', () => {
  test.each([
    ['untrusted', () => trustedCertificate().finally(() => phone.authorities.pop())],
    ['expired', () => trustedCertificate(['localhost'], Date.now() - 900 * DAY_MS)],
    ['misnamed', () => trustedCertificate(['docs.example.com'])],
  ])('a certificate that is %s is named as the cause', async (_, certificate) => {
    const { url: target, ca } = world.server;
    const front = await startFaultProxy({ target, ca, ...(await certificate()) });
    try {
      await user.connect(front.url);
      await see('Server not reachable');
      expect(screen.getByText(/security certificate/)).toBeOnTheScreen();
      expect(front.seen).toEqual([]);
    } finally {
      await front.stop();
    }
  });

  test('a redirected sign-in is explained, and its target gets no password', async () => {
    const location = `${world.proxy.url}/elsewhere`;
    world.proxy.inject(/sessions/, { status: 307, headers: { location } });
    await user.connect();
    await user.submitSignIn();
    await see(/redirected to another address/);
    expect(world.proxy.count(/elsewhere/)).toBe(0);
  });
});

describe('pictures', () => {
  test('all eight orientations arrive upright, and a broken file spares the batch', async () => {
    const names = [1, 2, 3, 4, 5, 6, 7, 8].map((n) => `orientation-${n}.jpg`);
    names.splice(3, 0, 'notes.jpg');
    phone.gallery = await Promise.all(
      names.map(async (name) => ({ name, bytes: await sampleBytes(name) })),
    );
    await user.signIn();
    await tap('Job photo');
    await tap('Import from gallery');
    await see('notes.jpg is not a picture that can be opened.');
    await tap('OK');
    await tap('Done');
    await user.fill({ 'Job number': 'J-100' });
    await user.save();
    const [{ pages }] = await user.arrived(1);
    const seen = await Promise.all(pages.map(inspectBytes));
    expect(seen.map(({ corners }) => corners).join(' ')).toBe(
      'RGBY GRYB YBGR BYRG RBGY BRYG YGBR GYRB',
    );
    expect(seen.filter(({ hasMetadata }) => hasMetadata)).toEqual([]);
  });

  test('a queued document outlives the app and the wiping of its caches', async () => {
    await user.signIn();
    setNetwork('none');
    await user.saveJobPhoto('J-100');
    await quit();
    expect(readdirSync(folders.CacheDir, { recursive: true }).join()).not.toContain('.jpg');
    expect([...phone.records.values()].join()).not.toContain(folders.DocumentDir);
    rmSync(folders.CacheDir, { recursive: true });
    setNetwork('wifi');
    await launch();
    await user.arrived(1);
  });

  test('a page file that has gone fails the item by name, and nothing is filed', async () => {
    await user.signIn();
    setNetwork('none');
    await user.saveJobPhoto('J-100', 2);
    await world.services.platform.files.remove(user.captures()[0].pages[1].fileName);
    setNetwork('wifi');
    await user.openOutbox();
    await see(/Page 2 is /);
    expect(await world.server.documents()).toHaveLength(0);
  });
});

test('a reinstall does not pick up the token that the keychain kept', async () => {
  await user.signIn();
  await quit();
  expect(phone.keychain.size).toBe(1);
  phone.records.clear();
  await launch();
  await see('Server setup');
  expect(phone.keychain.size).toBe(0);
});
