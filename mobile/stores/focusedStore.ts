import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { combineUnsubscribes, type Emitter } from '@/services/emitter';
import { UpdateGateContext } from './updateGate';

/**
 * `useSyncExternalStore`, except that a hidden screen ignores changes until it is focused again,
 * and the offscreen parts of a focused screen take them in idle time.
 */
export function useFocusedStore<Value>(changed: Emitter, getValue: () => Value): Value {
  const navigation = use(NavigationContext);
  const gate = use(UpdateGateContext);
  const subscribe = useCallback(
    (checkValue: () => void) => {
      function requestUpdate() {
        gate.runUpdate(checkValue);
      }
      return combineUnsubscribes([
        changed.subscribe(() => (!navigation || navigation.isFocused()) && requestUpdate()),
        ...(navigation ? [navigation.addListener('focus', requestUpdate)] : []),
        () => gate.cancelUpdate(checkValue),
      ]);
    },
    [changed, navigation, gate],
  );
  return useSyncExternalStore(subscribe, getValue);
}
