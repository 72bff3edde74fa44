import { render, screen } from '@testing-library/react-native';
import { Text } from '../display/text.tsx';
import { List } from './list.tsx';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const listOf = (...ids: string[]) => (
  <List items={ids.map((id) => ({ id }))} renderRow={({ id }) => <Text>{id}</Text>} />
);

test('a row’s size may arrive after a search has taken the row away', async () => {
  await render(listOf('first', 'second', 'third'));
  const { onLayout } = (await screen.findByText('third')).parent!.parent!.props;
  await screen.rerender(listOf('third'));

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 60 } } })).not.toThrow();
});
