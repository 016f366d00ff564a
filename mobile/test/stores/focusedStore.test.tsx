import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createEmitter } from '@/services/emitter';
import { useFocusedStore } from '@/stores/focusedStore';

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
