import { sharedCalendarKind } from '@daycomb/core/calendar';
import { createSharedCalendar, renameSharedCalendar } from '@daycomb/core/sharing';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { goBack, replaceScreen, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';
import { createId } from '@/stores/runtime';

export function SharedCalendarEditorScreen({ route }: ScreenProps<'SharedCalendarEditor'>) {
  const editedId = route.params?.id;
  const { t } = useTranslation();
  const calendar = useRecord(sharedCalendarKind, editedId);
  const form = useForm({ defaultValues: { name: calendar?.name ?? '' } });
  const title = t(editedId ? 'sharing.calendars.rename' : 'sharing.calendars.new');

  function saveCalendar({ name }: { name: string }) {
    if (editedId) {
      runCommand(renameSharedCalendar, { id: editedId, name });
      goBack();
    } else {
      const id = createId();
      runCommand(createSharedCalendar, { id, name });
      replaceScreen('SharedCalendar', { id });
    }
  }

  return (
    <FormScreen form={form} title={title} onSave={saveCalendar}>
      <HeaderCard grows title={title} subtitle={t('sharing.calendars.nameHint')} />
      <Field
        form={form}
        name="name"
        render={(field) => (
          <TextRow {...field} autoFocus label={t('sharing.calendars.name')} enterKeyHint="done" />
        )}
      />
    </FormScreen>
  );
}
