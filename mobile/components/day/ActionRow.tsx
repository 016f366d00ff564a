import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { RowWithButton } from '../ui/RowWithButton';

type Props = {
  label: string;
  /** What the action applies to, for screen readers. */
  subject: string;
  onPress(): unknown;
  children: ReactNode;
};

/** A row beside the one button that resolves it. */
export function ActionRow({ label, subject, onPress, children }: Props) {
  const { t } = useTranslation();
  const button = (
    <Button
      isCompact
      variant="primary"
      label={label}
      aria-label={t('day.actionLabel', { label, subject })}
      onPress={onPress}
      style={styles.button}
    />
  );
  return <RowWithButton button={button}>{children}</RowWithButton>;
}

const styles = StyleSheet.create({ button: { minWidth: 78 } });
