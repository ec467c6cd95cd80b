import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../components/common/Button';
import { renderOnPhone } from '../../testing/renderOnPhone';
import { guardScreen } from './Trouble';

function Thrower() {
  throw new Error('a bug');
}

test('a screen that throws shows a way back to the one before', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderOnPhone({
    Home: ({ navigation }) => <Button label="Open" onPress={() => navigation.navigate('Broken')} />,
    Broken: ({ route }) => guardScreen({ route, children: <Thrower /> }),
  });
  fireEvent.press(screen.getByText('Open'));
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();
  fireEvent.press(screen.getByText('Go back'));
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  expect(screen.getByText('Open')).toBeVisible();
});
