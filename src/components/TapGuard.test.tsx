import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { GuardMoves, TapGuard } from './TapGuard';

let now = 0;
beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => now));
afterEach(() => jest.restoreAllMocks());

async function touch(afterMs: number, nativeEvent = { pageX: 100, pageY: 100 }) {
  now += afterMs;
  const button = screen.getByRole('button');
  await fireEvent(button, 'pressIn', { nativeEvent });
  await fireEvent.press(button);
}

test('a row that has just taken another’s place ignores a finger, but not a screen reader', async () => {
  const dismissed = [];
  const row = (id) => (
    <TapGuard>
      <GuardMoves place={id}>
        <Button label="Dismiss" onPress={() => dismissed.push(id)} />
      </GuardMoves>
    </TapGuard>
  );
  await render(row('first'));
  await touch(1000);
  now += 5000;
  await screen.rerender(row('second'));
  await touch(300);
  expect(dismissed).toEqual(['first']);
  await touch(150);
  await screen.rerender(row('third'));
  await touch(0, { pageX: 0, pageY: 0 });
  expect(dismissed).toEqual(['first', 'second', 'third']);
});
