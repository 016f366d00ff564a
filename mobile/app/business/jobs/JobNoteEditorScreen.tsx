import {
  createJobNote,
  jobKind,
  jobNoteKind,
  updateJobNote,
  type JobNote,
} from '@daycomb/core/business';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Input } from '@/components/common/Input';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldRow';
import { FormScreen } from '@/components/forms/FormScreen';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ROW_HEIGHT } from '@/constants/theme';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';
import { createId, getNow } from '@/stores/runtime';

export function JobNoteEditorScreen({ route }: ScreenProps<'JobNoteEditor'>) {
  const { jobId, id } = route.params;
  const { t } = useTranslation();
  const job = useRecord(jobKind, jobId);
  const note = useRecord(jobNoteKind, id);
  const form = useForm({ defaultValues: { text: note?.text ?? '' } });
  const title = t(id ? 'business.notes.edit' : 'business.notes.add');

  function saveNote({ text }: Pick<JobNote, 'text'>) {
    if (id) runCommand(updateJobNote, { id, text });
    else runCommand(createJobNote, { id: createId(), jobId, text, writtenAt: getNow() });
    goBack();
  }

  return (
    <FormScreen form={form} title={title} onSave={saveNote}>
      <HeaderCard grows title={job?.title ?? title} subtitle={t('business.notes.hint')} />
      <Field
        form={form}
        name="text"
        render={({ value, onChange, error }) => (
          <>
            <Input
              multiline
              autoFocus
              label={t('business.notes.note')}
              placeholder={t('business.notes.note')}
              value={value}
              onChangeText={onChange}
              style={styles.input}
            />
            <FieldError error={error} />
          </>
        )}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 3 * ROW_HEIGHT } });
