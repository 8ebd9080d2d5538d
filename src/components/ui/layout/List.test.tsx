import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const renderList = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

it('ignores the layout event of a cell whose index is no longer in data', async () => {
  await render(renderList(['first', 'second']));
  const { onLayout } = (await screen.findByText('second')).parent.props;

  await screen.rerender(renderList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});
