import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { registerNativeApp } from './registerNativeApp';

jest.mock('./App', () => ({ App: jest.fn(() => null) }));
jest.mock('./services/native/createNativeServices', () => ({
  createNativeServices: (apiUrl) => ({ apiUrl }),
}));

test('each root view has its own services, and keeps them across renders', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerNativeApp('https://api.example');
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  screen.rerender(<Root />);
  render(<Root />);

  const [initial, rerendered, remounted] = jest
    .mocked(App)
    .mock.calls.map(([{ services }]) => services);
  expect(appName).toBe('Komadome');
  expect(initial).toEqual({ apiUrl: 'https://api.example' });
  expect(rerendered).toBe(initial);
  expect(remounted).not.toBe(initial);
});
