import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { DateTimeButton } from './DateTimeButton';
import { FieldRow } from './FieldRow';

type Props = ComponentProps<typeof DateTimeButton> & {
  error?: string;
  /** Makes the value optional, by adding a button that clears it. */
  onClear?(): unknown;
};

export function DateOrTimeRow({ error, onClear, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <FieldRow label={props.label} error={error}>
      <DateTimeButton {...props} />
      {onClear && props.value !== null && (
        <IconButton
          isCompact
          icon="close"
          iconSize={18}
          label={t('common.clearField', { label: props.label })}
          onPress={onClear}
        />
      )}
    </FieldRow>
  );
}
