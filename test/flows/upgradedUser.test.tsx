import { phone } from '../phone/phone';
import * as user from './user';
import { launch, quit, world } from './world';

test('a user from 1.1, who has no hash, is warned before leaving work behind', async () => {
  await user.signIn();
  const { session } = world.services;
  await session.hashes.forget(session.state.getState().account);
  world.proxy.inject(/uploads/, 'stall');
  await user.saveJobPhoto('J-100');
  await quit();
  await launch();
  expect([...phone.keychain.values()].join()).not.toContain('salt');
  await user.tap('Settings');
  await user.tap(/^Switch user/);
  await user.see('Coming back will need a connection');
  expect(world.services.session.state.getState().account).not.toBeNull();
});

test('with no hash and nothing unsent, they are warned only if the server does not answer', async () => {
  await user.signIn();
  const { session, outbox } = world.services;
  await session.hashes.forget(session.state.getState().account);
  expect(await outbox.isServerReachable()).toBe(true);
  world.proxy.inject(/info/, 'dropRequest');
  await user.tap('Settings');
  await user.tap(/^Switch user/);
  await user.see('Coming back will need a connection');
});
