import { screen } from '@testing-library/react-native';
import { see, signIn, tap } from '../../../test/flows/user';
import { phone } from '../../../test/phone/phone';

test('low storage is warned of before the camera opens', async () => {
  await signIn();
  phone.freeBytes = 150e6;
  await tap('Receipt');
  await screen.findAllByText('Storage is low');
  expect(screen.queryByLabelText('Take photo')).toBeNull();
  await tap('Capture anyway');
  await see(/^Fill the frame/);
});
