import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { expect } from '@playwright/test';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { Options, ServiceBuilder } from 'selenium-webdriver/firefox';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import which from 'which';

const HOST = '127.0.0.1';

export interface Launch {
  /** A scratch folder. */
  folder: string;
  /** The PEM of the server's authority. */
  ca: string;
  /** Registers what ends a program. */
  onEnd(end: () => unknown): void;
}

export interface Browser {
  /** Says what to install, for each program that is missing. */
  listMissing(): string[];
  launch(launch: Launch): Promise<WebDriver>;
}

const find = (...commands: string[]) =>
  commands.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0];

const findFirefox = () => find('firefox-esr', 'firefox');

/** Debian keeps it with the library, and not on the PATH. */
const findMiniBrowser = () =>
  (existsSync('/usr/lib') ? readdirSync('/usr/lib') : [])
    .map((folder) => path.join('/usr/lib', folder, 'webkit2gtk-4.1/MiniBrowser'))
    .find(existsSync) ?? find('MiniBrowser');

const listAbsent = (programs: Record<string, unknown>) =>
  Object.keys(programs).filter((advice) => !programs[advice]);

const firefox: Browser = {
  listMissing: () =>
    listAbsent({
      'Firefox and certutil: apt-get install firefox-esr libnss3-tools':
        findFirefox() && find('certutil'),
      'geckodriver, on the PATH: micromamba install -c conda-forge geckodriver':
        find('geckodriver'),
    }),

  async launch({ folder, ca, onEnd }) {
    const profile = path.join(folder, 'firefox');
    mkdirSync(profile);
    const trust = ['-A', '-a', '-n', 'ca', '-t', 'C,,', '-d', `sql:${profile}`];
    execFileSync(find('certutil')!, trust, { input: ca });
    const options = new Options()
      .setBinary(findFirefox()!)
      .setPreference('media.navigator.streams.fake', true)
      .setPreference('media.navigator.permission.disabled', true);
    options.addArguments('-headless', '-profile', profile);
    const driver = await new Builder()
      .forBrowser('firefox')
      .setFirefoxOptions(options)
      .setFirefoxService(new ServiceBuilder(find('geckodriver')))
      .build();
    onEnd(() => driver.quit());
    return driver;
  },
};

/** Starts a program in a process group of its own, and waits until it listens. */
async function startListener(command: string[], port: number, { onEnd }: Launch, env = {}) {
  const options = { env: { ...process.env, ...env }, detached: true, stdio: 'ignore' } as const;
  const child = spawn(command[0]!, command.slice(1), options);
  onEnd(() => process.kill(-child.pid!));
  await expect(async () => {
    const socket = connect(port, HOST);
    await once(socket, 'connect').finally(() => socket.destroy());
  }, `${command[0]} did not start`).toPass({ timeout: 60_000 });
}

// Without its optional StorageAPI features, it lacks what Safari 16 lacks and more.
const webkit: Browser = {
  listMissing: () =>
    listAbsent({
      'WebKitGTK: apt-get install webkit2gtk-driver glib-networking gstreamer1.0-plugins-good':
        find('WebKitWebDriver') && findMiniBrowser(),
      'A display and a session bus: apt-get install xvfb xauth dbus-x11':
        find('xvfb-run') && find('dbus-run-session'),
    }),

  async launch(launch) {
    const browserPort = await findFreePort(HOST);
    const browser = [
      ...['xvfb-run', '-a', '-s', '-screen 0 1280x1200x24', 'dbus-run-session', '--'],
      ...[findMiniBrowser()!, '--automation', '--geometry=600x1000'],
      ...['--enable-media-stream=true', '--enable-mock-capture-devices=true'],
    ];
    await startListener(browser, browserPort, launch, {
      WEBKIT_INSPECTOR_SERVER: `${HOST}:${browserPort}`,
      WEBKIT_DISABLE_DMABUF_RENDERER: '1',
      JSC_useSharedArrayBuffer: '1',
    });
    const port = await findFreePort(HOST);
    const driver = ['WebKitWebDriver', `--port=${port}`, `--target=${HOST}:${browserPort}`];
    await startListener(driver, port, launch);
    return new Builder()
      .usingServer(`http://${HOST}:${port}`)
      .withCapabilities({ browserName: 'MiniBrowser', acceptInsecureCerts: true })
      .build();
  },
};

export const BROWSERS: Record<string, Browser> = { webkit, firefox };
