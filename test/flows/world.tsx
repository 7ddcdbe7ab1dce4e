import { cleanup, configure, render } from '@testing-library/react-native';
import App from '../../App';
import { createPlatform } from '../../src/common/platform';
import { createServices, type Services } from '../../src/common/services';
import type { TestServer } from '../../server/testing';
import { startFaultProxy, type FaultProxy } from '../node/faultProxy';
import { createManualClock, type ManualClock } from '../node/manualClock';
import { onHost } from '../host';
import { phone } from '../phone/phone';

const testing = onHost<typeof import('../../server/testing')>('../server/testing/index.ts');

export const { TEST_PASSWORD } = testing;

/** The real server behind a fault proxy, and the real app on the pretend phone. New for each test. */
export const world = {} as {
  server: TestServer;
  proxy: FaultProxy;
  clock: ManualClock;
  services: Services;
};

export async function launch() {
  world.services = createServices({ ...createPlatform(), clock: world.clock });
  await render(<App services={world.services} />);
}

export async function quit() {
  await cleanup();
  await world.services.stop();
}

configure({ asyncUtilTimeout: 15_000 });
let errors: jest.SpyInstance;

beforeEach(async () => {
  // Real disk and network work ends when it ends, not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  errors = jest.spyOn(console, 'error');
  const server = await testing.startTestServer();
  await server.addUser('driver1');
  const proxy = await startFaultProxy({ target: server.url, ca: server.ca, ...server.tls });
  Object.assign(world, { server, proxy, clock: createManualClock() });
  phone.authorities = [server.ca];
  await launch();
});

afterEach(async () => {
  await quit();
  await world.proxy.stop();
  await world.server.stop();
  const logged = errors.mock.calls;
  errors.mockRestore();
  expect(logged).toEqual([]);
});
