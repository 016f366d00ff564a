import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { combineUnsubscribes, type Emitter } from '@/services/emitter';

/** `useSyncExternalStore`, except that a hidden screen ignores changes until it is focused again. */
export function useFocusedStore<Value>(changed: Emitter, getValue: () => Value): Value {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (checkValue: () => void) => {
      // A hidden `Activity` was unsubscribed, and may have missed a change.
      checkValue();
      if (!navigation) return changed.subscribe(checkValue);
      return combineUnsubscribes([
        changed.subscribe(() => navigation.isFocused() && checkValue()),
        navigation.addListener('focus', checkValue),
      ]);
    },
    [changed, navigation],
  );
  return useSyncExternalStore(subscribe, getValue);
}
