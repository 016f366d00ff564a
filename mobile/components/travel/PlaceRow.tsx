import type { Place } from '@daycomb/core/travel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { FieldRow, type FieldProps } from '../forms/FieldRow';
import { ValueButton } from '../forms/ValueButton';
import { ModalScreen } from '../ui/ModalScreen';
import { PlacePicker } from './PlacePicker';

const NO_PLACE: Place = { locationName: null, lat: null, lng: null };

/** A form row for a place that is found by search or typed as plain text. */
export function PlaceRow({ label, value, onChange, error }: FieldProps<Place>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function closePicker() {
    setIsOpen(false);
  }

  function selectPlace(place: Place) {
    closePicker();
    return onChange(place);
  }

  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        text={value.locationName || t('common.none')}
        icon={value.locationName ? undefined : 'pin'}
        onPress={() => setIsOpen(true)}
      />
      {value.locationName ? (
        <IconButton
          isCompact
          icon="close"
          label={t('common.clearField', { label })}
          onPress={() => onChange(NO_PLACE)}
        />
      ) : null}
      {isOpen && (
        <ModalScreen label={label} onDismiss={closePicker}>
          <PlacePicker title={label} place={value} onSelect={selectPlace} onDismiss={closePicker} />
        </ModalScreen>
      )}
    </FieldRow>
  );
}
