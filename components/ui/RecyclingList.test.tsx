import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

jest.useFakeTimers();

function createList(items) {
  return <RecyclingList data={items} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

it('ignores a late layout event of a row that has been removed', async () => {
  await renderAsync(createList(['First', 'Second']));
  const handleLayout = getLayoutHandler(await screen.findByText('Second'));
  await screen.rerenderAsync(createList(['First']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 44 } } })).not.toThrow();
});
