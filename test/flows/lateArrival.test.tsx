import { phone } from '../phone/phone';
import * as user from './user';
import { eventually } from './user';
import { world } from './world';

test('the user is told when a document that they deleted had already arrived', async () => {
  await user.signIn();
  world.proxy.inject(/^POST .*\/documents$/, 'holdReply');
  await user.saveJobPhoto('J-100');
  await eventually(async () => expect(await world.server.documents()).toHaveLength(1));
  await world.services.outbox.delete(user.captures()[0].id);
  await eventually(() =>
    expect(phone.snackbars).toContain(
      'A document that you deleted had already reached the office. It is in History.',
    ),
  );
});
