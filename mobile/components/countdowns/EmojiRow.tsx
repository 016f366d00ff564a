import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../forms/FieldRow';
import { TextRow } from '../forms/TextRow';
import { ChoiceButtons } from '../lists/ChoiceButtons';

const SUGGESTED_EMOJI = ['🎂', '✈️', '🏖️', '🎄', '💍', '🎓'];

/** Any emoji from the keyboard, or a common one with a tap. */
export function EmojiRow(field: Omit<FieldProps<string>, 'label'>) {
  const { t } = useTranslation();
  const label = t('lists.countdowns.emoji');
  return (
    <>
      <TextRow label={label} autoCorrect={false} {...field} />
      <ChoiceButtons
        label={label}
        choices={SUGGESTED_EMOJI.map((emoji) => ({
          label: emoji,
          isSelected: field.value === emoji,
          onPress: () => field.onChange(emoji),
        }))}
      />
    </>
  );
}
