import { conversationKind, renameGroup } from '@daycomb/core/chat';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';

export function RenameGroupScreen({ route }: ScreenProps<'RenameGroup'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: useRecord(conversationKind, id)?.name ?? '' } });

  function saveName({ name }: { name: string }) {
    runCommand(renameGroup, { id, name });
    goBack();
  }

  return (
    <FormScreen form={form} title={t('chat.group.rename')} onSave={saveName}>
      <HeaderCard grows title={t('chat.group.rename')} subtitle={t('chat.group.renameHint')} />
      <Field
        form={form}
        name="name"
        render={(field) => <TextRow autoFocus label={t('chat.group.name')} {...field} />}
      />
    </FormScreen>
  );
}
