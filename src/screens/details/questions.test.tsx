import { fireEvent, screen } from '@testing-library/react-native';
import * as user from '../../../test/flows/user';
import { arrived, capture, captures, eventually, field, see, tap } from '../../../test/flows/user';
import { world } from '../../../test/flows/world';
import { phone } from '../../../test/phone/phone';

const ROOMS = 'rooms 4102 4103 4104 4105';

describe('a number that looks like a card', () => {
  beforeEach(async () => {
    await user.signIn();
    await capture('Job photo');
    await fireEvent.changeText(await field('Note'), ROOMS);
  });
  const keeps = (note) => eventually(() => expect(captures()[0].fieldValues.note).toBe(note));

  test('is asked about on leaving its field', async () => {
    await fireEvent(await field('Note'), 'blur');
    await tap('It is not a card number');
    await keeps(ROOMS);
  });

  test.each([
    ['It is not a card number', ROOMS],
    ['Keep only its last 4 digits', 'rooms ****4105'],
  ])('is asked about on Back, which goes on after “%s”', async (answer, note) => {
    await tap('Back');
    await tap(answer);
    await screen.findByRole('button', { name: 'Take photo' });
    await keeps(note);
  });

  test('does not hold up Discard', async () => {
    await tap('Discard');
    await tap('Discard draft');
    await see('New document');
  });
});

test('text that resembles an entry of a list can be kept, and is kept the next time too', async () => {
  await world.server.setList('jobs', 'Job Number,Job Name\n01040,Roof repair');
  await world.server.setList('vendors', 'Vendor ID,Vendor Name\nFVC1,Fennimore Valley Concrete');
  await user.signIn();
  await capture('Job photo');
  await screen.findByLabelText('Search Job number list');
  await user.fill({ 'Job number': 'roof' });
  expect(await field('Job number')).toHaveDisplayValue('01040');
  await tap('Use “roof”');
  await user.save();
  await capture('Job photo');
  await tap('roof');
  await user.save();
  await capture('Receiver ticket');
  await screen.findByLabelText('Search Vendor list');
  await user.fill({ Vendor: 'Valley Concrete', 'PO number': '7' });
  await user.save();
  expect(await arrived(3)).toMatchObject([
    { fieldValues: { jobNumber: 'roof' } },
    { fieldValues: { jobNumber: 'roof' } },
    { fieldValues: { vendor: 'Valley Concrete' } },
  ]);
});

test('a new paper that reads differently is shown, and replaces typed values on request', async () => {
  const print = (...texts) =>
    (phone.textLines = texts.map((text, row) => ({
      text,
      frame: { left: 20, top: 40 + row * 40, width: 400, height: 24 },
    })));
  await user.signIn();
  print('HILLTOP HARDWARE', 'TOTAL 42.50');
  await capture('Receipt');
  await tap('Confirm all');
  await user.fill({ Total: '42.75' });
  print('HILLTOP HARDWARE', 'TOTAL 9.00');
  await tap('Page 1');
  await tap('Delete');
  await tap('Delete page');
  const [draft] = captures();
  await eventually(() => expect(captures()[0].pages).toEqual([]));
  await tap('Add page');
  await user.shoot(1);
  await tap('Done');
  await see('The paper now reads differently');
  await see('Total: 9.00');
  await tap('Use these');
  await eventually(async () => expect(await field('Total')).toHaveDisplayValue('9.00'));
  expect(captures()).toMatchObject([{ id: draft.id, fieldValues: { total: '9.00' } }]);
});
