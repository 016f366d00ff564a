import {
  eventKind,
  getPersonalFields,
  handoverKind,
  sharedCalendarKind,
  type PersonalFields,
  type SharedFields,
} from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { setPreference } from '@daycomb/core/sharing';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryRow } from '@/components/calendar/CategoryRow';
import { RemindersRow } from '@/components/calendar/RemindersRow';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TravelRows } from '@/components/travel/TravelRows';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { getRecords, getUser, runCommand, useRecords } from '@/stores/records';

type Subject = Pick<SharedFields, 'title'> & Partial<Pick<SharedFields, 'allDay' | 'lat'>>;

function findSubject(records: RecordReader, targetId: string): Subject | undefined {
  const calendar = records.get(sharedCalendarKind, targetId);
  if (calendar) return { title: calendar.name };
  return records.get(eventKind, targetId) ?? records.get(handoverKind, targetId)?.details;
}

export function PreferenceScreen({ route }: ScreenProps<'Preference'>) {
  const { targetId, calendarId = null } = route.params;
  const { t } = useTranslation();
  const subject = useRecords((records) => findSubject(records, targetId));
  const form = useForm<PersonalFields>({
    defaultValues: getPersonalFields(getRecords(), getUser(), [targetId, calendarId]),
  });
  const [travelAlert, travelMode] = useWatch({
    control: form.control,
    name: ['travelAlert', 'travelMode'],
  });
  if (!subject) return <MissingRecordScreen />;

  function savePreference(fields: PersonalFields) {
    runCommand(setPreference, { targetId, ...fields });
    goBack();
  }

  function setTravelChoices(choices: Pick<PersonalFields, 'travelAlert' | 'travelMode'>) {
    form.setValue('travelAlert', choices.travelAlert, { shouldDirty: true });
    form.setValue('travelMode', choices.travelMode, { shouldDirty: true });
  }

  return (
    <FormScreen form={form} title={t('sharing.preference.title')} onSave={savePreference}>
      <HeaderCard grows title={subject.title} subtitle={t('sharing.preference.hint')} />
      <Field form={form} name="categoryId" render={(field) => <CategoryRow {...field} />} />
      <Field
        form={form}
        name="reminders"
        render={(field) => <RemindersRow {...field} isAllDay={subject.allDay} />}
      />
      {subject.lat !== undefined && !subject.allDay && (
        <TravelRows
          value={{ travelAlert, travelMode, lat: subject.lat }}
          onChange={setTravelChoices}
        />
      )}
    </FormScreen>
  );
}
