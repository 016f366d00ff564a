import { getCoordinates, MAX_PLACE_QUERY_LENGTH, toPlace, type Place } from '@daycomb/core/travel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '@/stores/travel/places';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { BottomBar } from '../ui/BottomBar';
import { HeaderCard } from '../ui/HeaderCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SearchInput } from '../ui/SearchInput';
import { PlaceMap } from './PlaceMap';
import { PlaceMarker } from './PlaceMarker';

type Props = { title: string; place: Place; onSelect(place: Place): unknown; onDismiss(): void };

/** The content of the modal screen behind `PlaceRow`. */
export function PlacePicker({ title, place, onSelect, onDismiss }: Props) {
  const { t } = useTranslation();
  const coordinates = getCoordinates(place);
  const [text, setText] = useState(coordinates ? '' : (place.locationName ?? ''));
  const query = text.trim();
  const search = usePlaceSearch(query);
  const matches = search.data ?? [];

  function getHint(): string {
    if (search.error) return t('travel.place.searchFailed');
    if (!search.data) return (coordinates && place.locationName) || t('travel.place.hint');
    return t(matches.length > 0 ? 'travel.place.attribution' : 'travel.place.noMatches');
  }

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
      <HeaderCard
        grows
        title={title}
        subtitle={getHint()}
        accessory={search.isLoading && query !== '' && <Spinner />}
      >
        {coordinates && !search.data ? (
          <PlaceMap grows points={[coordinates]} />
        ) : (
          <PlaceMap grows isNumbered points={matches} />
        )}
      </HeaderCard>
      {search.error !== undefined && (
        <Button isCompact label={t('common.tryAgain')} onPress={search.reload} />
      )}
      {matches.map((match, index) => (
        <ListRow
          key={index}
          leading={<PlaceMarker number={index + 1} />}
          title={match.name}
          subtitle={match.address}
          onPress={() => onSelect(toPlace(match))}
        />
      ))}
    </Screen>
  );
}
