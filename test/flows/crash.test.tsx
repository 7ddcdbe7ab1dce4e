import { act } from '@testing-library/react-native';
import { phone } from '../phone/phone';
import { eventually, saveJobPhoto, see, signIn, tap } from './user';
import { world } from './world';

test('a screen that throws says that the work is safe, and its diagnostics hold no value', async () => {
  await signIn();
  await saveJobPhoto('SECRET-JOB');
  const { state } = world.services.session;
  const { account } = state.getState();
  const errors = jest.mocked(console.error).mockImplementation(() => undefined);
  await act(() => state.setState({ account: { ...account, enabledKinds: null } }));
  await see('Something went wrong');
  errors.mockClear();

  await tap('Share diagnostics');
  await eventually(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0]).toMatch(/a screen failed\n {2}TypeError/);
  expect(phone.shared[0]).not.toMatch(/SECRET-JOB|driver1/);

  await act(() => state.setState({ account }));
  await tap('Continue');
  await see('New document');
  await eventually(async () => expect(await world.server.documents()).toHaveLength(1));
});
