import { fireEvent, screen } from '@testing-library/react-native';
import {
  arrived,
  capture,
  captures,
  eventually,
  field,
  fill,
  save,
  saveJobPhoto,
  see,
  signIn,
  tap,
} from '../../../test/flows/user';
import { world } from '../../../test/flows/world';
import { phone } from '../../../test/phone/phone';

beforeEach(signIn);

test('amounts stay as typed, and a pasted card number leaves its last four', async () => {
  await capture('Receipt');
  await fill({ Total: '42.5', Tax: '-1', 'Card last 4 digits': '4111 1111 1111 1111 12/29' });

  expect(await field('Total')).toHaveDisplayValue('42.5');
  expect(await field('Total')).toHaveProp('inputMode', 'decimal');
  expect(await field('Card last 4 digits')).toHaveDisplayValue('1111');
  await see('The amount cannot be negative');
  await eventually(() => expect(captures()[0].fieldValues.last4).toBe('1111'));
});

test('a recent job is one tap away, and is never filled in unasked', async () => {
  await saveJobPhoto('2401');
  await capture('Job photo');
  expect(await field('Job number')).toHaveDisplayValue('');
  await tap('2401');
  await save();
  expect((await arrived(2))[1].fieldValues).toEqual({ jobNumber: '2401' });
});

test('a full disk is shown, and what was typed is still there to save', async () => {
  await capture('Job photo');
  phone.diskFull = true;
  await fireEvent.changeText(await field('Job number'), '2401');
  await tap('Save to outbox');
  await see(/^Could not save/);
  await screen.findByRole('button', { name: 'Save to outbox', busy: false });

  phone.diskFull = false;
  await save();
  expect((await arrived(1))[0].fieldValues).toEqual({ jobNumber: '2401' });
});

test('text typed while the emptied draft is being removed is stored', async () => {
  await capture('Job photo');
  const { records } = world.services.platform;
  const { removeMany } = records;
  let finishRemoval;
  jest.spyOn(records, 'removeMany').mockImplementationOnce(async (keys) => {
    await new Promise((resolve) => (finishRemoval = resolve));
    await removeMany(keys);
  });
  await tap('Page 1');
  await tap('Delete');
  await tap('Delete page');
  await eventually(() => expect(finishRemoval).toBeDefined());

  await fireEvent.changeText(await field('Job number'), '2401');
  finishRemoval();
  await eventually(() =>
    expect(captures()).toMatchObject([{ pages: [], fieldValues: { jobNumber: '2401' } }]),
  );
});

test('Discard asks first', async () => {
  await capture('Job photo');
  await tap('Discard');
  await tap('Cancel');
  expect(captures()).toHaveLength(1);
  await tap('Discard');
  await tap('Discard draft');
  await see('New document');
  expect(captures()).toEqual([]);
});

test('a page that shows a card number is sent only once the user says that it is none', async () => {
  const frame = { left: 20, top: 40, width: 400, height: 24 };
  phone.textLines = [{ text: 'VISA 4111 1111 1111 1111', frame }];
  await capture('Receipt');
  await eventually(() => expect(captures()[0].pages[0].cardCheck.result).toBe('found'));
  await fill({ Merchant: 'Harbor Hardware', Total: '5', 'Job number': '2401' });
  await tap('Today');
  await tap('Save to outbox');
  await see('Page 1 seems to show a full card number');
  expect(captures()[0].state).toBe('draft');
  await tap('It is not a card number');
  await arrived(1);
});

test('a card-like job number is asked about on Save, which goes on although the field blurs', async () => {
  const card = '4111 1111 1111 1111';
  await capture('Job photo');
  const input = await field('Job number');
  await fireEvent.changeText(input, card);
  await tap('Save to outbox');
  await see('Is that a card number?');
  // On a phone a tap leaves the focus alone; it is the dialog that takes it.
  await fireEvent(input, 'blur');
  await screen.findByText(/^Looks like a card number/, { includeHiddenElements: true });
  expect(JSON.stringify([...phone.records])).not.toContain(card);
  await tap('It is not a card number');
  expect((await arrived(1))[0].fieldValues).toEqual({ jobNumber: card });
});
