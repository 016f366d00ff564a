import type { TravelMode } from '@daycomb/core/calendar';
import { getCoordinates, type Place } from '@daycomb/core/travel';
import { useTranslation } from 'react-i18next';
import { openInMaps } from '@/stores/travel/places';
import { Column } from '../common/Layout';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ui/ListRow';
import { PlaceMap } from './PlaceMap';

type Props = { place: Place; travelMode?: TravelMode };

/** A place on a detail screen. Renders nothing if there is no place. */
export function PlaceCard({ place, travelMode }: Props) {
  const { t } = useTranslation();
  const coordinates = getCoordinates(place);
  if (!place.locationName && !coordinates) return null;

  return (
    <Column>
      {coordinates && <PlaceMap points={[coordinates]} />}
      <ListRow
        icon="pin"
        title={place.locationName ?? t('travel.place.unnamed')}
        subtitle={t('travel.place.openInMaps')}
        trailing={<Icon name="navigate" />}
        onPress={() => openInMaps(place, travelMode)}
      />
    </Column>
  );
}
