import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { StripPage } from './StripPage';

jest.useFakeTimers();

// iOS starts a drag after any hold that is set, even one of 0 ms, and the tap is then lost.
test.each([
  [false, undefined],
  [true, 250],
])('with holdToDrag %s, the hold before a drag is %s', async (holdToDrag, holdMs) => {
  await render(
    <GestureHandlerRootView>
      <StripPage id="a" index={0} slot={0} draggable holdToDrag={holdToDrag} />
    </GestureHandlerRootView>,
  );
  expect(getByGestureTestId('drag a').config.activateAfterLongPress).toBe(holdMs);
});
