import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.useFakeTimers();

test('the release entry mounts with its real adapters and offers Sign in', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
