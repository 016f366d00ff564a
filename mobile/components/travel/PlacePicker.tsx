import { getCoordinates, MAX_PLACE_QUERY_LENGTH, type Place } from '@daycomb/core/travel';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../ui/BottomBar';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SearchInput } from '../ui/SearchInput';
import { PlaceResults } from './PlaceResults';

// With the deferred query, this lets a keystroke be painted before the map renders again.
const MemoizedPlaceResults = memo(PlaceResults);

type Props = { title: string; place: Place; onSelect(place: Place): unknown; onDismiss(): void };

/** The content of the modal screen behind `PlaceRow`. */
export function PlacePicker({ title, place, onSelect, onDismiss }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(getCoordinates(place) ? '' : (place.locationName ?? ''));
  const query = text.trim();
  const deferredQuery = useDeferredValue(query);

  const footer = (
    <>
      {query !== '' && (
        <ListRow
          icon="edit"
          title={t('travel.place.useText', { text: query })}
          onPress={() => onSelect({ locationName: query, lat: null, lng: null })}
        />
      )}
      <BottomBar onBack={onDismiss}>
        <SearchInput
          autoFocus
          autoCapitalize="words"
          label={t('travel.place.search')}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </BottomBar>
    </>
  );
  return (
    <Screen footer={footer}>
      <MemoizedPlaceResults title={title} query={deferredQuery} onSelect={onSelect} />
    </Screen>
  );
}
