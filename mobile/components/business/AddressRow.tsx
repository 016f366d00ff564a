import type { AddressFields } from '@daycomb/core/business';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../forms/Field';
import { PlaceRow } from '../travel/PlaceRow';

const AS_USER_EDIT = { shouldDirty: true };

export function useAddressSetter() {
  const { setValue } = useFormContext<AddressFields>();
  return ({ address, lat, lng }: AddressFields) => {
    setValue('address', address, AS_USER_EDIT);
    setValue('lat', lat, AS_USER_EDIT);
    setValue('lng', lng, AS_USER_EDIT);
  };
}

/** Edits the `AddressFields` of the enclosing `FormProvider`. */
export function AddressRow() {
  const { t } = useTranslation();
  const form = useFormContext<AddressFields>();
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const setAddress = useAddressSetter();
  return (
    <Field
      form={form}
      name="address"
      render={({ value, error }) => (
        <PlaceRow
          label={t('business.jobs.fields.address')}
          value={{ locationName: value, lat, lng }}
          onChange={(place) => setAddress({ ...place, address: place.locationName })}
          error={error}
        />
      )}
    />
  );
}
