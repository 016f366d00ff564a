import type { Todo } from '@daycomb/core/todos';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { runAction } from '@/stores/feedback';
import { toggleTodoDone } from '@/stores/todos/actions';
import { Touchable } from '../common/Touchable';
import { Hexagon } from '../icons/Hexagon';

/** Toggling removes the row, so the new mark is shown for this long first. */
const TOGGLE_DELAY_MS = 150;

type Props = { todo: Todo };

export function TodoCheckbox({ todo }: Props) {
  // An id rather than a flag, because the list can recycle this row for another to-do meanwhile.
  const [togglingId, setTogglingId] = useState<string | null>(null);
  const isToggling = togglingId === todo.id;
  const isChecked = isToggling ? !todo.done : todo.done;

  function startToggle() {
    if (isToggling) return;
    setTogglingId(todo.id);
    setTimeout(() => {
      setTogglingId(null);
      void runAction(() => toggleTodoDone(todo));
    }, TOGGLE_DELAY_MS);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={todo.title}
      aria-checked={isChecked}
      onPress={startToggle}
      style={styles.checkbox}
    >
      <Hexagon variant={isChecked ? 'solid' : 'outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { alignItems: 'center' } });
