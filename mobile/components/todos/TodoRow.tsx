import type { LocalDate } from '@daycomb/core/time';
import { isTodoOverdue, type Todo, type TodoPriority } from '@daycomb/core/todos';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, INSET, RADIUS, ROW_HEIGHT, type Tone } from '@/constants/theme';
import { getFormatter, joinDetails } from '@/stores/format';
import { formatRelativeDate } from '@/stores/lists/format';
import { openScreen } from '@/stores/navigation';
import { usePalette } from '@/stores/theme';
import { showTodoMenu } from '@/stores/todos/actions';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { getOutlineStyle } from '../common/memoizeStyle';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { TodoCheckbox } from './TodoCheckbox';

const PRIORITY_TONES: Record<TodoPriority, Tone> = {
  none: 'secondary',
  low: 'secondary',
  medium: 'warning',
  high: 'bad',
};

type Props = {
  todo: Todo;
  today: LocalDate;
  /** Inside Today's card: no outline, and no date on what is due today. */
  isOnToday?: boolean;
};

export const TodoRow = memo(function TodoRow({ todo, today, isOnToday }: Props) {
  const { t } = useTranslation();
  const { outline } = usePalette();
  const { id, title, notes, done, dueDate, reminderTime, priority, rrule } = todo;
  const isOverdue = isTodoOverdue(todo, today);
  const priorityLabel = priority === 'none' ? null : t(`lists.todos.priorities.${priority}`);
  const detail = joinDetails(
    isOverdue && t('lists.todos.overdue'),
    dueDate && (isOverdue || !isOnToday) && formatRelativeDate(dueDate, today),
    reminderTime && getFormatter().formatTimeOfDay(reminderTime),
  );

  return (
    <Row
      gap={0}
      align="stretch"
      style={isOnToday ? styles.onToday : [styles.outlined, getOutlineStyle(outline)]}
    >
      <TodoCheckbox todo={todo} />
      <Touchable
        aria-label={t('lists.todos.editLabel', {
          details: joinDetails(title, detail, priorityLabel),
        })}
        onPress={() => openScreen('TodoEditor', { id })}
        onLongPress={() => showTodoMenu(todo)}
        style={styles.content}
      >
        <Column gap={0} fills>
          <Text tone={done ? 'secondary' : 'text'} style={done && styles.done}>
            {title}
          </Text>
          {notes !== null && !isOnToday && (
            <Text size="caption" tone="secondary" numberOfLines={2}>
              {notes}
            </Text>
          )}
          {detail !== '' && (
            <Text size="caption" tone={isOverdue ? 'bad' : 'secondary'}>
              {detail}
            </Text>
          )}
        </Column>
        {rrule !== null && <Icon name="repeat" size={18} tone="secondary" />}
        {priorityLabel !== null && <Chip label={priorityLabel} tone={PRIORITY_TONES[priority]} />}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  outlined: { minHeight: ROW_HEIGHT, borderRadius: RADIUS },
  onToday: { marginHorizontal: -INSET },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: GAP,
    paddingRight: INSET,
  },
  done: { textDecorationLine: 'line-through' },
});
