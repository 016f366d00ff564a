import { TRAVEL_MODES, type TravelFields } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import {
  requestLocationPermission,
  useLocationPermission,
} from '@/stores/travel/locationPermission';
import { SelectRow } from '../forms/SelectRow';
import { ToggleRow } from '../forms/ToggleRow';

type TravelChoices = Pick<TravelFields, 'travelAlert' | 'travelMode'>;

type Props = {
  value: TravelChoices & Pick<TravelFields, 'lat'>;
  onChange(choices: TravelChoices): unknown;
};

/** The "Travel alerts" switch, and the travel mode once there is a use for it. */
export function TravelRows({ value: { travelAlert, travelMode, lat }, onChange }: Props) {
  const { t } = useTranslation();
  const canLocate = useLocationPermission().foreground;

  function getDescription(): string | undefined {
    if (!travelAlert) return undefined;
    if (lat === null) return t('travel.alerts.needsPlace');
    return t(canLocate ? 'travel.alerts.description' : 'travel.alerts.needsPermission');
  }

  async function setTravelAlert(isEnabled: boolean) {
    onChange({ travelAlert: isEnabled, travelMode });
    if (isEnabled && !canLocate) await requestLocationPermission('foreground');
  }

  return (
    <>
      <ToggleRow
        label={t('travel.alerts.label')}
        description={getDescription()}
        value={travelAlert}
        onChange={setTravelAlert}
      />
      {(travelAlert || lat !== null) && (
        <SelectRow
          label={t('travel.mode')}
          value={travelMode}
          options={TRAVEL_MODES.map((mode) => ({ value: mode, label: t(`travel.modes.${mode}`) }))}
          onChange={(mode) => onChange({ travelAlert, travelMode: mode })}
        />
      )}
    </>
  );
}
