import { screen } from '@testing-library/react-native';
import * as user from './user';
import { launch, quit, world } from './world';

test('Home names a document that is lost for good, until that is dismissed', async () => {
  await user.signIn();
  const restore = await world.server.backUp();
  await user.saveJobPhoto('J-100');
  await user.arrived(1);
  world.clock.jump(8 * 24 * 60 * 60_000);
  await world.services.outbox.checkWithServer();
  await quit();
  await restore();
  await launch();
  await user.see('The server has lost 1 document');
  await user.see(/Job J-100/);
  await user.tap('Dismiss');
  await user.eventually(() => expect(screen.queryByText(/has lost/)).toBeNull());
});
