import { useTranslation } from 'react-i18next';
import { enableLocation, useLocationPermission } from '@/stores/travel/locationPermission';
import { ListRow } from '../ui/ListRow';

/** Offers the first location permission that is missing. */
export function LocationSettings() {
  const { t } = useTranslation();
  const { foreground, background } = useLocationPermission();
  if (foreground && background) return null;

  const scope = foreground ? 'background' : 'foreground';
  return (
    <ListRow
      icon="pin"
      title={t(`travel.permission.${scope}.title`)}
      subtitle={t(`travel.permission.${scope}.text`)}
      onPress={() => enableLocation(scope)}
    />
  );
}
