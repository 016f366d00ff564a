import { NavigationContext } from '@react-navigation/native';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { OffscreenBoundary } from '@/components/common/OffscreenBoundary';
import { createEmitter } from '@/services/emitter';
import { useFocusedStore } from '@/stores/focusedStore';

jest.useFakeTimers();

function changeValueWhileHidden() {
  const [changed, focused] = [createEmitter(), createEmitter()];
  const state = { value: 'initial', isFocused: false };
  const navigation = {
    isFocused: () => state.isFocused,
    addListener: (_type, listener) => focused.subscribe(listener),
  };
  const { result } = renderHook(() => useFocusedStore(changed, () => state.value), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  state.value = 'changed';
  act(() => changed.emit());

  function focusScreen() {
    state.isFocused = true;
    act(() => focused.emit());
  }
  return { result, focusScreen };
}

test('a hidden screen does not render a change', () => {
  expect(changeValueWhileHidden().result.current).toBe('initial');
});

test('a screen renders a missed change once it is focused', () => {
  const { result, focusScreen } = changeValueWhileHidden();
  focusScreen();
  expect(result.current).toBe('changed');
});

function changeValueWhileOffscreen() {
  const changed = createEmitter();
  const state = { value: 'initial' };
  function Value() {
    return <Text>{useFocusedStore(changed, () => state.value)}</Text>;
  }
  // One element, so that only the store can render it again.
  const content = <Value />;
  render(<OffscreenBoundary isOffscreen>{content}</OffscreenBoundary>);
  state.value = 'changed';
  act(() => changed.emit());

  function showContent() {
    screen.rerender(<OffscreenBoundary isOffscreen={false}>{content}</OffscreenBoundary>);
  }
  return { showContent };
}

test('offscreen content does not render a change at once', () => {
  changeValueWhileOffscreen();
  expect(screen.getByText('initial')).toBeOnTheScreen();
});

test('offscreen content renders a change in idle time', () => {
  changeValueWhileOffscreen();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('changed')).toBeOnTheScreen();
});

test('offscreen content renders a pending change as soon as it is shown', () => {
  changeValueWhileOffscreen().showContent();
  expect(screen.getByText('changed')).toBeOnTheScreen();
});
