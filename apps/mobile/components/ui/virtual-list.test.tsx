import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "./virtual-list";

// FlashList finishes loading in a timer, which these tests leave pending.
jest.useFakeTimers();

const createList = data => (
  <VirtualList
    data={data}
    keyExtractor={item => item}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

test.each([
  ["was removed", ["first"]],
  ["moved to a lower index", ["second"]],
])("a late layout event is harmless after its row %s", (_name, data) => {
  render(createList(["first", "second"]));

  const { onLayout } = screen.UNSAFE_getAllByProps({ index: 1 }).at(-1).props;

  screen.rerender(createList(data));
  const event = { nativeEvent: { layout: { width: 400, height: 70 } } };

  expect(() => act(() => onLayout(event))).not.toThrow();
});
