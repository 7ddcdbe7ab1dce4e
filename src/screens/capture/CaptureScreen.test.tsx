import { captures, eventually, see, shoot, signIn, tap } from '../../../test/flows/user';
import { phone } from '../../../test/phone/phone';

const pageIds = () => captures()[0].pages.map(({ id }) => id);

beforeEach(async () => {
  await signIn();
  await tap('Invoice');
});

test('the preview moves and deletes a page', async () => {
  await shoot(3);
  const [first, second, third] = pageIds();
  await tap('Page 1');
  await tap('Move later');
  await see('Page 2 of 3');
  await tap('Next');
  await tap('Delete');
  expect(pageIds()).toEqual([second, first, third]);
  await tap('Delete page');
  await eventually(() => expect(pageIds()).toEqual([second, first]));
});

test('the flash is off until it is turned on', async () => {
  await shoot(1);
  await tap('Flash off');
  await tap('Take photo');
  await see('2 pages');
  await eventually(() => expect(phone.flashModes).toEqual(['off', 'on']));
});

test('Done with no page says what is missing', async () => {
  await tap('Done');
  expect(phone.snackbars).toEqual(['Add at least 1 page']);
});
