import { act, render, screen } from '@testing-library/react-native';
import { RecyclerList } from '@tsugimeshi/client/src/components/common/RecyclerList.js';
import { Text } from 'react-native';

jest.useFakeTimers();

const createList = (data) => (
  <RecyclerList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

const findLayoutHandler = (node) => node.props.onLayout ?? findLayoutHandler(node.parent);

test("a removed row's late layout event is ignored", () => {
  render(createList(['first', 'second', 'third']));
  const handleLayout = findLayoutHandler(screen.getByText('third'));
  screen.rerender(createList(['first']));

  act(() => handleLayout({ nativeEvent: { layout: { width: 300, height: 40 } } }));
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.queryByText('third')).toBeNull();
});
