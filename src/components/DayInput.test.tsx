import { fireEvent, render, screen } from '@testing-library/react-native';
import { DayInput } from './DayInput';

async function open(value) {
  const handlers = { onChange: jest.fn(), onBlur: jest.fn() };
  const days = { value, earliest: '2026-01-05', latest: '2027-01-05' };
  await render(<DayInput label="Date" placeholder="Choose a date" {...days} {...handlers} />);
  expect(screen.queryByTestId('date-picker')).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return { ...handlers, picker: screen.getByTestId('date-picker') };
}

test.each([
  [0, 0],
  [23, 59],
])('a pick at %i:%i is that local day', async (hours, minutes) => {
  const { picker, onChange } = await open('2026-12-01');
  expect(picker.props.date).toEqual(new Date(2026, 11, 1, 12));
  await fireEvent(picker, 'confirm', new Date(2026, 11, 31, hours, minutes));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
  expect(screen.queryByTestId('date-picker')).toBeNull();
});

test.each(['', '2020-02-02'])('with "%s" it opens on the latest day', async (value) => {
  const { picker } = await open(value);
  expect(picker.props).toMatchObject({
    date: new Date(2027, 0, 5, 12),
    minimumDate: new Date(2026, 0, 5),
    maximumDate: new Date(2027, 0, 5, 23, 59, 59, 999),
  });
});

test('cancelling changes nothing, and leaves the field', async () => {
  const { picker, onChange, onBlur } = await open('');
  await fireEvent(picker, 'cancel');
  expect(onChange).not.toHaveBeenCalled();
  expect(onBlur).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});
