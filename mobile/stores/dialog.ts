import { t } from 'i18next';
import { create } from 'zustand';
import type { IconName } from '@/constants/iconPaths';

export interface DialogOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface DialogText {
  title: string;
  message?: string;
}

interface OpenDialog extends DialogText {
  options: DialogOption<unknown>[];
  /** `index` is the chosen option's, or undefined if the dialog was dismissed. */
  close(index?: number): void;
}

export interface MenuItem extends Omit<DialogOption<never>, 'value'> {
  onPress(): unknown;
}

export const useDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the chosen option's value, or to undefined if the user cancels. */
export function askChoice<Value>(
  dialog: DialogText & { options: DialogOption<Value>[] },
): Promise<Value | undefined> {
  useDialog.getState().dialog?.close();
  return new Promise((resolve) => {
    function close(index?: number) {
      useDialog.setState({ dialog: null });
      resolve(index === undefined ? undefined : dialog.options[index]?.value);
    }
    useDialog.setState({ dialog: { ...dialog, close } });
  });
}

export async function askConfirmation({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const options = [{ value: true, label: confirmLabel, isDestructive }];
  return (await askChoice({ ...text, options })) ?? false;
}

export function confirmDeletion(title: string, message?: string): Promise<boolean> {
  return askConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
}

/** Offers `items`, leaving out those that are `false`, and runs the chosen one. */
export async function showMenu(title: string, items: (MenuItem | false)[]): Promise<void> {
  const options = items.filter((item) => item !== false).map((item) => ({ ...item, value: item }));
  const chosenItem = await askChoice({ title, options });
  await chosenItem?.onPress();
}
