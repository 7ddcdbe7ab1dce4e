import { fireEvent, render, screen } from '@testing-library/react-native';
import { createListSearch } from '../common/model/pickListSearch';
import { PickList } from './PickList';
import { ThemeRoot } from './ThemeRoot';

test('a value is picked from the matches, or taken as typed', async () => {
  const list = createListSearch([{ value: '2401', label: 'North Yard' }, { value: '2402' }]);
  const onPick = jest.fn();
  await render(
    <ThemeRoot>
      <PickList label="Job number" list={list} recent={[]} onPick={onPick} onClose={() => {}} />
    </ThemeRoot>,
  );

  await fireEvent.changeText(screen.getByLabelText('Search'), ' north ');
  expect(screen.queryByText('2402')).toBeNull();
  await fireEvent.press(screen.getByText('North Yard'));
  await fireEvent.press(screen.getByText('Use “north”'));
  await fireEvent.changeText(screen.getByLabelText('Search'), '2401');
  expect(screen.queryByText(/^Use/)).toBeNull();
  expect(screen.getByRole('button', { name: 'North Yard 2401' })).toBeOnTheScreen();
  expect(onPick.mock.calls).toEqual([['2401'], ['north']]);
});
