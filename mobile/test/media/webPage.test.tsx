import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { BackHandler } from 'react-native';
import { WebPage } from '@/platform/media/WebPage';

function renderWebViewProps(nativeView = {}) {
  render(<WebPage ref={createRef()} url="https://site.test" onStateChange={jest.fn()} />, {
    wrapper: NavigationContainer,
    createNodeMock: () => nativeView,
  });
  return screen.root.props;
}

test.each([
  ['https://site.test/a', true],
  ['http://site.test/a', true],
  ['tel:123', false],
  ['file:///notes.txt', false],
  ['daycomb://settings', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('the whitelist hands no URL to another app', () => {
  expect(renderWebViewProps().originWhitelist).toEqual(['*']);
});

test('the back button opens the previous page', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = jest.fn();
  const { onNavigationStateChange } = renderWebViewProps({ goBack });
  act(() => onNavigationStateChange({ url: 'https://site.test/a', canGoBack: true }));

  const [, pressBack] = addEventListener.mock.lastCall;
  pressBack();

  expect(goBack).toHaveBeenCalledTimes(1);
});
