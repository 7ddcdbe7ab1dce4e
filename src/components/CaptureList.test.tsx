import { render, screen } from '@testing-library/react-native';
import { newDraft } from '../common/model/transitions';
import { CaptureList } from './CaptureList';
import { Text } from './Text';
import { ThemeRoot } from './ThemeRoot';

const owner = { serverId: 'server', userId: 'user' };
const items = ['a', 'b', 'c'].map((id) =>
  newDraft({ id, clientRequestId: id }, 'job_photo', owner, 0),
);
const listOf = (shown) => (
  <ThemeRoot>
    <CaptureList
      sections={[{ title: 'Queued', items: shown }]}
      renderRow={({ id }) => <Text>{id}</Text>}
    />
  </ThemeRoot>
);

// Layout events arrive after the frame that caused them, by when the row may have been sent.
test('a row that reports its size after the list has shrunk is ignored', async () => {
  await render(listOf(items));
  let cell = screen.getByText('c');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await screen.rerender(listOf(items.slice(0, 1)));
  onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 80 } } });
  expect([screen.queryByText('a') !== null, screen.queryByText('c')]).toEqual([true, null]);
});
