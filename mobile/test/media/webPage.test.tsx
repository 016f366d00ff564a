import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebPage } from '@/platform/media/WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebViewProps() {
  render(<WebPage ref={createRef()} url="https://site.test" />);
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
