import { until, type Clause } from './rig';

export const deviceClauses: Clause[] = [
  {
    title: 'passwordHasher: gives PBKDF2 with HMAC-SHA-256 of the text as UTF-8',
    observe: async ({ platform }) =>
      (await platform.passwordHasher.derive('contraseña', 'salt', 100)).join(),
    expected:
      '117,32,165,178,2,133,148,203,3,144,3,227,138,152,253,58,234,48,37,181,148,166,19,92,233,245,84,187,16,208,13,188',
  },
  {
    title: 'network: reports the present connection, then each change, until cancelled',
    async observe({ platform, setOnline }) {
      const heard: boolean[] = [];
      const cancel = platform.network.watch((connection) => heard.push(connection !== 'offline'));
      await until(() => heard.length === 1);
      await setOnline(false);
      await until(() => heard.length === 2);
      await setOnline(true);
      await until(() => heard.length === 3);
      cancel();
      await setOnline(false);
      return heard;
    },
    expected: [true, false, true],
  },
  {
    title: 'lifecycle: reports each move out of the foreground and back, until cancelled',
    async observe({ platform, setForeground }) {
      const heard: boolean[] = [];
      const cancel = platform.lifecycle.watch((foreground) => heard.push(foreground));
      await setForeground(false);
      await setForeground(true);
      cancel();
      await setForeground(false);
      return heard;
    },
    expected: [false, true],
  },
  {
    title: 'device: knows its locale and free space, and answers whether data is kept',
    observe: async ({ platform: { device } }) => [
      Intl.getCanonicalLocales(device.locale()).length,
      (await device.freeBytes())! > 1e6,
      typeof (await device.keepData()),
      typeof (await device.openSettings()),
    ],
    expected: [1, true, 'boolean', 'boolean'],
  },
  {
    title: 'snackbar: shows its text as text',
    async observe(rig) {
      rig.platform.snackbar.show('<b>Maximum</b> 20 pages');
      return rig.messagesShown();
    },
    expected: ['<b>Maximum</b> 20 pages'],
  },
  {
    title: 'ids: are distinct version 4 UUIDs in lower case',
    async observe({ platform }) {
      const version4 = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
      const ids = Array.from({ length: 50 }, () => platform.newId());
      return new Set(ids.filter((id) => version4.test(id))).size;
    },
    expected: 50,
  },
];
