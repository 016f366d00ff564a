import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventFormValues } from '@/stores/calendar/eventForm';
import { Field } from '../forms/Field';
import { PlaceRow } from '../travel/PlaceRow';
import { TravelRows } from '../travel/TravelRows';
import { setFormValues } from './setFormValues';

type Props = { form: UseFormReturn<EventFormValues> };

export function EventPlaceRows({ form }: Props) {
  const { t } = useTranslation();
  const [allDay, lat, lng, travelAlert, travelMode] = useWatch({
    control: form.control,
    name: ['allDay', 'lat', 'lng', 'travelAlert', 'travelMode'],
  });
  return (
    <>
      <Field
        form={form}
        name="locationName"
        render={({ value: locationName, error }) => (
          <PlaceRow
            label={t('calendar.fields.location')}
            value={{ locationName, lat, lng }}
            error={error}
            onChange={(place) => setFormValues(form, place)}
          />
        )}
      />
      {!allDay && (
        <TravelRows
          value={{ travelAlert, travelMode, lat }}
          onChange={(travel) => setFormValues(form, travel)}
        />
      )}
    </>
  );
}
