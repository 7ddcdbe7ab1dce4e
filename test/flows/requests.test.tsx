import { fireEvent, screen } from '@testing-library/react-native';
import { toDay } from '../../src/common/utils/days';
import { clerkAt } from '../faults/office';
import * as user from './user';
import { world } from './world';

test('one charge is photographed and another declined, from the list of requests', async () => {
  const clerk = clerkAt(world.server);
  const date = toDay(world.clock.now());
  await clerk.chase(
    { merchant: 'Shell', date, cents: 6216 },
    { merchant: 'Arco', date, cents: 90 },
  );
  await user.signIn();

  // Jest's phone has large text, under which Home shows only this row.
  await user.tap('2 requests from the office');
  await user.see(/^Shell, 62\.16, /);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Photograph it' })[0]);
  await user.shoot(1);
  await user.tap('Done');
  await user.fill({ 'Job number': '7' });
  await user.save();
  const [{ serverDocId }] = await user.arrived(1);
  expect(await clerk.findRequest('Shell')).toMatchObject({ answeredBy: serverDocId });

  await user.tap('1 request from the office');
  await user.tap("I don't have it");
  await user.tap('I lost it', 'radio');
  await user.tap('7');
  await user.tap('Tell the office');
  await user.eventually(async () =>
    expect(await clerk.findRequest('Arco')).toMatchObject({ reason: 'lost', job: '7' }),
  );
  expect(screen.queryByText(/^Arco/)).toBeNull();
});
