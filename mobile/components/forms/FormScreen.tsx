import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@/stores/dialog';
import { Button } from '../common/Button';
import { BottomBar } from '../ui/BottomBar';
import { Screen } from '../ui/Screen';
import { submitForm } from './submitForm';

type Props<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  title: string;
  saveLabel?: string;
  /** Runs the command, whose schema validates the values, and then leaves the screen. */
  onSave(values: Values): unknown;
  /** Buttons below the fields, such as Delete, that may leave without the discard question. */
  actions?: { label: string; isDestructive?: boolean; onPress(): unknown }[];
  children: ReactNode;
};

/** An editor with Back, its title and Save. It asks before unsaved input is discarded. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  saveLabel,
  onSave,
  actions = [],
  children,
}: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    };
    if (isLeavingAllowed.current || (await askConfirmation(question)))
      navigation.dispatch(data.action);
  });

  async function runWithLeavingAllowed(action: () => unknown) {
    isLeavingAllowed.current = true;
    try {
      await action();
    } finally {
      isLeavingAllowed.current = false;
    }
  }

  const footer = (
    <BottomBar title={title}>
      <Button
        variant="primary"
        label={saveLabel ?? t('common.save')}
        onPress={() => runWithLeavingAllowed(() => submitForm(form, onSave))}
      />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      {children}
      {actions.map(({ label, isDestructive, onPress }) => (
        <Button
          key={label}
          label={label}
          variant={isDestructive ? 'destructive' : 'plain'}
          onPress={() => runWithLeavingAllowed(onPress)}
        />
      ))}
    </Screen>
  );
}
