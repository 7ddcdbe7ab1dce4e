import { screen } from '@testing-library/react-native';
import * as user from '../../../test/flows/user';
import { captures, eventually, see, tap } from '../../../test/flows/user';
import { world } from '../../../test/flows/world';
import { setNetwork } from '../../../test/phone/phone';

beforeEach(user.signIn);

test('the Delete question changes when its document is sent meanwhile', async () => {
  setNetwork('none');
  await user.saveJobPhoto('2401');
  await user.openOutbox();
  await tap('Delete');
  await see(/It has not been sent/);
  setNetwork('wifi');
  await user.arrived(1);
  await see('It has been sent');
  expect(screen.queryByText(/It has not been sent|Delete document/)).toBeNull();
});

test('Dismiss asks before it deletes the edits', async () => {
  const lift = world.proxy.inject(/^POST .*\/documents$/, 'dropReply');
  await user.saveJobPhoto('2401');
  await eventually(() => {
    world.clock.advance(500);
    expect(captures()[0].state).toBe('failed');
  });
  lift();
  setNetwork('none');
  await user.openOutbox();
  await tap('Edit');
  await user.fill({ 'Job number': '2000' });
  await user.save();
  setNetwork('wifi');
  await user.openOutbox();

  await tap('Dismiss');
  await tap('Cancel');
  expect(captures()[0].lateEdits.fieldValues).toEqual({ jobNumber: '2000' });
  await tap('Dismiss');
  await tap('Delete my changes');
  await eventually(() => expect(captures()[0].lateEdits).toBeUndefined());
});

test.each(['Back', 'Save to outbox'])('Fix, then %s, leaves and sends nothing', async (button) => {
  await user.saveJobPhoto('2401');
  await user.arrived(1);
  await tap(/^History/);
  await tap('Fix this document');
  await user.field('Job number');
  await tap(button);
  await screen.findByRole('button', { name: 'Fix this document' });
  await user.arrived(1);
});
